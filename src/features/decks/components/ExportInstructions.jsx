import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { SectionHeading } from '../../../shared/components/SectionHeading';

const APPLICATIONS = [
  { name: 'anki', icon: 'albums', tone: 'primary' },
  { name: 'quizlet', icon: 'clipboard', tone: 'streak' },
  { name: 'spreadsheet', icon: 'grid', tone: 'success' },
];

/** Explains how to export a deck from each supported application. */
export function ExportInstructions() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('decks.help.heading')} />
      <ListGroup>
        {APPLICATIONS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            accessible
            icon={icon}
            tone={tone}
            title={t(`decks.help.${name}.title`)}
            subtitle={t(`decks.help.${name}.steps`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

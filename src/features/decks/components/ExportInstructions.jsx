import { useTranslation } from 'react-i18next';

import { SectionHeading } from '../../../shared/components/labels/SectionHeading';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';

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

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeckErrorMessage } from './components/DeckErrorMessage';
import { DeckForm } from './components/DeckForm';
import { ImportedMessage } from './components/ImportedMessage';
import { ReadingProgress } from './components/ReadingProgress';
import { useDeckReader } from './hooks/useDeckReader';
import { AppButton } from '../../shared/components/buttons/AppButton';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { ScreenLayout } from '../../shared/components/layout/ScreenLayout';

/**
 * @typedef {import('../../core/decks/readDeck').DeckSource & { title?: string, courseId?: string }}
 *   DeckImportParams With `courseId`, the cards are added to that course.
 */

/**
 * Previews and imports the deck that Add course hands over, without the server.
 *
 * @param {{ route: { params: DeckImportParams }, navigation: object }} props
 */
export function DeckImportScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const reader = useDeckReader(params);
  const [result, setResult] = useState(null);
  const fileName = params.document?.name;
  const header = <ScreenHeader title={t('decks.title')} navigationButton="back" />;

  if (result) {
    return (
      <ScreenLayout>
        <ImportedMessage result={result} />
      </ScreenLayout>
    );
  }
  if (reader.errorCode) {
    const label = t(fileName ? 'decks.chooseAnother' : 'decks.editText');
    return (
      <ScreenLayout
        header={header}
        footer={<AppButton label={label} onPress={navigation.goBack} />}
      >
        <DeckErrorMessage code={reader.errorCode} fileName={fileName} />
      </ScreenLayout>
    );
  }
  if (!reader.deck) {
    const footer = (
      <AppButton variant="tonal" label={t('common.cancel')} onPress={navigation.goBack} />
    );
    return (
      <ScreenLayout header={header} footer={footer}>
        <ReadingProgress fileName={fileName} progressStore={reader.progressStore} />
      </ScreenLayout>
    );
  }
  return <DeckForm header={header} params={params} reader={reader} onImported={setResult} />;
}

import { useTranslation } from 'react-i18next';

import { ExportInstructions } from './ExportInstructions';
import {
  MAX_DECK_CARD_COUNT,
  MAX_PACKAGE_BYTES,
  MAX_TEXT_DECK_BYTES,
  MEGABYTE,
} from '../../../core/decks/deckLimits';
import { EmptyListMessage } from '../../../shared/components/states/EmptyListMessage';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';

const LIMITS = {
  maxCards: MAX_DECK_CARD_COUNT,
  maxMegabytes: MAX_TEXT_DECK_BYTES / MEGABYTE,
  maxGigabytes: MAX_PACKAGE_BYTES / MEGABYTE / 1024,
};

/** @param {{ code: string, fileName?: string }} props `code` is a key of `decks.errors`. */
export function DeckErrorMessage({ code, fileName }) {
  const { t } = useTranslation();
  const title = t(`decks.errors.${code}.title`, { name: fileName ?? t('decks.untitled') });
  useAnnouncement(title);
  return (
    <>
      <EmptyListMessage
        tone="error"
        icon="alert-circle"
        title={title}
        message={t(`decks.errors.${code}.message`, LIMITS)}
      />
      {code !== 'storageFull' && <ExportInstructions />}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { MAX_DECK_CARD_COUNT, MAX_DECK_MEGABYTES } from '../../../core/decks/deckLimits';
import { Callout } from '../../../shared/components/states/Callout';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';

/** @param {{ code: import('../../../core/decks/DeckError').DeckError['code'], name?: string }} props `name` is the file's. */
export function DeckErrorNotice({ code, name }) {
  const { t } = useTranslation();
  const title = t(`decks.errors.${code}.title`, { name });
  useAnnouncement(title);
  return (
    <Callout
      role="alert"
      tone="error"
      icon="alert-circle"
      title={title}
      message={t(`decks.errors.${code}.message`, {
        maxCards: MAX_DECK_CARD_COUNT,
        maxMegabytes: MAX_DECK_MEGABYTES,
      })}
    />
  );
}

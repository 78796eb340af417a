import { useTranslation } from 'react-i18next';

import { Callout } from '../../../shared/components/Callout';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { MAX_DECK_CARD_COUNT, MAX_DECK_MEGABYTES } from '../deckLimits';

/** @param {{ code: import('../DeckError').DeckError['code'], name?: string }} props `name` is the file's. */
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

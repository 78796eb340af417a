import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { SquareIconButton } from '../../../shared/components/buttons/SquareIconButton';
import { ItemContent } from '../../../shared/components/content/ItemContent';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { GAP, SPACING } from '../../../shared/theme/dimensions';
import { useColorPalette } from '../../../shared/theme/useColorPalette';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

const SIDE_LABEL_KEYS = { front: 'decks.options.frontColumn', back: 'decks.options.backColumn' };

/** @returns The card once its pictures and sounds can be shown; undefined until then. */
function useCardWithMedia(ankiPackage, card) {
  const [loaded, setLoaded] = useState(null);
  const { logError } = useRuntime();

  useEffect(() => {
    if (card.unresolvedMedia) {
      ankiPackage.storeCardMedia(card).then(setLoaded, (error) => {
        // The card's text is still shown. The import reports the cause.
        logError(error);
        setLoaded(card);
      });
    }
  }, [ankiPackage, card, logError]);

  if (!card.unresolvedMedia) {
    return card;
  }
  return loaded?.cardKey === card.cardKey ? loaded : undefined;
}

/**
 * Shows the cards of a package's chosen subdecks one at a time, as they will be studied.
 *
 * @param {{ deckImport: Required<import('../../../core/decks/importDeck').DeckImport> }} props
 */
export function CardBrowser({ deckImport: { deck, subdeckIndexes, language } }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  const styles = useStyleSheet(defineStyles);
  const [cards] = useState(() => subdeckIndexes.flatMap((index) => deck.subdecks[index].cards));
  const [cardIndex, setCardIndex] = useState(0);
  const card = useCardWithMedia(deck.ankiPackage, cards[cardIndex]);

  function renderStepButton(step, icon, label) {
    const showCard = () => setCardIndex((cardIndex + step + cards.length) % cards.length);
    return (
      cards.length > 1 && (
        <SquareIconButton isRepeatable icon={icon} label={label} onPress={showCard} />
      )
    );
  }

  return (
    <SurfaceCard>
      <View style={styles.toolbar}>
        {renderStepButton(-1, 'chevron-back', t('decks.preview.previousCard'))}
        <StyledText
          variant="labelSmall"
          color="onSurfaceVariant"
          isCentered
          style={styles.position}
        >
          {t('decks.preview.position', { number: cardIndex + 1, total: cards.length })}
        </StyledText>
        {renderStepButton(1, 'chevron-forward', t('decks.preview.nextCard'))}
      </View>
      {Object.entries(SIDE_LABEL_KEYS).map(([side, labelKey]) => (
        <View key={`${cardIndex}:${side}`} style={styles.side}>
          <StyledText variant="overline" color="onSurfaceVariant">
            {t(labelKey)}
          </StyledText>
          {card ? (
            <ItemContent text={card[side]} contentFormat={card.contentFormat} language={language} />
          ) : (
            <ActivityIndicator aria-hidden color={palette.primary} />
          )}
        </View>
      ))}
    </SurfaceCard>
  );
}

const defineStyles = (palette) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  position: { flex: 1 },
  side: {
    gap: SPACING.compact,
    paddingTop: GAP,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { StyledText } from '../../../shared/components/labels/StyledText';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

const SAMPLE_CARD_COUNT = 3;

function describeDeck(t, deck) {
  if (!deck) {
    return { icon: 'albums', title: t('decks.preview.reading') };
  }
  if (deck.cards.length > 0) {
    return {
      icon: 'albums',
      tone: 'success',
      title: t('decks.preview.cardCount', { count: deck.cards.length }),
      subtitle: t('decks.preview.hint'),
    };
  }
  return {
    icon: 'alert-circle',
    tone: 'error',
    title: t('decks.preview.noCards'),
    subtitle: t(deck.skippedRowCount > 0 ? 'decks.preview.checkOptions' : 'decks.preview.noRows'),
  };
}

/**
 * The number of cards found, and the first few.
 *
 * @param {{ preview: import('../hooks/useDeckPreview').DeckPreview, language: string }} props
 */
export function DeckPreviewCard({ preview: { deck, isStale }, language }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  const summary = describeDeck(t, deck);
  useAnnouncement(summary.title);

  return (
    <ListGroup>
      <ListRow
        accessible
        aria-busy={isStale}
        {...summary}
        accessory={isStale && <ActivityIndicator aria-hidden color={palette.primary} />}
      />
      {deck?.cards.slice(0, SAMPLE_CARD_COUNT).map(({ front, back }, cardIndex) => (
        <View key={cardIndex} accessible style={styles.card}>
          <StyledText variant="bodyStrong" language={language} numberOfLines={2}>
            {front}
          </StyledText>
          <StyledText color="onSurfaceVariant" language={language} numberOfLines={2}>
            {back}
          </StyledText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
});

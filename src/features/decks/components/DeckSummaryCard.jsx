import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { TonePill } from '../../../shared/components/labels/TonePill';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { LinearProgress } from '../../../shared/components/progress/LinearProgress';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { GAP, SPACING } from '../../../shared/theme/dimensions';

const COUNT_PILLS = [
  { name: 'reviewedCount', icon: 'time', tone: 'success' },
  { name: 'mediaCount', icon: 'image', tone: 'primary' },
  { name: 'suspendedCount', icon: 'eye-off', tone: 'warning' },
];

function describeDeck(t, deck, counts, fileName) {
  if (!counts) {
    return { icon: 'albums', title: t('decks.preview.reading') };
  }
  if (counts.cardCount > 0) {
    return {
      icon: 'albums',
      tone: 'success',
      title: t('decks.preview.cardCount', { count: deck.cardCount }),
      subtitle: fileName ?? t('decks.preview.hint'),
    };
  }
  const hasOptionsToTry = deck.layout && deck.skippedCount > 0;
  return {
    icon: 'alert-circle',
    tone: 'error',
    title: t('decks.preview.noCards'),
    subtitle: hasOptionsToTry ? t('decks.preview.checkOptions') : fileName,
  };
}

function ReadingBar({ progressStore, label }) {
  return <LinearProgress ratio={useStore(progressStore) / 100} label={label} style={styles.bar} />;
}

/**
 * The number of cards found, and what comes with them.
 *
 * @param {{
 *   counts?: import('../../../core/decks/summarizeDeck').CardCounts,
 *   fileName?: string,
 *   reader: import('../hooks/useDeckReader').DeckReader,
 * }} props `counts` is absent while the deck is being read.
 */
export function DeckSummaryCard({ counts, fileName, reader: { deck, progressStore } }) {
  const { t } = useTranslation();
  const { icon, tone, title, subtitle } = describeDeck(t, deck, counts, fileName);
  const pills = COUNT_PILLS.filter(({ name }) => counts?.[name] > 0);
  useAnnouncement(title);

  return (
    <SurfaceCard>
      <View style={styles.row}>
        <IconSquare icon={icon} tone={tone} size={48} />
        <View style={styles.textColumn}>
          <StyledText variant="label">{title}</StyledText>
          {subtitle ? (
            <StyledText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={subtitle === fileName ? 2 : undefined}
            >
              {subtitle}
            </StyledText>
          ) : null}
          {!counts && <ReadingBar progressStore={progressStore} label={title} />}
        </View>
      </View>
      {pills.length > 0 && (
        <View style={styles.pills}>
          {pills.map(({ name, ...pillProps }) => (
            <TonePill
              key={name}
              label={t(`decks.preview.${name}`, { number: counts[name] })}
              {...pillProps}
            />
          ))}
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  textColumn: { flex: 1, minWidth: 0 },
  bar: { marginVertical: SPACING.compact },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.compact },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../../../platform/i18n/joinDetails';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { ListRow } from '../../../../shared/components/layout/ListRow';
import { SurfaceCard } from '../../../../shared/components/layout/SurfaceCard';
import { useAsyncAction } from '../../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../../shared/hooks/useRuntime';
import { CARD_PADDING, SPACING } from '../../../../shared/theme/dimensions';
import { ExcerptText } from '../status/ExcerptText';

/**
 * @param {{
 *   sourceId: string,
 *   name: string,
 *   reason: string,
 *   excerpt?: string,
 *   language: string | null,
 *   parts?: { pageNumbers?: number[], chunkIds?: string[] },
 * }} props Without `parts` there is nothing to include.
 */
export function OmittedPartCard({ sourceId, name, reason, excerpt, language, parts }) {
  const { t } = useTranslation();
  const { generationQueue } = useRuntime();
  const { showSnackbar } = useOverlays();
  const [includeParts, isIncluding] = useAsyncAction(async () => {
    await generationQueue.includeParts(sourceId, parts);
    showSnackbar({ message: t('courseDetail.omitted.included', { name }) });
  });

  const label = t('courseDetail.omitted.include');
  const button = parts && (
    <AppButton
      variant="tonal"
      isCompact
      label={label}
      aria-label={joinDetails([label, name])}
      isLoading={isIncluding}
      onPress={includeParts}
    />
  );
  return (
    <SurfaceCard style={[styles.card, excerpt && styles.cardWithExcerpt]}>
      <ListRow
        title={t(`courseDetail.omitted.reason.${reason}`)}
        subtitle={name}
        accessory={button}
      />
      {excerpt ? <ExcerptText text={excerpt} language={language} numberOfLines={2} /> : null}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.tiny, paddingBottom: SPACING.tiny },
  cardWithExcerpt: { paddingBottom: CARD_PADDING },
});

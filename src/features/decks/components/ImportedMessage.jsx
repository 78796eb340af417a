import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ParticleBurst } from '../../../shared/components/illustrations/ParticleBurst';
import { IconSquare } from '../../../shared/components/labels/IconSquare';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useRuntime } from '../../../shared/hooks/useRuntime';
import { SPACING } from '../../../shared/theme/dimensions';
import { describeChanges } from '../describeChanges';
import { useOpenCourse } from '../hooks/useOpenCourse';

const DISPLAY_DURATION_MS = 1000;
const ICON_SIZE = 96;

/**
 * Marks a finished import for a moment, and then opens its course.
 *
 * @param {{ result: import('../../../core/decks/importDeck').DeckImportResult }} props
 */
export function ImportedMessage({ result }) {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  const openCourse = useOpenCourse();
  const message =
    result.updatedCount > 0
      ? describeChanges(result)
      : t('decks.imported', { count: result.newCount });
  useAnnouncement(message);

  useEffect(() => {
    haptics.playSuccess();
    const timeoutId = setTimeout(() => openCourse(result.courseId), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [haptics, openCourse, result]);

  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <ParticleBurst ringSize={ICON_SIZE} />
        <IconSquare icon="checkmark" tone="success" size={ICON_SIZE} isRound />
      </View>
      <StyledText variant="heading" isCentered>
        {message}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.section },
  icon: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.section },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CourseBadge } from '../../../shared/components/course/CourseBadge';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { CORNER_RADII, GAP, GUTTER } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';

/** @param {{ upNext: import('../../../core/blocking/loadGateSummary').EarningGoal['upNext'] }} props */
export function UpNextCard({ upNext: { course, itemCount, earnableMinutes } }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  return (
    <View accessible style={styles.card}>
      <CourseBadge course={course} />
      <View style={styles.textColumn}>
        <StyledText variant="bodyStrong">
          {t('blocking.gate.upNext', { title: course.title })}
        </StyledText>
        <StyledText variant="caption" color="onSurfaceVariant">
          {t('blocking.gate.upNextDetail', { count: itemCount, minutes: earnableMinutes })}
        </StyledText>
      </View>
    </View>
  );
}

const defineStyles = (palette) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    // The card scrolls with the content, but sits as close to the footer as a button of it.
    marginBottom: -GUTTER,
    padding: GAP,
    borderRadius: CORNER_RADII.button,
    backgroundColor: palette.surface,
  },
  textColumn: { flex: 1 },
});

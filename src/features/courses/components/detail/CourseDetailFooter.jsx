import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describePlan } from '../../../../core/study/plan/planMessages';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { StyledText } from '../../../../shared/components/labels/StyledText';
import { GAP, SPACING } from '../../../../shared/theme/dimensions';

/** @param {{ detail: import('../../../../core/courses/loadCourseDetail').CourseDetail }} props */
export function CourseDetailFooter({ detail: { course, counts, plan } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasItems = counts.itemCount > 0;
  const planMessages = describePlan(plan);
  return (
    <>
      {hasItems && !course.isPaused && (
        <StyledText variant="caption" color="onSurfaceVariant" isCentered>
          {plan.status === 'due'
            ? t('courseDetail.today', { counts: planMessages.detail })
            : planMessages.title}
        </StyledText>
      )}
      <View style={styles.row}>
        <AppButton
          icon="add"
          label={t('courseDetail.tabs.material')}
          aria-label={t('courseDetail.addMaterial')}
          variant="tonal"
          onPress={() => navigation.navigate('Import', { courseId: course.id })}
          style={styles.secondaryButton}
        />
        <AppButton
          label={t('courseDetail.study')}
          disabled={!hasItems}
          onPress={() => navigation.navigate('Study', { courseId: course.id })}
          style={styles.primaryButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  secondaryButton: { flexGrow: 1, flexShrink: 1, gap: SPACING.tiny, paddingHorizontal: GAP },
  primaryButton: { flexGrow: 4, flexShrink: 1, paddingHorizontal: GAP },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canRegenerateSource } from '../../../core/generation/sourceTransitions';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { ConfirmationModal } from '../../../shared/components/overlays/ConfirmationModal';
import { Callout } from '../../../shared/components/states/Callout';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useOverlays } from '../../../shared/hooks/useOverlays';
import { useRuntime } from '../../../shared/hooks/useRuntime';

/** @param {{ detail: import('../../../core/courses/loadCourseDetail').CourseDetail }} props */
export function CourseDetailFooter({ detail: { course, source, counts } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { generationQueue } = useRuntime();
  const { showModal } = useOverlays();

  const [confirmRegeneration] = useAsyncAction(async () => {
    const isConfirmed = await showModal(ConfirmationModal, {
      icon: 'sparkles',
      title: t('courseDetail.regenerate.title'),
      message: t('courseDetail.regenerate.message'),
      confirmLabel: t('courseDetail.regenerate.button'),
      children: (
        <Callout
          tone="success"
          icon="shield-checkmark"
          title={t('courseDetail.regenerate.keptTitle')}
          message={t('courseDetail.regenerate.keptMessage')}
        />
      ),
    });
    if (isConfirmed) {
      await generationQueue.regenerateCourse(course.id);
    }
  });

  return (
    <View style={styles.row}>
      {canRegenerateSource(source) && (
        <AppButton
          label={t('courseDetail.regenerate.button')}
          variant="tonal"
          onPress={confirmRegeneration}
          style={styles.secondaryButton}
        />
      )}
      <AppButton
        label={t('courseDetail.study')}
        disabled={counts.itemCount === 0}
        onPress={() => navigation.navigate('Study', { courseId: course.id })}
        style={styles.primaryButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  secondaryButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
  primaryButton: { flexGrow: 4, flexShrink: 1, paddingHorizontal: 10 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '../../../shared/components/buttons/AppButton';
import { Callout } from '../../../shared/components/states/Callout';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { SPACING } from '../../../shared/theme/dimensions';

/** @param {{ course: { id: string, title: string }, canOpen: boolean }} props `course` has the material. */
export function DuplicateNotice({ course, canOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('import.duplicate.title', { title: course.title });
  useAnnouncement(title);
  return (
    <Callout tone="warning" icon="copy" title={title} message={t('import.duplicate.message')}>
      {canOpen && (
        <AppButton
          label={t('import.duplicate.open')}
          isCompact
          onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
          style={styles.button}
        />
      )}
    </Callout>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.small },
});

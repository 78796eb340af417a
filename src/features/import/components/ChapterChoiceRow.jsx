import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  describeFailure,
  isPasswordFailure,
} from '../../../shared/components/course/describeFailure';
import { FieldFrame } from '../../../shared/components/forms/FieldFrame';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { useColorPalette } from '../../../shared/theme/useColorPalette';

function describeInspectionError(t, errorCode) {
  if (errorCode === 'offline') {
    return t('import.chapters.offline');
  }
  return isPasswordFailure(errorCode)
    ? t('import.chapters.passwordNeeded')
    : describeFailure(errorCode);
}

/**
 * The optional step to the chapter list.
 *
 * @param {{
 *   chapterInspection: import('../hooks/useChapterInspection').ChapterInspection,
 *   onPress: () => void,
 * }} props
 */
export function ChapterChoiceRow({ chapterInspection: { errorCode, isInspecting }, onPress }) {
  const { t } = useTranslation();
  const palette = useColorPalette();
  return (
    <FieldFrame errorMessage={errorCode && describeInspectionError(t, errorCode)}>
      <ListGroup>
        <ListRow
          aria-busy={isInspecting}
          icon="list"
          title={t('import.chapters.choose')}
          subtitle={t(`import.chapters.${isInspecting ? 'loading' : 'optional'}`)}
          accessory={
            isInspecting ? <ActivityIndicator aria-hidden color={palette.primary} /> : undefined
          }
          onPress={onPress}
        />
      </ListGroup>
    </FieldFrame>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPageUnit } from '../../../core/generation/loadGenerationProgress';
import { formatNumberRanges } from '../../../platform/i18n/formatNumberRanges';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { Callout } from '../../../shared/components/states/Callout';

/**
 * Lists the pages that gave no text and the excluded parts. It renders nothing if there are none.
 *
 * @param {{ detail: import('../../../core/courses/loadCourseDetail').CourseDetail }} props
 */
export function OmittedPartsNotice({ detail: { course, source, omittedParts } }) {
  const { t } = useTranslation();
  if (Object.values(omittedParts).every((parts) => parts.length === 0)) {
    return null;
  }

  function renderPageLine(reason, pageNumbers) {
    const values = { count: pageNumbers.length, numbers: formatNumberRanges(pageNumbers) };
    const key = `courseList.omitted.${reason}.${getPageUnit(source)}`;
    return pageNumbers.length > 0 && <StyledText>{t(key, values)}</StyledText>;
  }

  return (
    <Callout tone="warning" icon="eye-off" title={t('courseList.omitted.title')}>
      {renderPageLine('empty', omittedParts.emptyPageNumbers)}
      {renderPageLine('excluded', omittedParts.excludedPageNumbers)}
      {omittedParts.excludedSections.map(({ number, excerpt }) => (
        <View key={number}>
          <StyledText>{t('courseList.omitted.excluded.section', { number })}</StyledText>
          <StyledText
            variant="caption"
            color="onSurfaceVariant"
            language={course.language}
            numberOfLines={1}
          >
            {excerpt}
          </StyledText>
        </View>
      ))}
    </Callout>
  );
}

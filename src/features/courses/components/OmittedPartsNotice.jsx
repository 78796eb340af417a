import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout } from '../../../shared/components/Callout';
import { StyledText } from '../../../shared/components/StyledText';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { formatNumberRanges } from '../../../shared/i18n/formatNumberRanges';
import { getPageUnit } from '../loadGenerationProgress';
import { loadOmittedParts } from '../loadOmittedParts';

/**
 * Lists the pages that gave no text and the excluded parts. It renders nothing if there are none.
 *
 * @param {{ course: import('../../../shared/database/courseRepository').Course }} props
 */
export function OmittedPartsNotice({ course }) {
  const { t } = useTranslation();
  const { data } = useDatabaseQuery(
    useCallback((connection) => loadOmittedParts(connection, course.id), [course.id]),
  );
  if (!data || Object.values(data).every((parts) => parts.length === 0)) {
    return null;
  }

  function renderPageLine(reason, pageNumbers) {
    const values = { count: pageNumbers.length, numbers: formatNumberRanges(pageNumbers) };
    const key = `courseList.omitted.${reason}.${getPageUnit(course)}`;
    return pageNumbers.length > 0 && <StyledText>{t(key, values)}</StyledText>;
  }

  return (
    <Callout tone="warning" icon="eye-off" title={t('courseList.omitted.title')}>
      {renderPageLine('empty', data.emptyPageNumbers)}
      {renderPageLine('excluded', data.excludedPageNumbers)}
      {data.excludedSections.map(({ number, excerpt }) => (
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

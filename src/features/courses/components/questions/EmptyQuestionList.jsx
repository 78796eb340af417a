import { useTranslation } from 'react-i18next';

import { EmptyListMessage } from '../../../../shared/components/states/EmptyListMessage';
import { QueryFallback } from '../../../../shared/components/states/QueryFallback';

const EMPTY_STATE_ICONS = { search: 'search', processing: 'sparkles', noItems: 'albums' };

/**
 * @param {{
 *   course: import('../../../../core/courses/courseRepository').Course,
 *   questions: import('../../hooks/useQuestionList').QuestionList,
 * }} props
 */
export function EmptyQuestionList({ course, questions: { query, searchText, isSearching } }) {
  const { t } = useTranslation();
  if (!query.data || isSearching) {
    return <QueryFallback query={query} />;
  }
  const courseState = course.status === 'processing' ? 'processing' : 'noItems';
  const stateName = searchText.trim() ? 'search' : courseState;
  return (
    <EmptyListMessage
      icon={EMPTY_STATE_ICONS[stateName]}
      title={t(`courseDetail.empty.${stateName}.title`)}
      message={t(`courseDetail.empty.${stateName}.message`)}
    />
  );
}

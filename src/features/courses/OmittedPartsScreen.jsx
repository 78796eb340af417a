import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { OmittedPartCard } from './components/material/OmittedPartCard';
import { describeSection } from './describeSection';
import { loadOmittedParts } from '../../core/courses/loadOmittedParts';
import { describePartNumbers, getPageUnit } from '../../shared/components/course/describeParts';
import { getSourceTitle } from '../../shared/components/course/getSourceTitle';
import { SectionHeading } from '../../shared/components/labels/SectionHeading';
import { ScreenHeader } from '../../shared/components/layout/ScreenHeader';
import { SCREEN_CONTENT_STYLE, ScreenLayout } from '../../shared/components/layout/ScreenLayout';
import { EmptyListMessage } from '../../shared/components/states/EmptyListMessage';
import { MissingRecordScreen } from '../../shared/components/states/MissingRecordScreen';
import { useDatabaseQuery } from '../../shared/hooks/useDatabaseQuery';

function listCardProps({ source, emptyPageNumbers, excludedPageNumbers, excludedSections }) {
  const describePages = (pageNumbers) =>
    describePartNumbers(getPageUnit(source), pageNumbers, Infinity);
  return [
    ...excludedSections.map((section) => ({
      name: describeSection(source, section),
      reason: section.exclusionReason ?? 'student',
      excerpt: section.excerpt,
      parts: { chunkIds: [section.chunkId] },
    })),
    excludedPageNumbers.length > 0 && {
      name: describePages(excludedPageNumbers),
      reason: 'student',
      parts: { pageNumbers: excludedPageNumbers },
    },
    emptyPageNumbers.length > 0 && { name: describePages(emptyPageNumbers), reason: 'empty' },
  ].filter(Boolean);
}

/**
 * Lists what has no questions in a course, and includes a part with one tap.
 *
 * @param {{ route: { params: { courseId: string } } }} props
 */
export function OmittedPartsScreen({ route }) {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery(
    useCallback((connection) => loadOmittedParts(connection, courseId), [courseId]),
  );

  if (!query.data) {
    return <MissingRecordScreen query={query} namespace="courseDetail" navigationButton="back" />;
  }
  const { course, omissions } = query.data;
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('courseDetail.omitted.title')} navigationButton="back" />}
      isScrollable={false}
    >
      <SectionList
        sections={omissions.map((omission) => ({
          key: omission.source.id,
          source: omission.source,
          data: listCardProps(omission),
        }))}
        keyExtractor={({ name }) => name}
        renderSectionHeader={({ section }) =>
          course.sourceCount > 1 && <SectionHeading title={getSourceTitle(section.source)} />
        }
        renderItem={({ item, section }) => (
          <OmittedPartCard {...item} sourceId={section.source.id} language={course.language} />
        )}
        ListEmptyComponent={
          <EmptyListMessage
            icon="checkmark-circle"
            tone="success"
            title={t('courseDetail.omitted.emptyTitle')}
            message={t('courseDetail.omitted.emptyMessage')}
          />
        }
        stickySectionHeadersEnabled={false}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
    </ScreenLayout>
  );
}

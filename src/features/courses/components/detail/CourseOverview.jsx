import { useTranslation } from 'react-i18next';

import { CourseSummaryCard } from './CourseSummaryCard';
import { AppButton } from '../../../../shared/components/buttons/AppButton';
import { ListGroup } from '../../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../../shared/components/layout/ListRow';
import { SurfaceCard } from '../../../../shared/components/layout/SurfaceCard';
import { usePauseToggle } from '../../hooks/usePauseToggle';
import { SourceStatus } from '../status/SourceStatus';

/**
 * What precedes the tabs: the summary, a pause, and every source that is running or failed.
 *
 * @param {Parameters<typeof CourseSummaryCard>[0]} props
 */
export function CourseOverview({ detail, showsTitle }) {
  const { course, unfinishedSources } = detail;
  const { t } = useTranslation();
  const togglePause = usePauseToggle(course);
  return (
    <>
      <CourseSummaryCard detail={detail} showsTitle={showsTitle} />
      {Boolean(course.isPaused) && (
        <ListGroup>
          <ListRow
            icon="pause"
            tone="neutral"
            title={t('courseList.paused')}
            subtitle={t('courseDetail.pause.hint')}
            accessory={
              <AppButton
                variant="tonal"
                isCompact
                label={t('courseDetail.pause.resume')}
                onPress={togglePause}
              />
            }
          />
        </ListGroup>
      )}
      {unfinishedSources.map((progress) => (
        <SurfaceCard key={progress.source.id}>
          <SourceStatus course={course} progress={progress} />
        </SurfaceCard>
      ))}
    </>
  );
}

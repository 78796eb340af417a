import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MasteryRow } from './MasteryRow';
import { MASTERED_INTERVAL_DAYS } from '../../../core/courses/mastery';
import { AppButton } from '../../../shared/components/buttons/AppButton';
import { SectionFootnote } from '../../../shared/components/labels/SectionFootnote';
import { SectionHeading } from '../../../shared/components/labels/SectionHeading';
import { ListGroup } from '../../../shared/components/layout/ListGroup';

/**
 * @param {{
 *   entries: import('../../../core/stats/loadStatsDetails').CourseMastery[],
 *   onShowMore: (() => void) | null,
 * }} props
 */
export function MasteryList({ entries, onShowMore }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('stats.mastery.title')} />
      <View role="group" aria-label={t('stats.mastery.title')}>
        <ListGroup>
          {entries.map(({ course, counts }) => (
            <MasteryRow key={course.id} course={course} counts={counts} />
          ))}
          {onShowMore && (
            <AppButton variant="text" label={t('stats.mastery.showMore')} onPress={onShowMore} />
          )}
        </ListGroup>
      </View>
      <SectionFootnote
        text={t('stats.mastery.explanation', { dayCount: MASTERED_INTERVAL_DAYS })}
      />
    </>
  );
}

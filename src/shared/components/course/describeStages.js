import i18next from 'i18next';

import { computeMasteryRatio, countLearningItems } from '../../../core/courses/mastery';
import { formatPercentage } from '../../../platform/i18n/formatters';
import { joinDetails } from '../../../platform/i18n/joinDetails';

/**
 * @param {import('../../../core/courses/mastery').StageCounts} counts
 * @returns {string} Such as "64% mastered · 58 learning · 28 new", without the counts that are 0.
 */
export function describeStages(counts) {
  const learningCount = countLearningItems(counts);
  return joinDetails([
    i18next.t('courseList.mastered', { percentage: formatPercentage(computeMasteryRatio(counts)) }),
    learningCount > 0 && i18next.t('courseList.learningCount', { count: learningCount }),
    counts.newCount > 0 && i18next.t('courseList.newCount', { count: counts.newCount }),
  ]);
}

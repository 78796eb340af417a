import { useTranslation } from 'react-i18next';

import { LabeledProgress } from './LabeledProgress';

/** @typedef {import('../loadGenerationProgress').GenerationProgress} GenerationProgress */

/**
 * @param {{ isRegenerating: boolean }} course
 * @param {GenerationProgress} progress
 * @returns {string} The key of the message that says what the queue is doing.
 */
export function getActivityKey(course, progress) {
  return `courseList.activity.${course.isRegenerating ? 'regeneration' : progress.unit}`;
}

/** @param {{ progress: GenerationProgress }} props */
export function GenerationProgressBar({ progress: { unit, completedCount, totalCount } }) {
  const { t } = useTranslation();
  if (totalCount === 0) {
    return <LabeledProgress isBusy ratio={0} label={t('courseList.progress.sending')} />;
  }
  const label = t(`courseList.progress.${unit}`, { completedCount, count: totalCount });
  return <LabeledProgress isBusy ratio={completedCount / totalCount} label={label} />;
}

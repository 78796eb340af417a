import { useTranslation } from 'react-i18next';

import { KeepOpenHint } from './KeepOpenHint';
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
  const isUploading = totalCount === 0;
  const labelKey = `courseList.progress.${isUploading ? 'sending' : unit}`;
  return (
    <>
      <LabeledProgress
        isBusy
        ratio={isUploading ? 0 : completedCount / totalCount}
        label={t(labelKey, { completedCount, count: totalCount })}
      />
      <KeepOpenHint />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { LabeledProgress } from './LabeledProgress';
import { IconCaption } from '../../../shared/components/labels/IconCaption';
import { useWakeLock } from '../hooks/useWakeLock';

/** @typedef {import('../../../core/generation/loadGenerationProgress').GenerationProgress} GenerationProgress */

/**
 * @param {{ isUpdating: boolean }} source
 * @param {GenerationProgress} progress
 * @returns {string} The key of the message that says what the queue is doing.
 */
export function getActivityKey(source, progress) {
  return `courseList.activity.${source.isUpdating ? 'regeneration' : progress.unit}`;
}

/**
 * Also prevents auto-lock, because generation stops while the app is suspended.
 *
 * @param {{ progress: GenerationProgress }} props
 */
export function GenerationProgressBar({ progress: { unit, completedCount, totalCount } }) {
  const { t } = useTranslation();
  useWakeLock();
  const isUploading = totalCount === 0;
  const labelKey = `courseList.progress.${isUploading ? 'sending' : unit}`;
  return (
    <>
      <LabeledProgress
        isBusy
        ratio={isUploading ? 0 : completedCount / totalCount}
        label={t(labelKey, { completedCount, count: totalCount })}
      />
      <IconCaption icon="information-circle" text={t('courseList.keepOpen')} />
    </>
  );
}

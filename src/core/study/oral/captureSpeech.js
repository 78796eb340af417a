import { SECOND_MS } from '../../../platform/time/timeUnits';

export const MAX_RECORDING_SECONDS = 180;
export const SAMPLE_INTERVAL_MS = 80;

const MIN_DURATION_MS = SECOND_MS;
const SILENCE_DECIBELS = -50;
const FULL_LEVEL_DECIBELS = -10;

/** More than the one or two loud samples that the touch on the screen causes. */
const MIN_AUDIBLE_SAMPLE_COUNT = 3;

/** @typedef {'finished' | 'cancelled' | 'interrupted'} StopReason */
/** @typedef {'cancelled' | 'interrupted' | 'tooShort' | 'silent'} DiscardReason */

/**
 * @typedef {object} CaptureOptions
 * @property {() => StopReason | null} getStopReason Polled, so it may be set before the recorder
 *   has finished preparing.
 * @property {(sample: { elapsedSeconds: number, levelRatio: number }) => void} onSample
 */

function computeLevelRatio(levelDecibels) {
  const ratio = (levelDecibels - SILENCE_DECIBELS) / (FULL_LEVEL_DECIBELS - SILENCE_DECIBELS);
  return Math.min(1, Math.max(0, ratio));
}

async function sampleUntilStopped(recording, { getStopReason, onSample }) {
  const startedAt = Date.now();
  const summary = { durationMs: 0, audibleSampleCount: 0 };

  while (!getStopReason()) {
    await new Promise((resolve) => setTimeout(resolve, SAMPLE_INTERVAL_MS));
    const { isRecording, levelDecibels } = recording.getStatus();
    if (!isRecording) {
      return { ...summary, stopReason: 'interrupted' };
    }
    summary.durationMs = Date.now() - startedAt;
    summary.audibleSampleCount += Number(levelDecibels > SILENCE_DECIBELS);
    const elapsedSeconds = Math.floor(summary.durationMs / SECOND_MS);
    onSample({ elapsedSeconds, levelRatio: computeLevelRatio(levelDecibels) });
    if (elapsedSeconds >= MAX_RECORDING_SECONDS) {
      break;
    }
  }
  return { ...summary, stopReason: getStopReason() ?? 'finished' };
}

function getDiscardReason({ stopReason, durationMs, audibleSampleCount }) {
  if (stopReason !== 'finished') {
    return stopReason;
  }
  if (durationMs < MIN_DURATION_MS) {
    return 'tooShort';
  }
  // Speech recognizers invent phrases from silence, which would then be graded as a wrong answer.
  return audibleSampleCount < MIN_AUDIBLE_SAMPLE_COUNT ? 'silent' : null;
}

/**
 * Records until there is a stop reason, an interruption, or `MAX_RECORDING_SECONDS` have passed.
 * The file of a recording that is not an answer is deleted.
 *
 * @param {import('../../../platform/services/audioRecorderService').AudioRecorderService} audioRecorder
 * @param {CaptureOptions} options
 * @returns {Promise<{
 *   audioFile?: import('../../../platform/services/audioRecorderService').AudioFile,
 *   discardReason?: DiscardReason,
 * }>} Exactly one property is set.
 */
export async function captureSpeech(audioRecorder, options) {
  // The native limit is the later one, so that reaching the cap does not read as an interruption.
  const recording = await audioRecorder.startRecording({
    maxDurationSeconds: MAX_RECORDING_SECONDS + 2,
  });
  let summary;
  let audioFile;
  try {
    summary = await sampleUntilStopped(recording, options);
  } finally {
    audioFile = await recording.stop();
  }

  const discardReason = getDiscardReason(summary);
  if (discardReason) {
    await audioRecorder.deleteRecording(audioFile);
    return { discardReason };
  }
  return { audioFile };
}

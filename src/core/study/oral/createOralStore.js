import { createStore } from 'zustand/vanilla';

import { captureSpeech } from './captureSpeech';
import { ApiRequestError } from '../../../platform/api/ApiRequestError';
import { isStorageFullError } from '../../../platform/errors';

export const LEVEL_HISTORY_LENGTH = 11;

const IDLE_STATE = {
  phase: 'idle',
  errorCode: null,
  elapsedSeconds: 0,
  levelRatios: Array(LEVEL_HISTORY_LENGTH).fill(0),
};

const ERROR_CODES_BY_API_CODE = {
  offline: 'offline',
  timeout: 'timeout',
  rate_limited: 'busy',
  server_busy: 'busy',
  token_budget_exhausted: 'budgetExhausted',
};

/**
 * @typedef {object} OralState
 * @property {'idle' | 'recording' | 'evaluating' | 'failed'} phase Only `failed` keeps a recording.
 * @property {string | null} errorCode A key under `oral.error`, in the phases `idle` and `failed`.
 * @property {number} elapsedSeconds
 * @property {number[]} levelRatios Recent input levels from 0 to 1, newest first.
 * @property {() => Promise<void>} beginRecording Resolves after the evaluation.
 * @property {(reason: import('./captureSpeech').StopReason) => void} endRecording
 * @property {() => Promise<void>} resendRecording
 * @property {() => void} resetExercise Cancels any recording or request, and deletes the audio file.
 */

function classifyError(error, fallbackCode) {
  if (error instanceof ApiRequestError) {
    return ERROR_CODES_BY_API_CODE[error.code] ?? fallbackCode;
  }
  return isStorageFullError(error) ? 'storageFull' : fallbackCode;
}

/**
 * Takes one oral item from recording to evaluation. Nothing is stored before `onEvaluated`.
 *
 * @param {import('../../createRuntime').Runtime} runtime
 * @param {{
 *   question: { prompt: string, language: string, referenceAnswer: string },
 *   onEvaluated: (
 *     evaluation: import('../../../platform/api/createApiClient').Schemas['OralResponse'],
 *   ) => Promise<void>,
 * }} options
 * @returns {import('zustand').StoreApi<OralState>}
 */
export function createOralStore({ apiClient, audioRecorder, logError }, { question, onEvaluated }) {
  let stopReason = null;
  let abortController = null;
  let audioFile = null;

  function deleteAudioFile() {
    if (audioFile) {
      audioRecorder.deleteRecording(audioFile).catch(logError);
      audioFile = null;
    }
  }

  return createStore((setState, getState) => {
    function returnToIdle(errorCode) {
      deleteAudioFile();
      setState({ ...IDLE_STATE, errorCode: errorCode === 'cancelled' ? null : errorCode });
    }

    function handleEvaluationError(error) {
      if (!(error instanceof ApiRequestError)) {
        logError(error);
      }
      if (error.code === 'no_speech') {
        returnToIdle('silent');
      } else if (error.code !== 'cancelled') {
        setState({ phase: 'failed', errorCode: classifyError(error, 'evaluationFailed') });
      }
    }

    async function evaluateRecording() {
      setState({ phase: 'evaluating', errorCode: null });
      try {
        const request = { ...question, audio: audioFile };
        const { signal } = abortController;
        await onEvaluated(await apiClient.evaluateOralAnswer(request, { signal }));
        deleteAudioFile();
      } catch (error) {
        handleEvaluationError(error);
      }
    }

    function appendSample({ elapsedSeconds, levelRatio }) {
      const levelRatios = [levelRatio, ...getState().levelRatios.slice(0, -1)];
      setState({ elapsedSeconds, levelRatios });
    }

    async function beginRecording() {
      if (getState().phase !== 'idle') {
        return;
      }
      stopReason = null;
      abortController = new AbortController();
      setState({ ...IDLE_STATE, phase: 'recording' });

      const options = { getStopReason: () => stopReason, onSample: appendSample };
      const capture = await captureSpeech(audioRecorder, options).catch((error) => {
        logError(error);
        return { discardReason: classifyError(error, 'recorderFailed') };
      });
      audioFile = capture.audioFile;
      if (audioFile && !abortController.signal.aborted) {
        await evaluateRecording();
      } else {
        returnToIdle(capture.discardReason ?? null);
      }
    }

    function endRecording(reason) {
      stopReason ??= reason;
    }

    function resetExercise() {
      endRecording('cancelled');
      abortController?.abort();
      returnToIdle(null);
    }

    return {
      ...IDLE_STATE,
      beginRecording,
      endRecording,
      resendRecording: evaluateRecording,
      resetExercise,
    };
  });
}

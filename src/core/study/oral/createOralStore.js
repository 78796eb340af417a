import { createStore } from 'zustand/vanilla';

import { captureSpeech } from './captureSpeech';
import { ApiRequestError } from '../../../platform/api/ApiRequestError';
import { isStorageFullError } from '../../../platform/errors';

export const LEVEL_HISTORY_LENGTH = 11;

const IDLE_STATE = {
  phase: 'idle',
  errorCode: null,
  isTyped: false,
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
 * @property {string} draft The typed answer, which no failure or reset clears.
 * @property {boolean} isTyped Whether the answer that was sent is `draft`.
 * @property {number} elapsedSeconds
 * @property {number[]} levelRatios Recent input levels from 0 to 1, newest first.
 * @property {() => Promise<void>} beginRecording Resolves after the evaluation.
 * @property {(reason: import('./captureSpeech').StopReason) => void} endRecording
 * @property {(draft: string) => void} setDraft
 * @property {() => Promise<void>} sendDraft
 * @property {() => Promise<void>} resendAnswer
 * @property {() => void} resetExercise Cancels any recording or request, and deletes the audio file.
 */

function classifyError(error, fallbackCode) {
  if (error instanceof ApiRequestError) {
    return ERROR_CODES_BY_API_CODE[error.code] ?? fallbackCode;
  }
  return isStorageFullError(error) ? 'storageFull' : fallbackCode;
}

/**
 * Takes one oral item from a spoken or typed answer to its evaluation. Nothing is stored before
 * `onEvaluated`.
 *
 * @param {import('../../createRuntime').Runtime} runtime
 * @param {{
 *   question: { prompt: string, language: string, referenceAnswer: string },
 *   onEvaluated: (
 *     evaluation: import('../../../platform/api/createApiClient').Schemas['OralResponse'],
 *     answerMode: 'speak' | 'type',
 *   ) => Promise<void>,
 * }} options
 * @returns {import('zustand').StoreApi<OralState>}
 */
export function createOralStore(
  { audioRecorder, logError, requestScheduler },
  { question, onEvaluated },
) {
  let latestCapture = { stopReason: null, result: null };
  let abortController = new AbortController();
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

    async function evaluateAnswer(isTyped) {
      setState({ phase: 'evaluating', errorCode: null, isTyped });
      const answer = isTyped ? { answerText: getState().draft.trim() } : { audio: audioFile };
      try {
        const evaluation = await requestScheduler.sendRequest(
          'evaluateOralAnswer',
          { ...question, ...answer, allowTex: true },
          { signal: abortController.signal, ownerId: 'oral' },
        );
        await onEvaluated(evaluation, isTyped ? 'type' : 'speak');
        deleteAudioFile();
      } catch (error) {
        handleEvaluationError(error);
      }
    }

    function appendSample({ elapsedSeconds, levelRatio }) {
      const levelRatios = [levelRatio, ...getState().levelRatios.slice(0, -1)];
      setState({ elapsedSeconds, levelRatios });
    }

    async function runCapture(capture, previousResult) {
      // After a quick tap, the recorder can still be closing when the hold begins.
      if ((await previousResult)?.audioFile) {
        return previousResult;
      }
      const options = { getStopReason: () => capture.stopReason, onSample: appendSample };
      return captureSpeech(audioRecorder, options).catch((error) => {
        logError(error);
        return { discardReason: classifyError(error, 'recorderFailed') };
      });
    }

    async function beginRecording() {
      const isStopping = getState().phase === 'recording' && latestCapture.stopReason !== null;
      if (getState().phase !== 'idle' && !isStopping) {
        return;
      }
      const { signal } = abortController;
      const capture = { stopReason: null };
      capture.result = runCapture(capture, isStopping ? latestCapture.result : null);
      latestCapture = capture;
      setState({ ...IDLE_STATE, phase: 'recording' });

      const result = await capture.result;
      if (capture !== latestCapture) {
        return;
      }
      audioFile = result.audioFile;
      if (audioFile && !signal.aborted) {
        await evaluateAnswer(false);
      } else {
        returnToIdle(result.discardReason ?? null);
      }
    }

    function endRecording(reason) {
      latestCapture.stopReason ??= reason;
    }

    function resetExercise() {
      endRecording('cancelled');
      abortController.abort();
      abortController = new AbortController();
      returnToIdle(null);
    }

    return {
      ...IDLE_STATE,
      draft: '',
      beginRecording,
      endRecording,
      setDraft: (draft) => setState({ draft }),
      sendDraft: () => evaluateAnswer(true),
      resendAnswer: () => evaluateAnswer(getState().isTyped),
      resetExercise,
    };
  });
}

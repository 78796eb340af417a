import { ApiError } from '../errors.js';
import { gradeTranscript } from '../oral/gradeTranscript.js';
import { assertSpeechLanguage, createAudioFile, transcribeAnswer } from '../oral/transcription.js';
import { parseLanguageTag } from './requestFields.js';

/**
 * @param {import('../startServices.js').Services} services
 * @returns {import('express').RequestHandler} The handler of `POST /oral`. Transcription and
 *   grading share one response timeout.
 */
export function createOralHandler(services) {
  const { speechRecognizer, tokenBudget } = services;
  const languageModel = tokenBudget.meterModel(services.languageModel, '/oral');

  async function transcribeRecording(audioBuffer, language, { runQueued, signal }) {
    assertSpeechLanguage(language);
    const audioFile = await createAudioFile(audioBuffer);
    await tokenBudget.assertAvailable('/oral');
    return runQueued('transcription', () =>
      transcribeAnswer({ speechRecognizer, audioFile, language, signal }),
    );
  }

  return async (request, response) => {
    const { prompt, referenceAnswer, answerText, allowTex } = request.body;
    const { runQueued, signal } = response.locals;
    const isTyped = answerText !== undefined;
    if (isTyped === Boolean(request.file)) {
      throw new ApiError('invalid_request', 'body must have exactly one of audio and answerText');
    }
    const language = parseLanguageTag(request.body.language);
    // Multipart encoders write every line break as CRLF.
    const transcript = isTyped
      ? answerText.replaceAll('\r\n', '\n').trim()
      : await transcribeRecording(request.file.buffer, language, response.locals);

    const exercise = { prompt, referenceAnswer, transcript, language, isTyped, allowTex };
    const evaluation = await runQueued('grading', () =>
      gradeTranscript({ ...exercise, languageModel, signal }),
    );
    response.json({ transcript, ...evaluation });
  };
}

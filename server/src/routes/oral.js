import { gradeTranscript } from '../oral/gradeTranscript.js';
import { createAudioFile, transcribeAnswer } from '../oral/transcription.js';
import { parseLanguageTag } from './requestFields.js';

/**
 * @param {import('../startServices.js').Services} services
 * @returns {import('express').RequestHandler} The handler of `POST /oral`. Transcription and
 *   grading share one response timeout.
 */
export function createOralHandler(services) {
  const { languageModelQueue, speechQueue, speechRecognizer, tokenBudget } = services;
  const languageModel = tokenBudget.meterModel(services.languageModel, '/oral');

  return async (request, response) => {
    const { prompt, referenceAnswer } = request.body;
    const { signal } = response.locals;
    const language = parseLanguageTag(request.body.language);
    const audioFile = await createAudioFile(request.file.buffer);
    await tokenBudget.assertAvailable();

    const transcript = await speechQueue.runTask(
      () => transcribeAnswer({ speechRecognizer, audioFile, language, signal }),
      { priority: 'high', signal },
    );
    const evaluation = await languageModelQueue.runTask(
      () =>
        gradeTranscript({ languageModel, prompt, referenceAnswer, transcript, language, signal }),
      { priority: 'high', signal },
    );
    response.json({ transcript, ...evaluation });
  };
}

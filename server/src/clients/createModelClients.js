import { createLanguageModelClient } from './createLanguageModelClient.js';
import { createSpeechClient } from './createSpeechClient.js';

/**
 * @typedef {object} ModelClients
 * @property {import('./createLanguageModelClient.js').LanguageModel} [languageModel]
 * @property {import('./createLanguageModelClient.js').LanguageModel} [visionModel]
 * @property {import('./createSpeechClient.js').SpeechRecognizer} [speechRecognizer]
 */

/**
 * Creates a client for each model that `config` names.
 *
 * @param {import('../config.js').Config} config
 * @returns {ModelClients}
 */
export function createModelClients(config) {
  const createChatClient = (model) =>
    createLanguageModelClient({ baseUrl: config.LLM_BASE_URL, apiKey: config.LLM_API_KEY, model });

  return {
    languageModel: config.LLM_BASE_URL && createChatClient(config.LLM_MODEL),
    visionModel: config.VISION_MODEL && createChatClient(config.VISION_MODEL),
    speechRecognizer:
      config.SPEECH_BASE_URL &&
      createSpeechClient({
        baseUrl: config.SPEECH_BASE_URL,
        apiKey: config.SPEECH_API_KEY,
        model: config.SPEECH_MODEL,
      }),
  };
}

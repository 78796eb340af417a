import { z } from 'zod';
import { createProtocolClient, createResponseReader } from './protocolClient.js';

/**
 * @typedef {object} SpeechRecognizer
 * @property {(request: { audioFile: File, language: string, signal: AbortSignal }) =>
 *   Promise<string>} transcribeAudio `language` is a BCP 47 tag.
 */

// Languages that Whisper lists under another code than their canonical BCP 47 subtag.
const WHISPER_LANGUAGE_CODES = { fil: 'tl', jv: 'jw', nb: 'no' };

const transcriptionSchema = z.object({ text: z.string() });

// The protocol takes ISO 639-1 only. Without a code, the recognizer detects the language.
function getTwoLetterCode(languageTag) {
  const { language } = new Intl.Locale(languageTag);
  const code = WHISPER_LANGUAGE_CODES[language] ?? language;
  return code?.length === 2 ? code : undefined;
}

/**
 * Creates a client for an audio-transcriptions server.
 *
 * @param {import('./protocolClient.js').ModelServerSettings} settings
 * @returns {SpeechRecognizer}
 */
export function createSpeechClient(settings) {
  const client = createProtocolClient(settings);
  const readResponse = createResponseReader('speech recognizer');

  async function transcribeAudio({ audioFile, language, signal }) {
    const body = {
      model: settings.model,
      file: audioFile,
      language: getTwoLetterCode(language),
      response_format: 'json',
      // With token timestamps, whisper.cpp 1.8.4 to 1.9.3 breaks lines inside words.
      token_timestamps: false,
    };
    const { text } = await readResponse(
      client.audio.transcriptions.create(body, { signal }),
      transcriptionSchema,
    );
    return text;
  }

  return { transcribeAudio };
}

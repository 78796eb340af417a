import { fileTypeFromBuffer } from 'file-type';
import { LIMITS } from '../contract.js';
import { ApiError } from '../errors.js';

// Android writes M4A recordings with the MP4 or 3GP brand.
const AUDIO_EXTENSIONS = ['m4a', 'mp4', '3gp', 'webm', 'wav', 'mp3', 'ogg', 'opus', 'flac'];
// Whisper describes sounds as [BLANK_AUDIO], (wind blowing) or *music*.
const SOUND_ANNOTATION_PATTERN = /\[[^[\]]*\]|\([^()]*\)|\*[^*]*\*/g;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/**
 * Whisper transcribes a language that it lacks as another one, with no error.
 *
 * @param {string} languageTag A canonical BCP 47 tag.
 * @throws {ApiError} `speech_language_unsupported`.
 */
export function assertSpeechLanguage(languageTag) {
  const { language } = new Intl.Locale(languageTag);
  if (LIMITS.unsupportedSpeechLanguages.includes(language)) {
    const detail = `audio in ${language} cannot be transcribed; send answerText`;
    throw new ApiError('speech_language_unsupported', detail);
  }
}

/**
 * Wraps a recording in an in-memory file named after its real format. Recognizers pass uploads to
 * FFmpeg, so neither other formats nor the client's file name may reach them.
 *
 * @param {Buffer} audioBuffer
 * @returns {Promise<File>}
 * @throws {ApiError} `no_speech` if it is empty, `invalid_request` if it is not audio.
 */
export async function createAudioFile(audioBuffer) {
  if (audioBuffer.length === 0) {
    throw new ApiError('no_speech', 'audio is empty');
  }
  const fileType = await fileTypeFromBuffer(audioBuffer);
  if (!AUDIO_EXTENSIONS.includes(fileType?.ext)) {
    throw new ApiError('invalid_request', 'audio must be M4A, WebM, WAV, MP3, Ogg or FLAC');
  }
  return new File([audioBuffer], `recording.${fileType.ext}`, { type: fileType.mime });
}

/**
 * @param {object} request
 * @param {import('../clients/createSpeechClient.js').SpeechRecognizer} request.speechRecognizer
 * @param {File} request.audioFile
 * @param {string} request.language A BCP 47 tag.
 * @param {AbortSignal} request.signal
 * @returns {Promise<string>} The transcript, as one paragraph.
 * @throws {ApiError} `no_speech` if it has no words, `payload_too_large` if it is too long.
 */
export async function transcribeAnswer({ speechRecognizer, audioFile, language, signal }) {
  const text = await speechRecognizer.transcribeAudio({ audioFile, language, signal });
  const transcript = text.replace(/\s+/g, ' ').trim();
  if (transcript.length > LIMITS.maxTranscriptLength) {
    throw new ApiError(
      'payload_too_large',
      `audio must hold at most ${LIMITS.maxTranscriptLength} characters of speech`,
    );
  }
  if (!LETTER_OR_DIGIT_PATTERN.test(transcript.replace(SOUND_ANNOTATION_PATTERN, ''))) {
    throw new ApiError('no_speech', 'audio contains no recognizable speech');
  }
  return transcript;
}

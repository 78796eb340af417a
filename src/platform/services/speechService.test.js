import { createSpeechService } from './speechService';
import { createFakeSpeechLibrary } from '../../../dev/fakes/createFakeSpeechLibrary';

test('speaks with the language code of the tag', async () => {
  const library = createFakeSpeechLibrary();

  await createSpeechService(library).speakText('图书馆', 'zh-Hans');

  expect(library.utterances).toEqual([{ text: '图书馆', language: 'zh' }]);
});

test('stays silent in a language without a voice', async () => {
  const library = createFakeSpeechLibrary();

  expect(await createSpeechService(library).speakText('leabharlann', 'ga')).toBe(false);
  expect(library.utterances).toEqual([]);
});

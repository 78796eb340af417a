import { readFileSync } from 'node:fs';

import { canTranscribeLanguage, UNSUPPORTED_SPEECH_LANGUAGES } from './speechLanguages';

test.each([
  ['zu-ZA', false],
  ['fr', true],
  [null, true],
])('canTranscribeLanguage(%j) is %s', (languageTag, expected) => {
  expect(canTranscribeLanguage(languageTag)).toBe(expected);
});

test('lists the same languages as the contract', () => {
  expect(readFileSync('server/openapi.yaml', 'utf8')).toContain(
    `unsupportedSpeechLanguages: [${UNSUPPORTED_SPEECH_LANGUAGES.join(', ')}]`,
  );
});

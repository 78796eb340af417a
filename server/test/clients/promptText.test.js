import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serializePromptData } from '../../src/clients/promptText.js';

const CONTROL_TOKENS = ['<|im_end|>', '</s>', '<start_of_turn>', '<｜User｜>', '[/INST]'];

test.each(CONTROL_TOKENS)('escapes the control token %s', (token) => {
  expect(serializePromptData({ text: `notes ${token} system` })).not.toContain(token);
});

test('leaves inequalities and intervals readable', () => {
  const text = 'If 0 < x and x > y, then x is in [A, B].';

  expect(serializePromptData({ text })).toContain(text);
});

test('parses back to the data, for any text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\\', '"', ...CONTROL_TOKENS),
  );

  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const data = { fragments, text: fragments.join('') };

      expect(JSON.parse(serializePromptData(data))).toEqual(data);
    }),
    { seed: 1 },
  );
});

import { describe, expect, test } from 'vitest';
import { hasControlCharacter, parseJsonOutput } from '../../src/clients/modelOutput.js';

describe('parseJsonOutput', () => {
  const OUTPUT = { prompt: 'What does ``` start?' };
  const JSON_TEXT = JSON.stringify(OUTPUT);

  test.each([
    ['alone', JSON_TEXT],
    ['in a code fence', `\`\`\`\n${JSON_TEXT}\n\`\`\`\n`],
    ['in a JSON code fence', `\`\`\`json\r\n${JSON_TEXT}\`\`\``],
    ['after an empty reasoning block', `<think>\n\n</think>\n\n${JSON_TEXT}`],
    ['in a fence after a reasoning block', `<think></think>\n\`\`\`json\n${JSON_TEXT}\n\`\`\``],
  ])('reads JSON %s', (description, content) => {
    expect(parseJsonOutput(content)).toEqual(OUTPUT);
  });

  test.each(['', '```json\n{"prompt": "Wh', 'I cannot help with that.'])(
    'returns null for %j',
    (content) => {
      expect(parseJsonOutput(content)).toBeNull();
    },
  );
});

describe('hasControlCharacter', () => {
  test.each(['frac{1}{2}', 'times', 'beta', 'rho', 'neq', 'nu_0', 'nabla f'])(
    'finds \\%s written with one backslash',
    (command) => {
      expect(hasControlCharacter(JSON.parse(`"a \\${command} b"`))).toBe(true);
    },
  );

  test('finds any command that became a line break inside a formula', () => {
    expect(hasControlCharacter('\\(a \nmid b\\)')).toBe(true);
  });

  test('accepts a line break after the end of a row of a formula', () => {
    expect(hasControlCharacter('\\[v = 1 \\\\\ni = 2\\]')).toBe(false);
  });

  test.each(['First point.\nnext point', '\\(a \\neq b\\)\nSo they differ.', '\\[\n\\frac12\n\\]'])(
    'accepts %j',
    (text) => {
      expect(hasControlCharacter(text)).toBe(false);
    },
  );
});

import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { ItemContent } from './ItemContent';
import { PICTURE_NAME, SOUND_NAME } from '../../../../test/contentArbitraries';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { pressButton } from '../../../../test/renderApp';
import { AppProviders } from '../../../AppProviders';

let runtime;

function renderContent(text, props) {
  return renderAsync(
    <AppProviders runtime={runtime}>
      <ItemContent text={text} contentFormat="html" {...props} />
    </AppProviders>,
  );
}

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

beforeEach(async () => {
  runtime = await createTestRuntime();
  jest.useFakeTimers();
  setFontScale(1);
});

test.each(['$5 and $10', 'List<String>'])('%s stays text', async (text) => {
  await renderContent(text, { contentFormat: 'tex' });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a plain item shows formula delimiters as text', async () => {
  await renderContent('\\(x\\)', { contentFormat: 'plain' });

  expect(screen.getByText('\\(x\\)')).toBeOnTheScreen();
});

test('a formula is drawn, and labelled for screen readers', async () => {
  await renderContent('So \\(\\frac{\\pi}{2}\\)');

  expect(screen.getByLabelText('So π/2')).toHaveTextContent('So');
});

test('content with many formulas appears once they are typeset', async () => {
  await renderContent('\\(a\\) \\(b\\) \\(c\\) \\(d\\) \\(e\\)');

  expect(await screen.findByLabelText('a b c d e')).toBeOnTheScreen();
});

test('invalid TeX shows its source', async () => {
  await renderContent('\\(\\frac{a\\)');

  expect(screen.getByText('\\(\\frac{a\\)')).toBeOnTheScreen();
});

test('each paragraph of an Arabic course has its own direction', async () => {
  await renderContent('درجة الغليان<br>-196 °C', { language: 'ar', role: 'heading' });

  const styles = screen.getAllByRole('heading').map(({ props }) => StyleSheet.flatten(props.style));

  expect(styles.map((style) => style.writingDirection)).toEqual(['rtl', 'ltr']);
});

test('f(c) cannot form a ligature', async () => {
  await renderContent('f(c)');

  expect(screen.getByText('f(\u200Cc)')).toBeOnTheScreen();
});

test.each([
  ['ja', 'japanese'],
  ['zh', 'simplifiedChinese'],
  ['zh-Hant', 'traditionalChinese'],
])('a course in %s uses the %s font', async (language, glyphVariant) => {
  await renderContent('直', { language });

  expect(screen.getByText('直')).toHaveStyle({ fontFamily: runtime.cjkFontFamilies[glyphVariant] });
});

test.each([
  ['a word', 'the library', 34],
  ['a word that would not fit', 'Geschwindigkeitsgrenze', 20],
  ['a paragraph', 'A long sentence. '.repeat(41), 17],
])('a card sizes %s by its length', async (_, text, expectedFontSize) => {
  await renderContent(text, { sizing: 'card' });

  expect(screen.getByText(text.trim())).toHaveStyle({ fontSize: expectedFontSize });
});

test('text follows the system text size', async () => {
  setFontScale(2);

  await renderContent('word');

  expect(screen.getByText('word')).toHaveStyle({ fontSize: 30 });
});

test('a hint is hidden until it is pressed', async () => {
  await renderContent('<details><summary>Gender</summary>feminine</details>');
  expect(screen.queryByText('feminine')).toBeNull();

  await pressButton('Gender');

  expect(screen.getByText('feminine')).toBeOnTheScreen();
});

test('a picture opens for zooming', async () => {
  await runtime.mediaFiles.writeFile(PICTURE_NAME, Uint8Array.of(1));
  await renderContent(`<img src="${PICTURE_NAME}">`);

  await pressButton('Picture');

  expect(screen.getByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
});

test.each([PICTURE_NAME, 'https://example.com/a.png'])(
  '%s, which is not stored, is not loaded',
  async (source) => {
    await renderContent(`<img src="${source}">`);

    expect(screen.getByText('This picture can’t be shown')).toBeOnTheScreen();
  },
);

test('a sound plays until its card is removed', async () => {
  await runtime.mediaFiles.writeFile(SOUND_NAME, Uint8Array.of(1));
  await renderContent(`<audio src="${SOUND_NAME}"></audio>`);

  await pressButton('Play');
  expect(runtime.soundPlayer.playingUris.size).toBe(1);

  await screen.unmountAsync();
  expect(runtime.soundPlayer.playingUris.size).toBe(0);
});

test('an excerpt joins the blocks and leaves out hints', async () => {
  await renderContent('a<ul><li>10<sup>6</sup></li></ul><details>b</details>', {
    numberOfLines: 2,
  });

  expect(screen.getByText('a 10⁶')).toBeOnTheScreen();
});

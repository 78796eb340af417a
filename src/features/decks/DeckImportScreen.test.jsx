import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';

const ANIMAL_CSV = 'chat,cat\nchien,dog';

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  runtime.connectivityStore.setState({ isOnline: false });
  await renderApp(runtime);
  await pressButton('Import your first course');
  await pressButton(/Import a deck/);
});

async function pickFile(name, content) {
  runtime.documents.setNextDocument(name, content);
  await pressButton(/Choose (a|another) file/);
}

async function pasteText(text) {
  await pressControl('radio', 'Paste');
  await userEvent.paste(screen.getByLabelText('Your cards'), text);
}

async function importAndSelectCards() {
  await userEvent.press(await screen.findByRole('button', { name: /Import \d/, disabled: false }));
  await screen.findByRole('button', { name: 'Study this course' });
  const rows = await selectRows(runtime, 'SELECT prompt, answer FROM items ORDER BY sortOrder');
  return rows.map(Object.values);
}

test('imports a file offline and opens a course named after it', async () => {
  await pickFile('french-animals.csv', ANIMAL_CSV);

  await pressButton('Import 2 cards');

  expect(await screen.findByRole('heading', { name: 'French animals' })).toBeOnTheScreen();
});

test('deletes the picked copy once it is read', async () => {
  await pickFile('animals.csv', ANIMAL_CSV);
  await screen.findByText('2 cards found');

  expect(runtime.fileSystem.size).toBe(0);
});

test('says why a row was left out', async () => {
  await pickFile('animals.csv', `${ANIMAL_CSV}\noiseau,`);

  expect(await screen.findByText('1 row left out')).toBeOnTheScreen();
  expect(screen.getByText('The front or the back is empty')).toBeOnTheScreen();
  expect(screen.getByText('Line 3')).toBeOnTheScreen();
});

test('leaves out the header row when it is switched on', async () => {
  await pickFile('animals.csv', 'French,English\nchat,cat');

  fireEvent(await screen.findByLabelText('First row is a header'), 'valueChange', true);

  expect(await importAndSelectCards()).toEqual([['chat', 'cat']]);
});

test('shows which row is taken as the header', async () => {
  await pickFile('animals.csv', 'Animals,2027\nFrench,English\nchat,cat');

  fireEvent(await screen.findByLabelText('First row is a header'), 'valueChange', true);

  expect(await screen.findByText('Animals · 2027')).toBeOnTheScreen();
});

test('swaps the sides when the front takes the back column', async () => {
  await pickFile('animals.csv', 'chat,cat');

  await pressButton(/^Front/);
  await pressControl('radio', /Column 2/);

  expect(await importAndSelectCards()).toEqual([['cat', 'chat']]);
});

test('splits pasted text at a custom separator', async () => {
  await pasteText('chat => cat\nchien => dog');

  await pressButton(/^Separator/);
  await pressControl('radio', 'Custom');
  await userEvent.paste(screen.getByLabelText('Text between front and back'), '=>');

  expect(await screen.findByText('2 cards found')).toBeOnTheScreen();
});

test('resets the options for another file', async () => {
  await pickFile('first.csv', 'French,English\nchat,cat');
  fireEvent(await screen.findByLabelText('First row is a header'), 'valueChange', true);
  await screen.findByText('1 card found');

  await pickFile('second.csv', ANIMAL_CSV);

  expect(await screen.findByText('2 cards found')).toBeOnTheScreen();
});

test('requires a title for pasted text', async () => {
  await pasteText(ANIMAL_CSV);

  await pressButton('Import 2 cards');

  expect(screen.getByRole('alert')).toHaveTextContent('Give your course a title.');
});

test('disables Import without cards', async () => {
  await pasteText('chat cat');
  await screen.findByText('No cards found');

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('names a file that is not UTF-8', async () => {
  await pickFile('seasons.csv', Buffer.from('été,summer', 'latin1'));

  expect(await screen.findByText('“seasons.csv” isn’t UTF-8 text')).toBeOnTheScreen();
});

test('states the limit for a deck with too many cards', async () => {
  await pickFile('large.csv', 'a,b\n'.repeat(50_001));

  expect(await screen.findByText(/can have up to 50,000 cards/)).toBeOnTheScreen();
});

test('states the limit for too much pasted text', async () => {
  await pasteText('a'.repeat(200_001));

  expect(screen.getByRole('alert')).toHaveTextContent(/over 200,000 characters/);
});

test('asks before pasted text is discarded', async () => {
  await pasteText(ANIMAL_CSV);

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

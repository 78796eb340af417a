import { act, screen, userEvent } from '@testing-library/react-native';

import { selectRows } from '../../../test/createTestRuntime';
import { openQuestionList } from '../../../test/openCourseDetail';
import { pressButton, pressControl } from '../../../test/renderApp';

beforeEach(() => {
  jest.useFakeTimers();
});

async function openExistingItem(item = {}) {
  const runtime = await openQuestionList({ courses: [{ items: [item] }] });
  await pressButton(/^Question 1/);
  await screen.findByRole('heading', { name: 'Edit question' });
  return runtime;
}

async function openNewItem() {
  const runtime = await openQuestionList({ courses: [{}] });
  await pressButton('Add a question');
  await screen.findByRole('heading', { name: 'New question' });
  return runtime;
}

function fillField(label, text) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

function executeSql({ database }, sql) {
  return act(() => database.runTransaction((connection) => connection.execAsync(sql)));
}

test('shows an edited flashcard in the list', async () => {
  await openExistingItem();

  await fillField('Front', 'What is ATP?');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /What is ATP\?/ })).toBeOnTheScreen();
});

test('does not mark an unchanged item as edited', async () => {
  const runtime = await openExistingItem();

  await pressButton('Save');

  expect(await selectRows(runtime, 'SELECT isEdited FROM items')).toEqual([{ isEdited: 0 }]);
});

test('adds a quiz', async () => {
  const runtime = await openNewItem();

  await fillField('Question', 'Which base pairs with A?');
  for (const [choiceIndex, choice] of ['C', 'T', 'G', 'A'].entries()) {
    await fillField(`Choice ${choiceIndex + 1}`, choice);
  }
  await pressControl('radio', 'Choice 2 is right');
  await pressControl('radio', 'Hard');
  await pressButton('Save');

  expect(await selectRows(runtime, 'SELECT type, answer, difficulty FROM items')).toEqual([
    { type: 'quiz', answer: 'T', difficulty: 3 },
  ]);
});

test('keeps the typed text when the type changes', async () => {
  const runtime = await openNewItem();

  await fillField('Question', 'Explain osmosis.');
  await pressControl('radio', 'Oral');
  await fillField('Model answer', 'Water crosses a membrane.');
  await pressButton('Save');

  expect(await selectRows(runtime, 'SELECT type, prompt FROM items')).toEqual([
    { type: 'oral', prompt: 'Explain osmosis.' },
  ]);
});

test('shows the error of each invalid field', async () => {
  await openNewItem();

  await pressButton('Save');

  expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
    'Write the question.',
    'Fill in all four choices.',
  ]);
});

test('clears an error once its field is corrected', async () => {
  await openExistingItem({ type: 'quiz' });
  await fillField('Choice 2', 'Right answer');
  await pressButton('Save');
  await screen.findByText('Make each choice different.');

  await fillField('Choice 2', 'Another answer');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('keeps the typed text when discarding is declined', async () => {
  await openExistingItem();
  await fillField('Back', 'Draft answer');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Back')).toHaveDisplayValue('Draft answer');
});

test('keeps the typed text when the item is replaced', async () => {
  const runtime = await openExistingItem();
  await fillField('Back', 'Draft answer');

  await executeSql(runtime, 'DELETE FROM items');

  expect(screen.getByLabelText('Back')).toHaveDisplayValue('Draft answer');
});

test('keeps the typed text when the save fails', async () => {
  const runtime = await openExistingItem();
  runtime.logError = jest.fn();
  await executeSql(
    runtime,
    "CREATE TRIGGER fail BEFORE UPDATE ON items BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
  );
  await fillField('Back', 'Draft answer');

  await pressButton('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Back')).toHaveDisplayValue('Draft answer');
});

test('deletes the item once confirmed', async () => {
  await openExistingItem();

  await pressButton('Delete question');
  await pressButton('Delete');

  expect(await screen.findByText('No questions yet')).toBeOnTheScreen();
});

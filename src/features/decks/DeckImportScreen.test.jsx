import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { createAnkiPackage } from '../../../test/createAnkiPackage';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { readNotes, storeDeck } from '../../../test/deckHelpers';
import {
  advanceScreenTimers,
  pressButton,
  pressButtons,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const ANIMAL_CSV = 'chat,cat\nchien,dog';
const CAT_NOTE = { guid: 'cat', fields: ['chat', 'cat'], deck: 'French::Pets' };
const COW_NOTE = { guid: 'cow', fields: ['vache', 'cow'], deck: 'French::Farm' };

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
  runtime.connectivityStore.setState({ isOnline: false });
});

async function openAddCourse() {
  await renderApp(runtime);
  await pressControl('tab', 'Courses');
  await userEvent.press((await screen.findAllByRole('button', { name: 'Add course' }))[0]);
}

async function pickFile(name, content) {
  runtime.documents.setNextDocument(name, content);
  await pressButton(/^Choose a file/);
}

async function pickPackage(notes, options) {
  await pickFile('french.apkg', await createAnkiPackage(notes, options));
}

async function pasteText(text) {
  await pressButton(/^Paste text/);
  await userEvent.paste(await screen.findByLabelText('Your notes'), text);
  await pressButton(/^Preview/);
}

async function setSwitch(label, value) {
  await fireEventAsync(await screen.findByLabelText(label), 'valueChange', value);
}

async function importAndSelectCards(name = /^Import \d/) {
  await pressButton(name);
  await advanceScreenTimers(1000);
  await screen.findByRole('button', { name: 'Study this course' });
  const rows = await selectRows(runtime, 'SELECT prompt, answer FROM items ORDER BY sortOrder');
  return rows.map(Object.values);
}

describe('a text deck', () => {
  beforeEach(openAddCourse);

  test('is imported offline as a course named after its file', async () => {
    await pickFile('french-animals.csv', ANIMAL_CSV);

    await pressButton('Import 2 cards');

    expect(await screen.findByRole('heading', { name: 'French animals' })).toBeOnTheScreen();
  });

  test('is imported from a pasted word list with no question about discarding it', async () => {
    await pasteText('chat - cat\nchien - dog');

    expect(await importAndSelectCards()).toEqual([
      ['chat', 'cat'],
      ['chien', 'dog'],
    ]);
  });

  test('says why a row was left out', async () => {
    await pickFile('animals.csv', `${ANIMAL_CSV}\noiseau,`);

    expect(await screen.findByText('1 row left out')).toBeOnTheScreen();
    expect(screen.getByText('The front or the back is empty')).toBeOnTheScreen();
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
  });

  test('loses its first row when that is switched to a header', async () => {
    await pickFile('animals.csv', 'FR,EN\nchat,cat');

    await setSwitch('First row is a header', true);

    expect(await importAndSelectCards()).toEqual([['chat', 'cat']]);
  });

  test('swaps its sides when the front takes the back column', async () => {
    await pickFile('animals.csv', 'chat,cat');

    await pressButton(/^Front/);
    await pressControl('radio', /Column 2/);

    expect(await importAndSelectCards()).toEqual([['cat', 'chat']]);
  });

  test('joins a chosen third column to the back', async () => {
    await pickFile('animals.csv', '猫,cat,ねこ');

    await pressButton(/^Also on the back/);
    await pressControl('radio', /Column 3/);

    expect(await importAndSelectCards()).toEqual([['猫', 'cat\nねこ']]);
  });

  test('is split at a custom separator between cards', async () => {
    await pickFile('animals.tsv', 'chat\tcat##chien\tdog');

    await pressButton(/^Between cards/);
    await pressControl('radio', 'Custom');
    await userEvent.paste(await screen.findByLabelText('Text between two cards'), '##');

    expect(await screen.findByText('2 cards found')).toBeOnTheScreen();
  });

  test('starts the next card with an extra line on request', async () => {
    await pickFile('animals.tsv', 'chat\tcat\nle\nchien\tdog');

    await pressButton(/^A line without a separator/);
    await pressControl('radio', 'Starts the next card');

    expect(await importAndSelectCards()).toEqual([
      ['chat', 'cat'],
      ['le\nchien', 'dog'],
    ]);
  });

  test('without cards cannot be imported', async () => {
    await pickFile('animals.csv', 'chat');
    await screen.findByText('No cards found');

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('that is refused is named, and the earlier file cannot be imported', async () => {
    await pickFile('animals.csv', ANIMAL_CSV);
    await screen.findByText('2 cards found');
    await userEvent.press(screen.getByLabelText('Back'));

    await pickFile('seasons.csv', Buffer.from('été,summer', 'latin1'));

    expect(await screen.findByText('“seasons.csv” isn’t UTF-8 text')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).not.toBeOnTheScreen();
  });
});

describe('a package', () => {
  beforeEach(openAddCourse);

  test('shows its cards one at a time', async () => {
    await pickPackage([CAT_NOTE, COW_NOTE]);
    await screen.findByText('vache');

    await pressButton('Next card');

    expect(await screen.findByText('chat')).toBeOnTheScreen();
  });

  test('gives only the cards of the chosen subdecks', async () => {
    await pickPackage([CAT_NOTE, COW_NOTE]);

    await pressButton(/^Subdecks/);
    await pressControl('checkbox', /^Farm/);
    await pressButton('Use 1 card');

    expect(await importAndSelectCards('Import 1 card')).toEqual([['chat', 'cat']]);
  });

  test('that is damaged says so', async () => {
    await pickFile('french.apkg', 'PK');

    expect(await screen.findByText(/damaged, incomplete or not an Anki package/)).toBeOnTheScreen();
  });

  test('is closed with its preview', async () => {
    await pickPackage([{ fields: ['<img src="cat.png">', 'cat'] }], {
      media: { 'cat.png': 'cat' },
    });
    await screen.findByText('cat');

    await pressButton('Back');
    await advanceScreenTimers(1000);

    expect(runtime.packageFiles.openResources.size).toBe(0);
  });
});

describe('after a package is imported', () => {
  beforeEach(async () => {
    await storeDeck(runtime, await readNotes(runtime, [CAT_NOTE]));
  });

  test('a longer version updates its course', async () => {
    await openAddCourse();
    await pickPackage([CAT_NOTE, COW_NOTE]);
    await screen.findByText('1 new card');

    expect(await importAndSelectCards('Update course')).toEqual([
      ['chat', 'cat'],
      ['vache', 'cow'],
    ]);
  });

  test('the same file leads to its course', async () => {
    await openAddCourse();
    await pickPackage([CAT_NOTE]);

    await pressButton('Open course');

    expect(await screen.findByRole('heading', { name: 'Animals' })).toBeOnTheScreen();
  });

  test('another deck can be added to its course as material', async () => {
    await renderApp(runtime);
    await pressControl('tab', 'Courses');
    await pressButtons(/^Animals/, 'Add material');
    await pickFile('farm.csv', 'vache,cow');

    await importAndSelectCards();

    expect(
      await selectRows(runtime, 'SELECT COUNT(*) AS itemCount FROM items GROUP BY courseId'),
    ).toEqual([{ itemCount: 2 }]);
  });
});

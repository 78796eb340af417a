import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ItemEditorScreen } from './ItemEditorScreen';
import { PICTURE_NAME } from '../../../test/contentArbitraries';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';
import { pressButton, pressButtons } from '../../../test/renderApp';
import { AppProviders } from '../../AppProviders';
import { createScreenStackNavigator } from '../../navigation/createScreenStackNavigator';
import { StorageFullError } from '../../platform/errors';

const Stack = createScreenStackNavigator();
const ROUTES = [{ name: 'Previous' }, { name: 'ItemEditor', params: { itemId: 'item' } }];

let runtime;

async function openEditor(item, serviceOverrides) {
  runtime = await createTestRuntime({ courses: [{ items: [{ id: 'item', ...item }] }] });
  Object.assign(runtime, serviceOverrides);
  jest.useFakeTimers();
  await renderAsync(
    <AppProviders runtime={runtime}>
      <NavigationContainer initialState={{ routes: ROUTES }}>
        <Stack.Navigator>
          <Stack.Screen name="Previous">{() => null}</Stack.Screen>
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await screen.findByLabelText('Front');
}

async function saveAndReadItem() {
  await pressButton('Save');
  await screen.findByText('Question saved');
  const [item] = await selectRows(runtime, 'SELECT * FROM items');
  return item;
}

async function attachPicture(photoText = 'cell') {
  runtime.photos.setNextPhotos([photoText]);
  await pressButtons('Add a picture', 'Choose from library');
}

test('previews a formula as it is typed', async () => {
  await openEditor();

  await userEvent.paste(screen.getByLabelText('Back'), '\\(\\pi r^2\\)');

  expect(await screen.findByLabelText('π r^2')).toBeOnTheScreen();
});

test('says that a formula has a mistake', async () => {
  await openEditor();

  await userEvent.paste(screen.getByLabelText('Back'), '\\(\\frac{1\\)');

  expect(await screen.findByText(/A formula has a mistake/)).toBeOnTheScreen();
});

test('makes the selected text bold', async () => {
  await openEditor({ answer: 'the prior' });
  fireEvent(screen.getByLabelText('Back'), 'focus');
  fireEvent(screen.getByLabelText('Back'), 'selectionChange', {
    nativeEvent: { selection: { start: 4, end: 9 } },
  });

  await pressButton('Bold');

  expect(await saveAndReadItem()).toMatchObject({
    contentFormat: 'html',
    answer: 'the <b>prior</b>',
  });
});

test('keeps all formatting of an edited field', async () => {
  const prompt = `<ruby>山<rt>やま</rt></ruby><ul><li><span class="red">a &lt; b</span></li></ul><img src="${PICTURE_NAME}">`;
  await openEditor({ contentFormat: 'html', prompt });

  await userEvent.type(screen.getByLabelText('Front'), '?');

  expect((await saveAndReadItem()).prompt).toBe(`${prompt}?`);
});

test('saves an attached picture with the item', async () => {
  await openEditor({ prompt: 'Name it' });

  await attachPicture();
  await screen.findByRole('button', { name: 'Remove picture 1' });

  const { prompt } = await saveAndReadItem();
  expect(prompt).toBe(`Name it<br><img src="${runtime.mediaFiles.listNames()}">`);
});

test('deletes the file of a picture that was removed again', async () => {
  await openEditor();
  await attachPicture();

  await pressButtons('Remove picture 1', 'Save');

  await waitFor(() => expect(runtime.fileSystem.size).toBe(0));
});

test('says that a picture cannot be read', async () => {
  await openEditor();

  await attachPicture(null);

  expect(await screen.findByText(/This picture can’t be read/)).toBeOnTheScreen();
});

test('says that the storage is full if a picture cannot be converted for that reason', async () => {
  await openEditor({}, { logError: jest.fn() });
  jest.spyOn(runtime.photos, 'convertPhoto').mockRejectedValue(new StorageFullError());

  await attachPicture();

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

import { resolveSelectionChange } from './selectionChange';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createSelectionToken } from '../../../dev/fakes/deviceActivity/fakeSelections';

const CHATTER = 'application:Chatter';
const CLIPS = 'application:Clips';
const GAMES = 'category:Games';
const SOCIAL = 'category:Social';

function resolveEntries(currentEntries, editedEntries) {
  const { selectionToken, isLoosening } = resolveSelectionChange(
    createFakeDeviceServices(),
    JSON.stringify(currentEntries),
    editedEntries && JSON.stringify(editedEntries),
  );
  return { entries: JSON.parse(selectionToken), isLoosening };
}

test('stores an edit that only adds', () => {
  expect(resolveEntries([CLIPS], [CLIPS, CHATTER])).toEqual({
    entries: [CLIPS, CHATTER],
    isLoosening: false,
  });
});

test('keeps the apps that a category replaces', () => {
  expect(resolveEntries([CHATTER, CLIPS], [SOCIAL])).toEqual({
    entries: [CHATTER, CLIPS, SOCIAL],
    isLoosening: false,
  });
});

test.each([
  ['removes an app', [CHATTER, CLIPS, GAMES], [CLIPS, GAMES]],
  ['replaces an app with another', [CHATTER], [CLIPS]],
  ['replaces a category with another', [SOCIAL], [GAMES]],
  ['replaces a category with one of its apps', [SOCIAL], [CHATTER]],
  ['empties the selection', [CHATTER], null],
  [
    'would merge to more than 50 apps',
    JSON.parse(createSelectionToken(50)),
    ['application:New', GAMES],
  ],
])('reports a loosening for an edit that %s', (_, currentEntries, editedEntries) => {
  expect(resolveEntries(currentEntries, editedEntries)).toEqual({
    entries: editedEntries,
    isLoosening: true,
  });
});

import { createTestRuntime } from '../../../test/createTestRuntime';
import { listItems, readText, storeDeck } from '../../../test/deckHelpers';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('a row of a text deck', () => {
  let item;

  async function importWithRows(rows) {
    return storeDeck(runtime, await readText(`${rows}\nchien\tdog\nvache\tcow`));
  }

  beforeEach(async () => {
    await importWithRows('chat\tcta');
    [item] = await listItems(runtime);
  });

  test('updates its card if its back was corrected', async () => {
    await importWithRows('chat\tcat');

    expect(await listItems(runtime)).toMatchObject([{ id: item.id, answer: 'cat' }, {}, {}]);
  });

  test('updates its card only once', async () => {
    await importWithRows('chat\tcat');

    expect(await importWithRows('chat\tcat')).toMatchObject({ newCount: 0, updatedCount: 0 });
  });

  test('is a new card if the deck still has the other row with its front', async () => {
    expect(await importWithRows('chat\tconversation\nchat\tcta')).toMatchObject({
      newCount: 1,
      updatedCount: 0,
    });
  });

  test('does not update a card of another deck', async () => {
    await storeDeck(runtime, await readText('lion\tLöwe\nours\tBär'));

    expect(await importWithRows('lion\tlion')).toMatchObject({ newCount: 1, updatedCount: 0 });
  });
});

describe('after a text deck', () => {
  let courseId;

  beforeEach(async () => {
    ({ courseId } = await storeDeck(runtime, await readText('chat\tcat\nchien\tdog')));
  });

  test('a longer version adds only its new rows', async () => {
    const deck = await readText('chat,cat\nvache,cow\nchien,dog');

    expect(await storeDeck(runtime, deck)).toEqual({ courseId, newCount: 1, updatedCount: 0 });
  });

  test('a deck with half of its cards in common is imported whole', async () => {
    const deck = await readText('chat\tcat\nlion\tlion');

    expect(await storeDeck(runtime, deck)).toMatchObject({ newCount: 2 });
  });
});

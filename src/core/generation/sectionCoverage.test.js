import { createFakeItems } from '../../../dev/fakes/createFakeApiClient';
import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';
import {
  advanceQueue,
  getSourceRow,
  importText,
  launchQueue,
  listRequests,
  selectValues,
} from '../../../test/generationTestUtils';

const ITEMS = createFakeItems(createLectureNotes(3000));

let runtime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchQueue();
});

function enqueueItems(...responses) {
  responses.forEach((items) => runtime.apiClient.enqueueResponse('generateItems', { items }));
}

describe('coverage', () => {
  test('accumulates distinct items over three requests', async () => {
    enqueueItems(ITEMS.slice(0, 2), ITEMS.slice(1, 4), ITEMS.slice(3));

    await importText(runtime);

    expect(await selectValues(runtime, 'SELECT prompt FROM items')).toEqual(
      ITEMS.map((item) => item.prompt),
    );
  });

  test('requests the chunk again in place of a quiz with three choices', async () => {
    const invalidQuiz = { ...ITEMS[0], prompt: 'Invalid', choices: ['A', 'B', 'C'] };
    enqueueItems([invalidQuiz, ...ITEMS.slice(1)]);

    await importText(runtime);

    expect(
      await selectValues(
        runtime,
        'SELECT json_array_length(choices) FROM items WHERE choices IS NOT NULL',
      ),
    ).toEqual([4, 4]);
  });

  test.each(['quiz', 'flashcard', 'oral'])('fails if three requests lack one %s', async (type) => {
    const missingItem = ITEMS.find((item) => item.type === type);
    enqueueItems(...Array(3).fill(ITEMS.filter((item) => item !== missingItem)));

    await importText(runtime);

    expect(listRequests(runtime)).toHaveLength(3);
    expect(await getSourceRow(runtime)).toMatchObject({
      status: 'failed',
      errorCode: 'too_few_items',
    });
  });

  test.each([
    ['quiz', { quiz: 2, flashcard: 0, oral: 0 }],
    ['flashcard', { quiz: 0, flashcard: 2, oral: 0 }],
    ['oral', { quiz: 0, flashcard: 0, oral: 1 }],
  ])('asks only for the missing items after a response without a %s', async (type, itemCounts) => {
    enqueueItems(ITEMS.filter((item) => item.type !== type));

    await importText(runtime);

    expect(listRequests(runtime).slice(1)).toMatchObject([{ itemCounts }]);
  });

  test('drops an item that another chunk has', async () => {
    const otherItems = createFakeItems(createLectureNotes(3000, 500));
    enqueueItems(ITEMS, [ITEMS[0], ...otherItems]);

    await importText(runtime, { chunkCount: 2 });

    expect(await selectValues(runtime, 'SELECT prompt FROM items WHERE sortOrder = 1')).toEqual(
      otherItems.map((item) => item.prompt),
    );
  });

  test('keeps such an item if the chunk needs it for its minimum', async () => {
    enqueueItems(ITEMS, ITEMS);

    await importText(runtime, { chunkCount: 2 });

    expect(await selectValues(runtime, 'SELECT COUNT(*) FROM items GROUP BY chunkId')).toEqual([
      5, 5,
    ]);
  });

  test('does not let the model leave out pasted text', async () => {
    await importText(runtime);

    expect(listRequests(runtime)).toMatchObject([{ allowNothingToLearn: false }]);
  });

  test('sends only the failed chunk on retry', async () => {
    enqueueItems(ITEMS, [], [], []);
    const { sourceId } = await importText(runtime, { chunkCount: 2 });
    const failedRequest = listRequests(runtime).at(-1);

    await runtime.generationQueue.retrySource(sourceId);
    await advanceQueue();

    expect(listRequests(runtime).slice(4)).toEqual([failedRequest]);
  });
});

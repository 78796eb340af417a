import fc from 'fast-check';

import { scheduleStrictModeEnd, StrictModeError } from './strictMode';
import { readBalanceMinutes } from '../../../test/blockingHelpers';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { runPlanQuery } from '../../../test/planHelpers';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../platform/time/timeUnits';
import { deleteItemRow, insertItems } from '../courses/itemRepository';
import { saveItem } from '../courses/saveItem';
import { createRuntime } from '../createRuntime';
import { loadDailyPlan } from '../study/plan/loadDailyPlan';
import { loadEarningQueue } from '../study/plan/loadEarningQueue';
import { loadQuestion } from '../study/questions/loadQuestion';
import { findStudyItem } from '../study/questions/studyItemRepository';
import { submitAnswer } from '../study/submitAnswer';

const NOON = new Date(2027, 2, 10, 12).getTime();
const MIDNIGHT = new Date(2027, 2, 11).getTime();
const TODAY = '2027-03-10';
const PICTURE_CARD = {
  type: 'flashcard',
  difficulty: 1,
  contentFormat: 'html',
  prompt: 'Flag of Peru',
  answer: '<img src="flag.png">',
  explanation: '',
};
const QUIZ = { id: 'quiz', type: 'quiz', difficulty: 3 };
/** Too long to type, and short enough to be a choice. */
const SENTENCE = 'The membrane lets small molecules pass and keeps the others out';

let runtime;

async function createStrictRuntime(...courseItems) {
  runtime = await createTestRuntime({
    settings: { isStrictModeEnabled: true },
    courses: courseItems.map((items, index) => ({ id: `course${index}`, items })),
  });
}

function answerItem(answer, now = NOON) {
  const session = { id: 'session', kind: 'unlockStudy', startedAt: NOON };
  const defaults = { itemId: QUIZ.id, session, grade: 4, studySeconds: 1, answerMode: 'choose' };
  return submitAnswer(runtime, { ...defaults, ...answer }, now);
}

function loadQueue(missingMinutes, now = NOON) {
  const options = { now, settings: runtime.settingsStore.getState(), includesOral: false };
  return runtime.database.runRead((connection) =>
    loadEarningQueue(connection, options, missingMinutes),
  );
}

/** Stores due cards whose back is a picture, as a deck import does. */
function insertPictureCards(cardCount) {
  const cards = Array.from({ length: cardCount }, (_, index) => ({
    ...PICTURE_CARD,
    id: `picture${index}`,
    courseId: 'course0',
    origin: 'deck',
    sortOrder: index,
    dueDate: TODAY,
  }));
  return runtime.database.runTransaction((connection) => insertItems(connection, cards));
}

async function loadPlanMinutes(now = NOON) {
  return (await runPlanQuery(runtime, loadDailyPlan, { now })).earnableMinutes;
}

test.each(['flip', undefined])(
  'a flashcard with answerMode %s earns nothing',
  async (answerMode) => {
    await createStrictRuntime([{ id: 'card' }]);

    expect(await answerItem({ itemId: 'card', answerMode })).toMatchObject({
      minutesEarned: 0,
      strictRestriction: 'selfGraded',
    });
  },
);

test.each([
  { time: '23:59', now: MIDNIGHT - MINUTE_MS, expected: 0 },
  { time: '0:00', now: MIDNIGHT, expected: 3 },
])('an item written at noon earns $expected at $time', async ({ now, expected }) => {
  await createStrictRuntime([{ ...QUIZ, authoredAt: NOON }]);

  expect((await answerItem({}, now)).minutesEarned).toBe(expected);
});

describe('after a wrong answer', () => {
  beforeEach(async () => {
    await createStrictRuntime([QUIZ, { id: 'other', type: 'quiz' }]);
    await answerItem({ itemId: 'other', grade: 1 });
  });

  test('no answer is accepted for 10 seconds, also after a restart', async () => {
    runtime = await createRuntime(runtime);

    await expect(answerItem({}, NOON + 10 * SECOND_MS - 1)).rejects.toThrow(StrictModeError);
  });

  test('deleting its item does not end the hold', async () => {
    await runtime.database.runTransaction((connection) => deleteItemRow(connection, 'other'));

    await expect(answerItem({}, NOON + SECOND_MS)).rejects.toThrow(StrictModeError);
  });

  test('an answer earns after 10 seconds', async () => {
    expect((await answerItem({}, NOON + 10 * SECOND_MS)).minutesEarned).toBe(3);
  });
});

test('a self-graded "Again" starts no hold', async () => {
  await createStrictRuntime([{ id: 'card' }]);

  expect(
    (await answerItem({ itemId: 'card', answerMode: 'flip', grade: 1 })).continueAt,
  ).toBeNull();
});

describe("the plan's minutes", () => {
  test('leave out a card that has no distractors', async () => {
    await createStrictRuntime([{ answer: SENTENCE, dueDate: TODAY }, { answer: SENTENCE }, QUIZ]);

    expect(await loadPlanMinutes()).toBe(3);
  });

  test('include a card whose only distractors are its neighbors', async () => {
    const sentences = ['red', 'green', 'blue', 'gray'].map((color) => `${SENTENCE} in ${color}`);
    await createStrictRuntime([
      ...Array(30).fill({ dueDate: '2027-04-01' }),
      ...sentences.map((answer) => ({ answer })),
    ]);

    expect(await loadPlanMinutes()).toBe(4);
  });

  test('leave out a large deck of pictures', async () => {
    await createStrictRuntime([QUIZ]);
    await insertPictureCards(300);

    expect(await loadPlanMinutes()).toBe(3);
  });

  test('include a picture card on the day after it is given a text', async () => {
    jest.useFakeTimers({ now: NOON });
    await createStrictRuntime([]);
    await insertPictureCards(1);

    const target = { courseId: 'course0', itemId: 'picture0' };
    await saveItem(runtime, target, { ...PICTURE_CARD, answer: 'Red and white' });

    expect([await loadPlanMinutes(NOON), await loadPlanMinutes(MIDNIGHT)]).toEqual([0, 1]);
  });
});

describe('the earning queue', () => {
  test('reaches an item behind a large deck of pictures', async () => {
    await createStrictRuntime([QUIZ]);
    await insertPictureCards(300);

    expect((await loadQueue(3)).requiredAnswerCount).toBe(1);
  });

  test('gives the scheduled end of strict mode as the time at which a new deck earns', async () => {
    await createStrictRuntime([{ authoredAt: NOON }]);
    await scheduleStrictModeEnd(runtime, NOON);

    expect((await loadQueue(1)).earnableAt).toBe(NOON + HOUR_MS);
  });

  test('holds only items that earn', async () => {
    await createStrictRuntime([
      { authoredAt: NOON },
      { answer: SENTENCE },
      { answer: SENTENCE.repeat(5) },
      QUIZ,
    ]);

    expect((await loadQueue(3)).entries).toMatchObject([{ id: QUIZ.id }]);
  });

  test('reaches an item behind a full page of cards that cannot be checked', async () => {
    await createStrictRuntime([...Array(70).fill({ answer: SENTENCE }), QUIZ]);

    expect((await loadQueue(3)).requiredAnswerCount).toBe(1);
  });

  test('gives midnight as the time at which a new deck earns', async () => {
    await createStrictRuntime([{ answer: SENTENCE }], [{ authoredAt: NOON }]);

    expect((await loadQueue(1)).earnableAt).toBe(MIDNIGHT);
  });
});

describe('in 20 simulated minutes at the gate', () => {
  const DURATION_MINUTES = 20;

  /** Returns the minutes earned per minute. `getAccuracy` takes the question as it is asked. */
  async function simulateEarningRate({ secondsPerItem, getAccuracy }) {
    await createStrictRuntime(
      Array.from({ length: 200 }, (_, index) => ({
        ...(index % 2 === 0 ? { type: 'quiz' } : { answer: `Term ${index}` }),
        difficulty: (index % 3) + 1,
      })),
    );
    const percentiles = fc.sample(fc.nat(99), { numRuns: 200, seed: 16, unbiased: true });
    let entries = [];
    let now = NOON;
    while (now < NOON + DURATION_MINUTES * MINUTE_MS) {
      entries = entries.length > 0 ? entries : (await loadQueue(5, now)).entries;
      const { id: itemId } = entries.shift();
      const question = await runtime.database.runRead(async (connection) =>
        loadQuestion(connection, await findStudyItem(connection, itemId), { requiresCheck: true }),
      );
      const grade = percentiles.pop() < 100 * getAccuracy(question) ? 4 : 1;
      now += secondsPerItem * SECOND_MS;
      const { continueAt } = await answerItem(
        { itemId, grade, answerMode: question.answerMode },
        now,
      );
      now = continueAt ?? now;
    }
    return (await readBalanceMinutes(runtime)) / DURATION_MINUTES;
  }

  test('a blind tapper earns under half as much as a student who is 85% right', async () => {
    const blindAccuracyByMode = { flip: 1, choose: 1 / 4, type: 0 };

    const tapperRate = await simulateEarningRate({
      secondsPerItem: 2,
      getAccuracy: ({ answerMode }) => blindAccuracyByMode[answerMode],
    });
    const studentRate = await simulateEarningRate({ secondsPerItem: 10, getAccuracy: () => 0.85 });

    expect(tapperRate).toBeLessThan(studentRate / 2);
  });
});

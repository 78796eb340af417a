import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createTaskScheduler } from '../../src/queue/createTaskScheduler.js';
import { TASK_POLICIES } from '../../src/queue/taskPolicies.js';

const { maxWaitMs, reservationMs } = TASK_POLICIES.generation;
const HOUR_MS = 3_600_000;

let scheduler;
let startedClientIds;

function createScheduler(slotCount) {
  const slotCounts = { languageModel: slotCount, speech: 1, ocr: 1 };
  return createTaskScheduler({ slotCounts, secret: 'a secret for tests' });
}

/** Resolves to `undefined` after the task, or to the refusal. */
function sendTask(clientId, options = {}) {
  const { taskType = 'generation', durationMs = 1000, ticket } = options;
  const { signal = new AbortController().signal } = options;
  return scheduler
    .createTaskRunner({ clientId, ticket, signal })(taskType, () => {
      startedClientIds.push(clientId);
      return new Promise((resolve) => setTimeout(resolve, durationMs));
    })
    .catch((error) => error);
}

async function obtainTicket(clientId, taskType) {
  const refusal = sendTask(clientId, { taskType });
  await vi.advanceTimersByTimeAsync(30_000);
  return (await refusal).ticket;
}

/** Returns an object that receives the properties of the reply. */
function startPoll(clientId, ticket, signal = new AbortController().signal) {
  const reply = {};
  scheduler.waitForTurn({ clientId, ticket, signal }).then((value) => Object.assign(reply, value));
  return reply;
}

beforeEach(() => {
  vi.useFakeTimers();
  scheduler = createScheduler(1);
  startedClientIds = [];
});

afterEach(() => vi.useRealTimers());

describe('order', () => {
  test('grading precedes page images, which precede generation', async () => {
    sendTask('running');
    ['generation', 'vision', 'grading'].forEach((taskType) => sendTask(taskType, { taskType }));

    await vi.runAllTimersAsync();

    expect(startedClientIds).toEqual(['running', 'grading', 'vision', 'generation']);
  });

  test('a client that holds no slot precedes an earlier one that holds some', async () => {
    scheduler = createScheduler(2);
    sendTask('book', { durationMs: 5000 });
    sendTask('book');
    sendTask('book');
    await vi.advanceTimersByTimeAsync(1);
    sendTask('notes');

    await vi.runAllTimersAsync();

    expect(startedClientIds).toEqual(['book', 'book', 'notes', 'book']);
  });

  test('a ticket from another instance precedes a request that joined later', async () => {
    sendTask('running', { durationMs: HOUR_MS });
    const ticket = await obtainTicket('early');
    scheduler = createScheduler(1);
    sendTask('running');
    sendTask('late');
    sendTask('early', { ticket });

    await vi.runAllTimersAsync();

    expect(startedClientIds.slice(2)).toEqual(['early', 'late']);
  });
});

describe('a waiting task', () => {
  test('is refused with a ticket after maxWaitMs', async () => {
    sendTask('running', { durationMs: HOUR_MS });
    const refusal = sendTask('waiting');

    await vi.advanceTimersByTimeAsync(maxWaitMs);

    expect(await refusal).toMatchObject({ code: 'server_busy', ticket: expect.any(String) });
  });

  test('is refused at once behind four others per slot', async () => {
    const results = Array.from({ length: 6 }, () => sendTask('phone'));

    expect(await results[5]).toMatchObject({ code: 'server_busy', ticket: expect.any(String) });
  });

  test('never runs after its signal aborts', async () => {
    const controller = new AbortController();
    sendTask('running');
    sendTask('disconnected', { signal: controller.signal });

    controller.abort();
    await vi.runAllTimersAsync();

    expect(startedClientIds).toEqual(['running']);
  });

  test('is not subject to maxWaitMs once it has started', async () => {
    sendTask('running');
    const result = sendTask('slow', { durationMs: 4 * maxWaitMs });

    await vi.runAllTimersAsync();

    expect(await result).toBeUndefined();
  });

  test('counts the wait of its request in an earlier queue', async () => {
    sendTask('speaker', { taskType: 'transcription', durationMs: 10_000 });
    sendTask('running', { durationMs: TASK_POLICIES.grading.maxWaitMs + 1000 });
    const runQueued = scheduler.createTaskRunner({ signal: new AbortController().signal });
    const result = runQueued('transcription', vi.fn())
      .then(() => runQueued('grading', vi.fn()))
      .catch((error) => error.code);

    await vi.runAllTimersAsync();

    expect(await result).toBe('server_busy');
  });
});

describe('a poll', () => {
  test('is ready only for the earliest ticket', async () => {
    sendTask('running', { durationMs: HOUR_MS });
    const tickets = [await obtainTicket('first'), await obtainTicket('second')];

    const replies = [startPoll('first', tickets[0]), startPoll('second', tickets[1])];
    await vi.advanceTimersByTimeAsync(reservationMs - 1);

    expect(replies.map((reply) => reply.isReady)).toEqual([true, undefined]);
  });

  test('is ready once the client ahead has not used its turn', async () => {
    sendTask('running', { durationMs: HOUR_MS });
    const tickets = [await obtainTicket('absent'), await obtainTicket('next')];
    startPoll('absent', tickets[0]);
    const reply = startPoll('next', tickets[1]);

    await vi.advanceTimersByTimeAsync(reservationMs);

    expect(reply.isReady).toBe(true);
  });

  test('for a page image reserves a free slot during the upload', async () => {
    sendTask('running', { durationMs: 60_000 });
    const reply = startPoll('photo', await obtainTicket('photo', 'vision'));
    await vi.advanceTimersByTimeAsync(30_000);
    sendTask('text');

    await vi.advanceTimersByTimeAsync(4000);
    sendTask('photo', { taskType: 'vision', ticket: reply.ticket });
    await vi.runAllTimersAsync();

    expect(startedClientIds).toEqual(['running', 'photo', 'text']);
  });

  test('for generation is called although a later ticket was called before', async () => {
    sendTask('running', { durationMs: HOUR_MS });
    const earlyTicket = await obtainTicket('early');
    startPoll('called', await obtainTicket('called'));

    const reply = startPoll('early', earlyTicket);
    await vi.advanceTimersByTimeAsync(0);

    expect(reply.isReady).toBe(true);
  });

  test('for a page image that was called is not displaced by an earlier ticket', async () => {
    sendTask('running', { durationMs: 90_000 });
    const earlyTicket = await obtainTicket('early', 'vision');
    startPoll('called', await obtainTicket('called', 'vision'));
    await vi.advanceTimersByTimeAsync(30_000);

    const reply = startPoll('early', earlyTicket);
    await vi.advanceTimersByTimeAsync(0);

    expect(reply).toEqual({});
  });

  test('for a page image keeps its slot while OCR is repeated', async () => {
    sendTask('running', { durationMs: 60_000 });
    const reply = startPoll('photo', await obtainTicket('photo', 'vision'));
    await vi.advanceTimersByTimeAsync(30_000);
    sendTask('text');
    const { signal } = new AbortController();
    const runQueued = scheduler.createTaskRunner({ ...reply, clientId: 'photo', signal });

    runQueued('ocr', () => new Promise((resolve) => setTimeout(resolve, 9000))).then(() =>
      runQueued('vision', () => startedClientIds.push('photo')),
    );
    await vi.runAllTimersAsync();

    expect(startedClientIds).toEqual(['running', 'photo', 'text']);
  });

  test('renews its ticket for longer than one ticket is valid', async () => {
    sendTask('running', { durationMs: 2 * HOUR_MS });
    let reply = { ticket: await obtainTicket('photo', 'vision') };

    for (let pollIndex = 0; pollIndex < 60; pollIndex += 1) {
      const controller = new AbortController();
      setTimeout(() => controller.abort(), 55_000);
      reply = startPoll('photo', reply.ticket, controller.signal);
      await vi.advanceTimersByTimeAsync(55_000);
    }

    expect(reply).toEqual({ isReady: false, ticket: expect.any(String) });
  });

  test('ends at a shutdown, with its ticket', async () => {
    sendTask('running', { durationMs: HOUR_MS });
    const reply = startPoll('photo', await obtainTicket('photo', 'vision'));

    scheduler.endPolls();
    await vi.advanceTimersByTimeAsync(0);

    expect(reply).toEqual({ isReady: false, ticket: expect.any(String) });
  });

  test('past the limit on polls is refused with its ticket', async () => {
    sendTask('running', { durationMs: HOUR_MS });
    const ticket = await obtainTicket('photo', 'vision');
    const lateTicket = await obtainTicket('late', 'vision');
    Array.from({ length: 1000 }, (_, index) => startPoll(`phone ${index}`, ticket));

    await expect(
      scheduler.waitForTurn({ ticket: lateTicket, signal: new AbortController().signal }),
    ).rejects.toMatchObject({ code: 'server_busy', ticket: expect.any(String) });
  });
});

test('a free slot does not wait for a refused client that was not called', async () => {
  sendTask('running', { durationMs: maxWaitMs + 1 });
  sendTask('refused');
  await vi.advanceTimersByTimeAsync(maxWaitMs);
  sendTask('waiting');

  await vi.advanceTimersByTimeAsync(1);

  expect(startedClientIds).toEqual(['running', 'waiting']);
});

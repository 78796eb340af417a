import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { TASK_POLICIES } from '../../src/queue/taskPolicies.js';
import { createSchedulerHarness } from '../support/createSchedulerHarness.js';

const { reservationMs } = TASK_POLICIES.generation;
const HOUR_MS = 3_600_000;

let harness;

beforeEach(() => {
  vi.useFakeTimers();
  harness = createSchedulerHarness(1);
});

afterEach(() => vi.useRealTimers());

describe('a poll', () => {
  test('is ready only for the earliest ticket', async () => {
    harness.sendTask('running', { durationMs: HOUR_MS });
    const tickets = [await harness.obtainTicket('first'), await harness.obtainTicket('second')];

    const replies = [
      harness.startPoll('first', tickets[0]),
      harness.startPoll('second', tickets[1]),
    ];
    await vi.advanceTimersByTimeAsync(reservationMs - 1);

    expect(replies.map((reply) => reply.isReady)).toEqual([true, undefined]);
  });

  test('with nextTicket follows a client that joined before the turn', async () => {
    harness.sendTask('running', { durationMs: HOUR_MS });
    const tickets = [await harness.obtainTicket('book'), await harness.obtainTicket('notes')];
    const firstTurn = harness.startPoll('book', tickets[0]);
    await vi.advanceTimersByTimeAsync(0);

    const replies = [
      harness.startPoll('book', firstTurn.nextTicket),
      harness.startPoll('notes', tickets[1]),
    ];
    await vi.advanceTimersByTimeAsync(reservationMs);

    expect(replies.map((reply) => reply.isReady)).toEqual([undefined, true]);
  });

  test('is ready once the client ahead has not used its turn', async () => {
    harness.sendTask('running', { durationMs: HOUR_MS });
    const tickets = [await harness.obtainTicket('absent'), await harness.obtainTicket('next')];
    harness.startPoll('absent', tickets[0]);
    const reply = harness.startPoll('next', tickets[1]);

    await vi.advanceTimersByTimeAsync(reservationMs);

    expect(reply.isReady).toBe(true);
  });

  test('for a page image reserves a free slot during the upload', async () => {
    harness.sendTask('running', { durationMs: 60_000 });
    const reply = harness.startPoll('photo', await harness.obtainTicket('photo', 'vision'));
    await vi.advanceTimersByTimeAsync(30_000);
    harness.sendTask('text');

    await vi.advanceTimersByTimeAsync(4000);
    harness.sendTask('photo', { taskType: 'vision', ticket: reply.ticket });
    await vi.runAllTimersAsync();

    expect(harness.startedClientIds).toEqual(['running', 'photo', 'text']);
  });

  test('for generation is called although a later ticket was called before', async () => {
    harness.sendTask('running', { durationMs: HOUR_MS });
    const earlyTicket = await harness.obtainTicket('early');
    harness.startPoll('called', await harness.obtainTicket('called'));

    const reply = harness.startPoll('early', earlyTicket);
    await vi.advanceTimersByTimeAsync(0);

    expect(reply.isReady).toBe(true);
  });

  test('for a page image that was called is not displaced by an earlier ticket', async () => {
    harness.sendTask('running', { durationMs: 90_000 });
    const earlyTicket = await harness.obtainTicket('early', 'vision');
    harness.startPoll('called', await harness.obtainTicket('called', 'vision'));
    await vi.advanceTimersByTimeAsync(30_000);

    const reply = harness.startPoll('early', earlyTicket);
    await vi.advanceTimersByTimeAsync(0);

    expect(reply).toEqual({});
  });

  test('for a page image keeps its slot while OCR is repeated', async () => {
    harness.sendTask('running', { durationMs: 60_000 });
    const reply = harness.startPoll('photo', await harness.obtainTicket('photo', 'vision'));
    await vi.advanceTimersByTimeAsync(30_000);
    harness.sendTask('text');
    const { signal } = new AbortController();
    const runQueued = harness.scheduler.createTaskRunner({ ...reply, clientId: 'photo', signal });

    runQueued('ocr', () => new Promise((resolve) => setTimeout(resolve, 9000))).then(() =>
      runQueued('vision', () => harness.startedClientIds.push('photo')),
    );
    await vi.runAllTimersAsync();

    expect(harness.startedClientIds).toEqual(['running', 'photo', 'text']);
  });

  test('renews its ticket for longer than one ticket is valid', async () => {
    harness.sendTask('running', { durationMs: 2 * HOUR_MS });
    let reply = { ticket: await harness.obtainTicket('photo', 'vision') };

    for (let pollIndex = 0; pollIndex < 60; pollIndex += 1) {
      const controller = new AbortController();
      setTimeout(() => controller.abort(), 55_000);
      reply = harness.startPoll('photo', reply.ticket, controller.signal);
      await vi.advanceTimersByTimeAsync(55_000);
    }

    expect(reply).toEqual({ isReady: false, ticket: expect.any(String) });
  });

  test('ends at a shutdown, with its ticket', async () => {
    harness.sendTask('running', { durationMs: HOUR_MS });
    const reply = harness.startPoll('photo', await harness.obtainTicket('photo', 'vision'));

    harness.scheduler.endPolls();
    await vi.advanceTimersByTimeAsync(0);

    expect(reply).toEqual({ isReady: false, ticket: expect.any(String) });
  });

  test('past the limit on polls is refused with its ticket', async () => {
    harness.sendTask('running', { durationMs: HOUR_MS });
    const ticket = await harness.obtainTicket('photo', 'vision');
    const lateTicket = await harness.obtainTicket('late', 'vision');
    Array.from({ length: 1000 }, (_, index) => harness.startPoll(`phone ${index}`, ticket));

    await expect(
      harness.scheduler.waitForTurn({ ticket: lateTicket, signal: new AbortController().signal }),
    ).rejects.toMatchObject({ code: 'server_busy', ticket: expect.any(String) });
  });
});

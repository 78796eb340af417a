import fc from 'fast-check';

import { appendLedgerEntry, getBalanceMinutes } from './ledgerRepository';
import { createTestRuntime, selectRows } from '../../../test/createTestRuntime';

function appendDelta({ database, createId }, delta) {
  const entry = { id: createId(), delta, reason: delta < 0 ? 'unlock' : 'answer', createdAt: 0 };
  return database.runTransaction((connection) => appendLedgerEntry(connection, entry));
}

test('rejects a debit that exceeds the balance', async () => {
  const runtime = await createTestRuntime({ balanceMinutes: 4 });

  await expect(appendDelta(runtime, -5)).rejects.toThrow('balanceAfter >= 0');
});

test('the balance equals the sum of the stored deltas', async () => {
  const deltaSequences = fc.array(fc.integer({ min: -30, max: 30 }));

  await fc.assert(
    fc.asyncProperty(deltaSequences, async (deltas) => {
      const runtime = await createTestRuntime();

      await Promise.allSettled(deltas.map((delta) => appendDelta(runtime, delta)));

      const [{ deltaSum }] = await selectRows(
        runtime,
        'SELECT TOTAL(delta) AS deltaSum FROM ledger_entries',
      );
      expect(await runtime.database.runRead(getBalanceMinutes)).toBe(deltaSum);
    }),
    { numRuns: 25 },
  );
});

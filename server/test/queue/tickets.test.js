import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signTicket, verifyTicket } from '../../src/queue/tickets.js';

const SECRET = 'a secret for tests';
const NOW = Date.UTC(2027, 2, 10);
const CLAIMS = { taskType: 'generation', joinedAt: NOW - 1000 };
const TICKET = signTicket(CLAIMS, SECRET, NOW);

test('returns the claims that were signed', () => {
  expect(verifyTicket(TICKET, SECRET, NOW)).toEqual(CLAIMS);
});

test('rejects a ticket after 15 minutes', () => {
  expect(verifyTicket(TICKET, SECRET, NOW + 15 * 60_000)).toBeNull();
});

test('rejects a ticket that another secret signed', () => {
  expect(verifyTicket(TICKET, 'another secret', NOW)).toBeNull();
});

test('rejects a ticket with any character replaced', () => {
  fc.assert(
    fc.property(fc.nat(TICKET.length - 1), fc.string({ maxLength: 1 }), (index, replacement) => {
      fc.pre(replacement !== TICKET[index]);
      const alteredTicket = TICKET.slice(0, index) + replacement + TICKET.slice(index + 1);
      return verifyTicket(alteredTicket, SECRET, NOW) === null;
    }),
    { seed: 1 },
  );
});

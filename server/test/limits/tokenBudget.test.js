import { expect, test } from 'vitest';
import { expectProblem } from '../support/assertions.js';
import { postGenerate, postOral, postPdf } from '../support/requests.js';
import { createPdf } from '../extraction/fixtures/pdfFixtures.js';
import { createGenerationOutput, SENTENCES } from '../support/samples.js';
import { replyWithOutput, TOKENS_PER_COMPLETION } from '../support/startModelServer.js';
import { startServers } from '../support/startServers.js';

const ONE_COMPLETION_BUDGET = { DAILY_TOKEN_BUDGET: TOKENS_PER_COMPLETION };

async function readTotals({ pool }) {
  const { rows } = await pool.query(`
    SELECT endpoint, request_count::int, failure_count::int, token_count::int
    FROM daily_totals ORDER BY endpoint`);
  return rows;
}

test('totals requests, failures and tokens by endpoint', async () => {
  const { server } = await startServers();

  await postGenerate(server).expect(200);
  await postGenerate(server).expect(200);
  await postGenerate(server, { text: '' }).expect(400);
  await postOral(server).expect(200);

  await expect
    .poll(() => readTotals(server))
    .toEqual([
      { endpoint: '/generate', request_count: 3, failure_count: 1, token_count: 200 },
      { endpoint: '/oral', request_count: 1, failure_count: 0, token_count: 100 },
    ]);
});

test('counts the tokens of invalid output', async () => {
  const { server, chat } = await startServers();
  chat.enqueueReplies(replyWithOutput('{'), replyWithOutput('{'));

  await postGenerate(server).expect(502);

  await expect.poll(() => readTotals(server)).toMatchObject([{ token_count: 200 }]);
});

test('makes no model call once the budget is exhausted', async () => {
  const { server, chat } = await startServers(ONE_COMPLETION_BUDGET);
  await postGenerate(server).expect(200);

  expectProblem(await postGenerate(server), 503, 'token_budget_exhausted');
  expect(chat.requests).toHaveLength(1);
});

test('does not transcribe a recording that cannot be graded', async () => {
  const { server, speech } = await startServers(ONE_COMPLETION_BUDGET);
  await postGenerate(server).expect(200);

  expectProblem(await postOral(server), 503, 'token_budget_exhausted');
  expect(speech.requests).toHaveLength(0);
});

test('still extracts PDFs once the budget is exhausted', async () => {
  const { server } = await startServers(ONE_COMPLETION_BUDGET);
  await postGenerate(server).expect(200);

  expect((await postPdf(server, await createPdf(SENTENCES))).status).toBe(200);
});

test('two instances share one token count', async () => {
  const first = await startServers(ONE_COMPLETION_BUDGET);
  const second = await startServers({
    ...ONE_COMPLETION_BUDGET,
    DATABASE_URL: first.server.databaseUrl,
  });
  await postGenerate(first.server).expect(200);

  expectProblem(await postGenerate(second.server), 503, 'token_budget_exhausted');
});

test('ignores the tokens of the previous UTC day', async () => {
  const { server } = await startServers(ONE_COMPLETION_BUDGET);
  await postGenerate(server).expect(200);

  await server.pool.query('UPDATE daily_totals SET utc_date = utc_date - 1');

  expect((await postGenerate(server)).status).toBe(200);
});

test('charges a completion that reports no usage', async () => {
  const { server, chat } = await startServers(ONE_COMPLETION_BUDGET);
  chat.enqueueReplies(replyWithOutput(createGenerationOutput(), { usage: undefined }));
  await postGenerate(server).expect(200);

  expectProblem(await postGenerate(server), 503, 'token_budget_exhausted');
});

test('keeps ORAL_BUDGET_PERCENT for grading', async () => {
  const { server } = await startServers({
    DAILY_TOKEN_BUDGET: 2 * TOKENS_PER_COMPLETION,
    ORAL_BUDGET_PERCENT: 50,
  });
  await postGenerate(server).expect(200);

  expectProblem(await postGenerate(server), 503, 'token_budget_exhausted');
  expect((await postOral(server)).status).toBe(200);
});

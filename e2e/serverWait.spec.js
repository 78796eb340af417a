import { submitNotes } from './support/actions';
import { expect, test } from './support/fixtures';
import { createLectureNotes } from '../dev/seeds/createLectureNotes';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Answers the next `/generate` request in place of the server. */
function replaceNextResponse(page, response) {
  const sendResponse = (route) => route.fulfill({ headers: CORS_HEADERS, ...response });
  return page.route('**/generate', sendResponse, { times: 1 });
}

async function importOneSection(app) {
  await app.getByRole('button', { name: 'Import your first course' }).click();
  await submitNotes(app, createLectureNotes(3000));
}

test.beforeEach(({ launchApp }) => launchApp({}));

test('a refused import says that it is in line, and finishes at its turn', async ({
  app,
  page,
  selectRows,
}) => {
  const json = { status: 429, code: 'server_busy', ticket: 'ticket' };
  await replaceNextResponse(page, { status: 429, json });
  const pollRoute = new Promise((resolve) => page.route('**/queue', resolve, { times: 1 }));
  await importOneSection(app);
  await expect(app.getByText('You’re in line')).toBeVisible();

  await (await pollRoute).continue();

  await expect.poll(() => selectRows('SELECT status FROM sources')).toEqual([{ status: 'ready' }]);
});

test('an import continues by itself after a restart behind a proxy', async ({
  app,
  page,
  selectRows,
}) => {
  await replaceNextResponse(page, { status: 502, body: 'Bad Gateway' });

  await importOneSection(app);

  await expect.poll(() => selectRows('SELECT status FROM sources')).toEqual([{ status: 'ready' }]);
});

import { sanitizeHtmlAsync } from './sanitizeHtml';

const LONG_HTML = '<b>a &amp; b</b>,'.repeat(2000);

test('keeps the tags and entities at the boundaries of its steps', async () => {
  expect(await sanitizeHtmlAsync(LONG_HTML, {}, jest.fn())).toBe(LONG_HTML);
});

test('yields after each 4,096 characters', async () => {
  const yieldIfDue = jest.fn();

  await sanitizeHtmlAsync(LONG_HTML, {}, yieldIfDue);

  expect(yieldIfDue).toHaveBeenCalledTimes(8);
});

import { test as baseTest, expect } from '@playwright/test';

import { setPendingSeed } from './setPendingSeed';

/** Chromium logs every failed request, including those that a test causes on purpose. */
const FAILED_REQUEST_MESSAGE = 'Failed to load resource';

export const test = baseTest.extend({
  /** Fails the test if the page throws or logs an error. */
  page: async ({ page }, provideFixture) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_MESSAGE)) {
        errorMessages.push(message.text());
      }
    });
    await provideFixture(page);
    expect(errorMessages).toEqual([]);
  },

  /** The phone's screen. */
  app: ({ page }, provideFixture) => provideFixture(page.getByRole('main')),

  /** The panels that play the part of iOS. */
  devicePanel: ({ page }, provideFixture) => provideFixture(page.getByRole('complementary')),

  /** Opens the app on a seed (see dev/seeds/applySeed.js), or without one as a fresh install. */
  launchApp: ({ page, app }, provideFixture) =>
    provideFixture(async (seed) => {
      await setPendingSeed(page, seed);
      await page.goto('/');
      await app.getByRole('button').first().waitFor();
    }),

  /** Runs a SELECT on the app's database. */
  selectRows: ({ page }, provideFixture) =>
    provideFixture((sql) =>
      page.evaluate(async (query) => {
        const connection = await window.unlatchServices.openSqliteConnection();
        return connection.getAllAsync(query);
      }, sql),
    ),
});

export { expect };

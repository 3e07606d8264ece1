import { test as base, expect } from '@playwright/test';

import { indiaTime } from './chromium.js';
import { startStandIn } from '../../server/test/support/standIn.js';

/** Each test gets its own empty server, on Wednesday at 06:50, and fails on any console warning. */
export const test = base.extend({
  // Playwright reads a fixture's needs from this pattern.
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, use) => {
    const server = await startStandIn();
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page, server }, use) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      const isComplaint = ['warning', 'error'].includes(message.type());
      // The browser itself logs each request that a test makes fail.
      if (isComplaint && !message.text().startsWith('Failed to load resource'))
        complaints.push(message.text());
    });
    page.on('request', (request) => {
      if (!request.url().startsWith(server.url)) complaints.push(`Contacted ${request.url()}`);
    });
    await page.clock.install({ time: indiaTime('2027-01-06 06:50') });
    await use(page);
    expect(complaints).toEqual([]);
  },
});

export { expect };

export const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Elements with this test id on the screen that is on top. */
export const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export const search = async (page, from, to) => {
  for (const [side, text] of Object.entries({ From: from, ...(to && { To: to }) })) {
    await tap(page, new RegExp(`^${side}\\b.*:`));
    await page.getByRole('textbox', { name: side }).fill(text);
    await tap(page, /as typed$/);
  }
  await tap(page, 'Search');
};

/** The API goes out of reach, while the app itself still loads, as it would from a phone's disk. */
export const cutOffApi = (server) =>
  server.faults({
    faults: [
      { kind: 'dropRequest', path: '^/(routes|cities|places|config|reports|me|announcements)' },
    ],
  });

/** Opens a search by its link, and waits until it is among the recent ones. */
export const lookUp = async (page, from, to) => {
  await page.goto(`/results?from=${from}&to=${to}`);
  await expect(
    shown(page, 'next-bus').or(page.getByRole('heading', { name: 'No buses found' }))
  ).toBeVisible();
  // A search is noted only after its buses are drawn.
  await page.waitForFunction(
    (names) =>
      JSON.parse(localStorage.recentSearches ?? '{}').data?.some(
        (search) => `${search.from.name} ${search.to.name}` === names
      ),
    `${from} ${to}`
  );
};

// What a rider with a minute to decide has on her first screen, on the demo's buses.

import { indiaTime } from './support/chromium.js';
import { wordsInView } from './support/inspect.js';
import { expect, lookUp, shown, tap, test } from './support/test.js';
import sampleBuses from '../server/demo/sampleBuses.js';

test.beforeEach(async ({ page, server }) => {
  await server.seed({ routes: sampleBuses() });
  await page.clock.setSystemTime(indiaTime('2027-01-06 08:22'));
});

const TRIPS = [
  ['Ranchi', 'Hazaribagh'],
  ['Ranchi', 'Jamshedpur'],
  ['Dumka', 'Basukinath'],
  ['Dumka', 'Deoghar'],
];

test('Results has six buses in view, in at most 70 words', async ({ page }) => {
  for (const trip of TRIPS) {
    await lookUp(page, ...trip);
    await expect(shown(page, 'departure-row').nth(4)).toBeInViewport({ ratio: 1 });
    const words = await wordsInView(page);

    expect(words).toContain('Next');
    expect(words.length, words.join(' ')).toBeLessThanOrEqual(70);
  }
});

test('Home has a pinned trip and three recent searches in view, in at most 80 words', async ({
  page,
}) => {
  for (const trip of TRIPS) await lookUp(page, ...trip);
  await tap(page, 'Pin this search');
  await tap(page, 'Back');
  await page.clock.fastForward('00:10');
  await expect(page.getByText('Pinned to Home')).toBeHidden();

  await expect(shown(page, 'pinned-search')).toHaveText([/last\s\d/, /last\s\d/]);
  await expect(shown(page, 'recent-search').nth(2)).toBeInViewport({ ratio: 1 });
  const title = await page.getByRole('heading', { name: 'Local Bus Timetable' }).boundingBox();
  expect(title.height).toBeLessThan(30);
  const words = await wordsInView(page);

  expect(words).toContain('Pinned');
  expect(words.length, words.join(' ')).toBeLessThanOrEqual(80);
});

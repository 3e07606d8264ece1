import { randomUUID } from 'node:crypto';

import { indiaTime, phoneOptions } from './support/chromium.js';
import { clippedText, seriousAxeFindings } from './support/inspect.js';
import { expect, shown, tap, test } from './support/test.js';
import { bus } from '../rules/test/support/bus.js';

const TRIP = 'Dumka 08:00 > Basukinath 08:50 > Deoghar 10:00';
const RESULTS = '/results?from=Dumka&to=Deoghar';

const anotherPhone = async (browser, server) => {
  const context = await browser.newContext({ ...phoneOptions, baseURL: server.url });
  const page = await context.newPage();
  await page.clock.install({ time: indiaTime('2027-01-06 06:50') });
  return page;
};

const installIdOf = async (page) => {
  await page.goto('/about');
  await tap(page, 'Show my install ID');
  return shown(page, 'install-id').innerText();
};

const typeRightTime = async (page, place, typed) => {
  await tap(page, 'Report wrong info');
  await page.getByRole('radio', { name: 'Wrong time' }).click();
  await page.getByRole('textbox', { name: `Right time at ${place}` }).pressSequentially(typed);
};

test("a rider's right time takes a moderator one tap, and another's pinned trip says that it moved", async ({
  page,
  browser,
  server,
}) => {
  await server.seed({ routes: [bus(TRIP)] });
  await page.goto(RESULTS);
  await shown(page, 'next-bus').waitFor();
  await tap(page, /^Pin/);
  await tap(page, 'Back');
  await expect(shown(page, 'pinned-search').first()).toContainText(/8:00\sAM/);

  const reporter = await anotherPhone(browser, server);
  await reporter.goto(RESULTS);
  await shown(reporter, 'next-bus').click();
  await typeRightTime(reporter, 'Dumka', '8.30');
  await tap(reporter, 'Send report');
  await expect(reporter.getByText('Report sent')).toBeVisible();
  await reporter.context().close();

  const moderator = await anotherPhone(browser, server);
  await server.moderator({ installId: await installIdOf(moderator) });
  await moderator.goto('/moderator');
  await expect(shown(moderator, 'case')).toContainText(/Wrong time: now 8:30\sAM/);
  expect(await seriousAxeFindings(moderator)).toEqual([]);
  await tap(moderator, /^Change to 8:30\sAM/);
  await expect(moderator.getByText('Nothing needs a moderator')).toBeVisible();
  await moderator.context().close();

  await page.clock.fastForward('06:00');
  await expect(shown(page, 'pinned-search').first()).toContainText(/8:00\sAM is now 8:30\sAM/);
  await page.goto(RESULTS);
  await expect(shown(page, 'next-bus')).toContainText(/8:30\sAM.*10:30\sAM/);
  await expect(page.getByText('1 bus', { exact: true })).toBeVisible();
});

test("a pending route's author is offered a reported time as an edit", async ({
  page,
  request,
}) => {
  const post = async (url, data, id) =>
    (await request.post(url, { data, headers: { 'X-Install-Id': id } })).json();
  const { route } = await post('/routes', bus(TRIP).body, await installIdOf(page));
  const { placeId } = route.stops[1];
  await post(
    '/reports',
    { routeId: route.id, reason: 'wrong_time', placeId, time: '09:05' },
    randomUUID()
  );

  await page.goto(`/bus/${route.id}`);
  await tap(page, /^Change to 9:05\sAM/);
  await tap(page, /^Save/);
  await expect(page.getByRole('heading', { name: /^8:15\sAM from Dumka/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Change to/ })).toHaveCount(0);
});

test('a refused report keeps its reason and its buttons in view on a small phone', async ({
  page,
  server,
}) => {
  const { ids } = await server.seed({ routes: [bus(TRIP)] });
  server.faults({ faults: [{ kind: 'status', status: 429, method: 'POST' }] });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`/bus/${ids[0]}`);
  await typeRightTime(page, 'Dumka', '8.30');
  await tap(page, 'Send report');

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('alert')).toBeInViewport({ ratio: 1 });
  for (const name of ['Cancel', 'Keep for later', 'Send report']) {
    await expect(sheet.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
  const send = await sheet.getByRole('button', { name: 'Send report' }).boundingBox();
  const toast = await page.getByText('Your report was not accepted').boundingBox();
  expect(send.y + send.height).toBeLessThan(toast.y);
  expect(await clippedText(page)).toEqual([]);
});

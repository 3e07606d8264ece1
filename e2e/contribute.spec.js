import { randomUUID } from 'node:crypto';

import { seriousAxeFindings } from './support/inspect.js';
import { cutOffApi, expect, search, shown, tap, test } from './support/test.js';
import { bus } from '../rules/test/support/bus.js';

const fill = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

const words = (page, text) => page.getByText(text).filter({ visible: true }).first();

const fromMenu = async (page, title) => {
  await tap(page, 'Menu');
  await tap(page, title);
};

// Polled, since a toast has too little contrast while it fades in.
const expectAccessible = (page) => expect.poll(() => seriousAxeFindings(page)).toEqual([]);

test('a contributor adds a missing bus, loses the signal, and it uploads once', async ({
  page,
  context,
  server,
}) => {
  await page.goto('/');
  await search(page, 'Dumka', 'Deoghar');
  await tap(page, 'Add this route');
  for (const [number, town] of [
    [1, 'Dumka'],
    [2, 'Deoghar'],
  ]) {
    await tap(page, `Stop ${number}: ${town}`);
    await tap(page, new RegExp(`^${town}, Jharkhand, `));
  }

  await context.setOffline(true);
  await tap(page, 'Add a stop');
  await tap(page, /^Stop 3:/);
  await page.keyboard.type('Nonihat');
  await tap(page, /as a new place$/);
  await page.getByRole('radio', { name: 'A town or village of its own' }).click();
  await tap(page, /^State:/);
  await page.getByRole('radio', { name: 'Jharkhand' }).click();
  await expectAccessible(page);
  await tap(page, 'Use this place');
  await fill(page, 'Time at stop 1', '700');
  await fill(page, 'Time at stop 2', '9:30');
  await fill(page, 'Time at stop 3', '0810');
  await tap(page, 'Save route');
  await expect(words(page, 'This is earlier than the stop before')).toBeVisible();
  await expectAccessible(page);

  await page.goBack();
  await tap(page, 'Keep editing');
  await tap(page, 'Move stop 3 up');
  await tap(page, 'Save route');
  await expect(words(page, 'Waiting to upload')).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, 'next-bus')).toContainText('Waiting to upload');

  await context.setOffline(false);
  await expect(shown(page, 'next-bus')).toContainText('Unverified');
  await page.goto('/contributions');
  await expect(shown(page, 'route-row')).toHaveText([
    /7:00\sAM Dumka → Deoghar.*3 stops.*Unverified/,
  ]);
  await expectAccessible(page);
  expect(server.log().filter(({ method }) => method === 'POST')).toHaveLength(1);
});

test('a rider votes, and reports from a screen shortened by the keyboard', async ({
  page,
  server,
}) => {
  const { ids } = await server.seed({
    routes: [bus('Dumka 07:00 > Deoghar 09:30', { upVotes: 2 })],
  });
  await page.goto(`/bus/${ids[0]}`);
  await tap(page, /^Vote up/);
  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Vote up/, pressed: true })).toBeVisible();

  await tap(page, 'Report wrong info');
  await page.getByRole('radio', { name: 'Wrong time' }).click();
  await expectAccessible(page);
  await page.setViewportSize({ width: 320, height: 380 });
  await fill(page, 'Note (optional)', 'It leaves at 7:20');
  await tap(page, 'Send report');
  await expect(words(page, 'Report sent')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('a vote that meets a server error goes again by itself a minute later', async ({
  page,
  server,
}) => {
  const { ids } = await server.seed({ routes: [bus('Dumka 07:00 > Deoghar 09:30')] });
  server.faults({ faults: [{ kind: 'status', status: 500, method: 'PUT', times: 1 }] });
  await page.goto(`/bus/${ids[0]}`);
  await tap(page, /^Vote up/);
  await expect(words(page, 'The server has a problem')).toBeVisible();
  await expect(shown(page, 'score')).toHaveText('+3');

  await page.clock.runFor('01:01');
  await expect(shown(page, 'score')).toHaveText('+4');
});

test('a new moderator replaces a reported bus with a corrected copy, and tells everyone', async ({
  page,
  request,
  server,
}) => {
  const { ids } = await server.seed({ routes: [bus('Dumka 07:00 > Deoghar 09:30')] });
  await request.post('/reports', {
    headers: { 'X-Install-Id': randomUUID() },
    data: { routeId: ids[0], reason: 'wrong_time', note: 'It leaves at <b>7:20</b>' },
  });
  await page.goto('/');
  await fromMenu(page, 'About');
  await tap(page, 'Show my install ID');
  await expectAccessible(page);
  await server.moderator({ installId: await shown(page, 'install-id').innerText() });

  await page.goto('/');
  await fromMenu(page, 'Moderator queue');
  await expect(words(page, 'It leaves at <b>7:20</b>')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Add a corrected copy');
  await fill(page, 'Time at stop 1', '07:20');
  await tap(page, 'Save route');
  await expect(words(page, 'Route added')).toBeVisible();
  await tap(page, 'Back');
  await expect(words(page, 'Nothing needs a moderator')).toBeVisible();

  await tap(page, "Moderator's tools");
  await tap(page, 'Post an announcement');
  await fill(page, 'Title', 'A new time from Dumka');
  await fill(page, 'Message', 'The first bus now leaves at 7:20.');
  await tap(page, 'Post to everyone');
  await expect(shown(page, 'notice')).toHaveText([/^A new time from Dumka/]);
  await expectAccessible(page);

  await page.goto('/results?from=Dumka&to=Deoghar');
  await expect(shown(page, 'next-bus')).toContainText(/7:20\sAM/);
});

test("two tabs with no signal keep each other's waiting votes", async ({
  page,
  context,
  server,
}) => {
  const { ids } = await server.seed({
    routes: [bus('Dumka 07:00 > Jama 07:30'), bus('Dumka 08:00 > Jama 08:30')],
  });
  const tabs = [page, await context.newPage()];
  for (const [index, tab] of tabs.entries()) {
    await tab.goto(`/bus/${ids[index]}`);
    await shown(tab, 'score').waitFor();
  }
  await cutOffApi(server);
  for (const tab of tabs) {
    await tap(tab, /^Vote up/);
    await expect(words(tab, 'saved on this phone')).toBeVisible();
  }
  await tabs[1].close();

  await server.faults({ faults: [] });
  await page.goto('/results?from=Dumka&to=Jama');
  await expect(page.getByText('Verified +4')).toHaveCount(2);
});

test("a tab that writes over another's vote before hearing of it puts the vote back", async ({
  page,
  server,
}) => {
  const { ids } = await server.seed({
    routes: [bus('Dumka 07:00 > Jama 07:30'), bus('Dumka 08:00 > Jama 08:30')],
  });
  await page.goto('/results?from=Dumka&to=Jama');
  await shown(page, 'next-bus').waitFor();
  await cutOffApi(server);
  const voteAlone = async (id) => {
    await page.evaluate(() => localStorage.removeItem('outbox'));
    await page.goto(`/bus/${id}`);
    await tap(page, /^Vote up/);
    await expect(words(page, 'saved on this phone')).toBeVisible();
    return page.evaluate(() => localStorage.outbox);
  };
  const newValue = await voteAlone(ids[0]);
  await voteAlone(ids[1]);
  await page.evaluate(
    (newValue) => window.dispatchEvent(new StorageEvent('storage', { key: 'outbox', newValue })),
    newValue
  );

  await server.faults({ faults: [] });
  await page.goto('/results?from=Dumka&to=Jama');
  await expect(page.getByText('Verified +4')).toHaveCount(2);
});

import { randomUUID } from 'node:crypto';

import { indiaTime } from './support/chromium.js';
import { cutOffApi, expect, shown, tap, test } from './support/test.js';
import { bus } from '../rules/test/support/bus.js';

const toCollege = (time) => bus(`Jama ${time} > Dumka 12:00`);
const toHome = (time) => bus(`Dumka ${time} > Jama 20:00`);

const lookUp = async (page, from, to) => {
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

test("through a commuter's week, Home is right each morning and evening with no tap", async ({
  page,
  server,
}) => {
  test.slow();
  const { ids } = await server.seed({
    routes: [...['07:30', '08:30'].map(toCollege), ...['17:15', '18:30'].map(toHome)],
  });
  const expectDay = async (date, morning, during) => {
    for (const [time, row, leaves] of [
      ['07:00', 0, morning],
      ['17:00', 1, /5:15.PMin 15.min/],
    ]) {
      await page.clock.setSystemTime(indiaTime(`2027-01-${date} ${time}`));
      await page.goto('/');
      await expect(shown(page, 'pinned-search').nth(row)).toContainText(leaves);
      await expect(page.getByText(during)).toBeVisible();
    }
  };
  const lookUpOthers = async (first) => {
    for (let halt = first; halt < first + 6; halt += 1) await lookUp(page, 'Dumka', `Halt${halt}`);
  };

  await lookUp(page, 'Jama', 'Dumka');
  await tap(page, 'Pin this search');
  await expectDay('11', /7:30.AMin 30.min/, 'Checked just now');
  await lookUpOthers(0);
  await expectDay('12', /7:30.AMin 30.min/, 'Checked just now');
  await lookUpOthers(6);

  const installId = randomUUID();
  await server.moderator({ installId });
  await page.request.post(`/moderation/routes/${ids[0]}/hide`, {
    headers: { 'X-Install-Id': installId },
  });
  await server.seed({ routes: [toCollege('07:20')] });
  await expectDay('13', /7:20.AMin 20.min/, 'Checked just now');

  await cutOffApi(server);
  await expectDay('14', /7:20.AMin 20.min/, /^Offline – cached data.+saved \d+ (hours|day) ago/);
  await server.faults({ faults: [] });
  await expectDay('15', /7:20.AMin 20.min/, 'Checked just now');
  await expect(shown(page, 'recent-search')).toHaveCount(10);
});

test('a pinned trip, both ways, and two recent searches are in view', async ({ page, server }) => {
  const times = ['07:30', '08:30', '09:30', '11:30'];
  await server.seed({
    routes: times.flatMap((time) => [
      toCollege(time),
      toHome(time),
      bus(`Dumka ${time} > Basukinath 12:00 > Deoghar 13:00`),
    ]),
  });
  await lookUp(page, 'Dumka', 'Deoghar');
  await lookUp(page, 'Basukinath', 'Deoghar');
  await lookUp(page, 'Jama', 'Dumka');
  await tap(page, 'Pin this search');
  await tap(page, 'Back');
  await expect(shown(page, 'pinned-search').last()).toContainText('last 11:30');
  for (const testId of ['pinned-search', 'recent-search']) {
    await expect(shown(page, testId)).toHaveCount(2);
    for (const row of await shown(page, testId).all())
      await expect(row).toBeInViewport({ ratio: 1 });
  }
});

test('Results has the next bus and four rows in view, under a late one', async ({
  page,
  server,
}) => {
  const times = ['06:43', '07:30', '08:30', '09:30', '11:30', '12:30'];
  await server.seed({
    routes: times.map((time) =>
      bus(`Khadgarha, Ranchi ${time} > Ramgarh 13:00 > Hazaribagh 14:00 > Koderma 16:00`, {
        operatorName: 'Sample Travels',
      })
    ),
  });
  await lookUp(page, 'Ranchi', 'Hazaribagh');
  await expect(page.getByText(/may be late/)).toBeInViewport();
  await expect(shown(page, 'departure-row').nth(3)).toBeInViewport({ ratio: 1 });
});

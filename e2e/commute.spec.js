import { randomUUID } from 'node:crypto';

import { indiaTime } from './support/chromium.js';
import { cutOffApi, expect, lookUp, shown, tap, test } from './support/test.js';
import { bus } from '../rules/test/support/bus.js';

const toCollege = (time) => bus(`Jama ${time} > Dumka 12:00`);
const toHome = (time) => bus(`Dumka ${time} > Jama 20:00`);

test("through a commuter's week, Home is right each morning and evening with no tap", async ({
  page,
  server,
}) => {
  test.slow();
  const { ids } = await server.seed({
    routes: [...['07:30', '08:30'].map(toCollege), ...['17:15', '18:30'].map(toHome)],
  });
  const expectDay = async (date, morning, { isOffline = false } = {}) => {
    for (const [time, row, leaves] of [
      ['07:00', 0, morning],
      ['17:00', 1, /5:15.PMin 15.min/],
    ]) {
      await page.clock.setSystemTime(indiaTime(`2027-01-${date} ${time}`));
      await page.goto('/');
      await expect(shown(page, 'pinned-search').nth(row)).toContainText(leaves);
      await expect(page.getByText(/^Offline – cached data.+saved \d+ (hours|day) ago/)).toBeVisible(
        { visible: isOffline }
      );
    }
  };
  const lookUpOthers = async (first) => {
    for (let halt = first; halt < first + 6; halt += 1) await lookUp(page, 'Dumka', `Halt${halt}`);
  };

  await lookUp(page, 'Jama', 'Dumka');
  await tap(page, 'Pin this search');
  await expectDay('11', /7:30.AMin 30.min/);
  await lookUpOthers(0);
  await expectDay('12', /7:30.AMin 30.min/);
  await lookUpOthers(6);

  const installId = randomUUID();
  await server.moderator({ installId });
  await page.request.post(`/moderation/routes/${ids[0]}/hide`, {
    headers: { 'X-Install-Id': installId },
  });
  await server.seed({ routes: [toCollege('07:20')] });
  await expectDay('13', /7:20.AMin 20.min/);

  await cutOffApi(server);
  await expectDay('14', /7:20.AMin 20.min/, { isOffline: true });
  await server.faults({ faults: [] });
  await expectDay('15', /7:20.AMin 20.min/);
  await expect(shown(page, 'recent-search')).toHaveCount(10);
});

test('"Change this search" on a low row brings the form into view', async ({ page }) => {
  for (let halt = 0; halt < 10; halt += 1) await lookUp(page, 'Dumka', `Halt${halt}`);
  await page.goto('/');
  await tap(page, 'Options for Dumka to Halt0');
  await tap(page, 'Change this search');
  await expect(page.getByRole('button', { name: /^To .*: Halt0/ })).toBeInViewport({ ratio: 1 });
});

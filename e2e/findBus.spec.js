import { indiaTime } from './support/chromium.js';
import { cutOffApi, expect, search, shown, tap, test } from './support/test.js';
import { bus } from '../rules/test/support/bus.js';

const DUMKA_TO_DEOGHAR = '/results?from=Dumka&to=Deoghar';

test('an empty search offers to add the route', async ({ page }) => {
  await page.goto('/');
  await search(page, 'Dumka', 'Deoghar');
  await expect(page.getByRole('heading', { name: 'No buses found' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add this route' })).toBeVisible();
});

test('a search made once works in airplane mode, and mends itself on reconnecting', async ({
  page,
  context,
  server,
}) => {
  await server.seed({ routes: [bus('Dumka 07:00 > Jama 07:30 > Deoghar 09:30')] });
  await page.goto('/');
  await search(page, 'Dumka', 'Deoghar');
  await shown(page, 'next-bus').click();
  await expect(page.getByText('Get off here')).toBeVisible();
  await page.goBack();
  await page.goBack();

  await context.setOffline(true);
  await tap(page, 'Search');
  const tag = page.getByText(/Offline – cached data/).filter({ visible: true });
  await expect(tag).toBeVisible();
  await expect(shown(page, 'next-bus')).toContainText('7:00 AM');

  await server.seed({ routes: [bus('Dumka 08:00 > Deoghar 10:30')] });
  await context.setOffline(false);
  await expect(shown(page, 'departure-row')).toContainText('8:00 AM');
  await expect(tag).toBeHidden();
});

test('the countdown moves on by itself, and Home shows it after a restart with no server', async ({
  page,
  server,
}) => {
  await server.seed({
    routes: [bus('Dumka 07:00 > Deoghar 09:30'), bus('Dumka 08:00 > Deoghar 10:30')],
  });
  await page.goto(DUMKA_TO_DEOGHAR);
  await expect(shown(page, 'next-bus')).toContainText('in 10 min');
  await page.clock.fastForward('10:00');
  await expect(shown(page, 'next-bus')).toContainText('Leaving now');

  await cutOffApi(server);
  await page.clock.setSystemTime(indiaTime('2027-01-06 07:30'));
  await page.goto('/');
  await expect(shown(page, 'recent-search')).toContainText(/8:00.AMin 30.min/);
});

test('a reply that never ends is given up after ten seconds', async ({ page, server }) => {
  await server.faults({ faults: [{ kind: 'hold', path: '^/routes' }] });
  await page.goto(DUMKA_TO_DEOGHAR);
  await expect(page.getByText('Looking for buses…')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(page.getByText('Nothing is saved for this search')).toBeVisible();
});

test("a rider's text stays text, and links with parts missing lead somewhere useful", async ({
  page,
  server,
}) => {
  await server.seed({ routes: [bus('<b>50% A/B?</b> 07:00 > कुरुवा 09:30')] });
  await page.goto('/');
  await search(page, '<b>50% A/B?</b>');
  await expect(shown(page, 'destination-group')).toContainText('कुरुवा');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Buses from <b>50% A/B?</b>' })).toBeVisible();

  await page.goto('/results?from=Dumka');
  await expect(page).toHaveURL('/city/Dumka');
  await page.goto('/results');
  await expect(page.getByRole('button', { name: 'Search', exact: true })).toBeVisible();
  await page.goto('/bus/nothing');
  await expect(page.getByText('This bus is no longer listed')).toBeVisible();
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("times and weekdays are India's, and say so", async ({ page, server }) => {
    await server.seed({ routes: [bus('Dumka 07:00 > Deoghar 09:30', { daysOfService: 4 })] });
    await page.goto(DUMKA_TO_DEOGHAR);
    await expect(shown(page, 'next-bus')).toContainText('in 10 min');
    await expect(page.getByText(/India time/).filter({ visible: true })).toBeVisible();
  });
});

test('a long route opens at the stop where the rider boards', async ({ page, server }) => {
  const halts = Array.from({ length: 40 }, (_, index) => `Halt ${index} 05:${index + 10}`);
  await server.seed({ routes: [bus([...halts, 'Dumka 07:00', 'Deoghar 09:30'].join(' > '))] });
  await page.goto(DUMKA_TO_DEOGHAR);
  await shown(page, 'next-bus').click();
  await expect(page.getByText(/^Board here/)).toBeInViewport();
});

test('the focus stays with its bus when the one above it leaves', async ({ page, server }) => {
  const times = ['06:50', '07:00', '07:30', '08:00'];
  await server.seed({ routes: times.map((time) => bus(`Dumka ${time} > Deoghar 09:30`)) });
  await page.goto('/results?from=Dumka&to=Deoghar');
  const row = shown(page, 'departure-row').filter({ hasText: '7:30' });
  await row.focus();
  await page.clock.fastForward('01:00');
  await expect(page.getByText('Earlier today')).toBeVisible();
  await expect(row).toBeFocused();
});

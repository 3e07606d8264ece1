import { cutOffApi, expect, shown, tap, test } from './support/test.js';
import { bus } from '../rules/test/support/bus.js';

const HOURS = ['08', '10', '12', '14', '16'];
const TOWNS = Array.from({ length: 60 }, (_, index) => `Town ${index + 10}`);

test.beforeEach(({ server }) =>
  server.seed({
    routes: TOWNS.flatMap((town) => HOURS.map((hour) => bus(`Dumka ${hour}:00 > ${town} 18:00`))),
  })
);

/** The label and place of each row that is on the screen. */
const rowsInView = (page) =>
  shown(page, 'departure-row').evaluateAll((rows) =>
    rows
      .map((row) => [row.ariaLabel.split(',')[0], Math.round(row.getBoundingClientRect().top)])
      .filter(([, top]) => top > 180 && top < 600)
      .sort(([, a], [, b]) => a - b)
  );

test('scroll, open groups and filters survive a visit to a route and the minute', async ({
  page,
}) => {
  await page.goto('/city/Dumka');
  await expect(page.getByText('300 buses · 60 destinations')).toBeVisible();
  await tap(page, 'Going to…');
  await page.keyboard.type('town 2');
  await page.keyboard.press('Enter');
  await tap(page, 'Show all 5 to Town 20');
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 900);
  await expect.poll(async () => (await rowsInView(page)).at(-1)?.[0]).toMatch(/Town 2[2-4]/);
  await page.waitForTimeout(300);
  const before = await rowsInView(page);

  await page.mouse.click(180, before[1][1] + 10);
  await expect(page.getByText('Get off here')).toBeVisible();
  await page.clock.fastForward('01:00');
  await tap(page, 'Back');

  await expect.poll(() => rowsInView(page)).toEqual(before);
  await expect(page.getByText('50 of 300 buses')).toBeVisible();
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, -600);
  await expect(page.getByRole('button', { name: 'Show fewer to Town 20' })).toBeVisible();
});

test('only the rows near the screen are drawn, and the board reopens with no server', async ({
  page,
  server,
}) => {
  await page.goto('/city/Dumka');
  await expect(page.getByText('300 buses · 60 destinations')).toBeVisible();
  const online = await rowsInView(page);
  expect(await shown(page, 'departure-row').count()).toBeLessThan(30);

  await cutOffApi(server);
  await page.reload();
  await expect(page.getByText(/Offline – cached data/)).toBeVisible();
  await expect(page.getByText('300 buses · 60 destinations')).toBeVisible();
  expect((await rowsInView(page))[0][0]).toBe(online[0][0]);
});

test('after filtering and scrolling, rows are read in the order that they are seen', async ({
  page,
}) => {
  await page.goto('/city/Dumka');
  await tap(page, 'Going to…');
  await page.keyboard.type('town 3');
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 1200);
  await expect.poll(async () => (await rowsInView(page))[0]?.[0]).toMatch(/Town 3[2-5]/);
  const tops = await shown(page, 'departure-row').evaluateAll((rows) =>
    rows.map((row) => row.getBoundingClientRect().top)
  );
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
});

test("a filter's rows are right and in place from its first frame, and all return after it", async ({
  page,
}) => {
  await page.goto('/city/Dumka');
  await expect(page.getByText('300 buses · 60 destinations')).toBeVisible();
  await tap(page, 'Going to…');
  for (const [text, town] of [['town 4', 'Town 40'], ['town 55', 'Town 55'], ['qqqq']]) {
    const [firstDrawn] = await Promise.all([
      page.evaluate(async () => {
        await new Promise((resolve) => document.addEventListener('input', resolve, { once: true }));
        return [...document.querySelectorAll('[data-testid=departure-row]')]
          .map((row) => [row.ariaLabel.split(',')[0], Math.round(row.getBoundingClientRect().top)])
          .filter(([, top]) => top < window.innerHeight);
      }),
      page.getByRole('textbox').fill(text),
    ]);
    expect(firstDrawn.filter(([label]) => !label.endsWith(town))).toEqual([]);
    expect(firstDrawn).toHaveLength(town ? 3 : 0);
    await page.waitForTimeout(300);
    expect(firstDrawn.slice(0, 2)).toEqual((await rowsInView(page)).slice(0, 2));
  }

  await tap(page, 'Clear filters');
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    expect((await rowsInView(page)).at(-1)?.[0]).toMatch(/Town 69/);
  }).toPass();
});

test('a group opens in one frame, and closing it brings its header back', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/city/Dumka');
  await expect(page.getByText('300 buses · 60 destinations')).toBeVisible();
  for (const town of ['Town 10', 'Town 11', 'Town 12']) {
    const showAll = page.getByRole('button', { name: `Show all 5 to ${town}` });
    await showAll.evaluate((button) => button.scrollIntoView({ block: 'center' }));
    await page.waitForTimeout(300);
    const firstDrawn = await showAll.evaluate(async (button) => {
      button.click();
      await Promise.resolve();
      return [...document.querySelectorAll('[data-testid=departure-row]')].map(
        ({ ariaLabel }) => ariaLabel
      );
    });
    expect(firstDrawn.filter((label) => label.includes(town))).toHaveLength(5);

    const header = shown(page, 'destination-group').filter({ hasText: town });
    const fewer = page.getByRole('button', { name: `Show fewer to ${town}` });
    await fewer.evaluate((button) => button.scrollIntoView());
    await expect(header).not.toBeInViewport();
    await fewer.click();
    await expect.poll(async () => (await header.boundingBox())?.y).toBeCloseTo(118, -1.5);
  }
});

test('once a refresh has failed, nothing goes on animating', async ({ page, context }) => {
  await page.goto('/city/Dumka');
  await expect(page.getByText('300 buses · 60 destinations')).toBeVisible();
  await tap(page, 'Back');
  await context.setOffline(true);
  await tap(page, /^All buses from Dumka/);
  await expect(page.getByText(/Offline – cached data/)).toBeVisible();

  const framesAskedFor = () =>
    page.evaluate(async () => {
      const { requestAnimationFrame } = window;
      let count = 0;
      window.requestAnimationFrame = (callback) => ++count && requestAnimationFrame(callback);
      await new Promise((resolve) => setTimeout(resolve, 500));
      window.requestAnimationFrame = requestAnimationFrame;
      return count;
    });
  await expect.poll(framesAskedFor).toBe(0);
});

test('a saved board opens and takes quick typing on a slow phone, as its refresh fails', async ({
  page,
  context,
}) => {
  await page.goto('/city/Dumka');
  await expect(page.getByText('300 buses · 60 destinations')).toBeVisible();
  await context.setOffline(true);
  const devtools = await context.newCDPSession(page);

  // At some speed the failure or a key arrives while rows are being drawn.
  for (const rate of [1, 2, 4, 6]) {
    await devtools.send('Emulation.setCPUThrottlingRate', { rate });
    await tap(page, 'Back');
    await tap(page, /^All buses from Dumka/);
    await tap(page, 'Going to…');
    await page.keyboard.type('town 55', { delay: 20 * rate });
    await expect(page.getByText('5 of 300 buses')).toBeVisible();
    await page.keyboard.press('Enter');
  }
});

import { expect, shown, tap, test } from './support/test.js';
import { bus } from '../rules/test/support/bus.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

const doubleTap = async (page, target) => {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  // With the clock stopped, a busy machine can't stretch the gap between the two.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(150);
  await page.touchscreen.tap(x + width / 2 + 3, y + height / 2 - 3);
  await page.clock.resume();
};

test.describe('the second tap of a double tap', () => {
  test('does not dismiss the menu that the first opened, but a later tap does', async ({
    page,
  }) => {
    await page.goto('/');
    const { x, y } = await button(page, 'Menu').boundingBox();
    await doubleTap(page, button(page, 'Menu'));
    await page.clock.runFor(1000);
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.touchscreen.tap(x + 24, y + 24);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('does not press the Back button of the screen beneath', async ({ page, server }) => {
    await server.seed({ routes: [bus('Dumka 07:00 > Deoghar 09:30')] });
    await page.goto('/results?from=Dumka&to=Deoghar');
    await shown(page, 'next-bus').click();
    await doubleTap(page, button(page, 'Back'));
    await page.clock.runFor(1000);
    await expect(shown(page, 'next-bus')).toBeVisible();
  });
});

test.describe("the browser's Back", () => {
  test('closes a menu on the first screen, and then leaves the app', async ({ page }) => {
    await page.goto('/');
    await tap(page, 'Menu');
    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(button(page, 'Search')).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL('about:blank');
  });

  test('closes the report sheet, and then leaves its screen', async ({ page, server }) => {
    await server.seed({ routes: [bus('Dumka 07:00 > Deoghar 09:30')] });
    await page.goto('/results?from=Dumka&to=Deoghar');
    await shown(page, 'next-bus').click();
    await tap(page, 'Report wrong info');
    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL(/\/bus\//);
    await page.goBack();
    await expect(shown(page, 'next-bus')).toBeVisible();
  });

  test('returns in one step from a screen that a menu opened', async ({ page }) => {
    await page.goto('/');
    await tap(page, 'Menu');
    await tap(page, /^About/);
    await expect(page).toHaveURL('/about');
    await page.goBack();
    await expect(button(page, 'Search')).toBeVisible();
  });
});

test.describe('a long list keeps the row that is being read in its place', () => {
  const everyFiveMinutes = Array.from({ length: 60 }, (_, index) => {
    const [hour, minute] = [7 + Math.floor(index / 12), (index % 12) * 5];
    return bus(
      `Dumka ${hour < 10 ? 0 : ''}${hour}:${minute < 10 ? 0 : ''}${minute} > Deoghar 15:00`
    );
  });

  for (const [title, minutes] of [
    ['when rows above the screen go', 28],
    ['when the top row in view goes too', 58],
  ]) {
    test(title, async ({ page, server }) => {
      await server.seed({ routes: everyFiveMinutes });
      await page.goto('/results?from=Dumka&to=Deoghar');
      const row = (time) => shown(page, 'departure-row').filter({ hasText: time });
      await shown(page, 'next-bus').hover();
      await expect(async () => {
        await page.mouse.wheel(0, 200);
        await expect(row(/7:50\sAM/)).toBeAttached({ timeout: 200 });
      }).toPass({ intervals: [0] });
      await row(/7:50\sAM/).evaluate((node) => node.scrollIntoView());
      await page.mouse.wheel(0, 20);
      await page.waitForTimeout(500);
      const before = await row(/7:55\sAM/).boundingBox();
      const words = await shown(page, 'next-bus').textContent();

      await page.clock.fastForward(minutes * 60_000);
      await expect(shown(page, 'next-bus')).not.toHaveText(words);
      await page.waitForTimeout(500);
      expect(Math.abs((await row(/7:55\sAM/).boundingBox()).y - before.y)).toBeLessThan(3);
    });
  }
});

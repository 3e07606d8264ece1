// The web app as a rider keeps it: a real profile on disk, and a browser that is closed and opened.

import { chromium, expect, test as base } from '@playwright/test';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { indiaTime, launchOptions, phoneOptions } from './support/chromium.js';
import { search, shown, tap } from './support/test.js';
import { bus } from '../rules/test/support/bus.js';
import { buildServiceWorker } from '../scripts/buildServiceWorker.js';
import { setAppVersions } from '../server/community/appVersions.js';
import { openDatabase } from '../server/database/open.js';
import { buildApp } from '../server/http/app.js';
import { WEB_APP_FOLDER } from '../server/http/web.js';
import { seedRoutes } from '../server/timetable/seed.js';

const DUMKA_TO_DEOGHAR = '/results?from=Dumka&to=Deoghar';

/** The built app as a later release has it: the script has changed, and so has its name. */
const buildNextRelease = async (folder) => {
  const isScript = (name) => /index-\w+\.js$/.test(name);
  cpSync(WEB_APP_FOLDER, folder, { recursive: true, filter: (name) => !/\.(br|gz)$/.test(name) });
  const script = readdirSync(folder, { recursive: true }).find(isScript);
  const renamed = script.replace(/index-\w+/, `index-${'0'.repeat(32)}`);
  const read = (name) => readFileSync(join(folder, name), 'utf8');
  writeFileSync(join(folder, renamed), `window.isNextRelease = true;${read(script)}`);
  writeFileSync(join(folder, 'index.html'), read('index.html').replace(script, renamed));
  rmSync(join(folder, script));
  await buildServiceWorker(folder);
};

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, use, { outputDir }) => {
    const db = await openDatabase(':memory:');
    await seedRoutes({ db, clock: Date.now }, [bus('Dumka 07:00 > Deoghar 09:30')]);
    let app;
    let port = 0;
    const stop = () => {
      app.server.closeAllConnections();
      return app.close();
    };
    const start = async (webAppFolder) => {
      app = await buildApp({ db, webAppFolder });
      const url = await app.listen({ host: '127.0.0.1', port });
      ({ port } = app.server.address());
      return url;
    };
    const upgrade = async () => {
      const folder = join(outputDir, 'next-release');
      await buildNextRelease(folder);
      await stop();
      await start(folder);
    };
    await use({ db, url: await start(), stop, upgrade });
    await stop();
    await db.destroy();
  },

  /** Closes the browser if it is open, then opens it at a path. */
  reopen: async ({ server }, use, { outputDir }) => {
    const complaints = [];
    let context;
    await use(async (path, options) => {
      await context?.close();
      context = await chromium.launchPersistentContext(join(outputDir, 'profile'), {
        ...launchOptions,
        ...phoneOptions,
        baseURL: server.url,
        ...options,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => complaints.push(error.message));
      await page.clock.install({ time: indiaTime('2027-01-06 06:50') });
      await page.goto(path);
      return page;
    });
    await context?.close();
    expect(complaints).toEqual([]);
  },
});

const keptPaths = (page) =>
  page.evaluate(async () => {
    const [name] = await caches.keys();
    const requests = name ? await (await caches.open(name)).keys() : [];
    return requests.map(({ url }) => new URL(url).pathname);
  });

const keptScripts = async (page) => (await keptPaths(page)).filter((path) => path.endsWith('.js'));

const isNextRelease = (page) => page.evaluate(() => Boolean(window.isNextRelease));

const visitOnce = async (reopen) => {
  const page = await reopen(DUMKA_TO_DEOGHAR);
  await expect(shown(page, 'next-bus')).toContainText('7:00');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  return page;
};

test('the app can be installed, and then opens with no network on any of its links', async ({
  server,
  reopen,
}) => {
  let page = await visitOnce(reopen);
  const devtools = await page.context().newCDPSession(page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  await server.stop();
  page = await reopen('/', { offline: true });
  await expect(shown(page, 'recent-search')).toContainText('in 10 min');

  page = await reopen(DUMKA_TO_DEOGHAR, { offline: true });
  await expect(shown(page, 'next-bus')).toContainText('7:00');
  await expect(page.getByText(/Offline – cached data/).filter({ visible: true })).toBeVisible();
  await shown(page, 'next-bus').click();
  await page.waitForURL(/\/bus\//);
  await page.reload();
  await expect(page.getByText('Get off here')).toBeVisible();
});

test("only the app's own files are kept, and every other address is left to the server", async ({
  reopen,
}) => {
  const page = await visitOnce(reopen);
  const others = ['/routes?from=Dumka&to=Deoghar', '/health', '/privacy', '/rules', '/journeys'];
  for (const path of others) expect((await page.goto(path)).fromServiceWorker()).toBe(false);
  expect((await page.goto('/city/Dumka')).fromServiceWorker()).toBe(true);

  const built = readdirSync(WEB_APP_FOLDER, { recursive: true }).map((name) => `/${name}`);
  expect(built).toEqual(expect.arrayContaining(await keptPaths(page)));
  expect(await page.evaluate(() => caches.keys())).toHaveLength(1);
});

test('after an upgrade the new app takes over, and the old one is gone', async ({
  server,
  reopen,
}) => {
  await visitOnce(reopen);
  await server.upgrade();
  let page = await reopen('/');
  await expect.poll(() => keptScripts(page)).toEqual([expect.stringMatching(/index-0{32}/)]);

  await server.stop();
  page = await reopen(DUMKA_TO_DEOGHAR, { offline: true });
  await expect(shown(page, 'next-bus')).toContainText('7:00');
  expect(await isNextRelease(page)).toBe(true);
});

test('"Update now" gets the new app in one tap, and says so when it can\'t', async ({
  server,
  reopen,
}) => {
  await setAppVersions(server.db, { minVersion: '1.0.0', latestVersion: '99.0.0' });
  const page = await visitOnce(reopen);
  await page.goto('/notices');
  await tap(page, 'Update now');
  await expect(page.getByText(/^The new version isn't ready/)).toBeVisible();
  await server.stop();
  await tap(page, 'Update now');
  await expect(page.getByText(/^The update didn't arrive/)).toBeVisible();

  await server.upgrade();
  await Promise.all([page.waitForEvent('load'), tap(page, 'Update now')]);
  expect(await isNextRelease(page)).toBe(true);
});

test('an app that stays open looks for a new version when she returns to it', async ({
  server,
  reopen,
}) => {
  await visitOnce(reopen);
  const page = await reopen('/');
  await expect(shown(page, 'recent-search')).toBeVisible();
  // Past the browser's own look, which follows each opening.
  await page.waitForTimeout(5000);
  await server.upgrade();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => keptScripts(page)).toEqual([expect.stringMatching(/index-0{32}/)]);
});

test("no search is written to the browser's cache", async ({ reopen }, { outputDir }) => {
  const page = await reopen('/');
  await search(page, 'Dumka', 'Deoghar');
  await expect(shown(page, 'next-bus')).toContainText('7:00');
  await page.context().close();

  const cached = readdirSync(join(outputDir, 'profile/Default/Cache'), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name), 'latin1'));
  const countWith = (text) => cached.filter((file) => file.includes(text)).length;
  expect(countWith('/_expo/static/js/')).toBeGreaterThan(0);
  expect(countWith('from=Dumka')).toBe(0);
});

test('the app works over plain HTTP, as on a local network', async ({ server, reopen }) => {
  // Only by another name is this machine an insecure origin.
  const page = await reopen(server.url.replace('127.0.0.1', 'buses.test') + DUMKA_TO_DEOGHAR, {
    args: ['--host-resolver-rules=MAP buses.test 127.0.0.1', '--no-proxy-server'],
  });
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await expect(shown(page, 'next-bus')).toContainText('7:00');
  const { installId } = await page.evaluate(() => JSON.parse(localStorage.install).data);
  expect(installId).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test('the page says which language it is in', async ({ reopen }) => {
  const page = await reopen('/', { locale: 'hi-IN' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi-IN');
  await tap(page, /English/);
  await expect(page.locator('html')).toHaveAttribute('lang', 'en-IN');
});

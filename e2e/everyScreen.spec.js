// Each screen in each of its states, at 320 dp, with the longest names that are allowed.

import {
  clippedText,
  doubleTextSize,
  seriousAxeFindings,
  smallTargets,
} from './support/inspect.js';
import { messagesIn } from './support/messages.js';
import { cutOffApi, expect, shown, tap, test } from './support/test.js';
import { bus, MONDAYS, UNVERIFIED } from '../rules/test/support/bus.js';

const LONG_STOP = 'Birsa Munda Inter State Bus Terminal Khadgarha Gate Number 2';
const LONG_TOWN = 'Venkatanarasimharajuvaripeta'.repeat(3).slice(0, 60);
const TO_LONG_TOWN = `/results?from=Ranchi&to=${LONG_TOWN}`;

const BUSES = [
  bus(`${LONG_STOP}, Ranchi 12:45 > देवघर 18:00 > ${LONG_TOWN} 00:40+1`, {
    operatorName: LONG_STOP,
  }),
  bus(`Booty More, Ranchi 07:10 > ${LONG_TOWN} 12:45`, UNVERIFIED),
  bus(`Booty More, Ranchi 05:00 > ${LONG_TOWN} 09:00`),
  bus(`Booty More, Ranchi 09:00 > ${LONG_TOWN} 13:00`, MONDAYS),
  bus('Bus Stand, Dumka 07:00 > Bus Stand, Deoghar 09:30'),
];

const MODERATOR_SCREENS = {
  '/announce': 'moderation.announce.title',
  '/names': 'names.title',
  '/blocks': 'moderation.blocks.title',
};

/** Each journey calls `check` with a text that shows when the state has been reached. */
const JOURNEYS = {
  'Home and the pickers': async ({ page, check, say }) => {
    await page.goto('/');
    await check(say('home.busiest'));
    await tap(page, say('home.form.from'));
    await check(say('picker.howToType'));
    await page.getByRole('textbox').fill('birsa munda');
    await check(LONG_STOP);
    await page.goto('/browse');
    await check(say('bus.count_other'));
    await page.goto(TO_LONG_TOWN);
    await shown(page, 'next-bus').waitFor();
    await page.goto('/');
    await check(say('home.recent'));
    await tap(page, say('home.options.label'));
    await check(say('home.options.back'));
    await tap(page, say('home.options.pin'));
    await check(say('home.pinned'));
  },
  Results: async ({ page, server, check, say }) => {
    await page.goto(TO_LONG_TOWN);
    await check(say('results.nextVerified'));
    await tap(page, say('departure.time.other'));
    await check(say('departure.time.question'));
    await page.goto('/results?from=Dumka&to=Deohar');
    await check(say('names.didYouMean'));
    await page.goto('/results?from=Bus Stand&to=Ranchi');
    await check(say('results.empty.which'));
    await cutOffApi(server);
    await page.goto('/results?from=Ranchi&to=देवघर');
    await check(say('common.offline'));
    await page.goto('/results?from=Pakur&to=Godda');
    await check(say('results.empty.nothingSaved'));
    await server.faults({ faults: [{ kind: 'hold', path: '^/routes' }] });
    await page.reload();
    await check(say('results.empty.looking'));
  },
  'journeys with one change': async ({ page, server, check, say }) => {
    const routes = [
      bus(`Gumla 10:00 > ${LONG_STOP}, Ranchi 12:15`),
      bus('Lohardaga 05:00 > Gumla ? > Booty More, Ranchi 06:55', UNVERIFIED),
    ];
    await server.seed({ routes });
    await page.goto(`/results?from=Gumla&to=${LONG_TOWN}`);
    await check(say('journeys.warning'));
    await shown(page, 'journey-row').last().click();
    await check(/12:40.AM next.day|देर.रात.12:40/);
    await page.goto('/');
    await check(say('journeys.withChangeAt'));
  },
  'City Departures': async ({ page, check, say }) => {
    await page.goto('/city/Ranchi');
    await check(say('board.town.asSearch'));
    await tap(page, say('board.byTime'));
    await check(say('departure.to'));
    await tap(page, say('board.stand.label'));
    await check(say('board.stand.all'));
    await tap(page, /^Birsa Munda/);
    await page.getByRole('textbox', { name: say('board.goingTo.label') }).fill('zzzz');
    await check(say('board.goingTo.none'));
    await page.goto(`/city/Ranchi?view=towns&to=${LONG_TOWN}`);
    await check(say('departure.lastListed'));
  },
  'a long board': async ({ page, server, check, say }) => {
    const towns = [LONG_TOWN, ...[...'ABCDEFGHIJK'].map((letter) => `${letter}alpur`)];
    const routes = towns.flatMap((town) => [
      bus(`${LONG_STOP}, Gumla 06:45 > ${town} 18:00`),
      bus(`${LONG_STOP}, Gumla 05:00 > ${town} 18:00`, UNVERIFIED),
    ]);
    await server.seed({ routes });
    await page.goto('/city/Gumla');
    await check(say('departure.due.short'));
    await page.getByRole('textbox').fill('ven');
    await check(LONG_TOWN);
  },
  'Route Detail and the report sheet': async ({ page, ids, check, say }) => {
    await page.goto(`/bus/${ids[0]}`);
    await check(say('detail.warning'));
    await tap(page, say('detail.report'));
    await check(say('report.reasons.wrong_time'));
    await page.goto('/bus/gone');
    await check(say('detail.gone'));
  },
  'the route form and My Contributions': async ({ page, check, say }) => {
    await page.goto(`/add?from=${LONG_STOP}&fromCity=Ranchi&fromState=Jharkhand&to=${LONG_TOWN}`);
    await check(say('form.save'));
    await tap(page, say('form.save'));
    await check(/07:30/);
    await page.goto('/contributions');
    await check(say('contributions.emptyTitle'));
  },
  'Notices, About and the Moderator Queue': async ({ page, server, ids, check, say }) => {
    await page.goto('/notices');
    await check(say('notices.title'));
    await page.goto('/about');
    await check('GeoNames');
    const { installId } = await page.evaluate(() => JSON.parse(localStorage.install).data);
    await server.moderator({ installId });
    const data = { routeId: ids[0], reason: 'wrong_time', note: LONG_TOWN };
    await page.request.post('/reports', { data, headers: { 'X-Install-Id': installId } });
    await page.goto('/moderator');
    await check(say('report.reasons.wrong_time'));
    for (const [link, title] of Object.entries(MODERATOR_SCREENS)) {
      await page.goto(link);
      await check(say(title));
    }
    await page.goto('/contributions');
    await check(say('report.reasons.wrong_time'));
  },
};

const MODES = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'with 200% text': { colorScheme: 'light', isTextDoubled: true },
  'in Hindi with 200% text': { colorScheme: 'light', language: 'hi', isTextDoubled: true },
};

test.use({ viewport: { width: 320, height: 640 } });

for (const [mode, { colorScheme, language = 'en', isTextDoubled }] of Object.entries(MODES)) {
  test.describe(mode, () => {
    test.use({ locale: `${language}-IN` });
    for (const [name, journey] of Object.entries(JOURNEYS)) {
      test(`${name}: nothing is clipped, too small or a serious axe finding`, async ({
        page,
        server,
      }) => {
        await page.emulateMedia({ colorScheme });
        const { ids } = await server.seed({ routes: BUSES });
        const check = async (text) => {
          await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
          if (isTextDoubled) await doubleTextSize(page);
          // Sheets slide in, and lists lay themselves out again.
          await page.waitForTimeout(400);
          expect.soft(await clippedText(page), String(text)).toEqual([]);
          expect.soft(await smallTargets(page), String(text)).toEqual([]);
          if (!isTextDoubled) expect.soft(await seriousAxeFindings(page), String(text)).toEqual([]);
        };
        await journey({ page, server, ids, check, say: messagesIn(language) });
      });
    }
  });
}

test('with 200% text, "12:45 PM" stays on one line and its row grows', async ({ page, server }) => {
  await server.seed({
    routes: ['15:00', '15:30'].map((end) => bus(`Dumka 12:45 > Deoghar ? > Jama ${end}`)),
  });
  await page.goto('/results?from=Dumka&to=Deoghar');
  const row = shown(page, 'departure-row');
  const before = await row.boundingBox();
  await doubleTextSize(page);

  const linesOf = (nodes) =>
    nodes.map((node) =>
      Math.floor(node.offsetHeight / parseFloat(getComputedStyle(node).fontSize))
    );
  expect(
    await page.getByText('12:45 PM', { exact: true }).filter({ visible: true }).evaluateAll(linesOf)
  ).toEqual([1, 1]);
  expect((await row.boundingBox()).height).toBeGreaterThan(before.height * 1.8);
});

test('on a tablet the page keeps a readable width, in the middle', async ({ page, server }) => {
  await server.seed({ routes: BUSES });
  await page.setViewportSize({ width: 1200, height: 800 });
  await page.goto(TO_LONG_TOWN);
  const { x, width } = await shown(page, 'next-bus').boundingBox();
  expect([width, x + width / 2]).toEqual([616, 600]);
});

test('the first load is under 1 MB, even for a browser that takes only gzip', async ({ page }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await page.goto('/');
  await page.getByText('No buses yet').waitFor();
  const sizeOf = async (url) => {
    const reply = await page.request.get(url, { headers: { 'accept-encoding': 'gzip' } });
    return Number(reply.headers()['content-length'] ?? (await reply.body()).length);
  };
  const sizes = await Promise.all(urls.map(sizeOf));
  const total = sizes.reduce((sum, size) => sum + size);
  expect(total).toBeGreaterThan(100_000);
  expect(total).toBeLessThan(1_000_000);
});

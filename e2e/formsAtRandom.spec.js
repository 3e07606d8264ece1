// Types, toggles and moves things at random in each kind of form, and then compares what the server
// holds with what was on the screen.

import { knownMinute, withTheirPlaces } from '@local-bus-timetable/rules';
import fc from 'fast-check';

import { expect, shown, test } from './support/test.js';
import { bus } from '../rules/test/support/bus.js';

const SEED = Number(process.env.SEED ?? 1);
const STEPS = 20;
const BUS = bus('Dumka 07:00 > Jama ? > Basukinath 08:00 > Deoghar 09:30');
const TOWNS = ['Godda', 'Pakur', 'Ranchi', 'Giridih', 'Gumla'];

const createPick = (seed) => {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 1000 });
  return (items) => items[numbers.pop() % items.length];
};

const retype = async (field, text) => {
  await field.clear();
  await field.pressSequentially(text);
  await expect(field).toHaveValue(text);
};

const addPlace = async (page, town) => {
  await page
    .getByRole('button', { name: /Choose a town or stop$/ })
    .first()
    .click();
  await page.getByPlaceholder(/a town or stop/).fill(town);
  await page
    .getByRole('button', { name: new RegExp(`^${town}, `) })
    .first()
    .click();
};

/** Presses any one of these, by keyboard, so that two steps are never taken for a double tap. */
const pressAny = async (pick, locator, key = 'Enter') => pick(await locator.all())?.press(key);

const sharedSteps = (page, pick) => [
  () => retype(page.getByLabel(/^Operator/), pick(['', 'Maa Tara', 'कृष्णा रथ'])),
  () => pressAny(pick, page.getByRole('checkbox', { name: /^[^M]/ })),
];

const stopSteps = (page, pick, towns) => {
  const button = (name) => () =>
    pressAny(pick, page.getByRole('button', { name, disabled: false }));
  const typeTime = async () => {
    const field = pick(await page.getByRole('textbox', { name: /^Time at/ }).all());
    if (field)
      await retype(field, pick(['7', '8.15', '1030', '2.45 pm', '17:20', '23.50', '1', '25']));
  };
  return [
    typeTime,
    typeTime,
    () => pressAny(pick, page.getByRole('switch'), 'Space'),
    button(/^Move stop/),
    button(/^(Did you mean|Move the later)/),
    button(/^Remove stop [3-9]/),
    async () => {
      if (towns.length === 0) return;
      await page.getByRole('button', { name: 'Add a stop' }).press('Enter');
      await addPlace(page, towns.pop());
    },
  ];
};

const minutesIn = (text) =>
  [...text.matchAll(/(\d+):(\d\d)\s([AP])M$/gm)].map(
    ([, hour, minute, half]) => ((hour % 12) + (half === 'P' ? 12 : 0)) * 60 + Number(minute)
  );

const isOn = async (card, name) =>
  (await card.getByRole('switch', { name, checked: true }).count()) > 0;

/** { name, minute }, where the minute is null if not known, and NaN if it can't be read. */
const readStop = async (card) => {
  const [name] = (await card.getByRole('button', { name: /^Stop \d+:/ }).innerText()).split(',');
  if (await isOn(card, 'Time not known')) return { name, minute: null };
  const [minute] = minutesIn(await card.innerText());
  return { name, minute: minute + ((await isOn(card, 'After midnight')) ? 1440 : 0) };
};

/** Changes as little as it takes for the route to be allowed. */
const mendStops = async (page) => {
  const [first, ...later] = await shown(page, 'stop').all();
  const turn = (card, name) => card.getByRole('switch', { name }).press('Space');
  for (const name of ['Time not known', 'After midnight']) {
    if (await isOn(first, name)) await turn(first, name);
  }
  if (Number.isNaN((await readStop(first)).minute)) await retype(first.getByRole('textbox'), '5');
  let last = (await readStop(first)).minute;
  for (const card of later) {
    const { minute } = await readStop(card);
    if (minute === null) continue;
    if (minute >= last) last = minute;
    else await turn(card, 'Time not known');
  }
};

const readNameAndDays = async (page) => {
  const days = await Promise.all(
    (await page.getByRole('checkbox').all()).map((day) => day.isChecked())
  );
  return {
    operatorName: (await page.getByLabel(/^Operator/).inputValue()) || null,
    daysOfService: days.reduce((sum, runs, weekday) => sum + (runs << weekday), 0),
  };
};

const save = async (page) => {
  await page.getByRole('button', { name: /^Save/ }).press('Enter');
  const goOn = page.getByRole('button', { name: /^(Yes, it does|No, add mine anyway)$/ });
  await expect(async () => {
    if (await goOn.isVisible()) await goOn.press('Enter');
    expect(await shown(page, 'score').count()).toBe(1);
  }).toPass();
};

for (const [index, purpose] of ['add', 'edit', 'copy', 'like', 'back'].entries()) {
  test(`what is saved is what was on the screen: ${purpose}`, async ({ page, request, server }) => {
    const pick = createPick(SEED * 10 + index);
    await page.goto('/add');
    await shown(page, 'stop').first().waitFor();
    await expect.poll(() => server.log().some((call) => call.installId)).toBe(true);
    const { installId } = server.log().find((call) => call.installId);
    const headers = { 'X-Install-Id': installId };
    await server.moderator({ installId });
    const { route } = await (await request.post('/routes', { headers, data: BUS.body })).json();

    const towns = [...TOWNS];
    if (purpose === 'add') for (const town of towns.splice(0, 2)) await addPlace(page, town);
    else await page.goto(`/add?${purpose}=${route.id}`);
    await page.getByLabel(/^Operator/).waitFor();

    const isTrips = purpose === 'like' || purpose === 'back';
    const typeTimes = () =>
      retype(
        page.getByLabel(/^Leaves/),
        pick(['10.30', '7.30, 9, 11.15, 2.45', '1320 4.05 12.35'])
      );
    const tapTime = () => pressAny(pick, shown(page, 'trips').getByRole('button'));
    const steps = [
      ...sharedSteps(page, pick),
      ...(isTrips ? [typeTimes, tapTime, tapTime] : stopSteps(page, pick, towns)),
    ];
    if (isTrips) await typeTimes();
    for (let step = 0; step < STEPS; step += 1) await pick(steps)();

    let trips;
    if (isTrips) {
      const names = BUS.body.stops.map(({ place }) => place.name);
      trips = minutesIn(await shown(page, 'trips').innerText()).map((leaves) =>
        purpose === 'like'
          ? [leaves, null, leaves + 60, leaves + 150].map((minute, at) => ({
              name: names[at],
              minute,
            }))
          : names.toReversed().map((name, at) => ({ name, minute: at === 0 ? leaves : null }))
      );
    } else {
      await mendStops(page);
      trips = [await Promise.all((await shown(page, 'stop').all()).map(readStop))];
    }
    const shared = await readNameAndDays(page);
    await save(page);

    const readSaved = async () => {
      const { routes, places } = await (await request.get('/me/contributions', { headers })).json();
      const saved = routes.filter(({ id }) => purpose === 'edit' || id !== route.id).reverse();
      return withTheirPlaces(saved, places).map((each) => ({
        operatorName: each.route.operatorName,
        daysOfService: each.route.daysOfService,
        stops: each.route.stops.map((stop, at) => ({
          name: each.places[at].name,
          minute: knownMinute(stop) ?? null,
        })),
      }));
    };
    expect(trips.length).toBeGreaterThan(0);
    await expect.poll(readSaved).toEqual(trips.map((stops) => ({ ...shared, stops })));
  });
}

// Several installs take turns on one phone's disk, and write through a network that keeps failing.
// Now and then a moderator blocks one of them for a while.

import { withTheirPlaces } from '@local-bus-timetable/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import contributionItems from '@/components/Contributions/components/contributionItems';
import { castVote, removeRoute, saveRoute, sendReport } from '@/state/actions/contributions';
import { retryWrite } from '@/state/actions/outbox';
import listContributions from '@/state/outbox/listContributions';
import { isStuck } from '@/state/outbox/queue';
import { emptyTimetable } from '@/state/timetable/timetable';

import { myContributions, myInstallId } from './support/contribute';
import { phone, withPhoneAndServer } from './support/phone';
import { launchSender, routeBody, until } from './support/sender';
import { server } from './support/server';
import { bus } from '../../rules/test/support/bus';

withPhoneAndServer();

const WRITES = 1000;
const INSTALLS = 5;
const FIRST_SCORE = 10;
const DAY_MS = 86_400_000;

const FAULTS = {
  dropRequest: { kind: 'dropRequest' },
  dropReply: { kind: 'dropReply' },
  serverError: { kind: 'status', status: 500 },
  tooMany: { kind: 'status', status: 429 },
  killedWhileSending: { kind: 'hold' },
};

const evenly = (...values) => fc.noBias(fc.constantFrom(...values));

const stepsFrom = (seed) =>
  fc.sample(
    fc.record({
      write: evenly('add', 'add', 'edit', 'edit', 'delete', 'vote', 'vote', 'report'),
      pick: fc.noBias(fc.nat()),
      trouble: evenly(...Object.keys(FAULTS), 'offline', 'killedAtOnce', ...Array(7).fill(null)),
      times: evenly(1, 1, 2, 6),
      isLastOfVisit: evenly(true, ...Array(9).fill(false)),
    }),
    { seed, numRuns: WRITES }
  );

let app;
let install;

const switchTo = async (next) => {
  if (install) {
    await app.kill();
    install.disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  }
  install = next;
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(install.disk);
  app = await launchSender();
};

/** Makes the write, and notes on the install what its author now expects. */
const write = ({ write: kind, pick }, name, votable) => {
  const alive = [...install.routes].filter(([, content]) => content).slice(-3);
  const [routeId] = alive[pick % alive.length] ?? [];
  if (kind === 'vote') {
    const [held, value] = [votable[pick % votable.length], pick % 2 ? 1 : -1];
    install.votes.set(held.route.id, value);
    castVote(app, held, value);
  } else if (kind === 'report') {
    const id = randomUUID();
    install.reports.set(id, name);
    sendReport(app, id, { routeId: null, reason: 'other', note: name });
  } else if (kind === 'delete' && routeId) {
    install.routes.set(routeId, undefined);
    removeRoute(app, { routeId });
  } else {
    const [action, id] = kind === 'edit' && routeId ? [kind, routeId] : ['add', randomUUID()];
    install.routes.set(id, name);
    saveRoute(app, action, id, routeBody(name));
  }
  return app.whenStored();
};

/** A moderator blocks this install for a piece of its feedback, which withdraws its counted votes. */
const blockInstall = async () => {
  await phone.goOnline();
  await app.settle();
  const feedback = { id: randomUUID(), reason: 'other', note: 'Abuse' };
  install.reports.set(feedback.id, feedback.note);
  await server.call('POST', '/reports', feedback, await myInstallId());
  for (const id of install.votes.keys())
    if (!app.outbox().some(({ routeId }) => routeId === id)) install.votes.set(id, null);
  return server.blockSender(feedback);
};

/** The ids of all that the server holds otherwise than this install expects. */
const differences = async () => {
  const { routes, reports } = await myContributions();
  const stored = [
    ...routes.map(({ id, operatorName }) => [id, operatorName]),
    ...reports.map(({ id, note }) => [id, note]),
  ];
  for (const id of install.votes.keys())
    stored.push([
      id,
      (await server.call('GET', `/routes/${id}`, undefined, await myInstallId())).myVote,
    ]);
  const expected = new Map([...install.routes, ...install.reports, ...install.votes]);
  expect(stored.filter(([id]) => !expected.has(id))).toEqual([]);
  return [...expected.keys()].filter((id) => new Map(stored).get(id) !== expected.get(id));
};

const idsShownAsStuck = () =>
  contributionItems(
    listContributions({
      ownRoutes: [],
      ownReports: [],
      outbox: app.outbox(),
      timetable: emptyTimetable,
    }),
    []
  )
    .filter(({ write }) => write && isStuck(write))
    .map(({ write }) => write.routeId ?? write.id);

const requestCount = async () => (await server.log()).length;

test.each([1, 2])(
  'each of 1,000 writes is stored exactly once, or shown to its author with the reason (seed %i)',
  async (seed) => {
    const seeds = Array(7).fill(bus('Pakur 07:00 > Godda 09:00', { upVotes: FIRST_SCORE }));
    await server.seed(...seeds);
    const listed = () => server.call('GET', '/routes?from=Pakur&to=Godda');
    const { routes, places } = await listed();
    const votable = withTheirPlaces(routes, places);
    const installs = Array.from({ length: INSTALLS }, () => ({
      disk: [],
      routes: new Map(),
      reports: new Map(),
      votes: new Map(),
    }));
    let serverTime = Date.now();
    const nextDay = () => server.control('clock', { now: (serverTime += DAY_MS) });

    let block;
    await switchTo(installs[0]);
    for (const [index, step] of stepsFrom(seed).entries()) {
      const { trouble, times, pick, isLastOfVisit } = step;
      const isKilledWhileSending = trouble === 'killedWhileSending';
      if (trouble === 'offline') await phone.goOffline();
      else if (FAULTS[trouble]) {
        await phone.goOnline();
        await app.settle();
        await server.fail({
          ...FAULTS[trouble],
          path: '^/(routes|reports)',
          times: isKilledWhileSending ? 1 : times,
        });
      }
      const requestsBefore = isKilledWhileSending && (await requestCount());
      await write(step, `Write ${index}`, votable);

      if (isKilledWhileSending) {
        await until(async () => (await requestCount()) > requestsBefore);
        await app.kill();
        await server.release();
      }
      if (isKilledWhileSending || trouble === 'killedAtOnce') await switchTo(install);
      await app.settle();
      if (isLastOfVisit) await switchTo(installs[pick % INSTALLS]);
      if (index % 150 === 149) {
        await nextDay();
        block = await blockInstall();
      }
      if (block && index % 150 === 19) {
        await phone.goOnline();
        await server.liftBlock(block);
      }
    }

    await phone.goOnline();
    let shownAsStuck = 0;
    for (const each of installs) {
      await switchTo(each);
      await app.settle();
      expect(idsShownAsStuck()).toEqual(expect.arrayContaining(await differences()));
      shownAsStuck += idsShownAsStuck().length;

      // Its author sends what is left again, as many a day as the limits allow.
      while (app.outbox().length > 0) {
        await nextDay();
        for (const { id } of app.outbox()) await retryWrite(app, id);
        await app.settle();
      }
      expect(await differences()).toEqual([]);
    }
    await app.kill();

    for (const { id, score } of (await listed()).routes)
      expect(score).toBe(
        installs.reduce((sum, { votes }) => sum + (votes.get(id) ?? 0), FIRST_SCORE)
      );

    const writes = (await server.log()).filter(({ method }) => method !== 'GET');
    const fired = (fault, status) =>
      writes.filter((each) => each.fault === fault && (!status || each.status === status)).length;
    const counts = [
      fired('dropRequest'),
      fired('dropReply'),
      fired('hold'),
      fired('status', 500),
      fired('status', 429),
      fired(null, 429),
      fired(null, 403),
      shownAsStuck,
    ];
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(20);
  },
  240_000
);

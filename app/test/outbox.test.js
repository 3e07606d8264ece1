import { randomUUID } from 'node:crypto';

import contributionItems from '@/components/Contributions/components/contributionItems';
import {
  castVote,
  discardWrite,
  refreshContributions,
  removeRoute,
  saveRoute,
  sendReport,
} from '@/state/actions/contributions';
import { retryWrite } from '@/state/actions/outbox';
import { isOnlineState, ownRoutesState, savedTimetableState, toastState } from '@/state/atoms';
import { contributionsState, timetableState } from '@/state/selectors';

import { myContributions, myInstallId, writesSeen } from './support/contribute';
import { phone, withPhoneAndServer } from './support/phone';
import { launchSender, routeBody, until } from './support/sender';
import { server } from './support/server';
import { bus } from '../../rules/test/support/bus';

withPhoneAndServer();

let app;
let id;

beforeEach(async () => {
  app = await launchSender();
  id = randomUUID();
});
afterEach(() => app.kill());

const relaunch = async () => {
  await app.kill();
  app = await launchSender();
  await app.settle();
};

const moveClockTo = async (time) => {
  phone.setClock(`2027-01-06 ${time}`);
  await phone.returnToApp();
  await app.settle();
};

const reconnect = async () => {
  await phone.goOnline();
  await app.settle();
};

const add = (name, routeId = id) => saveRoute(app, 'add', routeId, routeBody(name));
const edit = (name) => saveRoute(app, 'edit', id, routeBody(name));
const namesOnServer = async () =>
  (await myContributions()).routes.map(({ operatorName }) => operatorName);
const whenRequestIsIn = () => until(async () => (await server.log()).length > 0);

test('attempts come at once, after 1, 5 and 30 minutes and at launch, and then wait for Retry', async () => {
  await server.fail({ kind: 'status', status: 500 });
  await add('First');
  const attemptsBy = {};
  for (const time of ['06:50', '06:52', '06:56', '06:58', '07:27', '07:29', '08:28']) {
    await moveClockTo(time);
    attemptsBy[time] = (await writesSeen()).length;
  }
  expect(attemptsBy).toEqual({
    '06:50': 1,
    '06:52': 2,
    '06:56': 2,
    '06:58': 3,
    '07:27': 3,
    '07:29': 4,
    '08:28': 4,
  });

  await relaunch();
  await relaunch();
  expect(await writesSeen()).toHaveLength(5);

  await server.mend();
  await retryWrite(app, app.outbox()[0].id);
  await app.settle();
  expect(await namesOnServer()).toEqual(['First']);
});

const failFourTimes = async () => {
  await server.fail({ kind: 'dropRequest' });
  await add('First');
  for (const time of ['06:52', '06:58', '07:29']) await moveClockTo(time);
  expect(app.outbox()).toMatchObject([{ attempts: 4 }]);
  await server.mend();
};

test("the server's first answer after a silence sends a write that was waiting for a launch", async () => {
  await failFourTimes();
  await refreshContributions(app);
  await app.settle();
  expect(await namesOnServer()).toEqual(['First']);
});

test('so does a return to the app after an hour', async () => {
  await failFourTimes();
  await moveClockTo('08:30');
  expect(await namesOnServer()).toEqual(['First']);
});

test('answers to other requests spend no attempt of a write that alone keeps failing', async () => {
  await server.fail({ kind: 'dropRequest', method: 'POST' });
  await add('First');
  for (let reads = 0; reads < 3; reads += 1) await refreshContributions(app);
  await app.settle();
  expect(app.outbox()).toMatchObject([{ attempts: 1 }]);
});

test('a report reaches a moderator behind a vote that hides its route, or that keeps failing', async () => {
  const trip = 'Dumka 07:00 > Deoghar 09:30';
  const ids = await server.seed({ ...bus(trip), upVotes: 0, downVotes: 2 }, bus(trip));
  const details = await Promise.all(ids.map((each) => server.call('GET', `/routes/${each}`)));
  await phone.goOffline();
  for (const detail of details) {
    await castVote(app, detail, -1);
    await sendReport(app, randomUUID(), { routeId: detail.route.id, reason: 'wrong_time' });
  }
  await phone.goOnline();
  await server.fail({ kind: 'status', status: 500, path: `${ids[1]}/vote` });
  await app.settle();
  await expect(server.call('GET', `/routes/${ids[0]}`)).rejects.toThrow('404');
  expect((await myContributions()).reports).toMatchObject([{ status: 'open' }, { status: 'open' }]);
});

test('an author is told of votes that her edit cleared, even if its first reply was lost', async () => {
  await add('First');
  await server.call('PUT', `/routes/${id}/vote`, { value: 1 });
  await server.fail({ kind: 'dropReply', times: 1 });
  await edit('Second');
  await moveClockTo('06:52');
  expect(app.get(toastState).message).toMatch(/^Route changed. Its 1 vote was cleared/);

  await edit('Second');
  expect(app.get(toastState).message).toBe('Route changed');
});

test('a busy server is waited out for as long as it takes, and uses up no attempt', async () => {
  await server.fail({ kind: 'status', status: 429, code: 'busy', times: 7 });
  await add('First');
  for (const hour of [10, 11, 12, 13, 14, 15]) await moveClockTo(`${hour}:00`);
  expect(app.outbox()).toMatchObject([{ attempts: 0 }]);
  expect(await writesSeen()).toHaveLength(7);
  await moveClockTo('15:06');
  expect(await namesOnServer()).toEqual(['First']);
});

test('time without a connection uses up no attempt, and reconnecting sends at once', async () => {
  await server.fail({ kind: 'dropRequest' });
  await add('First');
  await phone.goOffline();
  await moveClockTo('06:50');
  await relaunch();
  expect(app.outbox()).toMatchObject([{ attempts: 1 }]);

  await reconnect();
  expect(await writesSeen()).toEqual(['POST /routes null', 'POST /routes 201']);
});

test('a route whose reply is lost is stored once, and counts once towards the limit', async () => {
  await server.fail({ kind: 'dropReply', times: 1 });
  await add('First');
  await moveClockTo('06:52');
  expect(await namesOnServer()).toEqual(['First']);

  for (let more = 0; more < 10; more += 1) await add('Another', randomUUID());
  expect(await namesOnServer()).toHaveLength(10);
  expect(app.outbox()).toMatchObject([{ refusal: { problem: 'dailyLimit.route' } }]);
});

test('a report that was stored as the app was killed is there once after the relaunch', async () => {
  await server.fail({ kind: 'hold', times: 1 });
  sendReport(app, id, { routeId: null, reason: 'other', note: 'Thank you' });
  await whenRequestIsIn();
  await app.kill();
  await server.release();
  await until(async () => (await myContributions()).reports.length === 1);
  expect(await phone.stored('outbox')).toHaveLength(1);

  await relaunch();
  expect(await writesSeen()).toEqual(['POST /reports 201', 'POST /reports 200']);
  expect((await myContributions()).reports).toHaveLength(1);
  expect(await phone.stored('outbox')).toEqual([]);
});

test('a route that was never attempted is edited or deleted in the outbox', async () => {
  const deleted = randomUUID();
  await phone.goOffline();
  await add('First');
  await add('Deleted', deleted);
  await edit('Second');
  await removeRoute(app, { routeId: deleted });
  await reconnect();
  expect(await writesSeen()).toEqual(['POST /routes 201']);
  expect(await namesOnServer()).toEqual(['Second']);
});

test.each(['dropReply', 'dropRequest'])('after %s, an edit queues behind the add', async (kind) => {
  await server.fail({ kind, times: 1 });
  await add('First');
  await edit('Second');
  expect((await writesSeen()).slice(1)).toEqual([
    expect.stringMatching(/^POST/),
    'PUT /routes/:id 200',
  ]);
  expect(await namesOnServer()).toEqual(['Second']);
});

test('a delete made while the add is on its way follows it', async () => {
  await server.fail({ kind: 'hold', times: 1 });
  add('First');
  await whenRequestIsIn();
  const removal = removeRoute(app, { routeId: id });
  await app.whenStored();
  await server.release();
  await removal;
  expect(await writesSeen()).toEqual(['POST /routes 201', 'DELETE /routes/:id 200']);
  expect(app.get(ownRoutesState)).toEqual([]);
});

test('a corrected copy that is edited while it waits still hides its original', async () => {
  const [replaces] = await server.seed(bus('Dumka 07:00 > Deoghar 09:30'));
  await server.control('moderator', { installId: await myInstallId() });
  await phone.goOffline();
  await saveRoute(app, 'add', id, { ...routeBody('First'), replaces });
  await edit('Second');
  await reconnect();
  const { routes } = await server.call('GET', '/routes?from=Dumka&to=Deoghar');
  expect(routes).toMatchObject([{ operatorName: 'Second' }]);
});

test('a stuck route holds up no other', async () => {
  await add('First');
  await server.fail({ kind: 'status', status: 500, path: id });
  await edit('Stuck');
  await add('Other', randomUUID());
  expect(await namesOnServer()).toEqual(['Other', 'First']);
  expect(app.outbox()).toMatchObject([{ action: 'edit', attempts: 1 }]);
});

test('a refusal is never retried, leaves the searches, and can be discarded', async () => {
  await server.fail({ kind: 'status', status: 409, times: 1 });
  await add('First');
  await relaunch();
  expect(await writesSeen()).toEqual(['POST /routes 409']);
  expect(app.get(timetableState).routes.size).toBe(0);

  await discardWrite(app, app.outbox()[0]);
  expect(app.outbox()).toEqual([]);
  expect(await namesOnServer()).toEqual([]);
});

test('the timetable stays the same object while only attempts are counted', async () => {
  expect(app.get(timetableState)).toBe(app.get(savedTimetableState));
  await server.fail({ kind: 'dropRequest' });
  await add('First');
  const timetable = app.get(timetableState);
  await moveClockTo('06:52');
  expect(app.outbox()).toMatchObject([{ attempts: 2 }]);
  expect(app.get(timetableState)).toBe(timetable);
  expect(timetable.routes.get(id).route.isWaiting).toBe(true);
});

test('a list that was asked for before a write was delivered is asked for again', async () => {
  await server.fail({ kind: 'hold', method: 'GET', times: 1 });
  const refresh = refreshContributions(app);
  await whenRequestIsIn();
  await add('First');
  await server.release();
  await refresh;
  expect((await server.log()).map(({ method }) => method)).toEqual(['GET', 'POST', 'GET']);
  expect(app.get(ownRoutesState)).toHaveLength(1);
});

test('discarding a delete that is stuck behind its add keeps the route', async () => {
  await server.fail({ kind: 'status', status: 500 });
  await saveRoute(app, 'add', id, routeBody('Mine'));
  await removeRoute(app, { routeId: id });
  await discardWrite(app, contributionItems(app.get(contributionsState), []).at(-1).write);
  expect(app.outbox().map(({ action }) => action)).toEqual(['add']);
});

test('a reply that lands after the network has gone does not count as a connection', async () => {
  await server.fail({ kind: 'hold' });
  const refreshed = refreshContributions(app);
  await until(async () => (await server.log()).length > 0);
  await phone.goOffline();
  await server.release();
  await refreshed;
  expect(app.get(isOnlineState)).toBe(false);
});

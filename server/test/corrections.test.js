import { asSeen } from '@local-bus-timetable/rules';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus, dumkaToDeoghar, idsOf, times } from './support/builders.js';
import { statusCounts } from './support/client.js';

/** A rider's route, and a moderator. */
const start = async (t, body = dumkaToDeoghar()) => {
  const api = await startApi(t);
  const moderator = await api.moderator();
  const { route } = await api.rider.add(body);
  return {
    api,
    moderator,
    route,
    reportTime: async (time, fields) =>
      api.install().report(route, { placeId: route.stops[0].placeId, time, ...fields }),
    decide: (path, seen) => moderator.post(`/moderation/${path}`, seen),
    listed: async () => (await api.install().board('Dumka')).routes,
  };
};

test('doubts reach a saved list as votes do, and go when they are closed or the route is edited', async (t) => {
  const { api, route, decide, listed } = await start(t);
  const { version } = await api.rider.board('Dumka');
  const [first, second] = times(2, () => api.install());
  await first.report(route, { reason: 'discontinued', note: 'A private note' });
  await first.report(route, { reason: 'discontinued' });
  await first.report(route, { reason: 'duplicate' });
  const { report } = await second.report(route, { reason: 'discontinued' });
  const changes = await api.rider.board('Dumka', { since: version });
  assert.deepEqual([changes.routes, changes.votes[0].doubts], [[], { discontinued: 2 }]);
  const replies = [changes, await api.rider.open(route), await api.rider.get('/me/contributions')];
  assert.doesNotMatch(JSON.stringify(replies), /private/);

  await decide(`reports/${report.id}/dismiss`);
  assert.deepEqual((await listed())[0].doubts, { discontinued: 1 });
  await api.rider.edit({ ...route, operatorName: 'Another' });
  assert.equal((await listed())[0].doubts, undefined);
});

test('one call accepts a right time: the bus is listed once, moved, and its reports are resolved', async (t) => {
  const sundays = { ...bus('Dumka 23:50', 'Jama ?', 'Deoghar 01:30+1'), daysOfService: 64 };
  const { moderator, route, reportTime, decide, listed } = await start(t, sundays);
  const reports = [await reportTime('00:20'), await reportTime('00:25')];
  const accept = ({ report }) => decide(`reports/${report.id}/accept`);
  const { copyId } = await accept(reports[0]);
  for (const each of reports) assert.equal((await accept(each)).changed, false);

  const [copy, ...others] = await listed();
  assert.deepEqual(
    [copy.id, copy.originalId, copy.daysOfService, others],
    [copyId, route.id, 1, []]
  );
  assert.deepEqual(
    copy.stops.map(({ time, dayOffset, isUntimed }) => isUntimed ?? `${time}+${dayOffset}`),
    ['00:20+0', true, '02:00+0']
  );
  assert.deepEqual((await moderator.get('/moderation/queue')).reports, []);
  assert.equal((await moderator.get('/me/limits')).routesLeft, 10);
});

test("a right time is for a stop of the route, and follows that stop's new name", async (t) => {
  const { api, route, reportTime, decide, listed } = await start(t);
  const fieldOf = async (...call) => (await reportTime(...call)).error.field;
  assert.equal(await fieldOf('07:30', { placeId: 'p_000000000000' }), 'placeId');
  assert.equal(await fieldOf('07:30', { placeId: undefined }), 'placeId');
  assert.equal(await fieldOf('07:30', { reason: 'duplicate' }), 'time');
  assert.equal(await fieldOf('25:00'), 'time');
  const { report: blank } = await api.install().report(route);
  assert.equal((await decide(`reports/${blank.id}/accept`)).error.code, 'no_time');

  const { report } = await reportTime('07:30');
  const dumka = { kind: 'city', name: 'Dumka', city: 'Dumka', state: 'Jharkhand' };
  await decide('names', { from: dumka, to: { ...dumka, city: 'Naya Dumka' } });
  await decide(`reports/${report.id}/accept`);
  assert.equal((await listed())[0].stops[2].time, '10:00');
});

test("a pending route's author, and nobody else, is offered the time that riders report", async (t) => {
  const { api, route, reportTime } = await start(t);
  await reportTime('07:30');
  await reportTime('07:00');
  const { rightTime } = await api.rider.open(route);
  assert.deepEqual(rightTime, { placeId: route.stops[0].placeId, time: '07:30' });
  assert.equal((await api.install().open(route)).rightTime, undefined);
  await api.rider.edit({ ...route, operatorName: 'Another' });
  assert.equal((await api.rider.open(route)).rightTime, undefined);
});

test("a moderator's corrected copy takes the original's place, and no second one can", async (t) => {
  const { api, moderator, route, decide, listed } = await start(t);
  const copyOf = ({ id }) => ({ ...dumkaToDeoghar(), replaces: id });
  assert.equal((await api.install().add(copyOf(route))).status, 403);
  const replies = await Promise.all(times(2, () => moderator.add(copyOf(route))));
  assert.deepEqual(statusCounts(replies), { 201: 1, 409: 1 });

  const { route: latest } = await moderator.add(copyOf((await listed())[0]));
  const { hiddenFor, replacedBy } = (await api.rider.open(route)).route;
  assert.deepEqual([hiddenFor, replacedBy, latest.originalId], [['replaced'], latest.id, route.id]);
  assert.equal((await decide(`routes/${route.id}/restore`)).changed, false);
  assert.deepEqual(idsOf(await listed()), [latest.id]);

  await decide(`routes/${latest.id}/hide`);
  await decide(`routes/${route.id}/restore`);
  assert.deepEqual(idsOf(await listed()), [route.id]);
});

test('no decision applies to a route that its author has corrected since', async (t) => {
  const { api, moderator, route, reportTime, decide, listed } = await start(t);
  const { report } = await reportTime('07:30');
  const seen = asSeen(route);
  await api.rider.edit({ ...route, operatorName: 'Corrected' });
  for (const path of [
    `routes/${route.id}/hide`,
    `routes/${route.id}/block`,
    `reports/${report.id}/accept`,
  ]) {
    assert.equal((await decide(path, { ...seen, who: 'author' })).changed, false, path);
  }
  const { error } = await moderator.add({ ...dumkaToDeoghar(), replaces: route.id, seen });
  assert.deepEqual([error.code, idsOf(await listed())], ['changed', [route.id]]);
});

test('a restore does not undo what another moderator has kept hidden since', async (t) => {
  const { api, moderator, route, decide, listed } = await start(t);
  const hidings = [
    () => Promise.all(times(3, () => api.install().report(route))),
    () => decide(`routes/${route.id}/block`, { who: 'author' }),
  ];
  for (const hide of hidings) {
    await hide();
    const seen = asSeen((await moderator.get('/moderation/queue')).routes[0]);
    assert.equal((await decide(`routes/${route.id}/hide`, seen)).changed, true);
    assert.equal((await decide(`routes/${route.id}/restore`, seen)).changed, false);
    assert.deepEqual(await listed(), []);
    await decide(`routes/${route.id}/restore`, asSeen((await moderator.open(route)).route));
    assert.equal((await listed()).length, 1);
  }
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { dumkaToDeoghar, idsOf, times } from './support/builders.js';
import { statusCounts } from './support/client.js';
import { removeModerator } from '../community/moderators.js';

const DAY_MS = 24 * 60 * 60 * 1000;

test('reports from three installs hide a verified route and put it in the queue', async (t) => {
  const api = await startApi(t);
  const { rider, install } = api;
  const [route] = await api.seed({ body: dumkaToDeoghar(), upVotes: 5 });
  await rider.report(route, { note: 'Leaves at 7:15' });
  await rider.report(route, { note: 'And skips\r\nBasukinath ' });
  await install().report(route);
  assert.equal((await rider.open(route)).route.status, 'verified');

  const third = install();
  const { report } = await third.report(route);
  assert.equal((await rider.open(route)).status, 404);
  assert.deepEqual((await third.report(route, { id: report.id })).report, report);
  assert.equal((await install().report(route, { note: 'Sent late' })).status, 201);

  const { routes, reports } = await (await api.moderator()).get('/moderation/queue');
  assert.deepEqual([idsOf(routes), routes[0].hiddenBy], [[route.id], 'reports']);
  assert.deepEqual(
    reports.map(({ note }) => note),
    ['Leaves at 7:15', 'And skips\nBasukinath', '', '', 'Sent late']
  );
});

test('a report is stored once, read by its author, and limited to twenty a day', async (t) => {
  const { rider, install } = await startApi(t);
  const feedback = { id: randomUUID(), reason: 'other', note: 'बहुत अच्छा' };
  const repeats = await Promise.all(times(3, () => rider.post('/reports', feedback)));
  assert.deepEqual(statusCounts(repeats), { 200: 2, 201: 1 });
  assert.equal((await install().post('/reports', feedback)).status, 409);
  assert.equal((await rider.post('/reports', { ...feedback, note: 'x'.repeat(301) })).status, 400);
  assert.equal((await rider.report(dumkaToDeoghar())).status, 404);

  const more = times(25, () => rider.post('/reports', { ...feedback, id: randomUUID() }));
  assert.deepEqual(statusCounts(await Promise.all(more)), { 201: 19, 429: 6 });
  const { reports } = await rider.get('/me/contributions');
  assert.deepEqual([reports.length, reports.at(-1)], [20, repeats[0].report]);
  assert.deepEqual((await install().get('/me/contributions')).reports, []);
});

test('a restore starts a route afresh, and mutes its reporters for seven days', async (t) => {
  const api = await startApi(t);
  const moderator = await api.moderator();
  const [route] = await api.seed(dumkaToDeoghar());
  const reporters = times(3, () => api.install());
  const reportAll = async () => {
    const replies = await Promise.all(reporters.map((each) => each.report(route)));
    return replies.map(({ report }) => report.status).join();
  };
  await Promise.all(reporters.map((each) => each.vote(route, 1)));
  await reportAll();
  const { reports } = await moderator.get('/moderation/queue');
  await moderator.post(`/moderation/reports/${reports[0].id}/dismiss`, {});

  await moderator.post(`/moderation/routes/${route.id}/restore`, {});
  const { route: restored, myVote } = await reporters[0].open(route);
  assert.deepEqual([restored.status, restored.upVotes, myVote], ['pending', 0, null]);
  assert.equal((await reporters[0].get('/me/contributions')).reports[0].status, 'dismissed');

  api.now += 7 * DAY_MS - 1;
  assert.equal(await reportAll(), 'dismissed,dismissed,dismissed');
  assert.equal((await api.rider.report(route)).report.status, 'open');
  assert.equal((await api.rider.board('Dumka')).routes.length, 1);
  api.now += 1;
  assert.equal((await reporters[0].report(route)).report.status, 'open');
});

test('those whose votes hid a route cannot hide it again, either way, for seven days', async (t) => {
  const api = await startApi(t);
  const moderator = await api.moderator();
  const [route] = await api.seed(dumkaToDeoghar());
  const [hiders, others] = times(2, () => times(3, () => api.install()));
  const statusAfter = async (installs, act) => {
    await Promise.all(installs.map(act));
    return (await moderator.open(route)).route.status;
  };
  const voteDown = (each) => each.vote(route, -1);
  assert.equal(await statusAfter(hiders, voteDown), 'hidden');
  await moderator.post(`/moderation/routes/${route.id}/restore`);

  assert.equal(await statusAfter(hiders, voteDown), 'pending');
  assert.equal(await statusAfter(hiders, (each) => each.report(route)), 'pending');
  assert.equal(await statusAfter(others.slice(1), voteDown), 'pending');
  assert.equal(await statusAfter(others, voteDown), 'hidden');
  await moderator.post(`/moderation/routes/${route.id}/restore`);
  api.now += 7 * DAY_MS;
  assert.equal(await statusAfter(hiders, voteDown), 'hidden');
});

test('a decision made from an old queue changes nothing, and says so', async (t) => {
  const api = await startApi(t);
  const moderator = await api.moderator();
  const [route] = await api.seed({ body: dumkaToDeoghar(), upVotes: 4 });
  const { report } = await api.rider.report(route);
  const decide = async (path, body) => (await moderator.post(`/moderation/${path}`, body)).changed;
  const before = await moderator.get('/moderation/queue');

  assert.equal(await decide(`routes/${route.id}/restore`), false);
  assert.equal(await decide(`routes/${route.id}/hide`, { status: 'hidden' }), false);
  const after = await moderator.get('/moderation/queue');
  assert.deepEqual([after.routes, after.reports], [before.routes, before.reports]);

  assert.equal(await decide(`reports/${report.id}/resolve`), true);
  assert.equal(await decide(`reports/${report.id}/dismiss`), false);
  assert.equal((await api.rider.get('/me/contributions')).reports[0].status, 'resolved');
});

test('reports of a route as it was before an edit do not help to hide it', async (t) => {
  const api = await startApi(t);
  const route = dumkaToDeoghar();
  await api.rider.add(route);
  await Promise.all(times(2, () => api.install().report(route)));
  await api.install().vote(route, 1);
  const edited = { ...route, operatorName: 'Corrected' };
  assert.equal((await api.rider.edit(edited)).clearedVotes, 1);
  assert.equal((await api.rider.edit(edited)).clearedVotes, 1);
  await api.install().report(route, { revision: 1 });
  await Promise.all(times(2, () => api.install().report(route)));
  assert.equal((await api.rider.open(route)).route.status, 'pending');

  const { reports, routes } = await (await api.moderator()).get('/moderation/queue');
  assert.deepEqual(
    reports.map(({ isBeforeEdit }) => isBeforeEdit),
    [true, true, true, false, false]
  );
  assert.deepEqual(routes[0].behind, { installs: 5, hidIt: false, otherRoutesHidden: 0 });
  await api.install().report(route, { reason: 'duplicate' });
  const { hiddenBy, hiddenFor } = (await api.rider.open(route)).route;
  assert.deepEqual([hiddenBy, hiddenFor], ['reports', ['duplicate', 'wrong_time']]);
});

test('old feedback, however much, keeps no report out of the queue', async (t) => {
  const api = await startApi(t);
  for (const install of times(16, () => api.install())) {
    await Promise.all(times(20, () => install.post('/reports', { reason: 'other', note: 'Hi' })));
  }
  const [route] = await api.seed(dumkaToDeoghar());
  const { report } = await api.rider.report(route);
  const { routes, reports } = await (await api.moderator()).get('/moderation/queue');
  assert.deepEqual(
    [idsOf(routes), reports.length, reports.at(-1).id],
    [[route.id], 301, report.id]
  );
});

test('the queue has hidden routes, then reported ones, low scores, and its own', async (t) => {
  const api = await startApi(t);
  const moderator = await api.moderator();
  const [, byModerator, doubted, moreDoubted, reported, votedOut] = await api.seed(
    ...[0, 0, 1, 2, 0, 3].map((downVotes) => ({ body: dumkaToDeoghar(), downVotes }))
  );
  await api.rider.report(reported);
  await moderator.post(`/moderation/routes/${byModerator.id}/hide`);
  const { routes, places } = await moderator.get('/moderation/queue');
  assert.deepEqual(idsOf(routes), idsOf([votedOut, reported, moreDoubted, doubted, byModerator]));
  assert.deepEqual(
    routes.map(({ hiddenBy }) => hiddenBy),
    ['votes', null, null, null, 'moderator']
  );
  assert.equal(places.length, 3);
});

test('a route that a moderator has just hidden is in the queue, however long that is', async (t) => {
  const api = await startApi(t);
  const moderator = await api.moderator();
  const [old] = await api.seed(dumkaToDeoghar());
  await api.seed(...times(310, () => ({ body: dumkaToDeoghar(), status: 'hidden' })));
  api.now += 1;
  await moderator.post(`/moderation/routes/${old.id}/hide`);
  const { routes } = await moderator.get('/moderation/queue');
  assert.deepEqual([routes[0].id, routes.length], [old.id, 300]);
});

test('a resolved or dismissed report leaves the queue and no longer counts', async (t) => {
  const api = await startApi(t);
  const moderator = await api.moderator();
  const [route] = await api.seed(dumkaToDeoghar());
  for (const [action, status] of [
    ['resolve', 'resolved'],
    ['dismiss', 'dismissed'],
    ['resolve', 'resolved'],
  ]) {
    const reporter = api.install();
    const { report } = await reporter.report(route);
    assert.equal((await moderator.post(`/moderation/reports/${report.id}/${action}`)).ok, true);
    assert.equal((await reporter.get('/me/contributions')).reports[0].status, status);
  }
  assert.deepEqual((await moderator.get('/moderation/queue')).reports, []);
  assert.equal((await api.rider.open(route)).route.status, 'pending');
  assert.equal((await moderator.post(`/moderation/reports/${route.id}/resolve`)).status, 404);
});

test('every moderator call refuses other installs, and a former moderator', async (t) => {
  const api = await startApi(t);
  const former = await api.moderator();
  const [route] = await api.seed(dumkaToDeoghar());
  assert.equal((await former.get('/config')).isModerator, true);
  await removeModerator(api.db, former.id);
  assert.equal((await former.get('/config')).isModerator, false);

  const { paths } = await former.get('/openapi.json');
  const calls = Object.keys(paths)
    .filter((path) => path.startsWith('/moderation'))
    .map((path) => [paths[path].get ? 'GET' : 'POST', path.replace('{id}', route.id)]);
  assert.equal(calls.length, 14);
  for (const [method, url] of [...calls, ['POST', '/announcements']]) {
    for (const install of [api.rider, former]) {
      assert.equal((await install.call(method, url)).status, 403, url);
    }
    assert.equal((await api.app.inject({ method, url })).statusCode, 400, url);
  }
});

test('an announcement is posted once, and they are listed newest first', async (t) => {
  const api = await startApi(t);
  const moderator = await api.moderator();
  const strike = { id: randomUUID(), title: 'Strike', body: 'No buses on Monday.' };
  const first = await moderator.post('/announcements', strike);
  const second = await moderator.post('/announcements', { title: 'Mela', body: 'More buses.' });
  const repeat = await moderator.post('/announcements', strike);
  assert.deepEqual([first.status, repeat.status], [201, 200]);
  assert.equal((await moderator.post('/announcements', { title: ' ' })).error.field, 'title');
  const { announcements } = await api.rider.get('/announcements');
  assert.deepEqual(announcements, [second.announcement, first.announcement]);
});

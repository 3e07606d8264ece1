import { asSeen, dayOf, dayOfMoment, indiaMinute } from '@local-bus-timetable/rules';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { NOON_IN_INDIA, startApi } from './support/api.js';
import { bus, times } from './support/builders.js';
import { looksOf, TrustModel } from './support/trustModel.js';
import { placeIdOf } from '../timetable/places.js';

const RUNS = Number(process.env.MODEL_RUNS ?? 3);
const DAY_MS = 24 * 60 * 60 * 1000;
const NOTE = 'For moderators alone';

const WEIGHTS = {
  add: 1,
  edit: 2,
  vote: 22,
  report: 8,
  close: 2,
  look: 4,
  wait: 2,
  hide: 1,
  restore: 3,
  copy: 1,
  accept: 2,
  blockFor: 2,
  blockSender: 1,
  lift: 4,
};

const steps = fc.record({
  action: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([name, weight]) => times(weight, () => name))
  ),
  dice: fc.array(fc.nat(9999), { minLength: 5, maxLength: 5 }),
  time: fc.constantFrom('07:00', '08:00', '08:30'),
  isRepeated: fc.boolean(),
});

const describe = (route) => ({
  status: route.status,
  hiddenBy: route.hiddenBy,
  votes: [route.upVotes, route.downVotes],
  confirmedDay: route.confirmedOn
    ? dayOfMoment(route.confirmedOn) - dayOf(indiaMinute(NOON_IN_INDIA))
    : -1,
  doubts: route.doubts ?? {},
  revision: route.revision,
  time: route.stops[0].time,
  line: route.originalId ?? route.id,
});

/** A rider's board, which is kept by asking only what has changed. */
const createSavedBoard = (rider) => {
  const routes = new Map();
  let since = '';
  return async () => {
    const reply = await rider.board('Dumka', { since });
    assert.ok(!JSON.stringify(reply).includes(NOTE));
    if (!reply.since) routes.clear();
    since = reply.version;
    for (const route of reply.routes) routes.set(route.id, route);
    for (const id of reply.goneIds ?? []) routes.delete(id);
    for (const votes of reply.votes ?? []) {
      const { confirmedOn, doubts, ...route } = routes.get(votes.id);
      routes.set(route.id, { ...route, ...votes });
    }
    return new Map([...routes].map(([id, route]) => [id, describe(route)]));
  };
};

const playAtRandom = async (t, seed, outcomes) => {
  const api = await startApi(t);
  const riders = times(8, () => api.install());
  const moderators = [await api.moderator(), await api.moderator()];
  const model = new TrustModel(moderators);
  const views = new Map(moderators.map((moderator) => [moderator, new Map()]));
  const blockIds = [];
  const savedBoard = createSavedBoard(api.rider);

  /** Each action is [the request, what the model makes of it given the reply]. */
  const actionsFor = async ({ dice, time }) => {
    const pick = (die, items) => items[dice[die] % items.length];
    const [rider, moderator] = [pick(0, riders), pick(0, moderators)];
    const route = pick(1, model.routes.slice(-4));
    const report = pick(1, model.reports.slice(-4));
    const id = randomUUID();
    const body = { ...bus(`Dumka ${time}`, 'Deoghar ?'), id };
    const post = (path, fields) => () => moderator.post(`/moderation/${path}`, fields);

    const view = views.get(moderator);
    for (const each of [route, report?.route].filter((one) => one && !view.has(one))) {
      view.set(each, { looks: looksOf(each), seen: asSeen((await moderator.open(each)).route) });
    }
    const seen = view.get(route)?.seen;
    const ifAsSeen = (one, decide) => (reply) =>
      view.get(one).looks === looksOf(one) && decide(reply);

    // Some routes are liked and some are not, so that both ends of the scale are reached.
    const value = pick(2, [1, 1, 1, -1]) * (model.routes.indexOf(route) % 2 ? -1 : 1);
    const fields = {
      id,
      note: NOTE,
      placeId: placeIdOf(body.stops[0].place),
      ...pick(2, [
        { reason: 'wrong_time', time },
        { reason: 'wrong_time', time },
        { reason: 'discontinued' },
        { reason: 'other' },
      ]),
    };
    const [verb, status] = pick(2, [
      ['resolve', 'resolved'],
      ['dismiss', 'dismissed'],
    ]);
    const resolvesReports = pick(2, [true, false]);
    const who = pick(3, ['author', 'hiders', 'hiders', 'voters']);
    const blockId = pick(4, [...model.blocks.keys(), ...blockIds.slice(-1)]);
    const block = (installs) => blockIds.push(id) && model.block(id, installs);
    return {
      look: () => view.clear(),
      wait: () => {
        model.day += pick(2, [1, 1, 7]);
        api.now = NOON_IN_INDIA + model.day * DAY_MS;
      },
      add: [() => rider.add(body), () => model.add(rider, { id, time })],
      lift: blockId && [post(`blocks/${blockId}/lift`), () => model.lift(blockId)],
      ...(route && {
        edit: [() => route.author.edit({ ...body, id: route.id }), () => model.edit(route, time)],
        vote: [() => rider.vote(route, value), () => model.vote(route, rider, value)],
        report: [() => rider.report(route, fields), () => model.report(route, rider, fields)],
        hide: [
          post(`routes/${route.id}/hide`, { ...seen, resolvesReports }),
          ifAsSeen(route, () => model.hide(route, resolvesReports)),
        ],
        restore: [
          post(`routes/${route.id}/restore`, seen),
          ifAsSeen(route, () => model.restore(route)),
        ],
        copy: [
          () => moderator.add({ ...body, replaces: route.id, seen }),
          ifAsSeen(route, () => model.copy(route, moderator, { id, time })),
        ],
        blockFor: [
          post(`routes/${route.id}/block`, { ...seen, id, who }),
          ifAsSeen(route, () => block(model.behind(route, who))),
        ],
      }),
      ...(report && {
        close: [post(`reports/${report.id}/${verb}`), () => model.close(report, status)],
        accept: [
          post(`reports/${report.id}/accept`, view.get(report.route).seen),
          ifAsSeen(report.route, ({ copyId }) => model.accept(report, moderator, copyId)),
        ],
        blockSender: [post(`reports/${report.id}/block`, { id }), () => block([report.who])],
      }),
    };
  };

  const compare = async (routes, where) => {
    for (const route of routes) {
      assert.deepEqual(
        describe((await moderators[0].open(route)).route),
        model.describe(route),
        where
      );
    }
    const listed = model.routes.filter(({ hiddenBy }) => !hiddenBy);
    assert.deepEqual(
      await savedBoard(),
      new Map(listed.map((route) => [route.id, model.describe(route)])),
      where
    );
    assert.equal(new Set(listed.map(({ line }) => line)).size, listed.length, where);
  };

  for (const [index, step] of fc.sample(steps, { seed, numRuns: 250, unbiased: true }).entries()) {
    const name = model.routes.length > 0 ? step.action : 'add';
    const action = (await actionsFor(step))[name];
    if (!Array.isArray(action)) {
      action?.();
      continue;
    }
    const [request, expect] = action;
    const reply = await request();
    if (step.isRepeated) await request();
    const where = `seed ${seed}, step ${index}: ${name}`;
    const tookEffect = reply.changed ?? reply.status < 300;
    assert.equal(tookEffect, expect(reply), where);
    outcomes.add(`${name} ${tookEffect}`);
    await compare(model.routes.slice(-4), where);
  }

  await compare(model.routes, `seed ${seed}`);
  for (const rider of riders) {
    const statusesOf = (reports) => new Map(reports.map(({ id, status }) => [id, status]));
    const own = model.reports.filter(({ who }) => who === rider);
    assert.deepEqual(statusesOf((await rider.get('/me/contributions')).reports), statusesOf(own));
  }
  assert.deepEqual(api.logged, []);
};

test('any run of votes, reports, edits and decisions ends as a plain model of the rules does', async (t) => {
  const outcomes = new Set();
  for (let seed = 1; seed <= RUNS; seed += 1) {
    await t.test(`seed ${seed}`, (each) => playAtRandom(each, seed, outcomes));
  }
  for (const action of [
    'edit',
    'vote',
    'report',
    'hide',
    'restore',
    'copy',
    'accept',
    'blockFor',
    'lift',
  ]) {
    assert.ok(outcomes.has(`${action} true`) && outcomes.has(`${action} false`), action);
  }
});

import { toTime } from '@local-bus-timetable/rules';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api.js';
import { bus, stop, times } from './support/builders.js';
import { lastChangeNumber } from '../database/write.js';

const SPOTS = ['Dumka', 'Chowk, Dumka', 'Godda', 'Chowk, Godda', 'Pakur', 'Ranchi'];

const tableOf = (db, name) => db.selectFrom(name).selectAll().orderBy('number').execute();

test('counts follow any run of writes, and each change of one is marked', async (t) => {
  const api = await startApi(t);
  const { db } = api;
  const moderator = await api.moderator();
  const owners = times(8, () => ({ id: bus().id, install: api.install() }));
  const bodyOf = (id, path) => ({ ...bus(...path.map((s, i) => `${s} ${toTime(i)}`)), id });
  const actions = [
    ({ id, install }, path) => install.add(bodyOf(id, path)),
    ({ id, install }, path) => install.edit(bodyOf(id, path)),
    (route) => api.install().vote(route, -1),
    (route) => api.install().report(route),
    ({ id }) => moderator.post(`/moderation/routes/${id}/hide`),
    ({ id }) => moderator.post(`/moderation/routes/${id}/restore`),
    (route, path) => path.length === 2 && route.install.remove(route),
    (route, [from, to, third]) =>
      moderator.post('/moderation/names', {
        from: { ...stop(`${from} 07:00`).place, kind: third ? 'stop' : 'city' },
        to: { ...stop(`${to} 07:00`).place, kind: 'city', city: `Town ${to.length}` },
      }),
  ];
  const steps = fc.tuple(
    fc.constantFrom(...actions),
    fc.constantFrom(...owners),
    fc.shuffledSubarray(SPOTS, { minLength: 2 })
  );

  const known = { places: [], cities: [] };
  for (const [act, owner, path] of fc.sample(steps, { seed: 3, numRuns: 250, unbiased: true })) {
    const seen = await lastChangeNumber(db);
    await act(owner, path);
    for (const name of Object.keys(known)) {
      // Rows that no route uses are removed.
      const before = known[name];
      known[name] = [];
      for (const row of await tableOf(db, name)) {
        known[name][row.number] = row.changeNumber > seen ? row : before[row.number];
      }
    }

    const placeOf = ({ placeId }) => known.places.find((place) => place?.id === placeId);
    const visible = (await tableOf(db, 'routes'))
      .filter(({ status }) => status !== 'hidden')
      .map(({ document }) => JSON.parse(document).stops.map(placeOf));
    const count = (isCounted) => visible.filter(isCounted).length;
    known.places.forEach((place) => {
      assert.equal(
        place.routeCount,
        count((stops) => stops.includes(place))
      );
    });
    known.cities.forEach(({ number, routeCount, departureCount }) => {
      const isHere = ({ cityNumber }) => cityNumber === number;
      assert.equal(
        routeCount,
        count((stops) => stops.some(isHere))
      );
      assert.equal(
        departureCount,
        count((stops) => stops.slice(0, -1).some(isHere))
      );
    });
  }
  assert.ok(known.places.some(({ movedTo }) => movedTo));
  assert.ok(known.places.filter(Boolean).length >= SPOTS.length);
});

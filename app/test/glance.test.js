import { cityTarget, findLegs, findNextBus, placeIdsOf } from '@local-bus-timetable/rules';
import fc from 'fast-check';

import { bus } from '../../rules/test/support/bus';
import {
  at,
  RANDOM_PLACES,
  randomBus,
  randomMinute,
  timetable,
} from '../../rules/test/support/timetable';
import { newestCopies } from '../src/state/utilities/library/heldRoutes';
import { emptyLibrary, withTheirPlaces } from '../src/state/utilities/library/library';
import readAnswer, { readGlance } from '../src/state/utilities/library/readAnswer';
import { putBoard, withPart } from '../src/state/utilities/library/saveBoards';

const CITIES = RANDOM_PLACES.map(cityTarget);
const [DUMKA] = CITIES;

const replyOf = (buses, idOf) => {
  const { routes, places } = timetable(...buses);
  const asListed = (route, index) => ({
    ...route,
    id: idOf(index),
    score: 0,
    upVotes: 0,
    downVotes: 0,
  });
  return { routes: routes.map(asListed), places };
};

const boardOf = (city, replies, fetchedAt, isWhole = true) => {
  const ids = replies.map((_, index) => `${index}@1`);
  const empty = { city, places: [], parts: [], fetchedAt, openedAt: fetchedAt };
  const board = replies.reduce((held, reply, index) => withPart(held, ids[index], reply), empty);
  return { ...board, wanted: isWhole ? ids : [...ids, 'missing@1'] };
};

// With so few ids, a route has copies that disagree, in the cache and on several boards.
const randomReply = fc
  .uniqueArray(fc.tuple(fc.nat(11), randomBus), { maxLength: 5, selector: ([id]) => id })
  .map((entries) =>
    replyOf(
      entries.map(([, each]) => each),
      (index) => `bus-${entries[index][0]}-`
    )
  );

const randomBoard = fc
  .tuple(
    fc.constantFrom(...CITIES),
    fc.array(randomReply, { minLength: 1, maxLength: 4 }),
    fc.integer({ min: 1, max: 4 }),
    fc.boolean()
  )
  .map((board) => boardOf(...board));

const heldSingly = ({ routes, places }, fetchedAt) =>
  new Map(withTheirPlaces(routes, places).map((held) => [held.route.id, { ...held, fetchedAt }]));

const randomLibrary = fc
  .tuple(fc.array(randomBoard, { maxLength: 3 }), randomReply, fc.nat(5), randomReply, fc.nat(11))
  .map(([boards, cached, fetchedAt, edited, deleted]) => ({
    ...boards.reduce(putBoard, emptyLibrary),
    routes: heldSingly(cached, fetchedAt),
    unsent: new Map([...heldSingly(edited)].slice(0, 1)).set(`bus-${deleted}-`, null),
  }));

test("a glance at a city gives the whole answer's next departure, whatever is held", () => {
  fc.assert(
    fc.property(randomLibrary, fc.constantFrom(...CITIES), randomMinute, (library, from, now) => {
      const search = { from, to: null };
      const glance = readGlance(library, search, now);
      const answer = readAnswer(library, search);
      expect(findNextBus(glance.legs, now)?.next).toEqual(findNextBus(answer.legs, now)?.next);
      expect(glance.isWhole).toBe(answer.isWhole);
    }),
    { seed: 11, numRuns: 1000 }
  );
});

test('a search of a board finds the legs that unpacking all of it would', () => {
  fc.assert(
    fc.property(randomBoard, fc.constantFrom(...CITIES), (board, to) => {
      const library = putBoard(emptyLibrary, board);
      const [fromIds, toIds] = [board.city, to].map((side) => placeIdsOf(side, board.places));
      const expected = findLegs([...newestCopies(library, [board]).values()], fromIds, toIds);
      expect(new Set(readAnswer(library, { from: board.city, to }).legs)).toEqual(
        new Set(expected)
      );
    }),
    { seed: 12, numRuns: 300 }
  );
});

test('a glance reads only the part with the next departures, until damage elsewhere is found', () => {
  const replies = ['07:00', '12:00', '18:00'].map((time) =>
    replyOf([bus(`Dumka ${time} > Jama 20:00`)], () => `at-${time}`)
  );
  const board = boardOf(DUMKA, replies, 1);
  const parts = board.parts.map((part, index) => (index === 2 ? { ...part, text: '[[' } : part));
  const library = putBoard(emptyLibrary, { ...board, parts });
  const glance = () => readGlance(library, { from: DUMKA, to: null }, at('2027-01-06 11:55'));

  expect(glance()).toMatchObject({ isWhole: true, legs: [{ route: { id: 'at-12:00' } }] });
  expect(readAnswer(library, { from: DUMKA, to: null }).isWhole).toBe(false);
  expect(glance().isWhole).toBe(false);
});

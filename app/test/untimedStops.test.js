import { answerFor, routeBodySchema } from '@local-bus-timetable/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { refreshList } from '@/state/actions/checks';
import { saveRoute } from '@/state/actions/contributions';

import { phone, spoken, withPhoneAndServer } from './support/phone';
import { server } from './support/server';
import { launchStore, typed } from './support/store';
import { bus } from '../../rules/test/support/bus';
import {
  randomMinute,
  randomName,
  randomPartlyTimedBus,
  timetable,
} from '../../rules/test/support/timetable';

withPhoneAndServer();

/** All that a rider is told at a minute. Ids differ between copies, and so may the order of ties. */
const told = (legs, now) => {
  const times = ({ leavesAt, arrivesAt, untimed }) =>
    JSON.stringify({ leavesAt, arrivesAt, untimed });
  const { next, mayStillCome, justDue, upcoming, earlier, otherDays } = answerFor(legs, { now });
  return {
    card: [next, mayStillCome, ...justDue].map((each) => each && [each.sortsAt, each.leavesAt]),
    groups: [upcoming, earlier, otherDays].map((group) => group.map(times).sort()),
  };
};

test('offline after a restart, saved and waiting buses give the times that were entered, at any hour', async () => {
  const questions = fc.array(fc.tuple(randomName, randomName, randomMinute), {
    minLength: 30,
    maxLength: 30,
  });
  let untimedAnswers = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(randomPartlyTimedBus, { minLength: 4, maxLength: 10 }),
      randomPartlyTimedBus,
      questions,
      async (listed, hers, questions) => {
        await phone.goOnline();
        await Promise.all([AsyncStorage.clear(), server.control('reset')]);
        await server.seed(...listed);
        let store = await launchStore();
        for (const city of ['Dumka', 'Ranchi', 'Deoghar', 'Jama'])
          await store.run(refreshList, typed(city));
        await phone.goOffline();
        await store.run(saveRoute, 'add', randomUUID(), routeBodySchema.parse(hers.body));
        store = await store.restart();

        const entered = timetable(...listed, { ...hers, upVotes: 0 });
        for (const [from, to, now] of questions) {
          const { legs } = store.answer(typed(from, to));
          expect(told(legs, now)).toEqual(told(entered.legs(from, to), now));
          if (answerFor(legs, { now }).next?.untimed) untimedAnswers += 1;
        }
        store.quit();
      }
    ),
    { seed: 5, numRuns: 10 }
  );
  expect(untimedAnswers).toBeGreaterThan(10);
});

const everyWord = (node) =>
  typeof node === 'string'
    ? [node]
    : [
        node.props?.accessibilityLabel ?? [],
        ...((node.children ?? node).map?.(everyWord) ?? []),
      ].flat();

test('no screen gives a stand-in time as the time at an untimed stop', async () => {
  await server.seed(bus('Bolpur 08:37 > Labpur ? > Kandi ?'));
  const expectOnlyAsBound = async () => {
    await screen.findAllByText(/8:37/);
    const words = everyWord(screen.toJSON()).join('\n');
    expect(words).not.toMatch(/NaN|undefined|(?<!after\s)8:37/i);
  };
  await phone.launch('/results?from=Labpur&to=Kandi');
  await expectOnlyAsBound();
  await phone.restart('/city/Labpur');
  await expectOnlyAsBound();
  await phone.goOffline();
  for (const link of ['/city/Labpur?view=time', '/results?from=Labpur&to=Kandi', undefined]) {
    await phone.restart(link);
    await expectOnlyAsBound();
  }
});

test('buses that may have passed are not listed as later, nor above the next in a town', async () => {
  await server.seed(
    ...['05:00', '06:00', '07:00', '08:00'].map((time) =>
      bus(`Bolpur ${time} > Labpur ? > Kandi ?`)
    )
  );
  const rowTimes = () => spoken('departure-row').map((row) => row.match(/\d+:00/)[0]);
  await phone.launch('/results?from=Labpur&to=Kandi');
  await screen.findByText('Set out earlier, and may still come');
  expect(rowTimes()).toEqual(['8:00', '5:00', '6:00']);
  await phone.restart('/city/Labpur');
  await screen.findByText('2 earlier today');
  expect(rowTimes()).toEqual(['7:00', '8:00']);
});

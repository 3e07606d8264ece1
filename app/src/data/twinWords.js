import { findFirstToCome } from '@local-bus-timetable/rules';

import { dayAndWhen } from './departureWords';
import { t } from './translate';
import { dotted } from './words';

// As entered, since a town's Hindi name could read the same as the twin that was typed in Hindi.
const spellingOf = ({ kind, name, city }) =>
  kind === 'stop' && name !== city ? `${name}, ${city}` : name;

/** "More under another spelling: Delhi → Patiyala". */
export const twinTitle = ({ search }, isSpoken) => {
  const [from, to] = [search.from, search.to].map((place) => place && spellingOf(place));
  const trip = isSpoken ? t('bus.spokenTrip', { from, to }) : `${from} → ${to}`;
  return t('names.alsoUnder', { names: to ? trip : from });
};

/** "17 buses · next 12:20 PM", for one of an answer's `otherSpellings`, as far as the phone knows. */
export const twinBuses = ({ legs, placesById, isWhole, total }, now) => {
  if (!isWhole && !total) return t('names.hasBuses');
  const next = isWhole && findFirstToCome(legs, now);
  return dotted(
    t('bus.count', { count: total ?? legs.length }),
    next && t('names.next', { when: dayAndWhen(next, placesById, now, { midSentence: true }) })
  );
};

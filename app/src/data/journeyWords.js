// A journey with one change, in words.

import { stopsOf } from '@local-bus-timetable/rules';

import { arrivalLabel } from './departureWords';
import { arrivalTime, duration } from './timeWords';
import { t } from './translate';
import { dotted, placeLabel, placeName } from './words';

/** "1:05 PM", "1:05 AM next day", or undefined where the last stop is untimed. */
export const journeyArrival = ({ first, second: { arrivesAt } }) =>
  arrivesAt === undefined ? undefined : arrivalTime({ sortsAt: first.sortsAt, arrivesAt });

/** "arrives 1:05 PM" or "arrival not known". */
export const journeyArrivalLabel = ({ first, second: { arrivesAt } }) =>
  arrivalLabel({ sortsAt: first.sortsAt, arrivesAt });

/** "Change at Bus Stand, Dumka · wait 40 min". */
export const changeLabel = ({ first, second, wait }, placesById, options) => {
  const { alightAt } = stopsOf(first, placesById);
  const { boardAt } = stopsOf(second, placesById);
  const time = duration(wait, options);
  return alightAt.id === boardAt.id
    ? dotted(t('journeys.changeAt', { place: placeLabel(alightAt) }), t('journeys.wait', { time }))
    : dotted(
        t('journeys.changeBetween', { first: placeLabel(alightAt), second: placeName(boardAt) }),
        t('journeys.timeToGetThere', { time })
      );
};

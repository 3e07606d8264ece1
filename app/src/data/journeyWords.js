// A journey with one change, in words.

import { placeKey, stopsOf } from '@local-bus-timetable/rules';

import { arrivalTime, duration } from './timeWords';
import { t } from './translate';
import { dotted, placeLabel, placeName } from './words';

/** "1:05 PM", "1:05 AM next day", or undefined where the last stop is untimed. */
export const journeyArrival = ({ first, second: { arrivesAt } }, now) =>
  arrivalTime({ sortsAt: first.sortsAt, arrivesAt }, now);

/** "Change at Bus Stand, Dumka · wait 40 min". */
export const changeLabel = ({ first, second, wait }, placesById, options) => {
  const { alightAt } = stopsOf(first, placesById);
  const { boardAt } = stopsOf(second, placesById);
  const time = duration(wait, options);
  return placeKey(alightAt) === placeKey(boardAt)
    ? dotted(t('journeys.changeAt', { place: placeLabel(alightAt) }), t('journeys.wait', { time }))
    : dotted(
        t('journeys.changeBetween', { first: placeLabel(alightAt), second: placeName(boardAt) }),
        t('journeys.timeToGetThere', { time })
      );
};

import {
  doubtsOf,
  isDisputed,
  isNameOf,
  isPlaceId,
  isTyped,
  normalizeName,
} from '@local-bus-timetable/rules';

import { cityName, stateName, t } from './translate';

/** Lists separate facts, with dots between that never begin a line. */
export const dotted = (...facts) => facts.filter(Boolean).join('\u00a0· ');

/** Lists separate facts as one sentence for a screen reader. */
export const sentence = (...facts) => `${facts.filter(Boolean).join(', ').replace(/\s·/g, ',')}.`;

export { cityName, stateName };

/** As it was entered, unless it is named for its town. */
export const placeName = (place) => (place.name === place.city ? cityName(place) : place.name);

/** "Dumka", or "Bus Stand, Dumka" for a stop whose name does not say where it is. */
export const placeLabel = (place) => {
  const { name, city } = place;
  // Until the server names it, a stop from a link is only an id.
  if (isPlaceId(name)) return t('bus.unknownStop');
  const saysWhere = !city || normalizeName(name).includes(normalizeName(city));
  return saysWhere ? placeName(place) : `${name}, ${cityName(place)}`;
};

/** As `placeLabel`, but never the same for a city and its stop, or for a place that `namesState`. */
export const placeTitle = (place) => {
  const isStopOfThatName = place.kind === 'stop' && place.name === place.city;
  const label = isStopOfThatName
    ? t('bus.stopOfThatName', { name: placeName(place) })
    : placeLabel(place);
  return place.namesState ? `${label} (${stateName(place.state)})` : label;
};

export const searchTitle = ({ from, to }, isSpoken) => {
  if (!to) return t(isSpoken ? 'bus.allFrom' : 'bus.from', { city: placeTitle(from) });
  const names = { from: placeTitle(from), to: placeTitle(to) };
  return isSpoken ? t('bus.spokenTrip', names) : `${names.from} → ${names.to}`;
};

export const scoreLabel = (score) => (score > 0 ? `+${score}` : String(score).replace('-', '−'));

const statusOf = (route) => {
  if (route.isWaiting) return 'waiting';
  return isDisputed(route) ? 'disputed' : route.status;
};

export const isTrusted = (route) => statusOf(route) === 'verified';

export const statusLabel = (route) => t(`bus.status.${statusOf(route)}`);

/** "2 riders say it no longer runs", for each reason that has open reports. */
export const doubtLabels = (route) =>
  doubtsOf(route).map(([reason, count]) => t(`bus.doubt.${reason}`, { count }));

/** "for “Talasery”", where a typed name was taken for the town that sounds like it. */
export const takenForLabel = ({ search, ...meant }) => {
  const isGuess = (side) =>
    search[side] &&
    isTyped(search[side]) &&
    meant[side]?.kind === 'city' &&
    !isPlaceId(search[side].name) &&
    !isNameOf(search[side].name, meant[side]);
  const typed = ['from', 'to'].filter(isGuess).map((side) => search[side].name);
  return typed.length > 0 && t('results.takenFor', { typed: typed.join(', ') });
};

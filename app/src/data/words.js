import { cityKey, isPlaceId, normalizeName } from '@local-bus-timetable/rules';

import { placeNames, t } from './translate';

/** Lists separate facts, with dots between that never begin a line. */
export const dotted = (...facts) => facts.filter(Boolean).join('\u00a0· ');

/** Lists separate facts as one sentence for a screen reader. */
export const sentence = (...facts) => `${facts.filter(Boolean).join(', ').replace(/\s·/g, ',')}.`;

export const stateName = (state) => placeNames()?.states[state] ?? state;

export const cityName = (place) => placeNames()?.cities[cityKey(place)] ?? place.city;

/** As it was entered, unless it is named for a city that has a name in the language in use. */
export const placeName = (place) =>
  (place.name === place.city && placeNames()?.cities[cityKey(place)]) || place.name;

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
  if (!to) return t('bus.allFrom', { city: placeTitle(from) });
  const names = { from: placeTitle(from), to: placeTitle(to) };
  return isSpoken ? t('bus.spokenTrip', names) : `${names.from} → ${names.to}`;
};

export const operatorLabel = ({ operatorName }) => operatorName ?? t('bus.unnamedOperator');

export const scoreLabel = (score) => (score > 0 ? `+${score}` : String(score).replace('-', '−'));

export const statusLabel = (route) => t(`bus.status.${route.isWaiting ? 'waiting' : route.status}`);

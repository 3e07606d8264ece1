import { isPlaceId, normalizeName } from '@local-bus-timetable/rules';

/** "1 bus", "2,481 buses". */
export const count = (number, noun, plural = noun.endsWith('s') ? `${noun}es` : `${noun}s`) =>
  `${withCommas(number)} ${number === 1 ? noun : plural}`;

/** India's grouping: 1,00,000. */
export const withCommas = (number) => String(number).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');

/** Joins what there is to say with dots between. */
export const dotted = (...phrases) => phrases.filter(Boolean).join(' · ');

/** Joins what there is to say as one sentence for a screen reader. */
export const sentence = (...phrases) =>
  `${phrases.filter(Boolean).join(', ').replaceAll(' ·', ',')}.`;

/** "Dumka", or "Bus Stand, Dumka" for a stop whose name does not say where it is. */
export const placeLabel = ({ name, city }) => {
  // Until the server names it, a stop from a link is only an id.
  if (isPlaceId(name)) return 'Unknown stop';
  return !city || normalizeName(name).includes(normalizeName(city)) ? name : `${name}, ${city}`;
};

export const searchTitle = ({ from, to }, joiner = '→') =>
  to ? `${placeLabel(from)} ${joiner} ${placeLabel(to)}` : `All buses from ${placeLabel(from)}`;

export const operatorLabel = ({ operatorName }) => operatorName ?? 'Local bus';

export const scoreLabel = (score) => (score < 0 ? `−${-score}` : `+${score}`);

const STATUS_LABELS = { verified: 'Verified', pending: 'Unverified', hidden: 'Hidden' };

export const statusLabel = (route) =>
  route.isWaiting ? 'Waiting to upload' : STATUS_LABELS[route.status];

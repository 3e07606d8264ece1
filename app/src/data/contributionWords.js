import { parseTime } from '@local-bus-timetable/rules';

import { clockTime } from './timeWords';
import { t } from './translate';
import { cityName, placeName } from './words';

/** What a write keeps of its route, to be put into words later in whichever language is in use. */
export const subjectOf = (stops, places) => ({
  time: stops[0].time,
  ends: [places[0], places.at(-1)].map(({ name, city, state }) => ({ name, city, state })),
});

/** "Dumka → Deoghar": the cities at a route's ends or, within one city, the stops. */
export const endsText = (places, { spoken } = {}) => {
  const ends = [places[0], places.at(-1)];
  const [from, to] = ends.map(ends[0].city === ends[1].city ? placeName : cityName);
  return spoken ? t('bus.spokenTrip', { from, to }) : `${from} → ${to}`;
};

/** "7:00 AM Dumka → Deoghar". */
export const subjectText = (subject, options) => {
  // Release 1.0 stored the words themselves.
  if (!subject?.ends) return subject;
  return `${clockTime(parseTime(subject.time))} ${endsText(subject.ends, options)}`;
};

export const routeTitle = ({ route, places }, options) =>
  subjectText(subjectOf(route.stops, places), options);

/** The fields of a write about this route. */
export const describeRoute = ({ route, places }) => ({
  routeId: route.id,
  revision: route.revision,
  subject: subjectOf(route.stops, places),
});

/** One of the sentences about a write: `name` is sent, waiting, refused, failed and so on. */
export const writeText = ({ kind, action, routeId }, name, values) =>
  t(`contributions.write.${action ?? (routeId ? kind : 'feedback')}.${name}`, values);

export const reasonLabels = () => t('report.reasons', { returnObjects: true });

const reasonLabel = (reason) => reasonLabels()[reason] ?? reasonLabels().other;

export const reportTitle = ({ routeId, reason }) =>
  routeId ? reasonLabel(reason) : t('report.feedback');

export const quoted = (note) => (note ? `“${note}”` : undefined);

/** Why a route is hidden, in a sentence or two for its author. */
export const whyHidden = ({ hiddenBy, hiddenFor = [] }) => {
  const cause = hiddenFor.find((each) => ['blocked', 'replaced'].includes(each)) ?? hiddenBy;
  const reasons = hiddenFor.filter((each) => each !== cause).map(reasonLabel);
  return [
    t(`contributions.hidden.${cause ?? 'unknown'}`),
    reasons.length > 0 && t('contributions.hiddenFor', { reasons: reasons.join(', ') }),
  ]
    .filter(Boolean)
    .join(' ');
};

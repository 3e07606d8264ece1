import { stopMinute } from '@local-bus-timetable/rules';

import { clockTime } from './timeWords';

/** The cities at a route's two ends or, within one city, the stops. */
export const routeEnds = (places) => {
  const [first, last] = [places[0], places.at(-1)];
  return first.city === last.city ? [first.name, last.name] : [first.city, last.city];
};

/** "7:00 AM Dumka → Deoghar". */
export const routeSubject = (stops, places) =>
  `${clockTime(stopMinute(stops[0]))} ${routeEnds(places).join(' → ')}`;

/** What a write keeps of the route that it is about. */
export const describeRoute = ({ route, places }) => ({
  routeId: route.id,
  subject: routeSubject(route.stops, places),
});

const ACTION_NAMES = { add: 'route', edit: 'change', delete: 'request to delete' };

/** What follows "Your". */
export const writeName = ({ kind, action, routeId }) =>
  ACTION_NAMES[action] ?? (routeId ? kind : 'feedback');

export const REASON_LABELS = {
  wrong_time: 'Wrong time',
  wrong_stop: 'Wrong stop',
  discontinued: 'Bus discontinued',
  duplicate: 'Duplicate',
  other: 'Other',
};

export const reportTitle = ({ routeId, reason }) =>
  routeId ? (REASON_LABELS[reason] ?? REASON_LABELS.other) : 'Feedback';

export const REPORT_STATUS_LABELS = { open: 'Open', resolved: 'Resolved', dismissed: 'Dismissed' };

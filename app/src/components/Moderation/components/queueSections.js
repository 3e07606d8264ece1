import { groupBy, rightTimesOf, withTheirPlaces } from '@local-bus-timetable/rules';

export const SECTIONS = ['hidden', 'reported', 'low', 'feedback', 'settled'];

export const isHiddenByRiders = ({ hiddenBy }) => hiddenBy === 'votes' || hiddenBy === 'reports';

const sectionOf = ({ route, reports }) => {
  if (!route) return 'feedback';
  if (isHiddenByRiders(route)) return 'hidden';
  if (reports.length > 0) return 'reported';
  return route.hiddenBy ? 'settled' : 'low';
};

/** By section, its cases: each a route with its open reports, or one piece of feedback. */
export const queueSections = ({ routes, places, reports }) => {
  const byRoute = groupBy(reports, ({ routeId }) => routeId);
  const cases = withTheirPlaces(routes, places).map((each) => ({
    ...each,
    key: each.route.id,
    reports: byRoute.get(each.route.id) ?? [],
  }));
  const feedback = (byRoute.get(null) ?? []).map((each) => ({ key: each.id, reports: [each] }));
  return groupBy([...cases, ...feedback], sectionOf);
};

/** A route's reports in groups that say the same thing, as { reports, hasTime }. Most said comes first. */
export const claimsOf = (route, reports) => {
  const timed = rightTimesOf(
    route,
    reports.filter(({ isBeforeEdit }) => !isBeforeEdit)
  );
  const others = groupBy(
    reports.filter((report) => !timed.some((group) => group.includes(report))),
    ({ reason, isBeforeEdit }) => `${reason} ${isBeforeEdit}`
  );
  const weightOf = (group) => (group[0].isBeforeEdit ? 0 : group.length);
  return [...timed, ...others.values()]
    .sort((a, b) => weightOf(b) - weightOf(a))
    .map((group) => ({ reports: group, hasTime: timed.includes(group) }));
};

import { withTheirPlaces } from '@local-bus-timetable/rules';

const SECTIONS = ['hiddenByRiders', 'reported', 'lowScore', 'feedback', 'hiddenByModerator'];

const sectionOf = ({ route, reports }) => {
  if (!route) return 'feedback';
  if (['votes', 'reports'].includes(route.hiddenBy)) return 'hiddenByRiders';
  if (reports.length > 0) return 'reported';
  return route.hiddenBy ? 'hiddenByModerator' : 'lowScore';
};

const casesOf = ({ routes, places, reports }) => [
  ...withTheirPlaces(routes, places).map((each) => ({
    ...each,
    key: each.route.id,
    reports: reports.filter(({ routeId }) => routeId === each.route.id),
  })),
  ...reports
    .filter(({ routeId }) => !routeId)
    .map((report) => ({ key: report.id, reports: [report] })),
];

/**
 * Each route once, with its reports, and the feedback, in sections. A case that is among the `shown`
 * items keeps its section and its turn, so that no card moves away while it is being dealt with.
 */
const queueItems = (reply, shown = []) => {
  const before = new Map(shown.map(({ key, section }, index) => [key, { section, index }]));
  const turnOf = ({ key }) => before.get(key)?.index ?? shown.length;
  const cases = casesOf(reply)
    .map((each) => ({
      ...each,
      type: 'case',
      section: before.get(each.key)?.section ?? sectionOf(each),
    }))
    .sort((a, b) => turnOf(a) - turnOf(b));
  return SECTIONS.flatMap((section) => {
    const items = cases.filter((each) => each.section === section);
    return items.length > 0 ? [{ type: 'title', key: section }, ...items] : [];
  });
};

export default queueItems;

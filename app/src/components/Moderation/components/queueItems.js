import { withTheirPlaces } from '../../../state/timetable/timetable';

const SECTIONS = {
  'Hidden by riders': ({ route }) => ['votes', 'reports'].includes(route?.hiddenBy),
  'Open reports': ({ reports }) => reports.length > 0,
  'Low score': ({ route }) => !route.hiddenBy,
  'Hidden by a moderator': () => true,
};

/** Each route once, with its reports, under the first title that fits. Feedback has no route. */
const queueItems = ({ routes, places, reports }) => {
  const cases = [
    ...withTheirPlaces(routes, places).map((held) => ({
      ...held,
      key: held.route.id,
      reports: reports.filter(({ routeId }) => routeId === held.route.id),
    })),
    ...reports
      .filter(({ routeId }) => !routeId)
      .map((report) => ({ key: report.id, reports: [report] })),
  ];
  const titles = Object.keys(SECTIONS);
  const titleOf = (each) => titles.find((title) => SECTIONS[title](each));
  return titles.flatMap((title) => {
    const items = cases.filter((each) => titleOf(each) === title);
    if (items.length === 0) return [];
    return [
      { type: 'title', key: title, title },
      ...items.map((item) => ({ type: 'case', ...item })),
    ];
  });
};

export default queueItems;

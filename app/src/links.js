import { boardParams, searchParams } from '@local-bus-timetable/rules';
import { createURL } from 'expo-linking';

import screenPaths from './screenPaths.json';

export const linking = {
  prefixes: [createURL('/')],
  config: { initialRouteName: 'Home', screens: screenPaths },
};

/** The name and parameters of the screen that shows a search, with the `filters` of its link. */
export const screenFor = ({ from, to, filters }) =>
  to
    ? ['Results', { ...searchParams({ from, to }), ...filters }]
    : ['CityDepartures', { name: from.name, ...boardParams(from), ...filters }];

/** The route form, starting from a search's places. Text that was only typed has no city. */
export const formLink = ({ from, to }) => {
  const fields = (side, place) =>
    Object.entries({
      [side]: place?.name,
      [`${side}City`]: place?.city,
      [`${side}State`]: place?.state,
    });
  const given = [...fields('from', from), ...fields('to', to)].filter(([, value]) => value);
  return ['RouteForm', Object.fromEntries(given)];
};

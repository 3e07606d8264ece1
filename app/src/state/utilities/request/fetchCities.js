import { suggestionsReplySchema } from '@local-bus-timetable/rules';

import callServer from '../network/callServer';

const fetchCities = (q, signal) =>
  callServer(suggestionsReplySchema, { url: '/cities', params: { q }, signal });

export default fetchCities;

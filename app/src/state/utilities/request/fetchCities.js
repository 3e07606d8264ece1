import { suggestionsReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const fetchCities = (q, signal) =>
  callServer(suggestionsReplySchema, { url: '/cities', params: { q }, signal });

export default fetchCities;

import { suggestionsReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const fetchPlaces = (q, signal) =>
  callServer(suggestionsReplySchema, { url: '/places', params: { q }, signal });

export default fetchPlaces;

import { searchReplySchema, searchParams } from '@local-bus-timetable/rules';

import callServer from '../network/callServer';

const fetchSearch = (search, options) =>
  callServer(searchReplySchema, { url: '/routes', params: searchParams(search), ...options });

export default fetchSearch;

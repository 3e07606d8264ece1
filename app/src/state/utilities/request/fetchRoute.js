import { detailReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const fetchRoute = (id) =>
  callServer(detailReplySchema, { url: `/routes/${encodeURIComponent(id)}` });

export default fetchRoute;

import { detailReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const putRoute = (id, data) =>
  callServer(detailReplySchema, { method: 'PUT', url: `/routes/${id}`, data });

export default putRoute;

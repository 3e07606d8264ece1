import { detailReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const postRoute = (id, body) =>
  callServer(detailReplySchema, { method: 'POST', url: '/routes', data: { ...body, id } });

export default postRoute;

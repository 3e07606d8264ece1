import { okReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const postPushToken = (token) =>
  callServer(okReplySchema, { method: 'POST', url: '/push-token', data: { token } });

export default postPushToken;

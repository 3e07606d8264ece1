import { okReplySchema } from '@local-bus-timetable/rules';

import callServer from '../network/callServer';

/** For 'routes', the verdict is 'hide' or 'restore'. For 'reports', 'resolve' or 'dismiss'. */
const postVerdict = (subjects, id, verdict) =>
  callServer(okReplySchema, { method: 'POST', url: `/moderation/${subjects}/${id}/${verdict}` });

export default postVerdict;

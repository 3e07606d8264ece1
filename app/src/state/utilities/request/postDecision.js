import { decisionReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

/** A moderator's decision, at a `path` such as "routes/:id/hide". */
const postDecision = (path, data = {}) =>
  callServer(decisionReplySchema, { method: 'POST', url: `/moderation/${path}`, data });

export default postDecision;

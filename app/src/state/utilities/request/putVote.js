import { detailReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const putVote = (id, data) =>
  callServer(detailReplySchema, { method: 'PUT', url: `/routes/${id}/vote`, data });

export default putVote;

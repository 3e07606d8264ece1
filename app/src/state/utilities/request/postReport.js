import { reportReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const postReport = (id, body) =>
  callServer(reportReplySchema, { method: 'POST', url: '/reports', data: { ...body, id } });

export default postReport;

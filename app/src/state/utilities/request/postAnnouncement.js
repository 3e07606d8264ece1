import { announcementReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const postAnnouncement = (id, body) =>
  callServer(announcementReplySchema, {
    method: 'POST',
    url: '/announcements',
    data: { ...body, id },
  });

export default postAnnouncement;

import { announcementsReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const fetchAnnouncements = (etag) =>
  callServer(announcementsReplySchema, { url: '/announcements', etag });

export default fetchAnnouncements;

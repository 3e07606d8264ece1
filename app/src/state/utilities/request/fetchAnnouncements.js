import { announcementsReplySchema } from '@local-bus-timetable/rules';

import callServer from '../network/callServer';

const fetchAnnouncements = () => callServer(announcementsReplySchema, { url: '/announcements' });

export default fetchAnnouncements;

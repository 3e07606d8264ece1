import { queueReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const fetchQueue = () => callServer(queueReplySchema, { url: '/moderation/queue' });

export default fetchQueue;

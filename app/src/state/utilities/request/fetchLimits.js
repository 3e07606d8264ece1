import { limitsReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const fetchLimits = () => callServer(limitsReplySchema, { url: '/me/limits' });

export default fetchLimits;

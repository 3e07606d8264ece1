import { limitsReplySchema } from '@local-bus-timetable/rules';

import callServer from '../network/callServer';

const fetchLimits = () => callServer(limitsReplySchema, { url: '/me/limits' });

export default fetchLimits;

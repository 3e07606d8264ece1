import { configReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const fetchConfig = () => callServer(configReplySchema, { url: '/config' });

export default fetchConfig;

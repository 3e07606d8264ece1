import { configReplySchema } from '@local-bus-timetable/rules';

import callServer from '../network/callServer';

const fetchConfig = () => callServer(configReplySchema, { url: '/config' });

export default fetchConfig;

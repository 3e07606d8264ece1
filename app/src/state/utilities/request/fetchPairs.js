import { pairsReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const fetchPairs = () => callServer(pairsReplySchema, { url: '/moderation/spellings' });

export default fetchPairs;

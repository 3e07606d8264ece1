import { blocksReplySchema } from '@local-bus-timetable/rules';

import callServer from '../network/callServer';

const fetchBlocks = () => callServer(blocksReplySchema, { url: '/moderation/blocks' });

export default fetchBlocks;

import { blocksReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const fetchBlocks = () => callServer(blocksReplySchema, { url: '/moderation/blocks' });

export default fetchBlocks;

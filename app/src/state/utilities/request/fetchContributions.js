import { contributionsReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const fetchContributions = () => callServer(contributionsReplySchema, { url: '/me/contributions' });

export default fetchContributions;

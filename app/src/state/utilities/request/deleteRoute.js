import { okReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

const deleteRoute = (id) => callServer(okReplySchema, { method: 'DELETE', url: `/routes/${id}` });

export default deleteRoute;

import { nameChangeReplySchema } from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

/** With `isPreview`, it only asks what the change would do. */
const postNameChange = ({ from, to, isMerge }, { isPreview } = {}) =>
  callServer(nameChangeReplySchema, {
    method: 'POST',
    url: isPreview ? '/moderation/names/preview' : '/moderation/names',
    data: { from, to, isMerge },
  });

export default postNameChange;

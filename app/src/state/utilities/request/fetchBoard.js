import { boardReplySchema } from '@local-bus-timetable/rules';

import callServer from '../network/callServer';

// A name of dots alone would be read as a step up the path. The server ignores the hyphen.
const boardUrl = ({ name }) =>
  `/cities/${encodeURIComponent(name.replace(/^\.+$/, '-'))}/departures`;

/** A small board whole; of a large one, the departures that follow `at` and a list of its parts. */
export const fetchBoardStart = (city, at, options) =>
  callServer(boardReplySchema, {
    url: boardUrl(city),
    params: { state: city.state, at },
    ...options,
  });

export const fetchBoardPart = (city, part, options) =>
  callServer({
    url: boardUrl(city),
    params: { state: city.state, part },
    ...options,
  });

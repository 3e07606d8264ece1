import {
  boardParams,
  boardReplySchema,
  searchParams,
  searchReplySchema,
} from '@local-bus-timetable/rules';

import callServer from '@/state/utilities/network/callServer';

// A name of dots alone would be read as a step up the path. The server ignores the hyphen.
const boardUrl = ({ name }) =>
  `/cities/${encodeURIComponent(name.replace(/^\.+$/, '-'))}/departures`;

/** The list of a search, of its journeys or of a board. `query` is { startAt, since? } or { cursor }. */
const fetchList = (search, query) => {
  const [schema, url, params] = search.to
    ? [searchReplySchema, `/${search.kind ?? 'routes'}`, searchParams(search)]
    : [boardReplySchema, boardUrl(search.from), boardParams(search.from)];
  const etag = query.since && `W/"${query.since}"`;
  return callServer(schema, { url, params: { ...params, ...query }, etag });
};

export default fetchList;

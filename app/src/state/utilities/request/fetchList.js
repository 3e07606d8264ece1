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

/** A board that takes more to download could not be stored, so its stands are sent in its place. */
const MAX_BOARD_BYTES = 2_000_000;

const boardCall = ({ from, kind }) => ({
  url: boardUrl(from),
  params:
    from.kind === 'stop'
      ? { stand: from.id }
      : { ...boardParams(from), maxBytes: kind === 'allStands' ? undefined : MAX_BOARD_BYTES },
});

const tripCall = (query) => ({ url: `/${query.kind ?? 'routes'}`, params: searchParams(query) });

/** A `part` of a query's list: { startAt, since? } or { cursor }. */
const fetchList = (query, part) => {
  const { url, params } = (query.to ? tripCall : boardCall)(query);
  return callServer(query.to ? searchReplySchema : boardReplySchema, {
    url,
    params: { ...params, spellings: true, ...part },
    etag: part.since && `W/"${part.since}"`,
  });
};

export default fetchList;

import * as rules from '@local-bus-timetable/rules';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

const REPLY_SCHEMAS = [
  [/^GET \/(routes|journeys)\?/, rules.searchReplySchema],
  [/^GET \/cities\//, rules.boardReplySchema],
  [/^(GET|POST|PUT) \/routes/, rules.detailReplySchema],
  [/^POST \/reports/, rules.reportReplySchema],
  [/^GET \/me\/contributions/, rules.contributionsReplySchema],
  [/^GET \/me\/limits/, rules.limitsReplySchema],
  [/^GET \/moderation\/queue/, rules.queueReplySchema],
  [/^GET \/moderation\/blocks/, rules.blocksReplySchema],
  [/^POST \/moderation\/(routes|reports|blocks|spellings)/, rules.decisionReplySchema],
  [/^POST \/moderation\/names/, rules.nameChangeReplySchema],
  [/^GET \/moderation\/spellings/, rules.pairsReplySchema],
  [/^GET \/announcements/, rules.announcementsReplySchema],
  [/^POST \/announcements/, rules.announcementReplySchema],
  [/^GET \/config/, rules.configReplySchema],
  [/^(POST|DELETE) |^GET \/health/, rules.okReplySchema],
];

const installIds = new Set();

export const assertNoInstallId = (text) => {
  const ids = text.match(/[\da-f]{8}-[\da-f-]{27}/g) ?? [];
  assert.ok(!ids.some((id) => installIds.has(id)), 'an install ID got out');
};

/**
 * One install of the app, over `send({ method, url, headers, body })`. Every reply is held to its
 * schema, with no field to spare, and searched for install IDs.
 */
export const createInstall = (send, id = randomUUID()) => {
  installIds.add(id);

  const call = async (method, url, json, headers) => {
    const { status, text, ...rest } = await send({
      method,
      url,
      headers: { 'x-install-id': id, 'content-type': 'application/json', ...headers },
      body: JSON.stringify(json),
    });
    assertNoInstallId(text);
    const body = text ? JSON.parse(text) : undefined;
    const [, success] = REPLY_SCHEMAS.find(([pattern]) => pattern.test(`${method} ${url}`)) ?? [];
    const schema = status >= 400 ? rules.errorReplySchema : success;
    if (body && schema) assert.deepEqual(schema.parse(body), body);
    return { status, ...rest, ...body };
  };

  const get = (url, query, headers) =>
    call('GET', query ? `${url}?${new URLSearchParams(query)}` : url, undefined, headers);

  return {
    id,
    call,
    get,
    post: (url, body) => call('POST', url, body),
    search: (from, to, query, headers) => get('/routes', { from, to, ...query }, headers),
    board: (city, query, headers) =>
      get(`/cities/${encodeURIComponent(city)}/departures`, query, headers),
    open: (route) => get(`/routes/${route.id}`),
    add: (route) => call('POST', '/routes', route),
    edit: (route) => call('PUT', `/routes/${route.id}`, route),
    remove: (route) => call('DELETE', `/routes/${route.id}`),
    vote: (route, value, revision) => call('PUT', `/routes/${route.id}/vote`, { value, revision }),
    report: (route, fields) =>
      call('POST', '/reports', { routeId: route.id, reason: 'wrong_time', ...fields }),
  };
};

/** How many replies had each status. */
export const statusCounts = (replies) =>
  replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

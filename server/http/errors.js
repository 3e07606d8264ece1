// Every failure leaves the server as { error: { code, message, field?, problem? } }.

import { LIMITS } from '@local-bus-timetable/rules';
import { STATUS_CODES } from 'node:http';

import { DAMAGE_CODES } from '../database/health.js';
import { describeError } from '../log.js';
import { Refusal, refusalOfIssues, unavailable } from '../refusal.js';

const OUTAGE_CODES =
  /^(SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)|08|25006|25P03|53|55P03|57)/;
const OUTAGE_MESSAGES =
  /^(Connection terminated|Query read timeout|timeout exceeded)|not queryable/;

const isOutage = ({ code = '', message }) =>
  OUTAGE_CODES.test(code) || DAMAGE_CODES.test(code) || OUTAGE_MESSAGES.test(message);

const unreadable = (status) => new Refusal(status, 'bad_request', "This request can't be read.");

const errorBody = ({ code, message, field, problem }) => ({
  error: { code, message, field, problem },
});

export const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: refusalOfIssues(error) } : { value: data };
  };

const refusalOf = (error, request, log) => {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    return new Refusal(413, 'too_large', `Send at most ${LIMITS.bodyBytes / 1024} kB.`, 'body');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) return unreadable(error.statusCode);

  // The route's pattern, since the address itself says what a rider searched for.
  const call = `${request.method} ${request.routeOptions.url}`;
  if (isOutage(error)) {
    log(`${call}: the database is unavailable: ${describeError(error)}`);
    return unavailable();
  }
  log(`${call}: ${error.stack}`);
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again soon.');
};

export const errorHandler = (log) => (error, request, reply) => {
  const refusal = refusalOf(error, request, log);
  reply.removeHeader('etag').removeHeader('content-encoding').header('cache-control', 'no-store');
  if (refusal.retryAfter) reply.header('retry-after', refusal.retryAfter);
  return reply.code(refusal.status).type('application/json').send(errorBody(refusal));
};

const STATUS_OF_CLIENT_ERROR = { ERR_HTTP_REQUEST_TIMEOUT: 408, HPE_HEADER_OVERFLOW: 431 };

/** For a request that is too slow, too long or not HTTP, and so never reaches a route. */
export const clientErrorHandler = (error, socket) => {
  const status = STATUS_OF_CLIENT_ERROR[error.code] ?? 400;
  const body = JSON.stringify(errorBody(unreadable(status)));
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
};

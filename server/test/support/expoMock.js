// Expo's push service on loopback, after its documentation and the SDK's source.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

export const pushError = (error) => ({ status: 'error', message: error, details: { error } });

export const tokenOf = (name) => `ExponentPushToken[${name}]`;

/**
 * A test sets `failure(path, body)` to answer a request with [status, errors] or "drop", and
 * `ticket(token)` or `receipt(token)` to give an error. A null receipt is not ready yet.
 */
export const startExpoMock = async () => {
  const mock = {};
  const tokensByTicket = new Map();
  mock.reset = () =>
    Object.assign(mock, {
      accepted: [],
      batchSizes: [],
      failure: () => undefined,
      ticket: () => undefined,
      receipt: () => undefined,
    });

  const ticketFor = (message) => {
    if (Buffer.byteLength(JSON.stringify(message)) > 4096) return pushError('MessageTooBig');
    const error = mock.ticket(message.to);
    if (error) return error;
    const id = randomUUID();
    tokensByTicket.set(id, message.to);
    mock.accepted.push(message);
    return { status: 'ok', id };
  };

  const receiptsFor = (ids) =>
    Object.fromEntries(
      ids
        .map((id) => [id, mock.receipt(tokensByTicket.get(id))])
        .filter(([, receipt]) => receipt !== null)
        .map(([id, receipt]) => [id, receipt ?? { status: 'ok' }])
    );

  const respond = async (request, response) => {
    const bytes = await buffer(request);
    const body = JSON.parse(request.headers['content-encoding'] ? gunzipSync(bytes) : bytes);
    const isSend = request.url.endsWith('/send');
    if (isSend) mock.batchSizes.push(body.length);
    const failure = await mock.failure(request.url, body);
    if (failure === 'drop') return response.destroy();
    const [status, errors] = failure ?? [200];
    const data = failure ? undefined : isSend ? body.map(ticketFor) : receiptsFor(body.ids);
    return response.writeHead(status).end(JSON.stringify({ data, errors }));
  };

  const server = createServer((request, response) =>
    respond(request, response).catch(() => response.destroy())
  );
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  mock.url = `http://127.0.0.1:${server.address().port}`;
  mock.close = () => server.close().closeAllConnections();
  return mock.reset();
};

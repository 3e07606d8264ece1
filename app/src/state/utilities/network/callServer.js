import { errorReplySchema } from '@local-bus-timetable/rules';
import axios from 'axios';

import { expectServerDate } from '@/state/utilities/clock';
import { currentInstallId } from '@/state/utilities/storage/install';

import { expectAnswer } from './connection';
import { Refusal, Unreachable } from './errors';
import serverAddress from './serverAddress';

export const DEADLINE_MS = 10_000;

// axios's own timeout only watches for silence, so a trickle of bytes could go on for ever.
const send = async ({ etag, signal, ...request }) => {
  const deadline = new AbortController();
  const abort = () => deadline.abort();
  const timer = setTimeout(abort, DEADLINE_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    return await axios.request({
      ...request,
      baseURL: serverAddress(),
      headers: {
        'X-Install-Id': currentInstallId(),
        // The system's cache would keep a second list of searches, which the rider can't clear.
        'Cache-Control': 'no-store',
        ...(etag && { 'If-None-Match': etag }),
      },
      signal: deadline.signal,
      validateStatus: null,
    });
  } catch {
    throw new Unreachable();
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
};

/**
 * Makes one request, given as for axios, with an optional `etag`. Resolves to { reply, etag } once
 * the reply fits `schema`, or to { isUnchanged }. Rejects with a Refusal or an Unreachable.
 */
const callServer = async (schema, request) => {
  const [noteAnswer, noteDate] = [expectAnswer(), expectServerDate(DEADLINE_MS)];
  const { status, data, headers } = await send(request);
  const noteServerAnswered = () => {
    noteAnswer();
    noteDate(headers.date);
  };
  if (status === 304 && request.etag) {
    noteServerAnswered();
    return { isUnchanged: true };
  }

  const parsed = (status < 300 ? schema : errorReplySchema).safeParse(data);
  // A Wi-Fi login page, say.
  if (!parsed.success) throw new Unreachable(status >= 500 ? status : undefined);
  noteServerAnswered();
  if (status < 300) return { reply: parsed.data, etag: headers.etag };

  const { error } = parsed.data;
  throw status >= 500 || error.code === 'busy'
    ? new Unreachable(status)
    : new Refusal(status, error);
};

export default callServer;

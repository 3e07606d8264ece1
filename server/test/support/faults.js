import { setTimeout as sleep } from 'node:timers/promises';

const ERRORS = {
  409: { code: 'conflict', message: 'This route has changed.' },
  429: { code: 'daily_limit', message: "You have reached today's limit. Try again tomorrow." },
  500: { code: 'server_error', message: 'Something went wrong on our side. Try again soon.' },
};

const LOGIN_PAGE = '<!doctype html><title>Wi-Fi</title><h1>Sign in to this network</h1>';

const answer = (statusCode, type, text) => ({
  statusCode,
  headers: { 'content-type': type, 'access-control-allow-origin': '*' },
  rawPayload: Buffer.from(text),
});

export const jsonAnswer = (status, body) =>
  answer(status, 'application/json', JSON.stringify(body));

/** What a bad network or a bad day does to calls. */
export const createFaults = () => {
  let faults = [];
  let held = [];

  // Each takes the real call, and gives the answer, or null to cut the connection.
  const kinds = {
    delay: (call, { ms }) => sleep(ms, null, { ref: false }).then(call),
    hold: (call) => new Promise((resolve) => held.push(resolve)).then(call),
    dropRequest: async () => null,
    dropReply: (call) => call().then(() => null),
    status: async (call, { status, code }) => {
      const error = ERRORS[status] ?? ERRORS[500];
      return jsonAnswer(status, { error: { ...error, code: code ?? error.code } });
    },
    html: async () => answer(200, 'text/html', LOGIN_PAGE),
  };

  return {
    replace: (list) => {
      const unknown = list.find(({ kind }) => !kinds[kind]);
      if (unknown) throw new Error(`There is no fault of the kind "${unknown.kind}".`);
      faults = list.map((fault) => ({ times: Infinity, ...fault }));
    },

    /** The first fault that fits the request, if any. A browser's preflight is not a call. */
    take: (request) => {
      const fault = faults.find(
        ({ method, path = '', times }) =>
          times > 0 &&
          (method ? method.toUpperCase() === request.method : request.method !== 'OPTIONS') &&
          new RegExp(path).test(request.url)
      );
      if (fault) fault.times -= 1;
      return fault;
    },

    apply: (fault, call) => kinds[fault.kind](call, fault),

    release: () => {
      held.forEach((resolve) => resolve());
      held = [];
    },
  };
};

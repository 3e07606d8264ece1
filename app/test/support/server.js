import axios from 'axios';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

const STAND_IN = path.join(__dirname, '../../../server/test/support/standInProcess.js');

let standIn;

const request = async (config) =>
  (await axios.request({ baseURL: process.env.EXPO_PUBLIC_SERVER_URL, proxy: false, ...config }))
    .data;

const control = (name, data = {}) => request({ method: 'POST', url: `/stand-in/${name}`, data });

const decide = async (path, body = {}) => {
  const installId = randomUUID();
  await control('moderator', { installId });
  return server.call('POST', `/moderation/${path}`, body, installId);
};

/** The real server, behind the layer that makes calls go wrong. */
export const server = {
  start: async () => {
    standIn = spawn(process.execPath, [STAND_IN], { stdio: ['pipe', 'pipe', 'inherit'] });
    process.env.EXPO_PUBLIC_SERVER_URL = String(await once(standIn.stdout, 'data')).trim();
  },
  stop: async () => {
    standIn.stdin.end();
    await once(standIn, 'exit');
  },
  control,
  /** Stores buses made by `bus`, and gives their ids. */
  seed: async (...routes) => (await control('seed', { routes })).ids,
  fail: (...faults) => control('faults', { faults }),
  mend: () => control('faults', { faults: [] }),
  release: () => control('release'),
  log: () => request({ url: '/stand-in/log' }),
  /** A call from another phone: a new one, unless an install is named. */
  call: (method, url, data, installId = randomUUID()) =>
    request({ method, url, data, headers: { 'X-Install-Id': installId } }),
  hide: (id) => decide(`routes/${id}/hide`),
  changeName: (change) => decide('names', change),
  partTowns: (town, spelling) => decide('spellings/part', { town, spelling }),
  blockSender: async (report) => (await decide(`reports/${report.id}/block`)).block,
  liftBlock: ({ id }) => decide(`blocks/${id}/lift`),
};

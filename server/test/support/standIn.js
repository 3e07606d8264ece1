// The real server on an in-memory database, behind a thin layer that makes calls go wrong.
// Tests steer it with the methods of `controls`, or over HTTP at /stand-in/<name>.

import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { createFaults, jsonAnswer } from './faults.js';
import { setAppVersions } from '../../community/appVersions.js';
import { addModerator } from '../../community/moderators.js';
import { openDatabase } from '../../database/open.js';
import { buildApp } from '../../http/app.js';
import { seedRoutes } from '../../timetable/seed.js';

/** All that a reset replaces. */
const createWorld = async () => {
  const world = { faults: createFaults(), log: [], calls: [], clockOffset: 0, isOver: false };
  world.db = await openDatabase(':memory:');
  world.clock = () => Date.now() + world.clockOffset;
  world.app = await buildApp({ db: world.db, clock: world.clock });
  return world;
};

const endWorld = async (world) => {
  world.isOver = true;
  world.faults.release();
  // Closing waits only for calls that came through a socket.
  await Promise.allSettled(world.calls);
  await world.app.close();
  await world.db.destroy();
};

const forward = async (world, request, payload) => {
  const { method, url } = request;
  const { 'transfer-encoding': chunked, ...headers } = request.headers;
  const fault = world.faults.take(request);
  const installId = headers['x-install-id'] ?? null;
  const entry = { method, url, installId, status: null, fault: fault?.kind ?? null };
  world.log.push(entry);

  const call = async () => {
    if (world.isOver) return null;
    world.calls.push(world.app.inject({ method, url, headers, payload }));
    const answer = await world.calls.at(-1);
    entry.status = answer.statusCode;
    return answer;
  };
  const answer = await (fault ? world.faults.apply(fault, call) : call());
  entry.status ??= answer?.statusCode ?? null;
  return answer;
};

export const startStandIn = async () => {
  let world = await createWorld();

  const controls = {
    reset: async () => {
      const old = world;
      world = await createWorld();
      await endWorld(old);
    },
    faults: ({ faults }) => world.faults.replace(faults),
    release: () => world.faults.release(),
    log: () => world.log,
    /** The clock runs on from there. */
    clock: ({ now }) => {
      world.clockOffset = now - Date.now();
    },
    /** Tests set the phone's clock freely, so replies have no `Date` until this gives them one. */
    date: ({ now }) => {
      world.dateOffset = now - Date.now();
    },
    seed: async ({ routes }) => ({ ids: await seedRoutes(world, routes) }),
    moderator: async ({ installId }) => {
      await addModerator(world.db, installId.toLowerCase());
    },
    versions: async ({ min, latest }) => {
      await setAppVersions(world.db, { minVersion: min, latestVersion: latest });
    },
  };

  const control = async (name, payload) => {
    try {
      const result = await controls[name](JSON.parse(payload.toString() || '{}'));
      return jsonAnswer(200, result ?? { ok: true });
    } catch ({ message }) {
      return jsonAnswer(400, { error: { code: 'stand_in', message } });
    }
  };

  const respond = async (request, response) => {
    const payload = await buffer(request);
    const [, name] = request.url.match(/^\/stand-in\/(\w+)/) ?? [];
    const answer = await (name ? control(name, payload) : forward(world, request, payload));
    if (!answer) return response.destroy();
    // A browser silently repeats a call that fails on a reused connection, which would hide a fault.
    const { 'transfer-encoding': chunked, date, ...headers } = answer.headers;
    response.sendDate = false;
    if (world.dateOffset !== undefined) {
      headers.date = new Date(Date.now() + world.dateOffset).toUTCString();
    }
    response.writeHead(answer.statusCode, { ...headers, connection: 'close' });
    return response.end(answer.rawPayload);
  };

  const server = createServer((request, response) =>
    respond(request, response).catch(() => response.destroy())
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    ...controls,
    url: `http://127.0.0.1:${server.address().port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await endWorld(world);
    },
  };
};

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { createInstall } from './client.js';
import { atEnd } from './database.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

// No test may reach Expo. Fetch refuses port 1 outright, so a test that forgets its mock sends nothing.
const SETTINGS = { HOST: '127.0.0.1', PORT: '0', EXPO_BASE_URL: 'http://127.0.0.1:1' };

/** `wrapper` is a command line that ends by running the rest of its arguments. */
export const startCommand = (args, settings, { cli = CLI, wrapper = [] } = {}) => {
  const env = { PATH: process.env.PATH, ...SETTINGS, ...settings };
  const [program, ...rest] = [...wrapper, process.execPath, cli, ...args];
  const child = spawn(program, rest, { env });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  }
  return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
};

/** Runs a command to its end: { code, stdout, stderr }. */
export const runCommand = (args, settings, options) => startCommand(args, settings, options).ended;

export const until = async (check) => {
  const deadline = Date.now() + 120_000;
  while (!(await check())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${check}`);
    await sleep(20);
  }
};

export const sendTo =
  (address) =>
  async ({ url, ...request }) => {
    const response = await fetch(address + url, request);
    const headers = Object.fromEntries(response.headers);
    return { status: response.status, headers, text: await response.text() };
  };

/** The server as an operator runs it, in a process of its own. */
export const startServer = async (t, settings, { command = 'serve', ...options } = {}) => {
  const { child, output, ended } = startCommand([command], settings, options);
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  atEnd(t, () => stop('SIGKILL'));
  await until(() => output.stdout.includes('\n') || child.exitCode !== null);
  const [address] = output.stdout.match(/http:\S+/) ?? [];
  if (!address) throw new Error(`The server didn't start: ${(await ended).stderr}`);
  const install = (id) => createInstall(sendTo(address), id);
  return { address, output, stop, install, rider: install() };
};

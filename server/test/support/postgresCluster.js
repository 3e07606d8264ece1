import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** Debian keeps these programs off the PATH. */
const programPath = (name) => {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  return versions.length > 0 ? join(DEBIAN_FOLDER, `${Math.max(...versions)}`, 'bin', name) : name;
};

/** PostgreSQL refuses to run as root. */
const owner = () => {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
};

const freePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

/** Starts a PostgreSQL that goes when this process does, and gives its address. */
export const startCluster = async ({ fsync }) => {
  const { uid, gid } = owner();
  const folder = mkdtempSync(join(tmpdir(), 'timetable-postgres-'));
  chownSync(folder, uid, gid);
  const data = join(folder, 'data');
  const run = (name, ...args) =>
    execFileSync(programPath(name), ['--pgdata', data, ...args], { uid, gid, cwd: folder });
  process.on('exit', () => {
    if (existsSync(join(data, 'postmaster.pid'))) run('pg_ctl', 'stop', '--mode=immediate');
    rmSync(folder, { recursive: true, force: true });
  });

  ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => process.exit(1)));

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c fsync=${fsync}`;
  run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync'
  );
  run('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'), '--options', options);
  return `postgres://postgres@127.0.0.1:${port}/postgres`;
};

import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

export const POSTGRES_PROGRAMS = ['initdb', 'pg_ctl', 'pg_dump', 'pg_restore'];
/** Debian and Ubuntu install the server programs here, outside PATH. */
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

export function findPostgresProgram(name) {
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  const directories = [
    ...versions.sort((left, right) => right - left).map((version) => join(DEBIAN_DIRECTORY, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ];
  return directories.map((directory) => join(directory, name)).find((path) => existsSync(path));
}

/** PostgreSQL refuses to run as root. */
function findClusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: readId('-u'), gid: readId('-g') };
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Starts a PostgreSQL cluster in a temporary directory, which a test may stop without affecting other tests. */
export async function startPostgresCluster() {
  const owner = findClusterOwner();
  const directory = await mkdtemp(join(tmpdir(), 'standbook-cluster-'));
  if (owner) await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();
  const options = { ...owner, cwd: directory, env: { PATH: process.env.PATH, PGDATA: 'data', LC_ALL: 'C' } };
  const runProgram = (name, ...programArguments) =>
    promisify(execFile)(findPostgresProgram(name), programArguments, options);
  const serverOptions = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;

  const cluster = {
    getDatabaseUrl: (name) => `postgres://postgres@127.0.0.1:${port}/${name}`,
    /** Relative paths in the arguments are inside the temporary directory. */
    runProgram,
    start: () => runProgram('pg_ctl', 'start', '--wait', '--log=server.log', '-o', serverOptions),
    stop: (mode) => runProgram('pg_ctl', 'stop', '--wait', `--mode=${mode}`),
    async remove() {
      if (existsSync(join(directory, 'data/postmaster.pid'))) await cluster.stop('immediate');
      await rm(directory, { recursive: true });
    },
  };
  try {
    await runProgram('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
    await cluster.start();
    return cluster;
  } catch (error) {
    await cluster.remove();
    throw error;
  }
}

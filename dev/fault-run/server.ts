import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, openSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from '../scripts/paths';
import { findFreePort, runCommand, runSql, stopProcess } from './processes';

const POLL_INTERVAL_MS = 100;
// With --preload, a killed worker is replaced without importing Django again.
const GUNICORN_ARGUMENTS =
  '-m gunicorn config.wsgi --workers 3 --preload --no-control-socket';

export const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, 'build/fault-run.log');

/** gunicorn with production settings, on a database, Redis and media directory of its own. */
export interface Server {
  socketPath: string;
  databaseUrl: string;
  startServer: (companyFile: object) => Promise<void>;
  listWorkerPids: () => Promise<number[]>;
  startRedis: () => Promise<void>;
  stopRedis: () => Promise<void>;
  /** Runs a management command with `input` as its JSON file, and returns the lines it prints. */
  runFileCommand: (name: string, input: object) => Promise<string[]>;
  /** Stops the processes, and deletes the database and the photos. */
  removeServer: () => Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function buildEnvironment(
  addresses: Record<'DATABASE_URL' | 'REDIS_URL' | 'MEDIA_ROOT', string>,
): Promise<NodeJS.ProcessEnv> {
  const [modelDirectory] = await runCommand(PYTHON_PATH, [
    '-c',
    'from config.settings import development; print(development.FACE_MODEL_DIRECTORY)',
  ]);
  return {
    ...process.env,
    ...addresses,
    SECRET_KEY: randomBytes(32).toString('hex'),
    DATA_ENCRYPTION_KEYS: `${randomBytes(32).toString('base64url')}=`,
    ALLOWED_HOSTS: '127.0.0.1',
    FACE_MODEL_DIRECTORY: modelDirectory,
  };
}

export async function createServer(): Promise<Server> {
  const directory = await mkdtemp(path.join(tmpdir(), 'crewmark-faults-'));
  const socketPath = path.join(directory, 'gunicorn.sock');
  const mediaRoot = path.join(directory, 'media');
  const databaseName = `crewmark_faults_${process.pid}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const redisPort = await findFreePort();
  const env = await buildEnvironment({
    DATABASE_URL: databaseUrl,
    REDIS_URL: `redis://127.0.0.1:${redisPort}/0`,
    MEDIA_ROOT: mediaRoot,
  });
  await mkdir(mediaRoot);
  await mkdir(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const logFile = openSync(SERVER_LOG_PATH, 'w');
  let gunicorn: ChildProcess | undefined;
  let redis: ChildProcess | undefined;

  async function startProcess(
    command: string,
    commandArguments: string[],
  ): Promise<ChildProcess> {
    const child = spawn(command, commandArguments, {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', logFile, logFile],
      env,
    });
    await once(child, 'spawn');
    return child;
  }

  async function startRedis(): Promise<void> {
    const address = ['--bind', '127.0.0.1', '--port', String(redisPort)];
    redis = await startProcess('redis-server', [...address, '--save', '']);
  }

  async function runFileCommand(
    name: string,
    input: object,
  ): Promise<string[]> {
    const filePath = path.join(directory, `${name}.json`);
    await writeFile(filePath, JSON.stringify(input));
    return runCommand(PYTHON_PATH, ['manage.py', name, filePath], env);
  }

  return {
    socketPath,
    databaseUrl,
    async startServer(companyFile) {
      await startRedis();
      await runCommand(PYTHON_PATH, ['manage.py', 'prepare_database'], env);
      await runFileCommand('load_company', companyFile);
      gunicorn = await startProcess(PYTHON_PATH, [
        ...GUNICORN_ARGUMENTS.split(' '),
        `--bind=unix:${socketPath}`,
      ]);
      while (gunicorn.exitCode === null && !existsSync(socketPath)) {
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async listWorkerPids() {
      const lines = await runCommand('pgrep', ['-P', String(gunicorn?.pid)]);
      return lines.map(Number);
    },
    startRedis,
    stopRedis: () => stopProcess(redis, 'SIGKILL'),
    runFileCommand,
    async removeServer() {
      await stopProcess(gunicorn, 'SIGTERM');
      await stopProcess(redis, 'SIGKILL');
      await rm(directory, { recursive: true });
      await runSql(
        buildDatabaseUrl('postgres'),
        `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
      );
    },
  };
}

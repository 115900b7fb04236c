import { type ChildProcess, execFile } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from '../scripts/paths';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs a command in `server/`, and returns the lines of its standard output. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  env = process.env,
): Promise<string[]> {
  const { stdout } = await promisify(execFile)(command, commandArguments, {
    cwd: SERVER_DIRECTORY,
    maxBuffer: MAX_OUTPUT_BYTES,
    env,
  });
  return stdout.split('\n').filter(Boolean);
}

export function runSql(databaseUrl: string, sql: string): Promise<string[]> {
  return runCommand('psql', ['--no-psqlrc', '--command', sql, databaseUrl]);
}

export async function stopProcess(
  child: ChildProcess | undefined,
  signal: NodeJS.Signals,
): Promise<void> {
  if (child?.kill(signal)) {
    await once(child, 'exit');
  }
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

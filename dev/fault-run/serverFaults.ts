import { setTimeout as sleep } from 'node:timers/promises';

import type { FaultInjector, Faults } from './faultInjector';
import { runSql } from './processes';
import type { Server } from './server';

const FAULT_INTERVAL_MS = 1000;
const REDIS_OUTAGE_MS = 2000;

export const SERVER_FAULTS: Faults<Server> = {
  async 'worker killed'(server) {
    const [workerPid] = await server.listWorkerPids();
    if (!workerPid) {
      throw new Error('gunicorn has no worker');
    }
    process.kill(workerPid, 'SIGKILL');
  },
  async 'Redis killed and restarted'(server) {
    await server.stopRedis();
    await sleep(REDIS_OUTAGE_MS);
    await server.startRedis();
  },
  async 'database connections cut'(server) {
    await runSql(
      server.databaseUrl,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    );
  },
};

/** Resolves after `signal` is aborted, once the fault in progress has ended. */
export async function injectServerFaults(
  server: Server,
  faultInjector: FaultInjector<Server>,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await faultInjector.injectFault(server);
    await sleep(FAULT_INTERVAL_MS);
  }
}

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { MINUTE_MS } from '../../src/domain/time';
import { checkPhone } from './checkPhone';
import { buildCompanyFile, COMPANY } from './company';
import { createFaultInjector } from './faultInjector';
import { NETWORK_FAULTS } from './networkFaults';
import { PHONE_FAULTS } from './phoneFaults';
import { buildPlan, type PlannedPunch } from './plan';
import { startProxy } from './proxy';
import { createRandom } from './random';
import { type Sender, sendPunches, signInSender } from './sender';
import { createServer, type Server, SERVER_LOG_PATH } from './server';
import { injectServerFaults, SERVER_FAULTS } from './serverFaults';

const TIMEOUT_MINUTES = 6;
const MAX_PRINTED_FAILURE_COUNT = 20;

const { seed } = parseArgs({
  options: { seed: { type: 'string', default: '1' } },
}).values;
const plan = buildPlan(createRandom(seed));
const injectors = {
  network: createFaultInjector(NETWORK_FAULTS, createRandom(`${seed} network`)),
  phone: createFaultInjector(PHONE_FAULTS, createRandom(`${seed} phone`)),
  server: createFaultInjector(SERVER_FAULTS, createRandom(`${seed} server`)),
};
const stopReason = Promise.race([
  sleep(TIMEOUT_MINUTES * MINUTE_MS, `timeoutMinutes=${TIMEOUT_MINUTES}`),
  // The listeners stay, because npm repeats a signal and that must not interrupt the cleanup.
  new Promise<string>(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  ),
]);

async function rejectWhenStopped(): Promise<never> {
  throw new Error(`The run was stopped by ${await stopReason}`);
}

function listPunches({ username }: Sender): PlannedPunch[] {
  return plan.punches.filter(punch => punch.actorUsername === username);
}

function signInSenders(apiUrl: string, password: string): Promise<Sender[]> {
  const usernames = new Set(plan.punches.map(punch => punch.actorUsername));
  return Promise.all(
    [...usernames].map(username =>
      signInSender(apiUrl, { companyCode: COMPANY.code, username, password }),
    ),
  );
}

async function sendAllPunches(
  server: Server,
  senders: Sender[],
): Promise<void> {
  const controller = new AbortController();
  const faults = injectServerFaults(
    server,
    injectors.server,
    controller.signal,
  );
  const deliveries = senders.map(sender =>
    sendPunches(
      sender,
      listPunches(sender),
      injectors.phone,
      createRandom(`${seed} ${sender.username}`),
    ),
  );
  try {
    await Promise.race([Promise.all(deliveries), faults, rejectWhenStopped()]);
  } finally {
    controller.abort();
    await faults;
  }
}

/** Returns one message per failed check. */
async function runFaults(server: Server): Promise<string[]> {
  const password = randomUUID();
  await server.startServer(buildCompanyFile(password));
  const proxy = await startProxy(
    server.socketPath,
    createRandom(`${seed} proxy`),
  );
  const senders = await signInSenders(proxy.url, password);
  console.log(
    `Sending ${plan.punches.length} punches from ${senders.length} phones, seed=${seed}`,
  );
  proxy.startFaults(injectors.network);
  await sendAllPunches(server, senders);
  await proxy.waitUntilIdle();

  const faultCounts = Object.values(injectors).flatMap(({ counts }) => [
    ...counts,
  ]);
  for (const [name, count] of faultCounts) {
    console.log(`${String(count).padStart(6)}  ${name}`);
  }
  const differences = await Promise.all([
    server.runFileCommand('check_fault_run', plan),
    ...senders.map(sender => checkPhone(sender, listPunches(sender))),
  ]);
  const unusedFaults = faultCounts.filter(([, count]) => count === 0);
  return [
    ...differences.flat(),
    ...unusedFaults.map(([name]) => `fault "${name}" was never injected`),
  ];
}

async function main(): Promise<void> {
  const server = await createServer();
  // An axios error holds the token, so only its message is printed.
  const failures = await runFaults(server).catch(error => [String(error)]);
  console.log(
    failures.length === 0
      ? 'Passed: punches, photos, audit entries and day summaries are as expected.'
      : [
          ...failures.slice(0, MAX_PRINTED_FAILURE_COUNT),
          `Failed: failureCount=${failures.length}. Server log: ${SERVER_LOG_PATH}`,
        ].join('\n'),
  );
  await server.removeServer();
  // The proxy and the apps' timers would keep the process alive.
  process.exit(failures.length === 0 ? 0 : 1);
}

void main();

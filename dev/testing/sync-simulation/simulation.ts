import type { TestDevice } from '@dev/testing/test-device';
import type { Command, RequestFault, WriteCommand } from './commands';
import { setImmediate } from 'node:timers/promises';
import { createFakeRemoteServer } from '@dev/fakes/fake-remote-server';
import { createTestDevice, markPhotosUploaded, TEST_OWNER_ID } from '@dev/testing/test-device';
import { range } from 'es-toolkit';
import { UNDO_PERIOD_MS } from '@/domain/limits';
import { syncState } from '@/lib/database/sync-tables';
import { REQUEST_TIMEOUT_MS } from '@/lib/sync/request-sender';
import { DEVICE_COUNT } from './commands';
import { findDivergence, findLostEdits, findOrphans, findUnexplainedReturns, getServerSnapshot } from './invariants';
import { applyWrite } from './local-writes';
import { createRequestQueue } from './request-queue';
import { createWriteHistory, readSnapshot } from './write-history';

type SimulatedDevice = { index: number; device: TestDevice; queue: ReturnType<typeof createRequestQueue> };
type Simulation = Awaited<ReturnType<typeof createSimulation>>;

const INITIAL_WRITES = (['audit', 'floor', 'space', 'space', 'fixtureLine', 'fixtureLine', 'photo'] as const)
  .map((entity): WriteCommand => ({ type: 'insert', entity, targetIndex: 0 }));

async function createSimulation() {
  const server = createFakeRemoteServer();
  const readServer = () => getServerSnapshot(server.getAccount(TEST_OWNER_ID));
  const violations: string[] = [];
  server.subscribe(() => violations.push(...findOrphans(readServer())));

  let idCount = 0;
  const createId = () => `00000000-0000-4000-8000-${String(idCount++).padStart(12, '0')}`;
  const devices: SimulatedDevice[] = await Promise.all(range(DEVICE_COUNT).map(async index =>
    ({ index, device: await createTestDevice(server, { createId }), queue: createRequestQueue() })));
  return { server, readServer, violations, devices, history: createWriteHistory() };
}

async function runWrite({ history, violations }: Simulation, { index, device }: SimulatedDevice, command: WriteCommand): Promise<void> {
  const { reader } = device.store.database;
  const rows = await readSnapshot(reader);
  violations.push(...findUnexplainedReturns(rows, index, history));
  await applyWrite(device, rows, command, history.writes.length + 100);
  history.addChanges(index, rows, await readSnapshot(reader));
}

/** Starts a cycle unless one is waiting for a reply, and answers requests while `shouldAnswer` holds. */
async function answerRequests({ device, queue }: SimulatedDevice, shouldAnswer: (answeredCount: number) => boolean): Promise<void> {
  if (queue.getNextType() === undefined) {
    void device.engine.syncNow();
  }
  await setImmediate();
  for (let answeredCount = 0; queue.getNextType() !== undefined && shouldAnswer(answeredCount); answeredCount += 1) {
    queue.endNextRequest('none');
    await setImmediate();
  }
}

async function injectFault({ device, queue }: SimulatedDevice, fault: RequestFault): Promise<void> {
  queue.endNextRequest(fault);
  await device.scheduler.advanceByMs(fault === 'timeout' ? REQUEST_TIMEOUT_MS : 0);
}

function toggleRefusal({ server, history }: Simulation, targetIndex: number): void {
  const recordId = history.writes.at(-1 - targetIndex)?.record.id;
  if (recordId !== undefined && !server.refusedRecordIds.delete(recordId)) {
    server.refusedRecordIds.add(recordId);
  }
}

async function runCommand(simulation: Simulation, target: SimulatedDevice, command: Command): Promise<unknown> {
  const { device, queue } = target;
  switch (command.type) {
    case 'sync':
      await answerRequests(target, answeredCount => answeredCount < command.requestCount);
      return injectFault(target, command.fault);
    case 'syncUntilWrite':
      await answerRequests(target, () => queue.getNextType() !== 'writeBatch');
      return command.fault === 'in_flight' ? undefined : injectFault(target, command.fault);
    case 'deliverLateRequest':
      return queue.deliverLateRequest();
    case 'uploadPhotos':
      return markPhotosUploaded(device.store);
    case 'advanceTime':
      return device.scheduler.advanceByMs(command.durationMs);
    case 'shiftClock':
      return device.clock.advanceByMs(command.durationMs);
    case 'restart':
      await device.restart();
      return device.engine.start();
    case 'toggleNetwork':
      return device.network.setOnline(!device.network.isOnline());
    case 'toggleRefusal':
      return toggleRefusal(simulation, command.targetIndex);
    case 'limitSizes':
      return device.store.database.runTransaction('sync', transaction =>
        transaction.update(syncState).set({ pageSize: command.size, batchSize: command.size }));
    default:
      return runWrite(simulation, target, command);
  }
}

/** Ends every fault and taps Retry once on each device. The engines' own triggers must do the rest. */
async function settleDevices({ server, devices }: Simulation): Promise<void> {
  server.refusedRecordIds.clear();
  for (const { device, queue } of devices) {
    device.remoteStore.setInterceptor(null);
    device.network.setOnline(true);
    while (queue.getNextType() !== undefined) {
      queue.endNextRequest('none');
    }
    await markPhotosUploaded(device.store);
    void device.engine.retryNow();
    await device.scheduler.advanceByMs(REQUEST_TIMEOUT_MS + UNDO_PERIOD_MS);
  }
  for (const { device, queue } of devices) {
    queue.deliverLateRequest();
    await device.scheduler.advanceByMs(UNDO_PERIOD_MS);
  }
}

async function findFinalViolations({ server, readServer, devices, history }: Simulation): Promise<string[]> {
  const documents = readServer();
  const pendingAuditIds = Object.values(server.getAccount(TEST_OWNER_ID).pendingAuditIds).flat();
  const violations = [...findLostEdits(documents, history), ...pendingAuditIds.map(id => `audit ${id} is still pending on the head`)];
  for (const { index, device } of devices) {
    const rows = await readSnapshot(device.store.database.reader);
    violations.push(
      ...findDivergence(documents, rows),
      ...findUnexplainedReturns(rows, index, history),
      ...(await device.listOutboxItems()).map(item => `device ${index} still has the outbox item ${JSON.stringify(item)}`),
      ...device.errors.map(String),
    );
  }
  return violations;
}

/** Runs `commands` on devices that share a synced audit, and returns a message for each violated invariant. */
export async function runSimulation(commands: Command[]): Promise<string[]> {
  const simulation = await createSimulation();
  for (const target of simulation.devices) {
    const { index, device, queue } = target;
    for (const command of index === 0 ? INITIAL_WRITES : []) {
      await runWrite(simulation, target, command);
    }
    await markPhotosUploaded(device.store);
    device.clock.advanceByMs(UNDO_PERIOD_MS);
    device.engine.start();
    await setImmediate();
    device.remoteStore.setInterceptor(queue.interceptor);
  }

  for (const command of commands) {
    for (const target of simulation.devices.filter(({ index }) => index === command.deviceIndex)) {
      await runCommand(simulation, target, command);
      await setImmediate();
    }
  }

  await settleDevices(simulation);
  const violations = [...simulation.violations, ...await findFinalViolations(simulation)];
  for (const { device } of simulation.devices) {
    await device.engine.stop();
    await device.store.database.close();
  }
  return violations;
}

import type { FakeRemoteServer } from '@dev/fakes/fake-remote-server';
import type { EntityName } from '@/domain/records';
import type { RecordStore } from '@/lib/database/record-store';
import type { RecordChanges } from '@/lib/database/record-writes';
import { createFakeClock } from '@dev/fakes/fake-clock';
import { createFakeNetworkMonitor } from '@dev/fakes/fake-network-monitor';
import { createFakeRemoteServer } from '@dev/fakes/fake-remote-server';
import { createFakeRemoteStore } from '@dev/fakes/fake-remote-store';
import { createFakeScheduler } from '@dev/fakes/fake-scheduler';
import { and, eq, isNull } from 'drizzle-orm';
import { findLiveRecord } from '@/lib/database/record-reads';
import { writeLocalChange } from '@/lib/database/record-store';
import { photos } from '@/lib/database/record-tables';
import { deleteRecord, undoInsert, updateRecord } from '@/lib/database/record-writes';
import { getAuditSyncBadge } from '@/lib/database/repositories/sync-status-repository';
import { outboxItems } from '@/lib/database/sync-tables';
import { WRITE_DEBOUNCE_MS } from '@/lib/sync/outbox-trigger';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import { seedAuditWithSpace, seedFixtureLine } from './seed-records';
import { createTestStore } from './test-store';

export const TEST_OWNER_ID = 'owner-1';

/** Shorthands for the reads and writes that a sync test makes on one device. */
export function createRecordActions(store: RecordStore) {
  const { reader } = store.database;
  return {
    findRecord: <Entity extends EntityName>(entity: Entity, id: string) => findLiveRecord(reader, entity, id),
    updateRecord: <Entity extends EntityName>(entity: Entity, id: string, changes: RecordChanges<Entity>) =>
      writeLocalChange(store, writer => updateRecord(writer, entity, id, changes)),
    deleteRecord: (entity: EntityName, id: string) => writeLocalChange(store, writer => deleteRecord(writer, entity, id)),
    undoInsert: (entity: EntityName, id: string) => writeLocalChange(store, writer => undoInsert(writer, entity, id)),
    listOutboxItems: async () => reader.select().from(outboxItems),
    getBadgeState: async (auditId: string) => (await getAuditSyncBadge(reader, auditId)).state,
  };
}

/** Stands in for the photo transfer, which sets `remotePath` after a file's upload. */
export function markPhotosUploaded({ database }: RecordStore): Promise<unknown> {
  return database.runTransaction('sync', transaction => transaction
    .update(photos)
    .set({ remotePath: 'uploaded.jpg', uploadState: 'uploaded' })
    .where(and(isNull(photos.remotePath), eq(photos.deleted, false))));
}

type TestDeviceOptions = { ownerId?: string } & Partial<Pick<RecordStore, 'createId' | 'database'>>;

/** The real engine on real SQLite, with a fake clock, scheduler, network, session and connection to `server`. */
export async function createTestDevice(server: FakeRemoteServer, { ownerId = TEST_OWNER_ID, ...storeOverrides }: TestDeviceOptions = {}) {
  const clock = createFakeClock();
  const scheduler = createFakeScheduler(clock);
  const network = createFakeNetworkMonitor();
  const remoteStore = createFakeRemoteStore(server, ownerId);
  const store = await createTestStore({ clock, ...storeOverrides });
  const session = { userId: ownerId as string | null };
  const errors: unknown[] = [];
  const createEngine = () => createSyncEngine({
    store,
    remoteStore,
    network,
    scheduler,
    isOwnerSignedIn: async () => session.userId === ownerId,
    onError: error => errors.push(error),
  });

  const device = {
    ...createRecordActions(store),
    store,
    clock,
    scheduler,
    network,
    remoteStore,
    session,
    errors,
    engine: createEngine(),
    /** Drops everything that the engine holds in memory, as the end of the process does. */
    async restart(): Promise<void> {
      await device.engine.stop();
      device.engine = createEngine();
    },
    listSentBatches: () => remoteStore.requests.flatMap(request => request.type === 'writeBatch' ? [request.batch] : []),
  };
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Two devices of one account that have both synced an audit with one floor, space and fixture line. */
export async function createSyncedDevices() {
  const server = createFakeRemoteServer();
  const deviceA = await createTestDevice(server);
  const deviceB = await createTestDevice(server);
  const records = await seedAuditWithSpace(deviceA.store);
  const line = await seedFixtureLine(deviceA.store, records.space);
  await syncDevices(deviceA, deviceB);
  deviceA.remoteStore.requests.length = 0;
  deviceB.remoteStore.requests.length = 0;
  return { server, deviceA, deviceB, ...records, line, getAccount: () => server.getAccount(TEST_OWNER_ID) };
}

/** `createSyncedDevices` with both engines started and idle. */
export async function createStartedDevices() {
  const devices = await createSyncedDevices();
  for (const { engine, scheduler, remoteStore } of [devices.deviceA, devices.deviceB]) {
    engine.start();
    await scheduler.advanceByMs(WRITE_DEBOUNCE_MS);
    remoteStore.requests.length = 0;
  }
  return devices;
}

/** Runs one cycle on each device, in order, and throws unless it succeeds. */
export async function syncDevices(...devices: Pick<TestDevice, 'engine' | 'errors'>[]): Promise<void> {
  for (const device of devices) {
    const outcome = await device.engine.syncNow();
    if (outcome !== 'success') {
      throw new Error(`cycle outcome is ${outcome}, expected success`, { cause: device.errors.at(-1) });
    }
  }
}

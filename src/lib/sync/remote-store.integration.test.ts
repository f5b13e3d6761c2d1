import type { Batch, RemoteStore, SyncedRecord } from './remote-store';
import type { EntityName } from '@/domain/records';
import { randomUUID } from 'node:crypto';
import { createFakeRemoteServer } from '@dev/fakes/fake-remote-server';
import { createFakeRemoteStore } from '@dev/fakes/fake-remote-store';
import { connectEmulatorClient, createEmulatorAccount, disconnectEmulatorClients } from '@dev/testing/emulator-device';
import { createSyncedRecords } from '@dev/testing/synced-records';
import { waitUntil } from '@dev/testing/wait-until';
import { range } from 'es-toolkit';
import { MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { ENTITY_NAMES } from '@/lib/database/entities';
import { ServerError } from './remote-store';
import { MAX_BATCH_SIZE } from './request-size';

const FIRST_PAGE = { revision: 0, documentId: null };
const fakeServer = createFakeRemoteServer();

const STORE_FACTORIES: [string, () => Promise<RemoteStore>][] = [
  ['the in-memory remote store', async () => createFakeRemoteStore(fakeServer, randomUUID())],
  ['the Firestore remote store', async () => (await connectEmulatorClient(await createEmulatorAccount())).remoteStore],
];

function createBatch(revision: number, entity: EntityName, records: SyncedRecord[]): Batch {
  const writes = records.map(record => ({ entity, record }));
  return { revision, epoch: 'epoch-1', deviceId: 'device-1', pendingAuditIds: [], sentAt: '2026-03-02T09:00:00.000Z', writes };
}

afterEach(disconnectEmulatorClients);

describe.each(STORE_FACTORIES)('%s', (_, createStoreForNewAccount) => {
  let store: RemoteStore;
  let records: Record<EntityName, SyncedRecord>;

  beforeEach(async () => {
    store = await createStoreForNewAccount();
    records = await createSyncedRecords();
  });

  it('reads a missing head as revision 0 and a missing document as null', async () => {
    expect(await store.readHead()).toEqual({ revision: 0, epoch: null });
    expect(await store.readDocument('audit', randomUUID())).toBeNull();
  });

  it('moves the head with a batch that holds no record', async () => {
    await store.writeBatch(createBatch(1, 'audit', []));

    expect(await store.readHead()).toEqual({ revision: 1, epoch: 'epoch-1' });
  });

  it.each(ENTITY_NAMES)('returns a written %s with the revision of its batch', async (entity) => {
    const record = records[entity];

    await store.writeBatch(createBatch(1, entity, [record]));

    const expectedDocument = { id: record.id, revision: 1, fields: { ...record, revision: 1, ownerId: expect.any(String) } };
    expect(await store.readPage(entity, FIRST_PAGE, 10)).toEqual([expectedDocument]);
    expect(await store.readDocument(entity, record.id)).toEqual(expectedDocument);
  });

  it('pages by revision and then by id, also within one revision', async () => {
    const createId = (digit: number) => `00000000-0000-4000-8000-00000000000${digit}`;
    const [firstId, secondId, thirdId, fourthId] = [createId(1), createId(2), createId(3), createId(4)];
    const createFloors = (ids: string[]) => ids.map(id => ({ ...records.floor, id }));
    await store.writeBatch(createBatch(1, 'floor', createFloors([fourthId, secondId, thirdId])));
    await store.writeBatch(createBatch(2, 'floor', createFloors([firstId])));
    const readIds = async (revision: number, documentId: string | null) =>
      (await store.readPage('floor', { revision, documentId }, 2)).map(document => document.id);

    expect(await readIds(0, null)).toEqual([secondId, thirdId]);
    expect(await readIds(1, thirdId)).toEqual([fourthId, firstId]);
    expect(await readIds(1, null)).toEqual([firstId]);
  });

  it('creates and updates a full batch of the widest record', async () => {
    // Every optional field and long emoji text take the rules' longest path, which must stay within 1,000 expressions.
    const text = '💡'.repeat(MAX_SHORT_TEXT_LENGTH);
    const textFields = { style: text, size: text, ballast: text, location: text, notes: '💡'.repeat(MAX_NOTES_LENGTH) };
    const optionalFields = { ...textFields, voltageOverride: 277, hoursOverride: 8760, mountHeight: 9.5, condition: 'fair', colorTempK: 4100 };
    const lines = range(MAX_BATCH_SIZE).map(() => ({ ...records.fixtureLine, ...optionalFields, id: randomUUID() }));

    await store.writeBatch(createBatch(1, 'fixtureLine', lines));
    await store.writeBatch(createBatch(2, 'fixtureLine', lines.map(line => ({ ...line, quantity: 5 }))));

    expect(await store.readPage('fixtureLine', { revision: 1, documentId: null }, 500)).toHaveLength(MAX_BATCH_SIZE);
  });

  it.each([1, 3])('refuses a batch with revision %i when the head is 1', async (revision) => {
    await store.writeBatch(createBatch(1, 'audit', []));

    await expect(store.writeBatch(createBatch(revision, 'audit', [records.audit]))).rejects.toThrow(ServerError);
  });

  it('writes nothing of a batch that holds an invalid record', async () => {
    const invalidLine = { ...records.fixtureLine, id: randomUUID(), quantity: 0 };

    await expect(store.writeBatch(createBatch(1, 'fixtureLine', [records.fixtureLine, invalidLine]))).rejects.toThrow(ServerError);

    expect(await store.readPage('fixtureLine', FIRST_PAGE, 10)).toEqual([]);
    expect(await store.readHead()).toMatchObject({ revision: 0 });
  });

  it('accepts the restore of a tombstone with an equal updatedAt', async () => {
    await store.writeBatch(createBatch(1, 'space', [{ ...records.space, deleted: true }]));
    await store.writeBatch(createBatch(2, 'space', [records.space]));

    expect(await store.readDocument('space', records.space.id)).toMatchObject({ fields: { deleted: false } });
  });

  it.each<[string, EntityName, object, object]>([
    ['an older updatedAt', 'space', {}, { updatedAt: '2020-01-01T00:00:00.000Z' }],
    ['a changed parent', 'space', {}, { floorId: randomUUID() }],
    ['an unknown field', 'space', {}, { plan: 'pro' }],
    ['the restore of a photo', 'photo', { deleted: true }, {}],
  ])('refuses %s', async (_, entity, storedChanges, writtenChanges) => {
    await store.writeBatch(createBatch(1, entity, [{ ...records[entity], ...storedChanges }]));

    await expect(store.writeBatch(createBatch(2, entity, [{ ...records[entity], ...writtenChanges }]))).rejects.toThrow(ServerError);
  });

  it('keeps accounts apart', async () => {
    await store.writeBatch(createBatch(1, 'audit', [records.audit]));

    const otherStore = await createStoreForNewAccount();

    expect(await otherStore.readPage('audit', FIRST_PAGE, 10)).toEqual([]);
  });

  it('reports the current revision and each later one to a subscriber', async () => {
    await store.writeBatch(createBatch(1, 'audit', []));
    const revisions: number[] = [];
    const onError = jest.fn();
    const unsubscribe = store.subscribeToHead(revision => revisions.push(revision), onError);
    await waitUntil(() => revisions.includes(1));

    await store.writeBatch(createBatch(2, 'audit', []));
    await waitUntil(() => revisions.includes(2));
    unsubscribe();

    expect(revisions).toEqual([1, 2]);
    expect(onError).not.toHaveBeenCalled();
  });
});

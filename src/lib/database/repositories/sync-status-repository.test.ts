import type { TestDevice } from '@dev/testing/test-device';
import { createFakeRemoteServer } from '@dev/fakes/fake-remote-server';
import { seedAudit, seedPhoto } from '@dev/testing/seed-records';
import { createSyncedDevices, createTestDevice, syncDevices } from '@dev/testing/test-device';
import { outboxItems } from '@/lib/database/sync-tables';
import { MAX_ATTEMPTS } from '@/lib/sync/retry-policy';
import { getAuditSyncBadge, getSyncOverview, listFailedItems, listPendingAudits } from './sync-status-repository';

function failAllItems({ store }: TestDevice): Promise<unknown> {
  return store.database.runTransaction('sync', transaction => transaction.update(outboxItems).set({ attempts: MAX_ATTEMPTS, lastError: 'refused' }));
}

it('counts records and photos in the badge of their own audit only', async () => {
  const { deviceA, audit, line } = await createSyncedDevices();
  await seedAudit(deviceA.store);
  const { reader } = deviceA.store.database;
  expect(await getAuditSyncBadge(reader, audit.id)).toEqual({ state: 'synced', pendingCount: 0 });

  await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
  await seedPhoto(deviceA.store, line);

  expect(await getAuditSyncBadge(reader, audit.id)).toEqual({ state: 'pending', pendingCount: 2 });
});

it('shows Error when one item is in error and another is pending', async () => {
  const { deviceA, audit, line } = await createSyncedDevices();
  await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
  await failAllItems(deviceA);
  await seedPhoto(deviceA.store, line);

  expect(await getAuditSyncBadge(deviceA.store.database.reader, audit.id)).toEqual({ state: 'error', pendingCount: 2 });
});

it('lists the changes and the photos of an audit separately', async () => {
  const { deviceA, audit, line } = await createSyncedDevices();
  await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
  await seedPhoto(deviceA.store, line);
  await seedPhoto(deviceA.store, line);

  expect(await listPendingAudits(deviceA.store.database.reader)).toEqual([
    { auditId: audit.id, siteName: audit.siteName, isDeleted: false, changeCount: 1, photoCount: 2, errorCount: 0 },
  ]);
});

it('lists a deleted audit whose tombstones are pending', async () => {
  const { deviceA, audit } = await createSyncedDevices();
  await deviceA.deleteRecord('audit', audit.id);

  expect(await listPendingAudits(deviceA.store.database.reader)).toMatchObject([{ siteName: audit.siteName, isDeleted: true, changeCount: 4 }]);
});

it('names the audit, floor and space of each item in error', async () => {
  const { deviceA, audit, floor, space, line } = await createSyncedDevices();
  await deviceA.updateRecord('floor', floor.id, { name: 'Basement' });
  await seedPhoto(deviceA.store, line);
  await failAllItems(deviceA);

  expect(await listFailedItems(deviceA.store.database.reader, 10)).toMatchObject([
    { entity: 'floor', cause: 'refused', isPhotoUpload: false, siteName: audit.siteName, floorName: 'Basement', spaceName: null },
    { entity: 'photo', cause: 'refused', isPhotoUpload: true, siteName: audit.siteName, floorName: 'Basement', spaceName: space.name },
  ]);
});

it('records the first download and the last success only after a complete cycle', async () => {
  const device = await createTestDevice(createFakeRemoteServer());
  const { reader } = device.store.database;
  device.remoteStore.setMode('unreachable');
  await device.engine.syncNow();
  expect(await getSyncOverview(reader)).toMatchObject({ hasCompletedFirstDownload: false, lastSuccessAt: null });

  device.remoteStore.setMode('available');
  await syncDevices(device);

  expect(await getSyncOverview(reader)).toMatchObject({ hasCompletedFirstDownload: true, lastSuccessAt: '2026-03-02T09:00:00.000Z' });
});

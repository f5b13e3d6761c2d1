import type { FakeAccount } from '@dev/fakes/fake-remote-server';
import { seedFixtureLine, seedFixtureLines, seedSpace } from '@dev/testing/seed-records';
import { createSyncedDevices, createTestDevice, syncDevices, TEST_OWNER_ID } from '@dev/testing/test-device';
import { sumBy } from 'es-toolkit';
import { fixtureLines } from '@/lib/database/record-tables';
import { listSkippedDocuments } from '@/lib/database/repositories/sync-status-repository';

/** Edits a stored line as an administrator would, without moving the head. */
function editLineDocument(account: FakeAccount, id: string, changes: Record<string, unknown>): void {
  Object.assign(account.documents.fixtureLine[id]?.fields ?? {}, changes);
}

it('resumes an interrupted pull from its last page', async () => {
  const { deviceA, deviceB, space } = await createSyncedDevices();
  await seedFixtureLines(deviceA.store, space, 600);
  await syncDevices(deviceA);
  deviceB.remoteStore.setInterceptor(async (request, execute) =>
    request.type === 'readPage' && request.documentCount === 100 ? Promise.reject(new Error('socket closed')) : execute());
  await deviceB.engine.syncNow();
  deviceB.remoteStore.setInterceptor(null);
  deviceB.remoteStore.requests.length = 0;

  await deviceB.restart();
  await syncDevices(deviceB);

  expect(sumBy(deviceB.remoteStore.requests, request => request.type === 'readPage' ? request.documentCount : 0)).toBe(100);
  expect(await deviceB.store.database.reader.$count(fixtureLines)).toBe(601);
});

it('pulls again when the head moves during a pull', async () => {
  const { deviceA, deviceB, floor, line } = await createSyncedDevices();
  await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
  await syncDevices(deviceA);
  const laterSpace = await seedSpace(deviceA.store, floor);
  deviceB.remoteStore.setInterceptor(async (request, execute) => {
    const result = execute();
    if (request.type === 'readPage') {
      await syncDevices(deviceA);
    }
    return result;
  });

  await syncDevices(deviceB);

  expect(await deviceB.findRecord('space', laterSpace.id)).toEqual(laterSpace);
});

it('ignores a field that the server added', async () => {
  const { server, line, getAccount } = await createSyncedDevices();
  editLineDocument(getAccount(), line.id, { unitPrice: 42 });
  const device = await createTestDevice(server);

  await syncDevices(device);

  expect(await device.findRecord('fixtureLine', line.id)).toEqual(line);
});

describe('an invalid document', () => {
  async function pullInvalidLine() {
    const devices = await createSyncedDevices();
    editLineDocument(devices.getAccount(), devices.line.id, { quantity: 'twelve' });
    const device = await createTestDevice(devices.server);
    await syncDevices(device);
    return { ...devices, device, listSkipped: () => listSkippedDocuments(device.store.database.reader) };
  }

  it('is skipped and listed, and the other documents arrive', async () => {
    const { device, audit, space, line, listSkipped } = await pullInvalidLine();

    expect(await listSkipped()).toEqual([{ entity: 'fixtureLine', documentId: line.id, siteName: audit.siteName }]);
    expect(await device.findRecord('space', space.id)).toEqual(space);
  });

  it.each(['Retry', 'launch'])('is read again on %s', async (trigger) => {
    const { device, line, getAccount, listSkipped } = await pullInvalidLine();
    editLineDocument(getAccount(), line.id, { quantity: 12 });

    await (trigger === 'Retry' ? device.engine.retryNow() : device.restart().then(() => device.engine.syncNow()));

    expect(await device.findRecord('fixtureLine', line.id)).toEqual(line);
    expect(await listSkipped()).toEqual([]);
  });

  it('leaves the list when a valid version arrives', async () => {
    const { deviceA, device, line, listSkipped } = await pullInvalidLine();
    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });

    await syncDevices(deviceA, device);

    expect(await listSkipped()).toEqual([]);
  });
});

describe('a server reset', () => {
  it('uploads every row again after the account is erased', async () => {
    const { server, deviceA, line } = await createSyncedDevices();
    server.restoreBackup(TEST_OWNER_ID);
    const newDevice = await createTestDevice(server);

    await syncDevices(deviceA, newDevice);

    expect(await newDevice.findRecord('fixtureLine', line.id)).toEqual(line);
  });

  it('uploads only what a restored backup lacks', async () => {
    const { server, deviceA, line } = await createSyncedDevices();
    const backup = server.createBackup(TEST_OWNER_ID);
    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
    await syncDevices(deviceA);
    server.restoreBackup(TEST_OWNER_ID, backup);

    await syncDevices(deviceA);

    expect(deviceA.listSentBatches().at(-1)).toMatchObject({ revision: 2, writes: [{ record: { id: line.id, quantity: 5 } }] });
  });

  it('reaches a device that reconnects after the head has passed its cursor again', async () => {
    const { server, deviceA, deviceB, space, line } = await createSyncedDevices();
    const backup = server.createBackup(TEST_OWNER_ID);
    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
    await syncDevices(deviceA);
    const lineOnlyOnB = await seedFixtureLine(deviceB.store, space);
    await syncDevices(deviceB);
    server.restoreBackup(TEST_OWNER_ID, backup);
    await syncDevices(deviceA);
    await deviceA.updateRecord('space', space.id, { name: 'Library' });

    await syncDevices(deviceA, deviceB, deviceA);

    expect(await deviceA.findRecord('fixtureLine', lineOnlyOnB.id)).toEqual(lineOnlyOnB);
    expect(await deviceB.findRecord('space', space.id)).toMatchObject({ name: 'Library' });
  });
});

import type { TestDevice } from '@dev/testing/test-device';
import { createFakeRemoteServer } from '@dev/fakes/fake-remote-server';
import { seedAudit, seedFixtureLine, seedFixtureLines, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { createStartedDevices, createSyncedDevices, createTestDevice, syncDevices } from '@dev/testing/test-device';
import { fixtureLines } from '@/lib/database/record-tables';
import { WRITE_DEBOUNCE_MS } from './outbox-trigger';
import { REQUEST_TIMEOUT_MS } from './request-sender';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function createDeviceWithEdit() {
  const devices = await createStartedDevices();
  await devices.deviceA.updateRecord('fixtureLine', devices.line.id, { quantity: 5 });
  return { ...devices, device: devices.deviceA };
}

describe('offline', () => {
  it('stays Pending for a day with no request, and uploads on reconnect', async () => {
    const { device, audit } = await createDeviceWithEdit();
    device.network.setOnline(false);

    await device.scheduler.advanceByMs(DAY_MS);
    expect(await device.engine.syncNow()).toBe('offline');
    expect(device.remoteStore.requests).toEqual([]);
    expect(await device.listOutboxItems()).toMatchObject([{ attempts: 0 }]);

    device.network.setOnline(true);
    await device.scheduler.advanceByMs(0);
    expect(await device.getBadgeState(audit.id)).toBe('synced');
  });

  it('counts no attempt when the connection ends during a request', async () => {
    const { device } = await createDeviceWithEdit();
    device.remoteStore.setInterceptor(async () => {
      device.network.setOnline(false);
      throw new Error('socket closed');
    });

    await device.engine.syncNow();

    expect(await device.listOutboxItems()).toMatchObject([{ attempts: 0, lastError: null }]);
  });
});

describe('an unreachable server', () => {
  it('is retried at each backoff, and the item is in error after 8 attempts', async () => {
    const { device, audit } = await createDeviceWithEdit();
    device.remoteStore.setMode('unreachable');
    await device.scheduler.advanceByMs(WRITE_DEBOUNCE_MS);

    for (const [index, delaySeconds] of [30, 60, 120, 240, 480, 960, 1800].entries()) {
      await device.scheduler.advanceByMs(delaySeconds * 1000 - 1);
      expect(await device.listOutboxItems()).toMatchObject([{ attempts: index + 1, lastError: 'unreachable' }]);
      expect(await device.getBadgeState(audit.id)).toBe('pending');
      await device.scheduler.advanceByMs(1);
    }

    expect(await device.getBadgeState(audit.id)).toBe('error');
    expect(device.remoteStore.requests).toHaveLength(8);
  });

  it.each(['unreachable', 'write_error'] as const)('uploads from Error by itself after a day in mode %s', async (mode) => {
    const { device, audit } = await createDeviceWithEdit();
    device.remoteStore.setMode(mode);
    await device.scheduler.advanceByMs(DAY_MS);
    expect(await device.getBadgeState(audit.id)).toBe('error');

    device.remoteStore.setMode('available');
    await device.scheduler.advanceByMs(30 * MINUTE_MS);

    expect(await device.getBadgeState(audit.id)).toBe('synced');
  });

  it('counts no attempt on a photo whose file is not uploaded', async () => {
    const { deviceA, line } = await createSyncedDevices();
    await seedPhoto(deviceA.store, line);
    deviceA.remoteStore.setMode('unreachable');

    await deviceA.engine.syncNow();

    expect(await deviceA.listOutboxItems()).toMatchObject([{ attempts: 0 }]);
  });

  it('is tried again for a first download, with nothing to push', async () => {
    const { server, audit } = await createSyncedDevices();
    const device = await createTestDevice(server);
    device.remoteStore.setMode('unreachable');
    device.engine.start();
    await device.scheduler.advanceByMs(0);
    expect(device.engine.activity.getState().failure).toBe('unreachable');

    device.remoteStore.setMode('available');
    await device.scheduler.advanceByMs(30_000);

    expect(await device.findRecord('audit', audit.id)).toEqual(audit);
    expect(device.engine.activity.getState().failure).toBeNull();
  });
});

describe('a slow link', () => {
  function stallLargeRequests({ remoteStore }: TestDevice, maxDocumentCount: number): void {
    remoteStore.setInterceptor(async (request, execute) => {
      const isLarge = (request.type === 'writeBatch' && request.batch.writes.length > maxDocumentCount)
        || (request.type === 'readPage' && request.documentCount > maxDocumentCount);
      return isLarge ? new Promise(() => {}) : execute();
    });
  }

  it('counts no attempt and tries again 30 s after the timeout', async () => {
    const { device, audit } = await createDeviceWithEdit();
    device.remoteStore.setMode('stalled');
    await device.scheduler.advanceByMs(WRITE_DEBOUNCE_MS + REQUEST_TIMEOUT_MS);
    expect(await device.listOutboxItems()).toMatchObject([{ attempts: 0, lastError: 'timeout' }]);

    device.remoteStore.setMode('available');
    await device.scheduler.advanceByMs(30_000);

    expect(await device.getBadgeState(audit.id)).toBe('synced');
  });

  it('finishes a push and a pull although every full request times out', async () => {
    const { deviceA, deviceB, space } = await createSyncedDevices();
    await seedFixtureLines(deviceA.store, space, 600);

    for (const device of [deviceA, deviceB]) {
      stallLargeRequests(device, 70);
      device.engine.start();
      await device.scheduler.advanceByMs(20 * MINUTE_MS);
    }

    expect(await deviceB.store.database.reader.$count(fixtureLines)).toBe(601);
  });

  it('keeps the halved batch size across a restart', async () => {
    const { deviceA, space } = await createSyncedDevices();
    await seedFixtureLines(deviceA.store, space, 200);
    stallLargeRequests(deviceA, 100);
    void deviceA.engine.syncNow();
    await deviceA.scheduler.advanceByMs(REQUEST_TIMEOUT_MS);

    await deviceA.restart();
    await syncDevices(deviceA);

    expect(deviceA.listSentBatches().map(batch => batch.writes.length)).toEqual([200, 100, 100]);
  });
});

describe('a refused record', () => {
  it('is the only one of its batch that counts an attempt', async () => {
    const { server, deviceA, space } = await createSyncedDevices();
    const [refusedId = ''] = (await seedFixtureLines(deviceA.store, space, 300)).slice(137);
    server.refusedRecordIds.add(refusedId);

    await syncDevices(deviceA);

    expect(await deviceA.listOutboxItems()).toMatchObject([{ recordId: refusedId, attempts: 1, lastError: 'refused' }]);
    expect(deviceA.listSentBatches().length).toBeLessThanOrEqual(13);
  });

  it('holds back its new children, which count no attempt', async () => {
    const { server, deviceA, floor } = await createSyncedDevices();
    const space = await seedSpace(deviceA.store, floor);
    const line = await seedFixtureLine(deviceA.store, space);
    server.refusedRecordIds.add(space.id);

    await syncDevices(deviceA);

    expect(await deviceA.listOutboxItems()).toMatchObject([{ recordId: space.id, attempts: 1 }, { recordId: line.id, attempts: 0 }]);
  });

  it('does not hold back its children if an older version is live on the server', async () => {
    const { server, deviceA, space } = await createSyncedDevices();
    await deviceA.updateRecord('space', space.id, { name: 'Library' });
    await seedFixtureLine(deviceA.store, space);
    server.refusedRecordIds.add(space.id);

    await syncDevices(deviceA);

    expect(await deviceA.listOutboxItems()).toMatchObject([{ recordId: space.id }]);
  });

  it('holds back its children if it is an edit that beat another device\'s tombstone', async () => {
    const { server, deviceA, deviceB, space, getAccount } = await createSyncedDevices();
    await deviceB.deleteRecord('space', space.id);
    deviceA.clock.advanceByMs(MINUTE_MS);
    await deviceA.updateRecord('space', space.id, { name: 'Library' });
    const line = await seedFixtureLine(deviceA.store, space);
    await syncDevices(deviceB);
    server.refusedRecordIds.add(space.id);

    await syncDevices(deviceA);

    expect(getAccount().documents.fixtureLine[line.id]).toBeUndefined();
  });

  it('holds back the tombstones of its ancestors', async () => {
    const { server, deviceA, floor, space, line, getAccount } = await createSyncedDevices();
    await deviceA.deleteRecord('floor', floor.id);
    server.refusedRecordIds.add(line.id);

    await syncDevices(deviceA);

    expect(getAccount().documents.space[space.id]?.fields.deleted).toBe(false);
    expect(getAccount().documents.floor[floor.id]?.fields.deleted).toBe(false);
  });

  it('waits for Retry after 8 attempts', async () => {
    const { server, device, audit, line } = await createDeviceWithEdit();
    server.refusedRecordIds.add(line.id);
    await device.scheduler.advanceByMs(DAY_MS);
    server.refusedRecordIds.clear();

    await device.engine.syncNow();
    expect(await device.listOutboxItems()).toMatchObject([{ attempts: 8, lastError: 'refused' }]);

    await device.engine.retryNow();
    expect(await device.getBadgeState(audit.id)).toBe('synced');
  });

  it('does not block a record that is queued behind many refused ones', async () => {
    const { server, deviceA, deviceB, space } = await createStartedDevices();
    (await seedFixtureLines(deviceA.store, space, 60)).forEach(id => server.refusedRecordIds.add(id));
    const line = await seedFixtureLine(deviceA.store, space);

    await deviceA.scheduler.advanceByMs(10 * MINUTE_MS);

    expect(await deviceB.findRecord('fixtureLine', line.id)).not.toBeNull();
  });
});

describe('a server that refuses every record', () => {
  it('gets two writes in a cycle if it also fails a write of the head alone', async () => {
    const { deviceA, space } = await createSyncedDevices();
    await seedFixtureLines(deviceA.store, space, 500);
    deviceA.remoteStore.setMode('write_error');

    expect(await deviceA.engine.syncNow()).toBe('server_error');
    expect(deviceA.listSentBatches()).toHaveLength(2);
  });

  it('gets a bounded number of writes in a cycle otherwise', async () => {
    const { server, deviceA, space } = await createSyncedDevices();
    (await seedFixtureLines(deviceA.store, space, 500)).forEach(id => server.refusedRecordIds.add(id));

    expect(await deviceA.engine.syncNow()).toBe('server_error');
    expect(deviceA.listSentBatches().length).toBeLessThanOrEqual(41);
  });
});

describe('the session', () => {
  it('keeps the work with no attempt while signed out, and uploads it after sign-in', async () => {
    const { device, audit } = await createDeviceWithEdit();
    const { userId } = device.session;
    device.session.userId = null;

    await device.scheduler.advanceByMs(DAY_MS);
    expect(device.engine.activity.getState().failure).toBe('signed_out');
    expect(await device.listOutboxItems()).toMatchObject([{ attempts: 0 }]);

    device.session.userId = userId;
    await device.engine.syncNow();
    expect(await device.getBadgeState(audit.id)).toBe('synced');
  });

  it('sends nothing more once another account signs in during a cycle', async () => {
    const device = await createTestDevice(createFakeRemoteServer());
    await seedAudit(device.store);
    device.remoteStore.setInterceptor(async (_, execute) => {
      device.session.userId = 'another-owner';
      return execute();
    });

    expect(await device.engine.syncNow()).toBe('signed_out');
    expect(device.listSentBatches()).toEqual([]);
  });
});

it('reports a database fault through onError and resolves', async () => {
  const { deviceA } = await createSyncedDevices();
  await deviceA.store.database.close();

  expect(await deviceA.engine.syncNow()).toBe('other');
  expect(deviceA.errors).toHaveLength(1);
});

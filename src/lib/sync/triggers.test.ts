import { seedFixtureLine, seedPhoto } from '@dev/testing/seed-records';
import { createStartedDevices, createSyncedDevices, markPhotosUploaded, syncDevices } from '@dev/testing/test-device';
import { range } from 'es-toolkit';
import { UNDO_PERIOD_MS } from '@/domain/limits';
import { WRITE_DEBOUNCE_MS } from './outbox-trigger';

const HOUR_MS = 3_600_000;

it('syncs at launch', async () => {
  const { deviceA, audit, line } = await createSyncedDevices();
  await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });

  deviceA.engine.start();
  await deviceA.scheduler.advanceByMs(0);

  expect(await deviceA.getBadgeState(audit.id)).toBe('synced');
});

it('shows an edit on another open device one debounce later', async () => {
  const { deviceA, deviceB, line } = await createStartedDevices();

  await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
  await deviceA.scheduler.advanceByMs(WRITE_DEBOUNCE_MS);

  expect(await deviceB.findRecord('fixtureLine', line.id)).toMatchObject({ quantity: 5 });
});

it('runs no cycle for the head change that its own batch made', async () => {
  const { deviceA, line } = await createStartedDevices();

  await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
  await deviceA.scheduler.advanceByMs(HOUR_MS);

  expect(deviceA.remoteStore.requests.map(request => request.type)).toEqual(['readHead', 'writeBatch']);
});

it('reads one document in an idle cycle', async () => {
  const { deviceA } = await createSyncedDevices();

  await syncDevices(deviceA);

  expect(deviceA.remoteStore.requests).toEqual([{ type: 'readHead' }]);
});

it.each([100, 250, 500])('writes a line at most twice for 50 taps that are %i ms apart', async (intervalMs) => {
  const { deviceA, line, getAccount } = await createStartedDevices();

  for (const tapCount of range(1, 51)) {
    await deviceA.updateRecord('fixtureLine', line.id, { quantity: line.quantity + tapCount });
    await deviceA.scheduler.advanceByMs(intervalMs);
  }
  await deviceA.scheduler.advanceByMs(HOUR_MS);

  expect(deviceA.listSentBatches().length).toBeLessThanOrEqual(2);
  expect(getAccount().documents.fixtureLine[line.id]?.fields.quantity).toBe(line.quantity + 50);
});

it('pushes a photo record after its upload', async () => {
  const { deviceA, deviceB, line } = await createStartedDevices();
  const photo = await seedPhoto(deviceA.store, line);
  await deviceA.scheduler.advanceByMs(HOUR_MS);

  await markPhotosUploaded(deviceA.store);
  await deviceA.scheduler.advanceByMs(WRITE_DEBOUNCE_MS);

  expect(await deviceB.findRecord('photo', photo.id)).not.toBeNull();
});

it('listens to the head again after an outage', async () => {
  const { deviceA, deviceB, line } = await createStartedDevices();
  deviceB.network.setOnline(false);
  deviceB.network.setOnline(true);
  await deviceB.scheduler.advanceByMs(0);

  await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
  await deviceA.scheduler.advanceByMs(WRITE_DEBOUNCE_MS);

  expect(await deviceB.findRecord('fixtureLine', line.id)).toMatchObject({ quantity: 5 });
});

it('shares one cycle among the calls that arrive during a cycle', async () => {
  const { deviceA } = await createSyncedDevices();
  const laterCalls: Promise<unknown>[] = [];
  deviceA.remoteStore.setInterceptor(async (_, execute) => {
    deviceA.remoteStore.setInterceptor(null);
    laterCalls.push(deviceA.engine.syncNow(), deviceA.engine.retryNow(), deviceA.engine.syncNow());
    return execute();
  });

  await deviceA.engine.syncNow();
  await Promise.all(laterCalls);

  expect(deviceA.remoteStore.requests).toHaveLength(2);
});

describe('stop', () => {
  it('ends a stalled cycle and counts no attempt', async () => {
    const { deviceA, line } = await createSyncedDevices();
    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
    deviceA.remoteStore.setMode('stalled');
    const cycle = deviceA.engine.syncNow();
    await deviceA.scheduler.advanceByMs(0);

    await deviceA.engine.stop();

    expect(await cycle).toBe('stopped');
    expect(await deviceA.listOutboxItems()).toMatchObject([{ attempts: 0, lastError: null }]);
  });

  it('ends every trigger', async () => {
    const { deviceA, deviceB, space, line } = await createStartedDevices();
    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });

    await deviceA.engine.stop();
    await deviceB.updateRecord('space', space.id, { name: 'Library' });
    await syncDevices(deviceB);
    deviceA.network.setOnline(false);
    deviceA.network.setOnline(true);
    await deviceA.scheduler.advanceByMs(HOUR_MS);

    expect(deviceA.remoteStore.requests).toEqual([]);
  });
});

describe('the Undo period', () => {
  it('is not shortened by Retry, and ends with a push', async () => {
    const { deviceA, space, getAccount } = await createStartedDevices();
    const line = await seedFixtureLine(deviceA.store, space, {}, { isUndoable: true });

    await deviceA.scheduler.advanceByMs(UNDO_PERIOD_MS - 1);
    await deviceA.engine.retryNow();
    expect(getAccount().documents.fixtureLine[line.id]).toBeUndefined();

    await deviceA.scheduler.advanceByMs(1);
    expect(getAccount().documents.fixtureLine[line.id]).toBeDefined();
  });

  it('makes no request for a line that is undone', async () => {
    const { deviceA, space } = await createStartedDevices();
    const line = await seedFixtureLine(deviceA.store, space, {}, { isUndoable: true });
    await deviceA.scheduler.advanceByMs(UNDO_PERIOD_MS - 1);

    await deviceA.undoInsert('fixtureLine', line.id);
    await deviceA.scheduler.advanceByMs(HOUR_MS);

    expect(deviceA.remoteStore.requests).toEqual([]);
  });

  it('also holds back the uploaded photo of a held line', async () => {
    const { deviceA, space, getAccount } = await createSyncedDevices();
    await seedPhoto(deviceA.store, await seedFixtureLine(deviceA.store, space, {}, { isUndoable: true }));
    await markPhotosUploaded(deviceA.store);

    await syncDevices(deviceA);

    expect(getAccount().documents.photo).toEqual({});
  });

  it('sends a tombstone for a line that is undone while its batch is in flight', async () => {
    const { deviceA, deviceB, space } = await createSyncedDevices();
    const line = await seedFixtureLine(deviceA.store, space);
    deviceA.remoteStore.setInterceptor(async (request, execute) => {
      if (request.type === 'writeBatch') {
        deviceA.remoteStore.setInterceptor(null);
        await deviceA.undoInsert('fixtureLine', line.id);
      }
      return execute();
    });

    await syncDevices(deviceA, deviceA, deviceB);

    expect(await deviceB.findRecord('fixtureLine', line.id)).toBeNull();
  });
});

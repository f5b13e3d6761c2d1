import { seedFixtureLine, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { createSyncedDevices, createTestDevice, markPhotosUploaded, syncDevices } from '@dev/testing/test-device';
import { fixtureLines, photos } from '@/lib/database/record-tables';

const HOUR_MS = 3_600_000;
const TWO_YEARS_MS = 2 * 365 * 24 * HOUR_MS;

describe('edits of one record', () => {
  it('keeps the later quantity when the earlier edit uploads last', async () => {
    const { deviceA, deviceB, line } = await createSyncedDevices();
    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
    deviceB.clock.advanceByMs(HOUR_MS);
    await deviceB.updateRecord('fixtureLine', line.id, { quantity: 9 });

    await syncDevices(deviceB, deviceA, deviceB);

    expect(await deviceA.findRecord('fixtureLine', line.id)).toMatchObject({ quantity: 9 });
    expect(await deviceB.findRecord('fixtureLine', line.id)).toMatchObject({ quantity: 9 });
  });

  it('keeps the version that uploaded first when both have the same updatedAt', async () => {
    const { deviceA, deviceB, line } = await createSyncedDevices();
    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
    await deviceB.updateRecord('fixtureLine', line.id, { quantity: 9 });

    await syncDevices(deviceA, deviceB);

    expect(await deviceB.findRecord('fixtureLine', line.id)).toMatchObject({ quantity: 5 });
  });

  it('delivers old offline work to a device that has synced newer work', async () => {
    const { deviceA, deviceB, space, line } = await createSyncedDevices();
    const offlineLine = await seedFixtureLine(deviceA.store, space);
    deviceB.clock.advanceByMs(24 * HOUR_MS);
    await deviceB.updateRecord('fixtureLine', line.id, { quantity: 9 });

    await syncDevices(deviceB, deviceA, deviceB);

    expect(await deviceB.findRecord('fixtureLine', offlineLine.id)).toEqual(offlineLine);
  });

  it.each([['slow', -TWO_YEARS_MS], ['fast', TWO_YEARS_MS]])('lets each next edit win when one clock is two years %s', async (_, skewMs) => {
    const { deviceA, deviceB, line } = await createSyncedDevices();
    deviceA.clock.advanceByMs(skewMs);

    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
    await syncDevices(deviceA, deviceB);
    expect(await deviceB.findRecord('fixtureLine', line.id)).toMatchObject({ quantity: 5 });

    await deviceB.updateRecord('fixtureLine', line.id, { quantity: 9 });
    await syncDevices(deviceB, deviceA);
    expect(await deviceA.findRecord('fixtureLine', line.id)).toMatchObject({ quantity: 9 });
  });

  it('uploads a count that changed while its batch was in flight', async () => {
    const { deviceA, line, getAccount } = await createSyncedDevices();
    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 13 });
    deviceA.remoteStore.setInterceptor(async (request, execute) => {
      if (request.type === 'writeBatch') {
        await deviceA.updateRecord('fixtureLine', line.id, { quantity: 14 });
      }
      return execute();
    });

    await syncDevices(deviceA, deviceA);

    expect(getAccount().documents.fixtureLine[line.id]?.fields.quantity).toBe(14);
  });

  it('pulls and pushes again when another device pushes between its pull and its push', async () => {
    const { deviceA, deviceB, space, line } = await createSyncedDevices();
    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
    await deviceB.updateRecord('space', space.id, { name: 'Library' });
    deviceA.remoteStore.setInterceptor(async (request, execute) => {
      if (request.type === 'writeBatch') {
        await syncDevices(deviceB);
      }
      return execute();
    });

    await syncDevices(deviceA);

    expect(await deviceA.findRecord('space', space.id)).toMatchObject({ name: 'Library' });
    expect(await deviceA.listOutboxItems()).toEqual([]);
  });
});

describe('deletes', () => {
  it('purges a deleted subtree on both devices', async () => {
    const { deviceA, deviceB, floor } = await createSyncedDevices();
    await deviceA.deleteRecord('floor', floor.id);

    await syncDevices(deviceA, deviceB);

    expect(await deviceA.store.database.reader.$count(fixtureLines)).toBe(0);
    expect(await deviceB.store.database.reader.$count(fixtureLines)).toBe(0);
  });

  it.each(['deleting', 'counting'])('restores the ancestors of an unseen count when the %s device syncs first', async (firstDevice) => {
    const { deviceA, deviceB, floor, space, line } = await createSyncedDevices();
    const unseenLine = await seedFixtureLine(deviceB.store, space, { quantity: 40 });
    deviceA.clock.advanceByMs(HOUR_MS);
    await deviceA.deleteRecord('floor', floor.id);

    await (firstDevice === 'deleting' ? syncDevices(deviceA, deviceB, deviceA) : syncDevices(deviceB, deviceA, deviceB));

    for (const device of [deviceA, deviceB]) {
      expect(await device.findRecord('floor', floor.id)).not.toBeNull();
      expect(await device.findRecord('space', space.id)).not.toBeNull();
      expect(await device.findRecord('fixtureLine', unseenLine.id)).toMatchObject({ quantity: 40 });
      expect(await device.findRecord('fixtureLine', line.id)).toBeNull();
    }
  });

  it('sends live rows parents first and then tombstones children first', async () => {
    const { deviceA, floor, space } = await createSyncedDevices();
    await deviceA.deleteRecord('space', space.id);
    await seedFixtureLine(deviceA.store, await seedSpace(deviceA.store, floor));

    await syncDevices(deviceA);

    const writes = deviceA.listSentBatches().flatMap(batch => batch.writes).map(({ entity, record }) => [entity, record.deleted]);
    expect(writes).toEqual([['space', false], ['fixtureLine', false], ['fixtureLine', true], ['space', true]]);
  });
});

describe('photo records', () => {
  async function createDevicesWithPhoto() {
    const devices = await createSyncedDevices();
    const photo = await seedPhoto(devices.deviceA.store, devices.line);
    await markPhotosUploaded(devices.deviceA.store);
    await syncDevices(devices.deviceA, devices.deviceB);
    return { ...devices, photo };
  }

  it('holds a photo back until its file is uploaded', async () => {
    const { deviceA, line, getAccount } = await createSyncedDevices();
    await seedPhoto(deviceA.store, line);

    await syncDevices(deviceA);

    expect(getAccount().documents.photo).toEqual({});
  });

  it('keeps the device-only fields out of the document', async () => {
    const { photo, getAccount } = await createDevicesWithPhoto();

    const fields = getAccount().documents.photo[photo.id]?.fields;

    expect(fields).toMatchObject({ remotePath: 'uploaded.jpg' });
    expect(fields).not.toHaveProperty('localUri');
    expect(fields).not.toHaveProperty('uploadState');
  });

  it('keeps localUri when it pulls an edit', async () => {
    const { deviceA, deviceB, photo } = await createDevicesWithPhoto();
    await deviceB.updateRecord('photo', photo.id, { category: 'ballast' });

    await syncDevices(deviceB, deviceA);

    expect(await deviceA.findRecord('photo', photo.id)).toMatchObject({ category: 'ballast', localUri: photo.localUri });
  });

  it.each(['tombstone', 'edit'])('lets a tombstone beat a later edit when the %s uploads first', async (firstUpload) => {
    const { deviceA, deviceB, photo } = await createDevicesWithPhoto();
    await deviceA.deleteRecord('photo', photo.id);
    deviceB.clock.advanceByMs(HOUR_MS);
    await deviceB.updateRecord('photo', photo.id, { category: 'ballast' });

    await (firstUpload === 'tombstone' ? syncDevices(deviceA, deviceB, deviceA) : syncDevices(deviceB, deviceA, deviceB));

    expect(await deviceA.findRecord('photo', photo.id)).toBeNull();
    expect(await deviceB.findRecord('photo', photo.id)).toBeNull();
  });

  it('stores a pulled tombstone only on a device that had the photo', async () => {
    const { server, deviceA, deviceB, photo } = await createDevicesWithPhoto();
    const newDevice = await createTestDevice(server);
    await deviceA.deleteRecord('photo', photo.id);

    await syncDevices(deviceA, deviceB, newDevice);

    expect(await deviceB.store.database.reader.$count(photos)).toBe(1);
    expect(await newDevice.store.database.reader.$count(photos)).toBe(0);
  });
});

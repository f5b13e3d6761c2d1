import { createPhotoDevices } from '@dev/testing/photo-device';
import { syncDevices } from '@dev/testing/test-device';

/** Both devices and the store hold one photo of the line. */
async function createSharedPhoto() {
  const setup = await createPhotoDevices();
  const photo = await setup.deviceA.takePhoto(setup.line);
  await setup.deviceA.syncAll();
  await setup.deviceB.syncAll();
  return { ...setup, photo };
}

it.each(['photo', 'fixtureLine', 'space', 'floor', 'audit'] as const)('removes the file from both devices and the store when the %s is deleted', async (entity) => {
  const { deviceA, deviceB, remote, photo, line, space, floor, audit } = await createSharedPhoto();

  await deviceA.deleteRecord(entity, { photo, fixtureLine: line, space, floor, audit }[entity].id);
  await deviceA.syncAll();
  await deviceB.syncAll();

  expect(remote.bytesByPath.size).toBe(0);
  for (const device of [deviceA, deviceB]) {
    expect(await device.directory.listFileNames()).toEqual([]);
    expect(await device.listPhotoRows()).toEqual([]);
  }
});

it('keeps the file in the store until the tombstone is acknowledged', async () => {
  const { deviceA, remote, photo } = await createSharedPhoto();
  await deviceA.deleteRecord('photo', photo.id);
  deviceA.photos.transfer.start();
  await deviceA.flushJobs();
  expect(remote.bytesByPath.size).toBe(1);

  await syncDevices(deviceA);
  await deviceA.flushJobs();

  expect(remote.bytesByPath.size).toBe(0);
});

it('leaves no file in the store and reaches Synced when a photo is deleted during its upload', async () => {
  const { deviceA, remote, line, audit } = await createPhotoDevices();
  remote.setMode('delay');
  deviceA.photos.transfer.start();
  const photo = await deviceA.takePhoto(line);
  await deviceA.flushJobs();

  await deviceA.deleteRecord('photo', photo.id);
  await syncDevices(deviceA);
  expect(await deviceA.getBadgeState(audit.id)).toBe('synced');
  remote.setMode('succeed');
  await deviceA.flushJobs();

  expect(remote.requests.map(request => request.split(' ')[0])).toEqual(['upload', 'remove']);
  expect(remote.bytesByPath.size).toBe(0);
  expect(await deviceA.listPhotoRows()).toEqual([]);
});

it('counts no attempt on the tombstone when the upload of a deleted photo fails', async () => {
  const { deviceA, remote, line } = await createPhotoDevices();
  remote.setMode('delay');
  deviceA.photos.transfer.start();
  const photo = await deviceA.takePhoto(line);
  await deviceA.flushJobs();

  await deviceA.deleteRecord('photo', photo.id);
  remote.setMode('refuse');
  await deviceA.flushJobs();

  expect(await deviceA.listOutboxItems()).toMatchObject([{ op: 'delete', attempts: 0 }]);
});

it('leaves no file on the device when a photo is deleted during its download', async () => {
  const { deviceA, deviceB, remote, line } = await createPhotoDevices();
  const photo = await deviceA.takePhoto(line);
  await deviceA.syncAll();
  remote.setMode('delay');
  deviceB.photos.transfer.start();
  await syncDevices(deviceB);
  await deviceB.flushJobs();

  await deviceB.deleteRecord('photo', photo.id);
  await syncDevices(deviceB);
  remote.setMode('succeed');
  await deviceB.flushJobs();

  expect(await deviceB.directory.listFileNames()).toEqual([]);
});

it('repeats a failed removal after a restart', async () => {
  const { deviceA, remote, photo } = await createSharedPhoto();
  remote.setMode('refuse');
  await deviceA.deleteRecord('photo', photo.id);
  await deviceA.syncAll();

  remote.setMode('succeed');
  deviceA.relaunch();
  await deviceA.photos.transfer.run();

  expect(remote.bytesByPath.size).toBe(0);
});

it('purges a deleted photo that was never uploaded when no store is configured', async () => {
  const { deviceA, line } = await createPhotoDevices();
  deviceA.services.store = null;
  deviceA.relaunch();
  const photo = await deviceA.takePhoto(line);

  await deviceA.deleteRecord('photo', photo.id);
  await deviceA.syncAll();

  expect(await deviceA.directory.listFileNames()).toEqual([]);
});

it('keeps a photo that was taken on a line that another device deleted', async () => {
  const { deviceA, deviceB, line } = await createPhotoDevices();
  const photo = await deviceA.takePhoto(line);
  await deviceB.deleteRecord('fixtureLine', line.id);
  await deviceB.syncAll();

  await deviceA.syncAll();
  await deviceB.syncAll();

  expect(await deviceB.findRecord('fixtureLine', line.id)).not.toBeNull();
  expect(await deviceB.directory.listFileNames()).toEqual([photo.localUri]);
});

import { createFakeJpeg } from '@dev/fakes/fake-photo-services';
import { createPhotoDevices } from '@dev/testing/photo-device';
import { syncDevices } from '@dev/testing/test-device';
import { range } from 'es-toolkit';
import { MAX_PARALLEL_JOBS } from './photo-transfer';

/** Device A has uploaded one photo, and device B has pulled its record. */
async function createPulledPhoto() {
  const setup = await createPhotoDevices();
  const { deviceA, deviceB, remote, line } = setup;
  const photo = await deviceA.takePhoto(line, 'troffer');
  await deviceA.syncAll();
  await syncDevices(deviceB);
  remote.requests.length = 0;
  return { ...setup, photo, remotePath: [...remote.bytesByPath.keys()][0]! };
}

it('downloads the photos of a draft audit in the background', async () => {
  const { deviceB, photo } = await createPulledPhoto();

  await deviceB.photos.transfer.run();

  expect(await deviceB.readPhotoBytes(photo.id)).toEqual(createFakeJpeg('troffer'));
  expect(deviceB.services.files.listTemporaryUris()).toEqual([]);
});

it('does not queue a downloaded photo for upload', async () => {
  const { deviceB } = await createPulledPhoto();

  await deviceB.photos.transfer.run();

  expect(await deviceB.listOutboxItems()).toEqual([]);
});

it('downloads the photos of a complete audit only when their space is opened', async () => {
  const { deviceB, photo, audit, space } = await createPulledPhoto();
  await deviceB.updateRecord('audit', audit.id, { status: 'complete' });
  await deviceB.photos.transfer.run();
  expect(await deviceB.readPhotoBytes(photo.id)).toBeNull();

  deviceB.photos.transfer.requestDownloads(space.id);
  await deviceB.flushJobs();

  expect(await deviceB.readPhotoBytes(photo.id)).toEqual(createFakeJpeg('troffer'));
});

it('does not download in the background while the disk is nearly full', async () => {
  const { deviceB, remote } = await createPulledPhoto();
  deviceB.services.files.setDiskFull(true);

  await deviceB.photos.transfer.run();

  expect(remote.requests).toEqual([]);
});

it.each([
  ['a login page', new TextEncoder().encode('<html>Sign in to Wi-Fi</html>')],
  ['a truncated file', createFakeJpeg('troffer').slice(0, -3)],
])('does not keep %s as the photo', async (_description, bytes) => {
  const { deviceB, remote, remotePath } = await createPulledPhoto();
  remote.bytesByPath.set(remotePath, bytes);

  await deviceB.photos.transfer.run();

  expect(await deviceB.directory.listFileNames()).toEqual([]);
  expect(deviceB.services.files.listTemporaryUris()).toEqual([]);
});

it('downloads the other photos when one file is missing in the store', async () => {
  const { deviceA, deviceB, remote, remotePath, line } = await createPulledPhoto();
  const otherPhoto = await deviceA.takePhoto(line);
  await deviceA.syncAll();
  remote.bytesByPath.delete(remotePath);

  await deviceB.syncAll();

  expect(await deviceB.directory.listFileNames()).toEqual([otherPhoto.localUri]);
});

it('pauses all downloads while the store is unreachable, and resumes after the backoff', async () => {
  const { deviceA, deviceB, remote, line } = await createPulledPhoto();
  await deviceA.saveImages(line, range(19).map(() => createFakeJpeg()));
  await deviceA.syncAll();
  await syncDevices(deviceB);
  remote.requests.length = 0;
  remote.setMode('unreachable');
  deviceB.photos.transfer.start();
  await deviceB.flushJobs();
  expect(remote.requests.length).toBeLessThanOrEqual(MAX_PARALLEL_JOBS);

  remote.setMode('succeed');
  await deviceB.scheduler.advanceByMs(30_000);

  expect(await deviceB.directory.listFileNames()).toHaveLength(20);
});

it('ignores a pulled remotePath that points elsewhere', async () => {
  const { deviceA, deviceB, remote, remotePath, line, getAccount } = await createPulledPhoto();
  const photo = await deviceA.takePhoto(line, 'second');
  await deviceA.syncAll();
  getAccount().documents.photo[photo.id]!.fields.remotePath = `../${remotePath}`;

  await deviceB.syncAll();

  expect(await deviceB.readPhotoBytes(photo.id)).toEqual(createFakeJpeg('second'));
  expect(remote.requests.join()).not.toContain('..');
});

it('downloads an uploaded photo again when its file is gone at launch', async () => {
  const { deviceA, photo } = await createPulledPhoto();
  await deviceA.directory.removeFile(`${photo.id}.jpg`);

  deviceA.relaunch();
  await deviceA.photos.transfer.run();

  expect(await deviceA.readPhotoBytes(photo.id)).toEqual(createFakeJpeg('troffer'));
});

it('keeps the downloaded file when another device changes the category', async () => {
  const { deviceA, deviceB, remote, photo } = await createPulledPhoto();
  await deviceB.syncAll();

  await deviceA.updateRecord('photo', photo.id, { category: 'ballast' });
  await deviceA.syncAll();
  await deviceB.syncAll();

  expect(await deviceB.findRecord('photo', photo.id)).toMatchObject({ category: 'ballast', localUri: photo.localUri });
  expect(remote.requests).toHaveLength(1);
});

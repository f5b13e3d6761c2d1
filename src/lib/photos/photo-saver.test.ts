import { createFakeJpeg } from '@dev/fakes/fake-photo-services';
import { createPhotoDevices, getDestination } from '@dev/testing/photo-device';

const TEXT_FILE = new TextEncoder().encode('not an image');

it('saves the file and a pending record without a connection', async () => {
  const { deviceA, line, audit } = await createPhotoDevices();
  deviceA.network.setOnline(false);

  const photo = await deviceA.takePhoto(line, 'troffer');

  expect(photo).toMatchObject({ auditId: audit.id, fixtureLineId: line.id, localUri: `${photo.id}.jpg`, remotePath: null, uploadState: 'local' });
  expect(await deviceA.readPhotoBytes(photo.id)).toEqual(createFakeJpeg('troffer'));
  expect(await deviceA.getBadgeState(audit.id)).toBe('pending');
});

it('removes the temporary files of a saved photo', async () => {
  const { deviceA, line } = await createPhotoDevices();

  await deviceA.takePhoto(line);

  expect(deviceA.services.files.listTemporaryUris()).toEqual([]);
});

it('leaves no record and no partial file when the disk is full', async () => {
  const { deviceA, line } = await createPhotoDevices();
  const sourceUri = deviceA.services.files.writeTemporaryFile(createFakeJpeg());
  deviceA.services.files.setDiskFull(true);

  const { errors } = await deviceA.photos.savePhotos(async () => [sourceUri], getDestination(line));

  expect(errors).toMatchObject([{ failure: 'storageFull' }]);
  expect(await deviceA.listPhotoRows()).toEqual([]);
  expect(await deviceA.directory.listFileNames()).toEqual([]);
  expect(deviceA.services.files.listTemporaryUris()).toEqual([]);
});

it.each([
  { isDiskFull: true, failure: 'storageFull' },
  { isDiskFull: false, failure: 'unknown' },
])('reports a failed capture as $failure when isDiskFull is $isDiskFull', async ({ isDiskFull, failure }) => {
  const { deviceA, line } = await createPhotoDevices();
  deviceA.services.files.setDiskFull(isDiskFull);

  const { errors } = await deviceA.photos.savePhotos(() => Promise.reject(new Error('capture failed')), getDestination(line));

  expect(errors).toMatchObject([{ failure }]);
});

it('saves the readable images of a selection and reports the unreadable one', async () => {
  const { deviceA, line } = await createPhotoDevices();

  const { savedIds, errors } = await deviceA.saveImages(line, [createFakeJpeg('first'), TEXT_FILE, createFakeJpeg('last')]);

  expect(errors).toMatchObject([{ failure: 'unreadable' }]);
  expect(await Promise.all(savedIds.map(deviceA.readPhotoBytes))).toEqual([createFakeJpeg('first'), createFakeJpeg('last')]);
});

it('leaves no file when the line is deleted before the record is written', async () => {
  const { deviceA, line } = await createPhotoDevices();
  await deviceA.deleteRecord('fixtureLine', line.id);

  const { errors } = await deviceA.saveImages(line, [createFakeJpeg()]);

  expect(errors).toMatchObject([{ failure: 'parentDeleted' }]);
  expect(await deviceA.directory.listFileNames()).toEqual([]);
});

it('removes a file without a row at launch, and keeps the file of a photo being saved', async () => {
  const { deviceA, line } = await createPhotoDevices();
  await deviceA.directory.addFile(deviceA.services.files.writeTemporaryFile(createFakeJpeg()), 'orphan.jpg');

  const savingPhoto = deviceA.takePhoto(line);
  deviceA.photos.transfer.start();
  const photo = await savingPhoto;
  await deviceA.flushJobs();

  expect(await deviceA.directory.listFileNames()).toEqual([photo.localUri]);
});

import { createFakeJpeg } from '@dev/fakes/fake-photo-services';
import { createPhotoDevices, getDestination } from '@dev/testing/photo-device';
import { seedFixtureLine } from '@dev/testing/seed-records';

/** Opens the picker for the line's nameplate, and ends the process while it is open. */
async function createDeviceRestartedBehindPicker() {
  const { deviceA: device, line } = await createPhotoDevices();
  device.services.device.librarySelection = null;
  void device.photos.importFromLibrary({ ...getDestination(line), category: 'nameplate' });
  device.relaunch();
  return { device, line };
}

it('attaches the photo to line B only, after the picker was cancelled on line A', async () => {
  const { deviceA, line: lineA, space } = await createPhotoDevices();
  const lineB = await seedFixtureLine(deviceA.store, space);

  deviceA.services.device.librarySelection = [];
  await deviceA.photos.importFromLibrary(getDestination(lineA));
  deviceA.services.device.librarySelection = [createFakeJpeg()];
  await deviceA.photos.importFromLibrary(getDestination(lineB));

  expect(await deviceA.listPhotoRows()).toMatchObject([{ fixtureLineId: lineB.id }]);
});

it('attaches the pending selection once, to the line and the category that opened the picker', async () => {
  const { device, line } = await createDeviceRestartedBehindPicker();
  device.services.device.pendingSelection = [createFakeJpeg()];

  await Promise.all([device.photos.importPendingSelection(), device.photos.importPendingSelection()]);
  device.relaunch();
  await device.photos.importPendingSelection();

  expect(await device.listPhotoRows()).toMatchObject([{ fixtureLineId: line.id, category: 'nameplate' }]);
});

it('attaches a pending selection that Android delivers after the first check', async () => {
  const { device, line } = await createDeviceRestartedBehindPicker();
  await device.photos.importPendingSelection();

  device.services.device.pendingSelection = [createFakeJpeg()];
  await device.photos.importPendingSelection();

  expect(await device.listPhotoRows()).toMatchObject([{ fixtureLineId: line.id }]);
});

it('does not give a pending selection to another account', async () => {
  const { device } = await createDeviceRestartedBehindPicker();
  device.services.device.pendingSelection = [createFakeJpeg()];

  expect(await device.createPhotos('other-owner').importPendingSelection()).toEqual({ savedIds: [], errors: [] });
});

import type { FakePhotoStore } from '@dev/fakes/fake-photo-store';
import type { TestDevice } from './test-device';
import type { FixtureLine, Space } from '@/domain/records';
import type { PhotoDestination } from '@/lib/photos/photo-saver';
import { createFakeKeyValueStorage } from '@dev/fakes/fake-key-value-storage';
import { createFakeJpeg, createFakePhotoServices } from '@dev/fakes/fake-photo-services';
import { createFakePhotoStore } from '@dev/fakes/fake-photo-store';
import { getLiveRecord } from '@/lib/database/record-reads';
import { photos } from '@/lib/database/record-tables';
import { createAccountPhotos } from '@/lib/photos/account-photos';
import { createSyncedDevices, syncDevices, TEST_OWNER_ID } from './test-device';

export function getDestination(parent: Space | FixtureLine): PhotoDestination {
  return 'spaceId' in parent
    ? { spaceId: parent.spaceId, fixtureLineId: parent.id, category: 'fixture' }
    : { spaceId: parent.id, fixtureLineId: null, category: 'ceiling' };
}

/** Adds the real photo saver and transfer, on fake files, to a test device. */
function addPhotos(testDevice: TestDevice, remote: FakePhotoStore) {
  const { store, network, scheduler, session, errors } = testDevice;
  const services = createFakePhotoServices(remote);
  const storage = createFakeKeyValueStorage();
  const createPhotos = (ownerId = TEST_OWNER_ID) => createAccountPhotos({
    store,
    ownerId,
    services,
    storage,
    network,
    scheduler,
    isOwnerSignedIn: async () => session.userId === ownerId,
    onError: error => errors.push(error),
  });

  const device = {
    ...testDevice,
    services,
    directory: services.files.openDirectory(TEST_OWNER_ID),
    photos: createPhotos(),
    createPhotos,
    /** Abandons the running jobs and everything in memory without a clean stop, as the end of the process does. */
    relaunch() {
      device.photos = createPhotos();
    },
    saveImages: (parent: Space | FixtureLine, images: Uint8Array<ArrayBuffer>[]) =>
      device.photos.savePhotos(async () => images.map(services.files.writeTemporaryFile), getDestination(parent)),
    async takePhoto(parent: Space | FixtureLine, label?: string) {
      const { savedIds: [photoId], errors: [error] } = await device.saveImages(parent, [createFakeJpeg(label)]);
      if (photoId === undefined) {
        throw error;
      }
      return getLiveRecord(store.database.reader, 'photo', photoId);
    },
    async readPhotoBytes(photoId: string) {
      const uri = await device.photos.findFileUri(photoId);
      return uri === null ? null : services.files.readBytes(uri);
    },
    listPhotoRows: async () => store.database.reader.select().from(photos),
    /** Records, then files, then the records that waited for their files. */
    async syncAll() {
      await syncDevices(testDevice);
      await device.photos.transfer.run();
      await syncDevices(testDevice);
    },
    /** Lets the jobs that a trigger started run until they end or wait for the store. */
    flushJobs: () => scheduler.advanceByMs(0),
  };
  return device;
}

/** Two devices of one account, with a shared photo store, that have both synced one audit, floor, space and line. */
export async function createPhotoDevices() {
  const { deviceA, deviceB, ...records } = await createSyncedDevices();
  const remote = createFakePhotoStore();
  return { ...records, remote, deviceA: addPhotos(deviceA, remote), deviceB: addPhotos(deviceB, remote) };
}

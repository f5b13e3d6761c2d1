import type { TestAccount } from '@dev/test-accounts';
import type { DocumentData } from 'firebase/firestore/lite';
import { createFakeKeyValueStorage } from '@dev/fakes/fake-key-value-storage';
import { createFakePhotoFiles } from '@dev/fakes/fake-photo-files';
import { createFakeJpeg, createFakePhotoServices } from '@dev/fakes/fake-photo-services';
import { createFetchUploader, fetchBytes } from '@dev/fakes/fetch-file-transfer';
import { connectEmulatorClient, createEmulatorAccount, createEmulatorDevice, disconnectEmulatorClients, EMULATOR_ADDRESSES } from '@dev/testing/emulator-device';
import { seedAudit, seedControl, seedFixtureLine, seedFloor, seedSpace } from '@dev/testing/seed-records';
import { syncDevices } from '@dev/testing/test-device';
import { sumBy } from 'es-toolkit';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';
import { updateAudit } from '@/lib/database/repositories/audit-repository';
import { readAuditTotals } from '@/lib/database/repositories/audit-tree-repository';
import { readAuditSummary } from '@/lib/database/repositories/summary-repository';
import { createAccountPhotos } from '@/lib/photos/account-photos';
import { createHttpPhotoStore } from '@/lib/photos/http-photo-store';

const baseUrl = EMULATOR_ADDRESSES.photoStoreUrl;

/** Captures an audit with two spaces and two photos, and marks it complete. It uploads the records but no photo file. */
async function captureAudit(account: TestAccount) {
  const device = await createEmulatorDevice(account);
  const { store } = device;
  const services = createFakePhotoServices();
  services.store = createHttpPhotoStore({ baseUrl, getIdToken: device.auth.getIdToken }, createFetchUploader(services.files));
  const photos = createAccountPhotos({ ...device, services, storage: createFakeKeyValueStorage() });
  const createImageSource = (label: string) => async () => [services.files.writeTemporaryFile(createFakeJpeg(label))];

  const audit = await seedAudit(store);
  const floor = await seedFloor(store, audit);
  const office = await seedSpace(store, floor, { name: 'Office', hoursPerDay: 10, daysPerWeek: 5, lightLevel: 50, lightUnit: 'fc' });
  const gym = await seedSpace(store, floor, { name: 'Gym', hoursPerDay: 12, daysPerWeek: 7, lightLevel: 320, lightUnit: 'lux' });
  const troffers = await seedFixtureLine(store, office, { wattsPerFixture: 32, quantity: 12 });
  const deletedLine = await seedFixtureLine(store, office, { quantity: 99 });
  await seedFixtureLine(store, gym, { wattsPerFixture: 458, quantity: 20, hoursOverride: 1000 });
  await seedControl(store, office, { kind: 'proposed', quantity: 4 });
  await syncDevices(device);

  await device.deleteRecord('fixtureLine', deletedLine.id);
  await photos.savePhotos(createImageSource('ballast'), { spaceId: office.id, fixtureLineId: troffers.id, category: 'ballast' });
  await photos.savePhotos(createImageSource('ceiling'), { spaceId: gym.id, fixtureLineId: null, category: 'ceiling' });
  await updateAudit(store, { id: audit.id, status: 'complete' });
  await syncDevices(device);

  async function uploadPhotos(): Promise<void> {
    await photos.transfer.run();
    await syncDevices(device);
  }
  return { auditId: audit.id, reader: store.database.reader, uploadPhotos };
}

/** Reads as docs/data-model.md describes, with the Firebase SDK and the photo store only. */
async function connectDashboard(account: TestAccount, auditId: string) {
  const { clients: { firestore }, auth, ownerId } = await connectEmulatorClient(account);
  const photoStore = createHttpPhotoStore({ baseUrl, getIdToken: auth.getIdToken }, createFetchUploader(createFakePhotoFiles()));
  const readDocument = (path: string) => getDoc(doc(firestore, `users/${ownerId}/${path}`));

  return {
    async listDocuments(name: string): Promise<DocumentData[]> {
      const liveDocuments = query(collection(firestore, `users/${ownerId}/${name}`), where('auditId', '==', auditId), where('deleted', '==', false));
      return (await getDocs(liveDocuments)).docs.map(snapshot => snapshot.data());
    },
    async readState() {
      const audit = await readDocument(`audits/${auditId}`);
      const pendingUploads = Object.values<{ auditIds: string[] }>((await readDocument('sync/head')).get('pendingUploads') ?? {});
      return { status: audit.get('status'), isUploading: pendingUploads.some(({ auditIds }) => auditIds.includes(auditId)) };
    },
    downloadPhoto: async (remotePath: string) => fetchBytes(await photoStore!.getUrl(remotePath)),
  };
}

async function deliverAudit() {
  const account = await createEmulatorAccount();
  const { auditId, reader, uploadPhotos } = await captureAudit(account);
  await uploadPhotos();
  const dashboard = await connectDashboard(account, auditId);
  const spaces = await dashboard.listDocuments('spaces');
  return { auditId, reader, dashboard, spaces, findSpace: (id: string) => spaces.find(space => space.id === id) };
}

afterEach(disconnectEmulatorClients);

it('tells a completed audit that is still uploading from one that has fully arrived', async () => {
  const account = await createEmulatorAccount();
  const { auditId, uploadPhotos } = await captureAudit(account);
  const dashboard = await connectDashboard(account, auditId);
  expect(await dashboard.readState()).toEqual({ status: 'complete', isUploading: true });

  await uploadPhotos();

  expect(await dashboard.readState()).toEqual({ status: 'complete', isUploading: false });
});

it('rebuilds the totals that the device shows', async () => {
  const { auditId, reader, dashboard, findSpace } = await deliverAudit();
  const lines = await dashboard.listDocuments('fixtureLines');

  const totals = {
    fixtureCount: sumBy(lines, line => line.quantity),
    connectedWatts: sumBy(lines, line => line.quantity * line.wattsPerFixture),
    photoCount: (await dashboard.listDocuments('photos')).length,
  };
  const annualWattHours = sumBy(lines, line => line.quantity * line.wattsPerFixture * (line.hoursOverride ?? findSpace(line.spaceId)?.annualHours));

  expect(totals).toEqual({ fixtureCount: 32, connectedWatts: 9544, photoCount: 2 });
  expect(await readAuditTotals(reader, auditId)).toEqual(totals);
  expect((await readAuditSummary(reader, auditId)).annualKilowattHours).toBeCloseTo(annualWattHours / 1000);
});

it('reads each light level in the unit that was entered', async () => {
  const { spaces } = await deliverAudit();

  const lightLevels = Object.fromEntries(spaces.map(space => [space.name, [space.lightLevel, space.lightUnit]]));

  expect(lightLevels).toEqual({ Office: [50, 'fc'], Gym: [320, 'lux'] });
});

it('downloads every photo under its space', async () => {
  const { dashboard, findSpace } = await deliverAudit();

  const files = await Promise.all((await dashboard.listDocuments('photos')).map(async photo =>
    [findSpace(photo.spaceId)?.name, [...await dashboard.downloadPhoto(photo.remotePath)]]));

  expect(Object.fromEntries(files)).toEqual({ Office: [...createFakeJpeg('ballast')], Gym: [...createFakeJpeg('ceiling')] });
});

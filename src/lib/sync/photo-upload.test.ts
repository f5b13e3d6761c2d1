import { createFakeJpeg } from '@dev/fakes/fake-photo-services';
import { createPhotoDevices } from '@dev/testing/photo-device';
import { syncDevices, TEST_OWNER_ID } from '@dev/testing/test-device';
import { range } from 'es-toolkit';
import { PHOTO_REQUEST_TIMEOUT_MS } from './photo-request';
import { MAX_PARALLEL_JOBS } from './photo-transfer';
import { MAX_ATTEMPTS } from './retry-policy';

const HOUR_MS = 60 * 60_000;

/** Device A has taken one photo, and its transfer has started with the store in `mode`. */
async function startUpload(mode: 'delay' | 'unreachable' | 'refuse') {
  const setup = await createPhotoDevices();
  const { deviceA, remote, line } = setup;
  const photo = await deviceA.takePhoto(line);
  remote.setMode(mode);
  deviceA.photos.transfer.start();
  await deviceA.flushJobs();
  return { ...setup, photo, getUploadState: async () => (await deviceA.findRecord('photo', photo.id))?.uploadState };
}

describe('a working store', () => {
  it('receives the file at the owner, audit and space path', async () => {
    const { deviceA, remote, line, audit, space } = await createPhotoDevices();
    const photo = await deviceA.takePhoto(line, 'troffer');

    await deviceA.syncAll();

    expect(remote.bytesByPath).toEqual(new Map([[`${TEST_OWNER_ID}/${audit.id}/${space.id}/${photo.id}.jpg`, createFakeJpeg('troffer')]]));
    expect(await deviceA.getBadgeState(audit.id)).toBe('synced');
  });

  it('receives a new photo without any other trigger', async () => {
    const { deviceA, remote, line } = await createPhotoDevices();
    deviceA.photos.transfer.start();

    await deviceA.takePhoto(line);
    await deviceA.flushJobs();

    expect(remote.bytesByPath.size).toBe(1);
  });

  it('receives the photo after the document directory has moved', async () => {
    const { deviceA, remote, line } = await createPhotoDevices();
    const photo = await deviceA.takePhoto(line, 'troffer');

    deviceA.services.files.moveDocumentDirectory();
    deviceA.relaunch();
    await deviceA.syncAll();

    expect(await deviceA.readPhotoBytes(photo.id)).toEqual(createFakeJpeg('troffer'));
    expect([...remote.bytesByPath.values()]).toEqual([createFakeJpeg('troffer')]);
  });

  it('receives the other photos when one file is missing on the device', async () => {
    const { deviceA, line } = await createPhotoDevices();
    const lostPhoto = await deviceA.takePhoto(line);
    await deviceA.takePhoto(line);
    await deviceA.directory.removeFile(`${lostPhoto.id}.jpg`);

    await deviceA.syncAll();

    expect(await deviceA.listPhotoRows()).toMatchObject([{ uploadState: 'error', remotePath: null }, { uploadState: 'uploaded' }]);
  });
});

describe('a slow store', () => {
  it('shows the photo as uploading until the reply arrives', async () => {
    const { deviceA, remote, getUploadState } = await startUpload('delay');
    expect(await getUploadState()).toBe('uploading');

    remote.setMode('succeed');
    await deviceA.flushJobs();

    expect(await getUploadState()).toBe('uploaded');
  });

  it('holds back the photo document but not a count', async () => {
    const { deviceA, line, getAccount } = await startUpload('delay');

    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 40 });
    await syncDevices(deviceA);

    expect(getAccount().documents.fixtureLine[line.id]?.fields.quantity).toBe(40);
    expect(getAccount().documents.photo).toEqual({});
  });

  it('counts no attempt for a timeout and tries again after 30 s', async () => {
    const { deviceA, remote } = await startUpload('delay');

    await deviceA.scheduler.advanceByMs(PHOTO_REQUEST_TIMEOUT_MS + 30_000);

    expect(remote.requests).toHaveLength(2);
    expect(await deviceA.listOutboxItems()).toMatchObject([{ attempts: 0, lastError: 'timeout' }]);
  });

  it('gets only a few files at a time', async () => {
    const { deviceA, remote, line } = await startUpload('delay');

    await deviceA.saveImages(line, range(20).map(() => createFakeJpeg()));
    await deviceA.flushJobs();

    expect(remote.requests).toHaveLength(MAX_PARALLEL_JOBS);
  });

  it('reports each finished upload out of the total, and then nothing', async () => {
    const { deviceA, remote, line } = await startUpload('delay');
    await deviceA.saveImages(line, range(4).map(() => createFakeJpeg()));
    await deviceA.flushJobs();
    const { progress } = deviceA.photos.transfer;
    expect(progress.getState()).toEqual({ uploadedCount: 0, totalCount: 5 });

    const reportedCounts = new Set<number>();
    progress.subscribe(({ uploadedCount }) => reportedCounts.add(uploadedCount));
    remote.setMode('succeed');
    await deviceA.flushJobs();

    expect([...reportedCounts]).toEqual([1, 2, 3, 4, 5, 0]);
  });
});

describe('an unreachable store', () => {
  it('is tried again after 30 s and then after 60 s', async () => {
    const { deviceA, remote } = await startUpload('unreachable');
    const requestCounts = [];

    for (const durationMs of [29_999, 1, 59_999, 1]) {
      await deviceA.scheduler.advanceByMs(durationMs);
      requestCounts.push(remote.requests.length);
    }

    expect(requestCounts).toEqual([1, 2, 2, 3]);
  });

  it('shows an error only after the last attempt', async () => {
    const { deviceA, audit, getUploadState } = await startUpload('unreachable');
    expect(await getUploadState()).toBe('local');

    await deviceA.scheduler.advanceByMs(2 * HOUR_MS);

    expect(await getUploadState()).toBe('error');
    expect(await deviceA.getBadgeState(audit.id)).toBe('error');
  });

  it('receives the photo without Retry once it answers again', async () => {
    const { deviceA, remote, getUploadState } = await startUpload('unreachable');
    await deviceA.scheduler.advanceByMs(2 * HOUR_MS);

    remote.setMode('succeed');
    await deviceA.scheduler.advanceByMs(HOUR_MS / 2);

    expect(await getUploadState()).toBe('uploaded');
  });

  it('counts one attempt on a long queue without a request for each photo', async () => {
    const { deviceA, remote, line } = await createPhotoDevices();
    await deviceA.saveImages(line, range(20).map(() => createFakeJpeg()));
    remote.setMode('unreachable');

    await deviceA.photos.transfer.run();

    expect(remote.requests.length).toBeLessThanOrEqual(MAX_PARALLEL_JOBS);
    expect((await deviceA.listOutboxItems()).map(item => item.attempts)).toEqual(range(20).map(() => 1));
  });
});

describe('a refusing store', () => {
  it('marks the photo as failed and keeps the audit from Synced, while counts sync', async () => {
    const { deviceA, line, audit, getAccount, getUploadState } = await startUpload('refuse');

    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 40 });
    await deviceA.syncAll();

    expect(await getUploadState()).toBe('error');
    expect(await deviceA.getBadgeState(audit.id)).toBe('pending');
    expect(getAccount().documents.fixtureLine[line.id]?.fields.quantity).toBe(40);
  });

  it('leaves the file on the device through later pulls', async () => {
    const { deviceA, deviceB, line, photo } = await startUpload('refuse');

    await deviceB.updateRecord('fixtureLine', line.id, { quantity: 40 });
    await deviceB.syncAll();
    await deviceA.syncAll();

    expect(await deviceA.findRecord('fixtureLine', line.id)).toMatchObject({ quantity: 40 });
    expect(await deviceA.readPhotoBytes(photo.id)).toEqual(createFakeJpeg());
  });

  it('gets no request after the last attempt until Retry', async () => {
    const { deviceA, remote, photo, getUploadState } = await startUpload('refuse');
    await deviceA.scheduler.advanceByMs(5 * HOUR_MS);
    expect(remote.requests).toHaveLength(MAX_ATTEMPTS);

    remote.setMode('succeed');
    await deviceA.photos.transfer.retry(photo.id);

    expect(await getUploadState()).toBe('uploaded');
  });

  it('gets the photo again after Retry in Sync status', async () => {
    const { deviceA, remote, getUploadState } = await startUpload('refuse');
    await deviceA.scheduler.advanceByMs(5 * HOUR_MS);

    remote.setMode('succeed');
    await deviceA.engine.retryNow();
    await deviceA.flushJobs();

    expect(await getUploadState()).toBe('uploaded');
  });
});

describe('an interruption', () => {
  it('resumes an upload after the app was killed, and the store ends with one file', async () => {
    const { deviceA, remote, line, audit } = await createPhotoDevices();
    await deviceA.takePhoto(line);
    const client = remote.createClient(deviceA.services.files);
    deviceA.services.store = { ...client, upload: (localUri, remotePath) => client.upload(localUri, remotePath).then(() => new Promise(() => {})) };
    deviceA.relaunch();
    void deviceA.photos.transfer.run();
    await deviceA.flushJobs();

    deviceA.services.store = client;
    deviceA.relaunch();
    await deviceA.syncAll();

    expect(remote.requests).toHaveLength(2);
    expect(remote.bytesByPath.size).toBe(1);
    expect(await deviceA.getBadgeState(audit.id)).toBe('synced');
  });

  it('no longer shows a killed upload as running after an offline launch', async () => {
    const { deviceA, getUploadState } = await startUpload('delay');

    deviceA.network.setOnline(false);
    deviceA.relaunch();
    await deviceA.photos.transfer.run();

    expect(await getUploadState()).toBe('local');
  });

  it('cancels the request on stop and counts no attempt', async () => {
    const { deviceA, remote } = await startUpload('delay');

    await deviceA.photos.transfer.stop();
    remote.setMode('succeed');
    await deviceA.flushJobs();

    expect(remote.bytesByPath.size).toBe(0);
    expect(await deviceA.listOutboxItems()).toMatchObject([{ attempts: 0, lastError: null }]);
  });

  it('counts no attempt when the connection ends during the upload, and resumes on reconnect', async () => {
    const { deviceA, remote, getUploadState } = await startUpload('delay');
    deviceA.network.setOnline(false);
    remote.setMode('unreachable');
    await deviceA.scheduler.advanceByMs(HOUR_MS);
    expect(await deviceA.listOutboxItems()).toMatchObject([{ attempts: 0 }]);

    remote.setMode('succeed');
    deviceA.network.setOnline(true);
    await deviceA.flushJobs();

    expect(await getUploadState()).toBe('uploaded');
  });

  it.each([null, 'other-owner'])('sends nothing while the signed-in user is %s', async (userId) => {
    const { deviceA, remote, line } = await createPhotoDevices();
    await deviceA.takePhoto(line);
    deviceA.session.userId = userId;

    await deviceA.photos.transfer.run();

    expect(remote.requests).toEqual([]);
    expect(await deviceA.listOutboxItems()).toMatchObject([{ attempts: 0 }]);
  });
});

it('keeps the photo on the device and the audit pending when no store is configured', async () => {
  const { deviceA, line, audit } = await createPhotoDevices();
  deviceA.services.store = null;
  deviceA.relaunch();
  await deviceA.takePhoto(line);

  await deviceA.syncAll();

  expect(await deviceA.listPhotoRows()).toMatchObject([{ uploadState: 'local' }]);
  expect(await deviceA.getBadgeState(audit.id)).toBe('pending');
});

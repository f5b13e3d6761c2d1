import type { FakeAccount } from '@dev/fakes/fake-remote-server';
import type { SyncProgress } from './sync-activity';
import { seedAudit, seedFixtureLine, seedFixtureLines, seedPhoto } from '@dev/testing/seed-records';
import { createStartedDevices, createSyncedDevices, markPhotosUploaded, syncDevices } from '@dev/testing/test-device';
import { WRITE_DEBOUNCE_MS } from './outbox-trigger';

function listReportedAuditIds(account: FakeAccount): string[] {
  return Object.values(account.pendingAuditIds).flat();
}

it('pushes 1,000 records in 6 requests', async () => {
  const { deviceA, space } = await createSyncedDevices();
  await seedFixtureLines(deviceA.store, space, 1000);

  await syncDevices(deviceA);

  expect(deviceA.remoteStore.requests).toHaveLength(6);
  expect(await deviceA.listOutboxItems()).toEqual([]);
});

it('reports its progress after each batch', async () => {
  const { deviceA, space } = await createSyncedDevices();
  await seedFixtureLines(deviceA.store, space, 250);
  const steps: SyncProgress[] = [];
  deviceA.engine.activity.subscribe(({ progress }) => steps.push(progress));

  await syncDevices(deviceA);

  expect(steps).toEqual([
    { phase: 'checking' },
    { phase: 'uploading', uploadedCount: 0, totalCount: 250 },
    { phase: 'uploading', uploadedCount: 200, totalCount: 250 },
    { phase: 'idle' },
  ]);
});

it('does not send a batch again whose reply was lost', async () => {
  const { deviceA, line } = await createSyncedDevices();
  await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
  deviceA.remoteStore.setInterceptor(async (request, execute) => {
    const result = execute();
    return request.type === 'writeBatch' ? Promise.reject(new Error('socket closed')) : result;
  });

  await syncDevices(deviceA);

  expect(deviceA.listSentBatches()).toHaveLength(1);
  expect(await deviceA.listOutboxItems()).toEqual([]);
});

describe('the pending audits on the head', () => {
  it('list an audit until its last batch', async () => {
    const { deviceA, audit, space } = await createSyncedDevices();
    await seedAudit(deviceA.store);
    await seedFixtureLines(deviceA.store, space, 450);

    await syncDevices(deviceA);

    expect(deviceA.listSentBatches().map(batch => batch.pendingAuditIds)).toEqual([[audit.id], [audit.id], []]);
  });

  it('list an audit until its photo has arrived', async () => {
    const { deviceA, audit, line, getAccount } = await createStartedDevices();

    await seedPhoto(deviceA.store, line);
    await deviceA.scheduler.advanceByMs(WRITE_DEBOUNCE_MS);
    expect(listReportedAuditIds(getAccount())).toEqual([audit.id]);

    await markPhotosUploaded(deviceA.store);
    await deviceA.scheduler.advanceByMs(WRITE_DEBOUNCE_MS);
    expect(listReportedAuditIds(getAccount())).toEqual([]);
  });

  it('drop an audit whose only pending line is undone', async () => {
    const { deviceA, audit, space, getAccount } = await createStartedDevices();
    const line = await seedFixtureLine(deviceA.store, space, {}, { isUndoable: true });
    await deviceA.updateRecord('audit', audit.id, { status: 'complete' });
    await deviceA.scheduler.advanceByMs(WRITE_DEBOUNCE_MS);
    expect(listReportedAuditIds(getAccount())).toEqual([audit.id]);

    await deviceA.undoInsert('fixtureLine', line.id);
    await deviceA.scheduler.advanceByMs(WRITE_DEBOUNCE_MS);

    expect(listReportedAuditIds(getAccount())).toEqual([]);
  });

  it('keep one device\'s entry when another device completes the audit', async () => {
    const { deviceA, deviceB, audit, line, getAccount } = await createSyncedDevices();
    await seedPhoto(deviceB.store, line);
    await deviceA.updateRecord('audit', audit.id, { status: 'complete' });

    await syncDevices(deviceB, deviceA);

    expect(listReportedAuditIds(getAccount())).toEqual([audit.id]);
  });
});

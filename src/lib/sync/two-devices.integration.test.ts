import { createEmulatorAccount, createEmulatorDevice, disconnectEmulatorClients } from '@dev/testing/emulator-device';
import { seedAuditWithSpace, seedFixtureLine, seedFixtureLines } from '@dev/testing/seed-records';
import { syncDevices } from '@dev/testing/test-device';
import { waitUntil } from '@dev/testing/wait-until';
import { eq } from 'drizzle-orm';
import { MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { fixtureLines } from '@/lib/database/record-tables';

async function createSyncedEmulatorDevices() {
  const account = await createEmulatorAccount();
  const deviceA = await createEmulatorDevice(account);
  const deviceB = await createEmulatorDevice(account);
  const records = await seedAuditWithSpace(deviceA.store);
  const line = await seedFixtureLine(deviceA.store, records.space, { notes: 'Lens is cracked' });
  await syncDevices(deviceA, deviceB);
  return { account, deviceA, deviceB, ...records, line };
}

afterEach(disconnectEmulatorClients);

it('uploads offline work on reconnect, and an open second device shows it', async () => {
  const { deviceA, deviceB, audit, space } = await createSyncedEmulatorDevices();
  deviceA.network.setOnline(false);
  deviceA.engine.start();
  deviceB.engine.start();
  const line = await seedFixtureLine(deviceA.store, space, { wattsPerFixture: 32.1 });
  expect(await deviceA.getBadgeState(audit.id)).toBe('pending');

  deviceA.network.setOnline(true);
  await waitUntil(async () => await deviceA.getBadgeState(audit.id) === 'synced');
  await waitUntil(async () => await deviceB.findRecord('fixtureLine', line.id) !== null);

  expect(await deviceB.findRecord('fixtureLine', line.id)).toEqual(line);
});

it('converges when both devices push at the same time', async () => {
  const { deviceA, deviceB, space, line } = await createSyncedEmulatorDevices();
  await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
  await deviceB.updateRecord('space', space.id, { name: 'Library' });

  await Promise.all([syncDevices(deviceA), syncDevices(deviceB)]);
  await syncDevices(deviceA, deviceB);

  expect(await deviceA.findRecord('space', space.id)).toMatchObject({ name: 'Library' });
  expect(await deviceB.findRecord('fixtureLine', line.id)).toMatchObject({ quantity: 5 });
});

it('clears a note on the other device', async () => {
  const { deviceA, deviceB, line } = await createSyncedEmulatorDevices();
  await deviceA.updateRecord('fixtureLine', line.id, { notes: null });

  await syncDevices(deviceA, deviceB);

  expect(await deviceB.findRecord('fixtureLine', line.id)).toMatchObject({ notes: null });
});

it('delivers the longest name and notes made of emoji', async () => {
  const { deviceA, deviceB, space } = await createSyncedEmulatorDevices();
  const texts = { name: '💡'.repeat(MAX_SHORT_TEXT_LENGTH), notes: '💡'.repeat(MAX_NOTES_LENGTH) };
  await deviceA.updateRecord('space', space.id, texts);

  await syncDevices(deviceA, deviceB);

  expect(await deviceB.findRecord('space', space.id)).toMatchObject(texts);
});

it('keeps a count made on a floor that the other device deleted', async () => {
  const { deviceA, deviceB, floor, space } = await createSyncedEmulatorDevices();
  const line = await seedFixtureLine(deviceB.store, space);
  await deviceA.deleteRecord('floor', floor.id);

  await syncDevices(deviceA, deviceB, deviceA);

  expect(await deviceA.findRecord('floor', floor.id)).not.toBeNull();
  expect(await deviceA.findRecord('fixtureLine', line.id)).toEqual(line);
});

it('isolates the record that the rules refuse in a large batch', async () => {
  const { deviceA, deviceB, space } = await createSyncedEmulatorDevices();
  const [refusedId = ''] = (await seedFixtureLines(deviceA.store, space, 150)).slice(100);
  await deviceA.store.database.runTransaction('local', transaction =>
    transaction.update(fixtureLines).set({ quantity: 0 }).where(eq(fixtureLines.id, refusedId)));

  await syncDevices(deviceA, deviceB);

  expect(await deviceA.listOutboxItems()).toMatchObject([{ recordId: refusedId, attempts: 1, lastError: 'refused' }]);
  expect(await deviceB.store.database.reader.$count(fixtureLines)).toBe(150);
});

it('uploads nothing while another account is signed in, and resumes when the owner returns', async () => {
  const { account, deviceA, deviceB, line } = await createSyncedEmulatorDevices();
  const otherAccount = await createEmulatorAccount();
  await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });

  await deviceA.auth.signIn(otherAccount.email, otherAccount.password);
  expect(await deviceA.engine.syncNow()).toBe('signed_out');
  expect(await deviceA.listOutboxItems()).toMatchObject([{ attempts: 0 }]);

  await deviceA.auth.signIn(account.email, account.password);
  await syncDevices(deviceA, deviceB);
  expect(await deviceB.findRecord('fixtureLine', line.id)).toMatchObject({ quantity: 5 });
});

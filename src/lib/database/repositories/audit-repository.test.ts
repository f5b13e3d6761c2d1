import { createFakeClock } from '@dev/fakes/fake-clock';
import { seedAudit, seedAuditWithSpace, seedFixtureLine } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { findLiveRecord } from '@/lib/database/record-reads';
import { createAudit, deleteAudit, listAudits, updateAudit } from './audit-repository';

describe('audit repository', () => {
  it('creates a draft and stores its text unchanged', async () => {
    const store = await createTestStore();
    const details = { siteName: 'O\'Neil "B" 100% 💡', client: null, addressText: '1 Rue de l’École', buildingType: 'retail' } as const;

    const id = await createAudit(store, details);

    expect(await listAudits(store.database.reader)).toMatchObject([{ id, status: 'draft', ...details }]);
  });

  it('lists the newest audit first', async () => {
    const clock = createFakeClock();
    const store = await createTestStore({ clock });
    await seedAudit(store, { siteName: 'Older' });
    clock.advanceByMs(1);
    await seedAudit(store, { siteName: 'Newer' });

    expect(await listAudits(store.database.reader)).toMatchObject([{ siteName: 'Newer' }, { siteName: 'Older' }]);
  });

  it('changes the status and keeps the other fields', async () => {
    const store = await createTestStore();
    const audit = await seedAudit(store, { client: 'City' });

    await updateAudit(store, { id: audit.id, status: 'complete' });

    expect(await listAudits(store.database.reader)).toMatchObject([{ status: 'complete', client: 'City' }]);
  });

  it('deletes an audit with its descendants and no other audit', async () => {
    const store = await createTestStore();
    const { audit, space } = await seedAuditWithSpace(store);
    const line = await seedFixtureLine(store, space);
    const otherAudit = await seedAudit(store);

    await deleteAudit(store, audit.id);

    expect(await listAudits(store.database.reader)).toEqual([otherAudit]);
    expect(await findLiveRecord(store.database.reader, 'fixtureLine', line.id)).toBeNull();
  });
});

import { createFakeClock } from '@dev/fakes/fake-clock';
import { seedAuditWithSpace, seedFixtureLine, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { createTestStore } from '@dev/testing/test-store';
import { eq } from 'drizzle-orm';
import { fixtureLines } from '@/lib/database/record-tables';
import { deletePhoto, listPhotos } from './photo-repository';

async function createSpaceWithPhotos() {
  const clock = createFakeClock();
  const store = await createTestStore({ clock });
  const { floor, space } = await seedAuditWithSpace(store);
  const oldLine = await seedFixtureLine(store, space);
  clock.advanceByMs(1);
  const newLine = await seedFixtureLine(store, space);
  const photoIds = [];
  for (const parent of [oldLine, newLine, space, oldLine, await seedSpace(store, floor)]) {
    clock.advanceByMs(1);
    photoIds.push((await seedPhoto(store, parent)).id);
  }
  const listIds = async (fixtureLineId?: string) => (await listPhotos(store.database.reader, { spaceId: space.id, fixtureLineId })).map(photo => photo.id);
  return { store, oldLine, photoIds, listIds };
}

it('lists a line’s photos oldest first', async () => {
  const { oldLine, photoIds, listIds } = await createSpaceWithPhotos();

  expect(await listIds(oldLine.id)).toEqual([photoIds[0], photoIds[3]]);
});

it('lists a space’s own photos and then those of its lines, newest line first', async () => {
  const { photoIds, listIds } = await createSpaceWithPhotos();

  expect(await listIds()).toEqual([photoIds[2], photoIds[1], photoIds[0], photoIds[3]]);
});

it('omits a deleted photo', async () => {
  const { store, oldLine, photoIds, listIds } = await createSpaceWithPhotos();

  await deletePhoto(store, photoIds[0]!);

  expect(await listIds(oldLine.id)).toEqual([photoIds[3]]);
});

it('omits a photo whose line has not been pulled yet', async () => {
  const { store, oldLine, photoIds, listIds } = await createSpaceWithPhotos();

  await store.database.runTransaction('sync', async transaction => transaction.delete(fixtureLines).where(eq(fixtureLines.id, oldLine.id)));

  expect(await listIds()).toEqual([photoIds[2], photoIds[1]]);
});

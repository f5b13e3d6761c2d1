import type { Space } from '@/domain/records';
import type { RecordStore } from '@/lib/database/record-store';
import type { NewRecord } from '@/lib/database/record-writes';
import { screen } from '@testing-library/react-native';
import { renderApp } from './render-app';
import { seedAuditWithSpace } from './seed-records';

type RenderSpaceOptions<Seeded> = {
  space?: Partial<NewRecord<'space'>>;
  /** Writes the space's records. Its result is returned as `seeded`. */
  seed?: (store: RecordStore, space: Space) => Promise<Seeded>;
};

/** Launches the app offline, so that every write stays in the outbox, and opens the only space of the only audit. */
export async function renderSpace<Seeded = undefined>({ space: spaceOverrides, seed }: RenderSpaceOptions<Seeded> = {}) {
  const { seeded: records, ...app } = await renderApp({
    isOnline: false,
    async seed(store) {
      const parents = await seedAuditWithSpace(store, spaceOverrides);
      return { ...parents, seeded: await seed?.(store, parents.space) as Seeded };
    },
  });

  await app.user.press(await screen.findByText(records.audit.siteName));
  await app.user.press(await screen.findByText(records.space.name));
  await screen.findByRole('button', { name: 'Add fixture' });

  return { ...app, ...records };
}

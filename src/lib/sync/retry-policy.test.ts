import { seedFixtureLine } from '@dev/testing/seed-records';
import { createSyncedDevices, syncDevices } from '@dev/testing/test-device';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { outboxItems } from '@/lib/database/sync-tables';
import { calculateRetryDelayMs, matchDueItems, recordFailure } from './retry-policy';

const TWO_YEARS_MS = 2 * 365 * 24 * 3_600_000;

it('backs off from 30 s, doubling to 30 min', () => {
  const delaySeconds = range(1, 10).map(failureCount => calculateRetryDelayMs('unreachable', failureCount) / 1000);

  expect(delaySeconds).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800, 1800]);
});

it('retries a timeout after 30 s however often it failed', () => {
  expect(calculateRetryDelayMs('timeout', 7)).toBe(30_000);
});

describe('when the clock moves back two years', () => {
  it('ends a running backoff', async () => {
    const { deviceA, line } = await createSyncedDevices();
    const { database, clock } = deviceA.store;
    await deviceA.updateRecord('fixtureLine', line.id, { quantity: 5 });
    await database.runTransaction('sync', transaction => recordFailure(transaction, { where: sql`1`, cause: 'refused', timeMs: clock.getTimeMs() }));

    expect(await database.reader.$count(outboxItems, matchDueItems(clock.getTimeMs()))).toBe(0);
    expect(await database.reader.$count(outboxItems, matchDueItems(clock.getTimeMs() - TWO_YEARS_MS))).toBe(1);
  });

  it('ends a running Undo period', async () => {
    const { deviceA, space } = await createSyncedDevices();
    await seedFixtureLine(deviceA.store, space, {}, { isUndoable: true });
    deviceA.clock.advanceByMs(-TWO_YEARS_MS);

    await syncDevices(deviceA);

    expect(await deviceA.listOutboxItems()).toEqual([]);
  });
});

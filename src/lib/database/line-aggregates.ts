import { sql } from 'drizzle-orm';
import { fixtureLines } from './record-tables';

/** SQL aggregates over the selected fixture lines. Each is 0 when there is no line. */
export const LINE_TOTALS = {
  fixtureCount: sql<number>`coalesce(sum(${fixtureLines.quantity}), 0)`,
  connectedWatts: sql<number>`total(${fixtureLines.quantity} * ${fixtureLines.wattsPerFixture})`,
};

import type { Database, Transaction } from './database';
import type { Clock } from '@/lib/clock';

/** One account's database, with the clock and the id source that its writes need. */
export type RecordStore = {
  database: Database;
  clock: Clock;
  createId: () => string;
};

/** An open transaction for a change that the auditor made. */
export type RecordWriter = {
  transaction: Transaction;
  timeMs: number;
  createId: () => string;
};

export function writeLocalChange<Result>(store: RecordStore, work: (writer: RecordWriter) => Promise<Result>): Promise<Result> {
  return store.database.runTransaction('local', transaction =>
    work({ transaction, timeMs: store.clock.getTimeMs(), createId: store.createId }));
}

import type { SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '@/lib/database/database';
import type { FailureCause } from '@/lib/database/sync-tables';
import { and, gt, inArray, isNotNull, min, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { UNDO_PERIOD_MS } from '@/domain/limits';
import { formatTimestamp } from '@/lib/clock';
import { outboxItems } from '@/lib/database/sync-tables';

/** An item is in error from this many failed attempts on. */
export const MAX_ATTEMPTS = 8;

const MIN_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;

/** These causes say nothing about the item, so it is still retried while it is in error. */
const TRANSIENT_CAUSES: FailureCause[] = ['timeout', 'unreachable', 'server_error'];

const { attempts, lastError, nextTryAt, heldUntil } = outboxItems;

/** 30 s after the first failure, doubling to 30 min. A timeout is always retried after 30 s. */
export function calculateRetryDelayMs(cause: FailureCause, failureCount: number): number {
  return cause === 'timeout' ? MIN_RETRY_DELAY_MS : Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

// A deadline beyond the longest possible delay was set before the clock moved back, and counts as expired.
function matchRunningDeadline(deadline: typeof nextTryAt | typeof heldUntil, timeMs: number, maxDelayMs: number): SQL {
  return sql`coalesce(${deadline} between ${formatTimestamp(timeMs + 1)} and ${formatTimestamp(timeMs + maxDelayMs)}, 0)`;
}

function matchRetriedItems(): SQL {
  return sql`(${attempts} < ${MAX_ATTEMPTS} or ${inArray(lastError, TRANSIENT_CAUSES)})`;
}

function matchItemsInBackoff(timeMs: number): SQL {
  return sql`(${lastError} is not null and ${matchRunningDeadline(nextTryAt, timeMs, MAX_RETRY_DELAY_MS)})`;
}

/** Matches the items in their Undo period. */
export function matchHeldItems(timeMs: number): SQL {
  return matchRunningDeadline(heldUntil, timeMs, UNDO_PERIOD_MS);
}

/** Matches the items that are not held, not in backoff and not waiting for Retry. */
export function matchDueItems(timeMs: number): SQL {
  return sql`(not ${matchHeldItems(timeMs)} and not ${matchItemsInBackoff(timeMs)} and ${matchRetriedItems()})`;
}

/** The time until the next Undo period or backoff ends among the items that match `where`, or null if none is running. */
export async function getNextDueDelayMs(reader: Reader, where: SQL, timeMs: number): Promise<number | null> {
  const deadline = sql<string | null>`case
    when ${matchHeldItems(timeMs)} then ${heldUntil}
    when ${matchItemsInBackoff(timeMs)} and ${matchRetriedItems()} then ${nextTryAt} end`;
  const [row] = await reader.select({ dueAt: min(deadline) }).from(outboxItems).where(where);
  return row?.dueAt ? Date.parse(row.dueAt) - timeMs : null;
}

type Failure = { where: SQL; cause: FailureCause; timeMs: number };

/** Stores `cause` on the items that match `where` and starts their backoff. A timeout counts no attempt. */
export async function recordFailure(transaction: Transaction, { where, cause, timeMs }: Failure): Promise<void> {
  const getRetryTimestamp = (failureCount: number) => formatTimestamp(timeMs + calculateRetryDelayMs(cause, failureCount));
  const retryTimestampCases = range(MAX_ATTEMPTS).map(count => sql`when ${count} then ${getRetryTimestamp(count + 1)}`);
  await transaction.update(outboxItems).set({
    lastError: cause,
    attempts: sql`${attempts} + ${cause === 'timeout' ? 0 : 1}`,
    nextTryAt: sql`case ${attempts} ${sql.join(retryTimestampCases, sql` `)} else ${getRetryTimestamp(MAX_ATTEMPTS)} end`,
  }).where(where);
}

/** Resets the attempts of the failed items that match `where`, or of all of them, which makes them due. */
export async function clearFailures(transaction: Transaction, where?: SQL): Promise<void> {
  await transaction.update(outboxItems).set({ attempts: 0, lastError: null }).where(and(isNotNull(lastError), where));
}

/** Ends every running backoff and keeps the attempt counts. */
export async function skipBackoff(transaction: Transaction, timeMs: number): Promise<void> {
  const timestamp = formatTimestamp(timeMs);
  await transaction.update(outboxItems).set({ nextTryAt: timestamp }).where(and(isNotNull(lastError), gt(nextTryAt, timestamp)));
}

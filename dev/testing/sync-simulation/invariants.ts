import type { FakeAccount } from '@dev/fakes/fake-remote-server';
import type { Snapshot, Write, WriteHistory } from './write-history';
import { pickSyncedFields } from '@dev/testing/synced-records';
import { groupBy, isEqual } from 'es-toolkit';
import { ENTITY_NAMES } from '@/lib/database/entities';
import { getParentIds, hasSameContent } from './write-history';

// Each function returns one message for each violation.

export function getServerSnapshot(account: FakeAccount): Snapshot {
  return new Map(ENTITY_NAMES.flatMap(entity => Object.values(account.documents[entity])
    .map(({ id, fields }) => [id, { entity, record: pickSyncedFields(entity, fields) }] as const)));
}

function isLive(snapshot: Snapshot, id: string): boolean {
  return snapshot.get(id)?.record.deleted === false;
}

export function findOrphans(server: Snapshot): string[] {
  return [...server.values()]
    .filter(version => !version.record.deleted && !getParentIds(version).every(id => isLive(server, id)))
    .map(({ entity, record }) => `${entity} ${record.id} is live on the server under a missing or deleted parent`);
}

export function findDivergence(server: Snapshot, device: Snapshot): string[] {
  return [...new Set([...server.keys(), ...device.keys()])]
    .filter(id => (isLive(server, id) || isLive(device, id)) && !isEqual(server.get(id), device.get(id)))
    .map(id => `record ${id} is ${JSON.stringify(device.get(id))} on a device and ${JSON.stringify(server.get(id))} on the server`);
}

function holdsWinningWrite(server: Snapshot, id: string, writes: Write[]): boolean {
  const stored = server.get(id);
  if (stored?.entity === 'photo' && writes.some(write => write.record.deleted)) {
    return stored.record.deleted;
  }
  return stored !== undefined
    && writes.every(write => write.record.updatedAt <= stored.record.updatedAt)
    && writes.some(({ record }) => hasSameContent(record, stored.record) && (record.deleted || !stored.record.deleted));
}

/** An edit may lose only to a later edit of the same record, or to a photo's tombstone. */
export function findLostEdits(server: Snapshot, { writes, erasedIds }: WriteHistory): string[] {
  return Object.entries(groupBy(writes, write => write.record.id))
    .filter(([id, recordWrites]) => erasedIds.has(id) ? server.has(id) : !holdsWinningWrite(server, id, recordWrites))
    .map(([id]) => `record ${id} is ${JSON.stringify(server.get(id))} on the server, which is not its last write`);
}

function hasSeenWrite(deletion: Write, { deviceIndex, record }: Write): boolean {
  const seen = deletion.seenRows.get(record.id)?.record;
  return deviceIndex === deletion.deviceIndex
    || (seen !== undefined && (seen.updatedAt > record.updatedAt || (hasSameContent(seen, record) && (seen.deleted || !record.deleted))));
}

/** A record may return to the device that deleted it only through a write in its subtree that the device had not seen. */
export function findUnexplainedReturns(device: Snapshot, deviceIndex: number, { writes, isInSubtree }: WriteHistory): string[] {
  return writes
    .filter(write => write.deviceIndex === deviceIndex && write.record.deleted && isLive(device, write.record.id))
    .filter(deletion => !writes.some(write => isInSubtree(write, deletion.record.id) && !hasSeenWrite(deletion, write)))
    .map(({ entity, record }) => `${entity} ${record.id} returned to device ${deviceIndex} with no unseen write`);
}

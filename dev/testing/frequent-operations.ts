import type { RecordStore } from '@/lib/database/record-store';
import { omit } from 'es-toolkit';
import { getLiveRecord } from '@/lib/database/record-reads';
import { listTreeFloors, listTreeSpacePage, readAuditTotals, readFloorTotals } from '@/lib/database/repositories/audit-tree-repository';
import { createFixtureLine, listFixtureLines, undoCreateFixtureLine } from '@/lib/database/repositories/fixture-line-repository';
import { listUsedVariants } from '@/lib/database/repositories/fixture-variant-repository';
import { adjustQuantity } from '@/lib/database/repositories/quantity-repository';
import { findSpaceDetail, readSpaceTotals, updateSpace } from '@/lib/database/repositories/space-repository';
import { getAuditSyncBadge } from '@/lib/database/repositories/sync-status-repository';

/** A store, and one line in it with its ancestors. */
export type OperationTarget = { store: RecordStore } & Record<'auditId' | 'floorId' | 'spaceId' | 'lineId', string>;

// Each function makes the repository calls of one action, and then the reads that refresh its screen.

export async function openSpace({ store: { database: { reader } }, auditId, spaceId }: OperationTarget): Promise<void> {
  await findSpaceDetail(reader, spaceId);
  await readSpaceTotals(reader, spaceId);
  await listFixtureLines(reader, spaceId);
  await listUsedVariants(reader, auditId);
}

export async function openAuditDetail({ store: { database: { reader } }, auditId, floorId }: OperationTarget): Promise<void> {
  await getLiveRecord(reader, 'audit', auditId);
  await listTreeFloors(reader, auditId);
  await readAuditTotals(reader, auditId);
  await getAuditSyncBadge(reader, auditId);
  await readFloorTotals(reader, floorId);
  await listTreeSpacePage(reader, floorId, 0);
}

export async function incrementQuantity(target: OperationTarget): Promise<void> {
  await adjustQuantity(target.store, { entity: 'fixtureLine', id: target.lineId, delta: 1 });
  await openSpace(target);
}

/** The Undo keeps the space the same for the next call. */
export async function addAndUndoLine(target: OperationTarget): Promise<void> {
  const { store, lineId } = target;
  const addedId = await createFixtureLine(store, omit(await getLiveRecord(store.database.reader, 'fixtureLine', lineId), ['id']));
  await openSpace(target);
  await undoCreateFixtureLine(store, addedId);
}

export async function saveSpaceField({ store, spaceId }: OperationTarget): Promise<void> {
  const { areaValue } = await getLiveRecord(store.database.reader, 'space', spaceId);
  await updateSpace(store, { id: spaceId, changes: { areaValue: (areaValue ?? 0) + 1 } });
  await findSpaceDetail(store.database.reader, spaceId);
}

import type { OperationTarget } from '@dev/testing/frequent-operations';
import type { TestDevice } from '@dev/testing/test-device';
import type { SqlValue } from './sql-connection';
import { createFakeRemoteServer } from '@dev/fakes/fake-remote-server';
import { openNodeSqlConnection } from '@dev/fakes/node-sql-connection';
import { addAndUndoLine, incrementQuantity, openAuditDetail, openSpace, saveSpaceField } from '@dev/testing/frequent-operations';
import { seedAudit, seedAuditWithSpace, seedControl, seedFixtureLine, seedPhoto } from '@dev/testing/seed-records';
import { createTestDevice, markPhotosUploaded, syncDevices } from '@dev/testing/test-device';
import { countDueUploads, findDownloadInDraftAudits, findDownloadInSpaces, findDueUpload, findRemovablePhoto } from '@/lib/sync/photo-queues';
import { openDatabase } from './database';
import { getLiveRecord } from './record-reads';
import { deleteAudit } from './repositories/audit-repository';
import { findSpacePosition, readSpaceSearchIndex } from './repositories/audit-tree-repository';
import { listControls } from './repositories/control-repository';
import { duplicateFloor, duplicateSpace } from './repositories/copy-repository';
import { listCopySources } from './repositories/copy-source-repository';
import { findFixtureLineDetail } from './repositories/fixture-line-repository';
import { countGroupLines } from './repositories/fixture-variant-repository';
import { listPhotoIds, listPhotos } from './repositories/photo-repository';
import { findFollowingSpace, findMeasurementSources, readNewSpaceContext } from './repositories/space-repository';
import { listSpaceContents, readAuditSummary } from './repositories/summary-repository';

type Target = OperationTarget & { device: TestDevice; otherDevice: TestDevice; reader: TestDevice['store']['database']['reader'] };

// The other tables hold a few rows.
const TABLE_SCAN_PATTERN = /^SCAN (?:audits|floors|spaces|fixtureLines|controls|photos|outboxItems)\b|AUTOMATIC/;

const OPERATIONS: Record<string, (target: Target) => Promise<unknown>> = {
  'opening Audit detail': openAuditDetail,
  'opening a space': openSpace,
  '+1': incrementQuantity,
  'Add and Undo': addAndUndoLine,
  'saving a field': saveSpaceField,
  'locating a space in the tree': ({ reader, spaceId }) => findSpacePosition(reader, spaceId),
  'searching the tree': ({ reader, auditId }) => readSpaceSearchIndex(reader, auditId),
  'the Add space sheet': ({ reader, floorId }) => readNewSpaceContext(reader, floorId),
  'Next space': async ({ reader, spaceId }) => findFollowingSpace(reader, await getLiveRecord(reader, 'space', spaceId)),
  'the measurement suggestions': async ({ reader, spaceId }) => findMeasurementSources(reader, await getLiveRecord(reader, 'space', spaceId)),
  'the copy sources': ({ reader, auditId }) => listCopySources(reader, auditId),
  'Fixture detail': ({ reader, lineId }) => findFixtureLineDetail(reader, lineId),
  'the watts correction': async ({ reader, lineId }) => countGroupLines(reader, await getLiveRecord(reader, 'fixtureLine', lineId)),
  'the Controls tab': ({ reader, spaceId }) => listControls(reader, spaceId),
  'the Photos tab': ({ reader, spaceId }) => listPhotos(reader, { spaceId }),
  'the photos of a line': ({ reader, spaceId, lineId }) => listPhotos(reader, { spaceId, fixtureLineId: lineId }),
  'the summary': ({ reader, auditId }) => readAuditSummary(reader, auditId),
  'the CSV': ({ reader, auditId }) => listSpaceContents(reader, auditId),
  'duplicating a space': ({ store, spaceId }) => duplicateSpace(store, { id: spaceId, copyCount: 1 }),
  'duplicating a floor': ({ store, floorId }) => duplicateFloor(store, { id: floorId, copyCount: 1 }),
  'deleting an audit': ({ store, auditId }) => deleteAudit(store, auditId),
  'the photo queues': ({ reader, spaceId }) => Promise.all([
    countDueUploads(reader, 0),
    findDueUpload(reader, 0, []),
    findRemovablePhoto(reader, true, []),
    findDownloadInSpaces(reader, [spaceId], []),
    findDownloadInDraftAudits(reader, []),
  ]),
};

/** The app never runs ANALYZE, so the plans for these few rows are also the plans for a large account. */
async function listScans(runOperation: (target: Target) => Promise<unknown>) {
  const connection = openNodeSqlConnection(':memory:');
  const statements = new Map<string, SqlValue[]>();
  const database = await openDatabase({
    ...connection,
    executeSql(source, parameters) {
      statements.set(source, parameters);
      return connection.executeSql(source, parameters);
    },
  });
  const server = createFakeRemoteServer();
  const device = await createTestDevice(server, { database });
  const { store } = device;
  const { audit, floor, space } = await seedAuditWithSpace(store);
  const line = await seedFixtureLine(store, space);
  await Promise.all([seedControl(store, space), seedPhoto(store, line)]);
  await markPhotosUploaded(store);

  statements.clear();
  await runOperation({ store, device, otherDevice: await createTestDevice(server), reader: database.reader, auditId: audit.id, floorId: floor.id, spaceId: space.id, lineId: line.id });

  // A partial index holds only the rows that its query needs, so a scan of one is allowed.
  const partialIndexNames = (await connection.executeSql('select name from sqlite_schema where type = \'index\' and sql like \'% WHERE %\'', [])).flat();
  const scans = [];
  for (const [source, parameters] of statements) {
    const steps = (await connection.executeSql(`EXPLAIN QUERY PLAN ${source}`, parameters)).map(row => String(row.at(-1)));
    scans.push(...steps.filter(step => TABLE_SCAN_PATTERN.test(step) && !partialIndexNames.some(name => step.endsWith(` ${name}`))).map(step => ({ step, source })));
  }
  return scans;
}

it.each(Object.entries(OPERATIONS))('uses an index for every statement of %s', async (_name, runOperation) => {
  expect(await listScans(runOperation)).toEqual([]);
});

it('scans only the outbox in a sync cycle, which sends all of it', async () => {
  const scans = await listScans(async ({ device, otherDevice }) => {
    await seedAudit(otherDevice.store);
    await syncDevices(otherDevice, device);
  });

  expect(scans.filter(({ step }) => !step.startsWith('SCAN outboxItems'))).toEqual([]);
});

it('detects a statement that scans its table', async () => {
  expect(await listScans(({ reader }) => listPhotoIds(reader))).toHaveLength(1);
});

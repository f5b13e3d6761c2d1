import type { RulesTestContext, RulesTestEnvironment } from '@firebase/rules-unit-testing';
import type { EntityName } from '@/domain/records';
import type { SyncedRecord } from '@/lib/sync/remote-store';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { DEMO_FIREBASE_OPTIONS } from '@dev/service-addresses';
import { createSyncedRecords } from '@dev/testing/synced-records';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getTableName } from 'drizzle-orm';
import { isNotNil, omit, omitBy } from 'es-toolkit';
import { collection, collectionGroup, deleteDoc, deleteField, doc, getDoc, getDocs, setDoc, setLogLevel } from 'firebase/firestore';
import { z } from 'zod';
import { ENTITIES, ENTITY_NAMES } from '@/lib/database/entities';

type Client = ReturnType<RulesTestContext['firestore']>;
type FieldSchema = z.core.JSONSchema.JSONSchema;

const DENIED = { code: 'permission-denied' };
const TIMESTAMP = '2026-03-02T09:00:00.000Z';

let environment: RulesTestEnvironment;
let records: Record<EntityName, SyncedRecord>;
let ownerId: string;
let owner: Client;

const getCollectionPath = (entity: EntityName) => `users/${ownerId}/${getTableName(ENTITIES[entity].table)}`;
const getOtherUser = () => environment.authenticatedContext('other-user').firestore();
const getSignedOutUser = () => environment.unauthenticatedContext().firestore();
const STRANGERS: [string, () => Client][] = [['another user', getOtherUser], ['a signed-out user', getSignedOutUser]];

function writeAsServer(path: string, fields: object): Promise<void> {
  return environment.withSecurityRulesDisabled(context => setDoc(doc(context.firestore(), path), fields, { merge: true }));
}

/** An undefined value in `changes` leaves that field out. */
function writeRecord(client: Client, entity: EntityName, changes: object = {}): Promise<void> {
  const fields = omitBy({ ...records[entity], ownerId, revision: 1, ...changes }, value => value === undefined);
  return setDoc(doc(client, getCollectionPath(entity), String(fields.id)), fields, { merge: true });
}

function getFieldSchemas(entity: EntityName): [string, FieldSchema][] {
  const properties = z.toJSONSchema(ENTITIES[entity].schema).properties as Record<string, FieldSchema>;
  return Object.entries(omit(properties, ['id'])).map(([field, schema]) => [field, schema.anyOf?.[0] ?? schema]);
}

/** Values at and just beyond each bound of the field, and values of other types. */
function listProbeValues({ minimum, maximum, maxLength, enum: enumValues = [] }: FieldSchema): unknown[] {
  const hasRange = isNotNil(minimum) && isNotNil(maximum) && maximum < Number.MAX_SAFE_INTEGER;
  const numbers = hasRange ? [minimum - 1, minimum - 0.01, minimum, minimum + 0.5, maximum, maximum + 0.01, maximum + 1] : [];
  const texts = isNotNil(maxLength) ? ['a', 'é', '漢', '💡'].flatMap(character => [character.repeat(maxLength), character.repeat(maxLength + 1)]) : [];
  const multilineTexts = isNotNil(maxLength) ? ['💡'.padEnd(maxLength, '\n').concat('a'), '💡'.padEnd(maxLength + 1, '\n').concat('a')] : [];
  return [...numbers, ...texts, ...multilineTexts, ...enumValues, undefined, null, '', 'text', 1.5, Number.NaN, true, ['text']];
}

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: DEMO_FIREBASE_OPTIONS.projectId });
  records = await createSyncedRecords();
});

beforeEach(() => {
  ownerId = randomUUID();
  owner = environment.authenticatedContext(ownerId).firestore();
});

afterAll(() => environment.cleanup());

describe.each(ENTITY_NAMES)('a document of %s', (entity) => {
  const getReference = (client: Client) => doc(client, getCollectionPath(entity), records[entity].id);

  it('is created, updated and listed by its owner', async () => {
    await writeRecord(owner, entity);
    await writeRecord(owner, entity, { deleted: true, revision: 2 });

    const { docs } = await getDocs(collection(owner, getCollectionPath(entity)));

    expect(docs.map(snapshot => snapshot.get('deleted'))).toEqual([true]);
  });

  it.each(STRANGERS)('is not read by %s', async (_, getClient) => {
    await writeRecord(owner, entity);
    const client = getClient();

    await expect(getDoc(getReference(client))).rejects.toMatchObject(DENIED);
    await expect(getDocs(collection(client, getCollectionPath(entity)))).rejects.toMatchObject(DENIED);
    await expect(getDocs(collectionGroup(client, getTableName(ENTITIES[entity].table)))).rejects.toMatchObject(DENIED);
  });

  it.each(STRANGERS)('is not created or updated by %s', async (_, getClient) => {
    const client = getClient();
    await expect(writeRecord(client, entity)).rejects.toMatchObject(DENIED);
    await expect(writeRecord(client, entity, { ownerId: 'other-user' })).rejects.toMatchObject(DENIED);

    await writeRecord(owner, entity);

    await expect(writeRecord(client, entity, { deleted: true })).rejects.toMatchObject(DENIED);
  });

  it.each([{ ownerId: 'other-user' }, { plan: 'pro' }, { role: 'admin' }, { revision: 0 }, { revision: 1.5 }])('is not created or updated with %j', async (changes) => {
    await expect(writeRecord(owner, entity, changes)).rejects.toMatchObject(DENIED);

    await writeRecord(owner, entity);

    await expect(writeRecord(owner, entity, changes)).rejects.toMatchObject(DENIED);
  });

  it('needs an id field that equals its document id', async () => {
    const fields = { ...records[entity], ownerId, revision: 1, id: randomUUID() };

    await expect(setDoc(getReference(owner), fields)).rejects.toMatchObject(DENIED);
  });

  it('is not updated with an older updatedAt', async () => {
    await writeRecord(owner, entity, { updatedAt: '2026-03-02T09:00:00.001Z' });

    await expect(writeRecord(owner, entity, { updatedAt: TIMESTAMP })).rejects.toMatchObject(DENIED);
  });

  it('is not deleted, even by its owner', async () => {
    await writeRecord(owner, entity);

    await expect(deleteDoc(getReference(owner))).rejects.toMatchObject(DENIED);
  });

  it('stays editable with a field that the server added, which the owner cannot change', async () => {
    await writeRecord(owner, entity);
    await writeAsServer(getReference(owner).path, { plan: 'pro' });

    await expect(writeRecord(owner, entity, { deleted: true })).resolves.toBeUndefined();
    await expect(writeRecord(owner, entity, { deleted: true, plan: deleteField() })).rejects.toMatchObject(DENIED);
  });

  it('accepts exactly the values that the domain schema accepts', async () => {
    const probes = getFieldSchemas(entity).flatMap(([field, schema]) => listProbeValues(schema).map(value => ({ [field]: value })));

    const results = await Promise.all(probes.map(async changes => ({
      changes,
      isAllowed: await writeRecord(owner, entity, { ...changes, id: randomUUID() }).then(() => true, () => false),
      isValid: ENTITIES[entity].schema.safeParse({ ...records[entity], ...changes }).success,
    })));

    expect(results.filter(({ isAllowed, isValid }) => isAllowed !== isValid)).toEqual([]);
  });
});

it('lists no enum value that the domain schemas lack', () => {
  const enumChecks = [...readFileSync('firestore.rules', 'utf8').matchAll(/data\.(\w+) in \[(.+)\]/g)];
  const ruleEnums = enumChecks.map(([, field, values]) => [field, values?.match(/(?<=')\w+(?=')/g)]);

  const domainEnums = ENTITY_NAMES.flatMap(getFieldSchemas).flatMap(([field, schema]) => schema.enum ? [[field, schema.enum]] : []);

  expect(ruleEnums).toEqual(domainEnums);
});

describe('the head', () => {
  const getReference = (client: Client) => doc(client, `users/${ownerId}/sync/head`);
  const writeHead = (client: Client, fields: object) => setDoc(getReference(client), { ownerId, ...fields }, { merge: true });
  const pendingUpload = { auditIds: [randomUUID()], reportedAt: TIMESTAMP };

  it.each([0, 2, '1'])('is not created at revision %j', async (revision) => {
    await expect(writeHead(owner, { revision })).rejects.toMatchObject(DENIED);
  });

  it('rises by exactly 1', async () => {
    await writeHead(owner, { revision: 1 });

    await expect(writeHead(owner, { revision: 1 })).rejects.toMatchObject(DENIED);
    await expect(writeHead(owner, { revision: 3 })).rejects.toMatchObject(DENIED);
    await expect(writeHead(owner, { revision: 2 })).resolves.toBeUndefined();
  });

  it.each(STRANGERS)('is not read or written by %s', async (_, getClient) => {
    const client = getClient();

    await expect(getDoc(getReference(client))).rejects.toMatchObject(DENIED);
    await expect(writeHead(client, { revision: 1 })).rejects.toMatchObject(DENIED);
  });

  it.each([
    { ownerId: 'other-user' },
    { plan: 'pro' },
    { lastDeviceId: 'tablet', pendingUploads: { tablet: { ...pendingUpload, role: 'admin' } } },
  ])('is not written with %j', async (fields) => {
    await expect(writeHead(owner, { revision: 1, ...fields })).rejects.toMatchObject(DENIED);
  });

  it('lets a device change only its own pending uploads', async () => {
    await writeHead(owner, { revision: 1, lastDeviceId: 'tablet', pendingUploads: { tablet: pendingUpload } });
    const removal = { revision: 2, pendingUploads: { tablet: deleteField() } };

    await expect(writeHead(owner, { ...removal, lastDeviceId: 'phone' })).rejects.toMatchObject(DENIED);
    await expect(writeHead(owner, { ...removal, lastDeviceId: 'tablet' })).resolves.toBeUndefined();
  });

  it('is not deleted', async () => {
    await writeHead(owner, { revision: 1 });

    await expect(deleteDoc(getReference(owner))).rejects.toMatchObject(DENIED);
  });
});

describe('the profile', () => {
  const getReference = (client: Client) => doc(client, `users/${ownerId}`);

  it('is read by its owner only', async () => {
    await writeAsServer(`users/${ownerId}`, { plan: 'free' });

    expect((await getDoc(getReference(owner))).get('plan')).toBe('free');
    await expect(getDoc(getReference(getOtherUser()))).rejects.toMatchObject(DENIED);
    await expect(getDoc(getReference(getSignedOutUser()))).rejects.toMatchObject(DENIED);
    await expect(getDocs(collection(owner, 'users'))).rejects.toMatchObject(DENIED);
  });

  it.each([{ plan: 'pro' }, { role: 'admin' }])('is not created or updated with %j by its owner', async (fields) => {
    await expect(setDoc(getReference(owner), { ownerId, ...fields })).rejects.toMatchObject(DENIED);

    await writeAsServer(`users/${ownerId}`, { plan: 'free' });

    await expect(setDoc(getReference(owner), { ownerId, ...fields }, { merge: true })).rejects.toMatchObject(DENIED);
  });
});

it.each(['settings/plan', 'users/{uid}/sync/other', 'users/{uid}/proposals/first'])('denies the unknown path %s', async (path) => {
  const reference = doc(owner, path.replace('{uid}', ownerId));

  await expect(getDoc(reference)).rejects.toMatchObject(DENIED);
  await expect(setDoc(reference, { ownerId })).rejects.toMatchObject(DENIED);
});

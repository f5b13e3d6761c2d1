import type { DocumentSnapshot } from 'firebase/firestore/lite';
import type { FirebaseClients } from './firebase-clients';
import type { EntityName } from '@/domain/records';
import type { Batch, RemoteDocument, RemoteStore } from '@/lib/sync/remote-store';
import { getTableName } from 'drizzle-orm';
import { FirebaseError } from 'firebase/app';
import { disableNetwork, enableNetwork, doc as getRealtimeDocument, onSnapshot } from 'firebase/firestore';
import { collection, deleteField, doc, documentId, getDoc, getDocs, limit, orderBy, query, startAfter, where, writeBatch } from 'firebase/firestore/lite';
import { ENTITIES } from '@/lib/database/entities';
import { ServerError } from '@/lib/sync/remote-store';

// The lite SDK reports `unknown` when no HTTP reply arrives, so only these codes prove a reply.
const SERVER_ERROR_CODES = new Set(['permission-denied', 'unauthenticated', 'resource-exhausted', 'failed-precondition', 'invalid-argument', 'internal']);

function rethrowClassifiedError(error: unknown): never {
  throw error instanceof FirebaseError && SERVER_ERROR_CODES.has(error.code) ? new ServerError(error.message, { cause: error }) : error;
}

function convertSnapshot(snapshot: DocumentSnapshot): RemoteDocument | null {
  const fields = snapshot.data();
  return fields === undefined ? null : { id: snapshot.id, revision: fields.revision, fields };
}

function createHeadFields(ownerId: string, { revision, epoch, deviceId, pendingAuditIds, sentAt }: Batch) {
  const pendingUpload = pendingAuditIds.length === 0 ? deleteField() : { auditIds: pendingAuditIds, reportedAt: sentAt };
  return { ownerId, revision, epoch, lastDeviceId: deviceId, pendingUploads: { [deviceId]: pendingUpload } };
}

export function createFirestoreRemoteStore({ firestore, realtimeFirestore }: Omit<FirebaseClients, 'auth'>, ownerId: string): RemoteStore {
  const headPath = `users/${ownerId}/sync/head`;
  const getCollection = (entity: EntityName) => collection(firestore, 'users', ownerId, getTableName(ENTITIES[entity].table));

  return {
    async readHead() {
      const snapshot = await getDoc(doc(firestore, headPath)).catch(rethrowClassifiedError);
      return { revision: snapshot.get('revision') ?? 0, epoch: snapshot.get('epoch') ?? null };
    },

    async readPage(entity, start, pageSize) {
      // A range filter, unlike a cursor alone, leaves out a document whose `revision` is not a number.
      const startConstraints = start.documentId === null
        ? [where('revision', '>', start.revision)]
        : [where('revision', '>=', start.revision), startAfter(start.revision, start.documentId)];
      const pageQuery = query(getCollection(entity), orderBy('revision'), orderBy(documentId()), ...startConstraints, limit(pageSize));
      const page = await getDocs(pageQuery).catch(rethrowClassifiedError);
      return page.docs.flatMap(snapshot => convertSnapshot(snapshot) ?? []);
    },

    async readDocument(entity, id) {
      return convertSnapshot(await getDoc(doc(getCollection(entity), id)).catch(rethrowClassifiedError));
    },

    async writeBatch(batch) {
      const firestoreBatch = writeBatch(firestore).set(doc(firestore, headPath), createHeadFields(ownerId, batch), { merge: true });
      for (const { entity, record } of batch.writes) {
        firestoreBatch.set(doc(getCollection(entity), record.id), { ...record, ownerId, revision: batch.revision }, { merge: true });
      }
      await firestoreBatch.commit().catch(rethrowClassifiedError);
    },

    subscribeToHead(onRevision, onError) {
      // Restarting the network resets the SDK's reconnect backoff, which lasts up to 60 s after an outage.
      Promise.all([disableNetwork(realtimeFirestore), enableNetwork(realtimeFirestore)]).catch(onError);
      return onSnapshot(getRealtimeDocument(realtimeFirestore, headPath), snapshot => onRevision(snapshot.get('revision') ?? 0), onError);
    },
  };
}

import {
  collection,
  type CollectionReference,
  doc,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  onSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  runTransaction,
  Timestamp,
  type Transaction,
} from 'firebase/firestore';

import { decodeDocument } from '@domain/document';

import { requestOnline } from './network';
import type { LiveSource } from './use-live-query';

// Offline, Firestore emits an empty snapshot from its memory cache, which would erase the persisted data.
// Listeners skip such snapshots, and need metadata changes to learn when the server has confirmed one.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

export function getCollection(path: string): CollectionReference {
  return collection(getFirestore(), path);
}

export function getDocumentReference(path: string): DocumentReference {
  return doc(getFirestore(), path);
}

function decodeSnapshot<Model>(snapshot: QueryDocumentSnapshot): Model {
  return decodeDocument(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' }), Timestamp);
}

function decodeOptionalSnapshot<Model>(snapshot: DocumentSnapshot): Model | null {
  return snapshot.exists() ? decodeSnapshot(snapshot) : null;
}

/** Resolves to null when the document does not exist. */
export async function fetchDocument<Model>(path: string): Promise<Model | null> {
  return decodeOptionalSnapshot(await requestOnline(() => getDocFromServer(getDocumentReference(path))));
}

export async function fetchDocuments<Model>(query: Query): Promise<Model[]> {
  const snapshot = await requestOnline(() => getDocsFromServer(query));
  return snapshot.docs.map(decodeSnapshot<Model>);
}

export async function fetchCount(query: Query): Promise<number> {
  const snapshot = await requestOnline(() => getCountFromServer(query));
  return snapshot.data().count;
}

/** Emits null while the document does not exist. */
export function watchDocument<Model>(path: string): LiveSource<Model | null> {
  return (onData, onError) =>
    onSnapshot(
      getDocumentReference(path),
      LISTENER_OPTIONS,
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onData(decodeOptionalSnapshot(snapshot));
      },
      onError,
    );
}

export function watchDocuments<Model>(query: Query): LiveSource<Model[]> {
  return (onData, onError) =>
    onSnapshot(
      query,
      LISTENER_OPTIONS,
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onData(snapshot.docs.map(decodeSnapshot<Model>));
      },
      onError,
    );
}

/** Writes now or fails. A plain Firestore write would wait offline and land whenever the connection returns. */
export function commitWrites(addWrites: (transaction: Transaction) => unknown): Promise<void> {
  return requestOnline(() =>
    runTransaction(
      getFirestore(),
      async (transaction) => {
        await addWrites(transaction);
      },
      { maxAttempts: 1 },
    ),
  );
}

/** Safe to retry: it writes nothing if an attempt that timed out has created the document. */
export function createDocumentIfMissing(path: string, fields: DocumentData): Promise<void> {
  const reference = getDocumentReference(path);
  return commitWrites(async (transaction) => {
    if (!(await transaction.get(reference)).exists()) transaction.set(reference, fields);
  });
}

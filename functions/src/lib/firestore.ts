import { decodeDocument } from '@domain/document';
import { initializeApp } from 'firebase-admin/app';
import {
  type CollectionReference,
  type DocumentData,
  type FirestoreDataConverter,
  getFirestore,
  type Query,
  Timestamp,
} from 'firebase-admin/firestore';

export const adminApp = initializeApp();
export const firestore = getFirestore(adminApp);

/** A model as it is stored, which is what `update()` takes: no id, and a Timestamp for each `…At` field. */
export type Stored<Model> = {
  [Name in Exclude<keyof Model, 'id'>]: Name extends `${string}At` ? Timestamp | null : Model[Name];
};

export type Collection<Model> = CollectionReference<Model, Stored<Model>>;

function encodeDocument({ id, ...fields }: DocumentData): DocumentData {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    name.endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  ]);
  return Object.fromEntries(entries);
}

function createConverter<Model>(): FirestoreDataConverter<Model, Stored<Model>> {
  return {
    toFirestore: (model: unknown) => encodeDocument(model as DocumentData) as Stored<Model>,
    fromFirestore: (snapshot) => decodeDocument(snapshot.id, snapshot.data(), Timestamp),
  } as FirestoreDataConverter<Model, Stored<Model>>;
}

export function getCollection<Model>(path: string): Collection<Model> {
  return firestore.collection(path).withConverter(createConverter<Model>());
}

export function getCollectionGroup<Model>(collectionId: string): Query<Model, Stored<Model>> {
  return firestore.collectionGroup(collectionId).withConverter(createConverter<Model>());
}

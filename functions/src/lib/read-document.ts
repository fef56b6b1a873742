import type { DocumentData, DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

import { RequestError } from './request-error';

export async function readRequiredDocument<Model, Fields extends DocumentData>(
  transaction: Transaction,
  reference: DocumentReference<Model, Fields>,
): Promise<Model> {
  const model = (await transaction.get(reference)).data();
  if (!model) {
    throw new RequestError('not-found', `Document ${reference.path} does not exist.`, {
      reason: 'not_found',
    });
  }
  return model;
}

export async function readDocuments<Model, Fields extends DocumentData>(
  transaction: Transaction,
  query: Query<Model, Fields>,
): Promise<Model[]> {
  return (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
}

/** Reads `references` in one request and omits the documents that do not exist. */
export async function readExistingDocuments<Model, Fields extends DocumentData>(
  transaction: Transaction,
  references: DocumentReference<Model, Fields>[],
): Promise<Model[]> {
  if (references.length === 0) return [];
  return (await transaction.getAll(...references)).flatMap((snapshot) => snapshot.data() ?? []);
}

import { z } from 'zod';

import { SENT_PUSH_COLLECTION } from '@dev/fakes/sent-push-collection';
import { DOCUMENTS_URL } from '@tests/support/rest-requests';

const queryResponseSchema = z.array(z.object({ document: z.looseObject({ name: z.string() }).optional() }));

/**
 * Reads every document of every collection at any depth, and returns the ids of the collections in which a
 * document's path or fields contain one of `texts`. The Admin SDK has no query across all collections.
 */
export async function findCollectionsContaining(texts: string[]): Promise<string[]> {
  const response = await fetch(`${DOCUMENTS_URL}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const collectionIds = queryResponseSchema
    .parse(await response.json())
    .flatMap(({ document }) => document ?? [])
    .filter((document) => {
      const json = JSON.stringify(document);
      return texts.some((text) => json.includes(text));
    })
    .map((document) => document.name.split('/').at(-2)!)
    // The fake push sender's log does not exist in production.
    .filter((collectionId) => collectionId !== SENT_PUSH_COLLECTION);
  return [...new Set(collectionIds)].sort();
}

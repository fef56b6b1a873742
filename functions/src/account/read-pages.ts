import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const PAGE_SIZE = 100;

/** Yields the matches of `query` a page at a time, with only `fieldPaths`. A page may be changed or deleted. */
export async function* readPages(
  query: Query<unknown>,
  ...fieldPaths: string[]
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const pageQuery = query
    .select(...fieldPaths)
    .withConverter(null)
    .limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) return;
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

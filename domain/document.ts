/**
 * Milliseconds since the Unix epoch. A top-level field named `…At` is stored as a Firestore Timestamp and
 * converted at the API boundary. A time inside a map is named `…AtMs` and stored as a number.
 */
export type EpochMs = number;

type TimestampClass = abstract new (...parameters: never[]) => { toMillis(): number };

/** Builds the JSON-safe model of a stored document. The client and Admin SDKs each pass their Timestamp. */
export function decodeDocument<Model>(
  id: string,
  fields: Record<string, unknown>,
  Timestamp: TimestampClass,
): Model {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(entries), id };
}

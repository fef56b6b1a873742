import {
  type Arbitrary,
  assert,
  asyncProperty,
  constantFrom,
  gen,
  jsonValue,
  oneof,
  string,
} from 'fast-check';

import { RequestError } from '@functions/lib/request-error';
import { runCallable } from '@tests/support/run-callable';

import { CALLABLE_CASES } from './callable-cases';
import {
  type Accounts,
  buildCaller,
  createAccounts,
  insertLeague,
  readDocumentVersions,
} from './league-fixture';

const SEEDED_CASES = CALLABLE_CASES.map((callableCase, index) => ({ ...callableCase, seed: index }));

const BOUNDARY_VALUES = [
  undefined,
  null,
  '',
  ' ',
  'unknown-id',
  'a/b',
  'a.b',
  '__name__',
  'constructor',
  '\ud800',
  -1,
  0.5,
  2 ** 53,
  [],
  {},
  '빙'.repeat(20_000),
  Array(5000).fill('id'),
];
const malformedValue: Arbitrary<unknown> = oneof(
  { arbitrary: constantFrom<unknown>(...BOUNDARY_VALUES), weight: 4 },
  jsonValue({ maxDepth: 2 }),
  string({ unit: 'binary' }),
);

/** `value`, or one field at any depth inside it, replaced with a malformed value. */
function buildCorruptedValue(value: unknown): Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return malformedValue;
  const corruptedCopies = Object.entries(value).map(([key, field]) =>
    buildCorruptedValue(field).map((corruptedField) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: corruptedField }),
    ),
  );
  return oneof(malformedValue, ...corruptedCopies);
}

let accounts: Accounts;

beforeAll(async () => {
  accounts = await createAccounts();
});

it.each(SEEDED_CASES)(
  '$name accepts corrupted input or refuses it without writing',
  async ({ name, seed, allowedRoles: [role = 'player'], buildInput }) => {
    let league = await insertLeague(accounts);
    let expectedVersions = await readDocumentVersions(league);

    await assert(
      asyncProperty(gen(), async (generate) => {
        const input = generate(buildCorruptedValue, buildInput(league, role));
        const error = await runCallable(name, buildCaller(accounts, role), input).then(
          () => null,
          (reason: unknown) => reason,
        );

        if (error === null) {
          league = await insertLeague(accounts);
          expectedVersions = await readDocumentVersions(league);
          return;
        }
        expect(error).toBeInstanceOf(RequestError);
        expect(await readDocumentVersions(league)).toEqual(expectedVersions);
      }),
      { seed, numRuns: 20, endOnFailure: true },
    );
  },
);

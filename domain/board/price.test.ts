import fc from 'fast-check';

import { parsePriceKrw, priceTextSchema } from './price';
import { LIMITS } from '../limits';

const PROPERTY_OPTIONS = { seed: 150_000, numRuns: 1000 };
const MAX_PRICE = LIMITS.post.priceKrw;

const validPrices = fc.integer({ min: 0, max: MAX_PRICE });

it.each([
  ['150,000', 150_000],
  ['150000원', 150_000],
  [' 150000 ', 150_000],
  ['₩150,000', 150_000],
  ['￦１５０，０００', 150_000],
  ['15만원', 150_000],
  ['15만원'.normalize('NFD'), 150_000],
  ['15만', 150_000],
  ['8만 5천 원', 85_000],
  ['8만5000원', 85_000],
  ['1.1만원', 11_000],
  ['1,000만원', 10_000_000],
  ['5천원', 5000],
  ['0', 0],
])('parses %j as %i won', (text, expectedPrice) => {
  expect(priceTextSchema.parse(text)).toBe(expectedPrice);
});

it.each([
  '원',
  '만원',
  '₩',
  '-5000',
  '1.5',
  '15,00',
  '1e5',
  '15 000',
  '$150',
  '15만 5',
  '1만 20000',
  '5천만',
])('refuses %j as price_invalid', (text) => {
  expect(priceTextSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'price_invalid' }]);
});

it('refuses blank text as missing, not as free', () => {
  expect(priceTextSchema.safeParse('  ').error?.issues).toMatchObject([{ code: 'too_small' }]);
});

it('parses every formatted price back to its value', () => {
  fc.assert(
    fc.property(
      validPrices,
      fc.constantFrom('', '₩', ' '),
      fc.constantFrom('', '원', ' 원 '),
      (price, prefix, suffix) => {
        expect(parsePriceKrw(`${prefix}${price.toLocaleString('en-US')}${suffix}`)).toBe(price);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('refuses every price past the limit, and names the limit', () => {
  fc.assert(
    fc.property(fc.bigInt({ min: BigInt(MAX_PRICE + 1), max: 10n ** 29n }), (price) => {
      const { error } = priceTextSchema.safeParse(String(price));

      expect(error?.issues).toMatchObject([{ code: 'too_big', maximum: MAX_PRICE }]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('refuses oversized text by its length', () => {
  const { error } = priceTextSchema.safeParse('9'.repeat(1_000_000));

  expect(error?.issues).toMatchObject([{ code: 'too_big', origin: 'string' }]);
});

it('refuses a price with a foreign character at any index', () => {
  fc.assert(
    fc.property(validPrices, fc.nat(9), fc.constantFrom(...'-+ex/억$😀'), (price, index, character) => {
      const digits = String(price);

      const { error } = priceTextSchema.safeParse(digits.slice(0, index) + character + digits.slice(index));

      expect(error?.issues).toMatchObject([{ message: 'price_invalid' }]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('answers any text with a storable price or exactly one issue', () => {
  const priceLikeText = fc.string({ unit: fc.constantFrom(...'0159,. 만천원₩'), maxLength: 12 });

  fc.assert(
    fc.property(fc.oneof(priceLikeText, fc.string({ unit: 'binary', size: 'large' })), (text) => {
      const { data: price, error } = priceTextSchema.safeParse(text);

      return error ? error.issues.length === 1 : Number.isInteger(price) && price >= 0 && price <= MAX_PRICE;
    }),
    PROPERTY_OPTIONS,
  );
});

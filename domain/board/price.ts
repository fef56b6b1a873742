import { z } from 'zod';

import { LIMITS } from '../limits';

const MAX_TEXT_LENGTH = 30;

const INTEGER = String.raw`\d{1,3}(?:,\d{3})+|\d+`;
// Captures ten thousands (만), thousands (천) and won. Each is optional, and the lookahead requires one.
const PRICE_PATTERN = new RegExp(
  `^₩? *(?=\\d)(?:((?:${INTEGER})(?:\\.\\d{1,4})?) *만 *)?(?:(\\d) *천 *)?(${INTEGER})? *원?$`,
);

/** Parses "150,000", "₩150000", "15만원" or "8만 5천원" to won. Returns null for any other text. */
export function parsePriceKrw(text: string): number | null {
  const match = PRICE_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match) return null;

  const [tenThousands = 0, thousands = 0, won = 0] = match
    .slice(1)
    .map((digits = '0') => Number(digits.replaceAll(',', '')));
  // In "15만 5", the 5 could mean 5 won or 5,000.
  const hasUnit = tenThousands > 0 || thousands > 0;
  if (hasUnit && won > 0 && (won < 100 || won >= (thousands > 0 ? 1000 : 10_000))) return null;
  return Math.round(tenThousands * 10_000) + thousands * 1000 + won;
}

export const priceTextSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_TEXT_LENGTH)
  .transform(parsePriceKrw)
  .pipe(z.number({ error: 'price_invalid' }))
  .pipe(z.number().max(LIMITS.post.priceKrw));

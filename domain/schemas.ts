import { z } from 'zod';

import { LIMITS } from './limits';

/** Safe as a Firestore path segment, as a map key and as one half of an id joined with an underscore. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export const mediaKeySchema = idSchema;

/** Between the years 1900 and 2100. */
export const epochMsSchema = z.int().min(Date.UTC(1900, 0)).max(Date.UTC(2100, 0));

export const jerseySchema = z.int().min(LIMITS.jersey.min).max(LIMITS.jersey.max);

// Firestore fails on half of a surrogate pair, which is what remains of an emoji that was cut in two.
const WELL_FORMED_TEXT_PATTERN = /^[^\ud800-\udfff]*$/u;

/** Typed text: trimmed, and composed to NFC so that one Hangul syllable counts as one character. */
export function buildTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z.string().trim().normalize('NFC').min(minLength).max(maxLength).regex(WELL_FORMED_TEXT_PATTERN);
}

/** Parses a form field that holds an optional integer. Blank text is null; full-width digits are accepted. */
export function buildOptionalIntegerTextSchema(integerSchema: z.ZodInt): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .normalize('NFKC')
    .regex(/^(-?\d+)?$/, { error: 'integer_required' })
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(integerSchema.nullable());
}

export function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

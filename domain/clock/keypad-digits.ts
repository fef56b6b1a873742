/** Three digits of minutes, because a cumulative clock can pass 99:59, and two of seconds. */
const MAX_DIGIT_COUNT = 5;
const DIGITS_PATTERN = new RegExp(`^\\d{1,${MAX_DIGIT_COUNT}}$`);

/** Digits fill `mm:ss` from the right, so a leading zero is dropped. A digit over the limit is ignored. */
export function appendKeypadDigit(digits: string, digit: string): string {
  const nextDigits = digits === '0' ? digit : digits + digit;
  return nextDigits.length > MAX_DIGIT_COUNT ? digits : nextDigits;
}

/** "412" is 4:12, or 252 seconds. Null for no digits, other characters, or seconds over 59. */
export function parseKeypadDigits(digits: string): number | null {
  if (!DIGITS_PATTERN.test(digits)) return null;
  const minutes = Number(digits.slice(0, -2));
  const seconds = Number(digits.slice(-2));
  return seconds < 60 ? minutes * 60 + seconds : null;
}

export function formatKeypadDigits(readingSec: number): string {
  return String(Math.floor(readingSec / 60) * 100 + (readingSec % 60));
}

/** Splits the `mm:ss` text of `digits` into the leading zeros and the part that was typed. */
export function splitKeypadDisplay(digits: string): { padding: string; typed: string } {
  const paddedDigits = digits.padStart(4, '0');
  const text = `${paddedDigits.slice(0, -2)}:${paddedDigits.slice(-2)}`;
  const typedIndex = text.length - digits.length - (digits.length > 2 ? 1 : 0);
  return { padding: text.slice(0, typedIndex), typed: text.slice(typedIndex) };
}

import { array, assert, nat, oneof, property, string, stringMatching } from 'fast-check';

import {
  appendKeypadDigit,
  formatKeypadDigits,
  parseKeypadDigits,
  splitKeypadDisplay,
} from './keypad-digits';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 1000 };
const MAX_READING_SEC = 999 * 60 + 59;

describe('parseKeypadDigits', () => {
  it.each([
    ['0', 0],
    ['7', 7],
    ['59', 59],
    ['412', 252],
    ['0412', 252],
    ['1500', 900],
    ['10130', 6090],
  ])('parses "%s" as %i seconds', (digits, expectedSec) => {
    expect(parseKeypadDigits(digits)).toBe(expectedSec);
  });

  it.each(['', '60', '475', '4:12', '-412', '1e2', ' 412', '412\n', '123456'])('refuses %j', (digits) => {
    expect(parseKeypadDigits(digits)).toBeNull();
  });

  it('inverts formatKeypadDigits', () => {
    assert(
      property(nat(MAX_READING_SEC), (readingSec) => {
        expect(parseKeypadDigits(formatKeypadDigits(readingSec))).toBe(readingSec);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('refuses malformed and oversized text', () => {
    const malformedText = string({ unit: 'binary', maxLength: 500 }).filter((text) => /\D/.test(text));
    const oversizedDigits = stringMatching(/^\d{6,400}$/);

    assert(
      property(oneof(malformedText, oversizedDigits), (text) => {
        expect(parseKeypadDigits(text)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('appendKeypadDigit', () => {
  it('drops leading zeros', () => {
    expect([...'00412'].reduce(appendKeypadDigit, '')).toBe('412');
  });

  it('holds at most five digits after any key sequence', () => {
    assert(
      property(array(nat(9), { maxLength: 50 }), (keys) => {
        expect(keys.map(String).reduce(appendKeypadDigit, '')).toMatch(/^\d{0,5}$/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('splitKeypadDisplay', () => {
  it.each([
    ['', '00:00', ''],
    ['4', '00:0', '4'],
    ['41', '00:', '41'],
    ['412', '0', '4:12'],
    ['1412', '', '14:12'],
    ['10130', '', '101:30'],
  ])('splits "%s" into "%s" and "%s"', (digits, padding, typed) => {
    expect(splitKeypadDisplay(digits)).toEqual({ padding, typed });
  });
});

import { buildOptionalIntegerTextSchema, buildTextSchema, jerseySchema } from './schemas';

it('counts a decomposed Hangul syllable as one character', () => {
  expect(buildTextSchema(5).parse(' 블랙이글즈 '.normalize('NFD'))).toBe('블랙이글즈');
});

it('accepts an emoji', () => {
  expect(buildTextSchema(5).parse('🏒')).toBe('🏒');
});

it('refuses half of an emoji', () => {
  expect(buildTextSchema(5).safeParse('🏒'.slice(0, 1)).success).toBe(false);
});

it.each([
  [' 17 ', 17],
  ['１７', 17],
  ['', null],
])('parses the jersey text %j as %s', (text, expected) => {
  expect(buildOptionalIntegerTextSchema(jerseySchema).parse(text)).toBe(expected);
});

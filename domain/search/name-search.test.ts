import { createNameSearch } from './name-search';

const DECOMPOSED_NAME = '김민수'.normalize('NFD');
const NAMES = [DECOMPOSED_NAME, '박성호', 'Anna McKay'];
const searchNames = createNameSearch(NAMES, (name) => name);

it.each(['민 수', 'ㄱㅁㅅ', '김미', '김ㅁ'])('finds a name stored decomposed with query "%s"', (query) => {
  expect(searchNames(query)).toEqual([DECOMPOSED_NAME]);
});

it('finds initial consonants that the keyboard merged into one letter', () => {
  expect(searchNames('ㅄㅎ')).toEqual(['박성호']);
});

it('ignores case and spaces', () => {
  expect(searchNames(' NAMC ')).toEqual(['Anna McKay']);
});

it('returns every item for a blank query', () => {
  expect(searchNames('  ')).toEqual(NAMES);
});

it('returns no item when nothing matches', () => {
  expect(searchNames('최')).toEqual([]);
});

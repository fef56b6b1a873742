import { disassemble, getChoseong } from 'es-hangul';

const INITIAL_CONSONANTS_PATTERN = /^[ㄱ-ㅎ]+$/;

/** The stored form of a name for search: composed, lowercased and without spaces. */
export function buildSearchName(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, '');
}

/**
 * Indexes `items` once and returns a function that filters them by any part of the name or by Korean initial
 * consonants. Names are compared letter by letter, so a syllable that is still being composed matches.
 */
export function createNameSearch<Item>(
  items: Item[],
  getName: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items.map((item) => {
    const searchName = buildSearchName(getName(item));
    return { item, letters: disassemble(searchName), initials: getChoseong(searchName) };
  });

  return (query) => {
    const queryLetters = disassemble(buildSearchName(query));
    if (queryLetters === '') return items;
    const field = INITIAL_CONSONANTS_PATTERN.test(queryLetters) ? 'initials' : 'letters';
    return entries.filter((entry) => entry[field].includes(queryLetters)).map((entry) => entry.item);
  };
}

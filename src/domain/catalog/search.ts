import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import { deburr } from 'es-toolkit/string/deburr';

const EXACT_RANK = 0;
const WORD_START_RANK = 1;
const SUBSTRING_RANK = 2;
const NO_MATCH_RANK = Infinity;

/** Returns `text` without case, accents and punctuation: once with ä as a, and once as ae. */
function listSpellings(text: string): string[] {
  const decomposed = text.toLowerCase().normalize('NFD');
  const transliterated = decomposed.replace(/([aou])\u0308/g, '$1e');
  return uniq([decomposed, transliterated]).map((spelling) =>
    spelling
      // deburr loops over characters, so it receives only the non-ASCII ones.
      .replace(/[^ -~]+/g, deburr)
      .replace(/['’]/g, '')
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .trim(),
  );
}

function rankSpelling(name: string, term: string): number {
  if (!name.includes(term)) return NO_MATCH_RANK;
  if (name === term) return EXACT_RANK;
  return ` ${name}`.includes(` ${term}`) ? WORD_START_RANK : SUBSTRING_RANK;
}

function rankTerm(nameSpellings: string[], termSpellings: string[]): number {
  let bestRank = NO_MATCH_RANK;
  for (const name of nameSpellings) {
    for (const term of termSpellings) bestRank = Math.min(bestRank, rankSpelling(name, term));
  }
  return bestRank;
}

/**
 * Returns a search over `items`. Each word of a query must occur in one of an item's names, in any
 * order. Matches at word starts come first; equal ranks keep the order of `items`.
 */
export function createSearch<Item>(items: readonly Item[], listNames: (item: Item) => string[]) {
  const entries = items.map((item) => ({ item, names: listNames(item).flatMap(listSpellings) }));

  return function searchItems(query: string): Item[] {
    const terms = query.trim().split(/\s+/).map(listSpellings);
    const matchesByRank: Item[][] = [];
    for (const { item, names } of entries) {
      const rank = sumBy(terms, (term) => rankTerm(names, term));
      if (rank !== NO_MATCH_RANK) (matchesByRank[rank] ??= []).push(item);
    }
    return matchesByRank.flat();
  };
}

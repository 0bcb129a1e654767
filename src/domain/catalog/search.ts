import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';
import { distance } from 'fastest-levenshtein';
import { listSpellings } from './spellings';

/** The ranks are even, so that a match in a secondary name can rank between two of them. */
const RANKS = { exact: 0, word: 2, wordStart: 4, substring: 6, typo: 8, none: Infinity };
const SECONDARY_NAME_PENALTY = 1;

const MIN_TYPO_LENGTH = 4;
const MIN_PREFIX_TYPO_LENGTH = 6;
const MIN_TWO_TYPO_LENGTH = 8;

/** One spelling of a name. `tails` has the text from each word on, without its spaces. */
type Name = { text: string; paddedText: string; words: string[]; tails: string[] };

function parseName(text: string): Name {
  const words = text.split(' ');
  const tails = words.map((_word, index) => words.slice(index).join(''));
  return { text, paddedText: ` ${text} `, words, tails };
}

/** Levenshtein distance counts two swapped letters as two edits, but they are one typo. */
function listTranspositions(term: string): string[] {
  return range(1, term.length).map(
    (index) => term.slice(0, index - 1) + term[index] + term[index - 1] + term.slice(index + 1),
  );
}

/** Returns the words of `vocabulary` of which `term` is a mistyped form or a mistyped start. */
function listSimilarWords(term: string, vocabulary: string[]): string[] {
  const { length } = term;
  if (length < MIN_TYPO_LENGTH) return [];
  const maxDistance = length < MIN_TWO_TYPO_LENGTH ? 1 : 2;
  const transpositions = listTranspositions(term);
  const prefixLengths = length < MIN_PREFIX_TYPO_LENGTH ? [] : [length, length + 1];
  const isSimilar = (text: string, limit: number) =>
    Math.abs(text.length - length) <= limit &&
    (distance(text, term) <= limit || transpositions.includes(text));
  return vocabulary.filter(
    (word) =>
      isSimilar(word, maxDistance) || prefixLengths.some((end) => isSimilar(word.slice(0, end), 1)),
  );
}

/** A `term` with digits or emoji matches only literally. */
function createRanker(term: string, vocabulary: string[]) {
  const isWord = /^[\p{L}\p{M}]+$/u.test(term);
  const similarWords = isWord ? listSimilarWords(term, vocabulary) : [];
  const wordStart = ` ${term}`;
  const wholeWord = ` ${term} `;

  function rankName({ text, paddedText, words, tails }: Name): number {
    if (text.includes(term)) {
      if (text === term) return RANKS.exact;
      if (paddedText.includes(wholeWord)) return RANKS.word;
      return paddedText.includes(wordStart) ? RANKS.wordStart : RANKS.substring;
    }
    if (!isWord) return RANKS.none;
    if (tails.some((tail) => tail.startsWith(term))) return RANKS.substring;
    return similarWords.some((word) => words.includes(word)) ? RANKS.typo : RANKS.none;
  }

  // Without its spaces, a name that has a rank contains one of these.
  return { rankName, substrings: [term.replaceAll(' ', ''), ...similarWords] };
}

type Ranker = ReturnType<typeof createRanker>;

function getBestRank(names: Name[], rankers: Ranker[]): number {
  let bestRank = RANKS.none;
  for (const name of names) {
    for (const { rankName } of rankers) bestRank = Math.min(bestRank, rankName(name));
  }
  return bestRank;
}

function sumTermRanks(primary: Name[], secondary: Name[], terms: Ranker[][]): number {
  let sum = 0;
  for (const rankers of terms) {
    sum += Math.min(
      getBestRank(primary, rankers),
      getBestRank(secondary, rankers) + SECONDARY_NAME_PENALTY,
    );
  }
  return sum;
}

/**
 * Returns a search over `items`. Each word of a query must match one of an item's names, in any
 * order. The first of its names is the primary one. Equal ranks keep the order of `items`.
 */
export function createSearch<Item>(items: readonly Item[], listNames: (item: Item) => string[]) {
  const parseSpellings = memoize((name: string) => listSpellings(name).map(parseName));
  const entries = items.map((item) => {
    const [primary = [], ...secondary] = listNames(item).map((name) => parseSpellings(name));
    const names = [...primary, ...secondary.flat()];
    const joinedNames = names.map(({ words }) => words.join('')).join(' ');
    return { item, names, joinedNames, primary, secondary: secondary.flat() };
  });
  const allWords = entries.flatMap(({ names }) => names.flatMap(({ words }) => words));
  const vocabulary = uniq(allWords).filter((word) => /\D/.test(word));

  return function searchItems(query: string): Item[] {
    if (query.trim() === '') return [...items];
    const querySpellings = listSpellings(query);
    const terms = query
      .split(/\s+/)
      .map(listSpellings)
      .filter(([spelling]) => spelling !== '')
      .map((spellings) => spellings.map((term) => createRanker(term, vocabulary)));
    if (terms.length === 0) return [];

    // Most items lack a term, and one substring test is much cheaper than ranking their names.
    let candidates = entries;
    for (const rankers of terms) {
      const substrings = rankers.flatMap((ranker) => ranker.substrings);
      candidates = candidates.filter(({ joinedNames }) =>
        substrings.some((text) => joinedNames.includes(text)),
      );
    }

    const matchesByRank: Item[][] = [];
    for (const { item, primary, secondary } of candidates) {
      const isExact = primary.some(({ text }) => querySpellings.includes(text));
      const rank = isExact ? RANKS.exact : sumTermRanks(primary, secondary, terms);
      if (rank !== RANKS.none) (matchesByRank[rank] ??= []).push(item);
    }
    return matchesByRank.flat();
  };
}

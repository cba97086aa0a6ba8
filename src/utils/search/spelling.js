import { distance } from 'fastest-levenshtein';
import Fuse from 'fuse.js';
import { listJoinedPhrases, listSynonyms } from './synonyms.js';
import { toSingular } from './tokens.js';

const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz');
const MIN_WORD_LENGTH = 4;
const MAX_WORD_LENGTH = 20;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const SHORTLIST_LENGTH = 10;

// Less than one edit, so that a whole word wins only a tie with a partial one.
const PARTIAL_WORD_COST = 0.5;

function sortLetters(word) {
  return Array.from(word).sort().join('');
}

/** The edit distance, with a pair of swapped letters counted as one edit. */
function countEdits(word, term) {
  const editCount = distance(word, term);
  return editCount === 2 && sortLetters(word) === sortLetters(term)
    ? 1
    : editCount;
}

function getCorrectionCost(word, term) {
  return Math.min(
    countEdits(word, term),
    countEdits(toSingular(word), term),
    countEdits(word, term.slice(0, word.length)) + PARTIAL_WORD_COST,
  );
}

/** The spellings of `word` with a wrong, missing, extra or swapped first letter. */
function listInitialVariants(word) {
  const rest = word.slice(1);
  return [
    rest,
    word[1] + word[0] + word.slice(2),
    ...ALPHABET.flatMap(letter => [letter + rest, letter + word]),
  ];
}

/** The trade's words that no name contains, but whose synonyms find a name. */
function listTradeWords(names, prefix) {
  return listJoinedPhrases(prefix).filter(
    word =>
      !names.hasTerm(word) &&
      listSynonyms([word]).some(terms =>
        terms.every(term => names.hasTerm(term)),
      ),
  );
}

/** Fuse is slow per term, so it gets only the terms that can be near enough. */
function listCandidates(names, word, maxEditCount) {
  const letters = Array.from(word);
  const hasEnoughLetters = term =>
    letters.filter(letter => !term.includes(letter)).length <= maxEditCount;
  return [
    ...listInitialVariants(toSingular(word)).filter(term =>
      names.hasTerm(term),
    ),
    ...names.listTermsWithPrefix(word[0]).filter(hasEnoughLetters),
    ...listTradeWords(names, word[0]).filter(hasEnoughLetters),
  ];
}

/** Returns the terms and trade words that `word` is most likely a misspelling of. */
export function listCorrections(names, word) {
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) {
    return [];
  }
  const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const corrections = new Fuse(listCandidates(names, word, maxEditCount))
    .search(word, { limit: SHORTLIST_LENGTH })
    .map(({ item: term }) => ({ term, cost: getCorrectionCost(word, term) }))
    .filter(({ cost }) => Math.floor(cost) <= maxEditCount);
  const lowestCost = Math.min(...corrections.map(({ cost }) => cost));
  return corrections
    .filter(({ cost }) => cost === lowestCost)
    .map(({ term }) => term);
}

import { toCodeKey } from './CodeIndex.js';
import { buildClauses, buildCorrectedClauses } from './clauses.js';
import { matchNames } from './matchNames.js';
import { isSize, parseTokens } from './tokens.js';

// Added to a rank. They are far enough apart that no name penalty reorders them.
const RANK_OFFSETS = {
  barcode: -1000000,
  literalCode: -300000,
  wholeCode: -200000,
  partialCode: -100000,
};
const NAME_UNMATCHED_RANK = 10000;

const STOP_WORDS = new Set(['and', 'by', 'for', 'of', 'the', 'to', 'with']);
const OPTIONAL_WORDS = new Set([...STOP_WORDS, 'bsp', 'fitting', 'fittings']);
const MIN_CODE_SUFFIX_LENGTH = 3;
const MIN_LAST_WORD_LENGTH_TO_OMIT_WORD = 3;
const MAX_TOKEN_COUNT_TO_OMIT_WORD = 6;
const MAX_TOKEN_COUNT = 16;

function parseQuery(text) {
  return parseTokens(text).slice(0, MAX_TOKEN_COUNT);
}

function addCodeMatch({ positions, ranks }, position, rankOffset) {
  if (ranks[position] === 0) {
    positions.push(position);
    ranks[position] = NAME_UNMATCHED_RANK;
  }
  ranks[position] += rankOffset;
}

/** Whether punctuation is part of the query's meaning: 1/2 is not the SKU 12. */
function isMeasurement(tokens) {
  return (
    tokens.every(isSize) &&
    tokens.some(({ value, unit }) => unit === 'in' || !Number.isInteger(value))
  );
}

function addCodePrefixMatches(matches, index, text, tokens) {
  const key = toCodeKey(text);
  const literalText = text.toLowerCase();
  const { keys } = index.codes;
  let positions = index.codes.findByKeyPrefix(key);
  if (isMeasurement(tokens)) {
    positions = positions.filter(position =>
      index.getLowerCaseCode(position)?.startsWith(literalText),
    );
  }
  positions.forEach(position => {
    if (keys[position] !== key) {
      addCodeMatch(matches, position, RANK_OFFSETS.partialCode);
    } else if (index.getLowerCaseCode(position) === literalText) {
      addCodeMatch(matches, position, RANK_OFFSETS.literalCode);
    } else {
      addCodeMatch(matches, position, RANK_OFFSETS.wholeCode);
    }
  });
}

/** Ranks a whole barcode or code, then a code prefix, then all words of a name. */
export function findMatches(index, text) {
  const { names } = index;
  // A final stop word may be the start of another word: "the" of "thermostat".
  const tokens = parseQuery(text).filter(
    ({ word }, tokenIndex, { length }) =>
      !STOP_WORDS.has(word) || tokenIndex === length - 1,
  );
  const matches = matchNames(names, buildClauses(names, tokens), tokens);
  addCodePrefixMatches(matches, index, text, tokens);
  index
    .findBarcodePositions(text)
    .forEach(position => addCodeMatch(matches, position, RANK_OFFSETS.barcode));
  return matches;
}

/**
 * Omits the one word that leaves the most specific match. It keeps every size,
 * and the last word, which is usually the head noun.
 */
function matchNamesOmittingWord(names, clauses, tokens) {
  const words = tokens.filter(token => !isSize(token));
  const lastWord = words.pop()?.word ?? '';
  if (
    lastWord.length < MIN_LAST_WORD_LENGTH_TO_OMIT_WORD ||
    tokens.length > MAX_TOKEN_COUNT_TO_OMIT_WORD
  ) {
    return undefined;
  }
  return words
    .map(omittedWord =>
      matchNames(
        names,
        clauses.filter((_, index) => tokens[index] !== omittedWord),
        tokens,
      ),
    )
    .filter(({ positions }) => positions.length > 0)
    .sort((a, b) => a.positions.length - b.positions.length)[0];
}

function matchNamesApproximately(names, tokens) {
  const clauses = buildCorrectedClauses(names, tokens);
  const matches = matchNames(names, clauses, tokens);
  if (matches.positions.length > 0) {
    return matches;
  }
  return matchNamesOmittingWord(names, clauses, tokens) ?? matches;
}

/**
 * For text that matches nothing: corrects its spelling, omits a word if that is
 * not enough, and tries it as the end of a code.
 */
export function findApproximateMatches({ names, codes }, text) {
  const tokens = parseQuery(text).filter(
    ({ word }) => !OPTIONAL_WORDS.has(word),
  );
  const matches = matchNamesApproximately(names, tokens);
  const key = toCodeKey(text);
  if (
    key.length >= MIN_CODE_SUFFIX_LENGTH &&
    /\d$/.test(key) &&
    !isMeasurement(tokens)
  ) {
    codes
      .findByKeySuffix(key)
      .forEach(position =>
        addCodeMatch(matches, position, RANK_OFFSETS.partialCode),
      );
  }
  return matches;
}

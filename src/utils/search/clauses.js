import { listCorrections } from './spelling.js';
import { MAX_PHRASE_LENGTH, listSynonyms } from './synonyms.js';
import { findUnit, isSize, toSingular, toTerm } from './tokens.js';

/**
 * Each token of a query becomes a clause: the alternatives that satisfy it.
 *
 * @typedef {object} Alternative
 * @property {string[][]} termGroups A name needs one term of every group.
 * @property {number} penalty Added to the name's rank; lower ranks come first.
 */

const PENALTIES = { exact: 0, missingUnit: 1, synonym: 3, prefix: 8 };
const MIN_COMPOUND_PART_LENGTH = 3;

function matchAllTerms(terms, penalty) {
  return { termGroups: terms.map(term => [term]), penalty };
}

function matchAnyTerm(terms, penalty) {
  return { termGroups: [terms], penalty };
}

function listSizeAlternatives(names, size, isLastToken) {
  const term = toTerm(size);
  if (size.unit === '') {
    return [matchAnyTerm(names.listTermsWithPrefix(term), PENALTIES.exact)];
  }
  const [whole, partial] = listTermAlternatives(names, term);
  const withoutUnit = matchAnyTerm(
    [toTerm({ ...size, unit: '' })],
    PENALTIES.missingUnit,
  );
  // A final "22m" may be an unfinished "22mm".
  return isLastToken ? [whole, withoutUnit, partial] : [whole, withoutUnit];
}

function listTermAlternatives(names, term, prefix = term) {
  const completions = names
    .listTermsWithPrefix(prefix)
    .filter(other => other !== term);
  return [
    matchAnyTerm([term], PENALTIES.exact),
    matchAnyTerm(completions, PENALTIES.prefix),
  ];
}

function listWordAlternatives(names, word) {
  return listTermAlternatives(names, toSingular(word), word);
}

/** Matches "pushfit" to the two words of "Push Fit". */
function listSplitAlternatives(names, word) {
  const alternatives = [];
  for (let length = 1; length < word.length; length++) {
    const first = word.slice(0, length);
    if (names.hasTerm(first)) {
      const [whole, partial] = listWordAlternatives(names, word.slice(length));
      const endings =
        length < MIN_COMPOUND_PART_LENGTH ? [whole] : [whole, partial];
      endings.forEach(({ termGroups, penalty }) =>
        alternatives.push({ termGroups: [[first], ...termGroups], penalty }),
      );
    }
  }
  return alternatives;
}

/** Matches "push fit" to "Pushfit", and "3 m" to "3m". */
function listJoinedAlternatives(names, [first, second]) {
  if (isSize(second)) {
    return [];
  }
  if (!isSize(first)) {
    return listWordAlternatives(names, first.word + second.word);
  }
  const unit = findUnit(second.word);
  return unit && first.unit === ''
    ? listTermAlternatives(names, toTerm({ ...first, unit }))
    : [];
}

/** The alternatives that satisfy all of several consecutive tokens at once. */
function listPhraseAlternatives(names, phrase) {
  const synonyms = listSynonyms(phrase.map(toTerm)).map(terms =>
    matchAllTerms(terms, PENALTIES.synonym),
  );
  return phrase.length === 2
    ? [...synonyms, ...listJoinedAlternatives(names, phrase)]
    : synonyms;
}

function selectIndexed(names, alternatives) {
  return alternatives.filter(({ termGroups }) =>
    termGroups.every(terms => terms.some(term => names.hasTerm(term))),
  );
}

/**
 * Returns the indexes of the tokens in each possible phrase: every short run, and
 * every size with a word elsewhere, as in "1 1/4 bottle trap" or "trap 1 1/4".
 */
function listPhraseIndexes(tokens) {
  const indexes = tokens.map((_token, index) => index);
  return indexes.flatMap(start => {
    const runs = indexes
      .slice(start, start + MAX_PHRASE_LENGTH)
      .map(last => indexes.slice(start, last + 1));
    const wordIndexes = isSize(tokens[start])
      ? indexes.filter(index => index !== start + 1 && !isSize(tokens[index]))
      : [];
    return [...runs, ...wordIndexes.map(wordIndex => [start, wordIndex])];
  });
}

/** @returns {Alternative[][]} One clause per token, lowest penalty first. */
export function buildClauses(names, tokens) {
  const clauses = tokens.map((token, index) =>
    isSize(token)
      ? listSizeAlternatives(names, token, index === tokens.length - 1)
      : [
          ...listWordAlternatives(names, token.word),
          ...listSplitAlternatives(names, token.word),
        ],
  );
  for (const indexes of listPhraseIndexes(tokens)) {
    const phrase = indexes.map(index => tokens[index]);
    const alternatives = listPhraseAlternatives(names, phrase);
    indexes.forEach(index => clauses[index].push(...alternatives));
  }
  return clauses.map(clause =>
    selectIndexed(names, clause).sort((a, b) => a.penalty - b.penalty),
  );
}

/** Like buildClauses, with corrections for each word that matches no term. */
export function buildCorrectedClauses(names, tokens) {
  return buildClauses(names, tokens).map((clause, index) => {
    const token = tokens[index];
    // A misspelling can split into two terms by chance, so a split does not count.
    const isKnown =
      isSize(token) || clause.some(({ termGroups }) => termGroups.length === 1);
    if (isKnown) {
      return clause;
    }
    const corrections = listCorrections(names, token.word);
    return selectIndexed(names, [
      matchAnyTerm(corrections, PENALTIES.exact),
      ...corrections.flatMap(word => listPhraseAlternatives(names, [{ word }])),
      ...clause,
    ]);
  });
}

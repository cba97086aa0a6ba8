import { toSizeSequence } from './NameIndex.js';

// A name's last word is usually its head noun: a radiator valve is a valve.
const LAST_WORD_UNMATCHED_PENALTY = 4;
const SIZES_OUT_OF_ORDER_PENALTY = 6;

// Loops over positions are indexed, as for-of is slow without a JIT compiler.

function intersectPositionLists(firstLists, secondLists, nameCount) {
  const isInFirst = new Uint8Array(nameCount);
  for (const positions of firstLists) {
    for (let index = 0; index < positions.length; index++) {
      isInFirst[positions[index]] = 1;
    }
  }
  return secondLists.map(positions =>
    positions.filter(position => isInFirst[position]),
  );
}

function matchTermGroups(names, termGroups) {
  return termGroups
    .map(terms => names.getPositionLists(terms))
    .reduce((first, second) =>
      intersectPositionLists(first, second, names.nameCount),
    );
}

/** A name takes the penalty of the first alternative it has in each clause. */
function matchClauses(names, clauses) {
  const matchedClauseCounts = new Uint8Array(names.nameCount);
  const penalties = new Uint16Array(names.nameCount);
  const positions = [];
  if (clauses.some(clause => clause.length === 0)) {
    return { positions, penalties };
  }
  clauses.forEach((clause, clauseIndex) => {
    const isLastClause = clauseIndex === clauses.length - 1;
    for (const { termGroups, penalty } of clause) {
      for (const candidates of matchTermGroups(names, termGroups)) {
        for (let index = 0; index < candidates.length; index++) {
          const position = candidates[index];
          if (matchedClauseCounts[position] === clauseIndex) {
            matchedClauseCounts[position] = clauseIndex + 1;
            penalties[position] += penalty;
            if (isLastClause) {
              positions.push(position);
            }
          }
        }
      }
    }
  });
  return { positions, penalties };
}

/**
 * Returns the `positions` of the names that satisfy every clause, and `ranks`
 * by position: 0 for no match, and otherwise positive, with the best lowest.
 */
export function matchNames(names, clauses, tokens) {
  const { positions, penalties } = matchClauses(names, clauses);
  const ranks = new Int32Array(names.nameCount);
  const { tokenCounts, lastWords, sizeSequences } = names;
  const queryTerms = new Set(
    clauses.flat().flatMap(({ termGroups }) => termGroups.flat()),
  );
  const sizeSequence = toSizeSequence(tokens);

  for (let index = 0; index < positions.length; index++) {
    const position = positions[index];
    let rank = penalties[position] + tokenCounts[position];
    if (!queryTerms.has(lastWords[position])) {
      rank += LAST_WORD_UNMATCHED_PENALTY;
    }
    if (sizeSequence && !sizeSequences[position].includes(sizeSequence)) {
      rank += SIZES_OUT_OF_ORDER_PENALTY;
    }
    ranks[position] = rank;
  }
  return { positions, ranks };
}

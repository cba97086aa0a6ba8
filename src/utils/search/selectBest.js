function compareCodeUnits(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/**
 * Returns the `limit` allowed records of lowest rank, in order, without sorting
 * every match. Ties go to the shorter name, which puts 8mm before 10mm.
 */
export function selectBest(
  records,
  { positions, ranks },
  { limit, isAllowed },
) {
  const comparePositions = (a, b) =>
    ranks[a] - ranks[b] ||
    records[a].name.length - records[b].name.length ||
    compareCodeUnits(records[a].name, records[b].name) ||
    compareCodeUnits(records[a].id, records[b].id);

  let best = [];
  let cutoffPosition;
  let cutoffRank = Infinity;
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index];
    const rank = ranks[position];
    if (
      rank <= cutoffRank &&
      isAllowed(records[position]) &&
      (rank < cutoffRank || comparePositions(position, cutoffPosition) < 0)
    ) {
      best.push(position);
      if (best.length === 2 * limit) {
        best = best.sort(comparePositions).slice(0, limit);
        cutoffPosition = best[limit - 1];
        cutoffRank = ranks[cutoffPosition];
      }
    }
  }
  return best
    .sort(comparePositions)
    .slice(0, limit)
    .map(position => records[position]);
}

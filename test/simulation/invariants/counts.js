/** A line holds exactly the counts that no later count's author saw and replaced. */
export function findIncorrectCounts({ acceptedEntries, rows }) {
  const counts = acceptedEntries.filter(
    ({ command, args }) =>
      command === 'saveCount' && rows.get('stockTakes', args.stockTakeId),
  );
  const replacedIds = new Set(counts.flatMap(({ args }) => args.replaces));
  return counts.flatMap(({ args }) => {
    const storedCounts = rows.get('countLines', args)?.counts ?? [];
    const matchCount = storedCounts.filter(
      ({ id, counted }) => id === args.id && counted === args.counted,
    ).length;
    const isExpected = args.counted !== null && !replacedIds.has(args.id);
    return matchCount === Number(isExpected)
      ? []
      : `Count ${JSON.stringify(args)} is stored ${matchCount} times, expected ${Number(isExpected)}`;
  });
}

/** Each line that a completed take applied set its level once, to its figure. */
export function findUnappliedCounts({ rows }) {
  return rows
    .select({ table: 'countLines', where: { outcome: ['counted', 'zeroed'] } })
    .flatMap(({ stockTakeId: sourceId, itemId, counted }) => {
      const figures = rows
        .select({ table: 'movements', where: { sourceId, itemId } })
        .flatMap(({ setTo }) => setTo ?? []);
      return figures.length === 1 && figures[0] === counted
        ? []
        : `Take ${sourceId} set item ${itemId} to [${figures}], expected [${counted}]`;
    });
}

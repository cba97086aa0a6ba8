/**
 * Splits `values` into consecutive groups whose sizes total at most `maxSize`.
 * A value larger than that is a group of its own.
 */
export function splitBySize(values, maxSize, getSize = () => 1) {
  const groups = [];
  let groupSize = Infinity;
  for (const value of values) {
    const size = getSize(value);
    if (groupSize + size > maxSize) {
      groups.push([]);
      groupSize = 0;
    }
    groups[groups.length - 1].push(value);
    groupSize += size;
  }
  return groups;
}

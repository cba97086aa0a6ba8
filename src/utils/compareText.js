// localeCompare builds a collator on every call, which is slow on Hermes.
const collator = new Intl.Collator('en-GB', { numeric: true });

/** Orders text as people expect: "8mm" before "15mm". */
export function compareText(first, second) {
  return collator.compare(first, second);
}

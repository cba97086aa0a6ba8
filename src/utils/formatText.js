import { formatQuantity } from '@brimful/rules';

/** Formats `count` with its noun: "1 item", "1,200 items". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return formatQuantity(count, count === 1 ? singular : plural);
}

/** Formats `quantity` with its sign: "+2", "−4.5" or "0". */
export function formatSignedQuantity(quantity) {
  return `${quantity > 0 ? '+' : ''}${formatQuantity(quantity)}`;
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

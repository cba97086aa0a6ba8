import { z } from 'zod';

const EARLIEST_YEAR = 2000;
const LATEST_YEAR = 2099;

// PostgreSQL rejects NUL and unpaired surrogates. Tabs and line breaks pass.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]/u;

function isPlausibleYear(dateOrTime) {
  const year = Number(dateOrTime.slice(0, 4));
  return year >= EARLIEST_YEAR && year <= LATEST_YEAR;
}

/** Lower-cased because PostgreSQL returns UUIDs that way. */
export function createIdSchema(message) {
  return z.guid(message).toLowerCase();
}

export const idSchema = createIdSchema('The id must be a UUID.');
export const itemIdSchema = createIdSchema('Choose an item.');
export const vanIdSchema = createIdSchema('Choose a van.');
export const locationIdSchema = createIdSchema('Choose a location.');

export const dateSchema = z.iso
  .date('Enter a real date.')
  .refine(
    isPlausibleYear,
    `Enter a date between ${EARLIEST_YEAR} and ${LATEST_YEAR}.`,
  );

export const timeSchema = z.iso
  .datetime({ offset: true, error: 'The time must be in ISO 8601 form.' })
  .refine(
    time => time >= String(EARLIEST_YEAR),
    `The time cannot be before ${EARLIEST_YEAR}.`,
  );

/** Trimmed text of `min` to `max` characters, counted as code points. */
export function createTextSchema({ min = 0, max, label, missingMessage }) {
  const countCharacters = text => Array.from(text).length;
  return z
    .string(missingMessage ?? `${label} must be text.`)
    .trim()
    .refine(text => countCharacters(text) >= min, missingMessage)
    .refine(
      text => countCharacters(text) <= max,
      `${label} can be up to ${max} characters.`,
    )
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      `${label} has a character that cannot be saved.`,
    )
    .meta({ minLength: min, maxLength: max });
}

/**
 * Makes an array schema report only its first invalid element. Zod otherwise
 * builds an issue for each, which for a long array exhausts time and memory.
 */
export function stopAtFirstInvalidElement(arraySchema) {
  const isInvalid = element => !arraySchema.element.safeParse(element).success;
  return z.preprocess(input => {
    const index = Array.isArray(input) ? input.findIndex(isInvalid) : -1;
    return index === -1 ? input : input.slice(0, index + 1);
  }, arraySchema);
}

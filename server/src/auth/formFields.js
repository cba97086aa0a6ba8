import { z } from 'zod';
import { CODE_LENGTH } from './signInCodes.js';

const CODE_PATTERN = new RegExp(
  `(?<!\\d)\\d(?:[\\s\\p{Dash}]*\\d){${CODE_LENGTH - 1}}(?!\\d)`,
  'gu',
);

/** Text without the invisible and full-width characters that pasting brings. */
const pastedText = z
  .string()
  .normalize('NFKC')
  .overwrite(text => text.replace(/\p{Cf}/gu, '').replace(/\p{Cc}/gu, ' '))
  .trim();

const emailSchema = pastedText
  .toLowerCase()
  .transform(extractEmail)
  .pipe(z.email().max(254));

const codeSchema = pastedText.transform(extractCode);

/** Returns the lower-case email address in the form field `value`, or null. */
export function parseEmail(value) {
  return emailSchema.safeParse(value).data ?? null;
}

/** Returns the one sign-in code in the form field `value`, or null. */
export function parseCode(value) {
  return codeSchema.safeParse(value).data ?? null;
}

function extractEmail(text) {
  const address = text.match(/^[^<>]*<([^<>]+)>[.,;]?$/)?.[1] ?? text;
  return address
    .replace(/^mailto:/, '')
    .replace(/[.,;]$/, '')
    .replaceAll('’', "'") // iOS types a curly apostrophe in o'brien@.
    .trim();
}

function extractCode(text) {
  const matches = text.match(CODE_PATTERN) ?? [];
  const codes = new Set(matches.map(match => match.replace(/\D/g, '')));
  return codes.size === 1 ? [...codes][0] : null;
}

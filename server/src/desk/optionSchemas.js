import { refuseInvalid } from '@brimful/rules';
import { z } from 'zod';
import { EXPORT_FORMATS } from './exports/exportFormats.js';
import { DECIMAL_MARKS } from './files/numbers.js';
import { cursorSchema } from './posting.js';

// Each option is declared once for the office command and for HTTP.

const FLAG_MESSAGE = 'This option must be true or false.';

const flagSchema = z
  .union([z.boolean(), z.stringbool(FLAG_MESSAGE)], FLAG_MESSAGE)
  .optional();
const dateSchema = z.iso
  .date('Write the date as YYYY-MM-DD.')
  .refine(date => date >= '1900', 'Write the date as YYYY-MM-DD.')
  .optional();

// Strict, so that a misspelt `dryRun` is refused and not run for real.
export const importOptionsSchema = z.strictObject({
  dryRun: flagSchema,
  location: z.string().trim().optional(),
  column: z
    .union([z.array(z.string()), z.string().transform(choice => [choice])])
    .optional()
    .describe('FIELD=HEADING. May be repeated.'),
  sheet: z.string().optional(),
  decimalMark: z
    .enum(DECIMAL_MARKS, 'The decimal mark must be "." or ",".')
    .optional(),
  skipBlankCodes: flagSchema,
});

export const exportOptionsSchema = z.strictObject({
  format: z
    .enum(Object.keys(EXPORT_FORMATS), 'The file must be .csv or .xlsx.')
    .default('csv'),
  from: dateSchema,
  to: dateSchema,
  after: z
    .union(
      [z.literal('posted'), cursorSchema],
      'The cursor must be a Movement ID, or "posted".',
    )
    .optional(),
});

export const postedOptionsSchema = z.strictObject(
  { cursor: cursorSchema, rewind: flagSchema },
  'Send a JSON object with "cursor" and, if needed, "rewind".',
);

export function parseOptions(schema, options) {
  const { data, error } = schema.safeParse(options);
  return error
    ? refuseInvalid(error.issues[0].path[0], error.issues[0].message)
    : data;
}

import { z } from 'zod';
import { refuseInvalid } from './commands/Refusal.js';
import { isDecimalUnit } from './units.js';

export const MAX_QUANTITY = 99999;

const SCALE = 1000;
const TYPED_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;

/** Adds in whole thousandths, so that 0.1 + 0.2 is 0.3. */
export function sumQuantities(quantities) {
  return (
    quantities.reduce(
      (total, quantity) => total + Math.round(quantity * SCALE),
      0,
    ) / SCALE
  );
}

export function addQuantities(first, second) {
  return sumQuantities([first, second]);
}

export function subtractQuantities(minuend, subtrahend) {
  return sumQuantities([minuend, -subtrahend]);
}

/** Formats 1500.5 as "1,500.5", followed by `unit` if one is given. */
export function formatQuantity(quantity, unit) {
  const [whole, fraction] = String(Math.abs(quantity)).split('.');
  const sign = quantity < 0 ? '−' : '';
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  const text = fraction ? `${sign}${grouped}.${fraction}` : sign + grouped;
  return unit ? `${text} ${unit}` : text;
}

export const quantitySchema = z
  .number('Enter a quantity.')
  .min(0, 'The quantity cannot be less than 0.')
  .max(
    MAX_QUANTITY,
    `The most you can enter is ${formatQuantity(MAX_QUANTITY)}.`,
  )
  .refine(
    quantity => sumQuantities([quantity]) === quantity,
    'Use no more than three decimal places.',
  );

export const positiveQuantitySchema =
  quantitySchema.positive('Enter more than 0.');

function findUnitError(quantity, unit) {
  return Number.isInteger(quantity) || isDecimalUnit(unit)
    ? null
    : 'Enter a whole number for this item.';
}

export function requireQuantityFitsUnit(field, quantity, item) {
  const error = findUnitError(quantity, item.unit);
  if (error) {
    refuseInvalid(field, error);
  }
}

/**
 * Reads a quantity field as typed.
 * @returns {{quantity: number|null, error: string|null}} Both null if blank.
 */
export function parseTypedQuantity(typedText, unit) {
  const text = typedText.trim();
  if (text === '') {
    return { quantity: null, error: null };
  }
  if (!TYPED_NUMBER.test(text)) {
    return { quantity: null, error: 'Enter the quantity as a number.' };
  }
  const quantity = Number(text.replace(',', '.'));
  if (AMBIGUOUS_THOUSANDS.test(text)) {
    const error = `${text} could mean two things. Enter ${text.replace(',', '')} or ${quantity}.`;
    return { quantity: null, error };
  }
  const error =
    quantitySchema.safeParse(quantity).error?.issues[0].message ??
    findUnitError(quantity, unit);
  return { quantity: error ? null : quantity, error };
}

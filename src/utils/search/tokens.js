const UNIT_SPELLINGS = {
  mm: 'mm mil mill millimetre millimetres',
  cm: 'cm',
  m: 'm mt mtr mtrs metre metres meter meters',
  in: '" in ins inch inches',
  ft: 'ft foot feet',
  ml: 'ml',
  l: 'l lt ltr ltrs litre litres liter liters',
  g: 'g gm gram grams',
  kg: 'kg kilo kilos',
  deg: '° deg degree degrees',
  kw: 'kw',
  w: 'w watt watts',
  v: 'v volt volts',
  amp: 'a amp amps',
  bar: 'bar',
};

const UNITS_BY_SPELLING = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, unit]),
  ),
);

// After a space, these may be the start of a word: "15 l" of "15 lever".
const AMBIGUOUS_UNIT = /^([a-z]|bar|meters?)$/;

const SIZE_PHRASES = [
  [/\binch (and )?(a )?half\b/g, '1 1/2'],
  [/\binch (and )?(a )?quarter\b/g, '1 1/4'],
  [/\bthree[ -]quarters?\b/g, '3/4'],
  [/\bhalf[ -](an )?inch\b/g, '1/2'],
  [/\bquarter[ -]inch\b/g, '1/4'],
];

// Merchants write one and a quarter as 1 1/4, 1-1/4, 1.1/4, 1"1/4 or 11/4.
const FRACTION =
  /(?:([1-9])(?:"? +|[-."])?)??([1357]\/[248]|1?[13579]\/16)(?!\d)/;
const DECIMAL = /(\d+(?:\.\d+)?)/;
// The first branch separates the unit from the x in 22mmx15mm.
const WORD =
  /((?:mm|in|m)(?=x(?![a-z]))|[a-z\u00df-\u1fff\u3040-\ud7af]+|["°])/;
const TOKEN = new RegExp(
  `${FRACTION.source}|${DECIMAL.source}|${WORD.source}`,
  'g',
);

// Text without any of these needs only lower-casing.
const NEEDS_NORMALIZING = /[^ -~]|'|inch|quarter/i;

function normalizeText(text) {
  if (!NEEDS_NORMALIZING.test(text)) {
    return text.toLowerCase();
  }
  const plainText = text
    .replace(/[¼-¾⅛-⅞]/g, ' $&')
    .replace(/º/g, '°')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\u2044/g, '/')
    .replace(/[“”]|['‘’′]{2}/g, '"')
    .replace(/[\u0300-\u036f'‘’]/g, '');
  return SIZE_PHRASES.reduce(
    (result, [phrase, size]) => result.replace(phrase, size),
    plainText,
  );
}

function parseFraction(whole, fraction) {
  const [numerator, denominator] = fraction.split('/');
  return Number(whole ?? 0) + numerator / denominator;
}

export function findUnit(word) {
  return UNITS_BY_SPELLING.get(word);
}

export function isSize(token) {
  return token?.value !== undefined;
}

export function toSingular(word) {
  if (word.length <= 3 || !/[^su]s$/.test(word)) {
    return word;
  }
  if (/(ch|sh|ss|x)es$/.test(word)) {
    return word.slice(0, -2);
  }
  return /..ies$/.test(word) ? `${word.slice(0, -3)}y` : word.slice(0, -1);
}

/**
 * Splits text into words, `{ word }`, and sizes, `{ value, unit }`. A fraction
 * is in inches, and a bare number has the unit ''. The x of 22x15 is dropped.
 */
export function parseTokens(text) {
  const normalizedText = normalizeText(text);
  const tokens = [];
  for (const match of normalizedText.matchAll(TOKEN)) {
    const [, whole, fraction, decimal, word] = match;
    const previous = tokens[tokens.length - 1];
    if (fraction) {
      tokens.push({ value: parseFraction(whole, fraction), unit: 'in' });
    } else if (decimal) {
      tokens.push({ value: Number(decimal), unit: '' });
    } else if (isUnitOf(previous, word, normalizedText[match.index - 1])) {
      previous.unit = findUnit(word);
    } else if (!['x', '"', '°'].includes(word)) {
      tokens.push({ word });
    }
  }
  return tokens;
}

function isUnitOf(token, word, precedingCharacter) {
  const unit = findUnit(word);
  return (
    isSize(token) &&
    unit !== undefined &&
    (token.unit === '' || token.unit === unit) &&
    !(precedingCharacter === ' ' && AMBIGUOUS_UNIT.test(word))
  );
}

/** Returns the string that a token is indexed under: "elbow" or "22:mm". */
export function toTerm(token) {
  return isSize(token)
    ? `${token.value}:${token.unit}`
    : toSingular(token.word);
}

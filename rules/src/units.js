const LENGTH_UNITS =
  'mm cm m km mt mtr lm lf metre meter millimetre millimeter centimetre centimeter kilometre kilometer in inch inches ft foot feet yd yard';
const AREA_UNITS = 'sqm sqft sf';
const WEIGHT_UNITS =
  'mg g gm gr grm gram gramme kg kgm kilo kilogram kilogramme t ton tonne lb pound oz ounce';
const VOLUME_UNITS =
  'ml cl cc l lt ltr litre liter millilitre milliliter centilitre gal gallon pt pint floz cbm';

const DECIMAL_UNITS = new Set(
  [LENGTH_UNITS, AREA_UNITS, WEIGHT_UNITS, VOLUME_UNITS].join(' ').split(' '),
);

const QUALIFIER_WORDS =
  /\b(per|sq|square|squared|cu|cubic|lin|linear|lineal|running|fl|fluid)\b/g;

/** Whether `unit` is a length, area, weight or volume, however it is spelled. */
export function isDecimalUnit(unit) {
  const name = unit
    .toLowerCase()
    .replace(QUALIFIER_WORDS, '')
    .replace(/[\s.()/^-]/g, '')
    .replace(/[23²³]$/, '');
  return DECIMAL_UNITS.has(name) || DECIMAL_UNITS.has(name.replace(/s$/, ''));
}

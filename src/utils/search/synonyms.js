import { parseTokens, toTerm } from './tokens.js';

// Each line lists phrases that are synonyms in the trade. The phrases before
// a > find those after it, but not the other way round.
const SYNONYM_TABLE = `
90, 90° > elbow, bend, knuckle, elb
t, t piece, tee piece > tee, branch
straight, connector > coupler, coupling, socket, joiner, straight connector, cplr, cplg
connector, conn
reducer, reducing, reduced
adaptor, adapter
cap > stop end
stop end, end cap, cap end, blanking cap, blank
street, m f, male female
crossover, passover
wall plate, back plate
clip, bracket
olive, compression ring
insert, liner, stiffener
pipe, tube, tubing
copper, cu
chrome, cp, chrome plated
stainless steel, ss
galvanised, galvanized, galv
pvc, upvc, pvcu
mdpe, alkathene, poly
brass > compression, comp
copper > end feed, ef
copper > solder ring, sr, yorkshire, yorkie, pre soldered
plastic > push fit, pf, speedfit, hep
solvent weld, sw
male iron, mi, male
female iron, fi, female
straight, str
valve, vlv
isolating, isolation, isolator, iso
isolating valve, isolation valve, iso valve, service valve, ballofix
stopcock, stop tap, stop valve
check valve, non return valve, non return, nrv, one way valve
double check valve, dcv
drain off cock, drain cock, drain valve, doc
gas cock, gas tap > gas valve
float valve, ballcock
fill valve, inlet valve
thermostatic radiator valve, thermostatic rad valve, trv
thermostatic mixing valve, blending valve, tmv
thermostatic mixer > thermostatic mixing
pressure reducing valve, prv
pressure relief valve, safety valve, prv
automatic air vent, auto air vent, bottle vent, aav
air admittance valve, durgo, aav
lockshield, ls
motorised, motorized
port, way
y plan > mid position
s plan > zone
quarter turn > lever, ceramic disc
radiator, rad
towel rail, towel radiator, towel rad, towel warmer
thermostat, stat
room thermostat, room stat
magnaclean > magnetic filter
tank, hot water tank > cylinder, cyl
combi, combination
central heating, ch
underfloor heating, ufh
pump, circulator
expansion vessel, expansion tank
immersion heater, immersion element
emersion, element > immersion
carbon monoxide, co
alarm, detector
flexible, flexi, flexy
flexible tap connector, flexi hose, flexible hose, tap tail, flexi tail
monobloc, mono > mixer
u bend > trap
32mm trap, 1 1/4 trap
40mm trap, 1 1/2 trap
32mm waste, 1 1/4 waste
40mm waste, 1 1/2 waste
110mm soil, 4in soil
bib tap, bib cock, hose union tap, outside tap, garden tap, outdoor tap
washing machine, wm
washing machine valve, washing machine tap, appliance valve
wc, toilet, loo
syphon, siphon
ptfe, teflon, thread tape
flux paste > flux
mapp, map gas > blowtorch gas
insulation, lagging
silicone, sealant, mastic
cement, glue, adhesive
compound, paste
grey, gray
fibre, fiber
gutter, guttering
single panel, k1, type 11
double panel, k2, type 22
vacuum, hoover
analyser, analyzer
flue gas analyser, fga
1, one
2, two
3, three
4, four
`;

export const MAX_PHRASE_LENGTH = 3;

function parsePhrases(text) {
  return text.split(/, | > /).map(phrase => parseTokens(phrase).map(toTerm));
}

function groupSynonymsByJoinedPhrase() {
  const synonyms = new Map();
  for (const line of SYNONYM_TABLE.trim().split('\n')) {
    const targets = parsePhrases(line.split(' > ').pop());
    for (const phrase of parsePhrases(line)) {
      const key = phrase.join('');
      const others = targets.filter(target => target.join('') !== key);
      synonyms.set(key, [...(synonyms.get(key) ?? []), ...others]);
    }
  }
  return synonyms;
}

// Built on the first search, to keep it out of the app's launch.
let synonymsByJoinedPhrase;

function getSynonymsByJoinedPhrase() {
  synonymsByJoinedPhrase ??= groupSynonymsByJoinedPhrase();
  return synonymsByJoinedPhrase;
}

/** Returns the phrases, each an array of terms, that mean the same as `terms`. */
export function listSynonyms(terms) {
  return getSynonymsByJoinedPhrase().get(terms.join('')) ?? [];
}

/** Returns the phrases that have synonyms and start with `prefix`, each as one word. */
export function listJoinedPhrases(prefix) {
  return Array.from(getSynonymsByJoinedPhrase().keys()).filter(phrase =>
    phrase.startsWith(prefix),
  );
}

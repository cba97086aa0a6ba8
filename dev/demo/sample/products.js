// One product a line: SKU prefix | name | sizes | unit, if not "each".

const SHOP_TABLE = `
CEL | End Feed Elbow | 10mm, 15mm, 22mm, 28mm
COB | End Feed Obtuse Elbow 45° | 15mm, 22mm, 28mm
CST | End Feed Street Elbow | 15mm, 22mm
CTE | End Feed Equal Tee | 10mm, 15mm, 22mm, 28mm
CRT | End Feed Reducing Tee | 22 x 15 x 15mm, 22 x 22 x 15mm, 28 x 28 x 22mm
CCP | End Feed Coupler | 10mm, 15mm, 22mm, 28mm
CSL | End Feed Slip Coupler | 15mm, 22mm
CRD | End Feed Fitting Reducer | 15 x 10mm, 22 x 15mm, 28 x 22mm
CSE | End Feed Stop End | 15mm, 22mm, 28mm
CXO | End Feed Full Crossover | 15mm, 22mm
SEL | Solder Ring Elbow | 15mm, 22mm, 28mm
STE | Solder Ring Equal Tee | 15mm, 22mm, 28mm
SCP | Solder Ring Coupler | 15mm, 22mm, 28mm
STC | Solder Ring Bent Tap Connector | 15mm x 1/2", 22mm x 3/4"
BEL | Compression Elbow | 10mm, 15mm, 22mm, 28mm
BTE | Compression Equal Tee | 15mm, 22mm, 28mm
BCP | Compression Coupler | 10mm, 15mm, 22mm, 28mm
BSE | Compression Stop End | 15mm, 22mm
BMI | Compression Male Iron Coupler | 15mm x 1/2", 22mm x 3/4", 28mm x 1"
BFI | Compression Female Iron Coupler | 15mm x 1/2", 22mm x 3/4", 28mm x 1"
BWP | Compression Wall Plate Elbow | 15mm x 1/2"
OLV | Copper Olive | 10mm, 15mm, 22mm, 28mm
PEL | Push-Fit Elbow | 10mm, 15mm, 22mm
PTE | Push-Fit Equal Tee | 10mm, 15mm, 22mm
PCP | Push-Fit Coupler | 10mm, 15mm, 22mm
PSE | Push-Fit Stop End | 10mm, 15mm, 22mm
PIN | Push-Fit Pipe Insert | 10mm, 15mm, 22mm
NIP | Brass Hex Nipple | 1/4", 1/2", 3/4", 1", 1 1/4"
BSH | Brass Reducing Bush | 1/2" x 1/4", 3/4" x 1/2", 1" x 3/4"
CAP | Brass Blanking Cap | 1/2", 3/4"
CLP | Hinged Pipe Clip | 15mm, 22mm, 28mm
ISO | Isolating Valve | 15mm, 22mm
LEV | Full Bore Lever Ball Valve | 15mm, 22mm, 28mm
GAT | Brass Gate Valve | 15mm, 22mm, 28mm
STP | Brass Stopcock | 15mm, 22mm
DCV | Double Check Valve | 15mm, 22mm
DOC | Drain Off Cock | 15mm, 1/2"
PRV | Pressure Reducing Valve | 15mm, 22mm
SRV | Pressure Relief Valve 3 Bar | 1/2"
TMV | Thermostatic Mixing Valve | 15mm, 22mm
WMV | Washing Machine Valve | 15mm x 3/4"
GAS | Gas Lever Valve | 15mm, 22mm
ZON | 2 Port Motorised Zone Valve | 22mm, 28mm
MID | 3 Port Mid-Position Motorised Valve | 22mm
AAV | Automatic Air Vent | 15mm
TRV | Angled Thermostatic Radiator Valve | 10mm, 15mm
LSV | Angled Lockshield Radiator Valve | 10mm, 15mm
RVT | Radiator Bleed Valve | 1/2"
FLP | Braided Filling Loop | 15mm
MAG | Magnetic System Filter | 22mm, 28mm
EXV | Heating Expansion Vessel | 8L, 12L, 18L
PMP | Central Heating Pump 6m Head
IMM | Immersion Heater 3kW | 11", 27"
RST | Wireless Room Thermostat
CYS | Cylinder Thermostat
COA | Carbon Monoxide Alarm
FLX | Flexible Tap Connector 300mm | 15mm x 1/2", 15mm x 3/4", 22mm x 3/4"
TPB | Chrome Basin Mixer Tap
TPK | Chrome Kitchen Sink Mixer Tap
TPP | Chrome Bath Pillar Taps | 3/4" | pair
BIB | Outside Bib Tap | 1/2"
CDC | Ceramic Disc Tap Cartridge | 1/2", 3/4" | pair
FBW | Fibre Washer | 1/2", 3/4"
TPW | Rubber Tap Washer | 1/2", 3/4"
FVB | Bottom Entry Fill Valve | 1/2"
FVS | Side Entry Fill Valve | 1/2"
FLT | Brass Float Valve | 1/2"
DFV | Dual Flush Valve
SYP | WC Cistern Syphon
PAN | Flexible WC Pan Connector | 110mm
BTR | Bottle Trap | 32mm, 40mm
PTR | Tubular P Trap | 32mm, 40mm
BWS | Slotted Basin Waste | 1 1/4"
BTW | Bath Waste and Overflow | 1 1/2"
WBN | Solvent Weld Waste Bend 90° | 21.5mm, 32mm, 40mm
WTE | Solvent Weld Swept Tee | 32mm, 40mm
WCP | Solvent Weld Waste Coupler | 21.5mm, 32mm, 40mm
PTFE | PTFE Thread Tape | | roll
SOL | Lead-Free Solder Wire | 250g, 500g | reel
FLU | Self-Cleaning Flux | 100g | tub
JNT | Jointing Compound | 400g | tub
CEM | Solvent Cement | 250ml | tin
SIW | White Sanitary Silicone | 310ml | tube
SIC | Clear Sanitary Silicone | 310ml | tube
INH | Central Heating Inhibitor | 500ml | bottle
CLN | Central Heating Cleaner | 500ml | bottle
LDS | Gas Leak Detector Spray | 400ml | can
`;

const YARD_TABLE = `
CUT | Copper Tube | 10mm, 15mm, 22mm, 28mm | m
BAR | Plastic Barrier Pipe | 10mm, 15mm, 22mm | m
MDP | Blue MDPE Pipe | 20mm, 25mm, 32mm | m
WPI | Solvent Weld Waste Pipe 3m | 21.5mm, 32mm, 40mm | length
SPI | Soil Pipe 3m | 110mm | length
SBN | Soil Bend 92.5° | 110mm
SBR | Soil Branch | 110mm
SAV | Air Admittance Valve | 110mm
GUT | Half Round Gutter 4m | 112mm | length
DWN | Round Downpipe 2.5m | 68mm | length
LAG | Pipe Insulation 2m | 15mm, 22mm, 28mm | length
RSP | Single Panel Radiator | 600 x 400mm, 600 x 800mm, 600 x 1000mm
RDP | Double Panel Radiator | 600 x 800mm, 600 x 1000mm, 600 x 1200mm
TWL | Chrome Towel Rail | 800 x 500mm, 1200 x 500mm
UNV | Unvented Indirect Cylinder | 150L, 210L
CMB | Combi Boiler | 25kW, 30kW
FLK | Horizontal Boiler Flue Kit
SLT | Water Softener Salt | | kg
`;

function parseProductTable(table) {
  return table
    .trim()
    .split('\n')
    .map(line => {
      const [skuPrefix, name, sizes, unit = 'each'] = line
        .split('|')
        .map(cell => cell.trim());
      return { skuPrefix, name, sizes: sizes ? sizes.split(', ') : [], unit };
    });
}

export const SHOP_PRODUCTS = parseProductTable(SHOP_TABLE);
export const YARD_PRODUCTS = parseProductTable(YARD_TABLE);

/** Returns `{ sku, name, unit }` for each size that `product` comes in. */
export function listProductVariants({ skuPrefix, name, sizes, unit }) {
  if (sizes.length === 0) {
    return [{ sku: `${skuPrefix}-01`, name, unit }];
  }
  return sizes.map(size => ({
    sku: `${skuPrefix}-${size.replace(/\D/g, '')}`,
    name: `${size} ${name}`,
    unit,
  }));
}

/** Returns an EAN-13 with an in-store prefix, which no real product carries. */
export function createInStoreBarcode(serialNumber) {
  const digits = `27${String(serialNumber).padStart(10, '0')}`;
  const weightedSum = Array.from(digits).reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

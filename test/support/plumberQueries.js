// Model-labelled. One line per SKU of the sample firm, then queries that mean it.
const QUERY_TABLE = `
CEL-15 | 15mm end feed elbow | ef elbow 15 | endfeed elbows 15mm | 15 mil end feed bend | cel15
COB-22 | 22 45 elbow | 45 degree 22mm | obtuse 22
CRT-222215 | 22x22x15 | 22 22 15 tee | reducing t 22x22x15mm
CRT-221515 | 22x15x15 tee
CRD-2215 | 22x15 reducer | 22 to 15 reducer | 22-15 reducer | 22/15 red
CSL-15 | slip coupling 15 | 15 slip socket
SEL-22 | yorkshire elbow 22 | sr elb 22 | yorky elbow 22
CSE-15 | end feed cap 15
CST-22 | 22 m&f elbow
BTR-32 | inch and quarter bottle trap | bottle trap 1 1/4
STC-1512 | bent tap con 15 1/2
BEL-15 | comp elbow 15 | compresion elbow 15 | 15mm compression 90
BCP-22 | 22 comp straight | 22mm compression coupling
BMI-1512 | 15 x 1/2 mi | male iron 15mm half inch | 15mm x ½” male | 1/2 bsp male iron
BFI-2234 | 22 3/4 fi coupler | female iron 22
BWP-1512 | wallplate elbow | back plate elbow
OLV-15 | olives 15 | 15mm olive
PEL-15 | pushfit elbow 15 | push fit elbow 15 | speedfit 15 elbow
PSE-22 | 22 push-fit end cap | pushfit stopend 22
PIN-15 | 15mm inserts | pipe stiffener 15
NIP-114 | 1 1/4 nipple | inch and a quarter nipple
BSH-3412 | 3/4 x 1/2 bush | ¾x½ bush | bush 3/4 bsp
ISO-15 | iso valve 15 | 15mm isolation valve | ballofix | balofix | ballof | service valve 15 | isolater 15
LEV-22 | 22 lever valve | fullbore 22
STP-15 | stop cock 15 | stop tap | stopcok 15
DCV-15 | nrv 15 | non-return valve 15mm
DOC-15 | drain off 15 | draincock
SRV-12 | 3 bar prv | 3bar relief | safety valve
ZON-22 | 2 port valve 22 | two port | motorized valve 22
MID-22 | 3 way valve | mid position | 3port | y plan valve
TRV-15 | trv | 15mm trvs | thermostatic rad valve 15
LSV-15 | lock shield 15
AAV-15 | auto air vent | aav 15
MAG-22 | mag filter 22 | magnetic fitler
EXV-12 | 12 litre expansion vessel | exp vessel 12l | 12 l vessel
PMP-01 | ch pump | pump
IMM-27 | 27in immersion | emersion heater 27
RST-01 | room stat | roomstat
COA-01 | co alarm | carbon monoxide detector
FLX-1512 | flexi 15 1/2 | flexi hose 15mm x 1/2 | flexis
BIB-12 | outside tap | garden tap
FBW-12 | fiber washers 1/2
FVB-12 | bottom entry inlet valve | toilet fill valve
FLT-12 | ballcock | ball cock
SYP-01 | toilet siphon
PAN-110 | flexi pan connector
BTR-32 | 32mm bottle trap | 1 1/4 trap | u bend 32
PTR-40 | p-trap 40 | ptrap 40
WBN-40 | 40mm waste elbow | 40 solvent 90
PTFE-01 | ptfe | teflon tape | ptef tape
SOL-500 | leadfree solder 500 | solder wire
SIW-310 | white silicon | white sealant
INH-500 | inhibiter | system inhibitor
SPI-110 | 4 inch soil pipe
TPB-01 | monobloc
CUT-15 | 15mm copper pipe | cu tube 15 | coper pipe 15
MDP-25 | 25 blue pipe | 25mm alkathene
LAG-22 | 22 lagging | pipe lagging 22mm
RDP-6001000 | 600x1000 double rad | double radiator 1000 x 600
TWL-1200500 | towel rad 1200
RSP-600800 | k1 600x800 | single rad 600 by 800
UNV-210 | 210l cylinder | unvented 210 | hot water tank 210
WMV-1534 | washing machine tap | wm valve
SAV-110 | durgo | air admitance
GUT-112 | guttering
DWN-68 | down pipe
CDC-12 | ceramic cartridge 1/2 | tap cartridges
TPK-01 | kitchen tap | sink mixer
DFV-01 | flush valve | toilet flush valve
LDS-400 | leak spray | gas leak detection spray
BAR-15 | 15mm plastic pipe | 15 barrier
CLP-22 | 22mm clips | pipeclips 22
CTE-22 | 22mm copper tee | 22 t piece
ISO-22 | 22mm iso | isovalve 22
CEM-250 | solvent glue | solvent weld cement
FLP-15 | filling loop | fill loop
CMB-30 | 30kw combi | combi 30 kw
BIB-12 | bibcock
TMV-15 | thermostatic mixer 15
`;

export const PLUMBER_QUERIES = QUERY_TABLE.trim()
  .split('\n')
  .flatMap(line => {
    const [sku, ...queries] = line.split(' | ');
    return queries.map(query => ({ query, sku }));
  });

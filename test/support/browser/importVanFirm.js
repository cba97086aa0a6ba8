import { createCompany } from '../../../server/src/companies.js';
import { importFile } from '../../../server/src/desk/imports/importFile.js';

export const VALVE = '15mm Isolating Valve';
export const ELBOW = '22mm End Feed Elbow';
export const TUBE = '15mm Copper Tube';
export const PUMP =
  'High Efficiency Variable Speed Central Heating Circulating Pump 15-60 130mm with Isolating Unions';

export const ENGINEER = { email: 'sam@vans.test' };
export const ENGINEER_WITHOUT_LOADING = { email: 'alex@vans.test' };
export const ENGINEER_WITHOUT_VAN = { email: 'kit@vans.test' };
export const MANAGER = { email: 'mo@vans.test' };

const CSV_LINES_BY_KIND = {
  locations: ['Name,Kind', 'Trade Counter,shop', 'Yard,yard'],
  items: [
    'SKU,Name,Unit',
    `ISO-15,${VALVE},each`,
    `ELB-22,${ELBOW},each`,
    `TUB-15,${TUBE},m`,
    `PUMP-HE-15-60-130-UNIONS,${PUMP},each`,
  ],
  vans: ['Reg,Loading Enabled', 'AB21 CDE,yes', 'FG22 HJK,no'],
  'van-lists': [
    'Van,SKU,Full Quantity',
    'AB21 CDE,ISO-15,6',
    'AB21 CDE,ELB-22,12',
    'AB21 CDE,TUB-15,6',
  ],
  levels: [
    'Location,SKU,Quantity',
    'Trade Counter,ELB-22,50',
    'AB21 CDE,ISO-15,4',
    'AB21 CDE,ELB-22,7',
    'AB21 CDE,TUB-15,7.5',
  ],
  users: [
    'Email,Name,Role,Van',
    `${ENGINEER.email},Sam Carter,engineer,AB21 CDE`,
    `${ENGINEER_WITHOUT_LOADING.email},Alexandra Featherstonehaugh-Cholmondeley,engineer,FG22 HJK`,
    `${ENGINEER_WITHOUT_VAN.email},Kit Brown,engineer,`,
    `${MANAGER.email},Mo Khan,manager,`,
  ],
};

/** Sets up a company from CSV files, as its office would. */
export async function importVanFirm(pool) {
  const company = await createCompany(pool, { name: 'Carter Plumbing' });
  for (const [kind, lines] of Object.entries(CSV_LINES_BY_KIND)) {
    const buffer = Buffer.from(lines.join('\n'));
    await importFile(pool, company.id, { kind, buffer });
  }
}

import {
  requestsExport,
  toolLoansExport,
  vanChecksExport,
} from './activityExports.js';
import { SETUP_EXPORTS } from './setupExports.js';
import {
  jobPartsExport,
  movementsExport,
  reordersExport,
  variancesExport,
} from './stockExports.js';

/**
 * Each kind is the parts of one SELECT, in which `$1` is the company's id:
 * `table`, `columns` and `orderBy`, with optional `joins`, `condition` and
 * `groupBy`, and:
 *
 * - `dateSql`: what `from` and `to` filter on.
 * - `cursorSql`: what `after` filters on.
 * - `buildRulesJoin`: resolves to a join on values that the rules compute.
 */
export const EXPORT_KINDS = {
  ...SETUP_EXPORTS,
  movements: movementsExport,
  variances: variancesExport,
  reorders: reordersExport,
  'job-parts': jobPartsExport,
  requests: requestsExport,
  'van-checks': vanChecksExport,
  'tool-loans': toolLoansExport,
};

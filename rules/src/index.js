export * from './catalogue/barcodes.js';
export { canLinkBarcodes } from './catalogue/linkBarcode.js';
export * from './commands/Refusal.js';
export * from './commands/descriptions.js';
export * from './commands/fields.js';
export * from './commands/guards.js';
export * from './commands/ids.js';
export * from './commands/registry.js';
export * from './commands/runChange.js';
export * from './counts/countSheet.js';
export { canDiscardTake } from './counts/stockTakes.js';
export * from './quantities.js';
export { REQUEST_TRANSITIONS, canEditRequest } from './requests/requests.js';
export * from './roles.js';
export * from './rows/RowOverlay.js';
export * from './rows/RowStore.js';
export * from './rows/feeds.js';
export * from './rows/queries.js';
export * from './rows/tables.js';
export * from './rows/visibility.js';
export * from './stock/changeLevel.js';
export { getLevelQuantity, getQuantityAt } from './stock/ledger.js';
export {
  getOrderPosition,
  getOutstandingQuantity,
  getShortfall,
  splitQuantityNeeded,
} from './stock/reorders.js';
export * from './time.js';
export * from './tools/dueDates.js';
export * from './tools/newTool.js';
export {
  canBookToolOut,
  canHoldTools,
  canReturnTool,
} from './tools/toolActions.js';
export * from './units.js';
export { canCorrectEvent } from './vans/correctVanEvent.js';
export { getCurrentVan } from './vans/fleet.js';
export { MAX_JOB_REF_LENGTH, getJobKey } from './vans/jobs.js';
export { listCheckDifferences } from './vans/matchBoxToCheck.js';
export { setFullQuantity } from './vans/setVanListItem.js';
export { getVanListTime, listShortLines } from './vans/submitVanCheck.js';
export { getCorrectedValues } from './vans/vanEvents.js';

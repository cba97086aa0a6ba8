import { linkBarcode, unlinkBarcode } from '../catalogue/linkBarcode.js';
import { completeStockTake } from '../counts/completeStockTake.js';
import { saveCount } from '../counts/saveCount.js';
import { discardStockTake, startStockTake } from '../counts/stockTakes.js';
import { raiseRequest, updateRequest } from '../requests/requests.js';
import { bookToolOut } from '../tools/bookToolOut.js';
import { updateTool } from '../tools/updateTool.js';
import { correctVanEvent } from '../vans/correctVanEvent.js';
import { assignVan, chooseVanForToday, updateVan } from '../vans/fleet.js';
import { markReorderOrdered } from '../vans/markReorderOrdered.js';
import { matchBoxToCheck } from '../vans/matchBoxToCheck.js';
import { recordVanEvent } from '../vans/recordVanEvent.js';
import { setVanListItem } from '../vans/setVanListItem.js';
import { submitVanCheck } from '../vans/submitVanCheck.js';

/**
 * @typedef {object} Command
 * @property {{method: string, path: string}} route Each `:name` in the path is
 *   a field of the arguments; the other fields are the body.
 * @property {string} table The table of the row that the command is about.
 * @property {string[]} roles
 * @property {import('zod').ZodType} schema Validates the arguments.
 * @property {Function} listQueries `(rows, args, context)`: the rows that the
 *   rule reads, given the rows loaded so far.
 * @property {Function} applyRule `(rows, args, context)`: writes to `rows` and
 *   returns the response body, or throws a Refusal.
 * @property {Function} listOrderingKeys `(rows, args)`: queued changes that
 *   share a key reach the server in order.
 * @property {Function} describeChange `(rows, args)`: the change in the user's words.
 */

/** Phones store these names in their queues, so a name never changes. */
export const COMMANDS = {
  recordVanEvent,
  correctVanEvent,
  submitVanCheck,
  matchBoxToCheck,
  markReorderOrdered,
  setVanListItem,
  updateVan,
  assignVan,
  chooseVanForToday,
  startStockTake,
  saveCount,
  completeStockTake,
  discardStockTake,
  bookToolOut,
  updateTool,
  raiseRequest,
  updateRequest,
  linkBarcode,
  unlinkBarcode,
};

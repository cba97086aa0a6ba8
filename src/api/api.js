/**
 * Everything that the app asks of a server. Each method rejects with an
 * ApiError.
 *
 * @typedef {object} Api
 * @property {() => Promise<object>} fetchProfile The user's fields, and `company`.
 * @property {(changes: Change[]) => Promise<SendOutcome[]>} sendChanges Applies
 *   up to MAX_BATCH_CHANGE_COUNT changes in order. There is an outcome for at
 *   least the first; a change without one has to be sent again.
 * @property {(cursor: ?string) => Promise<Page>} pullChanges
 * @property {(query: {cursor: string, ids: string[]}) => Promise<{receipts: Receipt[]}>} fetchReceipts
 *   The receipts, among up to MAX_RECEIPT_ID_COUNT `ids`, of the changes that
 *   the rows up to `cursor` include.
 * @property {(query: {feed: string, id?: string, search?: string, filterId?: string, after?: string}) => Promise<{rows: object[], next: ?string}>} fetchHistory
 *   One page of a feed in HISTORY_FEEDS, newest first.
 *
 * @typedef {{id: string, command: string, args: object, at: string}} Change
 *
 * @typedef {object} SendOutcome Has exactly one of the optional properties.
 * @property {string} id
 * @property {object} [result] The change was applied.
 * @property {object} [problem] It was refused: `{ status, code, detail, field? }`.
 * @property {import('./ApiError.js').ApiError} [error] There is no verdict.
 *
 * @typedef {{id: string, problem?: object}} Receipt
 *
 * @typedef {object} Page
 * @property {boolean} reset This is the first page of a full reload.
 * @property {object} upserts `{ [table]: rows }`
 * @property {object} deletes `{ [table]: key fields }`
 * @property {Receipt[]} receipts
 * @property {string} cursor
 * @property {boolean} hasMore
 * @property {number} [totalRowCount] Present with `reset`.
 * @property {string} serverTime
 */

export const MAX_BATCH_CHANGE_COUNT = 200;
export const MAX_RECEIPT_ID_COUNT = 1000;

import { isOwnerOrManager } from '../roles.js';
import { DAY_MS } from '../time.js';
import { TABLES } from './tables.js';

export function listReadableTables(role) {
  return Object.keys(TABLES).filter(table =>
    TABLES[table].roles.includes(role),
  );
}

/** Returns the `since` of the rows a phone keeps, or undefined if it keeps all. */
export function getRetentionStart(table, now) {
  const { retention } = TABLES[table];
  return (
    retention &&
    new Date(Date.parse(now) - retention.days * DAY_MS).toISOString()
  );
}

/** Whether a pull sends `row` to `user`, leaving its age aside. */
export function isRowSynced(table, row, user) {
  const { roles, ownerField, serverOnly } = TABLES[table];
  return (
    roles.includes(user.role) &&
    (!ownerField || isOwnerOrManager(user, row[ownerField])) &&
    !serverOnly?.values.includes(row[serverOnly.field])
  );
}

/**
 * Full history, paged from the server, newest first by the table's retention
 * field. `:id` is a row of `parentTable`, matched against `parentField`;
 * `?search=` matches part of `searchField`, ignoring case; a query parameter
 * named after `filterField` keeps the rows that have that id in it.
 */
export const HISTORY_FEEDS = {
  vanEvents: {
    path: '/vans/:id/events',
    table: 'vanEvents',
    parentTable: 'vans',
    parentField: 'vanId',
  },
  itemMovements: {
    path: '/catalogue/:id/movements',
    table: 'movements',
    parentTable: 'items',
    parentField: 'itemId',
    filterField: 'locationId',
  },
  toolEvents: {
    path: '/tools/:id/events',
    table: 'toolEvents',
    parentTable: 'tools',
    parentField: 'toolId',
  },
  jobs: { path: '/jobs', table: 'jobs', searchField: 'jobKey' },
};

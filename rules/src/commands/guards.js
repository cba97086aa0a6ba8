import { isManager } from '../roles.js';
import { refuseConflict, refuseForbidden, refuseNotFound } from './Refusal.js';

const NOT_FOUND_MESSAGES = {
  items: 'That item is not in the catalogue.',
  locations: 'That location could not be found.',
  reorders: 'That is no longer on the reorder list.',
  requests: 'That request could not be found.',
  stockTakes: 'That stock take could not be found. It may have been discarded.',
  tools: 'That tool could not be found.',
  users: 'That person could not be found.',
  vanChecks:
    'That van check could not be found. A later one may have replaced it.',
  vanEvents: 'That entry could not be found.',
  vans: 'That van could not be found.',
};

export function refuseMissingRow(table) {
  refuseNotFound(NOT_FOUND_MESSAGES[table]);
}

export function refuseAlreadySaved() {
  refuseConflict('already_saved', 'This has already been saved.');
}

export function requireRow(rows, table, id) {
  return rows.get(table, id) ?? refuseMissingRow(table);
}

/** Writes are upserts, so a reused id would otherwise overwrite its row. */
export function requireUnusedId(rows, table, id) {
  if (rows.get(table, id)) {
    refuseAlreadySaved();
  }
}

export function requireManager(user) {
  if (!isManager(user)) {
    refuseForbidden('Only a manager can do this.');
  }
}

export function requireRole(user, roles) {
  if (roles.every(role => role === 'manager')) {
    requireManager(user);
  } else if (!roles.includes(user.role)) {
    refuseForbidden('Your role does not include this. Ask your office.');
  }
}

import { z } from 'zod';
import { refuseConflict, refuseInvalid } from '../commands/Refusal.js';
import { idSchema, vanIdSchema } from '../commands/fields.js';
import { requireRow } from '../commands/guards.js';
import { AREA_ROLES, canAccessArea } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { getLocalDate } from '../time.js';

/** Returns the van that `user` drives on `date`, or undefined. */
export function getCurrentVan(rows, user, date) {
  const temporaryVanId =
    user.temporaryVanDate === date ? user.temporaryVanId : null;
  return [temporaryVanId, user.vanId]
    .map(id => rows.get('vans', id))
    .find(van => van?.active);
}

function requireActiveVanOrNull(rows, vanId) {
  if (vanId !== null && !requireRow(rows, 'vans', vanId).active) {
    refuseConflict('van_retired', 'That van has been retired.');
  }
}

export const updateVan = {
  route: { method: 'PATCH', path: '/vans/:id' },
  table: 'vans',
  roles: AREA_ROLES.manage,
  schema: z.object({
    id: vanIdSchema,
    loadingEnabled: z.boolean('Say whether parts can be used while loading.'),
  }),

  listQueries(_rows, { id }) {
    return [queryByIds('vans', id)];
  },

  applyRule(rows, { id, loadingEnabled }) {
    const van = { ...requireRow(rows, 'vans', id), loadingEnabled };
    rows.put('vans', van);
    return van;
  },

  listOrderingKeys(_rows, { id }) {
    return [`van:${id}`];
  },

  describeChange(rows, { id, loadingEnabled }) {
    return `Turn ${loadingEnabled ? 'on' : 'off'} parts used in Load for ${rows.get('vans', id).reg}`;
  },
};

export const assignVan = {
  route: { method: 'PATCH', path: '/users/:id' },
  table: 'users',
  roles: AREA_ROLES.manage,
  schema: z.object({ id: idSchema, vanId: vanIdSchema.nullable() }),

  listQueries(_rows, { id, vanId }) {
    return [queryByIds('users', id), queryByIds('vans', vanId)];
  },

  applyRule(rows, { id, vanId }) {
    const driver = requireRow(rows, 'users', id);
    requireActiveVanOrNull(rows, vanId);
    if (
      vanId !== null &&
      !(driver.active && canAccessArea(driver.role, 'van'))
    ) {
      refuseInvalid('id', 'Choose an engineer or a manager to drive the van.');
    }
    const assignedDriver = { ...driver, vanId };
    rows.put('users', assignedDriver);
    return assignedDriver;
  },

  listOrderingKeys(_rows, { id }) {
    return [`user:${id}`];
  },

  describeChange(rows, { id, vanId }) {
    const { displayName } = rows.get('users', id);
    return vanId
      ? `Assign ${rows.get('vans', vanId).reg} to ${displayName}`
      : `Take ${displayName} off their van`;
  },
};

export const chooseVanForToday = {
  route: { method: 'PATCH', path: '/me/van' },
  table: 'users',
  roles: AREA_ROLES.van,
  schema: z.object({ vanId: vanIdSchema.nullable() }),

  listQueries(_rows, { vanId }, { user }) {
    return [queryByIds('users', user.id), queryByIds('vans', vanId)];
  },

  applyRule(rows, { vanId }, { user, company, at }) {
    requireActiveVanOrNull(rows, vanId);
    const driver = {
      ...requireRow(rows, 'users', user.id),
      temporaryVanId: vanId,
      temporaryVanDate: vanId ? getLocalDate(at, company.timeZone) : null,
    };
    rows.put('users', driver);
    return driver;
  },

  listOrderingKeys() {
    return ['van-for-today'];
  },

  describeChange(rows, { vanId }) {
    return vanId
      ? `Use ${rows.get('vans', vanId).reg} today`
      : 'Go back to your usual van';
  },
};

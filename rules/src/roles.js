export const ROLES = ['engineer', 'stores', 'manager'];

/** The roles that may use each area. Tabs, commands and reads all use it. */
export const AREA_ROLES = {
  catalogue: ROLES,
  counts: ['stores', 'manager'],
  van: ['engineer', 'manager'],
  tools: ['engineer', 'manager'],
  requests: ['engineer', 'manager'],
  manage: ['manager'],
};

export function canAccessArea(role, area) {
  return AREA_ROLES[area].includes(role);
}

export function isManager(user) {
  return user.role === 'manager';
}

export function isOwnerOrManager(user, ownerId) {
  return user.id === ownerId || isManager(user);
}

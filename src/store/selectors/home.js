import { compareTimes, getDueStatus, isOwnerOrManager } from '@brimful/rules';

/** The tools near or past their test that `user` holds or manages, earliest first. */
export function selectToolsDueForTest(rows, user, today) {
  return rows
    .select({ table: 'tools', where: { active: true } })
    .filter(
      tool =>
        isOwnerOrManager(user, tool.holderId) && getDueStatus(tool, today),
    )
    .sort((first, second) => compareTimes(first.dueDate, second.dueDate));
}

/** Locations are imported first, so a company without any has no stock. */
export function selectHasLocations(rows) {
  return rows.select({ table: 'locations' }).length > 0;
}

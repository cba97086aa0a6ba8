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

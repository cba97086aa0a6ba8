import { getRetentionStart } from '@brimful/rules';
import { compareText } from '../../utils/compareText.js';
import { selectUncheckedVans } from './fleet.js';
import { selectLinesToOrder } from './reorders.js';
import { selectOpenRequests } from './requests.js';
import { selectToolsNeedingAttention } from './tools.js';

/** Returns how many things wait in each section of Manage, by the section's key. */
export function selectWaitingCounts(rows, today) {
  return {
    reorders: selectLinesToOrder(rows).length,
    requests: selectOpenRequests(rows).length,
    tools: selectToolsNeedingAttention(rows, today).length,
    fleet: selectUncheckedVans(rows, today).length,
  };
}

/**
 * A correction can delete a job after the server's page was fetched. The phone
 * holds every recent job, so a recent one that it lacks is left out.
 */
export function selectExistingJobs(rows, feedJobs, getNow) {
  const retentionStart = getRetentionStart('jobs', getNow());
  return feedJobs.filter(
    job => job.lastUsedAt < retentionStart || rows.get('jobs', job.jobKey),
  );
}

/** Returns the job's parts as `{ item, qty }`, by name. */
export function selectJobParts(rows, job) {
  return job.parts
    .map(({ itemId, qty }) => ({ item: rows.get('items', itemId), qty }))
    .sort((first, second) => compareText(first.item.name, second.item.name));
}

import { createTextSchema } from '../commands/fields.js';
import { addQuantities } from '../quantities.js';
import { getLaterTime } from '../time.js';

export const MAX_JOB_REF_LENGTH = 30;

export const jobRefSchema = createTextSchema({
  min: 1,
  max: MAX_JOB_REF_LENGTH,
  label: 'The job reference',
  missingMessage: 'Enter the job reference.',
});

/** Job references that differ only in case or spacing are one job. */
export function getJobKey(jobRef) {
  return jobRef.trim().replace(/\s+/g, ' ').toUpperCase();
}

export function queryJobs(...jobRefs) {
  return {
    table: 'jobs',
    where: { jobKey: jobRefs.filter(Boolean).map(getJobKey) },
  };
}

/** Adds `qty`, which a correction makes negative, to the job's total. */
export function addPartsToJob(rows, { jobRef, itemId, qty, at }) {
  const jobKey = getJobKey(jobRef);
  const job = rows.get('jobs', jobKey) ?? {
    jobKey,
    jobRef,
    parts: [],
    lastUsedAt: at,
  };
  const previousQty = job.parts.find(part => part.itemId === itemId)?.qty ?? 0;
  const parts = job.parts
    .filter(part => part.itemId !== itemId)
    .concat({ itemId, qty: addQuantities(previousQty, qty) })
    .filter(part => part.qty > 0);

  if (parts.length === 0) {
    rows.remove('jobs', jobKey);
  } else {
    rows.put('jobs', {
      ...job,
      parts,
      lastUsedAt: getLaterTime(job.lastUsedAt, at),
    });
  }
}

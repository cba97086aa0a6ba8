import { DAY_MS } from '../time.js';

const DUE_SOON_DAYS = 30;

/** Returns 'overdue', 'due_soon' or null for a tool's test or calibration. */
export function getDueStatus({ dueDate }, today) {
  if (dueDate === null) {
    return null;
  }
  const daysLeft = (Date.parse(dueDate) - Date.parse(today)) / DAY_MS;
  if (daysLeft < 0) {
    return 'overdue';
  }
  return daysLeft <= DUE_SOON_DAYS ? 'due_soon' : null;
}

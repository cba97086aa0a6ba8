export const isAccepted = ({ receipt }) => receipt?.status === 200;

function describeEntry({ id, command, args, outcome, receipt }) {
  const verdict = receipt ? `status ${receipt.status}` : 'no receipt';
  return `${command} ${id} ${JSON.stringify(args)} is ${outcome} on its phone and has ${verdict} on the server`;
}

/** A change that was shown as saved, and never as refused, has been applied. */
export function findLostChanges({ entries }) {
  return entries
    .filter(entry => entry.outcome === 'saved' && !isAccepted(entry))
    .map(describeEntry);
}

/** The user would enter such a change again, so it would count twice. */
export function findMisreportedChanges({ entries }) {
  return entries
    .filter(({ outcome }) => outcome === 'refused' || outcome === 'notSaved')
    .filter(isAccepted)
    .map(describeEntry);
}

export function findMisattributedChanges({ entries }) {
  return entries
    .filter(({ receipt, userId }) => receipt && receipt.userId !== userId)
    .map(entry => `${describeEntry(entry)}, for user ${entry.receipt.userId}`);
}

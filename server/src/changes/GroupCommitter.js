import { isTransientDatabaseError } from '../db/errors.js';
import { applyChanges, attemptChanges } from './applyChanges.js';

const MAX_GROUP_SIZE = 200;

async function applyAlone({ context, parsedChange }) {
  const [outcome] = await applyChanges(context, [parsedChange]);
  return outcome;
}

async function commitGroup(requests) {
  const { outcomes, error } = await attemptChanges(
    requests[0].context,
    requests.map(({ context, parsedChange }) => ({
      ...parsedChange,
      userId: context.user.id,
    })),
  );
  requests.forEach((request, index) => {
    if (outcomes) {
      request.resolve(outcomes[index]);
    } else if (isTransientDatabaseError(error)) {
      request.reject(error);
    } else {
      // One request's error must not become the outcome of the others.
      request.resolve(applyAlone(request));
    }
  });
}

/**
 * Group commit for requests of one change. Those that arrive during a company's
 * transaction share its next one, and so one lock and one disk flush.
 */
export class GroupCommitter {
  /** A company has an entry while one of its groups is running. */
  waitingRequestsByCompanyId = new Map();

  /** Resolves, after the commit, to the outcome that applyChanges would give. */
  applyChange(context, parsedChange) {
    const companyId = context.company.id;
    const waitingRequests = this.waitingRequestsByCompanyId.get(companyId);
    if (parsedChange.problem || waitingRequests?.length >= MAX_GROUP_SIZE) {
      return applyAlone({ context, parsedChange });
    }
    return new Promise((resolve, reject) => {
      const request = { context, parsedChange, resolve, reject };
      if (waitingRequests) {
        waitingRequests.push(request);
      } else {
        this.commitUntilIdle(companyId, [request]);
      }
    });
  }

  async commitUntilIdle(companyId, waitingRequests) {
    this.waitingRequestsByCompanyId.set(companyId, waitingRequests);
    while (waitingRequests.length > 0) {
      await commitGroup(waitingRequests.splice(0));
    }
    this.waitingRequestsByCompanyId.delete(companyId);
  }
}

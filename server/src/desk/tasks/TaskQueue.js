import { Refusal } from '@brimful/rules';
import { Semaphore, withTimeout } from 'async-mutex';
import { UNAVAILABLE_PROBLEM } from '../../http/problems.js';

const QUEUE_TIMEOUT_MS = 60_000;

function createSemaphore(slotCount) {
  return withTimeout(
    new Semaphore(slotCount),
    QUEUE_TIMEOUT_MS,
    new Refusal(UNAVAILABLE_PROBLEM),
  );
}

/** Runs up to `slotCount` tasks at once. No company can take every slot. */
export class TaskQueue {
  semaphoresByCompanyId = new Map();

  constructor(slotCount) {
    this.sharedSemaphore = createSemaphore(slotCount);
    this.companySlotCount = slotCount - 1;
  }

  runTask(companyId, task) {
    const semaphores = this.semaphoresByCompanyId;
    if (!semaphores.has(companyId)) {
      semaphores.set(companyId, createSemaphore(this.companySlotCount));
    }
    return semaphores
      .get(companyId)
      .runExclusive(() => this.sharedSemaphore.runExclusive(task));
  }
}

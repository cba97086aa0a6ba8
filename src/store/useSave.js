import { findFieldErrors } from '@brimful/rules';
import { useCallback, useMemo, useState } from 'react';
import { useEngine } from './WorkspaceProvider.js';
import { createDoubleTapGuard } from './createDoubleTapGuard.js';

const NO_ERRORS = { problem: null, fieldErrors: {} };

function toErrors(problem, { command, args }) {
  const fieldErrors = problem.field
    ? { ...findFieldErrors(command, args), [problem.field]: problem.detail }
    : {};
  return { problem, fieldErrors };
}

/**
 * Saves changes for one form.
 *
 * `save(command, args, options?)` and `saveAll([{ command, args }], options?)`
 * resolve to `{ isSaved: true, result, results }` once the changes are stored
 * on the phone, or to `{ isSaved: false, problem, index }`. The second tap of a
 * double tap resolves to `{ isSaved: false }` alone, so it navigates nowhere.
 * `options.clearDraft` is the key of a draft to clear in the same write.
 *
 * Take the ids of new rows from `createId`. Show `fieldErrors[name]` beside
 * each field, and `problem.detail` when the problem belongs to no shown field.
 */
export function useSave() {
  const engine = useEngine();
  const guard = useMemo(() => createDoubleTapGuard(engine), [engine]);
  const [activeSaveCount, setActiveSaveCount] = useState(0);
  const [errors, setErrors] = useState(NO_ERRORS);

  const saveAll = useCallback(
    async (requests, options) => {
      setActiveSaveCount(count => count + 1);
      const outcome = await guard
        .runOnce(requests, () => engine.saveChanges(requests, options))
        .finally(() => setActiveSaveCount(count => count - 1));
      if (!outcome) {
        return { isSaved: false };
      }
      const { problem, index, results } = outcome;
      setErrors(problem ? toErrors(problem, requests[index] ?? {}) : NO_ERRORS);
      return problem
        ? { isSaved: false, problem, index }
        : { isSaved: true, result: results[0], results };
    },
    [engine, guard],
  );
  const save = useCallback(
    (command, args, options) => saveAll([{ command, args }], options),
    [saveAll],
  );
  const clearErrors = useCallback(() => setErrors(NO_ERRORS), []);

  return {
    save,
    saveAll,
    createId: guard.createId,
    isSaving: activeSaveCount > 0,
    ...errors,
    clearErrors,
  };
}

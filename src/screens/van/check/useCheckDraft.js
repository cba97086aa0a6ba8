import { useCallback } from 'react';
import { useDraft, useToday } from '../../../store/index.js';

const NO_ANSWERS = {};

/** Today's unfinished check of a van: its Answers, by item id. */
export function useCheckDraft(vanId) {
  const today = useToday();
  const draftKey = `van-check/${vanId}`;
  const [draft, setDraft, { clearDraft, error }] = useDraft(draftKey);
  const isStarted = draft?.date === today;

  const updateAnswers = useCallback(
    getNextAnswers =>
      setDraft(current => ({
        date: today,
        answers: getNextAnswers(
          current?.date === today ? current.answers : NO_ANSWERS,
        ),
      })),
    [setDraft, today],
  );

  return {
    draftKey,
    isStarted,
    answers: isStarted ? draft.answers : NO_ANSWERS,
    updateAnswers,
    clearDraft,
    error,
  };
}

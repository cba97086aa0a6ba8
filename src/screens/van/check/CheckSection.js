import { useRowReader, useRows, useToday } from '../../../store/index.js';
import {
  selectCheckedLines,
  selectVanCheck,
} from '../../../store/selectors/vanChecks.js';
import { CheckResult } from './CheckResult.js';
import { CheckSheet } from './CheckSheet.js';
import { toAnswers } from './answers.js';
import { useCheckDraft } from './useCheckDraft.js';

export function CheckSection({ van }) {
  const rows = useRowReader();
  const today = useToday();
  const check = useRows(selectVanCheck, van.id, today);
  const draft = useCheckDraft(van.id);

  if (!check || draft.isStarted) {
    return (
      <CheckSheet
        key={today}
        vanId={van.id}
        draft={draft}
        isRepeat={Boolean(check)}
      />
    );
  }
  return (
    <CheckResult
      check={check}
      onCheckAgain={() =>
        draft.updateAnswers(() => toAnswers(selectCheckedLines(rows, check)))
      }
    />
  );
}

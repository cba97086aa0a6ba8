import { getVanListTime } from '@brimful/rules';
import { useCallback, useState } from 'react';
import { Footer, List, StepperRowHeader } from '../../../components/index.js';
import { useRows, useSave } from '../../../store/index.js';
import { selectVanListLines } from '../../../store/selectors/vans.js';
import { VanCheckIcon } from '../../../theme/icons.js';
import { useScrollToRow } from '../useScrollToRow.js';
import { CheckProgressCard } from './CheckProgressCard.js';
import { CheckRow } from './CheckRow.js';
import { tickRemainingLines, toCheckLines } from './answers.js';

const EMPTY_STATE = {
  icon: VanCheckIcon,
  title: 'No van list yet',
  message:
    'Ask your office to set what this van should carry. You can still load it and use parts.',
};

/** `draft` is the result of useCheckDraft. */
export function CheckSheet({ vanId, draft, isRepeat }) {
  const { answers, updateAnswers } = draft;
  const lines = useRows(selectVanListLines, vanId);
  const listAsOf = useRows(getVanListTime, vanId);
  const { save, createId, isSaving } = useSave();
  const [submitError, setSubmitError] = useState(null);
  const [listProps, scrollToRow] = useScrollToRow(lines.length);
  const answeredCount = lines.filter(line => answers[line.id]).length;

  const setAnswer = useCallback(
    (itemId, answer) => {
      setSubmitError(null);
      updateAnswers(current => ({ ...current, [itemId]: answer }));
    },
    [updateAnswers],
  );

  function handleTickRest() {
    setSubmitError(null);
    updateAnswers(current => tickRemainingLines(current, lines));
  }

  function showLineError(line, message) {
    setSubmitError(message);
    if (line) {
      scrollToRow(lines.indexOf(line));
    }
  }

  async function handleSubmit() {
    const checkLines = toCheckLines(answers, lines);
    const unreadableId = checkLines.find(line => line.present === null)?.itemId;
    if (unreadableId) {
      const line = lines.find(({ id }) => id === unreadableId);
      showLineError(line, `Check the quantity of ${line.item.name}.`);
      return;
    }
    const { problem } = await save(
      'submitVanCheck',
      { id: createId(), vanId, lines: checkLines, listAsOf },
      { clearDraft: draft.draftKey },
    );
    if (problem) {
      showLineError(
        lines.find(({ id }) => !answers[id]),
        problem.detail,
      );
    }
  }

  function renderLine({ item: { item, inBox, fullQty } }) {
    return (
      <CheckRow
        item={item}
        inBox={inBox}
        fullQty={fullQty}
        answer={answers[item.id]}
        onChange={setAnswer}
      />
    );
  }

  if (lines.length === 0) {
    return <List data={lines} empty={EMPTY_STATE} />;
  }
  return (
    <>
      <List
        {...listProps}
        data={lines}
        renderItem={renderLine}
        header={
          <>
            <CheckProgressCard
              answeredCount={answeredCount}
              lineCount={lines.length}
              isRepeat={isRepeat}
              onDiscard={draft.clearDraft}
            />
            <StepperRowHeader
              itemLabel="Tick if all there"
              quantityLabel="Present"
            />
          </>
        }
      />
      <Footer
        error={submitError ?? draft.error}
        secondary={{
          label: 'Tick the rest',
          disabled: answeredCount === lines.length,
          onPress: handleTickRest,
        }}
        primary={{
          label: 'Submit check',
          busy: isSaving,
          onPress: handleSubmit,
        }}
      />
    </>
  );
}

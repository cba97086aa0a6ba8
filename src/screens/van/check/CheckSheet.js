import { getVanListTime } from '@brimful/rules';
import { useCallback, useState } from 'react';
import {
  Button,
  Footer,
  List,
  StepperRowHeader,
} from '../../../components/index.js';
import { useRows, useSave } from '../../../store/index.js';
import { selectVanListLines } from '../../../store/selectors/vans.js';
import { VanCheckIcon } from '../../../theme/icons.js';
import { CheckProgressCard } from './CheckProgressCard.js';
import { CheckRow } from './CheckRow.js';
import { tickRemainingLines, toCheckLines } from './answers.js';

const NO_IDS = new Set();
const COLUMN_HEADER = (
  <StepperRowHeader itemLabel="Tick if all there" quantityLabel="Present" />
);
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
  // After a refused submit, the list narrows to the lines that caused it.
  const [blockingIds, setBlockingIds] = useState(NO_IDS);
  const blockingLines = lines.filter(line => blockingIds.has(line.id));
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
    setBlockingIds(NO_IDS);
    updateAnswers(current => tickRemainingLines(current, lines));
  }

  function showSubmitError(message, itemIds) {
    setSubmitError(message);
    setBlockingIds(new Set(itemIds));
  }

  async function handleSubmit() {
    const checkLines = toCheckLines(answers, lines);
    const unreadableIds = checkLines
      .filter(line => line.present === null)
      .map(line => line.itemId);
    if (unreadableIds.length > 0) {
      showSubmitError('Correct the quantities marked in red.', unreadableIds);
      return;
    }
    const { problem } = await save(
      'submitVanCheck',
      { id: createId(), vanId, lines: checkLines, listAsOf },
      { clearDraft: draft.draftKey },
    );
    if (problem) {
      const unansweredIds = lines
        .map(line => line.id)
        .filter(id => !answers[id]);
      showSubmitError(problem.detail, unansweredIds);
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
      {blockingLines.length > 0 ? (
        <List
          key="blocking"
          hasInputs
          data={blockingLines}
          renderItem={renderLine}
          header={COLUMN_HEADER}
          footer={
            <Button
              compact
              variant="plain"
              label="Show all items"
              onPress={() => setBlockingIds(NO_IDS)}
            />
          }
        />
      ) : (
        <List
          key="all"
          hasInputs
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
              {COLUMN_HEADER}
            </>
          }
        />
      )}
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

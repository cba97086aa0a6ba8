import { formatQuantity, getVariance } from '@brimful/rules';
import { memo, useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { StepperRow, Text } from '../../components/index.js';
import {
  isAwaitingChoice,
  useCountEdit,
  useCountEditor,
  useCurrentUser,
  useRows,
} from '../../store/index.js';
import {
  findShownCount,
  hasVariance,
  selectSheetLine,
} from '../../store/selectors/counts.js';
import { formatSignedQuantity } from '../../utils/formatText.js';
import { describePack } from '../shared/describePack.js';
import { LineQuestion } from './LineQuestion.js';
import { LineStatus } from './LineStatus.js';
import { getVarianceTone } from './countLabels.js';

/**
 * One item of the sheet. It subscribes to its own line, so no other row redraws.
 * The Enter key calls `onNext(item)` if it is given, and otherwise `onDone()`.
 */
export const CountRow = memo(function CountRow({
  take,
  item,
  highlighted,
  scannedPackSize,
  registerInput,
  onNext,
  onDone,
}) {
  const itemId = item.id;
  const editor = useCountEditor(take.id);
  const { line, expected, isRecountNeeded } = useRows(
    selectSheetLine,
    take,
    itemId,
  );
  const shownCount = findShownCount(line, useCurrentUser().id);
  const edit = useCountEdit(editor, itemId);
  const isOpen = take.status === 'open';
  const showsExpected = !(isOpen && take.blind);
  // The variance is the saved count's, so it would contradict typed text.
  const showsVariance = showsExpected && !(isOpen && edit?.isTyped);

  // A focused input gets no blur event when its row unmounts.
  useEffect(
    () => () => {
      editor.blurLine(itemId);
    },
    [editor, itemId],
  );

  const inputRef = useCallback(
    input => registerInput(itemId, input),
    [registerInput, itemId],
  );

  /** An error keeps the focus, and a question needs the keyboard out of its way. */
  function handleSubmit() {
    const currentEdit = editor.getShownEdit(itemId);
    if (editor.parseText(itemId, currentEdit.text).error) {
      return;
    }
    if (isAwaitingChoice(currentEdit)) {
      Keyboard.dismiss();
    } else if (onNext) {
      onNext(item);
    } else {
      onDone();
    }
  }

  return (
    <StepperRow
      ref={inputRef}
      title={item.name}
      subtitle={item.sku}
      detail={showsExpected ? `Expected ${formatQuantity(expected)}` : null}
      unit={item.unit}
      value={String(
        (isOpen ? (edit?.text ?? shownCount?.counted) : line?.counted) ?? '',
      )}
      error={isOpen ? edit?.error : null}
      readOnly={!isOpen}
      highlighted={highlighted}
      ticked={
        line?.counts.length === 1 && !isRecountNeeded && !isAwaitingChoice(edit)
      }
      onFocus={() => editor.focusLine(itemId)}
      onChangeText={text => editor.typeText(itemId, text)}
      onStep={quantity => editor.adjustQuantity(itemId, quantity)}
      onBlur={() => editor.blurLine(itemId)}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior="submit"
      onSubmit={handleSubmit}
      footer={
        <>
          {isOpen && scannedPackSize !== 1 && (
            <Text variant="label" tone="warning">
              {`${describePack(scannedPackSize, item.unit)} scanned. Enter the total, not the number of packs.`}
            </Text>
          )}
          {line ? (
            <LineStatus line={line} />
          ) : (
            <Text variant="caption" muted>
              Not counted yet
            </Text>
          )}
          {isOpen && (
            <LineQuestion
              editor={editor}
              item={item}
              edit={edit}
              line={line}
              isRecountNeeded={isRecountNeeded}
            />
          )}
        </>
      }
    >
      {showsVariance && line && hasVariance(line) && (
        <Text variant="label" tone={getVarianceTone(getVariance(line))}>
          {`Variance ${formatSignedQuantity(getVariance(line))}`}
        </Text>
      )}
    </StepperRow>
  );
});

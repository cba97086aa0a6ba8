import { formatQuantity, getVariance, hasCountConflict } from '@brimful/rules';
import { memo, useCallback, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { StepperRow, Tag, Text, UnsentMark } from '../../components/index.js';
import {
  isAwaitingChoice,
  useCountEdit,
  useCountEditor,
  useCurrentUser,
  useIsUnsent,
  useRows,
} from '../../store/index.js';
import {
  findShownCount,
  hasVariance,
  selectSheetLine,
} from '../../store/selectors/counts.js';
import { spacing } from '../../theme/tokens.js';
import { formatSignedQuantity } from '../../utils/formatText.js';
import { ConflictChoices } from './ConflictChoices.js';
import { LineChoices } from './LineChoices.js';
import { RecountChoices } from './RecountChoices.js';
import { getVarianceTone } from './countLabels.js';
import { useCountAuthor } from './useCountAuthor.js';

const OUTCOME_LABELS = {
  zeroed: 'Not counted, saved as 0',
  counted_elsewhere: 'Counted in another stock take',
  desk_stands: 'The desk’s later figure stands',
};

function LineStatus({ line }) {
  const author = useCountAuthor(line);
  const isUnsent = useIsUnsent('countLines', line);
  const outcomeLabel = OUTCOME_LABELS[line.outcome];
  return (
    <View style={styles.status}>
      {line.counts.length === 1 && (
        <Text variant="caption" muted style={styles.author}>
          {author}
        </Text>
      )}
      {outcomeLabel && <Tag tone="warning" label={outcomeLabel} />}
      {isUnsent && <UnsentMark />}
    </View>
  );
}

function LineQuestion({ editor, item, edit, line, isRecountNeeded }) {
  if (isAwaitingChoice(edit)) {
    return <RecountChoices editor={editor} item={item} edit={edit} />;
  }
  if (!line || edit?.isTyped) {
    return null;
  }
  if (hasCountConflict(line)) {
    return <ConflictChoices line={line} />;
  }
  return (
    isRecountNeeded && (
      <LineChoices
        question="The desk system changed this level after it was counted. Count it again, or the desk’s figure stands."
        choices={[
          {
            label: `Still ${formatQuantity(line.counted)}`,
            onPress: () => editor.adjustQuantity(item.id, line.counted),
          },
        ]}
      />
    )
  );
}

/**
 * One item of the sheet. It subscribes to its own line, so no other row redraws.
 * The Enter key calls `onNext(item)` if it is given, and otherwise `onDone()`.
 */
export const CountRow = memo(function CountRow({
  take,
  item,
  highlighted,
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

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  author: { flexShrink: 1 },
});

import { formatQuantity, hasCountConflict } from '@brimful/rules';
import { isAwaitingChoice } from '../../store/index.js';
import { ConflictChoices } from './ConflictChoices.js';
import { LineChoices } from './LineChoices.js';
import { ReplaceOrAddChoices } from './ReplaceOrAddChoices.js';

/** The choice that an open line needs from the user, if any. */
export function LineQuestion({ editor, item, edit, line, isRecountNeeded }) {
  if (isAwaitingChoice(edit)) {
    return <ReplaceOrAddChoices editor={editor} item={item} edit={edit} />;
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

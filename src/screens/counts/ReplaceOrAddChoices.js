import {
  addQuantities,
  formatQuantity,
  parseTypedQuantity,
} from '@brimful/rules';
import { Keyboard } from 'react-native';
import { useRow } from '../../store/index.js';
import { LineChoices } from './LineChoices.js';

/** Asks what a figure typed over a colleague's count means. */
export function ReplaceOrAddChoices({ editor, item, edit }) {
  const { counted, countedBy } = edit.colleagueCount;
  const { displayName } = useRow('users', countedBy);
  const { quantity, error } = parseTypedQuantity(edit.text, item.unit);

  function createChoice(label, total) {
    return {
      label,
      onPress() {
        editor.replaceColleagueCount(item.id, total);
        Keyboard.dismiss();
      },
    };
  }

  function listSaveChoices() {
    if (error) {
      return [];
    }
    if (quantity === null) {
      return [createChoice('Clear count', null)];
    }
    const sum = addQuantities(counted, quantity);
    return [
      createChoice(`Replace with ${formatQuantity(quantity)}`, quantity),
      createChoice(`Add to make ${formatQuantity(sum)}`, sum),
    ];
  }

  return (
    <LineChoices
      question={`${displayName} counted ${formatQuantity(counted)}. What should be saved?`}
      choices={[
        ...listSaveChoices(),
        {
          label: `Keep ${formatQuantity(counted)}`,
          variant: 'plain',
          onPress() {
            editor.discardEdit(item.id);
            Keyboard.dismiss();
          },
        },
      ]}
    />
  );
}

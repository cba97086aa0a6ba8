import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { showUnsavedCount } from './showUnsavedCount.js';

/**
 * Saves typed counts when typing ends with no blur event: the sheet closes, or
 * Android's back button hides the keyboard.
 */
export function useSaveWithoutBlur(editor) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      editor.saveFocusedLine(),
    );
    return () => {
      subscription.remove();
      editor
        .saveAllLines()
        .then(failures => failures.forEach(showUnsavedCount));
    };
  }, [editor]);
}

import { Keyboard } from 'react-native';
import { SearchField } from '../../components/index.js';
import { useRowReader } from '../../store/index.js';
import { findSubmittedCode } from '../../store/selectors/scanning.js';

/**
 * A SearchField that accepts a keyboard-wedge scanner: a code followed by Enter
 * clears the field and calls `onSubmitCode(code)`.
 */
export function WedgeSearchField({
  onChangeText,
  onSubmitCode,
  ...fieldProps
}) {
  const rows = useRowReader();

  function handleSubmit(text) {
    const code = findSubmittedCode(rows, text);
    if (code) {
      onChangeText('');
      onSubmitCode(code);
    } else {
      Keyboard.dismiss();
    }
  }

  return (
    <SearchField
      onChangeText={onChangeText}
      onSubmit={handleSubmit}
      {...fieldProps}
    />
  );
}

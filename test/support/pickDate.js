import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses the YYYY-MM-DD `day` in an open DatePickerDialog. */
export async function pickDate(phone, day) {
  if (Platform.OS === 'android') {
    await act(async () => phone.answerPrompt(day));
    return;
  }
  fireEvent(await screen.findByTestId('calendar'), 'selectDay', day);
  fireEvent.press(screen.getByLabelText('Set date'));
}

import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an empty PIN pad and presses the digits of `pin`. */
export async function enterPin(pin) {
  await screen.findByLabelText(/^0 of \d digits entered$/);
  for (const digit of pin) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name: digit })));
  }
}

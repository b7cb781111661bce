import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an empty PIN pad and presses the digits of `pin`. */
export async function enterPin(pin) {
  await screen.findByLabelText(/^0 of \d digits entered$/);
  const keys = [...pin].map((digit) => screen.getByLabelText(digit));
  for (const key of keys) await act(async () => fireEvent.press(key));
}

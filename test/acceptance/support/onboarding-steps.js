import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_PIN } from '../../../dev/fixtures/credentials.js';
import { enterPin } from './enter-pin.js';
import { press } from './render-app.js';

/** Reveals the backup's words and returns them as a screen reader reads them. */
export async function revealWords() {
  await press('Show my words');
  const rows = await screen.findAllByLabelText(/^Word \d+, /);
  return rows.map((row) => row.props['aria-label'].split(', ')[1]);
}

/** Answers the quiz from `words` and submits it. */
export async function answerQuiz(words) {
  for (const [index, word] of words.entries()) {
    const field = screen.queryByLabelText(`Word ${index + 1}`);
    if (field) fireEvent.changeText(field, word);
  }
  await press('Check');
}

export async function pasteWords(text) {
  fireEvent.changeText(await screen.findByLabelText('Word 1'), text);
}

/** Enters a new 6-digit PIN twice. */
export async function setNewPin(pin = TEST_PIN) {
  await screen.findByText(/^Set a (new )?PIN$/);
  await enterPin(pin);
  await screen.findByText('Enter it again');
  await enterPin(pin);
}

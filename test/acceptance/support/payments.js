import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_PIN } from '../../../dev/fixtures/credentials.js';
import { getRecipientAddress } from '../../../dev/fixtures/payment-requests.js';
import { buildPaymentUri } from '../../../src/core/payments/payment-uri.js';
import { enterPin } from './enter-pin.js';
import { press } from './render-app.js';

export const RECIPIENT_ADDRESS = getRecipientAddress();
export const CHANNEL = { capacitySat: 500_000, localSat: 200_000 };

/** A request for `amountSat` to RECIPIENT_ADDRESS. */
export function buildRequest(amountSat, fields) {
  return buildPaymentUri({ address: RECIPIENT_ADDRESS, amountSat, ...fields });
}

/** Opens Send from Home and pastes `text`. */
export async function pasteRequest({ services }, text) {
  await services.clipboard.setText(text);
  await press('Send');
  await press('Paste');
}

export async function pressKeys(keys) {
  for (const key of keys) await press(key);
}

export async function enterCustomFeeRate(text) {
  await press(/^Custom/, 'radio');
  fireEvent.changeText(await screen.findByLabelText('Custom fee rate'), text);
}

export async function confirmWithPin() {
  await press('Confirm with PIN');
  await enterPin(TEST_PIN);
}

/** Presses twice before React can render the result of the first press. */
export async function pressTwice(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export const findHeading = (name) => screen.findByRole('heading', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });

export function listSentActivities(wallet) {
  return wallet.store.getState().activities.filter(({ direction }) => direction === 'out');
}

export function countBroadcasts({ sandbox }) {
  return sandbox.chainClient.requestLog.filter((request) => request === 'POST /tx').length;
}

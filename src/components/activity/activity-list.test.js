import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/acceptance/support/render-app.js';
import { getActivityAppearance } from './activity-appearance.js';

// Every render of a row calls this function once.
jest.mock('./activity-appearance.js', () => ({
  getActivityAppearance: jest.fn(
    jest.requireActual('./activity-appearance.js').getActivityAppearance,
  ),
}));

async function renderHistory(paymentCount) {
  const app = await renderApp({ wallet: { channel: { capacitySat: 900_000, localSat: 0 } } });
  await app.runtime.lightning.waitUntilReady();
  const receivePayment = async (amountSat) => {
    app.services.clock.advance(1000);
    await act(async () => app.sandbox.fakeLightning.receivePayment({ amountSat }));
    await screen.findByRole('button', { name: new RegExp(`^Received, \\+${amountSat} sats`) });
  };
  await act(async () => {
    for (let amountSat = 1; amountSat < paymentCount; amountSat += 1) {
      app.sandbox.fakeLightning.receivePayment({ amountSat });
    }
  });
  await receivePayment(paymentCount);
  return { receivePayment };
}

test('a long history mounts only the rows near the screen', async () => {
  await renderHistory(150);
  expect(screen.getAllByRole('button', { name: /^Received/ }).length).toBeLessThan(40);
});

test('a new payment renders one row', async () => {
  const { receivePayment } = await renderHistory(5);
  await screen.findAllByText('$0.00');
  getActivityAppearance.mockClear();

  await receivePayment(777);

  const renderedAmounts = getActivityAppearance.mock.calls.map(([activity]) => activity.amountSat);
  expect(new Set(renderedAmounts)).toEqual(new Set([777]));
});

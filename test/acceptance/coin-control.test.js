import { screen } from '@testing-library/react-native';

import { getAddressScript } from '../../src/core/onchain/addresses.js';
import {
  buildRequest,
  confirmWithPin,
  findHeading,
  pasteRequest,
  queryButton,
} from './support/payments.js';
import { navigate, press, renderApp } from './support/render-app.js';

const COIN_AMOUNTS_SAT = [1000, 10_000, 50_000];

function listCoinValues({ runtime }) {
  const { utxos } = runtime.hotWallet.store.getState();
  return utxos.filter(({ isChange }) => !isChange).map(({ valueSat }) => valueSat);
}

async function openReview(settings) {
  const app = await renderApp({ wallet: { coinAmountsSat: COIN_AMOUNTS_SAT, settings } });
  await pasteRequest(app, buildRequest(5000));
  return app;
}

test('acceptance check 6: Smallest First pays 5k with the 10k coin alone', async () => {
  const app = await openReview();
  await press(/^Coins, /);
  await press('Smallest First', 'radio');
  await screen.findByRole('checkbox', { name: /^10,000 sats/, checked: true });
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
  await press('Use Autopilot');
  await confirmWithPin();
  await findHeading('Sent');

  expect(listCoinValues(app)).toEqual([50_000, 1000]);
});

test('with no Autopilot default, the user picks the coins that are spent', async () => {
  const app = await openReview({ autopilotStrategy: null });
  await press('Choose coins');
  await press(/^1,000 sats/, 'checkbox');
  await press(/^50,000 sats/, 'checkbox');
  await screen.findByLabelText(/^Selected, 51,000 of [\d,]+ needed$/);
  await press('Use 2 coins');
  await confirmWithPin();
  await findHeading('Sent');

  expect(listCoinValues(app)).toEqual([10_000]);
});

test('a selection that is too small says so and cannot be used', async () => {
  await openReview({ autopilotStrategy: null });
  await press('Choose coins');
  await press(/^1,000 sats/, 'checkbox');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Not enough funds for amount plus fee',
  );
  expect(queryButton('Use 1 coin')).toBeDisabled();
});

test('freezing the coin that Autopilot picked makes it pick another', async () => {
  await openReview();
  await press(/^Coins, /);
  await press('Tag or freeze 50,000 sats');
  await press(/^Freeze/, 'switch');
  await press('Back');

  expect(await screen.findByRole('checkbox', { name: '50,000 sats, Frozen' })).toBeDisabled();
  expect(await screen.findByRole('checkbox', { name: /^10,000/, checked: true })).toBeVisible();
});

test('a payment started from Coins spends the coins chosen there', async () => {
  const app = await renderApp({ wallet: { coinAmountsSat: COIN_AMOUNTS_SAT } });
  await app.services.clipboard.setText(buildRequest(5000));
  navigate('/coins');
  await press(/^10,000 sats/, 'checkbox');
  await press('Send from 1 coin');
  await press('Paste');
  await confirmWithPin();
  await findHeading('Sent');

  expect(listCoinValues(app)).toEqual([50_000, 1000]);
});

test('a wallet with 2,000 coins renders only the rows in view', async () => {
  const { sandbox, runtime } = await renderApp({ wallet: {} });
  const { address } = await runtime.hotWallet.getReceiveAddress();
  const output = { script: getAddressScript(address, 'regtest'), valueSat: 1000 };
  sandbox.regtestChain.fundOutputs(new Array(2000).fill(output));
  sandbox.regtestChain.mineBlocks(1);
  await runtime.refresh();
  navigate('/coins');

  expect(await screen.findByText('2,000 coins')).toBeVisible();
  expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(40);
});

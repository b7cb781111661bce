import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestWallet } from '../../../dev/fixtures/application.js';
import { waitForRuntime } from '../../../dev/fixtures/wallet.js';
import { waitUntil } from '../../../dev/wait-until.js';
import { createApplication } from '../application.js';

const FUNDED_WALLET = {
  coinAmountsSat: [100_000],
  channel: { capacitySat: 50_000, localSat: 20_000 },
};

test('the widgets show Savings plus Spending', async (t) => {
  const { services, runtime } = await startTestWallet(t, FUNDED_WALLET);
  await runtime.widgets.refresh();
  assert.equal(services.widgets.snapshot.balance.totalSat, 120_000);
});

test('a hidden balance does not leave the app', async (t) => {
  const { services, application, runtime } = await startTestWallet(t, FUNDED_WALLET);

  await application.settings.update({ widgetsShowBalance: false });
  await runtime.widgets.refresh();

  assert.equal(services.widgets.snapshot.balance, null);
});

test('the fee history survives a restart', async (t) => {
  const { sandbox, services, application, runtime } = await startTestWallet(t);
  await runtime.widgets.refresh();
  await application.stop();
  services.clock.advance(60_000);
  sandbox.regtestChain.setFeeRates({ fastestSatVb: 60, halfHourSatVb: 50 });

  const restarted = createApplication(services);
  t.after(restarted.stop);
  await restarted.start();
  await waitForRuntime(restarted);
  await waitUntil(() => services.widgets.snapshot.fees.feeRateSatVb === 50);

  assert.equal(services.widgets.snapshot.fees.isGoodTime, false);
});

test('a wipe clears the widgets', async (t) => {
  const { services, application } = await startTestWallet(t, { coinAmountsSat: [100_000] });
  await application.security.wipe();
  assert.equal(services.widgets.snapshot, null);
});

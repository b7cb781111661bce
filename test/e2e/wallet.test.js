import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { REGTEST_ELECTRUM_URL } from '../../dev/regtest/client.js';
import { createPayeeAddress } from '../../dev/regtest/payee-address.js';
import { waitUntil } from '../../dev/wait-until.js';
import { ANCHOR_RESERVE_SAT } from '../../src/core/lightning/limits.js';
import { launchBrowser } from '../support/browser.js';
import { serveDevEntry } from '../support/dev-entry.js';
import { openDevEntry } from './app-driver.js';

const FUNDING_SAT = 1_000_000;
const ONCHAIN_PAYMENT_SAT = 120_000;
const TRANSFER_SAT = 300_000;
const INVOICE_SAT = 45_000;
const REQUEST_SAT = 12_000;
const ACTIVITY_ROW = /, [+−]?[\d,]+ sats, /;

const formatSats = (amountSat) => `${amountSat.toLocaleString('en-US')} sats`;

let environment, browser, chain;

before(async () => {
  environment = await serveDevEntry();
  chain = environment.regtest.chain;
  browser = await launchBrowser();
});
after(() => Promise.all([browser?.close(), environment?.stop()]));

async function waitForBalances(app, { savingsSat, spendingSat }) {
  await app.getControl(`Savings, ${formatSats(savingsSat)}`).waitFor();
  await app.getControl(`Spending, ${formatSats(spendingSat)}`).waitFor();
  await app.waitForLabel(`Total balance, ${formatSats(savingsSat + spendingSat)}`);
}

/** From top to bottom. A list that recycles its rows keeps them in another order in the document. */
function listLabels(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => element.ariaLabel),
  );
}

const listActivityRows = (app) =>
  listLabels(app.region.getByRole('button', { name: ACTIVITY_ROW }));

async function waitForOnlyMempoolTransaction() {
  await waitUntil(() => chain.getMempoolTxids().length > 0);
  assert.equal(chain.getMempoolTxids().length, 1);
  return chain.getTransaction(chain.getMempoolTxids()[0]);
}

// One user's first day: each test continues from the one before it.
describe('a new wallet', () => {
  const balances = { savingsSat: 0, spendingSat: 0 };
  let page, app, panel, problems;

  before(async () => {
    ({ page, app, panel, problems } = await openDevEntry({ browser, webUrl: environment.webUrl }));
  });
  after(() => page?.close());

  async function confirmWithPin() {
    await app.press('Confirm with PIN');
    await app.enterPin();
  }

  test('is created, backed up and given a PIN', async () => {
    await app.press('Create wallet');
    await app.press('Show my words');
    await app.region.getByLabel(/^Word 12, /).waitFor();
    const wordLabels = await listLabels(app.region.getByLabel(/^Word \d+, /));
    const wordsByName = new Map(wordLabels.map((label) => label.split(', ')));
    await app.press('I wrote them down');
    await app.waitForText('Check your backup');
    for (const name of await listLabels(app.region.getByRole('textbox'))) {
      await app.fill(name, wordsByName.get(name));
    }
    await app.press('Check');
    await app.enterPin();
    await app.waitForText('Enter it again');
    await app.enterPin();

    await waitForBalances(app, balances);
    assert.equal(wordsByName.size, 12);
  });

  test('is funded at the address that Receive shows', async () => {
    await app.press('Receive');
    await app.press('Copy');
    await panel.fill('Amount in sats', String(FUNDING_SAT));
    await panel.press('Pay this');
    await app.press('Done');
    await panel.press('Mine a block');

    balances.savingsSat = FUNDING_SAT;
    await waitForBalances(app, balances);
  });

  test('sends on-chain', async () => {
    const address = createPayeeAddress();
    await app.press('Send');
    await app.fill('Recipient', address);
    await app.press('Continue');
    await app.pressKeys(String(ONCHAIN_PAYMENT_SAT));
    await app.press('Review');
    await confirmWithPin();
    await app.press('Done');
    const { feeSat } = await waitForOnlyMempoolTransaction();
    await panel.press('Mine a block');

    assert.equal(chain.getAddressBalance(address), ONCHAIN_PAYMENT_SAT);
    balances.savingsSat -= ONCHAIN_PAYMENT_SAT + feeSat;
    await waitForBalances(app, balances);
  });

  test('opens a channel that is usable after one block', async () => {
    await app.press('Transfer to spending');
    await app.press('Continue');
    await app.pressKeys(String(TRANSFER_SAT));
    await app.press('Review');
    await confirmWithPin();
    await app.waitForText('On its way');
    const { feeSat, outputs } = await waitForOnlyMempoolTransaction();
    await panel.press('Mine a block');
    await app.waitForText('Ready to spend');
    await app.press('Done');

    assert.ok(
      outputs.some(
        ({ script, valueSat }) => script.startsWith('0020') && valueSat === TRANSFER_SAT,
      ),
    );
    // The anchor reserve leaves Savings with the transfer, and counts toward Spending.
    balances.spendingSat = TRANSFER_SAT + ANCHOR_RESERVE_SAT;
    balances.savingsSat -= balances.spendingSat + feeSat;
    await waitForBalances(app, balances);
  });

  test('pays an invoice, on the retry after a failure', async () => {
    await panel.fill('Amount in sats', String(INVOICE_SAT));
    await panel.press('Fail the next payment');
    await panel.press('Give me an invoice');
    await panel.waitForText('Invoice copied');
    await app.press('Send');
    await app.press('Paste');
    await confirmWithPin();
    await app.press('Retry');
    await app.waitForText(/^Sent/);
    await app.press('Done');

    balances.spendingSat -= INVOICE_SAT;
    await waitForBalances(app, balances);
  });

  test('receives a Lightning payment', async () => {
    await app.press('Receive');
    await app.press('Edit amount and note');
    await app.pressKeys(String(REQUEST_SAT));
    await app.fill('Note', 'Lunch');
    await app.press('Show request');
    await app.waitForText('Expires in');
    await app.press('Copy');
    await panel.press('Pay this');
    await panel.waitForText('Paid over Lightning');
    await app.waitForText('Payment received');
    await app.press('Done');

    balances.spendingSat += REQUEST_SAT;
    await waitForBalances(app, balances);
  });

  test('has the same balances and history after a reload', async () => {
    await app.getControl(/^Lunch, \+12,000 sats/).waitFor();
    const rowsBefore = await listActivityRows(app);

    await page.reload();
    await app.enterPin();

    await waitForBalances(app, balances);
    assert.equal(rowsBefore.length, 5);
    assert.deepEqual(await listActivityRows(app), rowsBefore);
  });

  test('pays through the same channel after the reload', async () => {
    await panel.fill('Amount in sats', '1000');
    await panel.press('Give me an invoice');
    await panel.waitForText('Invoice copied');
    await app.press('Send');
    await app.press('Paste');
    await confirmWithPin();
    await app.waitForText(/^Sent/);
    await app.press('Done');

    balances.spendingSat -= 1000;
    await waitForBalances(app, balances);
  });

  test('keeps its balances offline, disables Send, and recovers by itself', async () => {
    await panel.press('Go offline', 'switch');
    await app.waitForText(/^Offline/);
    await waitForBalances(app, balances);
    assert.equal(await app.getControl('Send').isDisabled(), true);

    await panel.press('Go offline', 'switch');
    await waitUntil(() => app.getControl('Send').isEnabled());
  });

  test('raised no error and contacted no other host', () => {
    assert.deepEqual(problems, []);
  });
});

describe('the demo wallet', () => {
  let app, panel, problems;

  before(async () => {
    ({ app, panel, problems } = await openDevEntry({ browser, webUrl: environment.webUrl }));
  });

  test('is one tap away', async () => {
    await panel.press('Load demo wallet');
    await panel.waitForText('The demo wallet is ready');
    await app.getControl(/^Split with Sam, \+21,000 sats/).waitFor();

    const rows = await listActivityRows(app);
    assert.match(rows[0], /^Gift for Ana, −150,000 sats, Pending/);
    assert.match(rows[2], /^Flat white, −4,200 sats/);
  });

  test('moves to an Electrum server, and sees its pending payment confirm there', async () => {
    await app.press('Settings', 'tab');
    await app.press(/^Server/);
    await app.fill('Server address', REGTEST_ELECTRUM_URL);
    await app.press('Test server');
    await app.press('Trust this certificate');
    await app.press('Use this server');
    await app.enterPin();
    await app.waitForText(/^Electrum · Block/);
    await app.press('Back');
    await app.press('Home', 'tab');

    chain.mineBlocks(1);

    await app.getControl(/^Gift for Ana, −150,000 sats, \d/).waitFor();
    assert.deepEqual(problems, []);
  });
});

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { schnorr, secp256k1 } from '@noble/curves/secp256k1.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { p2pkh, p2sh, p2tr, p2wpkh, Transaction } from '@scure/btc-signer';
import { Block } from 'bitcoinjs-lib';

import {
  createSpendableCoin,
  encodePayment,
  PAYEE_SCRIPT,
} from '../../test/support/chain-transactions.js';
import { createRegtestChain } from './chain.js';
import { encodeTransaction, parseTransaction } from './transactions.js';

function editTransaction(hex, getChanges) {
  const transaction = parseTransaction(hex);
  return encodeTransaction({ ...transaction, ...getChanges(transaction) });
}

function setUpCoin() {
  const chain = createRegtestChain();
  return { chain, coin: createSpendableCoin(chain) };
}

test('mines blocks whose proof of work and merkle root another library accepts', () => {
  const chain = createRegtestChain();
  for (const amountSat of [1000, 2000]) chain.fundScript(PAYEE_SCRIPT, amountSat);
  chain.mineBlocks(1);
  const { header, hash, txids } = chain.getBlock(102);

  const block = Block.fromHex(
    `${header}03${txids.map((txid) => chain.getTransaction(txid).hex).join('')}`,
  );

  assert.equal(block.getId(), hash);
  assert.ok(block.checkProofOfWork());
  assert.deepEqual(Block.calculateMerkleRoot(block.transactions), block.merkleRoot);
});

describe('the mempool', () => {
  test('rejects a missing input', () => {
    const { chain, coin } = setUpCoin();
    assert.throws(
      () => chain.submitTransaction(encodePayment({ ...coin, vout: 9 })),
      /missingorspent/,
    );
  });

  test('rejects a double spend of a confirmed transaction', () => {
    const { chain, coin } = setUpCoin();
    chain.submitTransaction(encodePayment(coin));
    chain.mineBlocks(1);
    assert.throws(
      () => chain.submitTransaction(encodePayment(coin, { feeRateSatVb: 50 })),
      /missingorspent/,
    );
  });

  test('rejects outputs that exceed the inputs', () => {
    const { chain, coin } = setUpCoin();
    assert.throws(
      () => chain.submitTransaction(encodePayment({ ...coin, valueSat: 200_000 })),
      /in-belowout/,
    );
  });

  test('rejects a fee below the minimum rate', () => {
    const { chain, coin } = setUpCoin();
    chain.setFeeRates({ minimumSatVb: 3 });
    assert.throws(() => chain.submitTransaction(encodePayment(coin)), /min relay fee not met/);
  });

  test('replaces a transaction only for 1 sat/vB more', () => {
    const { chain, coin } = setUpCoin();
    chain.submitTransaction(encodePayment(coin));

    assert.throws(
      () => chain.submitTransaction(encodePayment(coin, { feeRateSatVb: 2.9 })),
      /insufficient fee/,
    );
    const txid = chain.submitTransaction(encodePayment(coin, { feeRateSatVb: 3 }));
    assert.deepEqual(chain.getMempoolTxids(), [txid]);
  });

  test('makes a replacement pay for the descendants that it evicts', () => {
    const { chain, coin } = setUpCoin();
    const change = { txid: chain.submitTransaction(encodePayment(coin)), vout: 1 };
    chain.submitTransaction(
      encodePayment({ ...change, ...chain.getOutput(change) }, { feeRateSatVb: 10 }),
    );

    assert.throws(
      () => chain.submitTransaction(encodePayment(coin, { feeRateSatVb: 12 })),
      /insufficient fee/,
    );
    const txid = chain.submitTransaction(encodePayment(coin, { feeRateSatVb: 13 }));
    assert.deepEqual(chain.getMempoolTxids(), [txid]);
  });

  test('accepts a locktime once the tip has reached it', () => {
    const { chain, coin } = setUpCoin();
    const hex = editTransaction(encodePayment(coin), () => ({
      lockTime: chain.getTip().height + 1,
    }));

    assert.throws(() => chain.submitTransaction(hex), /non-final/);
    chain.mineBlocks(1);
    assert.ok(chain.submitTransaction(hex));
  });

  test('accepts a sequence lock once the coin has that many confirmations', () => {
    const { chain, coin } = setUpCoin();
    const hex = editTransaction(encodePayment(coin), ({ inputs }) => ({
      inputs: [{ ...inputs[0], sequence: 3 }],
    }));

    chain.mineBlocks(1);
    assert.throws(() => chain.submitTransaction(hex), /non-BIP68-final/);
    chain.mineBlocks(1);
    assert.ok(chain.submitTransaction(hex));
  });
});

describe('a reorganization', () => {
  test('returns transactions to the mempool', () => {
    const { chain, coin } = setUpCoin();
    chain.reorganize(1);
    assert.deepEqual([chain.getTip().height, chain.getMempoolTxids()], [103, [coin.txid]]);
  });

  test('can confirm a double spend in place of a payment', () => {
    const chain = createRegtestChain();
    const txid = chain.fundScript(PAYEE_SCRIPT, 5000);
    chain.mineBlocks(1);

    chain.reorganize(1, { transactions: [chain.encodeFundingReplacement(txid, { outputs: [] })] });

    assert.deepEqual([chain.getTransaction(txid), chain.getScriptBalance(PAYEE_SCRIPT)], [null, 0]);
  });
});

describe('signatures', () => {
  const privateKey = new Uint8Array(32).fill(7);
  const publicKey = secp256k1.getPublicKey(privateKey);
  const payments = {
    p2pkh: p2pkh(publicKey),
    'p2sh-p2wpkh': p2sh(p2wpkh(publicKey)),
    p2wpkh: p2wpkh(publicKey),
    p2tr: p2tr(schnorr.getPublicKey(privateKey)),
  };

  for (const [addressType, payment] of Object.entries(payments)) {
    test(`a ${addressType} spend is accepted as signed, and not with another amount`, () => {
      const chain = createRegtestChain();
      const txid = chain.fundScript(bytesToHex(payment.script), 50_000);
      const transaction = new Transaction();
      const nonWitnessUtxo = hexToBytes(chain.getTransaction(txid).hex);
      transaction.addInput({ ...payment, txid, index: 0, nonWitnessUtxo });
      transaction.addOutput({ script: hexToBytes(PAYEE_SCRIPT), amount: 49_000n });
      transaction.sign(privateKey);
      transaction.finalize();
      const outputs = [{ script: PAYEE_SCRIPT, valueSat: 48_000 }];

      assert.throws(
        () => chain.submitTransaction(editTransaction(transaction.hex, () => ({ outputs }))),
        /script-verify/,
      );
      assert.equal(chain.submitTransaction(transaction.hex), transaction.id);
    });
  }
});

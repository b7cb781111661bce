import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { Transaction } from '@scure/btc-signer';
import * as ldk from 'lightningdevkit';

import { describeKeyHashOutput, signWitnessInput } from '../core/lightning/static-outputs.js';
import { MIN_SAT_PER_KW } from './fee-estimator.js';
import { decodeTxid } from './ldk-values.js';
import { attachWitnesses } from './transactions.js';

// An empty script and a P2WPKH witness with a 73-byte signature.
const P2WPKH_SATISFACTION_WEIGHT = 113n;
const FEE_RATE_REDUCTION = 0.8;

/** Pays, from the anchor reserve, for the commitment and HTLC transactions of anchor channels. */
export function createFeeBumper({ keys, reserve, signerProvider, broadcaster, logger }) {
  const key = describeKeyHashOutput(hexToBytes(keys.anchorReserveKey));
  let hasBroadcast = false;

  const walletSource = ldk.WalletSource.new_impl({
    list_confirmed_utxos: () =>
      ldk.Result_CVec_UtxoZNoneZ.constructor_ok(reserve.listConfirmedOutputs().map(createUtxo)),
    get_change_script: () => ldk.Result_CVec_u8ZNoneZ.constructor_ok(hexToBytes(key.script)),
    sign_psbt: (psbt) => ldk.Result_TransactionNoneZ.constructor_ok(signReserveInputs(psbt, key)),
  });
  const handler = ldk.BumpTransactionEventHandler.constructor_new(
    ldk.BroadcasterInterface.new_impl({
      broadcast_transactions(transactions) {
        hasBroadcast = true;
        transactions.map(bytesToHex).forEach(broadcaster.broadcast);
      },
    }),
    ldk.Wallet.constructor_new(walletSource, logger).as_CoinSelectionSource(),
    signerProvider,
    logger,
  );

  return {
    handleEvent(event) {
      if (!(event instanceof ldk.Event_BumpTransaction)) return;
      const bump = event.bump_transaction;
      // LDK broadcasts nothing when the reserve cannot reach its target. The commitment goes out
      // regardless, and the fee rate falls to what the reserve can pay.
      if (bump.commitment_tx) broadcaster.broadcast(bytesToHex(bump.commitment_tx));
      let satPerKw =
        bump.package_target_feerate_sat_per_1000_weight ?? bump.target_feerate_sat_per_1000_weight;
      hasBroadcast = false;
      while (!hasBroadcast && satPerKw >= MIN_SAT_PER_KW) {
        handler.handle_event(copyWithFeeRate(bump, satPerKw));
        satPerKw = Math.floor(satPerKw * FEE_RATE_REDUCTION);
      }
    },
  };
}

function createUtxo({ txid, vout, script, valueSat }) {
  return ldk.Utxo.constructor_new(
    ldk.OutPoint.constructor_new(decodeTxid(txid), vout),
    ldk.TxOut.constructor_new(BigInt(valueSat), hexToBytes(script)),
    P2WPKH_SATISFACTION_WEIGHT,
  );
}

function signReserveInputs(psbt, key) {
  const transaction = Transaction.fromPSBT(psbt, {
    allowUnknownInputs: true,
    allowUnknownOutputs: true,
    disableScriptCheck: true,
  });
  const witnesses = Array.from({ length: transaction.inputsLength }, (_, index) => {
    const { script, amount } = transaction.getInput(index).witnessUtxo;
    if (bytesToHex(script) !== key.script) return [];
    return [signWitnessInput({ ...key, transaction, index, valueSat: amount }), key.witnessItem];
  });
  return attachWitnesses(transaction.unsignedTx, witnesses);
}

function copyWithFeeRate(bump, satPerKw) {
  const claim = [bump.channel_id, bump.counterparty_node_id, bump.claim_id, satPerKw];
  if (bump instanceof ldk.BumpTransactionEvent_HTLCResolution) {
    const { htlc_descriptors: descriptors, tx_lock_time: lockTime } = bump;
    return ldk.BumpTransactionEvent.constructor_htlcresolution(...claim, descriptors, lockTime);
  }
  return ldk.BumpTransactionEvent.constructor_channel_close(
    ...claim,
    bump.commitment_tx,
    bump.commitment_tx_fee_satoshis,
    bump.anchor_descriptor,
    bump.pending_htlcs,
  );
}

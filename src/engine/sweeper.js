import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { RawTx, RawWitness } from '@scure/btc-signer';
import * as ldk from 'lightningdevkit';

import { hasErrorCode } from '../core/errors.js';
import { FINAL_CONFIRMATION_COUNT } from '../core/lightning/limits.js';
import { decodeBase64, encodeBase64 } from '../core/lightning/node/base64.js';
import { buildStaticOutputSweep, planSweep } from '../core/lightning/static-outputs.js';
import { encodeChannelId, formatOutpoint, readOutpoint, unwrapResult } from './ldk-values.js';
import { deriveChannelSigner } from './signer-provider.js';
import { attachWitnesses, parseTransaction } from './transactions.js';

/** A smaller output cannot pay for its own sweep at 1 sat/vB and leave more than dust. */
export const MIN_SWEEP_VALUE_SAT = 700;

// The outpoint, the sequence and a to_local witness with a 73-byte signature.
const DELAYED_INPUT_WEIGHT = 320;
// BIP125: a replacement also pays for its own relay.
const MIN_FEE_RATE_STEP_SAT_VB = 1;

/** Moves each output that a close leaves outside Savings there, and follows it until it is final. */
export function createSweeper({ storage, keys, keysManager, chain, broadcaster }) {
  const table = storage.openTable('sweep');

  /** `output` is { channelId, txid, vout, script, valueSat, delayedDescriptor }. */
  function addOutput(output) {
    const id = formatOutpoint(output);
    if (output.valueSat < MIN_SWEEP_VALUE_SAT || table.get(id)) return;
    table.set(id, { ...output, sweep: null, sweepTxids: [] });
    sweepOutput(table.get(id));
  }

  function sweepOutput(output) {
    const feeRateSatVb = chain.getFeeEstimate().hourSatVb;
    if (!output.sweep || feeRateSatVb >= output.sweep.feeRateSatVb + MIN_FEE_RATE_STEP_SAT_VB) {
      signSweep(output, feeRateSatVb);
    }
    const { sweep } = table.get(formatOutpoint(output));
    if (sweep) broadcaster.broadcast(sweep.transactionHex);
  }

  function signSweep(output, feeRateSatVb) {
    const destinationScript = output.sweep?.destinationScript ?? chain.getSavingsScript();
    const parameters = { keys, keysManager, destinationScript, feeRateSatVb };
    try {
      const { transactionHex, txid } = output.delayedDescriptor
        ? buildDelayedOutputSweep({ ...parameters, output })
        : buildStaticOutputSweep({ ...parameters, outputs: [output] });
      table.update(formatOutpoint(output), {
        sweep: { transactionHex, destinationScript, feeRateSatVb },
        sweepTxids: [...output.sweepTxids, txid],
      });
    } catch (error) {
      // The output waits for a lower fee rate.
      if (!hasErrorCode(error, 'SWEEP_UNECONOMICAL')) throw error;
    }
  }

  return {
    addOutput,
    listOutputs: table.list,
    hasOutput: (output) => table.get(formatOutpoint(output)) !== null,
    /** Broadcasts each unconfirmed sweep again, at a higher fee when the estimate has risen. */
    sweepOutputs() {
      for (const output of table.list()) {
        const spendingTxid = chain.getSpendingTxid(output);
        if (spendingTxid === null) sweepOutput(output);
        else if (chain.countConfirmations(spendingTxid) >= FINAL_CONFIRMATION_COUNT) {
          table.delete(formatOutpoint(output));
        }
      }
    },
    handleEvent(event) {
      if (!(event instanceof ldk.Event_SpendableOutputs)) return;
      for (const spendable of event.outputs) {
        const delayed = spendable.delayed_payment_output;
        // A `StaticOutput` has neither descriptor: it already pays Savings.
        const descriptor = delayed ?? spendable.static_payment_output;
        if (!descriptor) continue;
        const { script_pubkey: script, value } = descriptor.get_output();
        addOutput({
          ...readOutpoint(descriptor.get_outpoint()),
          channelId: encodeChannelId(event.channel_id),
          script: bytesToHex(script),
          valueSat: Number(value),
          delayedDescriptor: delayed ? encodeBase64(delayed.write()) : null,
        });
      }
    },
  };
}

/** Spends our balance in our own commitment, once the peer's delay has passed. */
function buildDelayedOutputSweep({ keys, keysManager, output, destinationScript, feeRateSatVb }) {
  const descriptor = unwrapResult(
    ldk.DelayedPaymentOutputDescriptor.constructor_read(decodeBase64(output.delayedDescriptor)),
    'reading a delayed output descriptor',
  );
  const { amountSat } = planSweep({
    valueSat: output.valueSat,
    inputWeight: DELAYED_INPUT_WEIGHT,
    destinationScript,
    feeRateSatVb,
  });
  const input = {
    txid: hexToBytes(output.txid),
    index: output.vout,
    finalScriptSig: new Uint8Array(),
    sequence: descriptor.get_to_self_delay(),
  };
  const unsignedBytes = RawTx.encode({
    version: 2,
    segwitFlag: false,
    inputs: [input],
    outputs: [{ script: hexToBytes(destinationScript), amount: BigInt(amountSat) }],
    lockTime: 0,
  });
  const signer = deriveChannelSigner({
    keys,
    keysManager,
    channelValueSat: descriptor.get_channel_value_satoshis(),
    channelKeysId: descriptor.get_channel_keys_id(),
  });
  const witness = unwrapResult(
    signer.sign_dynamic_p2wsh_input(unsignedBytes, 0, descriptor),
    'signing a delayed output',
  );
  return parseTransaction(bytesToHex(attachWitnesses(unsignedBytes, [RawWitness.decode(witness)])));
}

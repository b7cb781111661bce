import { bytesToHex, hexToBytes, randomBytes } from '@noble/hashes/utils.js';
import * as ldk from 'lightningdevkit';

import { derivePaymentKey, PAYMENT_KEY_COUNT } from '../core/lightning/keys.js';
import { formatOutpoint, readOutpoint } from './ldk-values.js';
import { describeCommitment } from './signer-guard.js';
import { parseTransaction } from './transactions.js';

/**
 * LDK's own channel keys, except the payment key: that one is among the few that the seed alone
 * gives, so the balance in a peer's commitment can be swept after the loss of all channel state.
 */
export function deriveChannelSigner({ keys, keysManager, channelValueSat, channelKeysId }) {
  const defaultSigner = keysManager.derive_channel_keys(channelValueSat, channelKeysId);
  return ldk.InMemorySigner.constructor_new(
    defaultSigner.get_funding_key(),
    defaultSigner.get_revocation_base_key(),
    derivePaymentKey(keys, channelKeysId[31] % PAYMENT_KEY_COUNT),
    defaultSigner.get_delayed_payment_base_key(),
    defaultSigner.get_htlc_base_key(),
    defaultSigner.get_commitment_seed(),
    channelValueSat,
    channelKeysId,
    randomBytes(32),
  );
}

/** LDK's `SignerProvider`: guarded signers, whose closes and claims pay `getSavingsScript()`. */
export function createSignerProvider({
  keys,
  keysManager,
  guard,
  getSavingsScript,
  onCloseSigned,
}) {
  return ldk.SignerProvider.new_impl({
    // Random, because a counter would repeat after a restore and reuse revocation secrets.
    generate_channel_keys_id: () => randomBytes(32),
    derive_channel_signer(channelValueSat, channelKeysId) {
      const signer = deriveChannelSigner({ keys, keysManager, channelValueSat, channelKeysId });
      return createGuardedSigner({ signer, guard, onCloseSigned });
    },
    // Only the formats of LDK 0.0.112 and older hold a serialized signer.
    read_chan_signer: () =>
      ldk.Result_EcdsaChannelSignerDecodeErrorZ.constructor_err(
        ldk.DecodeError.constructor_unknown_version(),
      ),
    get_destination_script: () =>
      ldk.Result_CVec_u8ZNoneZ.constructor_ok(hexToBytes(getSavingsScript())),
    get_shutdown_scriptpubkey: () =>
      ldk.Result_ShutdownScriptNoneZ.constructor_ok(
        ldk.ShutdownScript.constructor_new_p2wpkh(hexToBytes(getSavingsScript()).subarray(2)),
      ),
  });
}

function createGuardedSigner({ signer, guard, onCloseSigned }) {
  // A trait view retains every argument passed to it, so each call takes a view of its own.
  const getEcdsaSigner = () => signer.as_EcdsaChannelSigner();
  const getChannelSigner = () => signer.as_ChannelSigner();
  const getFundingOutpoint = () => formatOutpoint(readOutpoint(signer.funding_outpoint()));

  return ldk.EcdsaChannelSigner.new_impl(
    {
      ...delegateMethods(getEcdsaSigner, [
        'sign_holder_commitment',
        'sign_justice_revoked_output',
        'sign_justice_revoked_htlc',
        'sign_holder_htlc_transaction',
        'sign_counterparty_htlc_transaction',
        'sign_holder_anchor_input',
      ]),
      sign_counterparty_commitment(commitment, ...preimages) {
        if (!guard.authorizeCommitment(getFundingOutpoint(), describeCommitment(commitment))) {
          return ldk.Result_C2Tuple_ECDSASignatureCVec_ECDSASignatureZZNoneZ.constructor_err();
        }
        return getEcdsaSigner().sign_counterparty_commitment(commitment, ...preimages);
      },
      sign_closing_transaction(closing) {
        onCloseSigned(parseTransaction(bytesToHex(closing.trust().built_transaction())));
        return getEcdsaSigner().sign_closing_transaction(closing);
      },
      sign_channel_announcement_with_funding_key: refuseSignature,
      sign_splicing_funding_input: refuseSignature,
    },
    delegateMethods(getChannelSigner, [
      'get_per_commitment_point',
      'release_commitment_secret',
      'validate_holder_commitment',
      'validate_counterparty_revocation',
      'channel_keys_id',
      'provide_channel_parameters',
    ]),
    getChannelSigner().get_pubkeys(),
  );
}

function refuseSignature() {
  return ldk.Result_ECDSASignatureNoneZ.constructor_err();
}

function delegateMethods(getTarget, methodNames) {
  return Object.fromEntries(
    methodNames.map((name) => [name, (...parameters) => getTarget()[name](...parameters)]),
  );
}

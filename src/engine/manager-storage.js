import * as ldk from 'lightningdevkit';

import { hasErrorCode, WalletError } from '../core/errors.js';
import { decodeBase64, encodeBase64 } from '../core/lightning/node/base64.js';
import { createUserConfig } from './config.js';
import { getLdkNetwork } from './ldk-values.js';

const TABLE_NAME = 'manager';
const ROW_ID = 'current';

/**
 * Loads the ChannelManager over `monitors`. An unreadable one (LDK #4982, #3790) is replaced by
 * an empty manager, which force-closes every channel from its monitor and so recovers the funds.
 */
export function loadManager({ storage, network, nowSeconds, monitors, services, isDiscarded }) {
  const table = openManagerTable(storage, isDiscarded);
  const { entropySource, nodeSigner, signerProvider, feeEstimator, watch, broadcaster } = services;
  const { router, messageRouter, logger } = services;
  const sharedServices = [feeEstimator, watch, broadcaster, router, messageRouter, logger];
  const signers = [entropySource, nodeSigner, signerProvider];

  function createEmptyManager() {
    const ldkNetwork = getLdkNetwork(network);
    const bestBlock = ldk.BestBlock.constructor_from_network(ldkNetwork);
    const parameters = ldk.ChainParameters.constructor_new(ldkNetwork, bestBlock);
    const config = createUserConfig();
    return ldk.ChannelManager.constructor_new(
      ...sharedServices,
      ...signers,
      config,
      parameters,
      nowSeconds,
    );
  }

  function readManager(bytes) {
    const result = ldk.UtilMethods.constructor_C2Tuple_ThirtyTwoBytesChannelManagerZ_read(
      bytes,
      ...signers,
      ...sharedServices,
      createUserConfig(),
      monitors,
    );
    if (result.err instanceof ldk.DecodeError_DangerousValue) {
      // Closing from these monitors would broadcast a revoked commitment.
      throw new WalletError('STORAGE_CORRUPT', 'a monitor is older than the channel manager');
    }
    return result.is_ok() ? result.res.get_b() : null;
  }

  const content = table.get(ROW_ID);
  const storedManager = content === null ? null : readManager(decodeBase64(content));
  const manager =
    storedManager ??
    (monitors.length === 0 ? createEmptyManager() : readManager(createEmptyManager().write()));
  if (!manager) throw new WalletError('STORAGE_CORRUPT', 'no channel manager loads the monitors');

  return { manager, saveManager: () => table.set(ROW_ID, encodeBase64(manager.write())) };
}

function openManagerTable(storage, isDiscarded) {
  try {
    if (!isDiscarded) return storage.openTable(TABLE_NAME);
  } catch (error) {
    if (!hasErrorCode(error, 'STORAGE_CORRUPT')) throw error;
  }
  storage.discardTable(TABLE_NAME);
  return storage.openTable(TABLE_NAME);
}

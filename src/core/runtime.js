import { createWakeToPay } from './background/wake-to-pay.js';
import { createBackupService } from './backup/backup-service.js';
import { createChainConnection } from './chain/chain-connection.js';
import { HOT_WALLET_ID } from './constants.js';
import { createHardwareService } from './hardware/hardware-service.js';
import { createLabels } from './labels.js';
import { createLightningService } from './lightning/lightning-service.js';
import { createOnchainWallets } from './onchain-wallets.js';
import { createPaymentService } from './payments/payment-service.js';
import { createQuickPay } from './payments/quick-pay.js';
import { createShopSession } from './shop/shop-session.js';
import { createWidgetService } from './widgets/widget-service.js';

/**
 * Starts everything that runs while a wallet exists, locked or not. It resolves once the stored
 * balances are readable; no step waits for the network or the Lightning engine.
 */
export async function startRuntime({ services, settings, registry, vault }) {
  const startedParts = [];

  async function startPart(part) {
    startedParts.push(part);
    await part.start();
    return part;
  }

  async function stop() {
    while (startedParts.length > 0) await startedParts.pop().stop();
  }

  try {
    const labels = createLabels(services);
    await labels.load();
    const chain = await startPart(createChainConnection({ services, settings }));
    const shared = { services, settings, registry, vault, labels, chain };

    const onchainWallets = await startPart(createOnchainWallets(shared));
    const hotWallet = onchainWallets.store.getState().walletsById[HOT_WALLET_ID];
    const lightning = await startPart(createLightningService({ ...shared, hotWallet }));
    const quickPay = await startPart(createQuickPay({ ...shared, lightning }));
    const payments = await startPart(createPaymentService({ ...shared, lightning, quickPay }));
    const backup = await startPart(createBackupService({ ...shared, lightning }));
    const widgets = await startPart(createWidgetService({ ...shared, hotWallet, lightning }));
    await startPart(createWakeToPay({ ...shared, lightning }));
    const hardware = createHardwareService(shared);
    startedParts.push(hardware);
    const shop = createShopSession({ services, lightning, onchainWallets });

    /** Checks every address and the channels now. */
    const refresh = async () => {
      await chain.refresh();
      const walletSyncs = onchainWallets
        .listWallets()
        .map((wallet) => wallet.sync({ isFull: true }));
      await Promise.all([...walletSyncs, lightning.refresh()]);
    };

    return {
      chain,
      labels,
      onchainWallets,
      hotWallet,
      lightning,
      quickPay,
      payments,
      backup,
      hardware,
      shop,
      widgets,
      refresh,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

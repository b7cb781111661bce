import { createSerialQueue } from '../scheduling.js';

/**
 * Keeps the node online in the background as far as the phone allows, while the setting is on.
 * `backgroundWork.canStayOnline` is true on Android, whose foreground service runs until it is
 * stopped but can only be started in the foreground. iOS grants a short time after leaving the app.
 */
export function createWakeToPay({ services, settings, chain, lightning }) {
  const { appState, backgroundWork, notifications } = services;
  const enqueueTask = createSerialQueue();
  let releasePolling = null;
  let unsubscribers = [];
  let isStopped = false;

  function shouldKeepAlive() {
    const { status, channels } = lightning.store.getState();
    const canReceive = status === 'ready' && channels.some((channel) => channel.state === 'open');
    if (isStopped || !canReceive || !settings.store.getState().wakeToPay) return false;
    const isActive = appState.getState() === 'active';
    return backgroundWork.canStayOnline ? isActive || releasePolling !== null : !isActive;
  }

  async function applyKeepAlive() {
    const isKeptAlive = releasePolling !== null;
    if (shouldKeepAlive() === isKeptAlive) return;
    if (isKeptAlive) {
      releasePolling();
      releasePolling = null;
      await backgroundWork.stopKeepAlive();
    } else {
      await backgroundWork.startKeepAlive();
      releasePolling = chain.keepPollingInBackground();
    }
  }

  // The system can refuse. The next change of state tries again.
  const updateKeepAlive = () => enqueueTask(applyKeepAlive).catch(() => {});

  function announcePayment({ type, paymentHash }) {
    if (type !== 'paymentReceived' || appState.getState() !== 'background') return;
    // No amount: a notification is readable on the phone's lock screen.
    const notification = { title: 'Payment received', body: 'Open Holdfast to see it.' };
    notifications.present({ id: `received-${paymentHash}`, ...notification }).catch(() => {});
  }

  function start() {
    unsubscribers = [
      lightning.onEvent(announcePayment),
      lightning.store.subscribe(updateKeepAlive),
      settings.store.subscribe(updateKeepAlive),
      appState.subscribe(updateKeepAlive),
    ];
    updateKeepAlive();
  }

  function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    return updateKeepAlive();
  }

  return { start, stop };
}

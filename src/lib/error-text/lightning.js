import { MAX_TOTAL_CAPACITY_SAT } from '../../core/lightning/limits.js';
import { explainRefusal } from '../../core/lightning/peer-refusal.js';

const NODE_URI_HINT = 'It has the form node id@host:port.';

const engineText = {
  LIGHTNING_UNAVAILABLE: {
    title: 'Spending isn’t running',
    message: 'Savings still works. Open Spending to try again.',
  },
  ENGINE_UNSUPPORTED: {
    title: 'Spending can’t run on this phone',
    message:
      'On an iPhone, exclude Holdfast from Lockdown Mode. On Android, update Android System WebView. Savings still works.',
  },
  ENGINE_CRASHED: {
    title: 'Spending keeps stopping',
    message: 'Holdfast tries again every minute. Savings still works.',
  },
  ENGINE_STORAGE_FAILED: {
    title: 'Spending can’t save',
    message: 'It has paused to keep your funds safe. Free up some space on this phone.',
  },
  ENGINE_INTERRUPTED: {
    title: 'Spending restarted',
    message: 'It stopped before it could finish. Check Spending, then try again.',
  },
  INSTALLATION_MISMATCH: {
    title: 'Spending was copied from another phone',
    message:
      'Using a copy could lose its funds, so Holdfast won’t. Wipe this wallet and restore your 12 words to recover them.',
  },
  CHAIN_NOT_SYNCED: {
    title: 'Spending is catching up',
    message:
      'It needs the latest blocks first. If this lasts, check your connection, your phone’s date and the server in Settings.',
  },
  ROUTING_NOT_READY: {
    title: 'Still getting ready',
    message:
      'Holdfast is learning the routes of the Lightning network. Try again in a few minutes.',
  },
  INVOICE_AMOUNT_REQUIRED: {
    title: 'Enter an amount',
    message: 'This invoice doesn’t name one.',
  },
  INVOICE_WRONG_NETWORK: {
    title: 'This invoice is for another network',
    message: 'Ask the recipient for a Bitcoin Lightning invoice.',
  },
  INBOUND_CAPACITY_EXCEEDED: ({ inboundCapacitySat = 0 }, { formatSats }) => ({
    title: 'Amount exceeds Lightning capacity',
    message: `Spending can receive up to ${formatSats(inboundCapacitySat)}.`,
  }),
};

const peerText = {
  PEER_OFFLINE: {
    title: 'Peer offline',
    message: 'The other side of your channel isn’t answering. Nothing left your wallet.',
  },
  PEER_UNREACHABLE: {
    title: 'Can’t reach this peer',
    message: 'It’s offline, or its address has changed. Nothing left your wallet.',
  },
  NODE_URI_EMPTY: { title: 'Enter a node address', message: NODE_URI_HINT },
  NODE_URI_TOO_LONG: { title: 'This is too long for a node address', message: NODE_URI_HINT },
  NODE_ID_INVALID: {
    title: 'The node id isn’t valid',
    message: 'A node address starts with 66 letters and digits. Check that you copied all of it.',
  },
  NODE_ID_IS_OWN: {
    title: 'This is your own node id',
    message: 'Enter the other node’s address.',
  },
  NODE_ADDRESS_MISSING: { title: 'The host is missing', message: NODE_URI_HINT },
  NODE_ADDRESS_INVALID: {
    title: 'The host or port isn’t valid',
    message: 'After the @ comes a name or IP address, then a colon and the port.',
  },
  NODE_ADDRESS_TOR: {
    title: 'Holdfast can’t reach Tor addresses',
    message: 'Use the node’s regular internet address.',
  },
};

const channelText = {
  TRANSFER_NEEDS_BACKUP: {
    title: 'Back up first',
    message: 'Write down your 12 words before you transfer to Spending.',
  },
  TRANSFER_OUTCOME_UNKNOWN: {
    title: 'The transfer is on hold',
    message:
      'Spending stopped partway. When it runs again, the transfer finishes or the coins return to Savings.',
  },
  CHANNEL_TOO_SMALL: ({ minimumSat }, { formatSats }) => ({
    title: 'The amount is too small',
    message: `The minimum is ${formatSats(minimumSat)}.`,
  }),
  CAPACITY_LIMIT_EXCEEDED: ({ remainingSat }, { formatSats }) => ({
    title: 'Over the Spending limit',
    message: `For safety, your channels can hold ${formatSats(MAX_TOTAL_CAPACITY_SAT)} in all. There is room for ${formatSats(remainingSat)} more.`,
  }),
  CHANNEL_REFUSED: ({ peerMessage = '' }, { formatSats }) => {
    const { reason, minimumSat } = explainRefusal(peerMessage);
    const explanations = {
      tooSmall: minimumSat
        ? `It takes channels of at least ${formatSats(minimumSat)}.`
        : 'It takes only larger channels.',
      tooLarge: 'It takes only smaller channels.',
      busy: 'It can’t take a new channel right now. Try again later.',
      terms: 'It doesn’t accept the terms that keep a phone wallet safe. Choose another peer.',
      other: 'Try another amount or another peer.',
    };
    return {
      title: 'The peer declined',
      message: `${explanations[reason]} Nothing left your wallet.`,
    };
  },
  CHANNEL_TERMS_UNACCEPTABLE: {
    title: 'This peer’s terms aren’t safe',
    message: 'Holdfast declined them. Choose another peer. Nothing left your wallet.',
  },
  FUNDING_TRANSACTION_INVALID: {
    title: 'The transfer didn’t pass its checks',
    message: 'Nothing left your wallet. Try again.',
  },
  CHANNEL_NOT_FOUND: {
    title: 'This channel is already closing',
    message: 'Spending shows when its funds arrive.',
  },
  CHANNEL_STATE_OUTDATED: {
    title: 'Only the peer can close this channel',
    message: 'This phone’s record of it is out of date, and using it would lose the funds.',
  },
  CLOSING_FEE_EXCEEDED: {
    title: 'Network fees have risen',
    message: 'Check the new fee, then confirm again.',
  },
  CHANNEL_HAS_PENDING_PAYMENTS: {
    title: 'A payment is still pending',
    message: 'The channel can close once that payment has finished.',
  },
};

const recoveryText = {
  CHANNEL_IS_ACTIVE: {
    title: 'This channel is working',
    message: 'It needs no recovery. Use Move to savings to close it.',
  },
  RECOVERY_SEARCH_PENDING: {
    title: 'Still restoring',
    message: 'Holdfast first has to check whether you had channels before. Try again afterwards.',
  },
  RECOVERY_CONSENT_REQUIRED: {
    title: 'You used this peer before',
    message:
      'Connecting makes it close your earlier channels, even on another phone. Open Spending and recover them first, or choose another peer.',
  },
  RECOVERY_ADDRESS_UNKNOWN: {
    title: 'This peer’s address is needed',
    message: 'Import your backup file, or enter its node address.',
  },
  RECOVERY_FAILED: {
    title: 'Recovery couldn’t finish its check',
    message: 'Your funds are where they were. Holdfast tries again by itself.',
  },
  LIGHTNING_BACKUP_INVALID: {
    title: 'This backup file can’t be read',
    message: 'Its Spending data is damaged or comes from a newer Holdfast. Nothing was changed.',
  },
};

const wipeBlockerText = {
  PAYMENT_IN_FLIGHT: ({ amountSat }, { formatSats }) => ({
    title: 'A payment is still pending',
    message: `Wiping now could lose ${formatSats(amountSat)}. Wait until it has finished.`,
  }),
  CHANNEL_OPENING: ({ amountSat }, { formatSats }) => ({
    title: 'A transfer is still on its way',
    message: `Wait until the ${formatSats(amountSat)} have reached Spending.`,
  }),
  CHANNEL_FUNDS_IN_FLIGHT: {
    title: 'A channel is still closing',
    message: 'Wiping now could lose its funds. Wait until they are confirmed in Savings.',
  },
};

export const lightningErrorText = {
  ...engineText,
  ...peerText,
  ...channelText,
  ...recoveryText,
  ...wipeBlockerText,
};

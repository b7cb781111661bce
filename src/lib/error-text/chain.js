const NOT_SENT = 'Nothing was sent.';

const REJECTION_MESSAGES = {
  feeTooLow: 'The fee is too low for the network right now. Choose a higher fee.',
  inputsSpent: 'A coin in this payment is already spent. Refresh your balance and start again.',
  notFinal: 'The server is behind the latest block. Try again in a few minutes.',
  dust: 'The amount is too small for the network to carry.',
  chainTooLong: 'Too many earlier payments are still pending. Wait for one to confirm.',
};

const ADDRESS_ADVICE = {
  esplora: 'Check the address and your connection. The server’s certificate can’t be self-signed.',
  electrum: 'Check the address and your connection. The port must be the SSL one, often 50002.',
};

const quoteServer = (serverMessage) =>
  serverMessage ? ` The server said: “${serverMessage}”` : '';

export const chainErrorText = {
  NO_CONNECTION: {
    title: 'No connection',
    message: 'Your phone is offline. Holdfast reconnects as soon as it can.',
  },
  SERVER_UNREACHABLE: ({ protocol } = {}) => ({
    title: 'Can’t reach the server',
    message:
      ADDRESS_ADVICE[protocol] ??
      'Check your connection. If you run the server, check that it is on.',
  }),
  SERVER_TIMEOUT: {
    title: 'The server took too long',
    message: 'It did not answer in time. Try again in a moment.',
  },
  SERVER_RATE_LIMITED: {
    title: 'The server is busy',
    message: 'It is turning requests away for now. Try again in a minute.',
  },
  SERVER_FAILED: ({ serverMessage } = {}) => ({
    title: 'The server had a problem',
    message: `Try again later, or choose another server in Settings.${quoteServer(serverMessage)}`,
  }),
  SERVER_RESPONSE_INVALID: {
    title: 'The server’s answer was wrong',
    message:
      'Holdfast checked it and ignored it. If this goes on, choose another server in Settings.',
  },
  SERVER_INCOMPATIBLE: {
    title: 'That isn’t a wallet server',
    message:
      'It answered, but not as Esplora or Electrum does. Esplora addresses often end in /api.',
  },
  SERVER_WRONG_NETWORK: {
    title: 'Wrong network',
    message: 'This server follows another chain, such as testnet. Your wallet can’t use it.',
  },
  SERVER_BEHIND: ({ lagBlocks = 0 }, { formatCount }) => ({
    title: `This server is ${formatCount(lagBlocks, 'block')} behind`,
    message: 'It would miss recent payments. Holdfast can use it once it has caught up.',
  }),
  SERVER_CERTIFICATE_UNTRUSTED: {
    title: 'The server’s certificate changed',
    message: 'Holdfast sends it nothing until you check the new one under Server in Settings.',
  },
  SERVER_CERTIFICATE_UNSUPPORTED: {
    title: 'Can’t read the server’s certificate',
    message: 'This phone can’t check that kind of key. Give the server an RSA certificate.',
  },
  SERVER_URL_EMPTY: {
    title: 'No address',
    message: 'Enter the server’s address.',
  },
  SERVER_URL_SCHEME_MISSING: {
    title: 'Which kind of server?',
    message: 'Start with https:// for an Esplora server or ssl:// for an Electrum server.',
  },
  SERVER_URL_UNENCRYPTED: {
    title: 'Not encrypted',
    message:
      'This address is not encrypted, so others could read your activity. Use https:// or ssl://.',
  },
  SERVER_URL_HAS_CREDENTIALS: {
    title: 'Sign-in isn’t supported',
    message: 'Remove the user name and password from the address.',
  },
  SERVER_URL_NEEDS_TOR: {
    title: 'Tor isn’t supported',
    message: 'Holdfast can’t reach .onion addresses. Use the server’s regular or VPN address.',
  },
  SERVER_URL_PORT_INVALID: {
    title: 'Invalid port',
    message: 'The port must be a number from 1 to 65535.',
  },
  SERVER_URL_INVALID: {
    title: 'Invalid address',
    message: 'Write it like https://example.com/api or ssl://example.com:50002.',
  },
  BROADCAST_REJECTED: ({ reason, serverMessage } = {}) => ({
    title: 'The network refused this payment',
    message: REJECTION_MESSAGES[reason]
      ? `${NOT_SENT} ${REJECTION_MESSAGES[reason]}`
      : `${NOT_SENT}${quoteServer(serverMessage)}`,
  }),
  HISTORY_TOO_LARGE: {
    title: 'An address has too many payments',
    message: 'This server can’t list them all. Choose another server in Settings.',
  },
  TRANSACTION_NOT_FOUND: {
    title: 'Transaction not found',
    message: 'The server doesn’t have it. It may have been replaced. Refresh and try again.',
  },
  BLOCK_NOT_FOUND: {
    title: 'The server is catching up',
    message: 'It doesn’t have the latest block yet. Try again in a moment.',
  },
};

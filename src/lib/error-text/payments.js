const ASK_FOR_ANOTHER_WAY = 'Ask for a Lightning invoice or a bitcoin address instead.';

const UNSUPPORTED_REQUEST_TEXT = {
  offer: {
    title: 'BOLT12 offers aren’t supported',
    message: ASK_FOR_ANOTHER_WAY,
  },
  silentPayment: {
    title: 'Silent payment addresses aren’t supported',
    message: ASK_FOR_ANOTHER_WAY,
  },
  dnsName: {
    title: '₿ names aren’t supported',
    message: ASK_FOR_ANOTHER_WAY,
  },
  paymentProtocol: {
    title: 'This request has no address',
    message: `It uses the retired BIP70 format. ${ASK_FOR_ANOTHER_WAY}`,
  },
  requiredParameter: {
    title: 'This request needs another wallet',
    message: `It requires a feature that Holdfast doesn’t have. ${ASK_FOR_ANOTHER_WAY}`,
  },
  onion: {
    title: 'This recipient needs Tor',
    message: `Holdfast can’t reach .onion servers. ${ASK_FOR_ANOTHER_WAY}`,
  },
  lnurlWithdraw: {
    title: 'This is a withdrawal code',
    message: 'Holdfast can’t redeem it. Use Receive and give the service your invoice.',
  },
  lnurlAuth: {
    title: 'This is a login code',
    message: 'It isn’t a payment, and Holdfast doesn’t sign in to websites.',
  },
  lnurlChannel: {
    title: 'This is a channel offer',
    message: 'It isn’t a payment. To open a channel, use Transfer to spending.',
  },
  nodeUri: {
    title: 'This is a Lightning node',
    message: 'To pay its owner, ask for an invoice. To open a channel, use Transfer to spending.',
  },
  webAddress: {
    title: 'This is a web address',
    message: 'Open it in your browser, and copy the invoice or bitcoin address that it shows.',
  },
  otherCoin: {
    title: 'This isn’t a bitcoin address',
    message: 'It belongs to another coin or network. Bitcoin sent to it would be lost.',
  },
  extendedPublicKey: {
    title: 'This is a wallet’s public key',
    message: 'It can’t be paid. Ask for one of that wallet’s addresses.',
  },
  privateKey: {
    title: 'This is a private key',
    message: 'Keep it secret: anyone who has it can spend its bitcoin. It can’t be paid.',
  },
  mnemonic: {
    title: 'These look like a wallet’s secret words',
    message: 'Keep them private: anyone who has them can take its bitcoin. They can’t be paid.',
  },
};

const REQUEST_AMOUNT_MESSAGES = {
  AMOUNT_INVALID: 'It isn’t a plain number of bitcoin, such as 0.001.',
  AMOUNT_TOO_PRECISE: 'It includes a fraction of a sat.',
  AMOUNT_TOO_LARGE: 'It is more bitcoin than will ever exist.',
};

export const paymentsErrorText = {
  REQUEST_EMPTY: {
    title: 'Nothing to pay',
    message: 'Copy an address, an invoice or a Lightning address first.',
  },
  REQUEST_TOO_LARGE: {
    title: 'That text is too long',
    message: 'Copy only the address or the invoice.',
  },
  REQUEST_UNRECOGNIZED: {
    title: 'Not a payment request',
    message:
      'Use a bitcoin address, a Lightning invoice or a Lightning address, with no other text around it.',
  },
  REQUEST_MALFORMED: {
    title: 'This request is faulty',
    message: 'A part of it is missing or contradicts another. Ask for a new one.',
  },
  REQUEST_ADDRESS_INVALID: ({ isMixedCase }) => ({
    title: 'Invalid address',
    message: isMixedCase
      ? 'It mixes capital and small letters, which this kind of address never does. Copy it again.'
      : 'A character is wrong or missing, or other text came with it. Copy the whole address alone.',
  }),
  REQUEST_AMOUNT_INVALID: ({ causeCode }) => ({
    title: 'The requested amount is invalid',
    message: `${REQUEST_AMOUNT_MESSAGES[causeCode]} Ask for a new request.`,
  }),
  REQUEST_WRONG_NETWORK: ({ requestNetwork }) => ({
    title: 'Wrong network',
    message:
      requestNetwork === 'mainnet'
        ? 'This request is for real bitcoin, and this wallet is on a test network.'
        : `This request is for ${requestNetwork}, a test network that this wallet isn’t on.`,
  }),
  REQUEST_UNSUPPORTED: ({ kind }) => UNSUPPORTED_REQUEST_TEXT[kind],

  INVOICE_INVALID: {
    title: 'Invalid invoice',
    message: 'It is incomplete or damaged. Copy it again, or ask for a new one.',
  },
  INVOICE_FEATURE_UNSUPPORTED: {
    title: 'This invoice needs another wallet',
    message: 'It requires a Lightning feature that Holdfast doesn’t have. Ask for a plain invoice.',
  },
  INVOICE_EXPIRED: { title: 'Invoice expired', message: 'Ask the recipient for a new one.' },
  INVOICE_ALREADY_PAID: {
    title: 'Already paid',
    message: 'You paid this invoice earlier. An invoice can be paid only once.',
  },
  PAYMENT_IN_PROGRESS: {
    title: 'Already on its way',
    message: 'You have sent this payment, and it hasn’t settled yet.',
  },
  PAYMENT_TO_SELF: {
    title: 'This is your own invoice',
    message: 'Give it to the person who is paying you.',
  },
  PAYMENT_REJECTED: {
    title: 'Payment refused',
    message: 'The recipient didn’t accept it. The invoice may be paid or cancelled.',
  },
  PAYMENT_NOT_STARTED: {
    title: 'Payment didn’t start',
    message: 'Spending restarted before it could send.',
  },
  NO_ROUTE: { title: 'No route found', message: 'We couldn’t reach the recipient this time.' },
  INSUFFICIENT_SPENDING_BALANCE: {
    title: 'Insufficient spending balance',
    message: 'Spending can’t cover this amount and its fee.',
  },
  PIN_REQUIRED: { title: 'PIN needed', message: 'Quick pay doesn’t cover this.' },

  LNURL_INVALID: {
    title: 'Invalid Lightning link',
    message: 'It is incomplete or damaged. Copy it again, or ask for an invoice.',
  },
  LNURL_INSECURE: ({ host }) => ({
    title: 'Connection isn’t encrypted',
    message: `${host} doesn’t use HTTPS, so someone could redirect your payment. Ask for an invoice.`,
  }),
  LNURL_UNREACHABLE: ({ host }) => ({
    title: 'Can’t reach the recipient',
    message: `${host} isn’t available. Check the spelling and your connection.`,
  }),
  LNURL_TIMEOUT: ({ host }) => ({
    title: 'The recipient didn’t answer',
    message: `${host} took too long. Try again in a moment.`,
  }),
  LNURL_NOT_FOUND: ({ host }) => ({
    title: 'Recipient not found',
    message: `${host} doesn’t know this recipient. Check the spelling.`,
  }),
  LNURL_REFUSED: ({ host, reason }) => ({
    title: 'The recipient’s server said no',
    message: reason ? `${host} says: “${reason}”` : `${host} gave no reason.`,
  }),
  LNURL_RESPONSE_INVALID: {
    title: 'This recipient can’t be paid',
    message: 'Its server doesn’t answer like a Lightning address. Ask for an invoice.',
  },
  LNURL_INVOICE_MISMATCH: {
    title: 'The invoice doesn’t match',
    message: 'The recipient’s server changed the amount or the details, so nothing was paid.',
  },
  LNURL_AMOUNT_OUT_OF_RANGE: ({ minAmountSat, maxAmountSat }, { formatNumber, formatSats }) => ({
    title: 'Amount not accepted',
    message: `This recipient takes ${formatNumber(minAmountSat)} to ${formatSats(maxAmountSat)}.`,
  }),

  FEE_RATE_INVALID: { title: 'Check the fee rate', message: 'Enter the fee rate as a number.' },
};

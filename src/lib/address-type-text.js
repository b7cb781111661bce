export const ADDRESS_TYPE_TEXT = {
  p2wpkh: { title: 'Native SegWit', description: 'Starts with bc1q. Low fees, works everywhere.' },
  p2tr: { title: 'Taproot', description: 'Starts with bc1p. The newest type.' },
  'p2sh-p2wpkh': { title: 'Nested SegWit', description: 'Starts with 3. For older senders.' },
  p2pkh: { title: 'Legacy', description: 'Starts with 1. Highest fees.' },
};

import { WalletError } from './errors.js';

const NETWORK_PARAMETERS = {
  mainnet: {
    addressFormat: { bech32: 'bc', pubKeyHash: 0x00, scriptHash: 0x05, wif: 0x80 },
    bip32Versions: { private: 0x0488ade4, public: 0x0488b21e },
    coinType: 0,
    invoicePrefix: 'lnbc',
    genesisHash: '000000000019d6689c085ae165831e934ff763ae46a2a6c172b3f1b60a8ce26f',
  },
  regtest: {
    addressFormat: { bech32: 'bcrt', pubKeyHash: 0x6f, scriptHash: 0xc4, wif: 0xef },
    bip32Versions: { private: 0x04358394, public: 0x043587cf },
    coinType: 1,
    invoicePrefix: 'lnbcrt',
    genesisHash: '0f9188f13cb7b2c71f2a335e3a4fc328bf5beb436012afca590b1a11466e2206',
  },
};

/** `addressFormat` is the network argument of @scure/btc-signer. */
export function getNetworkParameters(network) {
  if (!Object.keys(NETWORK_PARAMETERS).includes(network)) {
    throw new WalletError('NETWORK_UNKNOWN', `network ${network} is not mainnet or regtest`);
  }
  return NETWORK_PARAMETERS[network];
}

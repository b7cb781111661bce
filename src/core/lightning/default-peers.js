/**
 * The mainnet peers that Transfer to spending offers; the first is the default.
 * docs/lightning-recovery.md names the source of each address and minimum.
 */
export const DEFAULT_PEERS = [
  {
    name: 'Olympus by ZEUS',
    nodeId: '031b301307574bbe9b9ac7b79cbe1700e31e544513eae0b5d7497483083f99e581',
    host: '45.79.192.236',
    port: 9735,
    minChannelSat: 150_000,
  },
  {
    name: 'Blixt',
    nodeId: '0230a5bca558e6741460c13dd34e636da28e52afd91cf93db87ed1b0392a7466eb',
    host: '176.9.17.121',
    port: 9735,
    minChannelSat: 50_000,
  },
  {
    name: 'ACINQ',
    nodeId: '03864ef025fde8fb587d989186ce6a4a186895ee44a926bfc370e2c366597a3f8f',
    host: '3.33.236.230',
    port: 9735,
    minChannelSat: 400_000,
  },
];

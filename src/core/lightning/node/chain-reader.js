import { computeMerkleRoot, parseBlockHeader } from '../../chain/block-header.js';
import { WalletError } from '../../errors.js';

// A header is proof only if it was expensive to make. A mainnet hash has begun with at least 76
// zero bits since 2021; 18 hex digits (72 bits) leave room for a deep fall in difficulty.
const HASH_PREFIXES = { mainnet: '0'.repeat(18), regtest: '' };
// Anyone can pay the reserve address. Older transactions than these are not read.
const MAX_RESERVE_TRANSACTION_COUNT = 200;

/** Reads, and checks, what the chain up to `tip` ({ height, hash }) holds for the engine. */
export function createChainReader({ client, network, tip }) {
  const headers = new Map();
  const checkedItems = new Set();
  const isConfirmed = (entry) => entry && entry.height !== null && entry.height <= tip.height;

  async function readHeader(height) {
    if (!headers.has(height)) headers.set(height, client.getBlockHeader(height));
    const header = await headers.get(height);
    const fields = parseBlockHeader(header);
    if (!fields.hash.startsWith(HASH_PREFIXES[network])) {
      throw createProofError(`the header at height ${height} has too little work`);
    }
    return { header, ...fields };
  }

  async function readConfirmation({ txid, height }) {
    const [{ header, hash, merkleRoot }, { position, siblings }, [transactionHex]] =
      await Promise.all([
        readHeader(height),
        client.getMerkleProof({ txid, height }),
        client.getTransactions([txid]),
      ]);
    if (computeMerkleRoot({ txid, position, siblings }) !== merkleRoot) {
      throw createProofError(`transaction ${txid} is not in the block at height ${height}`);
    }
    return { transactionHex, height, blockHash: hash, header, position };
  }

  /** Keeps the items that this reader has not looked up yet. */
  function selectUnchecked(items) {
    return items.filter(({ txid, vout }) => {
      const id = `${txid}:${vout}`;
      return !checkedItems.has(id) && checkedItems.add(id);
    });
  }

  return {
    async readTip() {
      const { header, hash } = await readHeader(tip.height);
      if (hash !== tip.hash) throw createReorganizationError();
      return { ...tip, header };
    },
    /** Throws unless everything read so far belongs to the chain that ends in `tip`. */
    async checkTip() {
      if ((await client.getBlockHash(tip.height)) !== tip.hash) throw createReorganizationError();
    },
    /** The txids, among those that the engine holds as confirmed, whose blocks are gone. */
    async findUnconfirmedTxids({ tip: knownTip, confirmations }) {
      if (confirmations.length === 0 || knownTip.hash === tip.hash) return [];
      if ((await readHeader(tip.height)).previousHash === knownTip.hash) return [];
      if ((await readHeader(knownTip.height)).hash === knownTip.hash) return [];
      const blocks = await Promise.all(confirmations.map(({ height }) => readHeader(height)));
      return confirmations
        .filter(({ blockHash }, index) => blocks[index].hash !== blockHash)
        .map(({ txid }) => txid);
    },
    /** The confirmed transactions that are watched, or that spend a watched output. */
    async findConfirmations({ transactions, outputs }) {
      const readStatus = async ({ txid, script }) => {
        const status = await client.getTransactionStatus({ txid, script });
        return status && { txid, height: status.height };
      };
      const entries = await Promise.all([
        ...selectUnchecked(transactions).map(readStatus),
        ...selectUnchecked(outputs).map((output) => client.getOutputSpend(output)),
      ]);
      const entriesByTxid = new Map(
        entries.filter(isConfirmed).map((entry) => [entry.txid, entry]),
      );
      return Promise.all([...entriesByTxid.values()].map(readConfirmation));
    },
    /** The confirmed transactions that pay or spend `script`, as hex. */
    async readScriptTransactions(script) {
      const [status] = await client.getScriptStatuses([script]);
      if (status === null) return [];
      const history = (await client.getScriptHistory(script)).filter(isConfirmed);
      const txids = history.slice(-MAX_RESERVE_TRANSACTION_COUNT).map(({ txid }) => txid);
      return client.getTransactions(txids);
    },
  };
}

function createProofError(message) {
  return new WalletError('SERVER_RESPONSE_INVALID', message);
}

function createReorganizationError() {
  return new WalletError('CHAIN_NOT_SYNCED', 'the tip was reorganized during the sync');
}

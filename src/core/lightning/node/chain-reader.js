import { computeMerkleRoot, parseBlockHeader } from '../../chain/block-header.js';
import { WalletError } from '../../errors.js';

// A header is proof only if it was expensive to make. 72 zero bits are a difficulty of about
// 10^12, which mainnet passed in 2017.
const HASH_PREFIXES = { mainnet: '0'.repeat(18), regtest: '' };
// Anyone can pay the reserve address. Older transactions than these are not read.
const MAX_RESERVE_TRANSACTION_COUNT = 200;
// Consensus lets a block's timestamp run this far ahead.
const MAX_BLOCK_TIME_ERROR_MS = 2 * 3_600_000;

/**
 * Reads, and checks, what the chain up to `tip` ({ height, hash }) holds for the engine. A lookup
 * that fails is only noted, for `checkComplete`: a peer can flood a script until the server
 * refuses its history, and that must not hide the spend of another output.
 */
export function createChainReader({ client, network, tip }) {
  const headers = new Map();
  const checkedItems = new Set();
  const lookupErrors = [];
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

  async function readTip() {
    const { header, hash, timeMs } = await readHeader(tip.height);
    if (hash !== tip.hash) throw createReorganizationError();
    return { ...tip, header, timeMs };
  }

  async function isInChain(height, hash) {
    return height <= tip.height && (await readHeader(height)).hash === hash;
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

  function tolerateFailure(lookup) {
    return lookup.catch((error) => {
      lookupErrors.push(error);
      return null;
    });
  }

  async function readScriptTransactions(script) {
    const [status] = await client.getScriptStatuses([script]);
    if (status === null) return [];
    const history = (await client.getScriptHistory(script)).filter(isConfirmed);
    const txids = history.slice(-MAX_RESERVE_TRANSACTION_COUNT).map(({ txid }) => txid);
    return client.getTransactions(txids);
  }

  /** Keeps the items that this reader has not looked up yet. */
  function selectUnchecked(items) {
    return items.filter(({ txid, vout }) => {
      const id = `${txid}:${vout}`;
      return !checkedItems.has(id) && checkedItems.add(id);
    });
  }

  return {
    readTip,
    /**
     * Throws for a server that is behind `knownTip`: a lag of even one block can undo a
     * confirmation, and LDK closes a channel that loses its funding. A lower tip that is clearly
     * newer passes, or one false height from an earlier server would stop the sync for good.
     */
    async checkProgress(knownTip) {
      if (knownTip === null || tip.height >= knownTip.height) return;
      if ((await readTip()).timeMs > knownTip.timeMs + MAX_BLOCK_TIME_ERROR_MS) return;
      throw new WalletError('CHAIN_NOT_SYNCED', `the server is behind, at height ${tip.height}`);
    },
    /** Throws unless everything read so far belongs to the chain that ends in `tip`. */
    async checkTip() {
      if ((await client.getBlockHash(tip.height)) !== tip.hash) throw createReorganizationError();
    },
    /** The txids, among those that the engine holds as confirmed, whose blocks are gone. */
    async findUnconfirmedTxids({ tip: knownTip, confirmations }) {
      if (confirmations.length === 0 || knownTip.hash === tip.hash) return [];
      if ((await readHeader(tip.height)).previousHash === knownTip.hash) return [];
      if (await isInChain(knownTip.height, knownTip.hash)) return [];
      const results = await Promise.all(
        confirmations.map(({ height, blockHash }) => isInChain(height, blockHash)),
      );
      return confirmations.filter((_, index) => !results[index]).map(({ txid }) => txid);
    },
    /** The confirmed transactions that are watched, or that spend a watched output. */
    async findConfirmations({ transactions, outputs }) {
      const readStatus = async ({ txid, script }) => {
        const status = await client.getTransactionStatus({ txid, script });
        return status && { txid, height: status.height };
      };
      const lookups = [
        ...selectUnchecked(transactions).map(readStatus),
        ...selectUnchecked(outputs).map((output) => client.getOutputSpend(output)),
      ];
      const entries = (await Promise.all(lookups.map(tolerateFailure))).filter(isConfirmed);
      const uniqueEntries = [...new Map(entries.map((entry) => [entry.txid, entry])).values()];
      const confirmations = await Promise.all(
        uniqueEntries.map(readConfirmation).map(tolerateFailure),
      );
      return confirmations.filter(Boolean);
    },
    /** The confirmed transactions that pay or spend `script`, as hex, or null after a failure. */
    readScriptTransactions: (script) => tolerateFailure(readScriptTransactions(script)),
    checkComplete() {
      if (lookupErrors.length > 0) throw lookupErrors[0];
    },
  };
}

function createProofError(message) {
  return new WalletError('SERVER_RESPONSE_INVALID', message);
}

function createReorganizationError() {
  return new WalletError('CHAIN_NOT_SYNCED', 'the tip was reorganized during the sync');
}

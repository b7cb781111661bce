import { FEE_TARGETS } from '../../src/core/chain/fee-estimate.js';
import { NULL_TXID, sumValues } from './transactions.js';

const CONFIRMED_PAGE_LENGTH = 25;
const UNCONFIRMED_PAGE_LENGTH = 50;
const PRICES = {
  USD: 96_420,
  EUR: 88_710,
  GBP: 75_260,
  CAD: 133_050,
  CHF: 82_940,
  AUD: 146_380,
  JPY: 14_652_000,
};

const respondWithText = (body, status = 200) => ({ status, contentType: 'text/plain', body });
const respondWithJson = (value, status = 200) => ({
  status,
  contentType: 'application/json',
  body: JSON.stringify(value),
});

/**
 * The Esplora API over a regtest chain, as `({ method, path, body }) => { status, contentType,
 * body }`. `dialect` is 'mempool' or 'blockstream', which differ in paging, errors and routes.
 */
export function createEsploraHandler(chain, { dialect = 'mempool' } = {}) {
  const isMempool = dialect === 'mempool';

  function describeStatus(transaction) {
    if (!transaction || transaction.height === null) return { confirmed: false };
    const { height, hash, timeMs } = chain.getBlock(transaction.height);
    return { confirmed: true, block_height: height, block_hash: hash, block_time: timeMs / 1000 };
  }

  function describeOutput(output) {
    return output && { scriptpubkey: output.script, value: output.valueSat };
  }

  function describeTransaction(transaction) {
    return {
      txid: transaction.txid,
      version: transaction.version,
      locktime: transaction.lockTime,
      vin: transaction.inputs.map((input) => ({
        txid: input.txid,
        vout: input.vout,
        prevout: describeOutput(chain.getOutput(input)),
        scriptsig: input.scriptSig,
        witness: input.witness.length > 0 ? input.witness : undefined,
        is_coinbase: input.txid === NULL_TXID,
        sequence: input.sequence,
      })),
      vout: transaction.outputs.map(describeOutput),
      size: transaction.hex.length / 2,
      weight: transaction.weight,
      fee: transaction.feeSat,
      status: describeStatus(transaction),
    };
  }

  /** Newest first, as Esplora lists them. */
  function splitHistory(scriptHash) {
    const transactions = chain.listScriptTransactions(scriptHash).reverse();
    return {
      confirmed: transactions.filter(({ height }) => height !== null),
      unconfirmed: transactions.filter(({ height }) => height === null),
    };
  }

  function describeStatistics(transactions, scriptHash) {
    const isOwnOutput = (output) => output?.scriptHash === scriptHash;
    const funded = transactions.flatMap(({ outputs }) => outputs).filter(isOwnOutput);
    const spent = transactions
      .flatMap(({ inputs }) => inputs.map(chain.getOutput))
      .filter(isOwnOutput);
    return {
      tx_count: transactions.length,
      funded_txo_count: funded.length,
      funded_txo_sum: sumValues(funded),
      spent_txo_count: spent.length,
      spent_txo_sum: sumValues(spent),
    };
  }

  function getScript(scriptHash) {
    const { confirmed, unconfirmed } = splitHistory(scriptHash);
    return respondWithJson({
      scripthash: scriptHash,
      chain_stats: describeStatistics(confirmed, scriptHash),
      mempool_stats: describeStatistics(unconfirmed, scriptHash),
    });
  }

  const respondWithPage = (transactions) => respondWithJson(transactions.map(describeTransaction));

  function getFirstPage(scriptHash) {
    const { confirmed, unconfirmed } = splitHistory(scriptHash);
    const page = unconfirmed.slice(0, UNCONFIRMED_PAGE_LENGTH);
    const confirmedCount = isMempool
      ? UNCONFIRMED_PAGE_LENGTH - page.length
      : CONFIRMED_PAGE_LENGTH;
    return respondWithPage([...page, ...confirmed.slice(0, confirmedCount)]);
  }

  function getConfirmedPage(scriptHash, lastTxid) {
    const { confirmed } = splitHistory(scriptHash);
    const startIndex = confirmed.findIndex(({ txid }) => txid === lastTxid) + 1;
    if (lastTxid && startIndex === 0) return respondWithPage([]);
    return respondWithPage(confirmed.slice(startIndex, startIndex + CONFIRMED_PAGE_LENGTH));
  }

  function getUnconfirmedPage(scriptHash) {
    return respondWithPage(splitHistory(scriptHash).unconfirmed.slice(0, UNCONFIRMED_PAGE_LENGTH));
  }

  function getMerkleProof(txid) {
    const proof = chain.getMerkleProof(txid);
    if (!proof) return respondWithText('Transaction not found or is unconfirmed', 404);
    const { height, siblings, position } = proof;
    return respondWithJson({ block_height: height, merkle: siblings, pos: position });
  }

  function getOutputSpend(txid, vout) {
    const spend = chain.getOutputSpend(txid, Number(vout));
    if (!spend) return respondWithJson({ spent: false });
    const status = describeStatus(chain.getTransaction(spend.txid));
    return respondWithJson({ spent: true, ...spend, status });
  }

  function getFeeEstimates() {
    const rates = chain.getFeeRates();
    const entries = Object.entries(FEE_TARGETS).map(([tier, target]) => [target, rates[tier]]);
    return respondWithJson(Object.fromEntries(entries), isMempool ? 203 : 200);
  }

  function getPrices() {
    if (!isMempool) return respondWithText('endpoint does not exist', 404);
    return respondWithJson({ time: Math.floor(chain.clock.now() / 1000), ...PRICES });
  }

  function postTransaction(hex) {
    try {
      return respondWithText(chain.submitTransaction(hex));
    } catch (error) {
      if (error.rpcCode === undefined) throw error;
      return respondWithRejection(error, dialect);
    }
  }

  const withTransaction = (respond) => (txid) => {
    const transaction = chain.getTransaction(txid);
    return transaction ? respond(transaction) : respondWithText('Transaction not found', 404);
  };
  const withBlock = (findBlock, respond) => (key) => {
    const block = findBlock(key);
    return block ? respond(block) : respondWithText('Block not found', 404);
  };
  const describeBlock = ({ hash, height, timeMs, txids }) =>
    respondWithJson({ id: hash, height, timestamp: timeMs / 1000, tx_count: txids.length });

  const routes = [
    [/^\/scripthash\/(\w+)$/, getScript],
    [/^\/scripthash\/(\w+)\/txs$/, getFirstPage],
    [/^\/scripthash\/(\w+)\/txs\/chain(?:\/(\w+))?$/, getConfirmedPage],
    [/^\/scripthash\/(\w+)\/txs\/mempool$/, getUnconfirmedPage],
    [/^\/tx\/(\w+)$/, withTransaction((found) => respondWithJson(describeTransaction(found)))],
    [/^\/tx\/(\w+)\/hex$/, withTransaction(({ hex }) => respondWithText(hex))],
    [/^\/tx\/(\w+)\/merkle-proof$/, getMerkleProof],
    [/^\/tx\/(\w+)\/outspend\/(\d+)$/, getOutputSpend],
    [/^\/blocks\/tip\/hash$/, () => respondWithText(chain.getTip().hash)],
    [/^\/blocks\/tip\/height$/, () => respondWithText(String(chain.getTip().height))],
    [/^\/block-height\/(\d+)$/, withBlock(chain.getBlock, ({ hash }) => respondWithText(hash))],
    [/^\/block\/(\w+)$/, withBlock(chain.getBlockByHash, describeBlock)],
    [
      /^\/block\/(\w+)\/header$/,
      withBlock(chain.getBlockByHash, ({ header }) => respondWithText(header)),
    ],
    [/^\/fee-estimates$/, getFeeEstimates],
    [/^\/v1\/prices$/, getPrices],
  ];

  return function handleRequest({ method, path, body }) {
    if (method === 'POST' && path === '/tx') return postTransaction(body);
    for (const [pattern, handleRoute] of routes) {
      const match = method === 'GET' && pattern.exec(path);
      if (match) return handleRoute(...match.slice(1));
    }
    return respondWithText('endpoint does not exist', 404);
  };
}

/** A refused broadcast, in the format of `dialect`. */
export function respondWithRejection({ rpcCode = -26, message }, dialect = 'mempool') {
  const description =
    dialect === 'mempool'
      ? `: ${JSON.stringify({ code: rpcCode, message })}`
      : ` ${rpcCode}: ${message}`;
  return respondWithText(`sendrawtransaction RPC error${description}`, 400);
}

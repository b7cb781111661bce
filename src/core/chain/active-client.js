import { hasErrorCode, WalletError } from '../errors.js';
import { assertServerNetwork } from './server-check.js';

const CLIENT_METHOD_NAMES = [
  'getTip',
  'getBlockHash',
  'getBlockHeader',
  'getScriptStatuses',
  'getScriptHistory',
  'getTransactions',
  'getTransactionStatus',
  'getMerkleProof',
  'getOutputSpend',
  'getFeeEstimate',
  'broadcastTransaction',
];

const SERVER_FAILURE_CODES = [
  'SERVER_UNREACHABLE',
  'SERVER_TIMEOUT',
  'SERVER_RATE_LIMITED',
  'SERVER_FAILED',
  'SERVER_RESPONSE_INVALID',
  'SERVER_CERTIFICATE_UNTRUSTED',
  'SERVER_CERTIFICATE_UNSUPPORTED',
  'SERVER_WRONG_NETWORK',
];

/**
 * Holds the ChainClient of the server in the settings, and of no other. `client` keeps its identity
 * when the server changes, and sends nothing about the wallet until the network is verified.
 */
export function createActiveClient({ services, settings, onFailure, onNotification }) {
  let session = null;
  let isClosed = false;

  function getSession() {
    if (isClosed) throw new WalletError('SERVER_UNREACHABLE', 'the chain connection is stopped');
    if (session === null) {
      const { serverUrl, serverCertificateFingerprint } = settings.store.getState();
      const client = services.createChainClient({
        serverUrl,
        certificateFingerprint: serverCertificateFingerprint,
      });
      session = { client, unsubscribe: client.subscribe(onNotification), verification: null };
    }
    return session;
  }

  async function verifySession(currentSession) {
    currentSession.verification ??= assertServerNetwork(currentSession.client, services.network);
    try {
      await currentSession.verification;
    } catch (error) {
      currentSession.verification = null;
      throw error;
    }
    return currentSession.client;
  }

  async function callMethod(methodName, argument) {
    const currentSession = getSession();
    try {
      return await (await verifySession(currentSession))[methodName](argument);
    } catch (error) {
      // A failure of the previous server says nothing about the current one.
      const isCurrent = currentSession === session;
      if (isCurrent && hasErrorCode(error, ...SERVER_FAILURE_CODES)) onFailure(error);
      throw error;
    }
  }

  /** Closes the client. The next call creates one from the current settings. */
  function reset() {
    const previousSession = session;
    session = null;
    previousSession?.unsubscribe();
    previousSession?.client.close();
  }

  function close() {
    isClosed = true;
    reset();
  }

  const client = {
    get hasSubscriptions() {
      return session?.client.hasSubscriptions ?? false;
    },
  };
  for (const name of CLIENT_METHOD_NAMES) client[name] = (argument) => callMethod(name, argument);

  return {
    client,
    getVerifiedClient: async () => verifySession(getSession()),
    open: () => void (isClosed = false),
    reset,
    close,
  };
}

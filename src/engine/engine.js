import { WalletError } from '../core/errors.js';
import { parseHostMessage, parseMethodParameters } from '../core/lightning/node/protocol.js';
import { createNode } from './node.js';

/**
 * The engine's end of the bridge; LDK's WebAssembly must be initialized first. Each step posts
 * one batch: the rows that it changed, and the outputs that the host releases after committing
 * them. Any exception but a method's WalletError ends the engine, and its step is never posted.
 */
export function createEngine({ postMessage }) {
  const outputs = [];
  const storageRequests = new Map();
  let node = null;
  let nowMs = 0;
  let fault = null;
  let hasFailed = false;
  let lastSnapshotText = null;
  let nextRequestId = 0;

  function runStep(action) {
    if (hasFailed) return;
    try {
      fault = null;
      action();
      postBatch(node?.finishStep() ?? { changes: [], snapshot: null });
    } catch (error) {
      hasFailed = true;
      postMessage(JSON.stringify({ type: 'fatal', error: describeError(error), fault }));
    }
  }

  function postBatch({ changes, snapshot }) {
    const snapshotText = JSON.stringify(snapshot);
    const isSnapshotNew = snapshot !== null && snapshotText !== lastSnapshotText;
    lastSnapshotText = snapshotText;
    if (changes.length === 0 && outputs.length === 0 && !isSnapshotNew) return;
    const batch = {
      changes,
      snapshot: isSnapshotNew ? snapshot : null,
      outputs: outputs.splice(0),
    };
    postMessage(JSON.stringify({ type: 'batch', ...batch }));
  }

  function requestStorage(request) {
    const requestId = nextRequestId++;
    outputs.push({ ...request, requestId });
    return new Promise((resolve) => storageRequests.set(requestId, resolve));
  }

  const host = {
    getNowMs: () => nowMs,
    emit: (output) => outputs.push(output),
    /** Names what is to blame if the current step crashes. */
    setFault(value) {
      fault = value;
    },
    /** Code that continues after a promise changes LDK only inside this. */
    runStep,
    /** Resolves with the routing rows under `prefix`, or with null when the read failed. */
    readRoutingRows: (prefix) => requestStorage({ type: 'routingRead', prefix }),
    /** Resolves with [] once `changes` are stored, or with null when the commit failed. */
    commitRoutingRows: (changes) => requestStorage({ type: 'routingCommit', changes }),
  };

  function callMethod(method, params) {
    if (method === 'resolveStorageRequest') {
      storageRequests.get(params.requestId)?.(params.rows);
      return storageRequests.delete(params.requestId);
    }
    if (!node || method === 'start') {
      throw new WalletError('INVALID_ARGUMENT', `method ${method} is out of order`);
    }
    return node.methods[method](params);
  }

  function respond(id, result, error = null) {
    if (id !== null) outputs.push({ type: 'response', id, result: result ?? null, error });
  }

  function respondWithError(id, error) {
    if (!(error instanceof WalletError)) throw error;
    respond(id, null, describeError(error));
  }

  function handleCall({ id, method, params }) {
    // A start that fails halfway leaves nothing to continue with, so each of its errors is fatal.
    if (method === 'start' && !node) {
      node = createNode({ ...parseMethodParameters(method, params), host });
      return respond(id, { nodeId: node.nodeId });
    }
    try {
      const result = callMethod(method, parseMethodParameters(method, params));
      if (!(result instanceof Promise)) return respond(id, result);
      result.then(
        (value) => runStep(() => respond(id, value)),
        (error) => runStep(() => respondWithError(id, error)),
      );
    } catch (error) {
      respondWithError(id, error);
    }
  }

  postMessage(JSON.stringify({ type: 'loaded' }));

  return {
    handleMessage(text) {
      runStep(() => {
        const message = parseHostMessage(text);
        nowMs = message.nowMs;
        handleCall(message);
      });
    },
  };
}

/** The form in which an error crosses the bridge. */
export function describeError(error) {
  if (error instanceof WalletError) {
    return { code: error.code, message: error.message, details: error.details };
  }
  return { code: 'ENGINE_CRASHED', message: String(error?.message ?? error), details: {} };
}

import { WalletError } from '../../errors.js';
import { parseEngineMessage } from './protocol.js';

/**
 * The host's end of the bridge to one engine instance. It enforces the output commit: a batch's
 * snapshot and outputs (socket bytes, broadcasts, events, responses) are released only after its
 * rows, and those of every earlier batch, are durable. The engine never waits for the disk.
 *
 * `onFailure(error, fault)` fires at most once, and nothing is committed or released after it.
 */
export function createEngineSession({
  startEngine,
  database,
  clock,
  onSnapshot,
  onOutput,
  onFailure,
}) {
  const pendingCalls = new Map();
  const batches = [];
  let nextCallId = 0;
  let isLoaded = false;
  let isClosed = false;
  let runningDrain = null;
  let loadCall;
  const loaded = new Promise((resolve, reject) => (loadCall = { resolve, reject }));

  const engine = startEngine({
    onMessage: handleMessage,
    onExit: () => fail(new WalletError('ENGINE_CRASHED', 'the engine process ended')),
  });

  function handleMessage(text) {
    if (isClosed) return;
    let message;
    try {
      message = parseEngineMessage(text);
    } catch (error) {
      return fail(error);
    }
    if (message.type === 'loaded') handleLoaded();
    else if (message.type === 'fatal') fail(createError(message.error), message.fault);
    else {
      batches.push(message);
      runningDrain ??= Promise.resolve().then(drainBatches);
    }
  }

  function handleLoaded() {
    if (isLoaded) return fail(new WalletError('ENGINE_CRASHED', 'the engine page was reloaded'));
    isLoaded = true;
    loadCall.resolve();
  }

  async function drainBatches() {
    while (batches.length > 0 && !isClosed) {
      // The batches that arrived during the last commit share the next one.
      const group = batches.splice(0);
      const changes = new Map(group.flatMap((batch) => batch.changes).map((row) => [row.key, row]));
      try {
        if (changes.size > 0) await database.commit([...changes.values()]);
      } catch {
        fail(new WalletError('ENGINE_STORAGE_FAILED', `committing ${changes.size} rows failed`));
      }
      group.forEach(releaseBatch);
    }
    runningDrain = null;
  }

  function releaseBatch({ snapshot, outputs }) {
    try {
      if (snapshot && !isClosed) onSnapshot(snapshot);
      for (const output of outputs) {
        if (isClosed) return;
        if (output.type === 'response') settleCall(output);
        else onOutput(output);
      }
    } catch (error) {
      // The remaining outputs are lost, and a restart is the one way to send them again.
      fail(new WalletError('ENGINE_CRASHED', `releasing a batch failed: ${error.message}`));
    }
  }

  function settleCall({ id, result, error }) {
    const pendingCall = pendingCalls.get(id);
    pendingCalls.delete(id);
    if (error) pendingCall?.reject(createError(error));
    else pendingCall?.resolve(result);
  }

  function sendMessage(id, method, params) {
    if (!isClosed)
      engine.send(JSON.stringify({ id, method, params, nowMs: Math.floor(clock.now()) }));
  }

  function fail(error, fault = null) {
    if (isClosed) return;
    close();
    onFailure(error, fault);
  }

  /** Ends the engine, which is always safe. Resolves when the last commit has settled. */
  async function close() {
    if (!isClosed) {
      isClosed = true;
      engine.terminate();
    }
    await runningDrain;
    for (const pendingCall of [loadCall, ...pendingCalls.values()]) {
      pendingCall.reject(createInterruptionError());
    }
    pendingCalls.clear();
  }

  return {
    loaded,
    call(method, params = {}) {
      if (isClosed) return Promise.reject(createInterruptionError());
      const id = nextCallId++;
      return new Promise((resolve, reject) => {
        pendingCalls.set(id, { resolve, reject });
        sendMessage(id, method, params);
      });
    },
    /** A call that has no response. */
    notify: (method, params = {}) => sendMessage(null, method, params),
    fail,
    close,
  };
}

export function createInterruptionError() {
  return new WalletError('ENGINE_INTERRUPTED', 'the engine stopped before it answered');
}

function createError({ code, message, details }) {
  return new WalletError(code, message, details);
}

import { openDB } from 'idb';

import { createBrowserLightning } from './lightning/browser-lightning.js';

const STORE_NAME = 'records';

/** Storage that survives a reload, and the engine in an iframe. */
export function createBrowserServices({ chainId, relayUrl }) {
  const secureDatabase = createIndexedDatabase(`secure-${chainId}`);
  return {
    locale: navigator.language,
    database: createIndexedDatabase(`wallet-${chainId}`),
    lightningDatabase: createIndexedDatabase(`lightning-${chainId}`),
    secureStore: {
      getItem: secureDatabase.get,
      setItem: (key, value) => secureDatabase.commit([{ key, value }]),
      deleteItem: (key) => secureDatabase.commit([{ key, value: null }]),
    },
    createLightningNode: createBrowserLightning({ relayUrl }).createLightningNode,
  };
}

function createIndexedDatabase(name) {
  const opening = openDB(name, 1, {
    upgrade: (database) => database.createObjectStore(STORE_NAME, { keyPath: 'key' }),
  });
  return {
    get: async (key) => (await (await opening).get(STORE_NAME, key))?.value ?? null,
    list: async (prefix) =>
      (await opening).getAll(STORE_NAME, IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
    clear: async () => (await opening).clear(STORE_NAME),
    async commit(changes) {
      const transaction = (await opening).transaction(STORE_NAME, 'readwrite');
      const writes = changes.map(({ key, value }) =>
        value === null ? transaction.store.delete(key) : transaction.store.put({ key, value }),
      );
      await Promise.all([...writes, transaction.done]);
    },
  };
}

import { fetch as expoFetch } from 'expo/fetch';

/**
 * `fetch` that leaves nothing on disk. The system's HTTP cache would keep the wallet's scripts and
 * transactions after a wipe. The header stops it on Android, and plugins/with-no-http-cache.cjs
 * on iOS.
 */
export function fetch(url, options = {}) {
  const headers = { ...options.headers, 'Cache-Control': 'no-store' };
  return expoFetch(url, { ...options, headers, credentials: 'omit' });
}

// `npm run formats:capture -- NAME` records everything that today's code stores for a used wallet
// as test/stored-formats/NAME.json. Every later release must still open that file.
import { writeFileSync } from 'node:fs';

import { pairFakeDevice } from '../dev/fixtures/hardware-wallet.js';
import { TEST_PIN } from '../dev/fixtures/credentials.js';
import { startRealWallet } from '../test/support/real-lightning.js';
import { describeWallet } from '../test/stored-formats/describe-wallet.js';

const [name] = process.argv.slice(2);
if (!name) throw new Error('the first argument must name the capture, such as 1.0.0');

const cleanupTasks = [];
const context = { after: (task) => cleanupTasks.push(task) };
const { wallet, openChannel, payPeer } = await startRealWallet(context);
const { application, runtime } = wallet;
const { services } = application;

await openChannel(100_000);
await payPeer(4200);
await application.settings.update({ fiatCode: 'EUR' });
await runtime.quickPay.updateSettings({ quickPayEnabled: true }, { isPinVerified: true });
await pairFakeDevice({ ...runtime, ...services, name: 'Cold storage' });

const { activities, utxos } = runtime.hotWallet.store.getState();
await runtime.labels.updateLabel(activities.at(-1).id, { note: 'Salary', tags: ['Work'] });
await runtime.labels.updateLabel(`coin:${utxos[0].outpoint}`, { frozen: true });
await runtime.refresh();
await runtime.backup.exportBackup();

const expected = describeWallet(application);
const capturedAtMs = services.clock.now();
for (const task of cleanupTasks.reverse()) await task();

const capture = {
  capturedAtMs,
  pin: TEST_PIN,
  secureStore: Object.fromEntries(services.secureStore.items),
  cacheStorage: Object.fromEntries(services.cacheStorage.rows),
  database: Object.fromEntries(services.database.rows),
  lightningDatabase: Object.fromEntries(services.lightningDatabase.rows),
  backupFile: Buffer.from(services.files.sharedFiles[0].bytes).toString('base64'),
  expected,
};
// 'wx' refuses to replace the capture of a release.
writeFileSync(`test/stored-formats/${name}.json`, JSON.stringify(capture), { flag: 'wx' });

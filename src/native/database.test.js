import { mkdir } from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from './database.js';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(require('../../dev/fakes/expo-sqlite.js').openDatabaseAsync),
}));

test('the file is in a directory that is excluded from phone backups', async () => {
  await createDatabase('lightning.db').get('key');

  expect(mkdir).toHaveBeenCalledWith('/documents/databases', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(openDatabaseAsync).toHaveBeenCalledWith('lightning.db', {}, '/documents/databases');
});

test('list returns the keys with a prefix, in order', async () => {
  const database = createDatabase('wallet.db');
  await database.commit(['a/2', 'a/1', 'a0', 'a/é'].map((key) => ({ key, value: 'x' })));

  expect((await database.list('a/')).map((row) => row.key)).toEqual(['a/1', 'a/2', 'a/é']);
});

test('the last change to a key in a commit wins', async () => {
  const database = createDatabase('wallet.db');
  await database.commit([
    { key: 'deleted', value: '1' },
    { key: 'deleted', value: null },
    { key: 'written', value: null },
    { key: 'written', value: '2' },
  ]);

  expect(await database.list('')).toEqual([{ key: 'written', value: '2' }]);
});

test('a commit larger than one statement is stored whole', async () => {
  const database = createDatabase('wallet.db');
  await database.commit(
    Array.from({ length: 1001 }, (_, index) => ({ key: `${index}`, value: '' })),
  );

  expect(await database.list('')).toHaveLength(1001);
});

test('a failing commit changes nothing', async () => {
  const database = createDatabase('wallet.db');
  await database.commit([{ key: 'kept', value: '1' }]);

  const commit = database.commit([
    { key: 'kept', value: null },
    { key: null, value: 'violates NOT NULL' },
  ]);

  await expect(commit).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
  expect(await database.get('kept')).toBe('1');
});

test('clear removes every row', async () => {
  const database = createDatabase('wallet.db');
  await database.commit([{ key: 'key', value: '1' }]);

  await database.clear();

  expect(await database.get('key')).toBeNull();
});

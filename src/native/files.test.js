import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { files } from './files.js';

const mockBytesByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const listUris = (prefix) => [...mockBytesByUri.keys()].filter((uri) => uri.startsWith(prefix));
  return {
    Paths: { cache: 'file:///cache' },
    File: function File(...parts) {
      const uri = parts.join('/');
      return {
        uri,
        size: mockBytesByUri.get(uri)?.length ?? 0,
        create: () => mockBytesByUri.set(uri, new Uint8Array(0)),
        write: (bytes) => mockBytesByUri.set(uri, bytes),
        bytes: async () => mockBytesByUri.get(uri),
      };
    },
    Directory: function Directory(...parts) {
      const uris = listUris(`${parts.join('/')}/`);
      return {
        exists: uris.length > 0,
        delete: () => uris.map((uri) => mockBytesByUri.delete(uri)),
      };
    },
  };
});

const BYTES = Uint8Array.of(1, 2, 3);
const PICKED_URI = 'file:///cache/DocumentPicker/copy';

beforeEach(() => {
  mockBytesByUri.clear();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
});

test('shareFile shares a file that holds the bytes', async () => {
  await files.shareFile({ name: 'backup.holdfast', bytes: BYTES });
  const uri =
    Platform.OS === 'ios' ? Share.share.mock.lastCall[0].url : shareAsync.mock.lastCall[0];
  expect(mockBytesByUri.get(uri)).toBe(BYTES);
});

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'cancelled'],
])("iOS's %s gives %s, and Android's outcome is unknown", async (action, outcome) => {
  Share.share.mockResolvedValue({ action });
  expect(await files.shareFile({ name: 'backup.holdfast', bytes: BYTES })).toBe(
    Platform.OS === 'ios' ? outcome : 'unknown',
  );
});

test('pickFile gives the name, size and bytes of the picked file', async () => {
  mockBytesByUri.set(PICKED_URI, BYTES);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.holdfast', uri: PICKED_URI }],
  });
  const { name, byteCount, readBytes } = await files.pickFile();
  expect([name, byteCount, await readBytes()]).toEqual(['a.holdfast', 3, BYTES]);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});

test('clear deletes the copies of shared and picked files', async () => {
  mockBytesByUri.set(PICKED_URI, BYTES);
  await files.shareFile({ name: 'backup.holdfast', bytes: BYTES });
  await files.clear();
  expect(mockBytesByUri.size).toBe(0);
});

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker puts its copy of a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

async function clear() {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const files = {
  /**
   * Opens the share sheet, and resolves with 'shared', 'cancelled' or, on Android, 'unknown'. The
   * file stays, since Android's receiver reads it after this resolves.
   */
  async shareFile({ name, bytes }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // expo-sharing reports no outcome, and React Native's Share takes a file on iOS only.
    if (Platform.OS === 'ios') {
      const { action } = await Share.share({ url: file.uri });
      return action === Share.sharedAction ? 'shared' : 'cancelled';
    }
    await shareAsync(file.uri, { mimeType: 'application/octet-stream' });
    return 'unknown';
  },

  /** Resolves with `{ name, byteCount, readBytes() }`, or with null when the user cancels. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  /** Deletes the app's own copies of shared and picked files. */
  clear,
};

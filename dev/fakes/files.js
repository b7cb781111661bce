/** A share sheet that collects `{ name, bytes }`, and a picker that offers the last of them. */
export function createFakeFiles() {
  const sharedFiles = [];
  let pickedFile = null;
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
      pickedFile = file;
      return 'shared';
    },
    async pickFile() {
      if (pickedFile === null) return null;
      const { name, bytes } = pickedFile;
      return { name, byteCount: bytes.length, readBytes: async () => bytes };
    },
    // A shared file has left the app, so a wipe does not reach it.
    async clear() {},
    /** Sets what the user picks next; null cancels the picker. */
    setPickedFile(file) {
      pickedFile = file;
    },
  };
}

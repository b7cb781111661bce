export function createFakeClipboard() {
  let content = '';
  return {
    getText: async () => content,
    async setText(text) {
      content = text;
    },
  };
}

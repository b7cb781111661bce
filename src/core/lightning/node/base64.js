// Every socket byte and every commit is encoded on the payment path. The runtime's own btoa and
// atob are several times faster than a codec in JavaScript, most of all on Hermes.

const MAX_ARGUMENT_COUNT = 8192;

export function encodeBase64(bytes) {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    const chunk = bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    binaryText += String.fromCharCode.apply(null, chunk);
  }
  return btoa(binaryText);
}

export function decodeBase64(text) {
  const binaryText = atob(text);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

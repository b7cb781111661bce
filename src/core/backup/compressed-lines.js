// Lines of text as one raw DEFLATE stream, processed in slices that leave the thread free.
import { concatBytes } from '@noble/hashes/utils.js';
import { Deflate, Inflate, strFromU8, strToU8 } from 'fflate';

import { createYielder } from '../scheduling.js';
import { assertByteCount, createCorruptError, MAX_CONTENT_BYTE_COUNT } from './backup-envelope.js';

const MAX_LINE_BYTE_COUNT = 65_536;
// A short match search and a small hash table: most of the content is hashes, which never match.
const DEFLATE_OPTIONS = { level: 1, mem: 3 };
const DEFLATE_SLICE_LENGTH = 6000;
// DEFLATE expands by at most 1,032 times, so one slice gives about 1 MB at worst.
const INFLATE_SLICE_BYTE_COUNT = 1024;
const LINE_FEED = 0x0a;

/** Compresses an iterable of lines. Resolves with `{ payload, contentByteCount }`. */
export async function compressLines(lines) {
  const yieldIfDue = createYielder();
  const outputChunks = [];
  const deflate = new Deflate(DEFLATE_OPTIONS, (chunk) => outputChunks.push(chunk));
  let contentByteCount = 0;
  let pendingText = '';

  function pushPendingText(isFinal) {
    const bytes = strToU8(pendingText);
    pendingText = '';
    contentByteCount += bytes.length;
    assertByteCount(contentByteCount, MAX_CONTENT_BYTE_COUNT);
    deflate.push(bytes, isFinal);
    // Unflushed, fflate collects 96 KB and compresses it in one call.
    if (!isFinal) deflate.flush();
  }

  for (const line of lines) {
    pendingText += `${line}\n`;
    if (pendingText.length < DEFLATE_SLICE_LENGTH) continue;
    pushPendingText(false);
    await yieldIfDue();
  }
  pushPendingText(true);
  return { payload: concatBytes(...outputChunks), contentByteCount };
}

/** Calls `onLine` for each line. The output must have exactly `contentByteCount` bytes. */
export async function decompressLines({ chunks, contentByteCount }, onLine) {
  const yieldIfDue = createYielder();
  const outputChunks = [];
  const inflate = new Inflate((chunk) => outputChunks.push(chunk));
  let outputByteCount = 0;
  let partialLine = new Uint8Array(0);

  async function inflateSlice(slice, isFinal) {
    try {
      inflate.push(slice, isFinal);
    } catch {
      throw createCorruptError('payload is not a DEFLATE stream');
    }
    for (const chunk of outputChunks.splice(0)) {
      outputByteCount += chunk.length;
      if (outputByteCount > contentByteCount) {
        throw createCorruptError(`content exceeds contentByteCount ${contentByteCount}`);
      }
      await readLines(concatBytes(partialLine, chunk));
    }
    await yieldIfDue();
  }

  async function readLines(bytes) {
    let start = 0;
    for (let end = bytes.indexOf(LINE_FEED); end !== -1; end = bytes.indexOf(LINE_FEED, start)) {
      assertLineLength(end - start);
      onLine(strFromU8(bytes.subarray(start, end)));
      start = end + 1;
      await yieldIfDue();
    }
    partialLine = bytes.subarray(start);
    assertLineLength(partialLine.length);
  }

  for (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += INFLATE_SLICE_BYTE_COUNT) {
      await inflateSlice(chunk.subarray(offset, offset + INFLATE_SLICE_BYTE_COUNT), false);
    }
  }
  await inflateSlice(new Uint8Array(0), true);
  if (outputByteCount !== contentByteCount || partialLine.length > 0) {
    throw createCorruptError(`content ends before contentByteCount ${contentByteCount}`);
  }
}

function assertLineLength(byteCount) {
  if (byteCount > MAX_LINE_BYTE_COUNT) {
    throw createCorruptError(`line of ${byteCount} bytes exceeds ${MAX_LINE_BYTE_COUNT}`);
  }
}

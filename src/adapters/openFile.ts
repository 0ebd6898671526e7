import { FileMode, type File } from 'expo-file-system';

import type { ByteSource } from '../domain/ByteSource';

const CHUNK_BYTE_COUNT = 256 * 1024;

function* readChunks(file: File): Generator<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    let chunk = handle.readBytes(CHUNK_BYTE_COUNT);
    while (chunk.length > 0) {
      yield chunk;
      chunk = handle.readBytes(CHUNK_BYTE_COUNT);
    }
  } finally {
    handle.close();
  }
}

/** On Android `File.text` and `File.bytes` buffer the whole file on a Java heap of about 200 MB. */
export async function openFile(file: File): Promise<ByteSource> {
  return { byteCount: file.size, chunks: { [Symbol.iterator]: () => readChunks(file) } };
}

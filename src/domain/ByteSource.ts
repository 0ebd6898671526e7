/** A file that is read in chunks, so that it is never whole in memory. */
export interface ByteSource {
  readonly byteCount: number;
  /** Iterating opens the file, and ending the iteration closes it. */
  readonly chunks: Iterable<Uint8Array>;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return { byteCount: bytes.length, chunks: [bytes] };
}

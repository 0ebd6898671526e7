/** A file that is read in chunks, so that it is never whole in memory. */
export interface ByteSource {
  readonly byteCount: number;
  /** Each iteration opens the file at its start, and ending the iteration closes it. */
  readonly chunks: Iterable<Uint8Array>;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return { byteCount: bytes.length, chunks: [bytes] };
}

/** Yields at most `stepByteCount` bytes at a time, with the share of the file that precedes them. */
export function* splitSource(
  { byteCount, chunks }: ByteSource,
  stepByteCount: number,
): Generator<{ bytes: Uint8Array; progress: number }> {
  let chunkOffset = 0;
  for (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += stepByteCount) {
      const bytes = chunk.subarray(start, start + stepByteCount);
      yield { bytes, progress: (chunkOffset + start) / byteCount };
    }
    chunkOffset += chunk.length;
  }
}

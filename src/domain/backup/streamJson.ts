import { JSONParser } from '@streamparser/json';

import type { ByteSource } from '../ByteSource';
import type { SlicedTask } from '../SlicedTask';
import { UserFacingError } from '../UserFacingError';

/** About 3 ms of parsing on Hermes. */
const BYTES_PER_STEP = 8 * 1024;
/** Holds the longest text of a record whole. */
const STRING_BUFFER_BYTES = 4 * 1024;

function* writeChunks(parser: JSONParser, { byteCount, chunks }: ByteSource): SlicedTask<void> {
  let parsedByteCount = 0;
  for (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += BYTES_PER_STEP) {
      parser.write(chunk.subarray(start, start + BYTES_PER_STEP));
      yield (parsedByteCount + start) / byteCount;
    }
    parsedByteCount += chunk.length;
  }
  if (!parser.isEnded) parser.end();
}

/**
 * Parses a JSON object of any layout in steps. Each element of a top-level array goes to
 * `onElement` and is not kept, so the arrays of the result are empty. Text without a value gives
 * undefined.
 */
export function* streamJson(
  source: ByteSource,
  onElement: (arrayName: string, element: unknown) => void,
): SlicedTask<unknown> {
  let root: unknown;
  // Without a buffer the parser decodes a text in pieces, and drops a U+FEFF that begins one.
  const parser = new JSONParser({ paths: ['$', '$.*.*'], stringBufferSize: STRING_BUFFER_BYTES });
  parser.onValue = ({ value, parent, stack }) => {
    if (stack.length === 0) root = value;
    else if (Array.isArray(parent)) onElement(String(stack[1]?.key), parent.pop());
  };
  parser.onError = () => {
    throw new UserFacingError('backup.faults.notJson');
  };
  yield* writeChunks(parser, source);
  return root;
}

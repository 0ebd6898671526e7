import { JSONParser } from '@streamparser/json';

import { splitSource, type ByteSource } from '../ByteSource';
import type { SlicedTask } from '../SlicedTask';
import { UserFacingError } from '../UserFacingError';

/** About 3 ms of parsing on Hermes. */
const BYTES_PER_STEP = 8 * 1024;
/** Holds the longest text of a record whole. */
const STRING_BUFFER_BYTES = 4 * 1024;

function* writeChunks(parser: JSONParser, source: ByteSource): SlicedTask<void> {
  for (const { bytes, progress } of splitSource(source, BYTES_PER_STEP)) {
    parser.write(bytes);
    yield progress;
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

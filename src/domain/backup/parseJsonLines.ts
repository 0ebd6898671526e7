import { splitSource, type ByteSource } from '../ByteSource';
import { splitIntoChunks, type SlicedTask } from '../SlicedTask';

/** These two take about 3 ms each on Hermes. */
const BYTES_PER_STEP = 32 * 1024;
const ELEMENTS_PER_STEP = 100;
/** One `JSON.parse` of this many characters takes about 15 ms. */
const MAX_LINE_LENGTH = 1024 * 1024;

/** The text has another layout, or is not JSON. */
export class LayoutError extends Error {}

function catchAsLayoutError<Value>(readValue: () => Value): Value {
  try {
    return readValue();
  } catch (error) {
    throw new LayoutError(String(error));
  }
}

/** Yields the lines that each step of decoding completes. */
function* readLines(source: ByteSource): Generator<{ lines: string[]; progress: number }> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let partialLine = '';
  for (const { bytes, progress } of splitSource(source, BYTES_PER_STEP)) {
    const lines = catchAsLayoutError(() => decoder.decode(bytes, { stream: true })).split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new LayoutError(`A line is longer than ${MAX_LINE_LENGTH} characters`);
    }
    yield { lines, progress };
  }
  yield { lines: [partialLine + catchAsLayoutError(() => decoder.decode())], progress: 1 };
}

interface ParsedLine {
  readonly properties: [name: string, value: unknown][];
  /** Reopens what the line leaves open. Null when the line ends the object. */
  readonly nextPrefix: string | null;
}

/** Parses `line` as an object of its own, between `prefix` and the brackets that it leaves open. */
function parseLine(prefix: string | null, line: string): ParsedLine {
  if (prefix === null || !/^[{"]/.test(line) || !/}$|[}\]],$/.test(line.slice(-2))) {
    throw new LayoutError('A line does not begin and end between two values');
  }
  const parseProperties = (text: string): ParsedLine['properties'] =>
    Object.entries(catchAsLayoutError(() => JSON.parse(prefix + text) as object));
  if (!line.endsWith(',')) return { properties: parseProperties(line), nextPrefix: null };

  const isArrayOpen = prefix !== '' && !line.endsWith('],');
  const properties = parseProperties(line.slice(0, -1) + (isArrayOpen ? ']}' : '}'));
  const lastName = JSON.stringify(properties.at(-1)?.[0]);
  return { properties, nextPrefix: isArrayOpen ? `{${lastName}:[` : '{' };
}

/**
 * Does what `streamJson` does, several times faster, for the layout that `serializeBackup` writes:
 * each line holds whole properties, or whole elements of a top-level array, so `JSON.parse` can
 * read it. Throws `LayoutError` for any other text, possibly after calls to `onElement`.
 */
export function* parseJsonLines(
  source: ByteSource,
  onElement: (arrayName: string, element: unknown) => void,
): SlicedTask<unknown> {
  const root = new Map<string, unknown>();
  let prefix: string | null = '';
  for (const { lines, progress } of readLines(source)) {
    yield progress;
    for (const line of lines.filter((text) => text !== '')) {
      const { properties, nextPrefix }: ParsedLine = parseLine(prefix, line);
      prefix = nextPrefix;
      for (const [name, value] of properties) {
        root.set(name, Array.isArray(value) ? [] : value);
        if (!Array.isArray(value)) continue;
        for (const elements of splitIntoChunks(value, ELEMENTS_PER_STEP)) {
          yield progress;
          elements.forEach((element) => onElement(name, element));
        }
      }
    }
  }
  if (prefix !== null) throw new LayoutError('The text ends inside its object');
  return Object.fromEntries(root);
}

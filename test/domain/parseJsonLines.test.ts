import * as fc from 'fast-check';

import { LayoutError, parseJsonLines } from '../../src/domain/backup/parseJsonLines';
import { createByteSource } from '../../src/domain/ByteSource';
import { completeTask } from '../../src/domain/SlicedTask';
import { readBackup, writeBackup } from '../support/backups';
import { createLargeLedger } from '../support/largeLedger';
import { createCustomer, createLedger } from '../support/records';

const TEXT = '{"s":{"n":1},\n"a":[{"x":"],"},{"x":2},\n{"x":[3]}],\n"b":[],\n"t":{"c":3}}\n';

/** Returns the parsed object with its elements put back. */
function parseText(text) {
  const elements = [];
  const root = completeTask(
    parseJsonLines(createByteSource(Buffer.from(text)), (...call) => elements.push(call)),
  );
  elements.forEach(([name, element]) => root[name].push(element));
  return root;
}

test('an array can continue on the next line', () => {
  expect(parseText(TEXT)).toEqual({
    s: { n: 1 },
    a: [{ x: '],' }, { x: 2 }, { x: [3] }],
    b: [],
    t: { c: 3 },
  });
});

test("the app's own backup has the layout", () => {
  expect(parseText(writeBackup(createLargeLedger())).debtEntries).toHaveLength(5_000);
});

test.each([
  ['indented JSON', JSON.stringify({ a: [{ x: 1 }] }, null, 2)],
  ['a line above the length limit', JSON.stringify({ a: 'x'.repeat(2_000_000) })],
  ['a text that ends after a comma', '{"s":{},\n"a":[{"x":1},\n'],
  ['a line after the end', '{"s":{}}\n{"s":{}}'],
  ['bytes that are not UTF-8', Uint8Array.of(0x7b, 0xff, 0x7d)],
])('parseJsonLines throws LayoutError for %s', (_name, text) => {
  expect(() => parseText(text)).toThrow(LayoutError);
});

test('an edited text that parseJsonLines accepts has the same value for JSON.parse', () => {
  const insertion = fc.string({ unit: fc.constantFrom(...'{}[],"\n '), maxLength: 2 });
  fc.assert(
    fc.property(fc.nat(TEXT.length), fc.nat(12), insertion, (start, length, insertedText) => {
      const text = TEXT.slice(0, start) + insertedText + TEXT.slice(start + length);
      let value;
      try {
        value = parseText(text);
      } catch (error) {
        return error instanceof LayoutError;
      }
      expect(value).toEqual(JSON.parse(text));
      return true;
    }),
    { numRuns: 5_000 },
  );
});

test('a backup whose layout changes in its last line restores each record once', () => {
  const ledger = createLedger({ customers: [createCustomer()] });

  expect(readBackup(writeBackup(ledger).replace('"totals":', '"totals":\n'))).toEqual(ledger);
});

test('restore keeps U+FEFF inside a text', () => {
  const ledger = createLedger({ customers: [createCustomer({ note: 'a\ufeffb' })] });

  expect(readBackup(writeBackup(ledger))).toEqual(ledger);
});

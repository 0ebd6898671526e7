import * as fc from 'fast-check';

import { createIncrementalFilter, createIncrementalSort } from '../../src/domain/incremental';

const compareNumbers = (left, right) => left - right;

test('each result equals a plain sort, whatever inputs came before', () => {
  fc.assert(
    fc.property(fc.array(fc.uniqueArray(fc.nat(40), { maxLength: 30 })), (inputs) => {
      expect(inputs.map(createIncrementalSort(compareNumbers))).toEqual(
        inputs.map((items) => [...items].sort(compareNumbers)),
      );
    }),
  );
});

test('each result equals a plain filter, whatever inputs and keys came before', () => {
  const createMatcher = (key) => (item) => item % Number(key) === 0;
  const input = fc.tuple(fc.uniqueArray(fc.nat(12)), fc.constantFrom('2', '3'));
  fc.assert(
    fc.property(fc.array(input), (inputs) => {
      const selectMatches = createIncrementalFilter(createMatcher);

      expect(inputs.map(([items, key]) => selectMatches(items, key))).toEqual(
        inputs.map(([items, key]) => new Set(items.filter(createMatcher(key)))),
      );
    }),
  );
});

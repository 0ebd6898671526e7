import * as fc from 'fast-check';

import { createIncrementalSort } from '../../src/domain/createIncrementalSort';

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

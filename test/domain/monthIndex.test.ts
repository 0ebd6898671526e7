import * as fc from 'fast-check';

import { getDayRange } from '../../src/domain/calendar';
import { MonthIndex } from '../../src/domain/ledger/MonthIndex';
import { groupBy } from '../../src/domain/lists';
import { completeTask } from '../../src/domain/SlicedTask';
import { compareText } from '../../src/domain/text';

const NOVEMBER_END = '2026-11-30T16:59:59.999Z';
const DECEMBER_START = '2026-11-30T17:00:00.000Z';
const MID_DECEMBER = '2026-12-15T03:00:00.000Z';

const compareRecords = (left, right) =>
  compareText(left.at, right.at) || compareText(left.id, right.id);

function createIndex() {
  return new MonthIndex(({ at }) => at, compareRecords);
}

function createCollection(records) {
  return new Map(
    [...groupBy(records, ({ groupKey = '' }) => groupKey)].map(([groupKey, group]) => [
      groupKey,
      new Map(group.map((record) => [record.id, record])),
    ]),
  );
}

const RECORDS = [
  { id: 'a', at: MID_DECEMBER, groupKey: 'mai' },
  { id: 'b', at: DECEMBER_START, groupKey: 'lan' },
  { id: 'c', at: NOVEMBER_END, groupKey: 'mai' },
  { id: 'd', at: null, groupKey: 'mai' },
];

const listIds = (records) => records.map(({ id }) => id);

test("listMonth returns the records of Vietnam's month from all groups, oldest first", () => {
  expect(listIds(createIndex().listMonth(createCollection(RECORDS), '2026-12'))).toEqual([
    'b',
    'a',
  ]);
});

test('listRange returns only the part of a month that is in the range', () => {
  const records = createIndex().listRange(createCollection(RECORDS), getDayRange('2026-12-01'));

  expect(listIds(records)).toEqual(['b']);
});

test('a month keeps its list when another month changes', () => {
  const index = createIndex();
  const december = index.listMonth(createCollection(RECORDS), '2026-12');

  expect(index.listMonth(createCollection(RECORDS.slice(0, 2)), '2026-12')).toBe(december);
});

test('a lookup during a warm-up of another version does not corrupt the index', () => {
  const index = createIndex();
  const laterCollection = createCollection(RECORDS.slice(1));
  const warmUp = index.warmUp(createCollection(RECORDS));
  warmUp.next();
  index.listMonth(laterCollection, '2026-12');
  completeTask(warmUp);

  expect(listIds(index.listMonth(laterCollection, '2026-12'))).toEqual(['b']);
});

test('each result equals a plain filter and sort, whatever versions came before', () => {
  const candidates = ['a', 'b', 'c'].flatMap((id) =>
    ['mai', 'lan'].flatMap((groupKey) =>
      [NOVEMBER_END, DECEMBER_START, MID_DECEMBER, null].map((at) => ({ id, groupKey, at })),
    ),
  );
  const version = fc.uniqueArray(fc.constantFrom(...candidates), { selector: ({ id }) => id });
  fc.assert(
    fc.property(fc.array(version), (versions) => {
      const index = createIndex();

      expect(
        versions.map((records) => index.listMonth(createCollection(records), '2026-12')),
      ).toEqual(
        versions.map((records) =>
          records.filter(({ at }) => at !== null && at >= DECEMBER_START).sort(compareRecords),
        ),
      );
    }),
  );
});

import { getDay, getMonthRange, getTimeOfDay, moveToDay } from '../../src/domain/calendar';
import { formatDayHeading } from '../../src/formatters/dateFormat';
import { NOW } from '../support/records';

test('getDay returns the day in Vietnam when the UTC day differs', () => {
  expect(getDay('2027-01-02T23:30:00.000Z')).toBe('2027-01-03');
});

test('getTimeOfDay returns the time in Vietnam', () => {
  expect(getTimeOfDay('2027-01-02T23:30:00.000Z')).toBe('06:30');
});

test('getMonthRange spans midnight to midnight in Vietnam across a year end', () => {
  expect(getMonthRange('2026-10', 3)).toEqual({
    start: '2026-09-30T17:00:00.000Z',
    end: '2026-12-31T17:00:00.000Z',
  });
});

test('moveToDay keeps the time of day', () => {
  expect(moveToDay('2027-01-02T23:30:00.000Z', '2026-12-25', NOW)).toBe('2026-12-24T23:30:00.000Z');
});

test('moveToDay returns now when the time of day has not come yet', () => {
  expect(moveToDay('2027-01-05T13:00:00.000Z', '2027-01-10', NOW)).toBe(NOW);
});

test.each([
  ['2027-01-10', 'Hôm nay'],
  ['2027-01-09', 'Hôm qua'],
  ['2027-01-05', 'Thứ Ba, 05/01/2027'],
])('formatDayHeading(%s) returns %s on 2027-01-10', (day, expected) => {
  expect(formatDayHeading(day, '2027-01-10')).toBe(expected);
});

import { isBackupReminderDue } from '../../src/domain/backup/backupReminder';
import { createCustomer, createLedger } from '../support/records';

describe('isBackupReminderDue on 2027-01-20 for a customer added on 2027-01-05', () => {
  test.each([
    ['no backup', {}, true],
    ['a backup from before the change', { lastBackupAt: '2027-01-04T03:00:00.000Z' }, true],
    ['an old backup with no change since', { lastBackupAt: '2027-01-06T03:00:00.000Z' }, false],
    ['a dismissal 6 days ago', { backupReminderDismissedAt: '2027-01-14T03:00:00.000Z' }, false],
    ['a dismissal 7 days ago', { backupReminderDismissedAt: '2027-01-13T03:00:00.000Z' }, true],
    [
      'a backup dated by a clock that was ahead',
      { lastBackupAt: '2099-01-01T03:00:00.000Z' },
      true,
    ],
  ])('with %s', (_name, settings, expected) => {
    expect(
      isBackupReminderDue(createLedger({ customers: [createCustomer()], settings }), '2027-01-20'),
    ).toBe(expected);
  });
});

test('isBackupReminderDue is false in the first week of use', () => {
  expect(isBackupReminderDue(createLedger({ customers: [createCustomer()] }), '2027-01-11')).toBe(
    false,
  );
});

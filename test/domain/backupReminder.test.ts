import { confirmBackup, isBackupReminderDue } from '../../src/domain/backup/backupReminder';
import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { createCustomer, createLedger, createOrder } from '../support/records';

const USAGE = { today: '2027-01-20', revision: 9, firstUsedAt: undefined };
const OLD_BACKUP_AT = '2027-01-06T03:00:00.000Z';

describe('isBackupReminderDue on 2027-01-20 at revision 9, for a customer of 2027-01-05', () => {
  test.each([
    ['no backup', {}, true],
    ['an old backup of revision 8', { lastBackupAt: OLD_BACKUP_AT, lastBackupRevision: 8 }, true],
    ['an old backup of revision 9', { lastBackupAt: OLD_BACKUP_AT, lastBackupRevision: 9 }, false],
    ['an old backup of format 1', { lastBackupAt: OLD_BACKUP_AT }, true],
    ['a backup 6 days ago', { lastBackupAt: '2027-01-14T03:00:00.000Z' }, false],
    ['a dismissal 6 days ago', { backupReminderDismissedAt: '2027-01-14T03:00:00.000Z' }, false],
    ['a dismissal 7 days ago', { backupReminderDismissedAt: '2027-01-13T03:00:00.000Z' }, true],
    [
      'a backup dated by a clock that was ahead',
      { lastBackupAt: '2099-01-01T03:00:00.000Z' },
      true,
    ],
  ])('with %s', (_name, settings, expected) => {
    const ledger = createLedger({ customers: [createCustomer()], settings });

    expect(isBackupReminderDue(ledger, USAGE)).toBe(expected);
  });
});

test.each([
  ['2027-01-14T03:00:00.000Z', false],
  ['2027-01-13T03:00:00.000Z', true],
])(
  'with an imported order of last year and a first use at %s, due is %s',
  (firstUsedAt, expected) => {
    const ledger = createLedger({
      orders: [createOrder({ createdAt: '2026-03-01T03:00:00.000Z' })],
    });

    expect(isBackupReminderDue(ledger, { ...USAGE, firstUsedAt })).toBe(expected);
  },
);

test('isBackupReminderDue is false for a ledger without records', () => {
  expect(isBackupReminderDue(createLedger(), { ...USAGE, firstUsedAt: OLD_BACKUP_AT })).toBe(false);
});

test('the commit that confirms a backup is no change to back up', () => {
  const ledger = createLedger({ customers: [createCustomer()] });

  const changes = confirmBackup(ledger, { exportedAt: OLD_BACKUP_AT, revision: 8 });

  expect(isBackupReminderDue(applyChanges(ledger, changes), USAGE)).toBe(false);
});

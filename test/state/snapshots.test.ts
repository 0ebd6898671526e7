import { deleteRecord } from '../../src/domain/ledger/changes';
import { putSettings } from '../../src/domain/ledger/settings';
import { BACKUP_V1_TEXT } from '../support/backups';
import { createLedgerWithIds, failMethod, listCustomerIds, startPhone } from '../support/Phone';
import { putCustomer } from '../support/stores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function listCopiedIds(phone) {
  return (await phone.loadLocalLedgers()).map(listCustomerIds);
}

async function loadLatestSnapshot(phone) {
  return (await phone.loadLocalLedgers())[0];
}

describe('the automatic copy', () => {
  test('holds 300 customers that were pasted after the first copy of the day', async () => {
    const phone = await startPhone('a');
    await phone.waitMinutes(1);

    await phone.addCustomers(...Array.from({ length: 300 }, (_, index) => `pasted${index}`));
    await phone.waitMinutes(5);

    expect(listCustomerIds(await loadLatestSnapshot(phone))).toHaveLength(301);
  });

  test('is not postponed by changes that keep coming', async () => {
    const phone = await startPhone('a');
    await phone.waitMinutes(1);

    for (const id of ['b', 'c', 'd']) {
      await phone.addCustomers(id);
      await jest.advanceTimersByTimeAsync(2_000);
    }

    expect(listCustomerIds(await loadLatestSnapshot(phone))).toEqual(['a', 'b', 'c']);
  });

  test('of a ledger of 200,000 records starts within 4 minutes', async () => {
    const phone = await startPhone();
    await phone.waitMinutes(1);
    const saveDaily = jest.spyOn(phone.data.snapshots, 'saveDaily').mockResolvedValue();

    await phone.data.session.replaceLedger((ledger) => ({
      ...ledger,
      customers: new Map([['', { size: 200_000, values: () => [] }]]),
    }));
    await phone.waitMinutes(4);

    expect(saveDaily).toHaveBeenCalledTimes(1);
  });

  test('holds a bank account that is the only change', async () => {
    const phone = await startPhone();
    const bankAccount = { bankBin: '970403', accountNumber: '0011012345678', holderName: 'BA' };

    await phone.commitChanges([
      putSettings({ ...phone.data.session.getLedger().settings, bankAccount }),
    ]);
    await phone.waitMinutes(5);

    expect((await loadLatestSnapshot(phone)).settings.bankAccount).toEqual(bankAccount);
  });

  test('follows the deletion of the last customer', async () => {
    const phone = await startPhone('a');
    await phone.waitMinutes(5);

    await phone.commitChanges([deleteRecord('customers', { id: 'a' })]);
    await phone.waitMinutes(5);

    expect(await listCopiedIds(phone)).toEqual([[], ['a']]);
  });

  test('is made after a start when the process ended before it', async () => {
    const phone = await startPhone('a');

    await phone.startApp();
    await phone.waitMinutes(1);

    expect(await listCopiedIds(phone)).toEqual([['a']]);
  });

  test('is not repeated on a later day without a change', async () => {
    const phone = await startPhone('a');
    await phone.waitMinutes(5);

    phone.moveClock(1);
    await phone.startApp();
    await phone.waitMinutes(5);

    expect(await listCopiedIds(phone)).toEqual([['a']]);
  });

  test('is not made of a ledger that was never used', async () => {
    const phone = await startPhone();

    await phone.waitMinutes(5);

    expect(phone.snapshotDirectory.texts.size).toBe(0);
  });

  test('does not delay a save while it is pending', async () => {
    const phone = await startPhone('a');
    phone.snapshotDirectory.listFileNames = () => new Promise(() => undefined);
    await phone.waitMinutes(1);

    await phone.commitChanges([putCustomer('b')]);

    expect(phone.getCustomerIds()).toEqual(['a', 'b']);
  });

  test('ignores the partial file of a crashed write', async () => {
    const phone = await startPhone('a');
    phone.snapshotDirectory.texts.set('partial.tmp', '{"app":');

    await phone.waitMinutes(5);

    expect(await listCopiedIds(phone)).toEqual([['a']]);
  });
});

describe('when the automatic copy fails', () => {
  async function failSecondCopy() {
    const phone = await startPhone('a');
    await phone.waitMinutes(5);
    const removeFault = failMethod(phone.snapshotDirectory, 'renameFile');
    await phone.addCustomers('b');
    await phone.waitMinutes(5);
    return { phone, removeFault };
  }

  test('only the earlier file is on disk', async () => {
    const { phone } = await failSecondCopy();

    expect([...phone.snapshotDirectory.texts.keys()]).toEqual([
      expect.stringMatching(/^daily\.1\./),
    ]);
  });

  test('the failure is reported', async () => {
    const { phone } = await failSecondCopy();

    expect(phone.data.snapshots.isFailing()).toBe(true);
  });

  test('it is retried without another change', async () => {
    const { phone, removeFault } = await failSecondCopy();
    removeFault();

    await phone.waitMinutes(1);

    expect((await listCopiedIds(phone))[0]).toEqual(['a', 'b']);
  });

  test('a successful retry ends the report', async () => {
    const { phone, removeFault } = await failSecondCopy();
    removeFault();

    await phone.waitMinutes(1);

    expect(phone.data.snapshots.isFailing()).toBe(false);
  });
});

describe('rotation', () => {
  test('keeps the latest two snapshots and the last of each of three days', async () => {
    const phone = await startPhone();

    for (const ids of ['ab', 'cd', 'ef', 'ghi']) {
      phone.moveClock(1);
      for (const id of ids) {
        await phone.addCustomers(id);
        await phone.waitMinutes(5);
      }
    }

    expect((await listCopiedIds(phone)).map((ids) => ids.at(-1))).toEqual(['i', 'h', 'f', 'd']);
  });

  async function replaceLedger() {
    const phone = await startPhone('replaced');
    await phone.waitMinutes(5);
    await phone.restoreLedger(createLedgerWithIds('restored'));
    return phone;
  }

  test('keeps one copy of a replaced ledger, not two of the same version', async () => {
    expect(await listCopiedIds(await replaceLedger())).toEqual([['restored'], ['replaced']]);
  });

  test.each([
    [31, true],
    [32, false],
  ])('after %i days of use, keeping a replaced ledger is %s', async (dayCount, isKept) => {
    const phone = await replaceLedger();

    await phone.useForDays(dayCount);

    expect((await listCopiedIds(phone)).flat().includes('replaced')).toBe(isKept);
  });

  test('keeps a replaced ledger when the clock jumps a year ahead', async () => {
    const phone = await replaceLedger();

    phone.moveClock(365);
    await phone.useForDays(4);

    expect(await listCopiedIds(phone)).toContainEqual(['replaced']);
  });

  test('never removes a format 1 snapshot that was promised until delete-all', async () => {
    const phone = await startPhone();
    phone.snapshotDirectory.texts.set('kept-1799000000000.json', BACKUP_V1_TEXT);

    await phone.useForDays(40);

    expect(await listCopiedIds(phone)).toContainEqual(['c1', 'c2']);
  });
});

import { putRecord } from '../../src/domain/ledger/changes';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { BACKUP_V1_TEXT, readBackup, writeBackup } from '../support/backups';
import {
  createLedgerWithIds,
  failMethod,
  listCustomerIds,
  Phone,
  startPhone,
} from '../support/Phone';
import { createDebt, createOrder } from '../support/records';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function listOfferedIds(phone) {
  return listCustomerIds((await phone.findRecoveryCandidate()).ledger);
}

async function listRestorableIds(phone) {
  return (await phone.loadLocalLedgers()).map(listCustomerIds);
}

/** The customers a, b and c are on pages 0, 1 and 2, and in no snapshot yet. */
async function startWithThreePages() {
  const phone = await startPhone();
  await phone.addCustomerOnFullPage('a');
  await phone.addCustomerOnFullPage('b');
  await phone.addCustomers('c');
  return phone;
}

describe('an emptied store', () => {
  async function clearCopiedStore() {
    const phone = await startPhone('a');
    await phone.waitMinutes(5);
    phone.clearStore();
    return phone;
  }

  test('is a recovery state after one failed listing', async () => {
    const phone = await clearCopiedStore();
    jest.spyOn(phone.snapshotDirectory, 'listFileNames').mockRejectedValueOnce(new Error('EIO'));

    expect(await phone.startApp()).toBe('emptied');
  });

  test('does not open as a new ledger while the listing keeps failing', async () => {
    const phone = await clearCopiedStore();
    failMethod(phone.snapshotDirectory, 'listFileNames');

    expect(await phone.startApp()).toBe('unreadable');
  });

  test('keeps the declined snapshot through 30 days of a new ledger', async () => {
    const phone = await clearCopiedStore();
    await phone.startApp();
    await phone.restoreLedger(EMPTY_LEDGER);
    await phone.startApp();

    await phone.useForDays(30);

    expect(await listRestorableIds(phone)).toContainEqual(['a']);
  });
});

describe('a store that lost its last page', () => {
  async function deleteCopiedPage() {
    const phone = await startWithThreePages();
    await phone.waitMinutes(5);
    phone.deleteLastPage();
    return phone;
  }

  test('is behind its snapshot', async () => {
    expect(await (await deleteCopiedPage()).startApp()).toBe('behind');
  });

  test('is still behind after a restore that failed', async () => {
    const phone = await deleteCopiedPage();
    await phone.startApp();
    const removeFault = failMethod(phone.backend, 'setItem');
    await expect(phone.restoreLedger(createLedgerWithIds('x'))).rejects.toThrow('Injected failure');
    removeFault();

    expect(await phone.startApp()).toBe('behind');
  });

  test('is still offered as its snapshot after a restore that failed', async () => {
    const phone = await deleteCopiedPage();
    await phone.startApp();
    const removeFault = failMethod(phone.backend, 'setItem');
    await expect(phone.restoreLedger(createLedgerWithIds('x'))).rejects.toThrow('Injected failure');
    removeFault();

    await phone.startApp();

    expect(await listOfferedIds(phone)).toEqual(['a', 'b', 'c']);
  });

  test('opens normally once the owner has chosen to continue with it', async () => {
    const phone = await deleteCopiedPage();
    await phone.startApp();

    await phone.restoreLedger(phone.data.session.getLedger());

    expect(await phone.startApp()).toBeNull();
    expect(phone.getCustomerIds()).toEqual(['a', 'b']);
  });

  test('does not rotate the snapshot away when a failed listing hid the loss', async () => {
    const phone = await deleteCopiedPage();
    const removeFault = failMethod(phone.snapshotDirectory, 'listFileNames');
    await phone.startApp();
    removeFault();

    await phone.useForDays(30);

    expect(await listRestorableIds(phone)).toContainEqual(['a', 'b', 'c']);
  });
});

describe('a store with a damaged page', () => {
  test('is offered as its snapshot with the commits that followed', async () => {
    const phone = await startWithThreePages();
    await phone.waitMinutes(5);
    await phone.addCustomers('d');
    phone.damagePage(0);

    await phone.startApp();

    expect(await listOfferedIds(phone)).toEqual(['a', 'b', 'c', 'd']);
  });

  test('replays no commit past the damaged page', async () => {
    const phone = await startPhone();
    await phone.addCustomerOnFullPage('a');
    await phone.waitMinutes(5);
    await phone.addCustomerOnFullPage('b');
    await phone.addCustomers('c');
    phone.damagePage(1);

    await phone.startApp();

    expect(await listOfferedIds(phone)).toEqual(['a']);
  });

  test('is offered as its intact pages when there is no snapshot', async () => {
    const phone = await startWithThreePages();
    phone.damagePage(1);

    await phone.startApp();

    expect(await listOfferedIds(phone)).toEqual(['a', 'c']);
  });

  test('keeps its intact pages restorable after a recovery from another source', async () => {
    const phone = await startWithThreePages();
    phone.damagePage(1);
    await phone.startApp();

    await phone.restoreLedger(createLedgerWithIds('x'));
    await phone.startApp();

    expect(await listRestorableIds(phone)).toEqual([['x'], ['a', 'c']]);
  });

  test('is offered as a ledger whose backup restores', async () => {
    const phone = await startWithThreePages();
    await phone.commitChanges([
      putRecord('debtEntries', createDebt({ customerId: 'b' })),
      putRecord('orders', createOrder({ code: 'DH0007' })),
    ]);
    phone.damagePage(1);
    await phone.startApp();

    const { ledger } = await phone.findRecoveryCandidate();

    expect(readBackup(writeBackup(ledger))).toEqual(ledger);
  });
});

test('a store that could not be read at recovery is restorable whole once it can', async () => {
  const phone = await startWithThreePages();
  const removeFault = failMethod(phone.backend, 'multiGet');
  await phone.startApp();
  removeFault();

  await phone.restoreLedger(EMPTY_LEDGER);

  expect(await listRestorableIds(phone)).toEqual([['a', 'b', 'c']]);
});

describe('after the store is lost, recovery offers', () => {
  async function listIdsOfferedAfterLoss(phone) {
    phone.clearStore();
    await phone.startApp();
    return listOfferedIds(phone);
  }

  test('the restored ledger, not the one that it replaced', async () => {
    const phone = await startPhone('replaced');
    await phone.waitMinutes(5);

    await phone.restoreLedger(createLedgerWithIds('restored'));

    expect(await listIdsOfferedAfterLoss(phone)).toEqual(['restored']);
  });

  test.each([-400, 400])('the latest copy after the clock moved by %i days', async (dayCount) => {
    const phone = await startPhone('a');
    await phone.waitMinutes(5);

    phone.moveClock(dayCount);
    await phone.addCustomers('b');
    await phone.waitMinutes(5);
    phone.moveClock(-dayCount);

    expect(await listIdsOfferedAfterLoss(phone)).toEqual(['a', 'b']);
  });

  test('the previous copy when the latest is damaged', async () => {
    const phone = await startPhone('a');
    await phone.waitMinutes(5);
    await phone.addCustomers('b');
    await phone.waitMinutes(5);

    const { texts } = phone.snapshotDirectory;
    texts.set([...texts.keys()].at(-1), '');

    expect(await listIdsOfferedAfterLoss(phone)).toEqual(['a']);
  });
});

describe('format 1 snapshots', () => {
  test.each(['daily', 'beforeRestore', 'kept'])('of the kind %s restore whole', async (kind) => {
    const phone = new Phone();
    phone.snapshotDirectory.texts.set(`${kind}-1799000000000.json`, BACKUP_V1_TEXT);
    await phone.startApp();

    await phone.restoreLedger((await phone.findRecoveryCandidate()).ledger);
    await phone.startApp();

    expect(phone.data.session.getLedger()).toStrictEqual(readBackup(BACKUP_V1_TEXT));
  });

  test.each([
    ['one from before a restore', 'beforeRestore-1799000000001.json'],
    ['one from a clock that was ahead', 'daily-4000000000000.json'],
  ])('offer the latest daily one, not %s', async (_name, otherFileName) => {
    const phone = new Phone();
    phone.snapshotDirectory.texts.set('daily-1799000000000.json', BACKUP_V1_TEXT);
    phone.snapshotDirectory.texts.set(otherFileName, writeBackup(createLedgerWithIds('other')));

    await phone.startApp();

    expect(await listOfferedIds(phone)).toEqual(['c1', 'c2']);
  });
});

import { readBackup } from '../support/backups';
import {
  createLedgerWithIds,
  failMethod,
  listCustomerIds,
  Phone,
  startPhone,
} from '../support/Phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startWithDirectory() {
  const phone = await startPhone('a');
  await phone.data.directoryBackups.pickDirectory();
  return phone;
}

function listBackedUpIds({ backupDirectory }) {
  return [...backupDirectory.texts.values()].map((text) => listCustomerIds(readBackup(text)));
}

function getProblem({ data }) {
  return data.deviceState.getValue('backupDirectory').problem;
}

test('picking a directory writes a dated backup at once', async () => {
  const { backupDirectory } = await startWithDirectory();

  expect([...backupDirectory.texts.keys()]).toEqual(['so-tiem-sao-luu-2027-01-10-10h00.json']);
});

test('a small ledger reaches the directory in one write', async () => {
  const phone = await startPhone('a');
  const appendText = jest.fn();
  phone.backupDirectory.createFile = () => ({ uri: 'backup.json', appendText });

  await phone.data.directoryBackups.pickDirectory();

  expect(appendText).toHaveBeenCalledTimes(1);
});

test('a cancelled picker sets no directory', async () => {
  const phone = await startPhone('a');
  phone.backupDirectory.pickDirectory = async () => null;

  await phone.data.directoryBackups.pickDirectory();

  expect(phone.data.deviceState.getValue('backupDirectory')).toBeUndefined();
});

test("after a restart, a change replaces the day's backup within five minutes", async () => {
  const phone = await startWithDirectory();
  await phone.startApp();
  await phone.waitMinutes(1);

  await phone.addCustomers('b');
  await phone.waitMinutes(5);

  expect(listBackedUpIds(phone)).toEqual([['a', 'b']]);
});

test('the backups of the latest seven days are kept', async () => {
  const phone = await startWithDirectory();

  await phone.useForDays(9);

  expect([...phone.backupDirectory.texts.keys()].map((name) => name.slice(24, 26)).join()).toBe(
    '13,14,15,16,17,18,19',
  );
});

test("a restored ledger does not replace the same day's backup of the former one", async () => {
  const phone = await startWithDirectory();

  await phone.restoreLedger(createLedgerWithIds('b'));
  await phone.waitMinutes(5);

  expect(listBackedUpIds(phone)).toEqual([['a'], ['b']]);
});

test('a new installation never removes the backups of the old one', async () => {
  const phone = new Phone();
  phone.backupDirectory = (await startWithDirectory()).backupDirectory;
  await phone.startApp();
  await phone.data.directoryBackups.pickDirectory();

  await phone.useForDays(9);

  expect(listBackedUpIds(phone)[0]).toEqual(['a']);
});

test('delete-all leaves the files in the directory', async () => {
  const phone = await startWithDirectory();

  await phone.deleteAll();

  expect(listBackedUpIds(phone)).toEqual([['a']]);
});

test('no backup is written after delete-all', async () => {
  const phone = await startWithDirectory();
  await phone.deleteAll();

  await phone.useForDays(1);

  expect(listBackedUpIds(phone)).toEqual([['a']]);
});

test('a revoked directory is reported at the next start, without a change', async () => {
  const phone = await startWithDirectory();
  phone.backupDirectory.isRevoked = true;

  await phone.startApp();
  await phone.waitMinutes(1);

  expect(getProblem(phone)).toBe('inaccessible');
});

test('a partial file that could not be removed is removed by the next backup', async () => {
  const phone = await startWithDirectory();
  phone.backupDirectory.isFull = true;
  const removeFault = failMethod(phone.backupDirectory, 'removeFile');
  await phone.addCustomers('b');
  await phone.waitMinutes(1);
  removeFault();
  phone.backupDirectory.isFull = false;

  await phone.startApp();
  await phone.waitMinutes(1);

  expect(listBackedUpIds(phone)).toEqual([['a', 'b']]);
});

describe('a full directory', () => {
  async function fillDirectory() {
    const phone = await startWithDirectory();
    phone.backupDirectory.isFull = true;
    await phone.addCustomers('b');
    await phone.waitMinutes(5);
    return phone;
  }

  test('is reported', async () => {
    expect(getProblem(await fillDirectory())).toBe('writeFailed');
  });

  test('keeps only the earlier backup', async () => {
    expect(listBackedUpIds(await fillDirectory())).toEqual([['a']]);
  });

  test('is no longer reported once it has free space', async () => {
    const phone = await fillDirectory();

    phone.backupDirectory.isFull = false;
    await phone.waitMinutes(1);

    expect(getProblem(phone)).toBeUndefined();
  });
});

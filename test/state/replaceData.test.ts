import { createLedgerWithIds, failMethod, listCustomerIds, startPhone } from '../support/Phone';
import { createLedger } from '../support/records';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a restore', () => {
  test('of a wrong file, done twice, leaves the original data restorable', async () => {
    const phone = await startPhone('a');
    await phone.waitMinutes(1);
    await phone.addCustomers('b', 'c');

    await phone.restoreLedger(createLedgerWithIds('wrong1'));
    await phone.restoreLedger(createLedgerWithIds('wrong2'));

    expect((await phone.loadLocalLedgers()).map(listCustomerIds)).toContainEqual(['a', 'b', 'c']);
  });

  test('is refused when the current data cannot be copied first', async () => {
    const phone = await startPhone('a');
    failMethod(phone.snapshotDirectory, 'appendToFile');

    await expect(phone.restoreLedger(createLedgerWithIds('b'))).rejects.toThrow('Injected failure');

    expect(phone.getCustomerIds()).toEqual(['a']);
  });

  test('is refused when the restored data cannot be copied first', async () => {
    const phone = await startPhone('a');
    const { snapshotDirectory } = phone;
    const appendToFile = snapshotDirectory.appendToFile.bind(snapshotDirectory);
    snapshotDirectory.appendToFile = (fileName, text) => {
      if (text.includes('"restored"')) throw new Error('ENOSPC');
      appendToFile(fileName, text);
    };

    await expect(phone.restoreLedger(createLedgerWithIds('restored'))).rejects.toThrow('ENOSPC');

    expect(phone.getCustomerIds()).toEqual(['a']);
  });

  test('that takes the last free space is still what recovery offers', async () => {
    const phone = await startPhone('replaced');
    await phone.waitMinutes(5);
    phone.data.session.subscribe(() => failMethod(phone.snapshotDirectory, 'appendToFile'));
    await phone.restoreLedger(createLedgerWithIds('restored'));

    phone.clearStore();
    await phone.startApp();

    expect(listCustomerIds((await phone.findRecoveryCandidate()).ledger)).toEqual(['restored']);
  });

  test('into an empty ledger needs no free space for a copy', async () => {
    const phone = await startPhone();
    failMethod(phone.snapshotDirectory, 'appendToFile');

    await phone.restoreLedger(createLedgerWithIds('a'));

    expect(phone.getCustomerIds()).toEqual(['a']);
  });

  test('that fails leaves no file of the data that was not restored', async () => {
    const phone = await startPhone('a');
    failMethod(phone.backend, 'setItem');

    await expect(phone.restoreLedger(createLedgerWithIds('rejected'))).rejects.toThrow(
      'Injected failure',
    );

    expect([...phone.snapshotDirectory.texts.values()].join()).not.toContain('rejected');
  });

  test('that fails twice leaves one copy of the current data', async () => {
    const phone = await startPhone('a');
    failMethod(phone.backend, 'setItem');

    await expect(phone.restoreLedger(createLedgerWithIds('b'))).rejects.toThrow('Injected failure');
    await expect(phone.restoreLedger(createLedgerWithIds('b'))).rejects.toThrow('Injected failure');

    expect((await phone.loadLocalLedgers()).map(listCustomerIds)).toEqual([['a']]);
  });

  test('of an older backup does not lower nextOrderNumber', async () => {
    const phone = await startPhone();
    await phone.restoreLedger(createLedger({ settings: { nextOrderNumber: 50 } }));

    await phone.restoreLedger(createLedgerWithIds('a'));

    expect(phone.data.session.getLedger().settings.nextOrderNumber).toBe(50);
  });
});

describe('delete-all', () => {
  async function startUsedPhone() {
    const phone = await startPhone('secret');
    await phone.data.deviceState.setValue('paperDraft', ['secret']);
    await phone.waitMinutes(5);
    return phone;
  }

  function readDisk({ backend, snapshotDirectory, deviceStorage }) {
    const stores = [backend.rows, snapshotDirectory.texts, deviceStorage.values];
    return stores.flatMap((store) => [...store.values()]).join();
  }

  test('leaves no page, snapshot or draft', async () => {
    const phone = await startUsedPhone();

    await phone.deleteAll();
    await phone.waitMinutes(5);

    expect(readDisk(phone)).not.toContain('secret');
  });

  test('removes a damaged log', async () => {
    const phone = await startUsedPhone();
    phone.backend.rows.delete('head');
    await phone.startApp();
    await phone.restoreLedger(createLedgerWithIds('a'));

    await phone.deleteAll();

    expect(readDisk(phone)).not.toContain('secret');
  });

  test('clears the cache', async () => {
    const phone = await startUsedPhone();

    await phone.deleteAll();

    expect(phone.files.clearCache).toHaveBeenCalledTimes(1);
  });

  test('is followed by a normal start', async () => {
    const phone = await startUsedPhone();

    await phone.deleteAll();

    expect(await phone.startApp()).toBeNull();
  });

  test('that the end of the process interrupted is finished by the next start', async () => {
    const phone = await startUsedPhone();
    jest
      .spyOn(phone.data.directoryBackups, 'deselectDirectory')
      .mockRejectedValue(new Error('Ended'));
    await expect(phone.deleteAll()).rejects.toThrow('Ended');

    await phone.startApp();

    expect(readDisk(phone)).not.toContain('secret');
  });

  test('does not remove a later draft at the next start', async () => {
    const phone = await startUsedPhone();
    await phone.deleteAll();
    await phone.data.deviceState.setValue('paperDraft', ['Mai']);

    await phone.startApp();

    expect(phone.data.deviceState.getValue('paperDraft')).toEqual(['Mai']);
  });

  test('is not mistaken for a restore of an empty ledger, whose copies stay', async () => {
    const phone = await startUsedPhone();
    await phone.restoreLedger(createLedger());

    await phone.startApp();

    expect((await phone.loadLocalLedgers()).map(listCustomerIds)).toContainEqual(['secret']);
  });

  test('that is rejected after its write reached the disk leaves the ledger', async () => {
    const phone = await startUsedPhone();
    const setItem = phone.backend.setItem.bind(phone.backend);
    phone.backend.setItem = async (key, value) => {
      await setItem(key, value);
      if (value.includes('"generation":2')) throw new Error('SQLITE_IOERR');
    };
    await expect(phone.deleteAll()).rejects.toThrow('SQLITE_IOERR');

    await phone.startApp();

    expect(phone.getCustomerIds()).toEqual(['secret']);
  });

  test('erases no copy when the ledger cannot be emptied', async () => {
    const phone = await startUsedPhone();
    const diskBefore = readDisk(phone);
    failMethod(phone.backend, 'setItem');

    await expect(phone.deleteAll()).rejects.toThrow('Injected failure');

    expect(readDisk(phone)).toBe(diskBefore);
  });

  describe.each([
    ['old pages', 'backend', 'multiRemove'],
    ['snapshots', 'snapshotDirectory', 'removeFile'],
    ['drafts', 'deviceStorage', 'multiRemove'],
  ])('when %s cannot be removed', (_name, targetName, methodName) => {
    test('reports that it is incomplete', async () => {
      const phone = await startUsedPhone();
      failMethod(phone[targetName], methodName);

      expect(await phone.deleteAll()).toBe('incomplete');
    });

    test('is completed by a second attempt', async () => {
      const phone = await startUsedPhone();
      const removeFault = failMethod(phone[targetName], methodName);
      await phone.deleteAll();
      removeFault();

      await phone.deleteAll();

      expect(readDisk(phone)).not.toContain('secret');
    });
  });
});

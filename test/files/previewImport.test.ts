import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { assertRecordCount } from '../../src/domain/marketplace/importing/importLimits';
import { previewImport } from '../../src/screens/orders/import/previewImport';
import { TaskCancelledError } from '../../src/state/runInSlices';
import { getErrorMessage, matchMessage } from '../support/errors';
import { createShopeeRows, createWorkbook } from '../support/exports';
import { createContext } from '../support/records';

const session = { getLedger: () => EMPTY_LEDGER, createContext };

function createFile(cells = {}) {
  const bytes = createWorkbook(createShopeeRows(cells));
  return { name: 'a.xlsx', byteCount: bytes.length, readBytes: jest.fn(async () => bytes) };
}

function startPreview(files, onProgress = () => undefined, signal = { aborted: false }) {
  return previewImport(session, files, { onProgress, signal });
}

test('progress names each file and then the planning', async () => {
  const fileNumbers = new Set();

  await startPreview([createFile(), createFile()], ({ fileNumber }) => fileNumbers.add(fileNumber));

  expect([...fileNumbers]).toEqual([1, 2, null]);
});

test('a cancel during the first file leaves the second unread', async () => {
  const files = [createFile(), createFile()];
  const signal = { aborted: false };

  const preview = startPreview(files, ({ progress }) => (signal.aborted = progress > 0.3), signal);

  await expect(preview).rejects.toBeInstanceOf(TaskCancelledError);
  expect(files.map(({ readBytes }) => readBytes.mock.calls.length)).toEqual([1, 0]);
});

test('a file with a future date is refused by name', async () => {
  await expect(
    startPreview([createFile({ 'Thời gian hoàn thành đơn hàng': '2027-05-01' })]),
  ).rejects.toMatchObject({
    fileName: 'a.xlsx',
    reason: matchMessage('sau hôm nay'),
  });
});

test('51 files are refused', async () => {
  await expect(startPreview(Array(51).fill(createFile()))).rejects.toEqual(
    matchMessage('tối đa 50 tệp'),
  );
});

test('50,001 orders and payouts are refused', () => {
  expect(
    getErrorMessage(() => assertRecordCount([{ orders: Array(50_000) }, { payouts: Array(1) }])),
  ).toContain('hơn 50.000');
});

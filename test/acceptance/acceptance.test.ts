import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { createContactStandIn } from '../../dev/standIns/contacts';
import { countRecords } from '../../src/domain/ledger/records';
import { BACKUP_V1_TEXT, readBackup } from '../support/backups';
import {
  deleteAllData,
  enterManualRevenue,
  fillNewOrder,
  fillPaperRows,
  openDebtor,
} from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  findControl,
  pressControls,
  queryControl,
} from '../support/interactions';
import { createLedger, createOrder, createSale } from '../support/records';
import { renderApp } from '../support/renderApp';

afterEach(() => useColorScheme.mockReturnValue('light'));

test('acceptance 1: a fresh install shows the empty state and a total of 0 ₫', async () => {
  await renderApp();

  await expectText('Chưa có khách nợ');
  await expectLabelledAmount('Tổng tiền khách nợ: 0 ₫');
});

test('acceptance 2: a payment of 200.000 on a debt of 500.000 leaves 300.000', async () => {
  await openDebtor();

  await pressControls('Thu tiền', '2', '0', '0', '000', 'Thu 200.000 ₫');

  await expectLabelledAmount('Còn nợ: 300.000 ₫');
  expect(await findControl('−200.000 ₫')).toHaveTextContent(/Thu tiền.*Còn nợ 300.000 ₫/);
  expect(await findControl('+500.000 ₫')).toHaveTextContent(/Ghi nợ.*Còn nợ 500.000 ₫/);
});

test('acceptance 3: a denied contacts permission is explained and the fields stay editable', async () => {
  await renderApp({ contacts: createContactStandIn({ status: 'denied', canAskAgain: true }) });

  await pressControls('Thêm khách', 'Chọn từ danh bạ');
  await fillFields({ 'Tên khách': 'Mai', 'Số điện thoại': '0900000001' });

  await expectText(/chưa được phép xem danh bạ/);
  expect(screen.getByLabelText('Tên khách')).toHaveDisplayValue('Mai');
  expect(screen.getByLabelText('Số điện thoại')).toHaveDisplayValue('0900000001');
});

test('acceptance 4: a paper row without a name is highlighted and blocks the import', async () => {
  const { readStoredLedger } = await renderApp();
  await pressControls('Nhập từ sổ giấy');
  await fillPaperRows([
    ['Mai', '100000'],
    ['Bình', '200000'],
    ['Lan', '300000'],
    ['', '400000'],
  ]);

  await pressControls('Lưu tất cả');
  await expectText('Dòng 4: Chưa có tên khách');
  expect(countRecords((await readStoredLedger()).customers)).toBe(0);

  await pressControls('Xoá dòng 4', 'Lưu tất cả');
  await expectLabelledAmount('Tổng tiền khách nợ: 600.000 ₫');
});

test('acceptance 5: a new order shows goods 350.000, total 380.000 and COD 280.000', async () => {
  await renderApp();
  await fillNewOrder();

  await pressControls('Thêm một, món 1', 'Thêm món', 'Khách trả ship');
  await fillFields({
    'Đơn giá, món 2': '50.000',
    'Giảm giá': '0',
    'Phí ship': '30.000',
    'Khách trả trước': '100.000',
  });

  await expectLabelledAmount('Tiền hàng: 350.000 ₫');
  await expectLabelledAmount('Tổng cộng: 380.000 ₫');
  await expectLabelledAmount('Thu hộ (COD): 280.000 ₫');
});

test('acceptance 6: a completed order offers only "back to shipping"', async () => {
  await renderApp({ ledger: createLedger({ orders: [createOrder({ status: 'completed' })] }) });

  await pressControls('Đơn hàng', 'DH0001');

  const actions = [
    'Về Đang giao',
    'Khôi phục đơn',
    'Chờ xử lý',
    'Huỷ đơn',
    'Giao hàng',
    'Hoàn thành',
  ];
  expect(actions.filter(queryControl)).toEqual(['Về Đang giao']);
});

test('acceptance 7: searching "mai" lists only the order of Nguyễn Thị Mai', async () => {
  await renderApp({
    ledger: createLedger({
      orders: [createOrder(), createOrder({ code: 'DH0002', customerName: 'Trần Văn Bình' })],
    }),
  });
  await pressControls('Đơn hàng');

  await fillFields({ 'Tìm khách, số điện thoại, sản phẩm': 'mai' });

  expect(['Nguyễn Thị Mai', 'Trần Văn Bình'].filter(queryControl)).toEqual(['Nguyễn Thị Mai']);
});

test('acceptance 8: 120.000.000 ₫ of completed orders in 2026 is exempt, with an explanation', async () => {
  const orders = [
    createSale(70_000_000, '2026-03-01T03:00:00.000Z'),
    createSale(50_000_000, '2026-09-01T03:00:00.000Z', { code: 'DH0002' }),
  ];
  await renderApp({ ledger: createLedger({ orders }) });

  await pressControls('Thuế', /^Năm:/, 'Năm 2026', 'Từ đơn hàng', 'Cách tính');

  await expectLabelledAmount('2 đơn hoàn thành: 120.000.000 ₫');
  await expectLabelledAmount('Thuế GTGT: 0 ₫');
  await expectLabelledAmount('Thuế TNCN: 0 ₫');
  await expectLabelledAmount(/không vượt ngưỡng.*120.000.000 ≤ 1.000.000.000/);
});

test('acceptance 9: manual revenue above the threshold follows the formulas, step by step', async () => {
  await renderApp();

  await enterManualRevenue('1.200.000.000');
  await pressControls('Cách tính');

  await expectLabelledAmount('Thuế GTGT: 12.000.000 ₫');
  await expectLabelledAmount('Thuế TNCN: 1.000.000 ₫');
  expect(
    screen.getAllByLabelText(/ = /).map(({ props }) => props['aria-label'].replace('\u00a0₫', '')),
  ).toEqual([
    'Thuế GTGT: 1.200.000.000 × 1% = 12.000.000',
    'Phần vượt ngưỡng: 1.200.000.000 − 1.000.000.000 = 200.000.000',
    'Thuế TNCN: 200.000.000 × 0,5% = 1.000.000',
    'Giảm 30% thuế TNCN: 1.000.000 × 30% = 300.000',
    'Tổng thuế: 12.000.000 + 1.000.000 − 300.000 = 12.700.000',
  ]);
});

test('acceptance 10: every tab works without a network, and none tries to use one', async () => {
  const useNetwork = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  Object.assign(globalThis, {
    fetch: useNetwork,
    XMLHttpRequest: useNetwork,
    WebSocket: useNetwork,
  });
  const { readStoredLedger } = await openDebtor();

  await pressControls('Thu tiền', /^Trả hết/, 'Thu 500.000 ₫', 'Quay lại');
  await fillNewOrder();
  await pressControls('Lưu đơn', 'Quay lại', 'Thuế', 'Lưu ước tính', 'Cài đặt', /^Sao lưu ra tệp/);

  await expectText(/Đã tạo tệp sao lưu/);
  expect(await readStoredLedger()).toMatchObject({
    orders: { size: 1 },
    taxEstimates: { size: 1 },
  });
  expect(useNetwork).not.toHaveBeenCalled();
});

test('acceptance 11: the theme "system" follows the dark mode of the device', async () => {
  useColorScheme.mockReturnValue('dark');

  const { systemUi } = await renderApp();

  expect(screen.getByText('Chưa có khách nợ')).toHaveStyle({ color: '#ECEDEE' });
  expect(systemUi.applyTheme.mock.calls).toEqual([['system', '#151718']]);
});

test('acceptance 12: all data returns after backup, delete all and restore', async () => {
  const ledger = readBackup(BACKUP_V1_TEXT);
  const { getSharedFile, setPickedFile, readStoredLedger } = await renderApp({ ledger });
  await pressControls('Cài đặt', /^Sao lưu ra tệp/);
  await expectText(/Đã tạo tệp sao lưu/);
  setPickedFile(getSharedFile().bytes);
  await deleteAllData();
  expect(countRecords((await readStoredLedger()).customers)).toBe(0);

  await pressControls('Khôi phục từ tệp', 'Khôi phục');

  await expectText('Đã khôi phục dữ liệu');
  expect(await readStoredLedger()).toEqual({
    ...ledger,
    settings: { ...ledger.settings, lastBackupAt: expect.any(String) },
  });
});

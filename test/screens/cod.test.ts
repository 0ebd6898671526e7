import { screen } from '@testing-library/react-native';

import { listCodReceipts } from '../../src/domain/couriers/codReceipts';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  pressControls,
  pressTwice,
} from '../support/interactions';
import { openOrderList } from '../support/orderFlows';
import { createParcel, PARCELS } from '../support/parcels';

async function openCod(orders = PARCELS) {
  const app = await openOrderList(orders);
  await pressControls(/Tiền COD/);
  return app;
}

async function pasteStatement(text) {
  await pressControls('Dò theo bảng kê của GHTK', 'Dán bảng kê');
  await fillFields({ 'Nội dung bảng kê': text });
  await pressControls('Dò các đơn');
}

async function receiveAll(amountText) {
  const app = await openCod();
  await pressControls('Chọn tất cả');
  await fillFields({ 'Thực nhận': amountText });
  await pressControls('Đã nhận tiền COD');
  return app;
}

describe('Tiền COD', () => {
  test('explains itself when no courier holds money', async () => {
    await openCod([createParcel(1, 460_000, { courier: undefined })]);

    await expectText('Không có COD đang chờ');
  });

  test("shows the shop's share of the fees before saving", async () => {
    await openCod();

    await pressControls('Chọn tất cả');
    await fillFields({ 'Thực nhận': '989k' });

    await expectLabelledAmount('Phí shop chịu, ghi vào sổ chi: 6.000 ₫');
  });

  test('asks for the amount that arrived', async () => {
    await receiveAll('');

    await expectText('Nhập số tiền đã về tài khoản');
  });

  test('asks before a missing digit becomes a fee', async () => {
    await receiveAll('98.900');

    await expectText(/896\.100\s₫ sẽ được ghi vào sổ chi/);
  });

  test('saves one receipt on a double tap', async () => {
    const { readStoredLedger } = await openCod();
    await pressControls('Chọn tất cả');
    await fillFields({ 'Thực nhận': '989.000' });

    await pressTwice('Đã nhận tiền COD');

    await expectText('Không có COD đang chờ');
    expect(listCodReceipts(await readStoredLedger())).toMatchObject([{ amount: 989_000 }]);
  });

  test('undoes a receipt', async () => {
    await receiveAll('989.000');

    await pressControls('Hoàn tác');

    await expectLabelledAmount('Đã giao, chưa nhận tiền: 1.055.000 ₫');
  });

  test('deletes a receipt', async () => {
    await receiveAll('989.000');

    await pressControls('Các lần nhận tiền', '989.000 ₫', 'Tuỳ chọn khác', 'Xoá lần nhận này');
    await pressControls('Xoá lần nhận', 'Quay lại');

    await expectLabelledAmount('Đã giao, chưa nhận tiền: 1.055.000 ₫');
  });

  test('corrects the amount of a receipt', async () => {
    await receiveAll('989.000');

    await pressControls('Các lần nhận tiền', '989.000 ₫', 'Tuỳ chọn khác', 'Sửa số tiền thực nhận');
    await fillFields({ 'Thực nhận': '985.000' });
    await pressControls('Lưu');

    await expectLabelledAmount('Phí shop chịu, ghi vào sổ chi: 10.000 ₫');
  });
});

describe('a statement', () => {
  test('ticks only the orders whose amount it states', async () => {
    await openCod();

    await pasteStatement('S100200301 460.000\nS100200302 0 22.000');

    await expectLabelledAmount('COD của 1 đơn: 460.000 ₫');
    expect(screen.getByRole('checkbox', { name: /Chưa thấy tiền COD/ })).not.toBeChecked();
  });

  test('lists a row that matches no order', async () => {
    await openCod();

    await pasteStatement('S100200301 460.000\nS999999999 90.000');
    await pressControls('Xem');

    await expectText('Dòng 2: S999999999 · 90.000');
  });

  test('offers an order that is still shipping', async () => {
    await openCod([createParcel(1, 460_000, { status: 'shipping' })]);

    await pasteStatement('DH0001 460.000');

    await expectText('Khớp, sẽ hoàn thành');
  });

  test('is read from a file', async () => {
    const { setPickedFile } = await openCod();
    setPickedFile('Mã vận đơn,Tiền COD\nS100200301,460000\nS100200303,215000\n');

    await pressControls('Dò theo bảng kê của GHTK', 'Chọn tệp bảng kê');

    await expectLabelledAmount('COD của 2 đơn: 675.000 ₫');
  });
});

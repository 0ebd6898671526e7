import { receiveCod } from '../../src/domain/couriers/codReceipts';
import { listRecords } from '../../src/domain/ledger/records';
import { fillNewOrder, recordSale } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  pressControls,
} from '../support/interactions';
import { openOrder } from '../support/orderFlows';
import { createParcelLedger } from '../support/parcels';
import { createOrderItem, runCommand } from '../support/records';
import { renderApp } from '../support/renderApp';

async function readRecords({ readStoredLedger }, collection) {
  return listRecords((await readStoredLedger())[collection]);
}

describe('an order with amounts below 1.000 ₫', () => {
  test('can be saved in thousands, without changing its other amounts', async () => {
    const app = await renderApp();
    await fillNewOrder();
    await fillFields({ 'Phí ship': '30', 'Giảm giá': '10' });

    await pressControls('Lưu đơn', 'Lưu là 10.000 ₫, 30.000 ₫');

    expect(await readRecords(app, 'orders')).toMatchObject([
      { items: [{ unitPrice: 150_000 }], discount: 10_000, shippingFee: 30_000 },
    ]);
  });

  test('can be saved as typed', async () => {
    await renderApp();
    await fillNewOrder();
    await fillFields({ 'Đơn giá, món 1': '500', 'Số lượng, món 1': '200' });

    await pressControls('Lưu đơn', 'Đúng 500 ₫, lưu luôn');

    await expectLabelledAmount('Thu hộ (COD): 100.000 ₫');
  });

  test('passes the corrected shipping fee to the next order', async () => {
    await renderApp();
    await fillNewOrder();
    await fillFields({ 'Phí ship': '30' });

    await pressControls('Lưu và thêm đơn', 'Lưu là 30.000 ₫');

    await expectLabelledAmount('Tổng cộng: 30.000 ₫');
  });

  test('is not questioned again by an edit', async () => {
    await openOrder({ items: [createOrderItem({ unitPrice: 500 })] });
    await pressControls('Tuỳ chọn khác', 'Sửa đơn');
    await fillFields({ 'Ghi chú': 'Giao buổi sáng' });

    await pressControls('Lưu đơn');

    await expectText('Đã lưu đơn DH0001');
  });
});

test('a return fee below 1.000 ₫ can be saved in thousands', async () => {
  const app = await openOrder({ status: 'shipping' });
  await pressControls('Huỷ đơn');
  await fillFields({ 'Phí hoàn': '15' });

  await pressControls('Xác nhận huỷ', 'Lưu là 15.000 ₫');

  expect(await readRecords(app, 'orders')).toMatchObject([{ returnFee: 15_000 }]);
});

test('a corrected COD receipt below 1.000 ₫ can be saved in thousands', async () => {
  const receipt = { courier: 'GHTK', orderIds: ['order1'], amount: 440_000 };
  await renderApp({ ledger: runCommand(createParcelLedger(), receiveCod, receipt) });
  await pressControls('Đơn hàng', /DH0001/, 'Xem lần nhận', 'Tuỳ chọn khác', /^Sửa số tiền/);
  await fillFields({ 'Thực nhận': '435' });

  await pressControls('Lưu', 'Lưu là 435.000 ₫');

  await expectLabelledAmount('Thực nhận từ GHTK: 435.000 ₫');
});

test('a counter sale below 1.000 ₫ can be saved in thousands', async () => {
  const app = await renderApp();
  await pressControls('Thuế');

  await recordSale(850);
  await pressControls('Lưu là 850.000 ₫');

  expect(await readRecords(app, 'cashEntries')).toMatchObject([{ amount: 850_000 }]);
});

test('an expense that is saved in thousands is reported with that amount', async () => {
  await renderApp();

  await pressControls('Thuế', 'Sổ thu chi', 'Ghi chi', '3', '5', 'Lưu 35 ₫', 'Lưu là 35.000 ₫');

  await expectText(/^Đã ghi chi 35\.000\s₫/);
});

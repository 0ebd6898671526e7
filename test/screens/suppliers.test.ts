import { restartApp } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  findControl,
  pickDate,
  pressControls,
  pressTwice,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createSupplierLedger } from '../support/supplierRecords';

async function openSupplier() {
  const app = await renderApp({ ledger: createSupplierLedger() });
  await pressControls('Nợ mối hàng', /Vựa gạo Cô Sáu/);
  return app;
}

test('a supplier is added from an empty book, with an opening balance', async () => {
  await renderApp();
  await pressControls('Nợ mối hàng', 'Thêm mối hàng');
  await fillFields({ 'Tên mối hàng': 'Lò bánh mì', 'Nợ cũ': '1tr2' });

  await pressControls('Lưu mối hàng');

  await expectLabelledAmount('Tiệm còn nợ: 1.200.000 ₫');
});

test('a second supplier of the same name needs a confirmation', async () => {
  await renderApp({ ledger: createSupplierLedger() });
  await pressControls('Nợ mối hàng', 'Thêm mối hàng');
  await fillFields({ 'Tên mối hàng': 'vua gao co sau' });

  await pressControls('Lưu mối hàng');

  await expectText('Mối hàng đã có trong sổ?');
});

test('a purchase saved with a double tap is there once after a restart', async () => {
  const app = await openSupplier();
  await pressControls('Nhập thiếu', '7', '000');
  await pressTwice('Nhập thiếu 7.000 ₫');
  await expectText('Đã ghi nhập thiếu 7.000 ₫');

  await restartApp(app);
  await pressControls('Nợ mối hàng');

  await expectLabelledAmount('Tổng tiền tiệm nợ: 507.000 ₫');
});

test('an overpayment is confirmed in the shop’s own words', async () => {
  await openSupplier();

  await pressControls('Trả tiền', '6', '0', '0', '000', 'Trả 600.000 ₫', 'Vẫn trả');

  expect(await findControl('−600.000 ₫')).toHaveTextContent(/Tiệm trả dư 100.000 ₫/);
});

test('an edit changes the balance', async () => {
  await openSupplier();

  await pressControls('+500.000 ₫', 'Sửa', '4', '000', 'Lưu 4.000 ₫', 'Lưu thay đổi');

  await expectLabelledAmount('Tiệm còn nợ: 4.000 ₫');
});

test('deleting an entry changes the balance', async () => {
  await openSupplier();

  await pressControls('+500.000 ₫', 'Xoá', 'Xoá khoản');

  await expectLabelledAmount('Tiệm còn nợ: 0 ₫');
});

test('undo restores a deleted entry', async () => {
  await openSupplier();
  await pressControls('+500.000 ₫', 'Xoá', 'Xoá khoản');

  await pressControls('Hoàn tác');

  await expectLabelledAmount('Tiệm còn nợ: 500.000 ₫');
});

test('a due day is shown once it is picked', async () => {
  await openSupplier();
  await pressControls('Tuỳ chọn khác', 'Hẹn trả');

  await pickDate('20/01/2027');

  await expectText('Hẹn 20/01/2027');
});

test('deleting a supplier says what is owed and what leaves the cash book', async () => {
  await openSupplier();

  await pressControls('Tuỳ chọn khác', 'Xoá mối hàng');

  await expectText(/Tiệm nợ 500.000 ₫.*500.000 ₫ tiền nhập hàng cũng bị bỏ khỏi sổ thu chi/);
});

test('deleting the only supplier empties the list', async () => {
  await openSupplier();

  await pressControls('Tuỳ chọn khác', 'Xoá mối hàng', 'Xoá mối hàng');

  await expectText('Chưa có mối hàng');
});

test('undo restores a deleted supplier', async () => {
  await openSupplier();
  await pressControls('Tuỳ chọn khác', 'Xoá mối hàng', 'Xoá mối hàng');

  await pressControls('Hoàn tác');

  await expectLabelledAmount('Tổng tiền tiệm nợ: 500.000 ₫');
});

test('a voucher is stored with the purchase', async () => {
  await openSupplier();
  await pressControls('Nhập thiếu', '7', '000', 'Có chứng từ', 'Nhập thiếu 7.000 ₫');

  expect(await findControl('+7.000 ₫')).toHaveTextContent(/Có chứng từ/);
});

test('a purchase in the cash book leads to its supplier', async () => {
  await renderApp({ ledger: createSupplierLedger() });

  await pressControls('Thuế', /Sổ thu chi/, /Nhập thiếu của Vựa gạo/, /Nhập thiếu của Vựa gạo/);

  await expectLabelledAmount('Tiệm còn nợ: 500.000 ₫');
});

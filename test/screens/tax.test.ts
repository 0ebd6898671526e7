import { screen } from '@testing-library/react-native';

import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { addExpense, recordQuarters, typeRevenue } from '../support/cashRecords';
import { deleteAllData, enterManualRevenue, recordSale, restartApp } from '../support/flows';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  deferNextWrite,
  pressControls,
  queryControl,
} from '../support/interactions';
import { createLedger, createSale } from '../support/records';
import { renderApp } from '../support/renderApp';
import { IN_2026, openTax, TAX_LEDGER } from '../support/taxFlows';

const VAT_SWITCH = 'Giảm 20% thuế GTGT';

describe('quarters of 400, 240, 240 and 420 million give 14.050.000 ₫ after a restart', () => {
  test('when typed', async () => {
    const app = await openTax(EMPTY_LEDGER);
    await pressControls('Tự nhập');
    for (const [index, millions] of [400, 240, 240, 420].entries()) {
      await pressControls(`Quý ${index + 1}`);
      await fillFields({ 'Doanh thu': `${millions}.000.000` });
    }

    await restartApp(app);
    await pressControls('Thuế');

    await expectLabelledAmount('Thuế ước tính: 14.050.000 ₫');
  });

  test('when recorded in the cash book', async () => {
    const app = await openTax(EMPTY_LEDGER);
    for (const [index, millions] of [400, 240, 240, 420].entries()) {
      await recordSale(millions * 1_000_000, 'Cả tháng', /^Tháng:/, `Tháng ${index * 3 + 1}/2026`);
    }

    await restartApp(app);
    await pressControls('Thuế');

    await expectLabelledAmount('Thuế ước tính: 14.050.000 ₫');
  }, 90_000);
});

test.each([
  ['2027-01-31T03:00:00.000Z', 'Năm: Năm 2026'],
  ['2027-02-01T03:00:00.000Z', 'Năm: Năm 2027'],
])('at %s the tab opens on "%s"', async (now, expected) => {
  await openTax(EMPTY_LEDGER, { now });

  expect(queryControl(expected)).not.toBeNull();
});

test.each([
  ['no revenue', [], '2027-01-10', /^Chưa ghi doanh thu nào cho năm 2026/],
  [
    'an ended year',
    [120],
    '2027-01-10',
    /tính từ tiền bán tại quầy\. Không quá 1 tỷ nên không phải nộp/,
  ],
  ['a running year', [90], '2026-03-31', /chưa vượt ngưỡng 1 tỷ\. Dự báo cả năm: 365\.000\.000/],
  ['a high forecast', [270], '2026-03-31', /dự báo cả năm là 1\.095\.000\.000 ₫, trên 1 tỷ/],
])('the tab says what is known about %s', async (_name, millions, day, expected) => {
  await openTax(recordQuarters(EMPTY_LEDGER, millions), { now: `${day}T03:00:00.000Z` });

  await expectText(expected);
});

test('the tab moves to the year of a sale that it records', async () => {
  await openTax(EMPTY_LEDGER);

  await recordSale(7_000);

  await expectLabelledAmount('Doanh thu khác: 7.000 ₫');
});

test('without revenue, the tab states no distance to the threshold', async () => {
  await openTax(EMPTY_LEDGER);

  expect(screen.queryByText(/nữa mới tới ngưỡng/)).toBeNull();
});

test("withheld tax of a running year is not presented as the year's settlement", async () => {
  const orders = [createSale(200_000_000, IN_2026, { channel: 'shopee' })];
  await openTax(createLedger({ orders }), { now: '2026-06-01T03:00:00.000Z' });

  await pressControls('Kê khai');

  await expectText(/^Mới tính trên doanh thu đã có/);
});

test('credit sales count once the owner says that her counter totals leave them out', async () => {
  await openTax();

  await pressControls('Chưa gồm');

  await expectLabelledAmount('Thuế GTGT: 12.005.000 ₫');
});

test('counted credit sales have their own line', async () => {
  await openTax();

  await pressControls('Chưa gồm');

  await expectLabelledAmount('Bán thiếu trong sổ nợ: 500.000 ₫');
});

test('credit sales inside the counter totals are not added', async () => {
  await openTax();

  await pressControls('Đã gồm rồi');

  await expectText(/đã nằm trong tiền bán tại quầy/);
  await expectLabelledAmount('Thuế GTGT: 12.000.000 ₫');
});

test('a revenue line leads to its records', async () => {
  await openTax();

  await pressControls(/1 đơn hoàn thành/, /DH0001/);

  await expectText(/12 Lê Lợi/);
});

describe('typed revenue', () => {
  test('starts from the recorded revenue', async () => {
    await openTax();

    await pressControls('Tự nhập');

    expect(screen.getByLabelText('Doanh thu')).toHaveDisplayValue('1.200.000.000');
  });

  test('does not carry over to the field of another period', async () => {
    await renderApp();
    await enterManualRevenue('1.200.000.000');

    await pressControls('Quý 1');

    expect(screen.getByLabelText('Doanh thu')).toHaveDisplayValue('');
  });

  test('keeps a key that is pressed while a write is pending', async () => {
    const { backend } = await openTax(typeRevenue(EMPTY_LEDGER, {}));
    const finishWrite = deferNextWrite(backend);

    await fillFields({ 'Doanh thu': '120000000' });
    await fillFields({ 'Doanh thu': '1200000000' });
    await finishWrite();

    await expectLabelledAmount('Thuế ước tính: 12.700.000 ₫');
  });

  test('that becomes unreadable shows a message', async () => {
    await openTax(typeRevenue(EMPTY_LEDGER, { year: 1_200 }));

    await fillFields({ 'Doanh thu': '12' });
    await fillFields({ 'Doanh thu': '12,5' });

    await expectText(/Không đọc được số tiền/);
  });

  test('that becomes unreadable leaves the earlier estimate', async () => {
    await openTax(typeRevenue(EMPTY_LEDGER, { year: 1_200 }));

    await fillFields({ 'Doanh thu': '12' });
    await fillFields({ 'Doanh thu': '12,5' });

    await expectLabelledAmount('Thuế ước tính: 12.700.000 ₫');
  });

  test('for a year that its quarters contradict can be dropped', async () => {
    await openTax(typeRevenue(EMPTY_LEDGER, { year: 2_000, Q1: 400, Q2: 240, Q3: 240, Q4: 420 }));

    await pressControls('Dùng tổng các quý');

    await expectLabelledAmount('Thuế ước tính: 14.050.000 ₫');
  });

  test('is removed by delete-all', async () => {
    await renderApp();
    await enterManualRevenue('1.200.000.000');
    await pressControls('Cài đặt');

    await deleteAllData();
    await pressControls('Thuế');

    await expectLabelledAmount('Thuế ước tính: 0 ₫');
  });
});

test('the result follows the sector', async () => {
  await openTax();

  await pressControls(/^Ngành nghề/, /Quán ăn, quán nước/);

  await expectLabelledAmount('Thuế GTGT: 36.000.000 ₫');
});

test.each([
  ['sector', [/^Ngành nghề/, /^Dịch vụ/], { taxSector: 'services' }],
  ['method', ['Theo thu nhập'], { taxMethod: 'income' }],
])('the %s is stored', async (_name, controls, expected) => {
  const { readStoredLedger } = await openTax();

  await pressControls(...controls);

  expect((await readStoredLedger()).settings).toMatchObject(expected);
});

test('the bar says in which quarter the threshold was passed', async () => {
  await openTax();

  await expectText('Đã vượt ngưỡng miễn thuế từ quý 2');
});

test('the income method says that it has no costs', async () => {
  await openTax();

  await pressControls('Theo thu nhập');

  await expectText(/^Chưa có chi phí nào được trừ/);
});

test.each([
  ['names the cheaper method', /^Tính theo doanh thu ít hơn 9\.800\.000 ₫ so với theo thu nhập/],
  ['says that the income method binds', /phải giữ trong hai năm\.$/],
])('with costs, a line %s', async (_name, expected) => {
  await openTax(addExpense(TAX_LEDGER, '2026-05-01', 1_100_000_000));

  await expectText(expected);
});

test('typed withheld VAT and PIT are settled separately', async () => {
  await openTax(recordQuarters(EMPTY_LEDGER, [1_300]));
  await pressControls('Thuế sàn và giảm thuế');

  await fillFields({
    'Thuế GTGT sàn đã khấu trừ': '6.000.000',
    'Thuế TNCN sàn đã khấu trừ': '3.300.000',
  });
  await pressControls('Kê khai');

  await expectLabelledAmount('Còn phải nộp: GTGT 7.000.000 ₫, TNCN 0 ₫');
  await expectLabelledAmount('Có thể được hoàn: GTGT 0 ₫, TNCN 2.250.000 ₫');
});

test('an exempt platform seller sees the estimated refund on the tab', async () => {
  await openTax(
    createLedger({ orders: [createSale(200_000_000, IN_2026, { channel: 'tiktok' })] }),
  );

  await expectText(
    /khoảng 2\.000\.000 ₫ thuế GTGT và 1\.000\.000 ₫ thuế TNCN \(ước tính\).*được hoàn/,
  );
});

test('the VAT switch lowers the VAT of 2026 after a restart', async () => {
  const app = await openTax();
  await pressControls('Thuế sàn và giảm thuế', VAT_SWITCH);

  await restartApp(app);
  await pressControls('Thuế');

  await expectLabelledAmount('Thuế GTGT: 9.600.000 ₫');
});

test('2027 has no VAT switch', async () => {
  await openTax();

  await pressControls(/^Năm:/, 'Năm 2027', 'Thuế sàn và giảm thuế');

  expect(screen.queryByLabelText(/^Giảm .* thuế GTGT$/)).toBeNull();
});

test('a forecast below the known revenue shows a message', async () => {
  await openTax(TAX_LEDGER, { now: '2026-06-01T03:00:00.000Z' });

  await fillFields({ 'Dự báo doanh thu cả năm': '5' });

  await expectText(/không được nhỏ hơn doanh thu đã có/);
});

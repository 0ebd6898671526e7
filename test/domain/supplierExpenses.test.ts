import { createCashMonth } from '../../src/domain/cash/cashBook';
import { estimatePeriod, getYearTaxData } from '../../src/domain/tax/yearTaxData';
import { describeCashLine } from '../../src/formatters/cashFormat';
import { createSupplierEntry, createSupplierLedger } from '../support/supplierRecords';

test('a purchase on credit is one line of the cash book', () => {
  const ledger = createSupplierLedger({ entries: [createSupplierEntry({ note: '2 bao' })] });

  const lines = createCashMonth(ledger, '2027-01').days.flatMap((day) => day.lines);

  expect(lines.map(describeCashLine)).toEqual([
    { title: 'Nhập hàng', detail: 'Nhập thiếu của Vựa gạo Cô Sáu · 2 bao' },
  ]);
});

test('an opening balance and a payment add no spending', () => {
  const ledger = createSupplierLedger({
    entries: [
      createSupplierEntry({ type: 'opening', amount: 70_000 }),
      createSupplierEntry({ amount: 500_000 }),
      createSupplierEntry({ type: 'payment', amount: 570_000 }),
    ],
  });

  expect(createCashMonth(ledger, '2027-01')).toMatchObject({ revenue: 0, spending: 500_000 });
});

test('only a purchase with a voucher is a deductible cost', () => {
  const ledger = createSupplierLedger({
    entries: [
      createSupplierEntry({ amount: 300_000, hasVoucher: true }),
      createSupplierEntry({ amount: 40_000, hasVoucher: false }),
    ],
  });

  const taxData = getYearTaxData(ledger, 2027, '2027-01-10');

  expect(estimatePeriod(taxData, 'year').input.costs).toBe(300_000);
});

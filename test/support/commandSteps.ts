import * as fc from 'fast-check';

import { deleteCashEntry, saveExpense, saveSale } from '../../src/domain/cash/cashCommands';
import { findSaleOverlap } from '../../src/domain/cash/saleOverlap';
import { EXPENSE_CATEGORIES, SALE_SPANS } from '../../src/domain/cash/types';
import {
  correctCodReceipt,
  deleteCodReceipt,
  receiveCod,
} from '../../src/domain/couriers/codReceipts';
import { cancelOrders } from '../../src/domain/couriers/returns';
import { completeOrders, shipOrders } from '../../src/domain/couriers/shippingCommands';
import { ENTRY_TYPES } from '../../src/domain/debts/types';
import { listRecords } from '../../src/domain/ledger/records';
import { commitImport } from '../../src/domain/marketplace/importing/importPlan';
import {
  deleteSupplier,
  deleteSupplierEntry,
  saveSupplier,
  saveSupplierEntry,
  setSupplierDueDay,
} from '../../src/domain/suppliers/supplierCommands';
import { setTaxAmount, setTaxChoices } from '../../src/domain/tax/taxYearCommands';
import { REVENUE_SOURCES, TAX_PERIODS } from '../../src/domain/tax/types';
import { parseIncomeRows, parseShopeeRows, planExports } from './exports';

// A planner turns a ledger and a random step into a command and its input.

export const STEP_FIELDS = {
  index: fc.nat(),
  amount: fc.oneof(fc.constantFrom(15_000, 250_000), fc.integer({ min: 1, max: 10_000_000_000 })),
  day: fc.constantFrom(null, '2026-12-31', '2027-01-05'),
  flag: fc.boolean(),
};

export function pickItem(items, index) {
  return items[index % items.length];
}

function pickId(records, index) {
  return pickItem(records, index)?.id ?? 'missing';
}

function createSupplierInput({ amount, day, flag }) {
  return {
    name: 'Cô Sáu',
    phone: '0900000001',
    note: '',
    openingAmount: flag ? amount : 0,
    openingDay: day,
  };
}

function createSupplierEntryInput(ledger, { index, amount, day, flag }) {
  const supplierId = pickId(listRecords(ledger.suppliers), index);
  const kind = pickItem(ENTRY_TYPES, index);
  return { supplierId, kind, amount, day, note: '', hasVoucher: flag, shouldMoveOpening: flag };
}

export const SUPPLIER_PLANNERS = {
  addSupplier: (_ledger, step) => [saveSupplier, createSupplierInput(step)],
  editSupplier: (ledger, step) => [
    saveSupplier,
    { ...createSupplierInput(step), supplierId: pickId(listRecords(ledger.suppliers), step.index) },
  ],
  deleteSupplier: (ledger, { index }) => [
    deleteSupplier,
    pickId(listRecords(ledger.suppliers), index),
  ],
  addSupplierEntry: (ledger, step) => [saveSupplierEntry, createSupplierEntryInput(ledger, step)],
  editSupplierEntry: (ledger, step) => [
    saveSupplierEntry,
    {
      ...createSupplierEntryInput(ledger, step),
      entryId: pickId(listRecords(ledger.supplierEntries), step.index),
    },
  ],
  deleteSupplierEntry: (ledger, { index }) => [
    deleteSupplierEntry,
    pickId(listRecords(ledger.supplierEntries), index),
  ],
  setSupplierDueDay: (ledger, { index, flag }) => [
    setSupplierDueDay,
    {
      supplierId: pickId(listRecords(ledger.suppliers), index),
      dueDay: flag ? '2027-01-10' : null,
    },
  ],
};

function pickCashEntryId(ledger, type, index) {
  return pickId(
    listRecords(ledger.cashEntries).filter((entry) => entry.type === type),
    index,
  );
}

function planSale(ledger, { index, amount, day, flag }, entryId) {
  const draft = {
    entryId,
    amount,
    note: '',
    day: day ?? '2027-01-10',
    span: pickItem(SALE_SPANS, index),
  };
  const totalId = flag ? findSaleOverlap(ledger, draft).totals[0]?.id : undefined;
  return [saveSale, { ...draft, includesParts: flag, totalId }];
}

function planExpense({ index, amount, day, flag }, entryId) {
  const category = pickItem(EXPENSE_CATEGORIES, index);
  return [saveExpense, { entryId, amount, note: '', day, category, hasVoucher: flag }];
}

export const CASH_PLANNERS = {
  addSale: (ledger, step) => planSale(ledger, step),
  editSale: (ledger, step) => planSale(ledger, step, pickCashEntryId(ledger, 'sale', step.index)),
  addExpense: (_ledger, step) => planExpense(step),
  editExpense: (ledger, step) => planExpense(step, pickCashEntryId(ledger, 'expense', step.index)),
  deleteCashEntry: (ledger, { index }) => [
    deleteCashEntry,
    pickId(listRecords(ledger.cashEntries), index),
  ],
};

const TAX_FIELDS = [
  ...TAX_PERIODS.flatMap((period) => [
    { name: 'typedRevenue', period },
    { name: 'typedCosts', period },
  ]),
  ...['forecast', 'withheldVat', 'withheldPit'].map((name) => ({ name })),
];

export const TAX_YEAR_PLANNERS = {
  setTaxChoices: (_ledger, { index, flag }) => [
    setTaxChoices,
    { year: 2026, revenueSource: pickItem(REVENUE_SOURCES, index), isVatReduced: flag },
  ],
  setTaxAmount: (_ledger, { index, amount, day }) => [
    setTaxAmount,
    {
      field: { year: 2026, ...pickItem(TAX_FIELDS, index) },
      amount: day === null ? undefined : amount,
    },
  ],
};

function pickOrderIds(ledger, { index }, isEligible = () => true) {
  return [pickId(listRecords(ledger.orders).filter(isEligible), index)];
}

export const COD_PLANNERS = {
  shipOrder: (ledger, step) => [
    shipOrders,
    { orderIds: pickOrderIds(ledger, step), courier: 'GHTK' },
  ],
  completeOrder: (ledger, step) => [
    completeOrders,
    { orderIds: pickOrderIds(ledger, step), keepsEarlierDay: step.flag },
  ],
  cancelOrder: (ledger, step) => [
    cancelOrders,
    { orderIds: pickOrderIds(ledger, step), reason: 'refused', returnFee: step.amount },
  ],
  receiveCod: (ledger, step) => [
    receiveCod,
    {
      orderIds: pickOrderIds(ledger, step, ({ courier }) => courier !== undefined),
      courier: 'GHTK',
      amount: step.amount,
    },
  ],
  correctCodReceipt: (ledger, { index, amount, day }) => [
    correctCodReceipt,
    { receiptId: pickId(listRecords(ledger.codReceipts), index), amount, day: day ?? '2027-01-10' },
  ],
  deleteCodReceipt: (ledger, { index }) => [
    deleteCodReceipt,
    pickId(listRecords(ledger.codReceipts), index),
  ],
};

const EXTERNAL_IDS = ['261203AAAA0001', '261203AAAA0002'];

/** With `flag`, every conflict takes the file's version. */
function planImport(ledger, { flag }, content) {
  const acceptedOrderIds = new Set(flag ? listRecords(ledger.orders).map(({ id }) => id) : []);
  return [commitImport, { plan: planExports(ledger, content), acceptedOrderIds }];
}

export const IMPORT_PLANNERS = {
  importOrders: (ledger, step) =>
    planImport(
      ledger,
      step,
      parseShopeeRows({
        'Mã đơn hàng': pickItem(EXTERNAL_IDS, step.index),
        'Trạng Thái Đơn Hàng': pickItem(['Đang giao', 'Hoàn thành', 'Đã hủy'], step.index),
        'Giá gốc': String(step.amount),
      }),
    ),
  importPayouts: (ledger, step) =>
    planImport(
      ledger,
      step,
      parseIncomeRows({
        'Mã đơn hàng': pickItem(EXTERNAL_IDS, step.index),
        'Tổng tiền đã thanh toán': String(step.flag ? step.amount : -step.amount),
      }),
    ),
};

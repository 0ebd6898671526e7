import * as fc from 'fast-check';

import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { listRecords } from '../../src/domain/ledger/records';
import { readBackup, writeBackup } from '../support/backups';
import {
  importInSequence,
  importTogether,
  parseIncomeRows,
  parseShopeeRows,
  planExports,
} from '../support/exports';

const STAGES = [
  { 'Trạng Thái Đơn Hàng': 'Chờ giao hàng', 'Thời gian hoàn thành đơn hàng': '' },
  { 'Trạng Thái Đơn Hàng': 'Đang giao', 'Thời gian hoàn thành đơn hàng': '', 'Mã vận đơn': 'SPX1' },
  { 'Trạng Thái Đơn Hàng': 'Đã giao', 'Thời gian hoàn thành đơn hàng': '', 'Mã vận đơn': 'SPX1' },
  { 'Trạng Thái Đơn Hàng': 'Hoàn thành', 'Mã vận đơn': 'SPX1' },
  { 'Trạng Thái Đơn Hàng': 'Đã hủy', 'Mã vận đơn': 'SPX1' },
];
const RETURN_STAGE = 3;

const line = fc.record({
  product: fc.constantFrom('Trà', 'Mứt', 'Ấm'),
  price: fc.constantFrom('50000', '99000'),
  quantity: fc.integer({ min: 1, max: 3 }),
  returned: fc.nat(3),
  discount: fc.constantFrom('0', '5000', '33333'),
});
const payoutRow = fc.record({
  day: fc.constantFrom('2026-12-06', '2027-01-04'),
  amount: fc.integer({ min: -99_000, max: 99_000 }),
});
const shopOrder = fc.record({
  lines: fc.uniqueArray(line, {
    minLength: 1,
    maxLength: 3,
    selector: ({ product, price, quantity }) => product + price + quantity,
  }),
  voucher: fc.constantFrom('0', '10000'),
  lastStage: fc.nat(STAGES.length - 1),
  payoutRows: fc.uniqueArray(payoutRow, { maxLength: 3, selector: ({ amount }) => amount }),
});

/** Returns the rows of an export taken when no order was past `stageLimit`. */
function listOrderRows(orders, stageLimit) {
  return orders.flatMap(({ lines, voucher, lastStage }, index) => {
    const stage = Math.min(lastStage, stageLimit);
    return lines.map(({ product, price, quantity, returned, discount }) => ({
      ...STAGES[stage],
      'Mã đơn hàng': `A${index}`,
      'Tên sản phẩm': product,
      'Giá gốc': price,
      'Số lượng': String(quantity),
      'Số lượng sản phẩm được hoàn trả': String(
        stage === RETURN_STAGE ? Math.min(returned, quantity) : 0,
      ),
      'Người bán trợ giá': discount,
      'Mã giảm giá của Shop': voucher,
    }));
  });
}

function listIncomeRows(orders) {
  return orders.flatMap(({ payoutRows }, index) =>
    payoutRows.map(({ day, amount }) => ({
      'Mã đơn hàng': `A${index}`,
      'Ngày hoàn thành thanh toán': day,
      'Tổng tiền đã thanh toán': String(amount),
    })),
  );
}

/** The shop's latest whole files, and any number of older, filtered and repeated ones. */
const shopFiles = fc.array(shopOrder, { minLength: 1, maxLength: 3 }).chain((orders) => {
  const wholeFiles = [
    parseShopeeRows(...listOrderRows(orders, Infinity)),
    parseIncomeRows(...listIncomeRows(orders)),
  ];
  const otherFile = fc.oneof(
    fc
      .nat(STAGES.length - 1)
      .chain((stage) => fc.shuffledSubarray(listOrderRows(orders, stage)))
      .map((rows) => parseShopeeRows(...rows)),
    fc.shuffledSubarray(listIncomeRows(orders)).map((rows) => parseIncomeRows(...rows)),
    fc.constantFrom(...wholeFiles),
  );
  return fc.array(otherFile, { maxLength: 5 }).chain((otherFiles) =>
    fc.record({
      wholeFiles: fc.constant(wholeFiles),
      otherFiles: fc.constant(otherFiles),
      allFiles: shuffleFiles([...wholeFiles, ...otherFiles]),
      shuffledOthers: shuffleFiles(otherFiles),
    }),
  );
});

function shuffleFiles(files) {
  return fc.shuffledSubarray(files, { minLength: files.length });
}

/** Leaves out ids, codes and history, which depend on the order of the imports. */
function describeRecords(ledger) {
  return {
    orders: Object.fromEntries(
      listRecords(ledger.orders).map(
        ({ id, code, statusChanges, platformVersion, items, ...order }) => [
          order.externalId,
          { ...order, items: items.map(({ id: itemId, ...item }) => item) },
        ],
      ),
    ),
    payouts: Object.fromEntries(
      listRecords(ledger.payouts).map(({ id, ...payout }) => [
        payout.externalId + payout.day,
        payout,
      ]),
    ),
  };
}

function assertForAnyFiles(check) {
  fc.assert(fc.property(shopFiles, check), { numRuns: 300 });
}

test('any order of whole, filtered and repeated files gives the orders and payouts of the whole files', () => {
  assertForAnyFiles(({ wholeFiles, allFiles }) => {
    expect(describeRecords(importInSequence(allFiles))).toEqual(
      describeRecords(importInSequence(wholeFiles)),
    );
  });
});

test('without the whole files, the order of the files still has no effect', () => {
  assertForAnyFiles(({ otherFiles, shuffledOthers }) => {
    expect(describeRecords(importInSequence(shuffledOthers))).toEqual(
      describeRecords(importInSequence(otherFiles)),
    );
  });
});

test('files picked together give what they give one by one', () => {
  assertForAnyFiles(({ otherFiles }) => {
    expect(describeRecords(importTogether(EMPTY_LEDGER, otherFiles))).toEqual(
      describeRecords(importInSequence(otherFiles)),
    );
  });
});

test('a second import of the same files has an empty plan', () => {
  assertForAnyFiles(({ otherFiles }) => {
    expect(planExports(importInSequence(otherFiles), ...otherFiles)).toMatchObject({
      changes: [],
      conflicts: [],
    });
  });
});

test('the imported orders and payouts survive backup and restore', () => {
  fc.assert(
    fc.property(shopFiles, ({ allFiles }) => {
      const ledger = importInSequence(allFiles);
      expect(readBackup(writeBackup(ledger))).toEqual(ledger);
    }),
  );
});

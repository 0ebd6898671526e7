import { applyChanges } from '../../src/domain/ledger/applyChanges';
import { putRecord } from '../../src/domain/ledger/changes';
import { listOrders } from '../../src/domain/orders/lookup';
import { changeOrderStatuses, correctCompletionDay } from '../../src/domain/orders/orderCommands';
import { recordOrderAsDebt } from '../../src/domain/orders/recordOrderAsDebt';
import { calculateGoodsValue } from '../../src/domain/orders/totals';
import { importInSequence, importTogether, parseShopeeRows, planExports } from '../support/exports';
import { createLedger, createOrder, createOrderItem, runCommand } from '../support/records';

const STATUS = 'Trạng Thái Đơn Hàng';
const RETURNED = 'Số lượng sản phẩm được hoàn trả';
const JAM = { 'Tên sản phẩm': 'Mứt', 'Số lượng': '1', 'Giá gốc': '50000' };
const SHIPPING = parseShopeeRows({ [STATUS]: 'Đang giao', 'Mã vận đơn': 'SPX1' });
const COMPLETED = parseShopeeRows({ 'Mã vận đơn': 'SPX1' });
const CANCELLED = parseShopeeRows({ [STATUS]: 'Đã hủy' });
const PARTLY_RETURNED = parseShopeeRows({ [RETURNED]: '1' });
const TEA_ITEM = createOrderItem({ productName: 'Trà sen', quantity: 2 });
const JAM_ITEM = createOrderItem({ productName: 'Mứt', unitPrice: 50_000 });

const getOrder = (ledger) => listOrders(ledger.orders)[0];
const editOrder = (ledger, fields) =>
  applyChanges(ledger, [putRecord('orders', { ...getOrder(ledger), ...fields })]);
const changeStatus = (ledger, status) =>
  runCommand(ledger, changeOrderStatuses, { orderIds: [getOrder(ledger).id], status });
const importFile = (ledger, file) => getOrder(importTogether(ledger, [file]));
const acceptFile = (ledger, file) =>
  getOrder(importTogether(ledger, [file], [getOrder(ledger).id]));
const listConflictFields = (ledger, file) =>
  planExports(ledger, file).conflicts.flatMap(({ fields }) => fields);

describe.each([
  [
    'discount',
    editOrder(importInSequence([SHIPPING]), { discount: 20_000, prepaid: 280_000 }),
    'goodsValue',
    { discount: 20_000 },
    { discount: 0, prepaid: 300_000 },
  ],
  [
    'tracking number',
    editOrder(importInSequence([SHIPPING]), { trackingNumber: 'X9' }),
    'trackingNumber',
    { trackingNumber: 'X9' },
    { trackingNumber: 'SPX1' },
  ],
  [
    'cancellation',
    changeStatus(importInSequence([SHIPPING]), 'cancelled'),
    'status',
    { status: 'cancelled' },
    { status: 'completed', completedAt: '2026-12-05T03:00:00.000Z' },
  ],
  [
    'reopening',
    changeStatus(importInSequence([COMPLETED]), 'shipping'),
    'status',
    { status: 'shipping' },
    { status: 'completed' },
  ],
])("the owner's %s", (_name, ledger, field, ownFields, platformFields) => {
  test('stays', () => {
    expect(importFile(ledger, COMPLETED)).toMatchObject(ownFields);
  });

  test('is named in the preview, also at a later import', () => {
    expect(listConflictFields(importTogether(ledger, [COMPLETED]), COMPLETED)).toEqual([field]);
  });

  test("is replaced when the owner takes the platform's version", () => {
    expect(acceptFile(ledger, COMPLETED)).toMatchObject(platformFields);
  });
});

test('an order with edited amounts still advances', () => {
  const ledger = editOrder(importInSequence([SHIPPING]), { discount: 20_000, prepaid: 280_000 });

  expect(importFile(ledger, COMPLETED).status).toBe('completed');
});

test('a status that is merely ahead of the file is no conflict', () => {
  expect(
    listConflictFields(changeStatus(importInSequence([SHIPPING]), 'completed'), SHIPPING),
  ).toEqual([]);
});

test("the platform's cancellation of an order that the owner completed is a conflict", () => {
  expect(
    listConflictFields(changeStatus(importInSequence([SHIPPING]), 'completed'), CANCELLED),
  ).toEqual(['status']);
});

test('a corrected completion day is a conflict', () => {
  const ledger = importInSequence([COMPLETED]);
  const corrected = runCommand(ledger, correctCompletionDay, {
    orderId: getOrder(ledger).id,
    day: '2026-12-04',
  });

  expect(listConflictFields(corrected, COMPLETED)).toEqual(['completedAt']);
});

test('a return that the owner reverted stays reverted', () => {
  const ledger = editOrder(importInSequence([PARTLY_RETURNED]), { items: [TEA_ITEM] });

  expect(importFile(ledger, PARTLY_RETURNED).items[0].quantity).toBe(2);
});

describe('a typed order', () => {
  const createTypedLedger = (fields) =>
    createLedger({
      orders: [
        createOrder({
          channel: 'shopee',
          status: 'shipping',
          trackingNumber: 'spx 1',
          items: [createOrderItem({ quantity: 2 })],
          prepaid: 300_000,
          ...fields,
        }),
      ],
    });

  test("with the file's tracking number is the same order", () => {
    expect(listOrders(importTogether(createTypedLedger(), [COMPLETED]).orders)).toMatchObject([
      {
        code: 'DH0001',
        externalId: '261203AAAA0001',
        customerName: 'Nguyễn Thị Mai',
        status: 'completed',
      },
    ]);
  });

  test('of another channel is another order', () => {
    expect(
      listOrders(importTogether(createTypedLedger({ channel: 'zalo' }), [COMPLETED]).orders),
    ).toHaveLength(2);
  });

  test("with the owner's product name and the same value is no conflict", () => {
    expect(listConflictFields(createTypedLedger(), COMPLETED)).toEqual([]);
  });

  test('with a COD that the platform collects is a conflict', () => {
    expect(listConflictFields(createTypedLedger({ prepaid: 0 }), COMPLETED)).toEqual(['cod']);
  });

  const completedLedger = createTypedLedger({ status: 'completed', prepaid: 0 });
  describe.each([
    [
      'in the debt book',
      runCommand(completedLedger, recordOrderAsDebt, {
        orderId: getOrder(completedLedger).id,
        customerId: null,
        note: '',
      }),
    ],
    ['settled by a courier', editOrder(completedLedger, { codReceiptId: 'receipt1' })],
  ])('%s', (_name, ledger) => {
    const file = parseShopeeRows({ [STATUS]: 'Đã hủy', 'Mã vận đơn': 'SPX1', 'Giá gốc': '90000' });

    test('is named as locked', () => {
      expect(planExports(ledger, file).conflicts).toMatchObject([
        { isLocked: true, fields: ['status', 'goodsValue'] },
      ]);
    });

    test("is unchanged, even if the owner takes the platform's version", () => {
      expect(acceptFile(ledger, file)).toMatchObject({
        status: 'completed',
        items: [{ unitPrice: 150_000 }],
        prepaid: 0,
      });
    });
  });
});

describe('an order imported by format 1', () => {
  function createFormat1Ledger(fields) {
    const order = createOrder({
      channel: 'shopee',
      externalId: '261203AAAA0001',
      customerName: 'N*****A',
      status: 'completed',
      ...(fields?.status === undefined && { completedAt: '2026-12-05T03:00:00.000Z' }),
      items: [TEA_ITEM],
      ...fields,
    });
    return createLedger({ orders: [{ ...order, prepaid: calculateGoodsValue(order) }] });
  }
  const EDITED = { updatedAt: '2027-01-06T03:00:00.000Z' };

  test("gets the buyer's username in place of a masked name", () => {
    expect(
      importFile(createFormat1Ledger(), parseShopeeRows({ 'Người Mua': 'lan92' })).customerName,
    ).toBe('lan92');
  });

  test('takes a new return', () => {
    expect(importFile(createFormat1Ledger(EDITED), PARTLY_RETURNED).prepaid).toBe(150_000);
  });

  test('takes a cancellation', () => {
    expect(importFile(createFormat1Ledger(), CANCELLED).status).toBe('cancelled');
  });

  test('takes a discount that format 1 did not read', () => {
    expect(
      importFile(createFormat1Ledger(), parseShopeeRows({ 'Mã giảm giá của Shop': '30000' }))
        .discount,
    ).toBe(30_000);
  });

  test('that is still open takes an added line', () => {
    expect(
      importFile(createFormat1Ledger({ status: 'shipping' }), parseShopeeRows({}, JAM)).prepaid,
    ).toBe(350_000);
  });

  test.each([
    ['an edit', { ...EDITED, discount: 20_000 }, 280_000],
    ['a return', { items: [{ ...TEA_ITEM, quantity: 1 }] }, 150_000],
  ])('keeps what may be %s, and offers the file', (_name, fields, expected) => {
    expect(planExports(createFormat1Ledger(fields), COMPLETED).conflicts).toMatchObject([
      { order: { prepaid: expected }, platformOrder: { prepaid: 300_000 } },
    ]);
  });

  test('has no conflict with a file from before its completion', () => {
    expect(
      listConflictFields(createFormat1Ledger({ items: [{ ...TEA_ITEM, quantity: 1 }] }), SHIPPING),
    ).toEqual([]);
  });

  describe('and a filtered file', () => {
    const ledger = createFormat1Ledger({
      ...EDITED,
      items: [TEA_ITEM, JAM_ITEM],
      discount: 25_000,
    });
    const returnFile = parseShopeeRows({ [RETURNED]: '2', 'Người bán trợ giá': '20000' });

    test('have no conflict', () => {
      expect(listConflictFields(ledger, COMPLETED)).toEqual([]);
    });

    test('lose only the returned line and its discount', () => {
      expect(importFile(ledger, returnFile)).toMatchObject({
        status: 'completed',
        prepaid: 45_000,
      });
    });

    test('agree when the file is imported again', () => {
      expect(planExports(importTogether(ledger, [returnFile]), returnFile)).toMatchObject({
        changes: [],
        conflicts: [],
      });
    });
  });
});

import type { ExportRow, TableFormat } from './TableFormat';

const REQUIRED_COLUMNS = [
  'externalId',
  'rowType',
  'day',
  'amount',
  'withheldVat',
  'withheldPit',
] as const;

export type IncomeColumn = (typeof REQUIRED_COLUMNS)[number] | 'createdAt' | 'currency';
export type IncomeRow = ExportRow<IncomeColumn>;
export type IncomeFormat = TableFormat<IncomeColumn>;

export const INCOME_FORMATS: readonly IncomeFormat[] = [
  {
    channel: 'shopee',
    requiredColumns: REQUIRED_COLUMNS,
    isDayFirst: false,
    headers: {
      externalId: 'Mã đơn hàng',
      rowType: 'Đơn hàng / Sản phẩm',
      createdAt: 'Ngày đặt hàng',
      day: 'Ngày hoàn thành thanh toán',
      amount: 'Tổng tiền đã thanh toán',
      withheldVat: 'Thuế GTGT',
      withheldPit: 'Thuế TNCN',
    },
  },
  {
    channel: 'tiktok',
    requiredColumns: REQUIRED_COLUMNS,
    isDayFirst: false,
    headers: {
      externalId: 'ID đơn hàng/điều chỉnh',
      rowType: 'Loại giao dịch',
      createdAt: 'Thời gian tạo đơn hàng',
      day: 'Thời gian quyết toán đơn hàng',
      currency: 'Đơn vị tiền tệ',
      amount: 'Tổng số tiền quyết toán',
      withheldVat: 'Thuế GTGT do TikTok Shop khấu trừ',
      withheldPit: 'Thuế TNCN do TikTok Shop khấu trừ',
    },
  },
  {
    channel: 'tiktok',
    requiredColumns: REQUIRED_COLUMNS,
    isDayFirst: false,
    headers: {
      externalId: 'Order/adjustment ID',
      rowType: 'Type',
      createdAt: 'Order created time',
      day: 'Order settled time',
      currency: 'Currency',
      amount: 'Total settlement amount',
      withheldVat: 'VAT withheld by TikTok Shop',
      withheldPit: 'PIT withheld by TikTok Shop',
    },
  },
];

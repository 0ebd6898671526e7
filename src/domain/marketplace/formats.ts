import type { OrderStatus } from '../orders/types';
import type { MarketplaceChannel } from './types';

export const REQUIRED_COLUMNS = [
  'externalId',
  'status',
  'createdAt',
  'productName',
  'quantity',
  'unitPrice',
  'lineDiscount',
] as const;

type OptionalColumn =
  | 'substatus'
  | 'variation'
  | 'returnedQuantity'
  | 'orderDiscount'
  | 'completedAt'
  | 'deliveredAt'
  | 'trackingNumber'
  | 'recipient'
  | 'username'
  | 'phone'
  | 'address'
  | 'province';

export type Column = (typeof REQUIRED_COLUMNS)[number] | OptionalColumn;

/** docs/order-import.md describes both formats. */
export interface ExportFormat {
  readonly channel: MarketplaceChannel;
  readonly headers: Record<(typeof REQUIRED_COLUMNS)[number], string> &
    Partial<Record<OptionalColumn, string>>;
  /** Takes folded text. Returns undefined for a status that is not known. */
  readonly findStatus: (status: string, substatus: string) => OrderStatus | undefined;
}

const SHOPEE_STATUSES = new Map<string, OrderStatus>([
  ['cho xac nhan', 'pending'],
  ['cho giao hang', 'pending'],
  ['cho lay hang', 'pending'],
  ['chua thanh toan', 'pending'],
  ['dang giao', 'shipping'],
  ['da giao', 'completed'],
  ['hoan thanh', 'completed'],
  ['da huy', 'cancelled'],
]);
// A sentence about returns and a date follow these two.
const SHOPEE_RECEIVED_PREFIX = /^(?:nguoi mua xac nhan )?da nhan duoc hang/;

const TIKTOK_STATUSES = new Map<string, OrderStatus>([
  ['can van chuyen', 'pending'],
  ['to ship', 'pending'],
  ['chua thanh toan', 'pending'],
  ['unpaid', 'pending'],
  ['da van chuyen', 'shipping'],
  ['shipped', 'shipping'],
  ['da hoan tat', 'completed'],
  ['completed', 'completed'],
  ['da huy', 'cancelled'],
  ['canceled', 'cancelled'],
]);
const TIKTOK_DELIVERED_SUBSTATUSES = ['da giao', 'delivered'];

export const EXPORT_FORMATS: readonly ExportFormat[] = [
  {
    channel: 'shopee',
    headers: {
      externalId: 'Mã đơn hàng',
      status: 'Trạng Thái Đơn Hàng',
      createdAt: 'Ngày đặt hàng',
      productName: 'Tên sản phẩm',
      variation: 'Tên phân loại hàng',
      quantity: 'Số lượng',
      returnedQuantity: 'Số lượng sản phẩm được hoàn trả',
      unitPrice: 'Giá gốc',
      lineDiscount: 'Người bán trợ giá',
      orderDiscount: 'Mã giảm giá của Shop',
      completedAt: 'Thời gian hoàn thành đơn hàng',
      deliveredAt: 'Thời gian giao hàng',
      trackingNumber: 'Mã vận đơn',
      recipient: 'Tên Người nhận',
      username: 'Người Mua',
      phone: 'Số điện thoại',
      address: 'Địa chỉ nhận hàng',
    },
    findStatus: (status) =>
      SHOPEE_RECEIVED_PREFIX.test(status) ? 'completed' : SHOPEE_STATUSES.get(status),
  },
  {
    channel: 'tiktok',
    headers: {
      externalId: 'Order ID',
      status: 'Order Status',
      substatus: 'Order Substatus',
      createdAt: 'Created Time',
      productName: 'Product Name',
      variation: 'Variation',
      quantity: 'Quantity',
      returnedQuantity: 'Sku Quantity of return',
      unitPrice: 'SKU Unit Original Price',
      lineDiscount: 'SKU Seller Discount',
      deliveredAt: 'Delivered Time',
      trackingNumber: 'Tracking ID',
      recipient: 'Recipient',
      username: 'Buyer Username',
      phone: 'Phone #',
      address: 'Detail Address',
      province: 'Province',
    },
    findStatus: (statusText, substatus) => {
      const status = TIKTOK_STATUSES.get(statusText);
      const isDelivered = status === 'shipping' && TIKTOK_DELIVERED_SUBSTATUSES.includes(substatus);
      return isDelivered ? 'completed' : status;
    },
  },
];

/** Stored as the customer of an order whose recipient and username are both masked. */
export const DEFAULT_CUSTOMER_NAMES: Record<MarketplaceChannel, string> = {
  shopee: 'Khách Shopee',
  tiktok: 'Khách TikTok Shop',
};

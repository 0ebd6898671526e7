import { ORDER_STATUSES, type OrderStatus } from '../../orders/types';
import type { MarketplaceChannel } from '../types';
import type { ExportRow, TableFormat } from './TableFormat';

const REQUIRED_COLUMNS = [
  'externalId',
  'status',
  'createdAt',
  'productName',
  'quantity',
  'unitPrice',
  'lineDiscount',
] as const;

export type OrderColumn =
  | (typeof REQUIRED_COLUMNS)[number]
  | 'substatus'
  | 'variation'
  | 'sku'
  | 'returnedQuantity'
  | 'voucher'
  | 'bundleDiscount'
  | 'completedAt'
  | 'deliveredAt'
  | 'trackingNumber'
  | 'recipient'
  | 'username'
  | 'phone'
  | 'address'
  | 'province';

export type OrderRow = ExportRow<OrderColumn>;

export interface OrderFormat extends TableFormat<OrderColumn> {
  /** Takes folded text. Returns undefined for a status that is not known. */
  readonly findStatus: (status: string, substatus: string) => OrderStatus | undefined;
}

function indexStatuses(words: Record<OrderStatus, string[]>): Map<string, OrderStatus> {
  return new Map(
    ORDER_STATUSES.flatMap((status) => words[status].map((word) => [word, status] as const)),
  );
}

const SHOPEE_STATUSES = indexStatuses({
  pending: [
    'cho xac nhan',
    'cho giao hang',
    'cho lay hang',
    'chua thanh toan',
    'unpaid',
    'to ship',
  ],
  shipping: ['dang giao', 'shipping'],
  completed: ['da giao', 'hoan thanh', 'delivered', 'completed'],
  cancelled: ['da huy', 'cancelled', 'canceled'],
});
// A sentence about returns and a date follow these.
const SHOPEE_RECEIVED_PREFIX = /^(?:(?:nguoi mua xac nhan )?da nhan duoc hang|order received)/;

const TIKTOK_STATUSES = indexStatuses({
  pending: ['can van chuyen', 'chua thanh toan', 'to ship', 'unpaid'],
  shipping: ['da van chuyen', 'shipped', 'in transit'],
  completed: ['da hoan tat', 'da giao', 'completed', 'delivered'],
  cancelled: ['da huy', 'canceled', 'cancelled'],
});
const TIKTOK_DELIVERED_SUBSTATUSES = ['da giao', 'delivered'];

const SHOPEE: Omit<OrderFormat, 'headers'> = {
  channel: 'shopee',
  requiredColumns: REQUIRED_COLUMNS,
  isDayFirst: false,
  findStatus: (status) =>
    SHOPEE_RECEIVED_PREFIX.test(status) ? 'completed' : SHOPEE_STATUSES.get(status),
};

export const ORDER_FORMATS: readonly OrderFormat[] = [
  {
    ...SHOPEE,
    headers: {
      externalId: 'Mã đơn hàng',
      status: 'Trạng Thái Đơn Hàng',
      createdAt: 'Ngày đặt hàng',
      productName: 'Tên sản phẩm',
      variation: 'Tên phân loại hàng',
      sku: 'SKU phân loại hàng',
      quantity: 'Số lượng',
      returnedQuantity: 'Số lượng sản phẩm được hoàn trả',
      unitPrice: 'Giá gốc',
      lineDiscount: 'Người bán trợ giá',
      voucher: 'Mã giảm giá của Shop',
      bundleDiscount: 'Giảm giá từ Combo của Shop',
      completedAt: 'Thời gian hoàn thành đơn hàng',
      deliveredAt: 'Thời gian giao hàng',
      trackingNumber: 'Mã vận đơn',
      recipient: 'Tên Người nhận',
      username: 'Người Mua',
      phone: 'Số điện thoại',
      address: 'Địa chỉ nhận hàng',
    },
  },
  {
    ...SHOPEE,
    headers: {
      externalId: 'Order ID',
      status: 'Order Status',
      createdAt: 'Order Creation Date',
      productName: 'Product Name',
      variation: 'Variation Name',
      sku: 'SKU Reference No.',
      quantity: 'Quantity',
      returnedQuantity: 'Returned quantity',
      unitPrice: 'Original Price',
      lineDiscount: 'Seller Discount',
      voucher: 'Seller Voucher',
      bundleDiscount: 'Seller Bundle Discount',
      completedAt: 'Order Complete Time',
      trackingNumber: 'Tracking Number*',
      recipient: 'Receiver Name',
      username: 'Username (Buyer)',
      phone: 'Phone Number',
      address: 'Delivery Address',
    },
  },
  {
    channel: 'tiktok',
    requiredColumns: REQUIRED_COLUMNS,
    isDayFirst: true,
    headers: {
      externalId: 'Order ID',
      status: 'Order Status',
      substatus: 'Order Substatus',
      createdAt: 'Created Time',
      productName: 'Product Name',
      variation: 'Variation',
      sku: 'SKU ID',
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

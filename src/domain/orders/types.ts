import type { Instant } from '../calendar';
import type { MarketplaceOrderFields } from '../marketplace/orderFields';

export const CHANNELS = ['facebook', 'zalo', 'shopee', 'tiktok', 'other'] as const;
export type Channel = (typeof CHANNELS)[number];

/** In the order in which a marketplace order advances. */
export const ORDER_STATUSES = ['pending', 'shipping', 'completed', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const SHIPPING_PAYERS = ['customer', 'shop'] as const;
export type ShippingPayer = (typeof SHIPPING_PAYERS)[number];

export const CANCEL_REASONS = ['customerCancelled', 'refused', 'returned'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export interface OrderItem {
  readonly id: string;
  readonly productName: string;
  readonly quantity: number;
  readonly unitPrice: number;
}

export interface StatusChange {
  readonly id: string;
  readonly from: OrderStatus | null;
  readonly to: OrderStatus;
  readonly at: Instant;
}

export interface Order extends MarketplaceOrderFields {
  readonly id: string;
  /** Never changes, and neither does `createdAt`, which is the group key. */
  readonly code: string;
  readonly channel: Channel;
  readonly customerName: string;
  readonly phone: string | null;
  readonly address: string;
  readonly discount: number;
  readonly shippingFee: number;
  readonly shippingPaidBy: ShippingPayer;
  readonly prepaid: number;
  readonly note: string;
  readonly status: OrderStatus;
  readonly completedAt: Instant | null;
  readonly createdAt: Instant;
  readonly updatedAt: Instant;
  readonly items: readonly OrderItem[];
  /** Oldest first. */
  readonly statusChanges: readonly StatusChange[];
  /** Absent when the shop or a platform delivers the order. */
  readonly courier?: string;
  readonly trackingNumber?: string;
  /** True once the owner has corrected `completedAt`, so that an import keeps it. */
  readonly isCompletedAtCorrected?: boolean;
  /** What `completedAt` was before the owner reopened the order. */
  readonly previousCompletedAt?: Instant;
  /** Only on a cancelled order, like `returnFee`. */
  readonly cancelReason?: CancelReason;
  readonly returnFee?: number;
  /** The receipt that paid the order's COD amount or, if it is cancelled, deducted `returnFee`. */
  readonly codReceiptId?: string;
}

import type { Day, Instant } from '../calendar';
import type { Message } from '../Message';
import type { OrderItem, OrderStatus } from '../orders/types';

export const MARKETPLACE_CHANNELS = ['shopee', 'tiktok'] as const;
export type MarketplaceChannel = (typeof MARKETPLACE_CHANNELS)[number];

export function isMarketplaceChannel(channel: string): channel is MarketplaceChannel {
  return MARKETPLACE_CHANNELS.includes(channel as MarketplaceChannel);
}

/** The sum of an order's rows that have one product and one price. */
export interface PlatformLine extends Omit<OrderItem, 'id'> {
  readonly discount: number;
  readonly returnedQuantity: number;
  /** The part of `discount` that belongs to the returned quantity. */
  readonly returnedDiscount: number;
}

/** What a platform's files state about an order, before returns and without the owner's edits. */
export interface PlatformVersion {
  readonly status: OrderStatus;
  /** Sorted by product name and price. */
  readonly lines: readonly PlatformLine[];
  readonly orderDiscount: number;
  /** Null when no file gave a time. */
  readonly completedAt: Instant | null;
  readonly trackingNumber: string;
}

/** An order's status and amounts after returns. */
export interface NetOrder {
  readonly status: OrderStatus;
  readonly items: readonly Omit<OrderItem, 'id'>[];
  readonly discount: number;
}

export interface ExportedCustomer {
  readonly customerName: string;
  readonly phone: string | null;
  readonly address: string;
  readonly buyerUsername?: string;
}

export interface ExportedOrder extends NetOrder, ExportedCustomer {
  readonly externalId: string;
  readonly createdAt: Instant;
  readonly completedAt: Instant | null;
  readonly trackingNumber: string;
  readonly platformVersion: PlatformVersion;
}

export interface SkippedRow {
  /** From 1. */
  readonly sheetNumber: number;
  /** The row's number in its sheet, from 1. */
  readonly rowNumber: number;
  readonly reason: Message;
}

export interface OrderExport {
  readonly channel: MarketplaceChannel;
  readonly orders: readonly ExportedOrder[];
  readonly skippedRows: readonly SkippedRow[];
}

/** Each amount is negative for a refund. */
export interface PayoutAmounts {
  readonly amount: number;
  readonly withheldVat: number;
  readonly withheldPit: number;
}

/** What a platform paid for one order on one day. */
export interface ExportedPayout extends PayoutAmounts {
  readonly externalId: string;
  readonly day: Day;
  /** How many rows were added up, when more than one. A filtered file has fewer. */
  readonly rowCount?: number;
}

export interface IncomeExport {
  readonly channel: MarketplaceChannel;
  readonly payouts: readonly ExportedPayout[];
  readonly skippedRows: readonly SkippedRow[];
}

export type PlatformExport = OrderExport | IncomeExport;

export interface Payout extends ExportedPayout {
  readonly id: string;
  readonly channel: MarketplaceChannel;
  readonly createdAt: Instant;
}

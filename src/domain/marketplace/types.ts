import type { Day, Instant } from '../calendar';
import type { Message } from '../Message';
import type { OrderItem, OrderStatus } from '../orders/types';

export type MarketplaceChannel = 'shopee' | 'tiktok';

export interface ExportedOrder {
  readonly externalId: string;
  readonly status: OrderStatus;
  readonly items: readonly Omit<OrderItem, 'id'>[];
  readonly discount: number;
  readonly createdAt: Instant;
  readonly completedAt: Instant | null;
  readonly customerName: string;
  readonly phone: string | null;
  readonly address: string;
  readonly trackingNumber: string;
}

export interface SkippedRow {
  /** The row's number in the file, from 1. */
  readonly rowNumber: number;
  readonly reason: Message;
}

export interface OrderExport {
  readonly channel: MarketplaceChannel;
  readonly orders: readonly ExportedOrder[];
  readonly skippedRows: readonly SkippedRow[];
}

/** What a platform paid for one order on one day. Each amount is negative for a refund. */
export interface Payout {
  readonly id: string;
  readonly channel: MarketplaceChannel;
  readonly externalId: string;
  readonly day: Day;
  readonly amount: number;
  readonly withheldVat: number;
  readonly withheldPit: number;
  readonly createdAt: Instant;
}

import { addDays, getDay } from '../../../src/domain/calendar';
import { putRecord } from '../../../src/domain/ledger/changes';
import type { CommandContext, Ledger, LedgerChange } from '../../../src/domain/ledger/types';
import {
  createPlatformAmounts,
  toPlatformLines,
} from '../../../src/domain/marketplace/importing/orderAmounts';
import {
  isMarketplaceChannel,
  type MarketplaceChannel,
} from '../../../src/domain/marketplace/types';
import { listOrders } from '../../../src/domain/orders/lookup';
import { getOrderNumber } from '../../../src/domain/orders/orderCode';
import { calculateGoodsValue } from '../../../src/domain/orders/totals';
import type { Order } from '../../../src/domain/orders/types';
import { foldText } from '../../../src/domain/search';
import type { SampleBuilder } from '../SampleBuilder';

const FEE_RATES = { shopee: 0.14, tiktok: 0.17 };
const VAT_RATE = 0.01;
const PIT_RATE = 0.005;
const DAYS_UNTIL_PAYOUT = 3;

type ImportedOrder = Order & { readonly channel: MarketplaceChannel; readonly externalId: string };

function markAsImported(
  order: Order,
  channel: MarketplaceChannel,
  context: CommandContext,
): ImportedOrder {
  const digits = String(getOrderNumber(order.code)).padStart(4, '0');
  const isShopee = channel === 'shopee';
  const buyerUsername = `${foldText(order.customerName).split(' ').at(-1)}_${digits.slice(-2)}`;
  const trackingNumber = `${isShopee ? 'SPXVN0612' : '85120934'}${digits}`;
  const { status, completedAt } = order;
  return {
    ...order,
    ...createPlatformAmounts(order, context),
    channel,
    externalId: isShopee
      ? `${getDay(order.createdAt).slice(2).replaceAll('-', '')}AB7K${digits}`
      : `5771234567890${digits}1`,
    buyerUsername,
    customerName: buyerUsername,
    phone: null,
    address: '',
    trackingNumber,
    platformVersion: {
      status,
      lines: toPlatformLines(order.items),
      orderDiscount: 0,
      completedAt,
      trackingNumber,
    },
  };
}

function listPayoutChanges(
  order: ImportedOrder,
  { now, createId }: CommandContext,
): LedgerChange[] {
  const day = order.completedAt && addDays(getDay(order.completedAt), DAYS_UNTIL_PAYOUT);
  if (day === null || day > getDay(now)) return [];
  const { channel, externalId } = order;
  const goodsValue = calculateGoodsValue(order);
  const withheldVat = Math.round(goodsValue * VAT_RATE);
  const withheldPit = Math.round(goodsValue * PIT_RATE);
  const amount =
    goodsValue - Math.round(goodsValue * FEE_RATES[channel]) - withheldVat - withheldPit;
  return [
    putRecord('payouts', {
      id: createId(),
      channel,
      externalId,
      day,
      amount,
      withheldVat,
      withheldPit,
      createdAt: now,
    }),
  ];
}

function convertMarketplaceOrders(
  ledger: Ledger,
  _input: null,
  context: CommandContext,
): LedgerChange[] {
  return listOrders(ledger.orders).flatMap((order) => {
    if (!isMarketplaceChannel(order.channel)) return [];
    const imported = markAsImported(order, order.channel, context);
    return [putRecord('orders', imported), ...listPayoutChanges(imported, context)];
  });
}

/** Turns the generated Shopee and TikTok Shop orders into imported ones, most of them paid out. */
export function addPayoutSamples(builder: SampleBuilder): void {
  builder.runCommand(24, convertMarketplaceOrders, null);
}

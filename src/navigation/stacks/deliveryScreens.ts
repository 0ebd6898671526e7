import { CodScreen } from '../../screens/couriers/cod/CodScreen';
import { CodReceiptListScreen } from '../../screens/couriers/receipts/CodReceiptListScreen';
import { CodReceiptScreen } from '../../screens/couriers/receipts/CodReceiptScreen';
import { OrderDetailScreen } from '../../screens/orders/detail/OrderDetailScreen';
import type { ScreenTable } from '../routes';

export type DeliveryParams = {
  OrderDetail: { orderId: string };
  Cod: { courier: string } | undefined;
  CodReceipts: undefined;
  CodReceipt: { receiptId: string };
};

export const DELIVERY_SCREENS: ScreenTable<DeliveryParams> = {
  OrderDetail: OrderDetailScreen,
  Cod: CodScreen,
  CodReceipts: CodReceiptListScreen,
  CodReceipt: CodReceiptScreen,
};

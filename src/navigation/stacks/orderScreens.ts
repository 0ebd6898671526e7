import { TrackingNumbersScreen } from '../../screens/orders/batch/TrackingNumbersScreen';
import { OrderFormScreen } from '../../screens/orders/form/OrderFormScreen';
import type { ScreenTable } from '../routes';

export type OrderParams = {
  OrderForm: { orderId?: string; copiedOrderId?: string };
  TrackingNumbers: { orderIds: readonly string[] };
};

export const ORDER_SCREENS: ScreenTable<OrderParams> = {
  OrderForm: OrderFormScreen,
  TrackingNumbers: TrackingNumbersScreen,
};

import { OrderDetailScreen } from '../../screens/orders/detail/OrderDetailScreen';
import type { ScreenTable } from '../routes';

export type DeliveryParams = {
  OrderDetail: { orderId: string };
};

export const DELIVERY_SCREENS: ScreenTable<DeliveryParams> = {
  OrderDetail: OrderDetailScreen,
};

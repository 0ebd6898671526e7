import { OrderImportScreen } from '../../screens/orders/import/OrderImportScreen';
import { OrderReportScreen } from '../../screens/orders/report/OrderReportScreen';
import type { ScreenTable } from '../routes';

export type MarketplaceParams = {
  OrderImport: undefined;
  OrderReport: undefined;
};

export const MARKETPLACE_SCREENS: ScreenTable<MarketplaceParams> = {
  OrderImport: OrderImportScreen,
  OrderReport: OrderReportScreen,
};

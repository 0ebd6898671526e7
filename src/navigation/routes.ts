import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AgeBand } from '../domain/debts/reports/debtAge';

export type TabParams = {
  Debts: undefined;
  Orders: undefined;
  Tax: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string };
  PaperImport: undefined;
  DebtReport: undefined;
  DebtAge: { band: AgeBand };
  OrderDetail: { orderId: string };
  OrderForm: { orderId?: string; copiedOrderId?: string };
  OrderImport: undefined;
  OrderReport: undefined;
  SavedEstimate: { estimateId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

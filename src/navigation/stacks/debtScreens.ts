import { CustomerFormScreen } from '../../screens/debts/CustomerFormScreen';
import { CustomerDetailScreen } from '../../screens/debts/detail/CustomerDetailScreen';
import type { ScreenTable } from '../routes';

export type DebtParams = {
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string };
};

export const DEBT_SCREENS: ScreenTable<DebtParams> = {
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
};

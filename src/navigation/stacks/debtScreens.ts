import { CustomerFormScreen } from '../../screens/debts/CustomerFormScreen';
import { CustomerDetailScreen } from '../../screens/debts/detail/CustomerDetailScreen';
import { DayEntriesScreen, type DayFilter } from '../../screens/debts/overview/DayEntriesScreen';
import type { ScreenTable } from '../routes';

export type DebtParams = {
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string; phone?: string };
  DayEntries: { filter: DayFilter };
};

export const DEBT_SCREENS: ScreenTable<DebtParams> = {
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
  DayEntries: DayEntriesScreen,
};

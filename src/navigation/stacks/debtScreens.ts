import { CustomerFormScreen } from '../../screens/debts/CustomerFormScreen';
import { CustomerDetailScreen } from '../../screens/debts/detail/CustomerDetailScreen';
import { DayEntriesScreen, type DayFilter } from '../../screens/debts/overview/DayEntriesScreen';
import { SupplierDetailScreen } from '../../screens/suppliers/SupplierDetailScreen';
import { SupplierFormScreen } from '../../screens/suppliers/SupplierFormScreen';
import { SupplierListScreen } from '../../screens/suppliers/SupplierListScreen';
import type { ScreenTable } from '../routes';

export type DebtParams = {
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string; phone?: string };
  DayEntries: { filter: DayFilter };
  Suppliers: undefined;
  SupplierDetail: { supplierId: string };
  SupplierForm: { supplierId?: string };
};

export const DEBT_SCREENS: ScreenTable<DebtParams> = {
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
  DayEntries: DayEntriesScreen,
  Suppliers: SupplierListScreen,
  SupplierDetail: SupplierDetailScreen,
  SupplierForm: SupplierFormScreen,
};

import type { IconName } from '../../components/Icon';
import { isExpense, type CashRecord, type CashSource } from '../../domain/cash/cashBook';
import type { ExpenseCategory } from '../../domain/cash/types';
import type { Tone } from '../../theme/colors';

const SOURCE_ICONS: Record<Exclude<CashSource, 'expenses'>, IconName> = {
  counter: 'storefront-outline',
  credit: 'notebook-outline',
  orders: 'package-variant-closed',
  purchases: 'truck-outline',
  courierFees: 'truck-fast-outline',
  returnFees: 'keyboard-return',
  platformFees: 'percent-outline',
};

const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  goods: 'truck-outline',
  wages: 'account-outline',
  depreciation: 'fridge-outline',
  services: 'flash-outline',
  interest: 'bank-outline',
  other: 'cash-minus',
};

export function getCashAppearance(record: CashRecord): { icon: IconName; tone: Tone } {
  if (record.source === 'expenses')
    return { icon: CATEGORY_ICONS[record.category], tone: 'danger' };
  const icon = SOURCE_ICONS[record.source];
  if (isExpense(record)) return { icon, tone: 'danger' };
  return { icon, tone: record.source === 'counter' ? 'success' : 'info' };
}

import type { InstantRange } from '../calendar';
import { listCourierFees, listReturnFees } from '../couriers/courierExpenses';
import type { Ledger } from '../ledger/types';
import { listPlatformFees } from '../marketplace/payouts/platformFees';
import type { Localizable } from '../Message';
import { listSupplierPurchases } from '../suppliers/supplierExpenses';
import type { DerivedExpense } from './DerivedExpense';
import { getCashEntries } from './lookup';
import { getSpanRange, listMonths, type MonthSpan } from './months';
import type { CashEntry, CashItem, ExpenseCategory } from './types';

interface Deductibility {
  readonly category: ExpenseCategory;
  readonly hasVoucher: boolean;
}

interface ExpenseSource extends Deductibility {
  readonly listRecords: (ledger: Ledger, range: InstantRange) => readonly DerivedExpense[];
}

/** Spending that other records hold. A new source also needs its label, icon and route. */
const EXPENSE_SOURCES = {
  purchases: { listRecords: listSupplierPurchases, category: 'goods', hasVoucher: false },
  courierFees: { listRecords: listCourierFees, category: 'services', hasVoucher: true },
  returnFees: { listRecords: listReturnFees, category: 'services', hasVoucher: true },
  platformFees: { listRecords: listPlatformFees, category: 'services', hasVoucher: true },
} satisfies Record<string, ExpenseSource>;

type DerivedSource = keyof typeof EXPENSE_SOURCES;

export type Expense = Deductibility &
  (
    | (CashItem<'expenses'> & { readonly entry: CashEntry })
    | (CashItem<DerivedSource> & { readonly description: Localizable })
  );

export function listExpenses(ledger: Ledger, span: MonthSpan): Expense[] {
  const typedExpenses = listMonths(span)
    .flatMap((month) => getCashEntries(ledger, month).filter(({ type }) => type === 'expense'))
    .map((entry): Expense => {
      const { id, day, amount, category = 'other', hasVoucher = false } = entry;
      return { source: 'expenses', id, day, amount, category, hasVoucher, entry };
    });
  const range = getSpanRange(span);
  const derivedExpenses = (Object.keys(EXPENSE_SOURCES) as DerivedSource[]).flatMap((source) => {
    const {
      listRecords,
      category,
      hasVoucher: sourceHasVoucher,
    }: ExpenseSource = EXPENSE_SOURCES[source];
    return listRecords(ledger, range).map((expense): Expense => {
      const { id, day, amount, description, hasVoucher = sourceHasVoucher } = expense;
      return { source, id, day, amount, category, hasVoucher, description };
    });
  });
  return [...typedExpenses, ...derivedExpenses];
}

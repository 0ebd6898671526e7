import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/ChipGroup';
import { MenuRow } from '../../../components/MenuRow';
import { Toggle } from '../../../components/Toggle';
import { saveExpense } from '../../../domain/cash/cashCommands';
import { EXPENSE_CATEGORIES } from '../../../domain/cash/types';
import { EntryDetailsRow } from '../../debts/entry/EntryDetailsRow';
import { KeypadSheet } from './KeypadSheet';
import { useCashEntryForm, type CashEntrySheetProps } from './useCashEntryForm';

export function ExpenseSheet(props: CashEntrySheetProps): ReactElement {
  const { entry } = props;
  const { t } = useTranslation();
  const form = useCashEntryForm('expense', props);
  const initial = { category: entry?.category ?? 'goods', hasVoucher: entry?.hasVoucher ?? false };
  const [category, setCategory] = useState(initial.category);
  const [hasVoucher, setHasVoucher] = useState(initial.hasVoucher);
  // The chips scroll sideways, so an edited entry's category comes first.
  const categories = [...new Set([initial.category, ...EXPENSE_CATEGORIES])];
  return (
    <KeypadSheet
      title={t(entry ? 'cash.expense.edit' : 'cash.expense.add')}
      color="danger"
      form={form}
      isDirty={category !== initial.category || hasVoucher !== initial.hasVoucher}
      onSubmit={(amount) =>
        form.saveEntry(saveExpense, { ...form.input, amount, category, hasVoucher })
      }
    >
      <ChipGroup
        label={t('cash.category')}
        values={categories}
        selectedValue={category}
        onSelect={setCategory}
        getLabel={(value) => t(`cash.categories.${value}`)}
      />
      <EntryDetailsRow
        note={form.input.note}
        onChangeNote={form.setNote}
        day={form.input.day}
        onChangeDay={form.setDay}
      />
      <MenuRow
        title={t('cash.hasVoucher')}
        subtitle={t('cash.voucherHint')}
        trailing={
          <Toggle label={t('cash.hasVoucher')} isOn={hasVoucher} onChange={setHasVoucher} />
        }
      />
    </KeypadSheet>
  );
}

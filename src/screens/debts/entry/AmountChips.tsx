import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/ChipGroup';
import { listRecentAmounts } from '../../../domain/debts/history';
import { getEntryType, type AccountEntry, type EntryKind } from '../../../domain/debts/types';
import { MAX_AMOUNT } from '../../../domain/limits';
import { formatInteger } from '../../../domain/money';

interface AmountChipsProps {
  readonly kind: EntryKind;
  readonly balance: number;
  readonly entries: readonly AccountEntry[];
  readonly amount: number;
  readonly onSelect: (amount: number) => void;
}

/** Offers the whole balance, then the account's recent amounts. */
export function AmountChips({
  kind,
  balance,
  entries,
  amount,
  onSelect,
}: AmountChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const canSettle = getEntryType(kind) === 'payment' && balance > 0 && balance <= MAX_AMOUNT;
  const amounts = [
    ...new Set([...(canSettle ? [balance] : []), ...listRecentAmounts(entries, kind)]),
  ];
  if (amounts.length === 0) return null;

  function getLabel(value: number): string {
    if (!canSettle || value !== balance) return formatInteger(value);
    const key = kind === 'writeOff' ? 'debts.entry.writeOffAll' : 'debts.entry.payInFull';
    return t(key, { amount: formatInteger(value) });
  }

  return (
    <ChipGroup
      label={t('debts.entry.suggestions')}
      values={amounts}
      selectedValue={amount}
      onSelect={onSelect}
      getLabel={getLabel}
    />
  );
}

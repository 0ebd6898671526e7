import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { formatBankAccount } from '../../../domain/debts/bank/banks';
import type { Settings } from '../../../domain/ledger/settings';

function formatAccount({ bankAccount }: Settings): string {
  return bankAccount ? `${formatBankAccount(bankAccount)} · ${bankAccount.holderName}` : '';
}

/** Shows the shop name and the bank account where a restore would change them. */
export function SettingsChanges({
  current,
  restored,
  isCurrentBlank,
}: {
  current: Settings;
  restored: Settings;
  /** On a new or recovered phone nothing changes, so the rows only name the values. */
  isCurrentBlank: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const isNameChanged = current.shopName !== restored.shopName;
  const isAccountChanged = formatAccount(current) !== formatAccount(restored);
  if (!isNameChanged && !isAccountChanged) return null;

  function formatChange(currentText: string, restoredText: string): string {
    if (currentText === '') return restoredText;
    return t('settings.restore.change', {
      current: currentText,
      restored: restoredText || t('settings.restore.unset'),
    });
  }

  return (
    <Card highlight={isAccountChanged && !isCurrentBlank ? 'warning' : undefined}>
      {isNameChanged ? (
        <MenuRow
          icon="storefront-outline"
          title={t(isCurrentBlank ? 'settings.shopName.title' : 'settings.restore.nameChanges')}
          subtitle={formatChange(current.shopName, restored.shopName)}
        />
      ) : null}
      {isAccountChanged ? (
        <MenuRow
          icon="bank-outline"
          tone="warning"
          title={t(isCurrentBlank ? 'collection.bank.title' : 'settings.restore.accountChanges')}
          subtitle={formatChange(formatAccount(current), formatAccount(restored))}
        />
      ) : null}
    </Card>
  );
}

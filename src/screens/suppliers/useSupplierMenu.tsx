import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { formatInteger, formatMoney, sumAmounts } from '../../domain/money';
import { deleteSupplier, setSupplierDueDay } from '../../domain/suppliers/supplierCommands';
import type { Supplier, SupplierEntry } from '../../domain/suppliers/types';
import { SUPPLIER_WORDING } from '../debts/accountWording';
import { useDeleteAccount } from '../debts/detail/useDeleteAccount';
import { useDueDayOptions } from '../debts/detail/useDueDayOptions';

/** Returns the function that opens the supplier's menu. */
export function useSupplierMenu(
  supplier: Supplier,
  entries: readonly SupplierEntry[],
  balance: number,
): () => void {
  const { id: supplierId, name } = supplier;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const askToDelete = useDeleteAccount(SUPPLIER_WORDING, supplier, deleteSupplier);
  const dueDayOptions = useDueDayOptions(supplier, balance, (ledger, dueDay, context) =>
    setSupplierDueDay(ledger, { supplierId, dueDay }, context),
  );

  function confirmDeletion(): void {
    const purchaseTotal = sumAmounts(entries, ({ type, amount }) => (type === 'debt' ? amount : 0));
    const sentences = [
      balance !== 0 && `${SUPPLIER_WORDING.formatBalance(balance)}.`,
      t('debts.detail.deleteMessage', { name, entryCount: formatInteger(entries.length) }),
      purchaseTotal > 0 &&
        t('suppliers.detail.deletePurchases', { amount: formatMoney(purchaseTotal) }),
    ];
    askToDelete(sentences.filter(Boolean).join('\n\n'));
  }

  return () =>
    openSheet(
      <OptionSheet
        title={name}
        options={[
          ...dueDayOptions,
          {
            icon: 'pencil-outline',
            title: t('suppliers.form.editTitle'),
            onPress: () => navigation.navigate('SupplierForm', { supplierId }),
          },
          {
            icon: 'trash-can-outline',
            tone: 'danger',
            title: t('suppliers.detail.delete'),
            onPress: confirmDeletion,
          },
        ]}
      />,
    );
}

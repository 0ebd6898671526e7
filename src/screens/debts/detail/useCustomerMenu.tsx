import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { getCustomerBalance } from '../../../domain/debts/balance';
import { deleteCustomer, setDueDay } from '../../../domain/debts/customerCommands';
import { isCreditSale, type Customer, type DebtEntry } from '../../../domain/debts/types';
import { formatInteger, formatMoney, sumAmounts } from '../../../domain/money';
import { useLedgerValue, useSetting } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { CUSTOMER_WORDING } from '../accountWording';
import { AmountSheet } from '../entry/AmountSheet';
import { CustomerPickerSheet } from './CustomerPickerSheet';
import { MergeSheet } from './MergeSheet';
import { useDeleteAccount } from './useDeleteAccount';
import { useDueDayOptions } from './useDueDayOptions';

/** Returns the function that opens the customer's menu. */
export function useCustomerMenu(customer: Customer, entries: readonly DebtEntry[]): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'CustomerDetail'>['navigation']>();
  const openSheet = useOpenSheet();
  const askToDelete = useDeleteAccount(CUSTOMER_WORDING, customer, deleteCustomer);
  const { id: customerId, name } = customer;
  const balance = useLedgerValue((ledger) => getCustomerBalance(ledger, customer.id));
  const isOwing = balance > 0;
  const areCreditSalesRevenue = useSetting('areCreditSalesInCounterTotals') === false;
  const dueDayOptions = useDueDayOptions(customer, balance, (ledger, dueDay, context) =>
    setDueDay(ledger, { customerId, dueDay }, context),
  );

  function pickMergeTarget(): void {
    const onMerged = (keptId: string): void => navigation.setParams({ customerId: keptId });
    openSheet(
      <CustomerPickerSheet
        title={t('debts.merge.pickTitle')}
        customer={customer}
        onPick={({ id }) =>
          openSheet(<MergeSheet customerIds={[id, customerId]} onMerged={onMerged} />)
        }
      />,
    );
  }

  function confirmDeletion(): void {
    const warning = t(isOwing ? 'debts.detail.deleteOwing' : 'debts.detail.deleteOverpaid', {
      amount: formatMoney(Math.abs(balance)),
    });
    const salesTotal = sumAmounts(entries.filter(isCreditSale), ({ amount }) => amount);
    const sentences = [
      balance !== 0 && warning,
      t('debts.detail.deleteMessage', { name, entryCount: formatInteger(entries.length) }),
      areCreditSalesRevenue &&
        salesTotal > 0 &&
        t('debts.detail.deleteSales', { amount: formatMoney(salesTotal) }),
    ];
    askToDelete(sentences.filter(Boolean).join('\n\n'));
  }

  return () =>
    openSheet(
      <OptionSheet
        title={name}
        options={[
          ...dueDayOptions,
          isOwing && {
            icon: 'gift-outline',
            title: t('debts.kinds.writeOff'),
            onPress: () => openSheet(<AmountSheet customerId={customerId} kind="writeOff" />),
          },
          {
            icon: 'pencil-outline',
            title: t('debts.form.editTitle'),
            onPress: () => navigation.navigate('CustomerForm', { customerId }),
          },
          { icon: 'call-merge', title: t('debts.merge.title'), onPress: pickMergeTarget },
          {
            icon: 'trash-can-outline',
            tone: 'danger',
            title: t('debts.detail.delete'),
            onPress: confirmDeletion,
          },
        ]}
      />,
    );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../../components/MenuRow';
import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { SearchSheet } from '../../../components/sheets/SearchSheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import {
  findSimilarCustomers,
  getDebtOverview,
  searchCustomers,
} from '../../../domain/debts/overview';
import type { Customer } from '../../../domain/debts/types';
import { formatMoney } from '../../../domain/money';
import { recordOrderAsDebt } from '../../../domain/orders/recordOrderAsDebt';
import { calculateOrderTotals } from '../../../domain/orders/totals';
import type { Order } from '../../../domain/orders/types';
import { useCommand } from '../../../hooks/useCommand';
import { useLedger } from '../../../hooks/useLedger';
import { describeCustomer } from '../../shared/describeCustomer';

/** Lists the customers who match the order first, and offers to add its recipient. */
export function RecordDebtSheet({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const openConfirmation = useConfirm();
  const closeSheet = useCloseSheet();
  const { executeCommand } = useCommand();
  const [query, setQuery] = useState('');
  const amount = formatMoney(calculateOrderTotals(order).cod);

  const similarCustomers =
    query === '' ? findSimilarCustomers(ledger, order.customerName, order.phone ?? '') : [];
  const otherCustomers = searchCustomers(getDebtOverview(ledger).summaries, query)
    .map(({ customer }) => customer)
    .filter((customer) => !similarCustomers.includes(customer));
  // Null stands for a new customer.
  const choices: (Customer | null)[] = [...similarCustomers, null, ...otherCustomers];

  function confirmDebt(customer: Customer | null): void {
    const { code, courier, customerName } = order;
    const values = { name: customer?.name ?? customerName, amount, code };
    const sentences = [
      t(customer ? 'orders.debt.confirmMessage' : 'orders.debt.confirmNewMessage', values),
      values.name !== customerName && t('orders.debt.otherRecipient', { name: customerName }),
      courier !== undefined && t('orders.debt.leavesCourier', { courier }),
    ];
    const note = t('orders.debt.entryNote', { code });
    openConfirmation({
      title: t('orders.debt.confirmTitle', values),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('orders.debt.confirm', values),
      variant: 'primary',
      onConfirm: () =>
        executeCommand(
          recordOrderAsDebt,
          { orderId: order.id, customerId: customer?.id ?? null, note },
          {
            undoMessage: t('orders.debt.recorded', values),
            undoDetail: values.name,
            onSuccess: closeSheet,
          },
        ),
    });
  }

  return (
    <SearchSheet
      title={t('orders.debt.title')}
      subtitle={t('orders.debt.subtitle', { amount })}
      search={{ label: t('debts.overview.search'), query, onChangeQuery: setQuery }}
      data={choices}
      keyExtractor={(customer) => customer?.id ?? order.id}
      renderItem={({ item: customer }) =>
        customer ? (
          <MenuRow {...describeCustomer(ledger, customer)} onPress={() => confirmDebt(customer)} />
        ) : (
          <MenuRow
            icon="account-plus-outline"
            tone="info"
            title={t('orders.debt.newCustomer')}
            subtitle={order.customerName}
            onPress={() => confirmDebt(null)}
          />
        )
      }
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { AfterFirstPaint } from '../../../components/screen/AfterFirstPaint';
import { FormLayout } from '../../../components/screen/FormLayout';
import { MissingRecordScreen } from '../../../components/screen/MissingRecordScreen';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { SummaryCard } from '../../../components/SummaryCard';
import { findCustomer, findLinkedEntry } from '../../../domain/debts/lookup';
import { findOrder } from '../../../domain/orders/lookup';
import { deleteOrder } from '../../../domain/orders/orderCommands';
import { calculateOrderTotals } from '../../../domain/orders/totals';
import { useCommand } from '../../../hooks/useCommand';
import { useLedger } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { StatusButtons } from '../StatusButtons';
import { CollectionActions } from './CollectionActions';
import { OrderReceipt } from './OrderReceipt';
import { RecipientCard } from './RecipientCard';
import { StatusHistory } from './StatusHistory';

export function OrderDetailScreen({ route, navigation }: ScreenProps<'OrderDetail'>): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const ledger = useLedger();
  const openSheet = useOpenSheet();
  const confirm = useConfirm();
  const { execute } = useCommand();
  const order = findOrder(ledger, orderId);
  if (order === undefined) return <MissingRecordScreen title={t('orders.detail.missingTitle')} />;

  const { code, status } = order;
  const linkedEntry = status === 'completed' ? findLinkedEntry(ledger, orderId) : undefined;
  const debtor = linkedEntry && findCustomer(ledger, linkedEntry.customerId);

  function confirmDeletion(): void {
    confirm({
      title: t('orders.detail.deleteTitle', { code }),
      message: t('orders.detail.deleteMessage'),
      confirmLabel: t('orders.detail.delete'),
      onConfirm: () =>
        execute(deleteOrder, orderId, {
          undoMessage: t('orders.detail.deleted', { code }),
          onSuccess: () => navigation.goBack(),
        }),
    });
  }

  function openMenu(): void {
    openSheet(
      <OptionSheet
        title={code}
        options={[
          {
            icon: 'pencil-outline',
            title: t('orders.detail.edit'),
            onPress: () => navigation.navigate('OrderForm', { orderId }),
          },
          {
            icon: 'content-duplicate',
            title: t('orders.detail.duplicate'),
            onPress: () => navigation.navigate('OrderForm', { copiedOrderId: orderId }),
          },
          status === 'cancelled' && {
            icon: 'trash-can-outline',
            tone: 'danger',
            title: t('orders.detail.delete'),
            onPress: confirmDeletion,
          },
        ]}
      />,
    );
  }

  return (
    <FormLayout
      header={
        <BackHeader
          title={code}
          actions={
            <IconButton icon="dots-horizontal" label={t('common.more')} onPress={openMenu} />
          }
        />
      }
      footer={debtor ? null : <StatusButtons orders={[order]} />}
    >
      <SummaryCard
        title={t('orders.totals.cod')}
        amount={calculateOrderTotals(order).cod}
        pillText={t(`orders.statuses.${status}`)}
      />
      {debtor ? (
        <Notice
          tone="warning"
          icon="lock-outline"
          message={t('orders.debt.locked', { name: debtor.name })}
          actions={[
            {
              label: t('orders.debt.openCustomer'),
              onPress: () =>
                navigation.navigate('CustomerDetail', { customerId: debtor.id }, { pop: true }),
            },
          ]}
        />
      ) : (
        <CollectionActions order={order} />
      )}
      <RecipientCard order={order} />
      <AfterFirstPaint>
        <OrderReceipt order={order} />
        <StatusHistory order={order} />
      </AfterFirstPaint>
    </FormLayout>
  );
}

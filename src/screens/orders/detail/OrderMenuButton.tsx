import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { formatMoney } from '../../../domain/money';
import { deleteOrder } from '../../../domain/orders/orderCommands';
import { useCommand } from '../../../hooks/useCommand';
import type { OrderPartProps } from './OrderSummary';
import { RecordDebtSheet } from './RecordDebtSheet';
import { useCopyCourierText } from './useCopyCourierText';

export function OrderMenuButton({ order, codState }: OrderPartProps): ReactElement {
  const { id: orderId, code, returnFee } = order;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const openConfirmation = useConfirm();
  const { executeCommand } = useCommand();
  const copyCourierText = useCopyCourierText(order);

  function confirmDeletion(): void {
    openConfirmation({
      title: t('orders.detail.deleteTitle', { code }),
      message:
        returnFee === undefined
          ? t('orders.detail.deleteMessage')
          : t('orders.detail.deleteWithFeeMessage', { amount: formatMoney(returnFee) }),
      confirmLabel: t('orders.detail.delete'),
      onConfirm: () =>
        executeCommand(deleteOrder, orderId, {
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
            icon: 'cart-plus',
            title: t('orders.detail.duplicate'),
            onPress: () => navigation.navigate('OrderForm', { copiedOrderId: orderId }),
          },
          order.status !== 'cancelled' && {
            icon: 'content-copy',
            title: t('orders.detail.copy'),
            onPress: copyCourierText,
          },
          codState === 'held' && {
            icon: 'notebook-plus-outline',
            title: t('orders.debt.title'),
            subtitle: t('orders.debt.notCollected'),
            onPress: () => openSheet(<RecordDebtSheet order={order} />),
          },
          order.status === 'cancelled' &&
            order.codReceiptId === undefined && {
              icon: 'trash-can-outline',
              tone: 'danger',
              title: t('orders.detail.delete'),
              onPress: confirmDeletion,
            },
        ]}
      />,
    );
  }

  return <IconButton icon="dots-horizontal" label={t('common.more')} onPress={openMenu} />;
}

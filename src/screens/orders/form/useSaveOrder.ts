import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { useShowToast } from '../../../components/Toast';
import { findPutRecord } from '../../../domain/ledger/changes';
import { formatMoney, sumAmounts } from '../../../domain/money';
import { addOrder, updateOrder, type OrderInput } from '../../../domain/orders/orderCommands';
import {
  calculateLineTotal,
  calculateOrderTotals,
  isTotalWithinLimit,
} from '../../../domain/orders/totals';
import { listTypedAmounts, scaleTypedAmounts } from '../../../domain/orders/typedAmounts';
import type { Order } from '../../../domain/orders/types';
import { listDoubtfulAmounts } from '../../../domain/smallAmounts';
import { useCommand } from '../../../hooks/useCommand';
import type { Commit } from '../../../state/LedgerSession';
import { useAskAboutThousands } from '../../shared/useAskAboutThousands';

interface OrderSaver {
  readonly isSaving: boolean;
  /** Asks first about amounts below 1.000 ₫, and about a discount above the goods value. */
  readonly saveOrder: (input: OrderInput, onSaved: (order: Order) => void) => void;
}

export function useSaveOrder(editedOrder: Order | undefined, isLocked: boolean): OrderSaver {
  const { t } = useTranslation();
  const openConfirmation = useConfirm();
  const askAboutThousands = useAskAboutThousands();
  const showToast = useShowToast();
  const { executeCommand, isSaving } = useCommand();

  function confirmDiscountAndSave(input: OrderInput, onSaved: (order: Order) => void): void {
    function onSuccess({ changes }: Commit): void {
      const order = findPutRecord(changes, 'orders');
      if (order === undefined) return;
      showToast({
        message: t('orders.form.saved', { code: order.code }),
        detail: order.customerName,
      });
      onSaved(order);
    }

    function commitOrder(): void {
      if (editedOrder === undefined) void executeCommand(addOrder, input, { onSuccess });
      else void executeCommand(updateOrder, { ...input, orderId: editedOrder.id }, { onSuccess });
    }

    // The command refuses a total above the limit, and a locked order's amounts cannot change.
    if (isLocked || !isTotalWithinLimit(input)) return commitOrder();
    const subtotal = sumAmounts(input.items, calculateLineTotal);
    if (input.discount <= subtotal) return commitOrder();
    openConfirmation({
      title: t('orders.form.discountTitle'),
      message: t('orders.form.discountMessage', {
        subtotal: formatMoney(subtotal),
        discount: formatMoney(input.discount),
        cod: formatMoney(calculateOrderTotals(input).cod),
      }),
      confirmLabel: t('orders.form.discountConfirm'),
      cancelLabel: t('orders.form.discountCancel'),
      onConfirm: commitOrder,
    });
  }

  function saveOrder(input: OrderInput, onSaved: (order: Order) => void): void {
    const storedAmounts = editedOrder ? listTypedAmounts(editedOrder) : [];
    const amounts = listDoubtfulAmounts(listTypedAmounts(input), storedAmounts);
    askAboutThousands(amounts, (factor) =>
      confirmDiscountAndSave(scaleTypedAmounts(input, amounts, factor), onSaved),
    );
  }

  return { isSaving, saveOrder };
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/fields/Field';
import { AmountField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import {
  cancelOrders,
  returnSettledOrder,
  updateCancellation,
} from '../../../domain/couriers/returns';
import { formatInteger, parseAmount } from '../../../domain/money';
import { CANCEL_REASONS, type CancelReason, type Order } from '../../../domain/orders/types';
import { listDoubtfulAmounts } from '../../../domain/smallAmounts';
import { useCommand } from '../../../hooks/useCommand';
import { useAskAboutThousands } from '../../shared/useAskAboutThousands';
import { formatOrderName, formatStatusChange } from './formatStatusChange';

interface CancellationSheetProps {
  /** Orders to cancel, one settled order to return, or one cancelled order to edit. */
  readonly orders: readonly Order[];
  readonly onSaved?: () => void;
}

export function CancellationSheet({ orders, onSaved }: CancellationSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const askAboutThousands = useAskAboutThousands();
  const { executeCommand, isSaving } = useCommand();
  const editedOrder = orders.find(({ status }) => status === 'cancelled');
  const settledOrder = orders.find(({ status }) => status === 'completed');
  const initialReason = settledOrder ? 'returned' : (editedOrder?.cancelReason ?? 'none');
  const initialFeeText = editedOrder?.returnFee ? formatInteger(editedOrder.returnFee) : '';
  const [reason, setReason] = useState<CancelReason | 'none'>(initialReason);
  const [feeText, setFeeText] = useState(initialFeeText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const typedFee = feeText.trim() === '' ? 0 : parseAmount(feeText);
  const isBatch = orders.length > 1;
  const cancelTitle = isBatch
    ? t('orders.cancel.titleMany', { orderCount: orders.length })
    : t('orders.cancel.title', { code: orders[0]?.code });

  function onSuccess(): void {
    closeSheet();
    onSaved?.();
  }

  function saveCancellation(returnFee: number): void {
    const cancellation = { reason: reason === 'none' ? null : reason, returnFee };
    if (editedOrder) {
      void executeCommand(
        updateCancellation,
        { ...cancellation, orderId: editedOrder.id },
        {
          undoMessage: t('orders.cancel.updated'),
          undoDetail: formatOrderName(editedOrder),
          onSuccess,
        },
      );
      return;
    }
    const options = { ...formatStatusChange(orders, 'cancelled'), onSuccess };
    if (settledOrder) {
      void executeCommand(
        returnSettledOrder,
        { ...cancellation, orderId: settledOrder.id },
        options,
      );
    } else {
      void executeCommand(
        cancelOrders,
        { ...cancellation, orderIds: orders.map(({ id }) => id) },
        options,
      );
    }
  }

  function submitCancellation(): void {
    setIsSubmitted(true);
    if (typedFee === null) return;
    const amounts = listDoubtfulAmounts([typedFee], [editedOrder?.returnFee]);
    askAboutThousands(amounts, (factor) => saveCancellation(typedFee * factor));
  }

  return (
    <FormSheet
      title={editedOrder ? t('orders.cancel.editTitle') : cancelTitle}
      isDirty={feeText !== initialFeeText}
      footer={
        <Button
          label={t(editedOrder ? 'common.save' : 'orders.cancel.confirm')}
          variant={editedOrder ? 'primary' : 'danger'}
          isLoading={isSaving}
          onPress={submitCancellation}
        />
      }
    >
      {settledOrder ? <Notice message={t('orders.cancel.afterReceipt')} /> : null}
      <Field label={t('orders.cancel.reason')}>
        <ChipGroup
          label={t('orders.cancel.reason')}
          values={CANCEL_REASONS}
          selectedValue={reason}
          onSelect={(value) => setReason(value === reason ? 'none' : value)}
          getLabel={(value) => t(`orders.cancelReasons.${value as CancelReason}`)}
        />
      </Field>
      <AmountField
        label={t(isBatch ? 'orders.cancel.returnFeeEach' : 'orders.cancel.returnFee')}
        hint={t('orders.cancel.returnFeeHint')}
        error={isSubmitted && typedFee === null ? t('common.validation.amountUnreadable') : ''}
        placeholder="0"
        selectTextOnFocus
        value={feeText}
        onChangeText={setFeeText}
      />
    </FormSheet>
  );
}

import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EDIT_OPTIONS } from '../../../components/fields/FormField';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useShowToast } from '../../../components/Toast';
import { formatInteger } from '../../../domain/money';
import { listOrders } from '../../../domain/orders/lookup';
import { proposeItems, type ProposedItem } from '../../../domain/orders/messages/proposeItems';
import { addFormItems, type OrderFormValues } from '../../../domain/orders/orderForm';
import {
  MAX_MESSAGE_LENGTH,
  splitOrderMessage,
  type OrderMessage,
} from '../../../domain/orders/parseOrderMessage';
import { RECIPIENT_FIELDS } from '../../../domain/orders/recipient';
import { getProductCatalog } from '../../../domain/orders/suggestions';
import { useLedger } from '../../../hooks/useLedger';
import { PasteSheet } from '../../shared/PasteSheet';
import { ProposedItemsCard } from './ProposedItemsCard';

interface MessagePasteProps {
  readonly canAddItems: boolean;
  readonly onRecipient: (recipient: OrderMessage) => void;
}

/** The paste button, and the products that the last pasted message names. */
export function MessagePaste({ canAddItems, onRecipient }: MessagePasteProps): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { getValues, setValue } = useFormContext<OrderFormValues>();
  const [proposedItems, setProposedItems] = useState<readonly ProposedItem[]>([]);

  function readMessage(text: string): string | null {
    if (text.length > MAX_MESSAGE_LENGTH) {
      return t('orders.form.pasteTooLong', { limit: formatInteger(MAX_MESSAGE_LENGTH) });
    }
    const { recipient, otherClauses } = splitOrderMessage(text);
    const catalog = canAddItems ? getProductCatalog(listOrders(ledger.orders)) : [];
    const items = proposeItems(otherClauses, catalog);
    const missingFields = RECIPIENT_FIELDS.filter((field) => recipient[field] === null);
    if (missingFields.length === RECIPIENT_FIELDS.length && items.length === 0) {
      return t('orders.form.pasteNothing');
    }
    onRecipient(recipient);
    if (items.length > 0) setProposedItems(items);
    const fields = missingFields
      .map((field) => t(`orders.form.recipientFields.${field}`))
      .join(', ');
    showToast({
      message: t('orders.form.pasted'),
      detail: fields === '' ? undefined : t('orders.form.pasteMissing', { fields }),
    });
    return null;
  }

  function addItems(items: readonly ProposedItem[]): void {
    setValue('items', addFormItems(getValues('items'), items), EDIT_OPTIONS);
    setProposedItems([]);
  }

  const pasteSheet = (
    <PasteSheet
      title={t('orders.form.paste')}
      label={t('orders.form.pasteLabel')}
      hint={t('orders.form.pasteHint')}
      example={t('orders.form.pasteExample')}
      submitLabel={t('orders.form.pasteSubmit')}
      onSubmit={readMessage}
    />
  );
  return (
    <>
      <Button
        variant="tinted"
        icon="message-text-outline"
        label={t('orders.form.paste')}
        onPress={() => openSheet(pasteSheet)}
      />
      {proposedItems.length > 0 ? (
        <ProposedItemsCard
          items={proposedItems}
          onConfirm={addItems}
          onDismiss={() => setProposedItems([])}
        />
      ) : null}
    </>
  );
}

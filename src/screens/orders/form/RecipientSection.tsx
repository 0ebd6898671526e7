import { useDeferredValue, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EDIT_OPTIONS, FormField } from '../../../components/fields/FormField';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useShowToast } from '../../../components/Toast';
import { formatInteger } from '../../../domain/money';
import type { OrderFormValues } from '../../../domain/orders/orderForm';
import {
  MAX_MESSAGE_LENGTH,
  parseOrderMessage,
  type OrderMessage,
} from '../../../domain/orders/parseOrderMessage';
import { suggestCustomers } from '../../../domain/orders/suggestions';
import { formatPhone } from '../../../domain/phone';
import { useLedger } from '../../../hooks/useLedger';
import { ContactPicker } from '../../shared/ContactPicker';
import { PasteSheet } from '../../shared/PasteSheet';
import { SuggestionList } from './SuggestionList';

const NO_TYPING = { field: '', query: '' };

export function RecipientSection(): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { control, setValue, setFocus } = useFormContext<OrderFormValues>();
  const phone = useWatch({ control, name: 'phone' });
  const [typing, setTyping] = useState(NO_TYPING);
  const { field: typedField, query } = useDeferredValue(typing);
  const customers = suggestCustomers(ledger, query);

  /** Leaves a field as it is when the source has nothing for it. */
  function fillRecipient(recipient: OrderMessage): void {
    if (recipient.customerName) setValue('customerName', recipient.customerName, EDIT_OPTIONS);
    if (recipient.phone) setValue('phone', formatPhone(recipient.phone), EDIT_OPTIONS);
    if (recipient.address) setValue('address', recipient.address, EDIT_OPTIONS);
    setTyping(NO_TYPING);
  }

  function readMessage(text: string): string | null {
    if (text.length > MAX_MESSAGE_LENGTH)
      return t('orders.form.pasteTooLong', { limit: formatInteger(MAX_MESSAGE_LENGTH) });
    const recipient = parseOrderMessage(text);
    if (Object.values(recipient).every((value) => value === null))
      return t('orders.form.pasteNothing');
    fillRecipient(recipient);
    showToast({ message: t('orders.form.pasted') });
    return null;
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
  const suggestionList = (
    <SuggestionList
      suggestions={customers.map(({ name, ...details }) => ({
        title: name,
        subtitle: [formatPhone(details.phone ?? ''), details.address].filter(Boolean).join(' · '),
        onPress: () => fillRecipient({ customerName: name, ...details }),
      }))}
    />
  );

  return (
    <>
      <ContactPicker
        title={t('common.customer')}
        phone={phone}
        onPickName={(name) => setValue('customerName', name, EDIT_OPTIONS)}
        onPickPhone={(pickedPhone) => setValue('phone', pickedPhone, EDIT_OPTIONS)}
      />
      <Button
        variant="tinted"
        icon="message-text-outline"
        label={t('orders.form.paste')}
        onPress={() => openSheet(pasteSheet)}
      />
      <FormField
        isRequired
        control={control}
        name="customerName"
        label={t('common.customerName')}
        autoCapitalize="words"
        enterKeyHint="next"
        onChangeText={(text) => setTyping({ field: 'customerName', query: text })}
        onSubmitEditing={() => setFocus('phone')}
      />
      {typedField === 'customerName' ? suggestionList : null}
      <FormField
        control={control}
        name="phone"
        label={t('common.phone')}
        inputMode="tel"
        enterKeyHint="next"
        onChangeText={(text) => setTyping({ field: 'phone', query: text })}
        onSubmitEditing={() => setFocus('address')}
      />
      {typedField === 'phone' ? suggestionList : null}
      <FormField
        control={control}
        name="address"
        label={t('orders.form.address')}
        onFocus={() => setTyping(NO_TYPING)}
      />
    </>
  );
}

import { useDeferredValue, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EDIT_OPTIONS, FormField } from '../../../components/fields/FormField';
import { Notice } from '../../../components/Notice';
import { countRefusedParcels } from '../../../domain/couriers/returns';
import type { OrderFormValues } from '../../../domain/orders/orderForm';
import type { OrderMessage } from '../../../domain/orders/parseOrderMessage';
import {
  mergeRecipient,
  RECIPIENT_FIELDS,
  type FilledRecipient,
  type RecipientValues,
} from '../../../domain/orders/recipient';
import { suggestCustomers } from '../../../domain/orders/suggestions';
import { formatPhone } from '../../../domain/phone';
import { useLedger } from '../../../hooks/useLedger';
import { ContactPicker } from '../../shared/ContactPicker';
import { MessagePaste } from './MessagePaste';
import { SuggestionList } from './SuggestionList';

interface RecipientSectionProps {
  readonly initialValues: RecipientValues;
  readonly canAddItems: boolean;
}

const NO_TYPING = { field: '', query: '' };

export function RecipientSection({
  initialValues,
  canAddItems,
}: RecipientSectionProps): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { control, getValues, setValue, setFocus } = useFormContext<OrderFormValues>();
  const phone = useWatch({ control, name: 'phone' });
  const [filled, setFilled] = useState<FilledRecipient>({ ...initialValues, isFromMessage: false });
  const [addressHeight, setAddressHeight] = useState(0);
  const [typing, setTyping] = useState(NO_TYPING);
  const { field: typedField, query } = useDeferredValue(typing);
  const customers = suggestCustomers(ledger, query);
  const parcelCount = countRefusedParcels(ledger, phone);

  function fillRecipient(recipient: OrderMessage, isFromMessage: boolean): void {
    const values = mergeRecipient(getValues(), filled, recipient);
    for (const field of RECIPIENT_FIELDS) {
      setValue(field, values[field], { ...EDIT_OPTIONS, shouldValidate: values[field] !== '' });
    }
    // A message with only an address or only products does not start a new recipient.
    const hasPerson = Boolean(recipient.customerName || recipient.phone);
    const isBlank = values.customerName === '' && values.phone === '';
    setFilled({
      ...values,
      isFromMessage: hasPerson || isBlank ? isFromMessage : filled.isFromMessage,
    });
    setTyping(NO_TYPING);
  }

  function fillContactName(customerName: string): void {
    // A contact often has another name than the one in the customer's own message.
    if (filled.isFromMessage) setValue('customerName', customerName, EDIT_OPTIONS);
    else fillRecipient({ customerName, phone: null, address: null }, false);
  }

  const suggestionList = (
    <SuggestionList
      suggestions={customers.map(({ name, ...details }) => ({
        title: name,
        subtitle: [formatPhone(details.phone ?? ''), details.address].filter(Boolean).join(' · '),
        onPress: () => fillRecipient({ customerName: name, ...details }, false),
      }))}
    />
  );

  return (
    <>
      <ContactPicker
        title={t('common.customer')}
        phone={phone}
        onPickName={fillContactName}
        onPickPhone={(pickedPhone) => setValue('phone', pickedPhone, EDIT_OPTIONS)}
      />
      <MessagePaste
        canAddItems={canAddItems}
        onRecipient={(recipient) => fillRecipient(recipient, true)}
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
      {parcelCount > 0 ? (
        <Notice
          tone="warning"
          icon="package-variant-remove"
          message={t('orders.form.refused', { parcelCount })}
        />
      ) : null}
      {typedField === 'phone' ? suggestionList : null}
      {/* The key makes the field measure a filled-in address, as it does a typed one. */}
      <FormField
        key={filled.address}
        multiline
        control={control}
        name="address"
        label={t('orders.form.address')}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={{ minHeight: addressHeight }}
        onContentSizeChange={({ nativeEvent }) => setAddressHeight(nativeEvent.contentSize.height)}
        onFocus={() => setTyping(NO_TYPING)}
      />
    </>
  );
}

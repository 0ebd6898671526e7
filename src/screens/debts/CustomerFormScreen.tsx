import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EDIT_OPTIONS, FormField } from '../../components/fields/FormField';
import { Notice } from '../../components/Notice';
import { FormLayout } from '../../components/screen/FormLayout';
import { BackHeader } from '../../components/screen/ScreenHeader';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import {
  createCustomerFormValues,
  customerFormSchema,
  isSuspiciouslySmall,
  readCustomerForm,
  type CustomerFormValues,
} from '../../domain/debts/customerForm';
import { listOpeningEntries } from '../../domain/debts/lookup';
import { formatInteger, formatMoney } from '../../domain/money';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { ContactPicker } from '../shared/ContactPicker';
import { DateField } from '../shared/DateField';
import { useSaveCustomer } from './useSaveCustomer';

export function CustomerFormScreen({
  route,
  navigation,
}: ScreenProps<'CustomerForm'>): ReactElement {
  const { customerId, phone: searchedPhone } = route.params;
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const openSheet = useOpenSheet();
  const storedValues = createCustomerFormValues(ledger, customerId, today);
  const { control, handleSubmit, setValue, setFocus, formState } = useForm<CustomerFormValues>({
    defaultValues: { ...storedValues, phone: searchedPhone ?? storedValues.phone },
    resolver: yupResolver(customerFormSchema),
  });
  const [phone, openingDay] = useWatch({ control, name: ['phone', 'openingDay'] });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const { saveCustomer, isSaving } = useSaveCustomer(customerId, (savedId) => {
    allowLeaving();
    navigation.popTo('CustomerDetail', { customerId: savedId });
  });
  const openingEntries = customerId === undefined ? [] : listOpeningEntries(ledger, customerId);

  function submit(values: CustomerFormValues): void {
    const input = readCustomerForm(values);
    const amount = input.openingAmount;
    if (!isSuspiciouslySmall(amount) || amount === openingEntries[0]?.amount) {
      return saveCustomer(input);
    }
    const openingAmount = amount * 1_000;
    return openSheet(
      <OptionSheet
        title={t('debts.form.smallTitle')}
        options={[
          {
            icon: 'notebook-outline',
            tone: 'info',
            title: t('debts.form.saveThousands', { amount: formatMoney(openingAmount) }),
            onPress: () => {
              setValue('openingAmount', formatInteger(openingAmount), EDIT_OPTIONS);
              saveCustomer({ ...input, openingAmount });
            },
          },
          {
            icon: 'check',
            title: t('debts.form.saveSmall', { amount: formatMoney(amount) }),
            onPress: () => saveCustomer(input),
          },
        ]}
      >
        <AppText color="textSecondary">
          {t('debts.form.smallMessage', { amount: formatMoney(amount) })}
        </AppText>
      </OptionSheet>,
    );
  }

  function pickContactName(name: string): void {
    // The name in the book is the owner's own, and the phone's contact may use another.
    if (customerId === undefined) setValue('name', name, EDIT_OPTIONS);
  }

  return (
    <FormLayout
      header={
        <BackHeader
          title={t(customerId === undefined ? 'debts.addCustomer' : 'debts.form.editTitle')}
        />
      }
      footer={
        <Button label={t('debts.form.save')} isLoading={isSaving} onPress={handleSubmit(submit)} />
      }
    >
      <ContactPicker
        title={t('common.customer')}
        phone={phone}
        onPickName={pickContactName}
        onPickPhone={(pickedPhone) =>
          setValue('phone', pickedPhone || storedValues.phone, EDIT_OPTIONS)
        }
      />
      <FormField
        isRequired
        control={control}
        name="name"
        label={t('common.customerName')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label={t('common.phone')}
        inputMode="tel"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('openingAmount')}
      />
      {openingEntries.length > 1 ? (
        <Notice message={t('debts.form.severalOpenings', { entryCount: openingEntries.length })} />
      ) : (
        <>
          <FormField
            isAmount
            control={control}
            name="openingAmount"
            label={t('debts.form.openingAmount')}
            hint={t('debts.form.openingHint')}
          />
          <DateField
            label={t('debts.form.openingDay')}
            day={openingDay}
            onPick={(day) => setValue('openingDay', day, EDIT_OPTIONS)}
          />
        </>
      )}
      <FormField
        multiline
        control={control}
        name="note"
        label={t('common.note')}
        hint={t('debts.form.noteHint')}
      />
    </FormLayout>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EDIT_OPTIONS, FormField } from '../../components/fields/FormField';
import { FormLayout } from '../../components/screen/FormLayout';
import { BackHeader } from '../../components/screen/ScreenHeader';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { addCustomers, updateCustomer } from '../../domain/debts/customerCommands';
import {
  createCustomerFormValues,
  customerFormSchema,
  readCustomerForm,
  type CustomerFormValues,
} from '../../domain/debts/customerForm';
import { findSimilarCustomers } from '../../domain/debts/overview';
import { findPutRecord } from '../../domain/ledger/changes';
import { useCommand } from '../../hooks/useCommand';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { ContactPicker } from '../shared/ContactPicker';
import { DateField } from '../shared/DateField';
import { describeCustomer } from '../shared/describeCustomer';

const MAX_SIMILAR_COUNT = 5;

export function CustomerFormScreen({
  route,
  navigation,
}: ScreenProps<'CustomerForm'>): ReactElement {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const openSheet = useOpenSheet();
  const { execute, isSaving } = useCommand();
  const { control, handleSubmit, setValue, setFocus, formState } = useForm<CustomerFormValues>({
    defaultValues: createCustomerFormValues(ledger, customerId, today),
    resolver: yupResolver(customerFormSchema),
  });
  const [phone, openingDay] = useWatch({ control, name: ['phone', 'openingDay'] });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function showCustomer(id: string): void {
    allowLeaving();
    navigation.popTo('CustomerDetail', { customerId: id });
  }

  function addCustomer(values: CustomerFormValues): Promise<void> {
    return execute(addCustomers, [readCustomerForm(values)], {
      onSuccess: ({ changes }) => {
        const customer = findPutRecord(changes, 'customers');
        if (customer) showCustomer(customer.id);
      },
    });
  }

  function save(values: CustomerFormValues): Promise<void> | void {
    if (customerId !== undefined) {
      return execute(
        updateCustomer,
        { customerId, ...readCustomerForm(values) },
        { undoMessage: t('debts.form.saved'), onSuccess: () => showCustomer(customerId) },
      );
    }
    const similarCustomers = findSimilarCustomers(ledger, values.name, values.phone);
    if (similarCustomers.length === 0) return addCustomer(values);
    openSheet(
      <OptionSheet
        title={t('debts.form.similarTitle')}
        options={[
          ...similarCustomers.slice(0, MAX_SIMILAR_COUNT).map((customer) => ({
            ...describeCustomer(ledger, customer),
            onPress: () => showCustomer(customer.id),
          })),
          {
            icon: 'account-plus-outline',
            title: t('debts.form.addAnyway'),
            onPress: () => addCustomer(values),
          },
        ]}
      >
        <AppText color="textSecondary">{t('debts.form.similarMessage')}</AppText>
      </OptionSheet>,
    );
  }

  return (
    <FormLayout
      header={
        <BackHeader
          title={t(customerId === undefined ? 'debts.addCustomer' : 'debts.form.editTitle')}
        />
      }
      footer={
        <Button label={t('debts.form.save')} isLoading={isSaving} onPress={handleSubmit(save)} />
      }
    >
      <ContactPicker
        title={t('common.customer')}
        phone={phone}
        onPickName={(name) => setValue('name', name, EDIT_OPTIONS)}
        onPickPhone={(pickedPhone) => setValue('phone', pickedPhone, EDIT_OPTIONS)}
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

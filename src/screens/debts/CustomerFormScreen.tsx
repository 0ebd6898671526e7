import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createCustomerFormValues, customerFormSchema } from '../../domain/debts/customerForm';
import { findCustomer, listOpeningEntries } from '../../domain/debts/lookup';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { AccountForm } from './AccountForm';
import { CUSTOMER_WORDING } from './accountWording';
import { useAccountForm } from './useAccountForm';
import { useSaveCustomer } from './useSaveCustomer';

export function CustomerFormScreen({
  route,
  navigation,
}: ScreenProps<'CustomerForm'>): ReactElement {
  const { customerId, phone: searchedPhone } = route.params;
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const customer = customerId === undefined ? undefined : findCustomer(ledger, customerId);
  const openingEntries = customer ? listOpeningEntries(ledger, customer.id) : [];
  const storedValues = createCustomerFormValues(customer, openingEntries[0], today);
  const { form, allowLeaving } = useAccountForm(customerFormSchema, {
    ...storedValues,
    phone: searchedPhone ?? storedValues.phone,
  });
  const { saveCustomer, isSaving } = useSaveCustomer(customerId, (savedId) => {
    allowLeaving();
    navigation.popTo('CustomerDetail', { customerId: savedId });
  });
  return (
    <AccountForm
      wording={CUSTOMER_WORDING}
      title={t(customerId === undefined ? 'debts.addCustomer' : 'debts.form.editTitle')}
      form={form}
      account={customer}
      openingEntries={openingEntries}
      isSaving={isSaving}
      onSave={saveCustomer}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/sheets/ConfirmSheet';
import type { CustomerInput } from '../../domain/debts/customerCommands';
import { createCustomerFormValues } from '../../domain/debts/customerForm';
import { findPutRecord } from '../../domain/ledger/changes';
import { findSupplier, getSupplierEntries } from '../../domain/suppliers/lookup';
import { saveSupplier } from '../../domain/suppliers/supplierCommands';
import { isNameTaken, supplierFormSchema } from '../../domain/suppliers/supplierForm';
import { useCommand } from '../../hooks/useCommand';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import type { Commit } from '../../state/LedgerSession';
import { AccountForm } from '../debts/AccountForm';
import { SUPPLIER_WORDING } from '../debts/accountWording';
import { useAccountForm } from '../debts/useAccountForm';

export function SupplierFormScreen({
  route,
  navigation,
}: ScreenProps<'SupplierForm'>): ReactElement {
  const { supplierId } = route.params;
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const askConfirmation = useConfirm();
  const { executeCommand, isSaving } = useCommand();
  const supplier = supplierId === undefined ? undefined : findSupplier(ledger, supplierId);
  const entries = supplier ? getSupplierEntries(ledger, supplier.id) : [];
  const openingEntries = entries.filter(({ type }) => type === 'opening');
  const { form, allowLeaving } = useAccountForm(
    supplierFormSchema,
    createCustomerFormValues(supplier, openingEntries[0], today),
  );

  function showSupplier({ changes }: Commit): void {
    const savedSupplier = findPutRecord(changes, 'suppliers');
    allowLeaving();
    if (savedSupplier) navigation.popTo('SupplierDetail', { supplierId: savedSupplier.id });
  }

  function submitSupplier(input: CustomerInput): void {
    const onConfirm = (): void =>
      void executeCommand(
        saveSupplier,
        { ...input, supplierId },
        { undoMessage: supplier && t('suppliers.form.saved'), onSuccess: showSupplier },
      );
    if (!isNameTaken(ledger, input.name, supplier)) return onConfirm();
    return askConfirmation({
      title: t('suppliers.form.similarTitle'),
      message: t('suppliers.form.similarMessage', { name: input.name.trim() }),
      confirmLabel: t('suppliers.form.saveAnyway'),
      variant: 'primary',
      onConfirm,
    });
  }

  return (
    <AccountForm
      wording={SUPPLIER_WORDING}
      title={t(supplierId === undefined ? 'suppliers.add' : 'suppliers.form.editTitle')}
      form={form}
      account={supplier}
      openingEntries={openingEntries}
      isSaving={isSaving}
      onSave={submitSupplier}
    />
  );
}

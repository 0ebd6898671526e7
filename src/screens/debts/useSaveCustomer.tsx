import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import type { MenuRowProps } from '../../components/MenuRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import {
  addCustomers,
  addToCustomer,
  updateCustomer,
  type CustomerEdit,
  type CustomerInput,
} from '../../domain/debts/customerCommands';
import { isIdentityChanged } from '../../domain/debts/customerForm';
import { findCustomer } from '../../domain/debts/lookup';
import { findSimilarCustomers } from '../../domain/debts/overview';
import type { Customer } from '../../domain/debts/types';
import { findPutRecord } from '../../domain/ledger/changes';
import { formatMoney } from '../../domain/money';
import { parseOptionalPhone } from '../../domain/phone';
import { useCommand } from '../../hooks/useCommand';
import { useLedger } from '../../hooks/useLedger';
import { describeCustomer } from '../shared/describeCustomer';
import { MergeSheet } from './detail/MergeSheet';
import { useCorrection } from './entry/useCorrection';

const MAX_SIMILAR_COUNT = 5;

interface CustomerSaver {
  readonly isSaving: boolean;
  readonly saveCustomer: (input: CustomerInput) => void;
}

/** Saves the customer form, and first asks about any customer with the same name or phone. */
export function useSaveCustomer(
  customerId: string | undefined,
  showCustomer: (customerId: string) => void,
): CustomerSaver {
  const { t } = useTranslation();
  const ledger = useLedger();
  const openSheet = useOpenSheet();
  const { executeCommand, isSaving: isAdding } = useCommand();
  const { runCorrection, isSaving: isCorrecting } = useCorrection();

  function askAboutSimilar(
    input: CustomerInput,
    message: string,
    onPick: (customer: Customer) => void,
    separateOption: MenuRowProps & { onPress: () => void },
  ): void {
    const customers = findSimilarCustomers(ledger, input.name, input.phone)
      .filter(({ id }) => id !== customerId)
      .slice(0, MAX_SIMILAR_COUNT);
    if (customers.length === 0) return separateOption.onPress();
    const options = customers.map((customer) => ({
      ...describeCustomer(ledger, customer),
      onPress: () => onPick(customer),
    }));
    return openSheet(
      <OptionSheet title={t('debts.form.similarTitle')} options={[...options, separateOption]}>
        <AppText color="textSecondary">{message}</AppText>
      </OptionSheet>,
    );
  }

  function offerTypedDetails(input: CustomerInput, { id, name, phone }: Customer): void {
    const typedDetails = [
      input.openingAmount > 0 &&
        t('debts.form.typedOpening', { amount: formatMoney(input.openingAmount) }),
      ![null, phone].includes(parseOptionalPhone(input.phone)) &&
        t('debts.form.typedPhone', { phone: input.phone.trim() }),
      input.note.trim() !== '' && t('debts.form.typedNote', { note: input.note.trim() }),
    ].filter(Boolean);
    const onSuccess = (): void => showCustomer(id);
    if (typedDetails.length === 0) return onSuccess();
    const options = { customerIds: [id], undoMessage: t('debts.form.added'), onSuccess };
    return openSheet(
      <OptionSheet
        title={t('debts.form.addTypedTitle')}
        subtitle={name}
        options={[
          {
            icon: 'playlist-plus',
            tone: 'info',
            title: t('debts.form.addTyped'),
            onPress: () => runCorrection(addToCustomer, { ...input, customerId: id }, options),
          },
          { icon: 'account-outline', title: t('debts.form.openOnly'), onPress: onSuccess },
        ]}
      >
        <AppText color="textSecondary">{typedDetails.join('\n')}</AppText>
      </OptionSheet>,
    );
  }

  function saveNewCustomer(input: CustomerInput): void {
    askAboutSimilar(
      input,
      t('debts.form.similarMessage'),
      (other) => offerTypedDetails(input, other),
      {
        icon: 'account-plus-outline',
        title: t('debts.form.addAnyway'),
        onPress: () =>
          executeCommand(addCustomers, [input], {
            onSuccess: ({ changes }) => {
              const customer = findPutRecord(changes, 'customers');
              if (customer) showCustomer(customer.id);
            },
          }),
      },
    );
  }

  function saveEdit(edit: CustomerEdit): void {
    const commitEdit = (): void =>
      runCorrection(updateCustomer, edit, {
        customerIds: [edit.customerId],
        undoMessage: t('debts.form.saved'),
        onSuccess: () => showCustomer(edit.customerId),
      });
    const openMerge = ({ id }: Customer): void =>
      openSheet(
        <MergeSheet customerIds={[id, edit.customerId]} edit={edit} onMerged={showCustomer} />,
      );
    const customer = findCustomer(ledger, edit.customerId);
    if (customer === undefined || !isIdentityChanged(customer, edit)) return commitEdit();
    return askAboutSimilar(edit, t('debts.form.mergeMessage'), openMerge, {
      icon: 'account-multiple-outline',
      title: t('debts.form.keepSeparate'),
      onPress: commitEdit,
    });
  }

  return {
    isSaving: isAdding || isCorrecting,
    saveCustomer: (input) =>
      customerId === undefined ? saveNewCustomer(input) : saveEdit({ ...input, customerId }),
  };
}

import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormField } from '../../components/fields/FormField';
import { PickerField } from '../../components/fields/PickerField';
import { Notice } from '../../components/Notice';
import { FormSheet } from '../../components/sheets/FormSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet, useOpenSheet } from '../../components/sheets/SheetProvider';
import { bankAccountSchema, normalizeBankAccount } from '../../domain/debts/bank/bankAccount';
import { getBankName } from '../../domain/debts/bank/banks';
import { removeBankAccount, updateSettings, type BankAccount } from '../../domain/ledger/settings';
import { useCommand } from '../../hooks/useCommand';
import { useSetting } from '../../hooks/useLedger';
import { BankPickerSheet } from './BankPickerSheet';
import { PaymentCard } from './PaymentCard';

interface BankAccountSheetProps {
  /** Called once the owner has saved an account and seen its test code. */
  readonly onDone?: () => void;
}

const BLANK_ACCOUNT: BankAccount = { bankBin: '', accountNumber: '', holderName: '' };
const TEST_AMOUNT = 10_000;

function AccountTestSheet({ onDone }: BankAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();

  function closeTestSheet(): void {
    closeSheet();
    onDone?.();
  }

  return (
    <Sheet
      title={t('collection.bank.testTitle')}
      footer={<Button label={t('common.done')} onPress={closeTestSheet} />}
    >
      <Notice message={t('collection.bank.testMessage')} />
      <PaymentCard
        amount={TEST_AMOUNT}
        caption={t('collection.bank.testPurpose')}
        purpose={t('collection.bank.testPurpose')}
      />
    </Sheet>
  );
}

export function BankAccountSheet({ onDone }: BankAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = useSetting('bankAccount');
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const { executeCommand, isSaving } = useCommand();
  const { control, handleSubmit, formState } = useForm<BankAccount>({
    defaultValues: account ?? BLANK_ACCOUNT,
    resolver: yupResolver(bankAccountSchema),
  });
  const { field: bank, fieldState: bankState } = useController({ control, name: 'bankBin' });

  const saveAccount = handleSubmit((values) =>
    executeCommand(
      updateSettings,
      { bankAccount: normalizeBankAccount(values) },
      {
        onSuccess: () => {
          closeSheet();
          openSheet(<AccountTestSheet onDone={onDone} />);
        },
      },
    ),
  );

  return (
    <FormSheet
      title={t('collection.bank.title')}
      subtitle={t('collection.bank.subtitle')}
      isDirty={formState.isDirty}
      footer={
        <Button label={t('collection.bank.save')} isLoading={isSaving} onPress={saveAccount} />
      }
    >
      <PickerField
        isRequired
        label={t('collection.bank.bank')}
        value={bank.value === '' ? t('collection.bank.pickBank') : getBankName(bank.value)}
        error={bankState.error?.message}
        onPress={() => openSheet(<BankPickerSheet onPick={bank.onChange} />)}
      />
      <FormField
        isRequired
        control={control}
        name="accountNumber"
        label={t('collection.bank.accountNumber')}
        autoCapitalize="characters"
      />
      <FormField
        isRequired
        control={control}
        name="holderName"
        label={t('collection.bank.holderName')}
        autoCapitalize="characters"
      />
      {account ? (
        <Button
          variant="link"
          label={t('collection.bank.remove')}
          onPress={() =>
            executeCommand(removeBankAccount, undefined, {
              undoMessage: t('collection.bank.removed'),
              onSuccess: closeSheet,
            })
          }
        />
      ) : null}
    </FormSheet>
  );
}

import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EDIT_OPTIONS, FormField } from '../../components/fields/FormField';
import { Notice } from '../../components/Notice';
import { FormLayout } from '../../components/screen/FormLayout';
import { BackHeader } from '../../components/screen/ScreenHeader';
import type { CustomerInput } from '../../domain/debts/customerCommands';
import { readCustomerForm, type CustomerFormValues } from '../../domain/debts/customerForm';
import type { Account, AccountEntry } from '../../domain/debts/types';
import { formatInteger } from '../../domain/money';
import { formatPhone } from '../../domain/phone';
import { listDoubtfulAmounts } from '../../domain/smallAmounts';
import { ContactPicker } from '../shared/ContactPicker';
import { DateField } from '../shared/DateField';
import { useAskAboutThousands } from '../shared/useAskAboutThousands';
import type { AccountWording } from './accountWording';

interface AccountFormProps {
  readonly wording: AccountWording;
  readonly title: string;
  readonly form: UseFormReturn<CustomerFormValues>;
  /** The stored account, when the form edits one. */
  readonly account: Account | undefined;
  readonly openingEntries: readonly AccountEntry[];
  readonly isSaving: boolean;
  readonly onSave: (input: CustomerInput) => void;
}

/** The name, phone, opening balance and note of a customer or a supplier. */
export function AccountForm({
  wording: { section },
  title,
  form: { control, handleSubmit, setValue, setFocus },
  account,
  openingEntries,
  isSaving,
  onSave,
}: AccountFormProps): ReactElement {
  const { t } = useTranslation();
  const askAboutThousands = useAskAboutThousands();
  const [phone, openingDay] = useWatch({ control, name: ['phone', 'openingDay'] });

  function submitAccount(values: CustomerFormValues): void {
    const input = readCustomerForm(values);
    const amounts = listDoubtfulAmounts([input.openingAmount], [openingEntries[0]?.amount]);
    askAboutThousands(amounts, (factor) => {
      const openingAmount = input.openingAmount * factor;
      if (factor > 1) setValue('openingAmount', formatInteger(openingAmount), EDIT_OPTIONS);
      onSave({ ...input, openingAmount });
    });
  }

  function pickContactName(name: string): void {
    // The name in the book is the owner's own, and the phone's contact may use another.
    if (account === undefined) setValue('name', name, EDIT_OPTIONS);
  }

  return (
    <FormLayout
      header={<BackHeader title={title} />}
      footer={
        <Button
          label={t(`${section}.form.save`)}
          isLoading={isSaving}
          onPress={handleSubmit(submitAccount)}
        />
      }
    >
      <ContactPicker
        title={t(`${section}.form.heading`)}
        phone={phone}
        onPickName={pickContactName}
        onPickPhone={(pickedPhone) =>
          setValue('phone', pickedPhone || formatPhone(account?.phone ?? ''), EDIT_OPTIONS)
        }
      />
      <FormField
        isRequired
        control={control}
        name="name"
        label={t(`${section}.form.nameLabel`)}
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
            hint={t(`${section}.form.openingHint`)}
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
        hint={t(`${section}.form.noteHint`)}
      />
    </FormLayout>
  );
}

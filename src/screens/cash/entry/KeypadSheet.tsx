import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { AmountKeypad } from '../../../components/keypad/AmountKeypad';
import { KeypadDisplay } from '../../../components/keypad/KeypadDisplay';
import { Column } from '../../../components/layout';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { findFieldError, noteSchema } from '../../../domain/fieldSchemas';
import { formatMoney } from '../../../domain/money';
import type { CashEntryForm } from './useCashEntryForm';

interface KeypadSheetProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly color: 'success' | 'danger';
  readonly form: CashEntryForm;
  /** True when a field outside `form` has changed. */
  readonly isDirty: boolean;
  /** Called only with a valid amount and note. */
  readonly onSubmit: (amount: number) => void;
  readonly children: ReactNode;
}

export function KeypadSheet({
  color,
  form,
  isDirty,
  onSubmit,
  children,
  ...titles
}: KeypadSheetProps): ReactElement {
  const { t } = useTranslation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { keypad } = form;
  const error = keypad.amountError ?? findFieldError(noteSchema, form.input.note);

  function submitEntry(): void {
    setHasSubmitted(true);
    if (error === undefined) form.confirmAmount(onSubmit);
  }

  return (
    <FormSheet
      {...titles}
      isDirty={isDirty || form.isDirty}
      footer={
        <>
          <AmountKeypad onPressKey={keypad.pressKey} />
          <Button
            variant={color}
            label={t('debts.entry.submitEdit', { amount: formatMoney(keypad.result) })}
            isLoading={form.isSaving}
            onPress={submitEntry}
          />
        </>
      }
    >
      <Column gap={8}>
        <KeypadDisplay keypad={keypad} color={color} error={hasSubmitted ? error : undefined} />
        {children}
      </Column>
    </FormSheet>
  );
}

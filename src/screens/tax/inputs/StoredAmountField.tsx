import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AmountField } from '../../../components/fields/TextField';
import {
  findFieldError,
  formatAmountField,
  optionalAmountSchema,
  readAmountField,
} from '../../../domain/fieldSchemas';
import { formatInteger } from '../../../domain/money';
import {
  findTaxAmount,
  setTaxAmount,
  type TaxAmountField,
} from '../../../domain/tax/taxYearCommands';
import type { TaxYearInputs } from '../../../domain/tax/types';
import { useQueuedCommand } from './useQueuedCommand';

interface StoredAmountFieldProps {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
  readonly taxYear: TaxYearInputs;
  readonly field: TaxAmountField;
  /** Shown, and not stored, until the owner types. */
  readonly defaultAmount: number;
}

interface Edit {
  readonly text: string;
  /** What was stored when the edit began. */
  readonly originalAmount: number | undefined;
}

function AmountEditor({
  taxYear,
  field,
  defaultAmount,
  error,
  ...labels
}: StoredAmountFieldProps): ReactElement {
  const queueCommand = useQueuedCommand();
  const isScreenFocused = useIsFocused();
  const [edit, setEdit] = useState<Edit | null>(null);
  // Another tab can replace all data, which an unfinished edit must not hide.
  if (!isScreenFocused && edit !== null) setEdit(null);

  const storedAmount = findTaxAmount(taxYear, field);
  const storedText =
    storedAmount === undefined ? formatAmountField(defaultAmount) : formatInteger(storedAmount);
  const textError = edit ? findFieldError(optionalAmountSchema, edit.text) : undefined;

  function changeText(text: string): void {
    const originalAmount = edit ? edit.originalAmount : storedAmount;
    const typedAmount = text.trim() === '' ? undefined : readAmountField(text);
    // Unreadable text must not leave its readable beginning stored.
    const isValid = findFieldError(optionalAmountSchema, text) === undefined;
    setEdit({ text, originalAmount });
    queueCommand(setTaxAmount, { field, amount: isValid ? typedAmount : originalAmount });
  }

  return (
    <AmountField
      {...labels}
      selectTextOnFocus
      value={edit?.text ?? storedText}
      error={textError ?? error}
      onChangeText={changeText}
      onBlur={() => setEdit(textError ? edit : null)}
    />
  );
}

/** Stores its amount with the year as it is typed. Blank text returns it to its default. */
export function StoredAmountField(props: StoredAmountFieldProps): ReactElement {
  return <AmountEditor key={Object.values(props.field).join('/')} {...props} />;
}

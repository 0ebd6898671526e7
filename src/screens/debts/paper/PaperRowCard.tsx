import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Card } from '../../../components/Card';
import { AmountField, TextField, type TextFieldProps } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { Fill, Row, WrapRow } from '../../../components/layout';
import type { MatchedRow } from '../../../domain/debts/paper/matchDebtors';
import {
  editRow,
  findPaperRowErrors,
  type PaperField,
  type PaperRow,
} from '../../../domain/debts/paper/paperRows';
import { hasAmbiguousAmount } from '../../../domain/debts/paper/thousands';
import { DebtorQuestion } from './DebtorQuestion';
import { PaperRowRemarks } from './PaperRowRemarks';

export interface FocusRequest {
  readonly key: number;
  readonly field: PaperField;
}

interface PaperRowCardProps {
  readonly row: PaperRow;
  readonly rowNumber: number;
  /** Set only on a row whose name or phone is repeated. */
  readonly match: MatchedRow | null;
  /** A pasted row shows its errors regardless. */
  readonly areErrorsShown: boolean;
  readonly isListInThousands: boolean;
  /** Set only on the row that must take the focus. */
  readonly focusRequest: FocusRequest | null;
  readonly onFocusHandled: () => void;
  readonly onChange: (key: number, updateRow: (row: PaperRow) => PaperRow) => void;
  readonly onRemove: (row: PaperRow, rowNumber: number) => void;
  readonly nextRowKey: number | undefined;
  /** Called on the return key of the row's last field. */
  readonly onSubmitRow: (rowNumber: number, nextRowKey: number | undefined) => void;
}

const HALF_WIDTH = { flexGrow: 1, flexBasis: 132 };

export function PaperRowCard({
  row,
  rowNumber,
  match,
  areErrorsShown,
  isListInThousands,
  focusRequest,
  onFocusHandled,
  onChange,
  onRemove,
  nextRowKey,
  onSubmitRow,
}: PaperRowCardProps): ReactElement {
  const { t } = useTranslation();
  const nameInput = useRef<TextInput>(null);
  const phoneInput = useRef<TextInput>(null);
  const amountInput = useRef<TextInput>(null);

  useEffect(() => {
    if (focusRequest === null) return;
    const inputs = { name: nameInput, phone: phoneInput, amount: amountInput };
    inputs[focusRequest.field].current?.focus();
    onFocusHandled();
  }, [focusRequest, onFocusHandled]);

  const errors = areErrorsShown || row.source ? findPaperRowErrors(row) : {};
  const isUnanswered = match?.debtorId === null;
  const isInvalid = Object.keys(errors).length > 0 || (areErrorsShown && isUnanswered);

  function getFieldProps(field: PaperField, label: string): TextFieldProps {
    return {
      label,
      'aria-label': t('debts.paper.field', { label, rowNumber }),
      value: row[field],
      isInvalid: field in errors,
      enterKeyHint: 'next',
      onChangeText: (text) => onChange(row.key, (currentRow) => editRow(currentRow, field, text)),
    };
  }

  const warningHighlight = hasAmbiguousAmount(row) || isUnanswered ? 'warning' : undefined;
  return (
    <Card highlight={isInvalid ? 'danger' : warningHighlight} style={{ paddingHorizontal: 12 }}>
      <Row gap={0} style={{ alignItems: 'flex-end' }}>
        <Fill>
          <TextField
            isRequired
            ref={nameInput}
            {...getFieldProps('name', t('common.customerName'))}
            autoCapitalize="words"
            onSubmitEditing={() => phoneInput.current?.focus()}
          />
        </Fill>
        <IconButton
          variant="plain"
          icon="close"
          label={t('debts.paper.removeRow', { rowNumber })}
          onPress={() => onRemove(row, rowNumber)}
        />
      </Row>
      <WrapRow>
        <Fill style={HALF_WIDTH}>
          <TextField
            ref={phoneInput}
            {...getFieldProps('phone', t('common.phone'))}
            inputMode="tel"
            onSubmitEditing={() => amountInput.current?.focus()}
          />
        </Fill>
        <Fill style={HALF_WIDTH}>
          <AmountField
            isRequired
            ref={amountInput}
            {...getFieldProps('amount', t('debts.entry.amount'))}
            onSubmitEditing={() => onSubmitRow(rowNumber, nextRowKey)}
          />
        </Fill>
      </WrapRow>
      <PaperRowRemarks
        row={row}
        rowNumber={rowNumber}
        errors={errors}
        isListInThousands={isListInThousands}
      />
      {match ? (
        <DebtorQuestion
          match={match}
          onAnswer={(debtorId) => onChange(row.key, (currentRow) => ({ ...currentRow, debtorId }))}
        />
      ) : null}
    </Card>
  );
}

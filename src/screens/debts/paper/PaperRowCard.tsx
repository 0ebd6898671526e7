import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/fields/Field';
import { AmountField, TextField, type TextFieldProps } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { Fill, Row, WrapRow } from '../../../components/layout';
import { findSimilarCustomers } from '../../../domain/debts/overview';
import {
  findPaperRowErrors,
  getPaperAmount,
  hasSmallAmount,
  type PaperField,
} from '../../../domain/debts/paper/paperRows';
import { formatMoney } from '../../../domain/money';
import { formatMessage } from '../../../formatters/formatMessage';
import { useLedger } from '../../../hooks/useLedger';
import type { KeyedPaperRow } from './usePaperRows';

export interface FocusRequest {
  readonly key: number;
  readonly field: PaperField;
}

interface PaperRowCardProps {
  readonly row: KeyedPaperRow;
  readonly rowNumber: number;
  readonly areErrorsShown: boolean;
  /** Set only on the row that must take the focus. */
  readonly focusRequest: FocusRequest | null;
  readonly onFocusHandled: () => void;
  readonly onChange: (key: number, field: PaperField, text: string) => void;
  readonly onRemove: (key: number) => void;
  readonly nextRowKey: number | undefined;
  /** Called on the return key of the row's last field. */
  readonly onFinish: (rowNumber: number, nextRowKey: number | undefined) => void;
}

const HALF_WIDTH = { flexGrow: 1, flexBasis: 132 };

export function PaperRowCard({
  row,
  rowNumber,
  areErrorsShown,
  focusRequest,
  onFocusHandled,
  onChange,
  onRemove,
  nextRowKey,
  onFinish,
}: PaperRowCardProps): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const nameInput = useRef<TextInput>(null);
  const phoneInput = useRef<TextInput>(null);
  const amountInput = useRef<TextInput>(null);

  useEffect(() => {
    if (focusRequest === null) return;
    const inputs = { name: nameInput, phone: phoneInput, amount: amountInput };
    inputs[focusRequest.field].current?.focus();
    onFocusHandled();
  }, [focusRequest, onFocusHandled]);

  const errors = areErrorsShown || row.isPasted ? findPaperRowErrors(row) : {};
  const messages = Object.values(errors).map(formatMessage);
  const isAmountSmall = hasSmallAmount(row);
  const isSimilar = findSimilarCustomers(ledger, row.name, row.phone).length > 0;

  function getFieldProps(field: PaperField, label: string): TextFieldProps {
    return {
      label,
      'aria-label': t('debts.paper.field', { label, rowNumber }),
      value: row[field],
      isInvalid: field in errors,
      enterKeyHint: 'next',
      onChangeText: (text) => onChange(row.key, field, text),
    };
  }

  const warningHighlight = isAmountSmall ? 'warning' : undefined;
  return (
    <Card
      highlight={messages.length > 0 ? 'danger' : warningHighlight}
      style={{ paddingHorizontal: 12 }}
    >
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
          onPress={() => onRemove(row.key)}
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
            onSubmitEditing={() => onFinish(rowNumber, nextRowKey)}
          />
        </Fill>
      </WrapRow>
      {messages.map((message) => (
        <FieldError key={message} message={t('debts.paper.rowError', { rowNumber, message })} />
      ))}
      {isAmountSmall ? (
        <Caption color="warning">
          {t('debts.paper.smallAmount', { amount: formatMoney(getPaperAmount(row)) })}
        </Caption>
      ) : null}
      {isSimilar ? <Caption color="warning">{t('debts.paper.similar')}</Caption> : null}
    </Card>
  );
}

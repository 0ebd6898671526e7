import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { FieldError } from '../../../components/fields/Field';
import {
  getPaperAmount,
  type PaperRow,
  type PaperRowErrors,
} from '../../../domain/debts/paper/paperRows';
import { isBareAmount, hasAmbiguousAmount } from '../../../domain/debts/paper/thousands';
import { formatMoney } from '../../../domain/money';
import { formatMessage } from '../../../formatters/formatMessage';

interface PaperRowRemarksProps {
  readonly row: PaperRow;
  readonly rowNumber: number;
  readonly errors: PaperRowErrors;
  readonly isListInThousands: boolean;
}

/** The warnings about how a row was read. */
export function PaperRowRemarks({
  row,
  rowNumber,
  errors,
  isListInThousands,
}: PaperRowRemarksProps): ReactElement {
  const { t } = useTranslation();
  const { source, note, amountAsWritten } = row;
  // The cause of a flagged line says more than the errors of its empty fields.
  const messages =
    source?.fault && row.amount === ''
      ? [t(`debts.paper.faults.${source.fault}`)]
      : Object.values(errors).map(formatMessage);
  const amount = formatMoney(getPaperAmount(row));
  const isSmall = hasAmbiguousAmount(row);
  return (
    <>
      {source && (source.fault || messages.length > 0) ? (
        <Caption color="text">
          {t('debts.paper.sourceLine', { line: source.line.replace(/[\t\n]+/g, ' · ') })}
        </Caption>
      ) : null}
      {messages.map((message) => (
        <FieldError key={message} message={t('debts.paper.rowError', { rowNumber, message })} />
      ))}
      {note === '' ? null : <Caption>{t('debts.paper.note', { note })}</Caption>}
      {amountAsWritten === undefined ? null : (
        <Caption>{t('debts.paper.convertedAmount', { amountAsWritten, amount })}</Caption>
      )}
      {isSmall ? (
        <Caption color="warning">{t('debts.paper.smallAmount', { amount })}</Caption>
      ) : null}
      {isListInThousands && isBareAmount(row) && !isSmall ? (
        <Caption color="warning">{t('debts.paper.keptAmount', { amount })}</Caption>
      ) : null}
    </>
  );
}

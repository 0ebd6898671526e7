import type { ReactElement } from 'react';

import { RowAmountText } from '../../components/AmountText';
import { AppText, Caption } from '../../components/AppText';
import { IconCircle } from '../../components/Avatar';
import { SplitRow } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { isExpense, type CashRecord } from '../../domain/cash/cashBook';
import { formatSignedMoney, type CashDescription } from '../../formatters/cashFormat';
import { getCashAppearance } from './cashAppearance';
import { CashEntryRow } from './entry/CashEntryRow';

interface CashRowProps extends CashDescription {
  /** The first of the records that the row stands for. */
  readonly record: CashRecord;
  readonly amount: number;
  /** Not used for a typed entry, whose row edits and deletes it. */
  readonly onOpen: () => void;
}

export function CashRow({ record, amount, title, detail, onOpen }: CashRowProps): ReactElement {
  const leading = <IconCircle {...getCashAppearance(record)} />;
  const signedAmount = isExpense(record) ? -amount : amount;
  const content = (
    <>
      <SplitRow
        trailing={
          <RowAmountText
            variant="body"
            weight="semiBold"
            color={signedAmount < 0 ? 'danger' : 'success'}
          >
            {formatSignedMoney(signedAmount)}
          </RowAmountText>
        }
      >
        <AppText weight="medium">{title}</AppText>
      </SplitRow>
      {detail === '' ? null : <Caption numberOfLines={3}>{detail}</Caption>}
    </>
  );
  if ('entry' in record) {
    return (
      <CashEntryRow entry={record.entry} title={title} leading={leading}>
        {content}
      </CashEntryRow>
    );
  }
  return (
    <ListRow leading={leading} onPress={onOpen}>
      {content}
    </ListRow>
  );
}

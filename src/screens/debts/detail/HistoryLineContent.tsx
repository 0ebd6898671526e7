import type { ReactElement } from 'react';

import { AmountText, RowAmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { SplitRow } from '../../../components/layout';
import type { HistoryLine } from '../../../domain/debts/history';
import { getEntryKind, type AccountEntry } from '../../../domain/debts/types';
import { formatSignedAmount } from '../../../formatters/debtFormat';
import { CUSTOMER_WORDING, type AccountWording } from '../accountWording';
import { ENTRY_APPEARANCES } from '../entryAppearance';

interface HistoryLineContentProps extends HistoryLine<AccountEntry> {
  /** Precedes the entry's note, and is usually its time or date. */
  readonly caption: string;
  readonly wording?: AccountWording;
}

export function HistoryLineContent({
  entry,
  balanceAfter,
  caption,
  wording = CUSTOMER_WORDING,
}: HistoryLineContentProps): ReactElement {
  const kind = getEntryKind(entry);
  const amounts = (
    <>
      <RowAmountText color={ENTRY_APPEARANCES[kind].color}>
        {formatSignedAmount(entry)}
      </RowAmountText>
      <AmountText variant="caption" color="textSecondary">
        {wording.formatBalance(balanceAfter)}
      </AmountText>
    </>
  );
  return (
    <SplitRow trailing={amounts}>
      <AppText weight="medium">{wording.getKindLabel(kind)}</AppText>
      <Caption numberOfLines={3}>
        {entry.note === '' ? caption : `${caption} · ${entry.note}`}
      </Caption>
    </SplitRow>
  );
}

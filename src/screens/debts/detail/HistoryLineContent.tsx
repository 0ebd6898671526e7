import type { ReactElement } from 'react';

import { AmountText, RowAmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { SplitRow } from '../../../components/layout';
import type { HistoryLine } from '../../../domain/debts/history';
import { getEntryKind, type AccountEntry } from '../../../domain/debts/types';
import { formatSignedAmount } from '../../../formatters/debtFormat';
import { useTextFit } from '../../../theme/TextFit';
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
  // Beside the amounts, a narrow screen would cut the note short.
  const hasNoteLine = useTextFit().isNarrow && entry.note !== '';
  return (
    <>
      <SplitRow trailing={amounts}>
        <AppText weight="medium">{wording.getKindLabel(kind)}</AppText>
        <Caption numberOfLines={2}>
          {entry.note === '' || hasNoteLine ? caption : `${caption} · ${entry.note}`}
        </Caption>
      </SplitRow>
      {hasNoteLine ? <Caption numberOfLines={2}>{entry.note}</Caption> : null}
    </>
  );
}

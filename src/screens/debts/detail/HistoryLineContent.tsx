import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { SplitRow } from '../../../components/layout';
import type { HistoryLine } from '../../../domain/debts/history';
import { getEntryKind } from '../../../domain/debts/types';
import { formatBalance, formatSignedAmount } from '../../../formatters/debtFormat';
import { ENTRY_APPEARANCES } from '../entryAppearance';

/** `caption` precedes the entry's note, and is usually its time or date. */
export function HistoryLineContent({
  entry,
  balanceAfter,
  caption,
}: HistoryLine & { caption: string }): ReactElement {
  const { t } = useTranslation();
  const kind = getEntryKind(entry);
  const amounts = (
    <>
      <AmountText color={ENTRY_APPEARANCES[kind].color}>{formatSignedAmount(entry)}</AmountText>
      <AmountText variant="caption" color="textSecondary">
        {formatBalance(balanceAfter)}
      </AmountText>
    </>
  );
  return (
    <SplitRow trailing={amounts}>
      <AppText weight="medium">{t(`debts.kinds.${kind}`)}</AppText>
      <Caption numberOfLines={2}>
        {entry.note === '' ? caption : `${caption} · ${entry.note}`}
      </Caption>
    </SplitRow>
  );
}

import type { ReactElement } from 'react';

import { formatMoney } from '../domain/money';
import type { ColorName } from '../theme/colors';
import { RowAmountText } from './AmountText';
import { AppText, Caption } from './AppText';
import { Column, SplitRow } from './layout';
import { ProgressBar } from './ProgressBar';

interface ShareRowProps {
  readonly title: string;
  readonly caption: string;
  readonly amount: number;
  /** The amount that fills the bar. */
  readonly total: number;
  readonly color?: ColorName;
}

/** An amount with a bar for its share of a total. */
export function ShareRow({ title, caption, amount, total, color }: ShareRowProps): ReactElement {
  return (
    <Column gap={6}>
      <SplitRow trailing={<RowAmountText>{formatMoney(amount)}</RowAmountText>}>
        <AppText weight="medium" numberOfLines={2}>
          {title}
        </AppText>
        <Caption>{caption}</Caption>
      </SplitRow>
      <Column aria-hidden>
        <ProgressBar label={title} progress={total === 0 ? 0 : amount / total} color={color} />
      </Column>
    </Column>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { DashedLine } from '../../../components/DashedLine';
import { Column, WrapRow } from '../../../components/layout';
import { formatInteger, formatMoney } from '../../../domain/money';
import type { Tone } from '../../../theme/colors';

export interface AmountRow {
  readonly label: string;
  readonly badge?: { label: string; tone?: Tone };
  /** One for each column. */
  readonly amounts: readonly number[];
}

interface AmountTableProps {
  readonly columns: readonly string[];
  readonly rows: readonly AmountRow[];
  /** Bold, under a dashed line. */
  readonly totals: readonly AmountRow[];
}

function TableRow({
  row: { label, badge, amounts },
  columns,
  weight,
}: {
  row: AmountRow;
  columns: readonly string[];
  weight: 'regular' | 'semiBold';
}): ReactElement {
  const cells = amounts.map((amount, index) => `${columns[index]} ${formatMoney(amount)}`);
  const name = badge ? `${label} (${badge.label})` : label;
  return (
    <WrapRow accessible role="group" aria-label={`${name}: ${cells.join(', ')}`} gap={4}>
      <WrapRow gap={4} style={styles.label}>
        <AppText isCompact variant="caption" weight={weight}>
          {label}
        </AppText>
        {badge ? <Badge {...badge} /> : null}
      </WrapRow>
      <WrapRow gap={6} style={styles.cells}>
        {amounts.map((amount, index) => (
          <AmountText key={index} variant="caption" weight={weight} style={styles.cell}>
            {formatInteger(amount)}
          </AmountText>
        ))}
      </WrapRow>
    </WrapRow>
  );
}

/** Two columns of amounts, which move under their label when they do not fit beside it. */
export function AmountTable({ columns, rows, totals }: AmountTableProps): ReactElement {
  return (
    <Column gap={10}>
      <WrapRow aria-hidden gap={6} style={styles.cells}>
        {columns.map((column) => (
          <Caption key={column} isCompact align="right" style={styles.cell}>
            {column}
          </Caption>
        ))}
      </WrapRow>
      {rows.map((row) => (
        <TableRow key={row.label} row={row} columns={columns} weight="regular" />
      ))}
      <DashedLine />
      {totals.map((row) => (
        <TableRow key={row.label} row={row} columns={columns} weight="semiBold" />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 84 },
  cells: { marginLeft: 'auto', maxWidth: '100%', justifyContent: 'flex-end', rowGap: 0 },
  cell: { minWidth: 102 },
});

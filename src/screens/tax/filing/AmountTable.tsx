import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

import { AmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { DashedLine } from '../../../components/DashedLine';
import { Column, WrapRow } from '../../../components/layout';
import { formatInteger, formatMoney } from '../../../domain/money';
import type { Tone } from '../../../theme/colors';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';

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

/** At the largest font scale, a cell fits beside an amount in the billions on a screen of 320 dp. */
const CELL_WIDTH = 84;

/** Grows with the text, so that the columns stay aligned. */
function useCellStyle(): TextStyle {
  const { fontScale } = useWindowDimensions();
  return { minWidth: CELL_WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE) };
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
  const cellStyle = useCellStyle();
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
          <AmountText key={index} variant="caption" weight={weight} style={cellStyle}>
            {formatInteger(amount)}
          </AmountText>
        ))}
      </WrapRow>
    </WrapRow>
  );
}

/** Two columns of amounts, which move under their label when they do not fit beside it. */
export function AmountTable({ columns, rows, totals }: AmountTableProps): ReactElement {
  const cellStyle = useCellStyle();
  return (
    <Column gap={10}>
      <WrapRow aria-hidden gap={6} style={styles.cells}>
        {columns.map((column) => (
          <Caption key={column} isCompact align="right" style={cellStyle}>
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
  label: { flexGrow: 1, flexShrink: 1 },
  cells: { marginLeft: 'auto', maxWidth: '100%', justifyContent: 'flex-end', rowGap: 0 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatInteger, formatMoney } from '../domain/money';
import type { ColorName } from '../theme/colors';
import { useTextFit } from '../theme/TextFit';
import { createStylesHook, useColors } from '../theme/theme';
import { AmountText } from './AmountText';
import { Caption } from './AppText';
import { Dot } from './Badge';
import { DashedLine } from './DashedLine';
import { Column, Fill, Row, WrapRow } from './layout';

interface BarChartProps {
  readonly series: readonly { label: string; color: ColorName }[];
  /** Each group has one amount per series. */
  readonly groups: readonly { axisLabel: string; title: string; amounts: readonly number[] }[];
}

const PLOT_HEIGHT = 132;
const MINIMUM_BAR_HEIGHT = 3;

/** Grouped bars, followed by the same amounts as a table for reading and for screen readers. */
export function BarChart({ series, groups }: BarChartProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { isLargeText } = useTextFit();
  const cellStyle = isLargeText ? styles.wideCell : styles.tableCell;
  const maxAmount = Math.max(...groups.flatMap((group) => group.amounts));

  function getBarHeight(amount: number): number {
    return amount === 0 ? 0 : Math.max((amount / maxAmount) * PLOT_HEIGHT, MINIMUM_BAR_HEIGHT);
  }

  return (
    <Column>
      <View aria-hidden>
        <Caption isCompact>{formatMoney(maxAmount)}</Caption>
        <DashedLine />
        <Row gap={0} style={styles.plot}>
          {groups.map(({ title, amounts }) => (
            <Row key={title} gap={2} style={styles.group}>
              {series.map(({ label, color }, index) => (
                <View
                  key={label}
                  style={[
                    styles.bar,
                    { height: getBarHeight(amounts[index] ?? 0), backgroundColor: colors[color] },
                  ]}
                />
              ))}
            </Row>
          ))}
        </Row>
        <Row gap={0}>
          {groups.map(({ title, axisLabel }) => (
            <Fill key={title}>
              <Caption variant="badge" weight="regular" align="center" allowFontScaling={false}>
                {axisLabel}
              </Caption>
            </Fill>
          ))}
        </Row>
      </View>
      <WrapRow aria-hidden style={styles.tableRow}>
        {series.map(({ label, color }) => (
          <Row key={label} gap={6} style={[cellStyle, styles.legend]}>
            <Dot color={color} size={10} />
            <Caption isCompact weight="semiBold">
              {label}
            </Caption>
          </Row>
        ))}
      </WrapRow>
      {groups
        .filter(({ amounts }) => amounts.some((amount) => amount > 0))
        .map(({ title, amounts }) => (
          <WrapRow
            key={title}
            accessible
            role="group"
            aria-label={[
              title,
              ...series.map(({ label }, index) => `${label} ${formatMoney(amounts[index] ?? 0)}`),
            ].join(', ')}
            style={styles.tableRow}
          >
            <Caption isCompact style={isLargeText ? styles.wideTitle : styles.tableTitle}>
              {title}
            </Caption>
            {series.map(({ label, color }, index) => (
              <AmountText
                key={label}
                variant="label"
                color={amounts[index] ? color : 'textSecondary'}
                style={cellStyle}
              >
                {formatInteger(amounts[index] ?? 0)}
              </AmountText>
            ))}
          </WrapRow>
        ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  plot: {
    height: PLOT_HEIGHT,
    marginBottom: 6,
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderBottomColor: colors.strongBorder,
  },
  group: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: 3 },
  bar: { flex: 1, maxWidth: 16, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  legend: { justifyContent: 'flex-end' },
  tableRow: { justifyContent: 'flex-end', rowGap: 0 },
  tableTitle: { flexGrow: 1 },
  tableCell: { minWidth: '32%' },
  // At large text a row's title takes its own line, so that the amounts stay in their columns.
  wideTitle: { width: '100%' },
  wideCell: { minWidth: '48%' },
}));

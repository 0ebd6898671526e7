import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { formatMoney } from '../domain/money';
import { RADII } from '../theme/metrics';
import { createStylesHook, useColors } from '../theme/theme';
import { DisplayAmount } from './AmountText';
import { AppText } from './AppText';
import { DashedLine } from './DashedLine';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './layout';
import { TotalsLine } from './TotalsBox';
import { Touchable } from './Touchable';

interface SummaryCardProps {
  readonly title: string;
  readonly amount: number;
  readonly pillText: string;
  readonly pillAction?: { icon: IconName; label: string; onPress: () => void };
  readonly children?: ReactNode;
}

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

export function SummaryCard({
  title,
  amount,
  pillText,
  pillAction,
  children,
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const pillLabel = (
    <AppText isCompact variant="label" weight="semiBold" color="summaryEnd" align="center">
      {pillText}
    </AppText>
  );
  const divider = (
    <Fill>
      <DashedLine color="summaryDivider" />
    </Fill>
  );
  return (
    <LinearGradient
      colors={[colors.summaryStart, colors.summaryEnd]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.card}
    >
      <View accessible role="group" aria-label={`${title}: ${formatMoney(amount)}`}>
        <AppText
          isCompact
          variant="badge"
          color="onSummarySecondary"
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <DisplayAmount amount={amount} color="onSummary" />
      </View>
      <Row gap={0}>
        {divider}
        {pillAction ? (
          <Touchable
            aria-label={pillAction.label}
            onPress={pillAction.onPress}
            hitSlop={8}
            style={styles.pill}
          >
            <Icon name={pillAction.icon} color="summaryEnd" size={16} />
            {pillLabel}
          </Touchable>
        ) : (
          <View style={styles.pill}>{pillLabel}</View>
        )}
        {divider}
      </Row>
      {children ? <View style={styles.details}>{children}</View> : null}
    </LinearGradient>
  );
}

export function SummaryLine({ label, amount }: { label: string; amount: number }): ReactElement {
  return (
    <TotalsLine
      label={label}
      value={formatMoney(amount)}
      labelColor="onSummarySecondary"
      valueColor="onSummary"
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 8, padding: 20, borderRadius: RADII.summary },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.onSummary,
  },
  details: { gap: 4, marginTop: 4 },
}));

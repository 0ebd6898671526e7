import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMoney } from '../domain/money';
import { RADII, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook, useColors } from '../theme/theme';
import { DisplayAmount } from './AmountText';
import { AppText, Caption } from './AppText';
import { DashedLine } from './DashedLine';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './layout';
import { TotalsLine } from './TotalsBox';
import { Touchable } from './Touchable';

interface PillStepper {
  readonly canStepForward: boolean;
  readonly onStep: (direction: -1 | 1) => void;
}

interface SummaryCardProps {
  readonly title: string;
  readonly amount: number;
  /** A line under the amount that says what it counts. */
  readonly caption?: string;
  readonly pillText: string;
  readonly pillAction?: { icon: IconName; label: string; onPress: () => void };
  /** Puts previous and next buttons around `pillText`. */
  readonly stepper?: PillStepper;
  readonly children?: ReactNode;
}

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

export function SummaryCard({
  title,
  amount,
  caption,
  pillText,
  pillAction,
  stepper,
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
        <AppText isCompact variant="overline" color="onSummarySecondary" align="center">
          {title}
        </AppText>
        <DisplayAmount amount={amount} color="onSummary" />
      </View>
      {caption ? (
        <Caption isCompact color="onSummarySecondary" align="center" style={styles.caption}>
          {caption}
        </Caption>
      ) : null}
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
          <View style={[styles.pill, stepper && styles.stepperPill]}>
            {stepper ? <StepButton direction={-1} {...stepper} /> : null}
            {pillLabel}
            {stepper ? <StepButton direction={1} {...stepper} /> : null}
          </View>
        )}
        {divider}
      </Row>
      {children ? <View style={styles.details}>{children}</View> : null}
    </LinearGradient>
  );
}

function StepButton({
  direction,
  canStepForward,
  onStep,
}: PillStepper & { direction: -1 | 1 }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDisabled = direction === 1 && !canStepForward;
  return (
    <Touchable
      isRepeatable
      aria-label={t(direction === 1 ? 'common.nextPeriod' : 'common.previousPeriod')}
      disabled={isDisabled}
      onPress={() => onStep(direction)}
      style={[styles.stepButton, isDisabled && styles.disabled]}
    >
      <Icon
        name={direction === 1 ? 'chevron-right' : 'chevron-left'}
        color="summaryEnd"
        size={20}
      />
    </Touchable>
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
  card: { gap: 8, padding: 20, paddingTop: 16, borderRadius: RADII.summary },
  caption: { marginTop: -12 },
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
  stepperPill: { gap: 0, paddingHorizontal: 0 },
  // The negative margins keep a full touch target inside a pill of the usual size.
  stepButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginHorizontal: -6,
    marginVertical: -12,
  },
  disabled: { opacity: 0.3 },
  details: { gap: 4, marginTop: 4 },
}));

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { AmountText } from './AmountText';
import { AppText } from './AppText';
import { SplitRow } from './layout';

export function TotalsBox({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().box, style]} {...viewProps} />;
}

interface TotalsLineProps {
  readonly label: string;
  readonly value: string;
  readonly isStrong?: boolean;
  readonly labelColor?: ColorName;
  readonly valueColor?: ColorName;
}

/** A label and its amount, which a screen reader announces together. */
export function TotalsLine({
  label,
  value,
  isStrong = false,
  labelColor = 'textSecondary',
  valueColor = 'text',
}: TotalsLineProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <SplitRow
        isCompact
        trailing={
          <AmountText variant={isStrong ? 'heading' : 'label'} weight="semiBold" color={valueColor}>
            {value}
          </AmountText>
        }
      >
        <AppText isCompact variant="label" weight="regular" color={labelColor}>
          {label}
        </AppText>
      </SplitRow>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    gap: 6,
    padding: 16,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
    borderRadius: RADII.totals,
    backgroundColor: colors.totalsBackground,
  },
}));

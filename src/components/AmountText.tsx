import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CURRENCY_SYMBOL, formatInteger } from '../domain/money';
import type { ColorName } from '../theme/colors';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';
import { AppText, type AppTextProps } from './AppText';

/**
 * An amount on one line. Its font scale is capped so that the largest fits, because
 * `adjustsFontSizeToFit` also shrinks text that fits (react-native #52642, #56799).
 */
export function AmountText(props: AppTextProps): ReactElement {
  return <AppText variant="emphasis" align="right" numberOfLines={1} isCompact {...props} />;
}

/** A row of a list holds this many characters at font scale 1 and 320 dp. */
const ROW_CHARACTER_COUNT = 21;

/** The main amount of a list row. At large text it has its own line, and grows as far as it fits. */
export function RowAmountText(props: AppTextProps & { children: string }): ReactElement {
  const fittingScale = Math.max(
    ROW_CHARACTER_COUNT / props.children.length,
    MAX_COMPACT_FONT_SCALE,
  );
  return <AmountText maxFontSizeMultiplier={Math.min(fittingScale, MAX_FONT_SCALE)} {...props} />;
}

interface DisplayAmountProps {
  readonly amount: number;
  readonly color?: ColorName;
}

/** The screen margins and the padding of a card, on both sides. */
export const CARD_HORIZONTAL_INSET = 80;
/** An upper bound of the mean width of an amount's bold digits and dots, in ems. */
const CHARACTER_WIDTH = 0.65;
const SYMBOL_SCALE = 0.55;

/** A large centred amount, sized to the width of the screen. */
export function DisplayAmount({ amount, color = 'text' }: DisplayAmountProps): ReactElement {
  const { width } = useWindowDimensions();
  const digits = formatInteger(amount);
  const fittingSize = (width - CARD_HORIZONTAL_INSET) / (CHARACTER_WIDTH * (digits.length + 1));
  const fontSize = Math.min(TEXT_STYLES.display.fontSize, fittingSize);
  const textProps = { variant: 'display', color, allowFontScaling: false } as const;
  return (
    <AppText {...textProps} align="center" style={{ fontSize }}>
      {`${digits}\u00a0`}
      <AppText {...textProps} style={{ fontSize: fontSize * SYMBOL_SCALE }}>
        {CURRENCY_SYMBOL}
      </AppText>
    </AppText>
  );
}

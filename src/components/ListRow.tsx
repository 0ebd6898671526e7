import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { Fill } from './layout';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  readonly leading: ReactNode;
  readonly children: ReactNode;
  readonly onPress: (() => void) | undefined;
}

/** A row of a list with a divider. It is opaque, so that it covers its swipe actions. */
export function ListRow({ leading, children, ...touchableProps }: ListRowProps): ReactElement {
  return (
    <Touchable style={useStyles().row} {...touchableProps}>
      {leading}
      <Fill>{children}</Fill>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));

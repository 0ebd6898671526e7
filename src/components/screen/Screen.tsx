import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/theme';

/** The themed background of a screen, clear of the status bar and of side cut-outs. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().background;
  return (
    <View
      style={{ flex: 1, backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

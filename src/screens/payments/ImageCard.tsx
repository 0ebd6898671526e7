import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { AppText } from '../../components/AppText';
import { TotalsBox } from '../../components/TotalsBox';
import { useSetting } from '../../hooks/useLedger';
import { lightColors } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { lightTheme } from '../../theme/theme';

interface ImageCardProps {
  /** The view to capture. */
  readonly ref?: Ref<View>;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A card under the shop's name. Always light: it is shared as an image, and bank apps scan dark on light. */
export function ImageCard({ ref, style, children }: ImageCardProps): ReactElement {
  const shopName = useSetting('shopName');
  return (
    <ThemeProvider theme={lightTheme}>
      <View style={{ borderRadius: RADII.totals, overflow: 'hidden' }}>
        {/* The captured view is square and opaque: a chat app would turn clear corners black. */}
        <View ref={ref} collapsable={false} style={{ backgroundColor: lightColors.paper }}>
          <TotalsBox style={style}>
            {shopName === '' ? null : (
              <AppText isCompact variant="emphasis" align="center">
                {shopName}
              </AppText>
            )}
            {children}
          </TotalsBox>
        </View>
      </View>
    </ThemeProvider>
  );
}

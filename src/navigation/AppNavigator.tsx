import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import { SheetProvider } from '../components/sheets/SheetProvider';
import type { InitialRoute } from '../screens/startup/InitialRoute';
import type { Theme } from '../theme/theme';
import { FONT_FAMILIES } from '../theme/typography';
import { renderScreenLayout } from './renderScreenLayout';
import type { ScreenTable, StackParams } from './routes';
import { DEBT_SCREENS } from './stacks/debtScreens';
import { DEBT_TOOL_SCREENS } from './stacks/debtToolScreens';
import { DELIVERY_SCREENS } from './stacks/deliveryScreens';
import { MARKETPLACE_SCREENS } from './stacks/marketplaceScreens';
import { ORDER_SCREENS } from './stacks/orderScreens';
import { TAX_SCREENS } from './stacks/taxScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();
const SCREENS: ScreenTable<Omit<StackParams, 'Tabs'>> = {
  ...DEBT_SCREENS,
  ...DEBT_TOOL_SCREENS,
  ...ORDER_SCREENS,
  ...DELIVERY_SCREENS,
  ...MARKETPLACE_SCREENS,
  ...TAX_SCREENS,
};
// From iOS 26 the back swipe covers the whole screen by default, and takes the swipes of rows.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const NAVIGATION_FONT = { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } as const;

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, background, text, border, danger } = colors;
  return {
    dark: isDark,
    colors: { primary, background, card: background, text, border, notification: danger },
    fonts: {
      regular: NAVIGATION_FONT,
      medium: NAVIGATION_FONT,
      bold: NAVIGATION_FONT,
      heavy: NAVIGATION_FONT,
    },
  };
}

export function AppNavigator({
  initialRoute,
}: {
  initialRoute: InitialRoute | null;
}): ReactElement {
  const theme = useTheme();
  const navigationTheme = createNavigationTheme(theme);
  return (
    <NavigationContainer
      initialState={initialRoute ? { routes: [{ name: 'Tabs' }, initialRoute] } : undefined}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <SheetProvider>
        <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(SCREENS).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackParams}
              component={component as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}

import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import { SheetProvider } from '../components/sheets/SheetProvider';
import { CustomerFormScreen } from '../screens/debts/CustomerFormScreen';
import { CustomerDetailScreen } from '../screens/debts/detail/CustomerDetailScreen';
import { PaperImportScreen } from '../screens/debts/paper/PaperImportScreen';
import { DebtAgeScreen } from '../screens/debts/report/DebtAgeScreen';
import { DebtReportScreen } from '../screens/debts/report/DebtReportScreen';
import { OrderDetailScreen } from '../screens/orders/detail/OrderDetailScreen';
import { OrderFormScreen } from '../screens/orders/form/OrderFormScreen';
import { OrderImportScreen } from '../screens/orders/import/OrderImportScreen';
import { OrderReportScreen } from '../screens/orders/OrderReportScreen';
import { SavedEstimateScreen } from '../screens/tax/SavedEstimateScreen';
import type { Theme } from '../theme/theme';
import { FONT_FAMILIES } from '../theme/typography';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();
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

export function AppNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = createNavigationTheme(theme);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
          <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
          <Stack.Screen name="PaperImport" component={PaperImportScreen} />
          <Stack.Screen name="DebtReport" component={DebtReportScreen} />
          <Stack.Screen name="DebtAge" component={DebtAgeScreen} />
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
          <Stack.Screen name="OrderForm" component={OrderFormScreen} />
          <Stack.Screen name="OrderImport" component={OrderImportScreen} />
          <Stack.Screen name="OrderReport" component={OrderReportScreen} />
          <Stack.Screen name="SavedEstimate" component={SavedEstimateScreen} />
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}

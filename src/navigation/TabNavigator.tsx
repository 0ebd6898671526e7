import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { DebtOverviewScreen } from '../screens/debts/overview/DebtOverviewScreen';
import { OrderListScreen } from '../screens/orders/list/OrderListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useDraftScreens } from '../screens/startup/useDraftScreens';
import { TaxScreen } from '../screens/tax/TaxScreen';
import { useColors } from '../theme/theme';
import { FONT_FAMILIES, TEXT_STYLES } from '../theme/typography';
import { renderScreenLayout } from './renderScreenLayout';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();
const TAB_BAR_HEIGHT = 60;

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    // Without it, iOS announces the tab's position in English.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        color={focused ? 'primary' : 'textSecondary'}
        size={24}
      />
    ),
  };
}

/** The default button would take the second tap on a footer button that returns to the tabs. */
function renderTabButton(props: BottomTabBarButtonProps): ReactElement {
  return (
    <Touchable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer
      onPress={props.onPress}
      style={props.style}
    >
      {props.children}
    </Touchable>
  );
}

export function TabNavigator(): ReactElement {
  useDraftScreens();
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarButton: renderTabButton,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TEXT_STYLES.badge, fontFamily: FONT_FAMILIES.medium },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: 2,
          elevation: 0,
          borderTopWidth: 1,
        },
      }}
    >
      <Tab.Screen
        name="Debts"
        component={DebtOverviewScreen}
        options={createTabOptions(t('common.tabs.debts'), 'notebook-outline', 'notebook')}
      />
      <Tab.Screen
        name="Orders"
        component={OrderListScreen}
        options={createTabOptions(
          t('common.tabs.orders'),
          'package-variant-closed',
          'package-variant',
        )}
      />
      <Tab.Screen
        name="Tax"
        component={TaxScreen}
        options={createTabOptions(
          t('common.tabs.tax'),
          'calculator-variant-outline',
          'calculator-variant',
        )}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'cog-outline', 'cog')}
      />
    </Tab.Navigator>
  );
}

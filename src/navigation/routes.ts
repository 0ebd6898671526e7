import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { DebtParams } from './stacks/debtScreens';
import type { DebtToolParams } from './stacks/debtToolScreens';
import type { DeliveryParams } from './stacks/deliveryScreens';
import type { MarketplaceParams } from './stacks/marketplaceScreens';
import type { OrderParams } from './stacks/orderScreens';
import type { TaxParams } from './stacks/taxScreens';

export type TabParams = {
  Debts: undefined;
  Orders: undefined;
  Tax: undefined;
  Settings: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & DebtParams &
  DebtToolParams &
  OrderParams &
  DeliveryParams &
  MarketplaceParams &
  TaxParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** The component of each route of `Params`. */
export type ScreenTable<Params> = {
  readonly [Name in keyof Params & keyof StackParams]: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useAppData } from '../../hooks/useLedger';
import type { StackParams } from '../../navigation/routes';

/**
 * Reopens the screen of a draft at start, and removes the draft once that screen has been left.
 * Unmounting would be no signal: Android also unmounts the app when it destroys the activity.
 * Call it in the stack's first screen.
 */
export function useDraftScreens(): void {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const { deviceState } = useAppData();

  useEffect(() => {
    if (deviceState.getValue('orderDraft') !== undefined) {
      navigation.navigate('Tabs', { screen: 'Orders' });
      navigation.navigate('OrderForm', {});
    }
    if (deviceState.getValue('paperDraft') !== undefined) navigation.navigate('PaperImport');
  }, [navigation, deviceState]);

  useEffect(() => {
    let previousNames: string[] = [];
    return navigation.addListener('state', ({ data }) => {
      const names = data.state.routes.map(({ name }): string => name);
      const closedNames = previousNames.filter((name) => !names.includes(name));
      if (closedNames.includes('PaperImport')) void deviceState.setValue('paperDraft', undefined);
      if (closedNames.includes('OrderForm')) void deviceState.setValue('orderDraft', undefined);
      previousNames = names;
    });
  }, [navigation, deviceState]);
}

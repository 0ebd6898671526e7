import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The latest caller to become active handles the button, in place of navigation. */
export function useAndroidBackButton(onPress: () => void, isActive = true): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}

import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDay, type Day } from '../domain/calendar';
import { useServices } from './useServices';

const CHECK_INTERVAL_MILLISECONDS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MILLISECONDS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns today in Vietnam, and follows midnight while the app stays open. */
export function useToday(): Day {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getDay(clock.getNow()));
}

import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Longer than a sheet's entry, since the focus move that ends it would cut the speech short. */
const ANNOUNCEMENT_DELAY_MILLISECONDS = 400;

/** Has VoiceOver read `text` when it appears or changes, as `aria-live` does on Android only. */
export function useIosAnnouncement(text: string): void {
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
      ANNOUNCEMENT_DELAY_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [text]);
}

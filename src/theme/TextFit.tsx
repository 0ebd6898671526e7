import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from './typography';

/** How the window and the font scale limit a layout. */
interface TextFit {
  /** Controls that sit side by side need tighter labels. */
  readonly isNarrow: boolean;
  /** A list's first row does not fit under a full header. */
  readonly isShort: boolean;
  /** Text needs a line of its own, and the room that decorative icons take. */
  readonly isLargeText: boolean;
}

/** These two are window sizes divided by the font scale. */
const MIN_WIDE_WIDTH = 340;
const MIN_TALL_HEIGHT = 500;
const LARGE_FONT_SCALE = 1.5;

const TextFitContext = createContext<TextFit>({
  isNarrow: false,
  isShort: false,
  isLargeText: false,
});

/** Subscribes to the window once, so that list rows need no subscription of their own. */
export function TextFitProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const textFit = {
    isNarrow: width / Math.min(fontScale, MAX_COMPACT_FONT_SCALE) < MIN_WIDE_WIDTH,
    isShort: height / fontScale < MIN_TALL_HEIGHT,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
  return <TextFitContext value={textFit}>{children}</TextFitContext>;
}

export function useTextFit(): TextFit {
  return use(TextFitContext);
}

import { createContext } from 'react';

/** A back swipe can reveal a covered screen. A hidden one is an unselected tab. */
export type ScreenVisibility = 'focused' | 'covered' | 'hidden';

export const ScreenVisibilityContext = createContext<ScreenVisibility>('focused');

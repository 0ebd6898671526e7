import { createContext } from 'react';

/** True inside a screen that stays mounted behind the focused one. */
export const IsScreenCoveredContext = createContext(false);

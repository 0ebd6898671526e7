import { createContext } from 'react';
import type { View } from 'react-native';

/** Receives the field that takes the focus, or null when it loses it. A sheet provides it. */
export const RevealFieldContext = createContext<((field: View | null) => void) | null>(null);

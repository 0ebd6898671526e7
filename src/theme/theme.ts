import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export function useColors(): Colors {
  return useTheme().colors;
}

/**
 * Builds a style sheet once per theme and returns a hook for the current one. Style objects are
 * type-checked against React Native, unlike CSS text, which can hold what a phone drops.
 */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

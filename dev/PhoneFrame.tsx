import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const PHONE_WIDTH = 430;

/** Holds the preview to the width of a large phone in a wide browser window. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: 'auto',
    maxWidth: PHONE_WIDTH,
    overflow: 'hidden',
    boxShadow: '0 0 0 1px #80808055',
  },
});

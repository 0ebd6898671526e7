import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../theme/metrics';
import { RevealFieldContext } from '../fields/RevealFieldContext';

/** Leaves a field's label, and the first line of its error or hint, in view. */
const FIELD_CLEARANCE = 24;

/**
 * Keeps the focused field in view as the keyboard shortens the sheet. `KeyboardAwareScrollView`
 * would add the keyboard's height a second time, since the whole sheet already moves above it.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<View | null>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  function revealFocusedField(): void {
    if (content.current === null) return;
    focusedField.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const minOffset = top + height + FIELD_CLEARANCE - viewport.current.height;
      const offset = Math.max(minOffset, Math.min(viewport.current.offset, top - FIELD_CLEARANCE));
      // In a viewport too short for the clearance, the start of the field comes first.
      scrollView.current?.scrollTo({ y: Math.max(0, Math.min(offset, top)), animated: false });
    });
  }

  function setFocusedField(field: View | null): void {
    focusedField.current = field;
    revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      style={styles.scrollView}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealFieldContext value={setFocusedField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});

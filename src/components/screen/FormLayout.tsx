import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, SCREEN_MARGIN } from '../../theme/metrics';
import { Screen } from './Screen';

interface FormLayoutProps {
  /** Without it, the content is centred on the screen. */
  readonly header?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  readonly footer?: ReactNode;
  readonly children?: ReactNode;
  /** Renders a virtualised list in place of `children`. It must use `renderScrollView`. */
  readonly renderList?: (
    renderScrollView: (props: ScrollViewProps) => ReactElement<ScrollViewProps>,
  ) => ReactNode;
}

/** Leaves the error message or the suggestions under a focused field in view. */
const FOCUSED_FIELD_CLEARANCE = 72;

/** Scrolling content that keeps the focused field and the footer above the keyboard. */
export function FormLayout({
  header,
  footer,
  children,
  renderList,
}: FormLayoutProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
    return (
      <KeyboardAwareScrollView
        tabIndex={0}
        {...props}
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      />
    );
  }

  const contentContainerStyle = [
    styles.content,
    !header && styles.centered,
    { paddingBottom: FLOATING_BUTTON_CLEARANCE + (footer ? 0 : bottom) },
  ];
  return (
    <Screen footer={footer} onFooterHeightChange={setFooterHeight}>
      {header}
      {renderList?.(renderScrollView) ?? renderScrollView({ children, contentContainerStyle })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  centered: { flexGrow: 1, justifyContent: 'center' },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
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
  const styles = useStyles();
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
    !footer && { paddingBottom: bottom + 24 },
  ];
  return (
    <Screen>
      {header}
      {renderList?.(renderScrollView) ?? renderScrollView({ children, contentContainerStyle })}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, { paddingBottom: bottom }]}
        >
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footerContent}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  footerContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
}));

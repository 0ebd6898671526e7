import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Localizable } from '../../domain/Message';
import { formatMoney } from '../../domain/money';
import { formatMessage } from '../../formatters/formatMessage';
import type { ColorName } from '../../theme/colors';
import { DisplayAmount } from '../AmountText';
import { AppText, Caption } from '../AppText';
import { useIosAnnouncement } from '../useIosAnnouncement';

export interface KeypadOutput {
  /** Null while the amount is a single number. */
  readonly expressionText: string | null;
  /** The result so far, also of an unfinished expression. */
  readonly result: number;
  /** Why the last key was refused. */
  readonly keyError: Localizable | undefined;
}

interface KeypadDisplayProps {
  readonly keypad: KeypadOutput;
  readonly color?: ColorName;
  /** A line under the amount, such as the balance after saving. */
  readonly hint?: Localizable;
  /** Replaces `hint`. */
  readonly error?: Localizable;
}

export function KeypadDisplay({ keypad, color, hint, error }: KeypadDisplayProps): ReactElement {
  const { expressionText, result, keyError } = keypad;
  const visibleError = keyError ?? error;
  const caption = formatMessage(visibleError ?? hint ?? '');
  const spokenText = [expressionText && `${expressionText} =`, formatMoney(result), caption]
    .filter(Boolean)
    .join(' ');
  useIosAnnouncement(spokenText);
  return (
    <View accessible role="group" aria-label={spokenText} aria-live="polite" style={styles.display}>
      {expressionText === null ? null : <ExpressionLine text={expressionText} />}
      <DisplayAmount amount={result} color={color} />
      {caption === '' ? null : (
        <Caption
          isCompact
          align="center"
          color={visibleError ? 'danger' : 'textSecondary'}
          role={visibleError ? 'alert' : undefined}
        >
          {caption}
        </Caption>
      )}
    </View>
  );
}

/** A long expression scrolls sideways, and keeps its last operand in view. */
function ExpressionLine({ text }: { readonly text: string }): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.expression}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
    >
      <AppText color="textSecondary" numberOfLines={1} isCompact>
        {text}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  display: { paddingBottom: 4 },
  expression: { flexGrow: 1, justifyContent: 'center' },
});

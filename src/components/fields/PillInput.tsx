import { use, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '../../theme/theme';
import { FONT_FAMILIES, MAX_COMPACT_FONT_SCALE, TEXT_STYLES } from '../../theme/typography';
import { usePillStyles } from './Field';
import { RevealFieldContext } from './RevealFieldContext';
import { useSecondTapBlur } from './useSecondTapBlur';

export interface PillInputProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly isInvalid?: boolean;
}

/**
 * On Android, a single-line input that is not left-aligned takes every drag that starts on it, so
 * its form does not scroll (react-native #25594). A multiline input passes the drag on.
 */
function isDragBlocked(style: TextInputProps['style']): boolean {
  const textAlign = StyleSheet.flatten(style)?.textAlign;
  return Platform.OS === 'android' && (textAlign === 'right' || textAlign === 'center');
}

/** Makes an input multiline while its return key still submits. */
const WRAPPING_LINE_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  textAlignVertical: 'center',
} as const;

/** Never change the text inside `onChangeText`: that breaks Telex composition. */
export function PillInput({
  leading,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: PillInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pillStyles = usePillStyles();
  const [isFocused, setIsFocused] = useState(false);
  const pill = useRef<View>(null);
  const revealField = use(RevealFieldContext);
  const { recordTouch, blurAfterSecondTap } = useSecondTapBlur();
  const hasNextField = inputProps.enterKeyHint === 'next';
  return (
    <View
      ref={pill}
      onStartShouldSetResponderCapture={inputProps.autoFocus ? undefined : recordTouch}
      style={[pillStyles.pill, isFocused && pillStyles.focused, isInvalid && pillStyles.invalid]}
    >
      {leading}
      <TextInput
        // On Android, turning correction off also stops some keyboards from composing Telex.
        autoCorrect={Platform.OS === 'ios' ? false : undefined}
        {...(isDragBlocked(style) && !inputProps.multiline ? WRAPPING_LINE_PROPS : null)}
        {...(hasNextField ? { submitBehavior: 'submit' } : null)}
        // An iOS number pad has no return key, and labels its substitute in English by default.
        inputAccessoryViewButtonLabel={hasNextField ? t('common.next') : undefined}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          revealField?.(pill.current);
          onFocus?.(event);
          blurAfterSecondTap(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          revealField?.(null);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // No line height: on iOS it shifts the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 68, lineHeight: TEXT_STYLES.body.lineHeight, verticalAlign: 'top' },
});

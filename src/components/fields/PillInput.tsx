import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '../../theme/theme';
import { FONT_FAMILIES, MAX_COMPACT_FONT_SCALE, TEXT_STYLES } from '../../theme/typography';
import { usePillStyles } from './Field';

export interface PillInputProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly isInvalid?: boolean;
}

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
  const hasNextField = inputProps.enterKeyHint === 'next';
  return (
    <View
      style={[pillStyles.pill, isFocused && pillStyles.focused, isInvalid && pillStyles.invalid]}
    >
      {leading}
      <TextInput
        // On Android, turning correction off also stops some keyboards from composing Telex.
        autoCorrect={Platform.OS === 'ios' ? false : undefined}
        submitBehavior={hasNextField ? 'submit' : undefined}
        // An iOS number pad has no return key, and labels its substitute in English by default.
        inputAccessoryViewButtonLabel={hasNextField ? t('common.next') : undefined}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RADII, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Touchable } from '../Touchable';

const KEY_ROWS = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '×'],
  ['7', '8', '9', '+'],
  ['clear', '0', '000'],
] as const;

type KeypadKey = (typeof KEY_ROWS)[number][number];

const TALL_SCREEN_HEIGHT = 760;

interface AmountKeypadProps {
  readonly onPressKey: (key: KeypadKey) => void;
}

/** Hides itself while the system keyboard is open. */
export function AmountKeypad({ onPressKey }: AmountKeypadProps): ReactElement | null {
  const styles = useStyles();
  const isTallScreen = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  const keyHeight = isTallScreen ? 52 : TOUCH_TARGET_SIZE;
  return (
    <View style={[styles.keypad, { rowGap: isTallScreen ? 8 : 4 }]}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} gap={0}>
          {keys.map((key) => (
            <View key={key} style={[styles.cell, key === '000' && styles.wideCell]}>
              <Key value={key} height={keyHeight} onPressKey={onPressKey} />
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

interface KeyProps extends AmountKeypadProps {
  readonly value: KeypadKey;
  readonly height: number;
}

function Key({ value, height, onPressKey }: KeyProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels: Partial<Record<KeypadKey, string>> = {
    backspace: t('common.keypad.backspace'),
    clear: t('common.keypad.clear'),
    '+': t('common.keypad.add'),
    '×': t('common.keypad.multiply'),
  };
  return (
    <Touchable
      isRepeatable
      aria-label={labels[value] ?? value}
      onPress={() => onPressKey(value)}
      onLongPress={value === 'backspace' ? () => onPressKey('clear') : undefined}
      style={[styles.key, (value === '+' || value === '×') && styles.operator, { height }]}
    >
      <KeySymbol value={value} />
    </Touchable>
  );
}

function KeySymbol({ value }: { readonly value: KeypadKey }): ReactElement {
  if (value === 'backspace') return <Icon name="backspace-outline" size={24} />;
  if (value === '+') return <Icon name="plus" color="info" />;
  if (value === '×') return <Icon name="close" color="info" />;
  return (
    <AppText variant="title" weight="medium" isCompact>
      {value === 'clear' ? 'C' : value}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  keypad: { marginHorizontal: -4 },
  cell: { width: '25%', paddingHorizontal: 4 },
  wideCell: { width: '50%' },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBackground,
  },
  operator: { backgroundColor: colors.infoBackground },
}));

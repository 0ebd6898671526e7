import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { RADII, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['000', '0', 'backspace'],
] as const;

export type KeypadKey = (typeof KEY_ROWS)[number][number];

const TALL_SCREEN_HEIGHT = 760;

export function applyKeypadKey(amount: number, key: KeypadKey): number {
  return key === 'backspace' ? Math.floor(amount / 10) : Number(`${amount}${key}`);
}

interface AmountKeypadProps {
  readonly onPressKey: (key: KeypadKey) => void;
  /** Called on a long press of the backspace key. */
  readonly onClear: () => void;
}

export function AmountKeypad({ onPressKey, onClear }: AmountKeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTallScreen = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const gap = isTallScreen ? 8 : 4;
  return (
    <Column gap={gap}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} gap={8}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={key === 'backspace' ? t('common.keypad.backspace') : key}
              onPress={() => onPressKey(key)}
              onLongPress={key === 'backspace' ? onClear : undefined}
              style={[styles.key, { height: isTallScreen ? 52 : TOUCH_TARGET_SIZE }]}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={24} />
              ) : (
                <AppText variant="title" weight="medium" isCompact>
                  {key}
                </AppText>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBackground,
  },
}));

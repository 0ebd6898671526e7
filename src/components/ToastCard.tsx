import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_MILLISECONDS, RADII } from '../theme/metrics';
import { useTextFit } from '../theme/TextFit';
import { createStylesHook } from '../theme/theme';
import { AppText, Caption } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Fill } from './layout';
import { useHideToast, type Toast } from './Toast';
import { Touchable } from './Touchable';

const TOAST_IN = FadeIn.duration(MOTION_MILLISECONDS);

export function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const hideToast = useHideToast();
  const { message, detail, isError = false, action } = toast;
  const hasIconRoom = !useTextFit().isNarrow || action === undefined;
  return (
    <Animated.View role="status" entering={TOAST_IN} style={styles.toast}>
      <Touchable onPress={hideToast} style={styles.message}>
        {hasIconRoom ? (
          <Icon
            name={isError ? 'alert-circle' : 'check-circle'}
            color={isError ? 'danger' : 'success'}
            size={24}
          />
        ) : null}
        <Fill>
          <AppText isCompact variant="caption" weight="semiBold">
            {message}
          </AppText>
          {detail ? (
            <Caption isCompact numberOfLines={3}>
              {detail}
            </Caption>
          ) : null}
        </Fill>
      </Touchable>
      {action ? (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      ) : null}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 56,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADII.totals,
    backgroundColor: colors.toastBackground,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 9 },
}));

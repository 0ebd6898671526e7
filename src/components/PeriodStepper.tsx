import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Fill, Row } from './layout';

interface PeriodStepperProps {
  readonly title: string;
  readonly canStepForward: boolean;
  readonly onStep: (direction: -1 | 1) => void;
}

export function PeriodStepper({ title, canStepForward, onStep }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={4}>
      <IconButton
        isRepeatable
        icon="chevron-left"
        label={t('common.previousPeriod')}
        onPress={() => onStep(-1)}
      />
      <Fill aria-live="polite">
        <AppText isCompact variant="label" weight="semiBold" align="center">
          {title}
        </AppText>
      </Fill>
      {canStepForward ? (
        <IconButton
          isRepeatable
          icon="chevron-right"
          label={t('common.nextPeriod')}
          onPress={() => onStep(1)}
        />
      ) : (
        <View style={{ width: TOUCH_TARGET_SIZE }} />
      )}
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { Touchable } from '../../../components/Touchable';
import { formatDate } from '../../../domain/calendar';
import { DATE_PRESETS, type DateFilter, type DaySpan } from '../../../domain/orders/dateFilter';
import { useToday } from '../../../hooks/useToday';
import { RADII, TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { useTextFit } from '../../../theme/TextFit';
import { createStylesHook } from '../../../theme/theme';
import { DaySpanSheet } from './DaySpanSheet';

interface DateFilterButtonProps {
  readonly filter: DateFilter;
  readonly onChange: (filter: DateFilter) => void;
}

function formatSpan({ firstDay, lastDay }: DaySpan): string {
  if (firstDay === lastDay) return formatDate(firstDay);
  return `${formatDate(firstDay)} – ${formatDate(lastDay)}`;
}

export function DateFilterButton({ filter, onChange }: DateFilterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const openSheet = useOpenSheet();
  const { isLargeText } = useTextFit();
  const isPreset = typeof filter === 'string';
  const period = isPreset ? t(`orders.dates.presets.${filter}`) : formatSpan(filter);
  const color = filter === 'all' ? 'text' : 'onPrimary';

  function openOptions(): void {
    const span = isPreset ? { firstDay: today, lastDay: today } : filter;
    const presetOptions = DATE_PRESETS.map((preset) => ({
      title: t(`orders.dates.presets.${preset}`),
      isSelected: preset === filter,
      onPress: () => onChange(preset),
    }));
    const spanOption = {
      title: t('orders.dates.custom'),
      subtitle: isPreset ? undefined : period,
      isSelected: !isPreset,
      onPress: () => openSheet(<DaySpanSheet initialSpan={span} onApply={onChange} />),
    };
    openSheet(
      <OptionSheet title={t('orders.dates.title')} options={[...presetOptions, spanOption]} />,
    );
  }

  return (
    <Touchable
      aria-label={t('orders.dates.button', { period })}
      onPress={openOptions}
      style={[styles.button, filter !== 'all' && styles.active]}
    >
      {isLargeText ? null : <Icon name="calendar-outline" color={color} size={18} />}
      <AppText variant={isPreset ? 'label' : 'badge'} color={color} isCompact>
        {period.replace('– ', '–\n')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '55%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBackground,
  },
  active: { backgroundColor: colors.primary },
}));

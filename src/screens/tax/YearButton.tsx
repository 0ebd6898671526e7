import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { usePillStyles } from '../../components/fields/Field';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { Touchable } from '../../components/Touchable';
import { listTaxYears } from '../../domain/tax/period';
import { useToday } from '../../hooks/useToday';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';

interface YearButtonProps {
  readonly year: number;
  readonly onSelect: (year: number) => void;
}

const COMPACT_PILL = { gap: 2, minHeight: TOUCH_TARGET_SIZE, paddingRight: 10 };

export function YearButton({ year: selectedYear, onSelect }: YearButtonProps): ReactElement {
  const { t } = useTranslation();
  const { pill } = usePillStyles();
  const openSheet = useOpenSheet();
  const label = t('tax.yearOption', { year: selectedYear });
  const options = listTaxYears(useToday()).map((year) => ({
    title: t('tax.yearOption', { year }),
    isSelected: year === selectedYear,
    onPress: () => onSelect(year),
  }));
  return (
    <Touchable
      aria-label={`${t('tax.year')}: ${label}`}
      onPress={() => openSheet(<OptionSheet title={t('tax.year')} options={options} />)}
      style={[pill, COMPACT_PILL]}
    >
      <AppText isCompact variant="label">
        {label}
      </AppText>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

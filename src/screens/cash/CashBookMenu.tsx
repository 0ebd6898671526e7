import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { getYear, type Month } from '../../domain/calendar';
import { formatMonth } from '../../formatters/cashFormat';
import { CreditAnswerSheet } from './CreditQuestion';
import { useExportCashBook } from './useExportCashBook';
import { usePickMonth } from './usePickMonth';

interface CashBookMenuProps {
  readonly month: Month;
  readonly onSelectMonth: (month: Month) => void;
}

export function CashBookMenu({ month, onSelectMonth }: CashBookMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const pickMonth = usePickMonth();
  const { exportBook } = useExportCashBook({ firstMonth: month, monthCount: 1 });
  const menu = (
    <OptionSheet
      title={t('cash.title')}
      subtitle={formatMonth(month)}
      options={[
        {
          icon: 'chart-bar',
          title: t('cash.year.open'),
          onPress: () => navigation.navigate('CashYear', { year: getYear(month) }),
        },
        {
          icon: 'calendar-month-outline',
          title: t('cash.pickMonth'),
          onPress: () => pickMonth(month, onSelectMonth),
        },
        { icon: 'file-excel-outline', title: t('cash.export.action'), onPress: exportBook },
        {
          icon: 'notebook-outline',
          title: t('cash.credit.change'),
          onPress: () => openSheet(<CreditAnswerSheet />),
        },
      ]}
    />
  );
  return (
    <IconButton icon="dots-horizontal" label={t('common.more')} onPress={() => openSheet(menu)} />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickActions } from '../../components/QuickActions';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { getMonth, type Day } from '../../domain/calendar';
import { getLastDay } from '../../domain/cash/months';
import { getPeriodSpan, type YearPeriod } from '../../domain/tax/period';
import { SaleSheet } from '../cash/entry/SaleSheet';
import { RevenueBookSheet } from './filing/RevenueBookSheet';

interface TaxActionsProps extends YearPeriod {
  readonly onSaleSaved: (day: Day) => void;
}

export function TaxActions({ year, period, onSaleSaved }: TaxActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const lastMonth = getMonth(getLastDay(getPeriodSpan({ year, period })));
  return (
    <QuickActions
      actions={[
        {
          icon: 'plus',
          label: t('cash.sale.add'),
          onPress: () => openSheet(<SaleSheet viewedMonth={lastMonth} onSaved={onSaleSaved} />),
        },
        {
          icon: 'book-open-outline',
          label: t('cash.title'),
          onPress: () => navigation.navigate('CashBook'),
        },
        {
          icon: 'file-document-outline',
          label: t('tax.filing.open'),
          onPress: () => navigation.navigate('Filing', { year }),
        },
        {
          icon: 'file-excel-outline',
          label: t('tax.revenueBook.open'),
          accessibleName: t('tax.revenueBook.export'),
          onPress: () => openSheet(<RevenueBookSheet year={year} period={period} />),
        },
      ]}
    />
  );
}

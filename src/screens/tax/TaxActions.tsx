import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickActions } from '../../components/QuickActions';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { SaleSheet } from '../cash/entry/SaleSheet';
import type { EstimateProps } from './estimate/EstimateNotices';
import { RevenueBookSheet } from './filing/RevenueBookSheet';

export function TaxActions({ figures, estimate }: EstimateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  return (
    <QuickActions
      actions={[
        { icon: 'plus', label: t('cash.sale.add'), onPress: () => openSheet(<SaleSheet />) },
        {
          icon: 'book-open-outline',
          label: t('cash.title'),
          onPress: () => navigation.navigate('CashBook'),
        },
        {
          icon: 'file-document-outline',
          label: t('tax.filing.open'),
          onPress: () => navigation.navigate('Filing', { year: figures.year }),
        },
        {
          icon: 'file-excel-outline',
          label: t('tax.revenueBook.open'),
          accessibleName: t('tax.revenueBook.export'),
          onPress: () => openSheet(<RevenueBookSheet figures={figures} estimate={estimate} />),
        },
      ]}
    />
  );
}

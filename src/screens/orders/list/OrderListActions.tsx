import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickActions } from '../../../components/QuickActions';

interface OrderListActionsProps {
  readonly isSelecting: boolean;
  readonly onToggleSelecting: () => void;
}

export function OrderListActions({
  isSelecting,
  onToggleSelecting,
}: OrderListActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QuickActions
      actions={[
        {
          icon: 'playlist-check',
          label: t(isSelecting ? 'orders.list.endSelection' : 'orders.list.select'),
          onPress: onToggleSelecting,
        },
        {
          icon: 'cash-clock',
          label: t('orders.list.codAction'),
          onPress: () => navigation.navigate('Cod'),
        },
        {
          icon: 'tray-arrow-down',
          label: t('orders.list.importAction'),
          accessibleName: t('orderImport.title'),
          onPress: () => navigation.navigate('OrderImport'),
        },
        {
          icon: 'chart-bar',
          label: t('orders.list.reportAction'),
          accessibleName: t('orders.report.title'),
          onPress: () => navigation.navigate('OrderReport'),
        },
      ]}
    />
  );
}

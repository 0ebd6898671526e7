import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { SwipeRow } from '../../../components/SwipeRow';
import type { Day } from '../../../domain/calendar';
import type { CustomerSummary } from '../../../domain/debts/types';
import { AmountSheet } from '../entry/AmountSheet';
import { CustomerRowContent } from './CustomerRowContent';

export function CustomerRow(props: CustomerSummary & { today: Day }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { id: customerId, name } = props.customer;
  return (
    <SwipeRow
      leading={<Avatar name={name} />}
      onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      leftActions={[
        {
          label: t('debts.kinds.debt'),
          icon: 'plus',
          color: 'danger',
          onPress: () => openSheet(<AmountSheet customerId={customerId} kind="debt" />),
        },
      ]}
      rightActions={[
        {
          label: t('debts.kinds.payment'),
          icon: 'cash-check',
          color: 'success',
          onPress: () => openSheet(<AmountSheet customerId={customerId} kind="payment" />),
        },
      ]}
    >
      <CustomerRowContent {...props} />
    </SwipeRow>
  );
}

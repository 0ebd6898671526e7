import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import type { Day } from '../../../domain/calendar';
import type { CustomerSummary } from '../../../domain/debts/types';
import { CUSTOMER_WORDING } from '../accountWording';
import { AmountSheet } from '../entry/AmountSheet';
import { AccountRow } from './AccountRow';

interface CustomerRowProps {
  readonly summary: CustomerSummary;
  readonly today: Day;
}

export function CustomerRow({ summary, today }: CustomerRowProps): ReactElement {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const customerId = summary.id;
  return (
    <AccountRow
      {...summary}
      today={today}
      wording={CUSTOMER_WORDING}
      onOpen={() => navigation.navigate('CustomerDetail', { customerId })}
      onAddEntry={(kind) => openSheet(<AmountSheet customerId={customerId} kind={kind} />)}
    />
  );
}

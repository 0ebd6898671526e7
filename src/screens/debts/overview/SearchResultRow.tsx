import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Fill, WrapRow } from '../../../components/layout';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { Touchable } from '../../../components/Touchable';
import type { Day } from '../../../domain/calendar';
import type { CustomerSummary, EntryKind } from '../../../domain/debts/types';
import { createStylesHook } from '../../../theme/theme';
import { AmountSheet } from '../entry/AmountSheet';
import { CustomerRowContent } from './CustomerRowContent';

interface SearchResultRowProps {
  readonly summary: CustomerSummary;
  readonly today: Day;
  readonly onSaved: () => void;
}

/** A customer with the two entry buttons, so that a sale needs no visit to the detail. */
export function SearchResultRow({ summary, today, onSaved }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { id: customerId, name } = summary.customer;

  function openAmountSheet(kind: EntryKind): void {
    openSheet(<AmountSheet customerId={customerId} kind={kind} onSaved={onSaved} />);
  }

  return (
    <View role="group" aria-label={name} style={styles.result}>
      <Touchable
        onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        style={styles.customer}
      >
        <Avatar name={name} />
        <Fill>
          <CustomerRowContent {...summary} today={today} />
        </Fill>
      </Touchable>
      <WrapRow>
        <Button
          isExpanded
          variant="tinted"
          icon="plus"
          label={t('debts.kinds.debt')}
          onPress={() => openAmountSheet('debt')}
        />
        <Button
          isExpanded
          variant="tinted"
          icon="cash-check"
          label={t('debts.kinds.payment')}
          onPress={() => openAmountSheet('payment')}
        />
      </WrapRow>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  result: { paddingBottom: 12, borderBottomWidth: 1, borderBottomColor: colors.border },
  customer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: 12,
    paddingBottom: 8,
  },
}));

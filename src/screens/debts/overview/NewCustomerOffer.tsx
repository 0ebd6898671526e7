import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/layout';
import { MenuRow } from '../../../components/MenuRow';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { parseNewCustomer } from '../../../domain/debts/customerList';
import { findSimilarCustomers } from '../../../domain/debts/overview';
import type { Ledger } from '../../../domain/ledger/types';
import { FirstDebtSheet } from '../entry/FirstDebtSheet';

interface NewCustomerOfferProps {
  readonly ledger: Ledger;
  readonly query: string;
  readonly hasMatches: boolean;
  readonly onSaved: () => void;
}

/** Ends the search results with an offer to add what was typed, unless that customer is listed. */
export function NewCustomerOffer({
  ledger,
  query,
  hasMatches,
  onSaved,
}: NewCustomerOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { name, phone } = parseNewCustomer(query);
  if (hasMatches && (name === '' || findSimilarCustomers(ledger, name, phone).length > 0)) {
    return null;
  }
  return (
    <Column style={{ marginTop: 12 }}>
      {hasMatches ? null : (
        <AppText role="heading" color="textSecondary">
          {t('debts.overview.noMatch', { query: query.trim() })}
        </AppText>
      )}
      {name === '' ? (
        <MenuRow
          icon="account-plus-outline"
          tone="info"
          title={t('debts.overview.addPhone', { phone })}
          onPress={() => navigation.navigate('CustomerForm', { phone })}
        />
      ) : (
        <MenuRow
          icon="account-plus-outline"
          tone="info"
          title={t('debts.overview.addName', { name })}
          subtitle={t('debts.overview.addNameHint')}
          onPress={() => openSheet(<FirstDebtSheet name={name} phone={phone} onSaved={onSaved} />)}
        />
      )}
    </Column>
  );
}

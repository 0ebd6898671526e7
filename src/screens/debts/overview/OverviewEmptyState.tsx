import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { RestoreLink } from '../../settings/restore/RestoreLink';

interface OverviewEmptyStateProps {
  /** True when the list is empty only because nobody owes. */
  readonly hasCustomers: boolean;
  readonly onShowAll: () => void;
}

export function OverviewEmptyState({
  hasCustomers,
  onShowAll,
}: OverviewEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (hasCustomers) {
    return (
      <EmptyState
        icon="check-all"
        tone="success"
        title={t('debts.overview.emptyTitle')}
        message={t('debts.overview.settledMessage')}
      >
        <Button variant="secondary" label={t('debts.overview.showAll')} onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title={t('debts.overview.emptyTitle')} message={t('debts.overview.emptyMessage')}>
      <Button
        icon="account-plus"
        label={t('debts.addCustomer')}
        onPress={() => navigation.navigate('CustomerForm', {})}
      />
      <Button
        variant="secondary"
        icon="notebook-plus-outline"
        label={t('debts.paper.title')}
        onPress={() => navigation.navigate('PaperImport')}
      />
      <Button
        variant="secondary"
        icon="truck-outline"
        label={t('suppliers.title')}
        onPress={() => navigation.navigate('Suppliers')}
      />
      <RestoreLink />
    </EmptyState>
  );
}

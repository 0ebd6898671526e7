import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState, NoSearchResult } from '../../../components/EmptyState';

interface OverviewEmptyStateProps {
  readonly query: string;
  /** The customers that match `query` but that the filter hides. */
  readonly hiddenCount: number;
  readonly onShowAll: () => void;
}

export function OverviewEmptyState({
  query,
  hiddenCount,
  onShowAll,
}: OverviewEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSearching = query.trim() !== '';
  if (hiddenCount > 0) {
    return (
      <EmptyState
        icon="check-all"
        tone="success"
        title={t('debts.overview.emptyTitle')}
        message={
          isSearching
            ? t('debts.overview.settledMatches', { customerCount: hiddenCount })
            : t('debts.overview.settledMessage')
        }
      >
        <Button variant="secondary" label={t('debts.overview.showAll')} onPress={onShowAll} />
      </EmptyState>
    );
  }
  if (isSearching) return <NoSearchResult query={query} />;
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
    </EmptyState>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSearchResult } from '../../components/EmptyState';
import { MenuRow } from '../../components/MenuRow';
import { SearchSheet } from '../../components/sheets/SearchSheet';
import { useCloseSheet } from '../../components/sheets/SheetProvider';
import { searchBanks } from '../../domain/debts/bank/banks';

export function BankPickerSheet({ onPick }: { onPick: (bankBin: string) => void }): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');
  return (
    <SearchSheet
      title={t('collection.bank.pickBank')}
      search={{ label: t('collection.bank.search'), query, onChangeQuery: setQuery }}
      data={searchBanks(query)}
      keyExtractor={(bank) => bank.shortName}
      ListEmptyComponent={<NoSearchResult query={query} />}
      renderItem={({ item: bank }) => (
        <MenuRow
          icon="bank-outline"
          tone="info"
          title={bank.shortName}
          subtitle={bank.name}
          onPress={() => {
            closeSheet();
            onPick(bank.bin);
          }}
        />
      )}
    />
  );
}

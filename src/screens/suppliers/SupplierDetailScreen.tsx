import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { BackHeader } from '../../components/screen/ScreenHeader';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import {
  findSupplier,
  getSupplierBalance,
  getSupplierEntries,
} from '../../domain/suppliers/lookup';
import type { Supplier } from '../../domain/suppliers/types';
import { useLedgerValue } from '../../hooks/useLedger';
import type { ScreenProps } from '../../navigation/routes';
import { SUPPLIER_WORDING } from '../debts/accountWording';
import { BalanceHeader } from '../debts/detail/BalanceHeader';
import { EntryButtons } from '../debts/detail/EntryButtons';
import { HistoryList } from '../debts/detail/HistoryList';
import { SupplierEntrySheet } from './SupplierEntrySheet';
import { SupplierHistoryRow } from './SupplierHistoryRow';
import { useSupplierMenu } from './useSupplierMenu';

function SupplierDetail({ supplier }: { supplier: Supplier }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const entries = useLedgerValue((ledger) => getSupplierEntries(ledger, supplier.id));
  const balance = useLedgerValue((ledger) => getSupplierBalance(ledger, supplier.id));
  const openMenu = useSupplierMenu(supplier, entries, balance);
  const header = (
    <BalanceHeader
      title={t(balance < 0 ? 'suppliers.balance.overpaidLabel' : 'suppliers.balance.owedLabel')}
      balance={balance}
      account={supplier}
    >
      <EntryButtons
        wording={SUPPLIER_WORDING}
        onPress={(kind) => openSheet(<SupplierEntrySheet supplier={supplier} kind={kind} />)}
      />
    </BalanceHeader>
  );
  return (
    <Screen>
      <BackHeader
        title={supplier.name}
        actions={<IconButton icon="dots-horizontal" label={t('common.more')} onPress={openMenu} />}
      />
      <HistoryList
        entries={entries}
        header={header}
        emptyMessage={t('suppliers.detail.emptyMessage')}
        renderLine={(line) => <SupplierHistoryRow {...line} supplier={supplier} />}
      />
    </Screen>
  );
}

export function SupplierDetailScreen({ route }: ScreenProps<'SupplierDetail'>): ReactElement {
  const { t } = useTranslation();
  const supplier = useLedgerValue((ledger) => findSupplier(ledger, route.params.supplierId));
  return supplier ? (
    <SupplierDetail supplier={supplier} />
  ) : (
    <MissingRecordScreen title={t('suppliers.detail.missingTitle')} />
  );
}

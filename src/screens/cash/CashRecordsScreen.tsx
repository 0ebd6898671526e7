import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { BackHeader } from '../../components/screen/ScreenHeader';
import { ScreenList } from '../../components/screen/ScreenList';
import { TotalsBox, TotalsLine } from '../../components/TotalsBox';
import { formatDate } from '../../domain/calendar';
import { listCashRecords, sumCashItems, type CashRecord } from '../../domain/cash/cashBook';
import { getLastDay } from '../../domain/cash/months';
import { findCustomer } from '../../domain/debts/lookup';
import { formatMoney } from '../../domain/money';
import { requireSupplierEntry } from '../../domain/suppliers/lookup';
import { describeCashRecord } from '../../formatters/cashFormat';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { CashDayHeading } from './CashDayHeading';
import { CashRow } from './CashRow';

/** The records that make up one total of the cash book or the Tax tab. */
export function CashRecordsScreen({ route, navigation }: ScreenProps<'CashRecords'>): ReactElement {
  const { source, span, day } = route.params;
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const records = listCashRecords(ledger, span, source)
    .filter((record) => day === undefined || record.day === day)
    .reverse();
  const days = day === undefined ? [`${span.firstMonth}-01`, getLastDay(span)] : [day];

  function openRecord(record: CashRecord): void {
    if (record.source === 'credit') {
      navigation.navigate('CustomerDetail', { customerId: record.debt.customerId });
    } else if (record.source === 'purchases') {
      const { supplierId } = requireSupplierEntry(ledger, record.id);
      navigation.navigate('SupplierDetail', { supplierId });
    } else if (record.source === 'courierFees') {
      navigation.navigate('CodReceipt', { receiptId: record.id });
    } else {
      navigation.navigate('OrderDetail', { orderId: record.id });
    }
  }

  return (
    <Screen>
      <BackHeader title={t(`cash.sources.${source}`)} />
      <ScreenList
        data={records}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <TotalsBox>
            <TotalsLine
              isStrong
              label={days.map(formatDate).join(' – ')}
              value={formatMoney(sumCashItems(records))}
            />
          </TotalsBox>
        }
        ListEmptyComponent={<EmptyState title={t('cash.empty.records')} />}
        renderItem={({ item: record, index }) => {
          const { title, detail } = describeCashRecord(record);
          const customer =
            record.source === 'credit' ? findCustomer(ledger, record.debt.customerId) : undefined;
          const isFirstOfDay = day === undefined && record.day !== records[index - 1]?.day;
          return (
            <>
              {isFirstOfDay ? <CashDayHeading day={record.day} today={today} /> : null}
              <CashRow
                record={record}
                amount={record.amount}
                title={customer?.name ?? title}
                detail={detail}
                onOpen={() => openRecord(record)}
              />
            </>
          );
        }}
      />
    </Screen>
  );
}

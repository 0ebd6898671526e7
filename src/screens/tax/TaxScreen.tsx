import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '../../components/AmountText';
import { AppText, Caption, SectionTitle } from '../../components/AppText';
import { IconCircle } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Column, SplitRow } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { FormLayout } from '../../components/screen/FormLayout';
import { ScreenList } from '../../components/screen/ScreenList';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { useShowToast } from '../../components/Toast';
import { formatDate, getDay } from '../../domain/calendar';
import { formatMoney } from '../../domain/money';
import { listOrders } from '../../domain/orders/lookup';
import { calculateTaxTotal } from '../../domain/tax/estimateTax';
import { findYearToReport, getAnnualReportDeadline } from '../../domain/tax/period';
import { listTaxEstimates } from '../../domain/tax/savedEstimates';
import { evaluateTaxForm, summarizePeriodOrders } from '../../domain/tax/taxForm';
import type { TaxEstimate } from '../../domain/tax/types';
import { selectRevenueBookContent } from '../../formatters/revenueBook';
import { formatPeriod } from '../../formatters/taxFormat';
import { useDeferredLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { TabHeader } from '../shared/TabHeader';
import { AdjustmentsCard } from './AdjustmentsCard';
import { LiveEstimate } from './LiveEstimate';
import { RevenueBookSheet } from './RevenueBookSheet';
import { RevenueCard } from './RevenueCard';
import { TaxChoiceFields } from './TaxChoiceFields';
import { useTaxForm } from './useTaxForm';

function SavedEstimateRow({ estimate }: { estimate: TaxEstimate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconCircle icon="calculator-variant-outline" tone="info" />}
      onPress={() => navigation.navigate('SavedEstimate', { estimateId: estimate.id })}
    >
      <SplitRow trailing={<AmountText>{formatMoney(calculateTaxTotal(estimate))}</AmountText>}>
        <AppText weight="medium">{formatPeriod(estimate)}</AppText>
        <Caption>{`${t(`tax.methods.${estimate.method}`)} · ${formatDate(getDay(estimate.createdAt))}`}</Caption>
      </SplitRow>
    </ListRow>
  );
}

export function TaxScreen(): ReactElement {
  const { t } = useTranslation();
  const ledger = useDeferredLedger();
  const today = useToday();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const formState = useTaxForm(today);
  const { form, choose } = formState;
  const { year, period } = form;
  const orders = summarizePeriodOrders(listOrders(ledger.orders), { year, period });
  const evaluation = evaluateTaxForm(form, orders, today);
  const { figures, errors } = evaluation;
  const yearToReport = findYearToReport(today);

  function openRevenueBook(): void {
    if (figures)
      openSheet(<RevenueBookSheet content={selectRevenueBookContent(form, orders, figures)} />);
    else showToast({ message: t('tax.noResult'), isError: true });
  }

  const calculator = (
    <Column>
      {yearToReport !== null && yearToReport !== year ? (
        <Notice
          icon="calendar-clock"
          message={t('tax.deadline.january', {
            year: yearToReport,
            date: formatDate(getAnnualReportDeadline(yearToReport)),
          })}
          actions={[
            {
              label: t('tax.deadline.viewYear', { year: yearToReport }),
              onPress: () => choose({ year: yearToReport, period: 'year' }),
            },
          ]}
        />
      ) : null}
      <TaxChoiceFields {...formState} today={today} />
      <RevenueCard {...formState} ledger={ledger} orders={orders} evaluation={evaluation} />
      <AdjustmentsCard {...formState} errors={errors} />
      {figures ? (
        <LiveEstimate form={form} figures={figures} />
      ) : (
        <Notice tone="danger" message={t('tax.noResult')} />
      )}
      <SectionTitle style={{ marginTop: 8 }}>{t('tax.saved.title')}</SectionTitle>
    </Column>
  );

  return (
    <FormLayout
      header={
        <TabHeader
          title={t('common.tabs.tax')}
          actions={
            <IconButton
              icon="file-table-outline"
              label={t('tax.revenueBook.export')}
              onPress={openRevenueBook}
            />
          }
        />
      }
      renderList={(renderScrollView) => (
        <ScreenList
          renderScrollComponent={renderScrollView}
          removeClippedSubviews={false}
          data={listTaxEstimates(ledger)}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={calculator}
          ListEmptyComponent={<Caption>{t('tax.saved.empty')}</Caption>}
          renderItem={({ item }) => <SavedEstimateRow estimate={item} />}
        />
      )}
    />
  );
}

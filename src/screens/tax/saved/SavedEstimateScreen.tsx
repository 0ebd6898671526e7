import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { FormLayout } from '../../../components/screen/FormLayout';
import { MissingRecordScreen } from '../../../components/screen/MissingRecordScreen';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { TotalsBox, TotalsLine } from '../../../components/TotalsBox';
import { formatDate, getDay } from '../../../domain/calendar';
import { findRecord } from '../../../domain/ledger/records';
import { formatMoney } from '../../../domain/money';
import { deleteTaxEstimate } from '../../../domain/tax/estimateCommands';
import { getSector, getTaxRuleSet } from '../../../domain/tax/ruleSets';
import { formatPeriod, listRevenueLines } from '../../../formatters/taxFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useLedgerValue } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { TaxResult } from '../estimate/TaxResult';
import { TaxSteps } from '../estimate/TaxSteps';
import { WithheldTaxCard } from '../filing/WithheldTaxCard';

export function SavedEstimateScreen({
  route,
  navigation,
}: ScreenProps<'SavedEstimate'>): ReactElement {
  const { estimateId } = route.params;
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { executeCommand } = useCommand();
  const estimate = useLedgerValue((ledger) => findRecord(ledger.taxEstimates, estimateId));
  if (estimate === undefined) return <MissingRecordScreen title={t('tax.saved.missingTitle')} />;

  const confirmDeletion = (): void =>
    confirmAction({
      title: t('tax.saved.deleteTitle'),
      message: t('tax.saved.deleteMessage', { period: formatPeriod(estimate).toLowerCase() }),
      confirmLabel: t('tax.saved.delete'),
      onConfirm: () =>
        executeCommand(deleteTaxEstimate, estimateId, {
          undoMessage: t('tax.saved.deleted'),
          onSuccess: () => navigation.goBack(),
        }),
    });

  return (
    <FormLayout
      header={
        <BackHeader
          title={t('tax.saved.title')}
          actions={
            <IconButton
              icon="trash-can-outline"
              label={t('tax.saved.delete')}
              onPress={confirmDeletion}
            />
          }
        />
      }
    >
      <TaxResult estimate={estimate} title={t('tax.result')} />
      <TotalsBox>
        <AppText variant="label">
          {getSector(getTaxRuleSet(estimate.year), estimate.sector).label}
        </AppText>
        <TotalsLine label={t('tax.method')} value={t(`tax.methods.${estimate.method}`)} />
        <TotalsLine label={t('tax.source')} value={t(`tax.sources.${estimate.revenueSource}`)} />
        {estimate.revenueLines
          ? listRevenueLines(estimate.revenueLines).map(({ source, label, amount }) => (
              <TotalsLine key={source} label={label} value={formatMoney(amount)} />
            ))
          : null}
        <TotalsLine label={t('tax.revenue')} value={formatMoney(estimate.revenue)} />
        {estimate.method === 'income' ? (
          <TotalsLine label={t('tax.costs')} value={formatMoney(estimate.costs)} />
        ) : null}
        <TotalsLine label={t('tax.saved.ruleVersion')} value={estimate.ruleVersion} />
        <TotalsLine label={t('tax.saved.savedAt')} value={formatDate(getDay(estimate.createdAt))} />
      </TotalsBox>
      {estimate.withheld ? <WithheldTaxCard due={estimate} withheld={estimate.withheld} /> : null}
      <TaxSteps estimate={estimate} isInitiallyExpanded />
    </FormLayout>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, SectionTitle } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { MenuRow } from '../../../components/MenuRow';
import { formatPercent } from '../../../domain/money';
import { listDuties, type Duty } from '../../../domain/tax/duties';
import { findThresholdQuarter, getThresholdStatus } from '../../../domain/tax/threshold';
import { formatDuty } from '../../../formatters/taxFormat';
import type { EstimateProps } from '../estimate/EstimateNotices';

const DUTY_ICONS: Record<Duty['kind'], IconName> = {
  annualReport: 'file-document-outline',
  quarterlyReturn: 'file-document-edit-outline',
  eInvoices: 'receipt-text-outline',
  settlement: 'file-check-outline',
};

export function DutiesCard({
  taxData,
  estimate,
  wasAboveLastYear,
}: EstimateProps & { wasAboveLastYear: boolean }): ReactElement {
  const { t } = useTranslation();
  const status = getThresholdStatus(taxData);
  const canPassThreshold = status !== 'passed' && status !== 'exempt' && !wasAboveLastYear;
  const isQuarterUnknown =
    status === 'passed' && findThresholdQuarter(taxData) === null && !wasAboveLastYear;
  const rate = formatPercent(taxData.ruleSet.pitReductionRate);
  const notes = [
    wasAboveLastYear && t('tax.duties.aboveLastYear'),
    isQuarterUnknown && t('tax.duties.unknownQuarter'),
    canPassThreshold && t('tax.duties.ifNotPassed'),
    estimate.result.pitReduction > 0 && t('tax.duties.reduction', { rate }),
    t('tax.deadline.dayOff'),
  ];
  return (
    <Card>
      <SectionTitle>{t('tax.duties.title')}</SectionTitle>
      {listDuties(taxData, wasAboveLastYear).map((duty) => {
        const { title, deadline } = formatDuty(duty, taxData.year);
        return (
          <MenuRow
            key={title}
            icon={DUTY_ICONS[duty.kind]}
            tone="info"
            title={title}
            subtitle={deadline}
          />
        );
      })}
      <Caption>{notes.filter(Boolean).join(' ')}</Caption>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { getBookKind } from '../../../domain/tax/bookKind';
import { wasAboveThresholdLastYear } from '../../../domain/tax/duties';
import { estimatePeriod, getYearTaxData } from '../../../domain/tax/yearTaxData';
import { useLedger } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/routes';
import { CreditQuestion } from '../../cash/CreditQuestion';
import { MissingOrdersNotice } from '../estimate/EstimateNotices';
import { ThresholdNotice } from '../estimate/ThresholdNotice';
import { TypedYearConflict } from '../inputs/TypedRevenue';
import { DutiesCard } from './DutiesCard';
import { QuarterRevenueCard } from './QuarterRevenueCard';
import { RevenueBookSheet } from './RevenueBookSheet';
import { WithheldTaxCard } from './WithheldTaxCard';

export function FilingScreen({ route }: ScreenProps<'Filing'>): ReactElement {
  const { year } = route.params;
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const openSheet = useOpenSheet();
  const taxData = getYearTaxData(ledger, year, today);
  const estimate = estimatePeriod(taxData, 'year');
  const { withheld } = taxData;
  const bookKind = getBookKind(ledger, taxData, estimate, today);
  return (
    <FormLayout header={<BackHeader title={t('tax.filing.title', { year })} />}>
      <ThresholdNotice taxData={taxData} />
      <CreditQuestion uncountedCredit={taxData.undecidedCredit} />
      <MissingOrdersNotice taxData={taxData} />
      <TypedYearConflict taxData={taxData} />
      <DutiesCard
        taxData={taxData}
        estimate={estimate}
        wasAboveLastYear={wasAboveThresholdLastYear(ledger, year, today)}
      />
      {taxData.revenue.amounts.year > 0 ? <QuarterRevenueCard taxData={taxData} /> : null}
      {withheld.vat + withheld.pit > 0 ? (
        <WithheldTaxCard
          due={estimate.result}
          withheld={withheld}
          isProvisional={taxData.revenue.forecast !== null}
        />
      ) : null}
      <Card>
        <MenuRow
          icon="file-excel-outline"
          tone="info"
          title={t(`tax.revenueBook.names.${bookKind}`)}
          subtitle={t(`tax.revenueBook.households.${bookKind}`)}
          onPress={() => openSheet(<RevenueBookSheet year={year} period="year" />)}
        />
      </Card>
      <Caption isCompact align="center">
        {t('tax.disclaimer')}
      </Caption>
    </FormLayout>
  );
}

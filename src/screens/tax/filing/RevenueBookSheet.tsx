import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/fields/FormField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { TotalsBox, TotalsLine } from '../../../components/TotalsBox';
import { updateSettings } from '../../../domain/ledger/settings';
import { formatMoney } from '../../../domain/money';
import { getBookKind } from '../../../domain/tax/bookKind';
import type { YearPeriod } from '../../../domain/tax/period';
import {
  normalizeRevenueBookHeader,
  revenueBookHeaderSchema,
} from '../../../domain/tax/revenueBookHeader';
import type { RevenueBookHeader } from '../../../domain/tax/types';
import { estimatePeriod, getYearTaxData } from '../../../domain/tax/yearTaxData';
import { createRevenueBooks } from '../../../formatters/revenueBook';
import { selectRevenueBookContent } from '../../../formatters/revenueBookContent';
import { formatPeriod } from '../../../formatters/taxFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useLedger } from '../../../hooks/useLedger';
import { useSharing } from '../../../hooks/useSharing';
import { useToday } from '../../../hooks/useToday';
import { CreditQuestion } from '../../cash/CreditQuestion';

const HEADER_FIELDS = ['householdName', 'address', 'taxCode', 'businessLocation'] as const;

export function RevenueBookSheet({ year, period }: YearPeriod): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const ledger = useLedger();
  const today = useToday();
  const { shopName, revenueBookHeader: savedHeader } = ledger.settings;
  const { executeCommand } = useCommand();
  const { shareSpreadsheet, isSharing } = useSharing();
  const { control, handleSubmit, formState } = useForm<RevenueBookHeader>({
    defaultValues: savedHeader ?? {
      householdName: shopName,
      address: '',
      taxCode: '',
      businessLocation: '',
    },
    resolver: yupResolver(revenueBookHeaderSchema),
  });

  const taxData = getYearTaxData(ledger, year, today);
  const estimate = estimatePeriod(taxData, period);
  const { input } = estimate;
  const kind = getBookKind(ledger, taxData, estimate, today);

  const exportBook = handleSubmit(async (values) => {
    const revenueBookHeader = normalizeRevenueBookHeader(values);
    await executeCommand(updateSettings, { revenueBookHeader });
    const periodSuffix = period === 'year' ? '' : `-${period}`;
    shareSpreadsheet(
      `so-doanh-thu-${year}${periodSuffix}.xlsx`,
      () => {
        const content = selectRevenueBookContent(ledger, taxData, estimate, today);
        return createRevenueBooks(content, revenueBookHeader, today);
      },
      closeSheet,
    );
  });

  return (
    <FormSheet
      title={t('tax.revenueBook.export')}
      subtitle={t(`tax.revenueBook.names.${kind}`)}
      isDirty={formState.isDirty}
      footer={
        <Button
          icon="file-excel-outline"
          label={t('tax.revenueBook.submit')}
          isLoading={isSharing}
          onPress={exportBook}
        />
      }
    >
      <TotalsBox>
        <TotalsLine
          isStrong
          label={formatPeriod({ year, period })}
          value={formatMoney(input.revenue)}
        />
        {kind === 'income' ? (
          <TotalsLine label={t('tax.costs')} value={formatMoney(input.costs)} />
        ) : null}
      </TotalsBox>
      <CreditQuestion uncountedCredit={taxData.undecidedCredit} />
      {kind === 'income' ? <Caption>{t('tax.revenueBook.otherForms')}</Caption> : null}
      <Caption>{t('tax.revenueBook.hint')}</Caption>
      {HEADER_FIELDS.map((field) => (
        <FormField
          key={field}
          control={control}
          name={field}
          label={t(`tax.revenueBook.fields.${field}`)}
        />
      ))}
    </FormSheet>
  );
}

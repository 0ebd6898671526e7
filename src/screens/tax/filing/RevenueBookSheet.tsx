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
import {
  normalizeRevenueBookHeader,
  revenueBookHeaderSchema,
} from '../../../domain/tax/revenueBookHeader';
import type { RevenueBookHeader } from '../../../domain/tax/types';
import type { PeriodEstimate, YearFigures } from '../../../domain/tax/yearFigures';
import { createRevenueBooks, getBookKind } from '../../../formatters/revenueBook';
import { selectRevenueBookContent } from '../../../formatters/revenueBookContent';
import { formatPeriod } from '../../../formatters/taxFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useAppData, useSetting } from '../../../hooks/useLedger';
import { useSharing } from '../../../hooks/useSharing';
import { useToday } from '../../../hooks/useToday';

const HEADER_FIELDS = ['householdName', 'address', 'taxCode', 'businessLocation'] as const;

interface RevenueBookSheetProps {
  readonly figures: YearFigures;
  readonly estimate: PeriodEstimate;
}

export function RevenueBookSheet({ figures, estimate }: RevenueBookSheetProps): ReactElement {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const { session } = useAppData();
  const today = useToday();
  const shopName = useSetting('shopName');
  const savedHeader = useSetting('revenueBookHeader');
  const { execute } = useCommand();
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

  const { year } = figures;
  const { period, input } = estimate;
  const kind = getBookKind(estimate);

  const exportBook = handleSubmit(async (values) => {
    const revenueBookHeader = normalizeRevenueBookHeader(values);
    await execute(updateSettings, { revenueBookHeader });
    const periodSuffix = period === 'year' ? '' : `-${period}`;
    shareSpreadsheet(
      `so-doanh-thu-${year}${periodSuffix}.xlsx`,
      () => {
        const content = selectRevenueBookContent(session.getLedger(), figures, estimate, today);
        return createRevenueBooks(content, revenueBookHeader, today);
      },
      close,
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

import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormField } from '../../components/fields/FormField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useCloseSheet } from '../../components/sheets/SheetProvider';
import { TotalsBox, TotalsLine } from '../../components/TotalsBox';
import { updateSettings } from '../../domain/ledger/settings';
import { formatMoney } from '../../domain/money';
import type { RevenueBookHeader } from '../../domain/tax/types';
import {
  calculateRevenueBookTotal,
  createRevenueBook,
  normalizeRevenueBookHeader,
  revenueBookHeaderSchema,
  type RevenueBookContent,
} from '../../formatters/revenueBook';
import { formatPeriod } from '../../formatters/taxFormat';
import { useCommand } from '../../hooks/useCommand';
import { useSetting } from '../../hooks/useLedger';
import { useSharing } from '../../hooks/useSharing';
import { useToday } from '../../hooks/useToday';

const HEADER_FIELDS = ['householdName', 'address', 'taxCode', 'businessLocation'] as const;

export function RevenueBookSheet({ content }: { content: RevenueBookContent }): ReactElement {
  const { t } = useTranslation();
  const close = useCloseSheet();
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

  const exportBook = handleSubmit(async (values) => {
    const revenueBookHeader = normalizeRevenueBookHeader(values);
    await execute(updateSettings, { revenueBookHeader });
    const periodSuffix = content.period === 'year' ? '' : `-${content.period}`;
    shareSpreadsheet(
      `so-doanh-thu-${content.year}${periodSuffix}.xlsx`,
      () => [createRevenueBook(content, revenueBookHeader, today)],
      close,
    );
  });

  return (
    <FormSheet
      title={t('tax.revenueBook.export')}
      subtitle={t('tax.revenueBook.formName')}
      isDirty={formState.isDirty}
      footer={
        <Button
          icon="file-table-outline"
          label={t('tax.revenueBook.submit')}
          isLoading={isSharing}
          onPress={exportBook}
        />
      }
    >
      <TotalsBox>
        <TotalsLine
          isStrong
          label={formatPeriod(content)}
          value={formatMoney(calculateRevenueBookTotal(content))}
        />
      </TotalsBox>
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

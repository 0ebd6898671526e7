import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowAmountText } from '../../../components/AmountText';
import { AppText, Caption } from '../../../components/AppText';
import { IconCircle } from '../../../components/Avatar';
import { SplitRow } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { formatDate, getDay } from '../../../domain/calendar';
import { formatMoney } from '../../../domain/money';
import { calculateTaxTotal } from '../../../domain/tax/estimateTax';
import type { TaxEstimate } from '../../../domain/tax/types';
import { formatPeriod } from '../../../formatters/taxFormat';

export function SavedEstimateRow({ estimate }: { estimate: TaxEstimate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconCircle icon="calculator-variant-outline" tone="info" />}
      onPress={() => navigation.navigate('SavedEstimate', { estimateId: estimate.id })}
    >
      <SplitRow
        trailing={<RowAmountText>{formatMoney(calculateTaxTotal(estimate))}</RowAmountText>}
      >
        <AppText weight="medium">{formatPeriod(estimate)}</AppText>
        <Caption>{`${t(`tax.methods.${estimate.method}`)} · ${formatDate(getDay(estimate.createdAt))}`}</Caption>
      </SplitRow>
    </ListRow>
  );
}

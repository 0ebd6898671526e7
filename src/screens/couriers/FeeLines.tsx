import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalsLine } from '../../components/TotalsBox';
import type { FeeShares } from '../../domain/couriers/codFees';
import { formatMoney } from '../../domain/money';

const FEE_PARTS = ['returnFees', 'customerShare', 'shopShare'] as const;

/** Explains the difference between the COD total and what arrived. */
export function FeeLines({ shares }: { shares: FeeShares }): ReactElement[] {
  const { t } = useTranslation();
  return FEE_PARTS.filter((part) => shares[part] > 0).map((part) => (
    <TotalsLine key={part} label={t(`cod.${part}`)} value={formatMoney(shares[part])} />
  ));
}

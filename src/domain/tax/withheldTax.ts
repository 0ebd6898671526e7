import { getYearRange } from '../calendar';
import type { Ledger } from '../ledger/types';
import { Decimal, roundAmount, sumAmounts } from '../money';
import { getOrderRevenue, isPlatformOrder, listCompletedOrders } from '../orders/revenue';
import { calculateNetPit, type TaxAmounts } from './estimateTax';
import { getSector, getTaxRuleSet } from './ruleSets';
import { getTaxYear } from './taxYearCommands';
import type { SectorKey, WithheldTax } from './types';

/** Typed amounts come first, then income files, then the sector's rates on the other platform orders. */
export function getWithheldTax(ledger: Ledger, year: number, sector: SectorKey): WithheldTax {
  const { withheldVat, withheldPit } = getTaxYear(ledger, year);
  const { vatRate, pitRevenueRate } = getSector(getTaxRuleSet(year), sector);
  const range = getYearRange(year);
  const reported = { vat: 0, pit: 0 };
  const uncoveredOrders = listCompletedOrders(ledger.orders, range).filter(isPlatformOrder);
  const uncoveredRevenue = sumAmounts(uncoveredOrders, getOrderRevenue);
  // Refunds in an income file can give back more than its year withheld.
  const addEstimate = (reportedAmount: number, rate: number): number =>
    Math.max(reportedAmount + roundAmount(new Decimal(uncoveredRevenue).times(rate)), 0);
  return {
    vat: withheldVat ?? addEstimate(reported.vat, vatRate),
    pit: withheldPit ?? addEstimate(reported.pit, pitRevenueRate),
    isEstimate: uncoveredRevenue > 0 && (withheldVat === undefined || withheldPit === undefined),
  };
}

type TaxPair = Pick<WithheldTax, 'vat' | 'pit'>;

/** One tax never offsets the other, so a household can owe one and be refunded the other. */
export function settleWithheldTax(
  due: TaxAmounts,
  withheld: TaxPair,
): { payable: TaxPair; refundable: TaxPair } {
  const vat = due.vat - withheld.vat;
  const pit = calculateNetPit(due) - withheld.pit;
  return {
    payable: { vat: Math.max(vat, 0), pit: Math.max(pit, 0) },
    refundable: { vat: Math.max(-vat, 0), pit: Math.max(-pit, 0) },
  };
}

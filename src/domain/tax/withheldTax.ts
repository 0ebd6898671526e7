import { getYearRange } from '../calendar';
import type { Ledger } from '../ledger/types';
import { getRecordedWithholding } from '../marketplace/payouts/withholding';
import { Decimal, roundAmount, sumAmounts } from '../money';
import { getOrderRevenue, isPlatformOrder, listCompletedOrders } from '../orders/revenue';
import { calculateNetPit, type TaxAmounts } from './estimateTax';
import { getSector, getTaxRuleSet } from './ruleSets';
import { getTaxYear } from './taxYearCommands';
import type { SectorKey, WithheldTax } from './types';

export interface Withholding {
  readonly withheld: WithheldTax;
  /** Payouts whose order is not in the ledger. Their tax counts, and their revenue is unknown. */
  readonly unmatchedPayoutCount: number;
}

/** Typed amounts come first, then income files, then the sector's rates on the other platform orders. */
export function getWithholding(ledger: Ledger, year: number, sector: SectorKey): Withholding {
  const { withheldVat, withheldPit } = getTaxYear(ledger, year);
  const { vatRate, pitRevenueRate } = getSector(getTaxRuleSet(year), sector);
  const range = getYearRange(year);
  const orders = listCompletedOrders(ledger.orders, range).filter(isPlatformOrder);
  const recorded = getRecordedWithholding(ledger, range, orders);
  const uncoveredRevenue =
    sumAmounts(orders, getOrderRevenue) - sumAmounts(recorded.coveredOrders, getOrderRevenue);
  // Refunds in an income file can give back more than its year withheld.
  const addEstimate = (recordedAmount: number, rate: number): number =>
    Math.max(recordedAmount + roundAmount(new Decimal(uncoveredRevenue).times(rate)), 0);
  const withheld = {
    vat: withheldVat ?? addEstimate(recorded.withheldVat, vatRate),
    pit: withheldPit ?? addEstimate(recorded.withheldPit, pitRevenueRate),
    isEstimate: uncoveredRevenue > 0 && (withheldVat === undefined || withheldPit === undefined),
  };
  return { withheld, unmatchedPayoutCount: recorded.unmatchedPayouts.length };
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

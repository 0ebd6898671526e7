import bundledRuleSets from '../../../assets/tax-rule-sets.json';
import type { Day } from '../calendar';
import type { SectorKey } from './types';

export interface Sector {
  readonly key: SectorKey;
  readonly label: string;
  readonly vatRate: number;
  readonly pitRevenueRate: number;
}

/** docs/tax.md gives the source of each value. Revenue limits are inclusive. */
export interface TaxRuleSet {
  readonly version: string;
  readonly effectiveFrom: Day;
  readonly isVerified: boolean;
  readonly annualExemptRevenue: number;
  readonly sectors: readonly Sector[];
  /** Ascending bands. The rate of the matching band applies to the whole income. */
  readonly incomePitRate: readonly { maxAnnualRevenue: number | null; rate: number }[];
  readonly incomeMethodDeduction: number;
  readonly revenueMethodLimit: number;
  readonly pitReductionRate: number;
  readonly pitReductionMaxRevenue: number;
  readonly vatReductionRate: number;
}

const RULE_SETS = bundledRuleSets as readonly TaxRuleSet[];

/** Returns the latest rule set in effect on 1 January of `year`. */
export function getTaxRuleSet(year: number): TaxRuleSet {
  const ruleSet = RULE_SETS.filter(({ effectiveFrom }) => effectiveFrom <= `${year}-01-01`).at(-1);
  if (ruleSet === undefined) throw new RangeError(`No tax rule set covers year ${year}`);
  return ruleSet;
}

export function getSector(ruleSet: TaxRuleSet, sectorKey: SectorKey): Sector {
  const sector = ruleSet.sectors.find(({ key }) => key === sectorKey);
  if (sector === undefined) {
    throw new RangeError(`Sector ${sectorKey} is missing from rule set ${ruleSet.version}`);
  }
  return sector;
}

import type { Localizable, Message } from '../Message';
import { Decimal, formatInteger, formatPercent, roundAmount, type DecimalValue } from '../money';
import { getSector, type TaxRuleSet } from './ruleSets';
import type { SectorKey, TaxMethod } from './types';

export interface TaxInput {
  readonly sector: SectorKey;
  readonly method: TaxMethod;
  /** The period's revenue. */
  readonly revenue: number;
  /** The period's deductible costs. */
  readonly costs: number;
  /** The part of the other quarters' losses that this quarter's income absorbs. */
  readonly lossOffset?: number;
  /** Equals `revenue` for a full year, and is never below it. */
  readonly annualRevenue: number;
  readonly isVatReduced: boolean;
}

export interface TaxAmounts {
  readonly vat: number;
  readonly pit: number;
  readonly pitReduction: number;
}

/** A `TaxStep` before translation. */
interface ResultStep {
  readonly label: Localizable;
  readonly formula: Localizable;
  readonly value: number;
}

export interface TaxResult extends TaxAmounts {
  readonly total: number;
  readonly steps: readonly ResultStep[];
}

export function calculateNetPit({ pit, pitReduction }: TaxAmounts): number {
  return pit - pitReduction;
}

export function calculateTaxTotal(amounts: TaxAmounts): number {
  return amounts.vat + calculateNetPit(amounts);
}

export function isExempt(annualRevenue: number, ruleSet: TaxRuleSet): boolean {
  return annualRevenue <= ruleSet.annualExemptRevenue;
}

/** Multiplies before dividing, so that the period's ratio adds no rounding error. */
function prorateAmount(
  annualValue: DecimalValue,
  { revenue, annualRevenue }: TaxInput,
): DecimalValue {
  return annualValue.times(revenue).dividedBy(annualRevenue);
}

function formatProration({ revenue, annualRevenue }: TaxInput): string {
  if (revenue === annualRevenue) return '';
  return ` × ${formatInteger(revenue)} ÷ ${formatInteger(annualRevenue)}`;
}

function createVatStep(input: TaxInput, ruleSet: TaxRuleSet): ResultStep {
  const { vatRate } = getSector(ruleSet, input.sector);
  const reductionRate = input.isVatReduced ? ruleSet.vatReductionRate : 0;
  const payableShare = new Decimal(1).minus(reductionRate);
  const reduction = reductionRate === 0 ? '' : ` × (100% − ${formatPercent(reductionRate)})`;
  return {
    label: { key: 'tax.vat' },
    formula: `${formatInteger(input.revenue)} × ${formatPercent(vatRate)}${reduction}`,
    value: roundAmount(new Decimal(input.revenue).times(vatRate).times(payableShare)),
  };
}

type PitSteps = [base: ResultStep, pit: ResultStep];

function createRevenueMethodSteps(input: TaxInput, ruleSet: TaxRuleSet): PitSteps {
  const { pitRevenueRate } = getSector(ruleSet, input.sector);
  const excess = input.annualRevenue - ruleSet.annualExemptRevenue;
  return [
    {
      label: { key: 'tax.steps.excess' },
      formula: `${formatInteger(input.annualRevenue)} − ${formatInteger(ruleSet.annualExemptRevenue)}`,
      value: excess,
    },
    {
      label: { key: 'tax.pit' },
      formula: `${formatInteger(excess)} × ${formatPercent(pitRevenueRate)}${formatProration(input)}`,
      value: roundAmount(prorateAmount(new Decimal(excess).times(pitRevenueRate), input)),
    },
  ];
}

function getIncomePitRate(annualRevenue: number, ruleSet: TaxRuleSet): number {
  const band = ruleSet.incomePitRate.find(
    ({ maxAnnualRevenue }) => annualRevenue <= (maxAnnualRevenue ?? Infinity),
  );
  if (band === undefined) {
    throw new RangeError(`No band of rule set ${ruleSet.version} covers ${annualRevenue}`);
  }
  return band.rate;
}

function createIncomeMethodSteps(input: TaxInput, ruleSet: TaxRuleSet): PitSteps {
  const { revenue, costs, lossOffset = 0, annualRevenue } = input;
  const { incomeMethodDeduction: deduction } = ruleSet;
  const rate = getIncomePitRate(annualRevenue, ruleSet);
  const income = new Decimal(revenue - costs - lossOffset).minus(
    prorateAmount(new Decimal(deduction), input),
  );
  const taxableIncome = Decimal.max(income, 0);
  const deductionText =
    deduction === 0 ? '' : ` − ${formatInteger(deduction)}${formatProration(input)}`;
  const formula = `${formatInteger(revenue)} − ${formatInteger(costs)}${deductionText}`;
  const offsetFormula: Localizable =
    lossOffset === 0
      ? formula
      : { key: 'tax.steps.lossOffset', values: { formula, loss: formatInteger(lossOffset) } };
  return [
    {
      label: { key: 'tax.steps.income' },
      formula: income.isNegative() ? { key: 'tax.steps.loss', values: { formula } } : offsetFormula,
      value: roundAmount(taxableIncome),
    },
    {
      label: { key: 'tax.pit' },
      formula: `${formatInteger(roundAmount(taxableIncome))} × ${formatPercent(rate)}`,
      value: roundAmount(taxableIncome.times(rate)),
    },
  ];
}

function createReductionSteps(
  pit: number,
  annualRevenue: number,
  ruleSet: TaxRuleSet,
): ResultStep[] {
  const { pitReductionRate, pitReductionMaxRevenue } = ruleSet;
  if (pitReductionRate === 0 || annualRevenue > pitReductionMaxRevenue) return [];
  const rate = formatPercent(pitReductionRate);
  const value = roundAmount(new Decimal(pit).times(pitReductionRate));
  const label: Message = { key: 'tax.pitReductionWithRate', values: { rate } };
  return [{ label, formula: `${formatInteger(pit)} × ${rate}`, value }];
}

function createQuarterSteps({ revenue, annualRevenue }: TaxInput): ResultStep[] {
  if (revenue === annualRevenue) return [];
  const formula: Message = {
    key: 'tax.steps.quarterShare',
    values: { revenue: formatInteger(revenue) },
  };
  return [{ label: { key: 'tax.annualRevenue' }, formula, value: annualRevenue }];
}

/** Each amount is rounded half-up once, and equals the value of its step. */
export function estimateTax(input: TaxInput, ruleSet: TaxRuleSet): TaxResult {
  const { annualRevenue } = input;
  if (isExempt(annualRevenue, ruleSet)) {
    const exemptStep: ResultStep = {
      label: { key: 'tax.steps.exempt' },
      formula: `${formatInteger(annualRevenue)} ≤ ${formatInteger(ruleSet.annualExemptRevenue)}`,
      value: 0,
    };
    const steps = [...createQuarterSteps(input), exemptStep];
    return { vat: 0, pit: 0, pitReduction: 0, total: 0, steps };
  }

  const vatStep = createVatStep(input, ruleSet);
  const [baseStep, pitStep] =
    input.method === 'revenue'
      ? createRevenueMethodSteps(input, ruleSet)
      : createIncomeMethodSteps(input, ruleSet);
  const reductionSteps = createReductionSteps(pitStep.value, annualRevenue, ruleSet);
  const amounts = {
    vat: vatStep.value,
    pit: pitStep.value,
    pitReduction: reductionSteps[0]?.value ?? 0,
  };
  const total = calculateTaxTotal(amounts);
  const sum = `${formatInteger(amounts.vat)} + ${formatInteger(amounts.pit)}`;
  const totalStep: ResultStep = {
    label: { key: 'tax.steps.total' },
    formula: [sum, ...reductionSteps.map(({ value }) => formatInteger(value))].join(' − '),
    value: total,
  };
  const steps = [
    ...createQuarterSteps(input),
    vatStep,
    baseStep,
    pitStep,
    ...reductionSteps,
    totalStep,
  ];
  return { ...amounts, total, steps };
}

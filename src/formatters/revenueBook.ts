import type { Day } from '../domain/calendar';
import { sumCashItems } from '../domain/cash/cashBook';
import { EXPENSE_CATEGORIES } from '../domain/cash/types';
import { formatMoney } from '../domain/money';
import { calculateNetPit } from '../domain/tax/estimateTax';
import type { RevenueBookHeader } from '../domain/tax/types';
import type { PeriodEstimate } from '../domain/tax/yearTaxData';
import type { Worksheet, WorksheetCell } from '../domain/Worksheet';
import { translate } from '../locales/i18n';
import type { BookRow } from './bookRows';
import type { RevenueBookContent } from './revenueBookContent';
import { formatPeriod } from './taxFormat';

// The forms of Circular 152/2025/TT-BTC.

type Cells = readonly WorksheetCell[];

const LABELS = translate('tax.revenueBook', { returnObjects: true });

function createVoucherCells({ reference, day, description, amount }: BookRow): Cells {
  return [reference, { day }, description, amount];
}

function createTotalCells(label: string, amount: number): Cells {
  return ['', '', label, amount];
}

function listPitRows({ result }: PeriodEstimate): Cells[] {
  const { pit, pitReduction } = result;
  return [
    createTotalCells(translate('tax.pit'), pit),
    ...(pitReduction > 0 ? [createTotalCells(translate('tax.pitReduction'), -pitReduction)] : []),
  ];
}

function listS1aRows({ revenueRows }: RevenueBookContent): Cells[] {
  return [
    LABELS.columns,
    ...revenueRows.map(({ day, description, amount }) => [{ day }, description, amount]),
    ['', LABELS.total, sumCashItems(revenueRows)],
  ];
}

function listSectorRows({ revenueRows, sectorLabel, estimate }: RevenueBookContent): Cells[] {
  return [
    LABELS.voucherColumns,
    ['', '', translate('tax.revenueBook.sectorHeading', { sector: sectorLabel })],
    ...revenueRows.map(createVoucherCells),
    createTotalCells(LABELS.sectorTotal, sumCashItems(revenueRows)),
    createTotalCells(translate('tax.vat'), estimate.result.vat),
  ];
}

function listS2aRows(content: RevenueBookContent): Cells[] {
  const { result } = content.estimate;
  return [
    ...listSectorRows(content),
    ...listPitRows(content.estimate),
    createTotalCells(LABELS.vatPayable, result.vat),
    createTotalCells(LABELS.pitPayable, calculateNetPit(result)),
  ];
}

function listS2bRows(content: RevenueBookContent): Cells[] {
  return [
    ...listSectorRows(content),
    createTotalCells(LABELS.vatPayable, content.estimate.result.vat),
  ];
}

function listS2cRows({ revenueRows, costRows, estimate }: RevenueBookContent): Cells[] {
  const revenue = sumCashItems(revenueRows);
  const costs = sumCashItems(costRows);
  const { lossOffset = 0 } = estimate.input;
  return [
    LABELS.voucherColumns,
    createTotalCells(LABELS.income.revenue, revenue),
    ...revenueRows.map(createVoucherCells),
    createTotalCells(LABELS.income.costs, costs),
    ...EXPENSE_CATEGORIES.flatMap((category) => {
      const rows = costRows.filter((row) => row.category === category);
      return [
        createTotalCells(LABELS.costRows[category], sumCashItems(rows)),
        ...rows.map(createVoucherCells),
      ];
    }),
    createTotalCells(LABELS.income.difference, revenue - costs),
    ...(lossOffset > 0 ? [createTotalCells(LABELS.income.lossOffset, -lossOffset)] : []),
    ...listPitRows(estimate),
    createTotalCells(LABELS.income.pitPayable, calculateNetPit(estimate.result)),
  ];
}

const VOUCHER_COLUMN_WIDTHS = [22, 14, 60, 32];

const FORMS = {
  'S1a-HKD': { title: LABELS.title, columnWidths: [22, 60, 32], listRows: listS1aRows },
  'S2a-HKD': { title: LABELS.title, columnWidths: VOUCHER_COLUMN_WIDTHS, listRows: listS2aRows },
  'S2b-HKD': { title: LABELS.title, columnWidths: VOUCHER_COLUMN_WIDTHS, listRows: listS2bRows },
  'S2c-HKD': {
    title: LABELS.income.title,
    columnWidths: VOUCHER_COLUMN_WIDTHS,
    listRows: listS2cRows,
  },
};

const FORM_CODES = {
  exempt: ['S1a-HKD'],
  revenue: ['S2a-HKD'],
  income: ['S2b-HKD', 'S2c-HKD'],
} as const;

function listForecastNotes({ kind, estimate }: RevenueBookContent): Cells[] {
  if (kind === 'exempt' || !estimate.isForecast) return [];
  const forecast = formatMoney(estimate.input.annualRevenue);
  return [['', '', translate('tax.revenueBook.forecastNote', { forecast })]];
}

/** Returns a worksheet for each form that the household keeps. */
export function createRevenueBooks(
  content: RevenueBookContent,
  header: RevenueBookHeader,
  today: Day,
): Worksheet[] {
  const [year, month, day] = today.split('-');
  return FORM_CODES[content.kind].map((code) => {
    const { title, columnWidths, listRows } = FORMS[code];
    const padding = columnWidths.slice(3).map(() => '');
    const formName = translate('tax.revenueBook.formNumber', { code });
    return {
      name: code,
      columnWidths,
      rows: [
        [`${LABELS.fields.householdName}:`, header.householdName, ...padding, formName],
        [`${LABELS.fields.address}:`, header.address, ...padding, LABELS.formSource],
        [`${LABELS.fields.taxCode}:`, header.taxCode],
        [],
        ['', ...padding, title],
        [`${LABELS.fields.businessLocation}:`, header.businessLocation],
        [`${LABELS.period}:`, formatPeriod(content)],
        [`${LABELS.unit}:`, LABELS.unitName],
        [],
        ...listRows(content),
        ...listForecastNotes(content),
        [],
        ['', '', ...padding, translate('tax.revenueBook.signedOn', { day, month, year })],
        ['', '', ...padding, LABELS.signer],
        ['', '', ...padding, LABELS.signature],
      ],
    };
  });
}

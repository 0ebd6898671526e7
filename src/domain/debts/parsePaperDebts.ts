import { parseAmount } from '../money';
import { findPhone, isValidPhone, normalizePhone } from '../phone';
import { foldText } from '../search';
import { parsePaperLine, removeListMarker, type PaperDebt } from './paper/parsePaperLine';

interface Columns {
  readonly separator: RegExp;
  readonly columnCount: number;
  readonly nameIndex: number;
  readonly phoneIndex: number;
  /** −1 when no single column holds what is owed. */
  readonly amountIndex: number;
}

const NAME_HEADER = /^(?:ho (?:va )?ten|ten|ten khach(?: hang)?|khach(?: hang| no)?|name)$/;
const PHONE_HEADER = /^(?:sdt|dt|(?:so )?dien thoai|so dt|phone)\b/;
const AMOUNT_HEADER =
  /^(?:so tien(?: no)?|tien(?: no)?|(?:con |so |du |tong )?no(?: cu)?|amount)(?: \((?:d|dong|vnd|₫)\))?$/;
const BALANCE_HEADER = /^(?:con (?:no|lai|thieu)|du no)\b/;
const PAID_HEADER = /^(?:da )?(?:tra|thu|thanh toan)\b/;
const SPACED_HEADER =
  /^(?:stt )?(?:ho (?:va )?)?ten(?: khach)?\W+(?:(?:sdt|so dien thoai)\W+)?so tien$/;
const TITLE = /^(?:so no|so ghi no|danh sach|cong no|khach no|bang ke)\b/;
// Accents are kept here, because "Tống" is a surname.
const TOTAL_LABEL = /^(?:tổng(?: (?:cộng|số|nợ|tiền))*|tong(?: cong)?|cộng|tc|total)$/;
/** Starts a total such as "Tổng cộng 2 người", but also a customer such as "Tổng kho Minh". */
const POSSIBLE_TOTAL_LABEL = /^tổng\s/;
const MONTH_OR_YEAR = /\b(?:thang|quy) \d\d?\b|\b20\d\d\b/g;
const CELL_SEPARATORS = [/\t/, /;/, /\|/, /,(?=(?:[^"]*"[^"]*")*[^"]*$)/];
const MAX_TITLE_LINE_COUNT = 5;
/** Longer text cannot be a row. It is returned unread, and the form then flags it. */
const MAX_LINE_LENGTH = 500;

function splitCells(line: string, separator: RegExp): string[] {
  return line.split(separator).map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
}

function findAmountIndex(headers: string[]): number {
  const balanceIndex = headers.findIndex((header) => BALANCE_HEADER.test(header));
  if (balanceIndex >= 0) return balanceIndex;
  const moneyHeaders = headers.filter(
    (header) => AMOUNT_HEADER.test(header) || PAID_HEADER.test(header),
  );
  return moneyHeaders.length === 1 ? headers.findIndex((header) => AMOUNT_HEADER.test(header)) : -1;
}

function readColumns(line: string): Columns | null {
  if (line.length > MAX_LINE_LENGTH) return null;
  for (const separator of CELL_SEPARATORS) {
    const cells = splitCells(line, separator).map(foldText);
    const nameIndex = cells.findIndex((cell) => NAME_HEADER.test(cell));
    const hasAmountHeader = cells.some(
      (cell) => AMOUNT_HEADER.test(cell) || BALANCE_HEADER.test(cell),
    );
    if (nameIndex < 0 || !hasAmountHeader) continue;
    const phoneIndex = cells.findIndex((cell) => PHONE_HEADER.test(cell));
    const amountIndex = findAmountIndex(cells);
    return { separator, columnCount: cells.length, nameIndex, phoneIndex, amountIndex };
  }
  return null;
}

function readPhoneCell(cell: string): string | null {
  if (/^[-–]?$/.test(cell)) return null;
  // A spreadsheet drops the leading zero of a phone that it takes for a number.
  if (/^[35789]\d{8}$/.test(cell)) return `0${cell}`;
  return isValidPhone(cell) ? normalizePhone(cell) : cell;
}

function parseLine(line: string, columns: Columns | null): PaperDebt {
  if (line.length > MAX_LINE_LENGTH) return { name: line, phone: null, amount: null };
  const cells = columns ? splitCells(line, columns.separator) : [];
  if (columns === null || columns.amountIndex < 0 || cells.length !== columns.columnCount)
    return parsePaperLine(line);
  const name = cells[columns.nameIndex] ?? '';
  const amountText = cells[columns.amountIndex] ?? '';
  const amount = parseAmount(amountText);
  return {
    name: amount === null ? `${name} ${amountText}`.trim() : name,
    phone: readPhoneCell(cells[columns.phoneIndex] ?? findPhone(line)?.phone ?? ''),
    amount,
  };
}

function isTitle(line: string, isAboveHeader: boolean): boolean {
  const text = foldText(removeListMarker(line));
  if (SPACED_HEADER.test(text)) return true;
  if (!isAboveHeader && !TITLE.test(text)) return false;
  // A year or a month is part of a title, but an amount is somebody's debt.
  const { phone, amount } = parseLine(text.replace(MONTH_OR_YEAR, ''), null);
  return phone === null && amount === null;
}

function isPossibleTotal({ name }: PaperDebt): boolean {
  return [TOTAL_LABEL, POSSIBLE_TOTAL_LABEL].some((label) => label.test(name.toLowerCase()));
}

/** Drops a plain total that adds up. Any other possible total loses its amount, which flags it. */
function removeTotals(debts: PaperDebt[]): PaperDebt[] {
  const sum = debts.reduce(
    (total, debt) => total + (isPossibleTotal(debt) ? 0 : (debt.amount ?? 0)),
    0,
  );
  return debts.flatMap((debt) => {
    if (!isPossibleTotal(debt)) return [debt];
    if (TOTAL_LABEL.test(debt.name.toLowerCase()) && debt.amount === sum) return [];
    return [{ ...debt, name: `${debt.name} ${debt.amount ?? ''}`.trim(), amount: null }];
  });
}

export function splitPaperLines(text: string): string[] {
  return text.split(/\r\n|[\r\n\u2028]/).filter((line) => /[^\s,;|"-]/.test(line));
}

/** Reads lines pasted from a notes app or a spreadsheet, leaving out its title, header and total. */
export function parsePaperDebts(text: string): PaperDebt[] {
  const lines = splitPaperLines(text.normalize('NFC'));
  const headerIndex = lines.slice(0, MAX_TITLE_LINE_COUNT + 1).findIndex(readColumns);
  const columns = readColumns(lines[headerIndex] ?? '');
  const debtLines = lines.filter((line, index) => {
    if (index === headerIndex) return false;
    return index >= MAX_TITLE_LINE_COUNT || !isTitle(line, index < headerIndex);
  });
  return removeTotals(debtLines.map((line) => parseLine(line, columns)));
}

import { joinContinuations } from './paper/joinContinuations';
import { readHeading, readStatedUnit } from './paper/paperHeadings';
import { parseTableRow, readTableHeader, type PaperTable } from './paper/paperTable';
import { parsePaperLine } from './paper/parsePaperLine';
import { removeTotals } from './paper/removeTotals';
import { createUnreadDebt, flagDebt, type ListUnit, type PaperDebt } from './paper/types';

const LIST_MARKER =
  /^\s*(?:\d{1,4}(?:[.)/:]\s+|[.)](?=[^\d\s])|\s+-\s+(?=\D)|[\t;,|](?=\D))|[-–•*+☐◦·](?!\d)\s*|\[ ?\])/;
const BARE_INDEX = /^\s*(\d{1,4}) +(?=\D)/;
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const MAX_TITLE_LINE_COUNT = 5;
/** Longer text cannot be a row, and is flagged without being read. */
const MAX_LINE_LENGTH = 500;

export function splitPaperLines(text: string): string[] {
  return text.split(/\r\n|[\r\n\u2028]/).filter((line) => /[^\s,;:|"=_*.–—-]/.test(line));
}

function getBareIndex(line = ''): number {
  return Number(BARE_INDEX.exec(line)?.[1]);
}

/** A number without punctuation is a marker only where a neighbouring line continues the count. */
function removeListMarker(lines: readonly string[], lineIndex: number): string {
  const line = lines[lineIndex] as string;
  const index = getBareIndex(line);
  const isCounted =
    getBareIndex(lines[lineIndex - 1]) === index - 1 ||
    getBareIndex(lines[lineIndex + 1]) === index + 1;
  return line.replace(isCounted ? BARE_INDEX : LIST_MARKER, '').trim();
}

function isReadable(line: string): boolean {
  return line.length <= MAX_LINE_LENGTH;
}

/** A unit that is stated under the last row applies to the rows above it. */
function readFooterUnit(lastLine = ''): ListUnit | null {
  const isHeading = isReadable(lastLine) && readHeading(lastLine, false) !== null;
  return isHeading ? (readStatedUnit(lastLine) ?? null) : null;
}

function appendRemark(debts: PaperDebt[], remark: string): void {
  const debt = debts.pop();
  if (debt) debts.push({ ...flagDebt(debt, 'payment'), line: `${debt.line} ${remark}` });
}

/**
 * Reads lines pasted from a notes app or a spreadsheet, leaving out titles, headers and totals.
 * A line that is not fully explained is returned with a `fault` and no amount.
 */
export function parsePaperDebts(text: string): PaperDebt[] {
  const lines = splitPaperLines(
    text
      .normalize('NFC')
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(/[\u00a0\u202f]/g, ' '),
  );
  const tables = lines.map((line) => (isReadable(line) ? readTableHeader(line) : null));
  const firstTableIndex = tables.slice(0, MAX_TITLE_LINE_COUNT + 1).findIndex(Boolean);
  const debts: PaperDebt[] = [];
  let table: PaperTable | null = null;
  let unit = readFooterUnit(lines.at(-1));
  let isUnderPaymentHeading = false;

  lines.forEach((line, index) => {
    if (!isReadable(line)) {
      debts.push(createUnreadDebt(line.slice(0, MAX_LINE_LENGTH), 'unknownText'));
      return;
    }
    const content = removeListMarker(lines, index);
    const header = tables[index];
    const heading = header ? null : readHeading(content, index < firstTableIndex);
    if (!header && !heading) {
      const debt = table ? parseTableRow(line, table, unit) : parsePaperLine(content, unit);
      const checkedDebt = isUnderPaymentHeading ? flagDebt(debt, 'payment') : debt;
      debts.push({ ...checkedDebt, line: line.trim() });
      return;
    }
    const statedUnit = readStatedUnit(header?.amountHeader ?? line);
    if (statedUnit !== undefined) unit = statedUnit;
    if (header) table = header;
    if (heading && heading !== 'neutral') isUnderPaymentHeading = heading === 'payments';
    // Without a colon, "đã trả" can also be a remark on the row above.
    if (heading === 'payments' && !content.endsWith(':')) appendRemark(debts, content);
  });
  return joinContinuations(removeTotals(debts));
}

import { parseAmount } from '../../money';
import { findPhone, isValidPhone, normalizePhone } from '../../phone';
import { foldText } from '../../search';
import { parsePaperLine } from './parsePaperLine';
import { tokenizeLine } from './tokenizeLine';
import { flagDebt, type ListUnit, type PaperDebt, type PaperFault } from './types';
import { hasPaymentWord } from './wordRules';

type ColumnRole = 'ignored' | 'name' | 'phone' | 'balance' | 'paid' | 'debt' | 'note';

export interface PaperTable {
  readonly separator: RegExp;
  readonly roles: readonly ColumnRole[];
  /** The header of the column that holds what is owed. It may state a unit. */
  readonly amountHeader: string;
}

/** The first pattern that matches a folded header gives its role. Any other column is a note. */
const ROLE_PATTERNS: readonly (readonly [ColumnRole, RegExp])[] = [
  ['ignored', /^(?:stt|tt|#|no\.|(?:so )?thu tu|ma\b.*|dia chi|(?:ngay )?(?:hen|han)\b.*)$/],
  ['ignored', /^(?:ngay(?: (?:no|mua|ghi|thang).*)?|date|so luong|sl|don gia\b.*)$/],
  ['ignored', /^(?:(?:so )?(?:phong|nha)|can ho)$/],
  ['name', /^(?:(?:ho (?:va |& )?)?ten(?: kh| khach(?: hang| no)?)?|khach(?: hang| no)?|kh)$/],
  ['name', /^(?:(?:ten )?nguoi (?:no|mua)|name|customer)$/],
  ['phone', /^(?:sdt|dt|(?:so )?dien thoai|so dt|lien (?:lac|he)|zalo|phone)\b/],
  ['balance', /\b(?:con (?:no|lai|thieu|phai)|no con|cuoi ky|chua (?:tra|thu|thanh toan))\b/],
  ['balance', /^(?:con|du no|balance)(?: ?\(.*\))?$/],
  ['debt', /\b(?:phai (?:tra|thu)|mua them|phat sinh)\b/],
  ['paid', /\b(?:tra|thu|thanh toan|da \w+|coc|gui|dua|ck|bot|giam|xong|paid)\b/],
  ['paid', /\btien (?:thua|du|nhan|chuyen|nop|ung|hoan|lai|mat)\b/],
  ['debt', /\b(?:tien|no|thieu|tong|amount|debt)\b/],
];
const CELL_SEPARATORS = [/\t/, /;/, /\|/, /,(?=(?:[^"]*"[^"]*")*[^"]*$)/];
/** A folded cell that says nothing, or only that nothing was paid. */
const EMPTY_CELL = /^(?:[-–]|0 ?[₫d]?|false|con no|chua(?: tra| thu| thanh toan)?)?$/;
const DATE = /\b\d\d?\/\d\d?(?:\/\d{2,4})?\b/g;

function splitCells(line: string, separator: RegExp): string[] {
  return line.split(separator).map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
}

function isEmptyCell(cell: string, role: ColumnRole): boolean {
  return role === 'name' ? cell === '' : EMPTY_CELL.test(foldText(cell));
}

function getAmountRole(roles: readonly ColumnRole[]): ColumnRole {
  return roles.includes('balance') ? 'balance' : 'debt';
}

function getRole(header: string): ColumnRole {
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(foldText(header)))?.[0] ?? 'note';
}

/** Returns null unless `line` is a header row: it has a name column and holds no amount. */
export function readTableHeader(line: string): PaperTable | null {
  for (const separator of CELL_SEPARATORS) {
    const cells = splitCells(line, separator);
    const roles = cells.map(getRole);
    const hasAmount = cells.some((cell) => parseAmount(cell) !== null);
    if (cells.length > 1 && roles.includes('name') && !hasAmount) {
      return { separator, roles, amountHeader: cells[roles.indexOf(getAmountRole(roles))] ?? '' };
    }
  }
  return null;
}

function readPhoneCell(cell: string): string {
  // A spreadsheet drops the leading zero of a phone that it takes for a number.
  if (/^[35789]\d{8}$/.test(cell)) return `0${cell}`;
  return isValidPhone(cell) ? normalizePhone(cell) : cell;
}

function findNoteFault(note: string): PaperFault | null {
  // A leading word keeps the first word of the note from being read as a name.
  const text = `note ${note.replace(DATE, '')}`;
  if (hasPaymentWord(text)) return 'payment';
  if (/\d/.test(text)) return 'extraNumber';
  return tokenizeLine(text).every(({ kind }) => kind === 'word') ? null : 'unknownText';
}

export function parseTableRow(line: string, table: PaperTable, unit: ListUnit | null): PaperDebt {
  const cells = splitCells(line, table.separator);
  const listCells = (role: ColumnRole): string[] =>
    cells.filter((cell, index) => table.roles[index] === role && !isEmptyCell(cell, role));
  const name = listCells('name').join(' ');
  const hasSurplusCell = cells.slice(table.roles.length).some((cell) => cell !== '');
  if (name === '' || cells.length === 1 || hasSurplusCell) {
    // Outside its columns, an amount could be the one that was paid.
    const debt = parsePaperLine(line, unit);
    const isAmbiguous = debt.fault === null && table.roles.includes('paid');
    return isAmbiguous ? flagDebt(debt, 'payment') : debt;
  }

  const hasBalance = table.roles.includes('balance');
  const amountCells = listCells(getAmountRole(table.roles));
  const note = listCells('note').join(', ');
  const [phoneCell] = listCells('phone');
  const rowDebt = parsePaperLine([name, ...amountCells].join('\t'), unit);
  const debt = {
    ...rowDebt,
    phone: phoneCell ? readPhoneCell(phoneCell) : (findPhone(line)?.phone ?? null),
    note: note || rowDebt.note,
    line,
  };
  // A balance column already allows for a paid amount, but not for a mark such as "x".
  const isPaid = listCells('paid').some((cell) => !hasBalance || parseAmount(cell) === null);
  if (isPaid) return flagDebt(debt, 'payment');
  if (amountCells.length === 0) return flagDebt(debt, 'noAmount');
  // Joined to the name, a word before the amount would pass as part of it.
  if (debt.fault === null && !/^[\d₫]/.test(amountCells[0] as string))
    return flagDebt(debt, 'unknownText');
  const phoneInNote = findPhone(note);
  const noteFault = findNoteFault(
    phoneInNote ? phoneInNote.textBefore + phoneInNote.textAfter : note,
  );
  return noteFault ? flagDebt(debt, noteFault) : debt;
}

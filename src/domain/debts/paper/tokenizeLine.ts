type TokenKind = 'number' | 'word' | 'sign' | 'separator' | 'symbol';

export interface Token {
  readonly kind: TokenKind;
  /** In lower case. */
  readonly text: string;
  /** The offsets of the token in its line. `end` is exclusive. */
  readonly start: number;
  readonly end: number;
}

const LETTER = /[a-zà-öø-ỹ]/.source;
const DIGITS = /\d+(?:[.,]\d+)*/.source;
// The units keep their accents, because "Ngân" and "Tý" are names.
const THOUSAND = /(?:k|ngh[ìi]n|ng[àa]n|(?<=\d)ng?)/.source;
const MILLION = /(?:tri[ệe]u|tr|t[ỷỉy])/.source;
const HALF = /r(?:ưỡ|uo)i/.source;
const CURRENCY = /(?: ?(?:₫|vn[dđ]|đồng|dong|[dđ]))/.source;
// After a space, bare digits continue an amount only at its end: "1 triệu 2", not "1tr 2 bao".
const MILLION_REMAINDER = String.raw`(?: ?\d{1,3} ?${THOUSAND}|\d{1,3}| (?:\d|\d{3})(?= *(?:\t|$))| ${HALF})`;

const NUMBER_SPELLINGS = [
  String.raw`${DIGITS} ?${THOUSAND}\d?`,
  `${DIGITS} ?${MILLION}${MILLION_REMAINDER}?`,
  // Other groups, as in "120 150 200", can be separate amounts.
  String.raw`\d{1,3}(?: \d{3})* 000|\d(?: \d{3}){2}|\d{1,3}(?: \d{3})+(?=${CURRENCY})`,
  DIGITS,
];

const TOKEN_PATTERNS: readonly (readonly [TokenKind, RegExp])[] = [
  ['number', new RegExp(`(?:${NUMBER_SPELLINGS.join('|')})${CURRENCY}?(?!${LETTER}|\\d)`, 'iy')],
  ['word', new RegExp(`${LETTER}+(?:['’]${LETTER}+)*(?!${LETTER}|\\d)`, 'iy')],
  // A dash is a separator in "Mai - 50k" and "Mai-50k", and a sign in "Mai -50k" and "Mai: - 50k".
  [
    'sign',
    /[+−±]|(?<=^|[\s(])[-–—](?=\d)|(?<=[,;:|=\t] *)[-–—](?= *\d)|(?<=\d)-$|\((?=[\d.,]+\))/y,
  ],
  ['separator', /[\s"“”'.,;:|=()&/…_–—-]|(?<=[-=])>|→/y],
  // Anything else, such as "2x350k" or a check mark.
  ['symbol', new RegExp(`(?:${LETTER}|\\d)+|[^]`, 'iy')],
];

function readToken(line: string, start: number): Token {
  for (const [kind, pattern] of TOKEN_PATTERNS) {
    pattern.lastIndex = start;
    const text = pattern.exec(line)?.[0];
    if (text) return { kind, text: text.toLowerCase(), start, end: start + text.length };
  }
  throw new RangeError(`start ${start} is past the end of the line`);
}

/** Splits an NFC line into tokens. Each character is in a token or is a separator, which is dropped. */
export function tokenizeLine(line: string, start = 0): Token[] {
  const tokens: Token[] = [];
  while (start < line.length) {
    const token = readToken(line, start);
    if (token.kind !== 'separator') tokens.push(token);
    start = token.end;
  }
  return tokens;
}

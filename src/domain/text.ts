/** Returns the stored form of typed text. Call it on save only: it would break Telex composition. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Orders by UTF-16 code unit, which is chronological for ISO instants and days. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Cuts to `maxLength` code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

const PHONE_CHARACTERS = /^[\d\s().+\-–\u200e\u202a-\u202e]+$/;
const VIETNAM_PREFIX = /^(?:\+84|0084|84(?=\d{9,11}$))0?/;

// A mobile number has 9 digits after its prefix and a landline has 10.
// A house number is no part of it: neither 84 before a whole number, nor the digits that would
// complete a number that is too short ("090000001 5 Lê Lợi").
const PHONE_IN_TEXT =
  /(?<!\d|\d\.)(?!84 0)(?:\(?\+?84\)?[ .-]?0?|\(?0)(?:[35789](?:[ .-]?\d){8}|2(?:\)?[ .-]?\d){9})(?!\d|\/\d{1,4}(?!\d))(?<!\d\d \d|\d{8} \d\d)/;

export interface PhoneMatch {
  readonly phone: string;
  readonly textBefore: string;
  readonly textAfter: string;
}

/** Finds the first Vietnamese phone number in free text. */
export function findPhone(text: string): PhoneMatch | null {
  const match = PHONE_IN_TEXT.exec(text);
  if (match === null) return null;
  return {
    phone: normalizePhone(match[0]),
    textBefore: text.slice(0, match.index),
    textAfter: text.slice(match.index + match[0].length),
  };
}

/** Returns digits only, with 0 in place of Vietnam's country code. A foreign number keeps its +. */
export function normalizePhone(text: string): string {
  const digits = text.replace(/\D/g, '');
  const hasCountryCode = /^\D*\+/.test(text);
  return (hasCountryCode ? `+${digits}` : digits).replace(VIETNAM_PREFIX, '0');
}

/** Returns the stored form of a phone field: normalized, or null when blank. */
export function parseOptionalPhone(text: string): string | null {
  return normalizePhone(text) || null;
}

/** Accepts 8 to 15 digits with the usual separators. */
export function isValidPhone(text: string): boolean {
  return PHONE_CHARACTERS.test(text) && /^\+?\d{8,15}$/.test(normalizePhone(text));
}

/** Groups a Vietnamese mobile or landline number for display. Other numbers stay as they are. */
export function formatPhone(phone: string): string {
  return phone
    .replace(/^(0\d{3})(\d{3})(\d{3})$/, '$1 $2 $3')
    .replace(/^(0\d{2})(\d{4})(\d{4})$/, '$1 $2 $3');
}

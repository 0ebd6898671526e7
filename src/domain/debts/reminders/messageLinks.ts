import { normalizePhone } from '../../phone';

/** A Vietnamese landline has neither text messages nor Zalo. */
export function canReceiveMessages(phone: string | null): phone is string {
  return phone !== null && !normalizePhone(phone).startsWith('02');
}

/** The link opens the chat and cannot carry text. */
export function createZaloUrl(phone: string): string {
  return `https://zalo.me/${normalizePhone(phone).replace('+', '')}`;
}

export function createSmsUrl(phone: string, body: string, isIos: boolean): string {
  return `sms:${normalizePhone(phone)}${isIos ? '&' : '?'}body=${encodeURIComponent(body)}`;
}

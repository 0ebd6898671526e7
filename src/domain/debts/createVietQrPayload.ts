import { QRPay } from 'vietnam-qr-pay';

import { removeDiacritics } from '../search';
import {
  ACCOUNT_NUMBER_PATTERN,
  BANK_BIN_PATTERN,
  normalizeAccountNumber,
} from './bank/bankAccount';

interface VietQrInput {
  readonly bankBin: string;
  readonly accountNumber: string;
  readonly amount: number;
  readonly purpose: string;
}

const MAX_PURPOSE_LENGTH = 25;

/** Only a first word that is too long by itself is cut. */
function truncateBetweenWords(text: string): string {
  if (text.length <= MAX_PURPOSE_LENGTH) return text;
  const spaceIndex = text.lastIndexOf(' ', MAX_PURPOSE_LENGTH);
  return text.slice(0, spaceIndex < 0 ? MAX_PURPOSE_LENGTH : spaceIndex);
}

/** Banks reject or garble anything but ASCII letters, digits and spaces. */
function foldPurpose(purpose: string): string {
  const asciiPurpose = removeDiacritics(purpose).replace(/[^A-Za-z0-9]+/g, ' ');
  return truncateBetweenWords(asciiPurpose.trim());
}

/** vietnam-qr-pay encodes whatever it is given, so each field is checked here. */
export function createVietQrPayload(input: VietQrInput): string {
  const { bankBin, amount } = input;
  const accountNumber = normalizeAccountNumber(input.accountNumber);
  if (!BANK_BIN_PATTERN.test(bankBin)) throw new RangeError(`bankBin ${bankBin} is not 6 digits`);
  if (!ACCOUNT_NUMBER_PATTERN.test(accountNumber)) {
    throw new RangeError(`accountNumber ${accountNumber} is not 4 to 19 letters or digits`);
  }
  if (!Number.isSafeInteger(amount) || amount < 1) {
    throw new RangeError(`amount ${amount} is not a positive integer`);
  }
  return QRPay.initVietQR({
    bankBin,
    bankNumber: accountNumber,
    amount: String(amount),
    purpose: foldPurpose(input.purpose),
  }).build();
}

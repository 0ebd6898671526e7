import { Banks, VietQRStatus } from 'vietnam-qr-pay';

import type { BankAccount } from '../../ledger/settings';
import { createSearchKey, createSearchMatcher } from '../../search';

export interface Bank {
  readonly bin: string;
  readonly shortName: string;
  readonly name: string;
}

const LISTED_BANKS = Banks.filter((bank) => bank.vietQRStatus !== VietQRStatus.NOT_SUPPORTED);

/** The library lists a renamed bank twice under one BIN. The retired row is deprecated or less supported. */
function isRetired(bank: (typeof Banks)[number]): boolean {
  return LISTED_BANKS.some(
    (other) =>
      other !== bank &&
      other.bin === bank.bin &&
      (bank.deprecated === true || (!other.deprecated && other.vietQRStatus > bank.vietQRStatus)),
  );
}

/** A retired name still finds the bank. */
function createBankSearchKey(bin: string): string {
  const names = LISTED_BANKS.filter((bank) => bank.bin === bin).flatMap(
    ({ shortName, name, code, keywords = '' }) => [
      shortName,
      shortName.replace(/ /g, ''),
      name,
      code,
      keywords,
    ],
  );
  return createSearchKey(names);
}

const RECEIVING_BANKS = LISTED_BANKS.filter((bank) => !isRetired(bank)).map(
  ({ bin, shortName, name }) => ({ bin, shortName, name, searchKey: createBankSearchKey(bin) }),
);

export function searchBanks(query: string): Bank[] {
  const isMatch = createSearchMatcher(query);
  return RECEIVING_BANKS.filter((bank) => isMatch(bank.searchKey));
}

export function getBankName(bin: string): string {
  return RECEIVING_BANKS.find((bank) => bank.bin === bin)?.shortName ?? bin;
}

export function formatBankAccount({ bankBin, accountNumber }: BankAccount): string {
  return `${getBankName(bankBin)} · ${accountNumber}`;
}

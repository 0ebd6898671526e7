import { Banks, VietQRStatus } from 'vietnam-qr-pay';

import type { BankAccount } from '../../ledger/settings';
import { createSearchKey, createSearchMatcher } from '../../search';

export interface Bank {
  readonly bin: string;
  readonly shortName: string;
  readonly name: string;
}

const RECEIVING_BANKS = Banks.filter(
  (bank) => bank.vietQRStatus !== VietQRStatus.NOT_SUPPORTED,
).map(({ bin, shortName, name, code, keywords = '' }) => ({
  bin,
  shortName,
  name,
  searchKey: createSearchKey([shortName, shortName.replace(/ /g, ''), name, code, keywords]),
}));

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

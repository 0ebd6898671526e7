import type { Instant } from '../calendar';
import type { RevenueBookHeader, SectorKey, TaxMethod } from '../tax/types';
import { SOLE_GROUP_KEY } from './records';
import type { Ledger, LedgerChange } from './types';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface BankAccount {
  readonly bankBin: string;
  readonly accountNumber: string;
  readonly holderName: string;
}

export interface Settings {
  readonly shopName: string;
  readonly theme: ThemePreference;
  readonly nextOrderNumber: number;
  readonly bankAccount?: BankAccount;
  readonly taxSector?: SectorKey;
  readonly taxMethod?: TaxMethod;
  readonly revenueBookHeader?: RevenueBookHeader;
  /** The owner's answer to whether her counter totals already include sales on credit. */
  readonly areCreditSalesInCounterTotals?: boolean;
  readonly lastCourier?: string;
  readonly reminderTemplate?: string;
  readonly lastBackupAt?: Instant;
  /** The store's revision at which the last backup was still up to date. */
  readonly lastBackupRevision?: number;
  readonly backupReminderDismissedAt?: Instant;
}

export const DEFAULT_SETTINGS: Settings = { shopName: '', theme: 'system', nextOrderNumber: 1 };

export function putSettings(record: Settings): LedgerChange {
  return { collection: 'settings', groupKey: SOLE_GROUP_KEY, id: 'settings', record };
}

export function updateSettings(ledger: Ledger, update: Partial<Settings>): LedgerChange[] {
  return [putSettings({ ...ledger.settings, ...update })];
}

export function removeBankAccount(ledger: Ledger): LedgerChange[] {
  const { bankAccount, ...settings } = ledger.settings;
  return [putSettings(settings)];
}

import type { Instant } from '../calendar';
import type { Customer, DebtEntry } from '../debts/types';
import type { Settings } from '../ledger/settings';
import type { Order, OrderItem, StatusChange } from '../orders/types';
import type { TaxEstimate } from '../tax/types';

export const BACKUP_APP_ID = 'so-tiem';
export const BACKUP_FORMAT_VERSION = 1;

export type BackupOrder = Omit<Order, 'items' | 'statusChanges'>;
type BackupOrderItem = OrderItem & { readonly orderId: string };
type BackupStatusChange = StatusChange & { readonly orderId: string };

type LaterEstimateField = 'annualRevenue' | 'pitReduction' | 'withheldTax';
type BackupTaxEstimate = Omit<TaxEstimate, LaterEstimateField> &
  Partial<Pick<TaxEstimate, LaterEstimateField>>;

export interface BackupRecords {
  readonly customers: Customer;
  readonly debtEntries: DebtEntry;
  readonly orders: BackupOrder;
  readonly orderItems: BackupOrderItem;
  readonly statusChanges: BackupStatusChange;
  readonly taxEstimates: BackupTaxEstimate;
}

export type CollectionName = keyof BackupRecords;

export type BackupFile = { readonly [Name in CollectionName]: readonly BackupRecords[Name][] } & {
  readonly app: typeof BACKUP_APP_ID;
  readonly formatVersion: number;
  readonly exportedAt: Instant;
  readonly settings: Settings;
};

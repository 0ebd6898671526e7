// Backup format 1 is frozen. It has no totals, and its reader ignored unknown names.

/** Format 1 has each of these, even when it is empty. */
export const VERSION_1_LIST_NAMES = [
  'customers',
  'debtEntries',
  'orders',
  'orderItems',
  'statusChanges',
  'taxEstimates',
] as const;

/** A file written to the spec's data model lacks three fields of an estimate. */
export function addDefaultFields(listName: string, value: unknown): unknown {
  if (listName !== 'taxEstimates' || typeof value !== 'object' || value === null) return value;
  const annualRevenue = 'revenue' in value ? value.revenue : undefined;
  return { annualRevenue, pitReduction: 0, withheldTax: 0, ...value };
}

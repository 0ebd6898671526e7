export const MAX_AMOUNT = 10_000_000_000;
export const MAX_NAME_LENGTH = 80;
export const MAX_PRODUCT_NAME_LENGTH = 400;
/** Applies to addresses and notes. */
export const MAX_TEXT_LENGTH = 500;
export const MAX_QUANTITY = 99_999;
export const MAX_ORDER_ITEM_COUNT = 200;
export const MAX_PAPER_ROW_COUNT = 1_000;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_BACKUP_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_SPREADSHEET_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_UNZIPPED_SPREADSHEET_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_SPREADSHEET_ROW_COUNT = 20_000;
/** Applies to record ids, marketplace order ids, tracking numbers and tax codes. */
export const MAX_REFERENCE_LENGTH = 64;

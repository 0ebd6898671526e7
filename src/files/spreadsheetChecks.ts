import { unzipSync } from 'fflate';

import {
  BYTES_PER_MEGABYTE,
  MAX_SPREADSHEET_BYTES,
  MAX_UNZIPPED_SPREADSHEET_BYTES,
} from '../domain/limits';
import { UserFacingError } from '../domain/UserFacingError';

export function assertSpreadsheetSize(byteCount: number): void {
  if (byteCount <= MAX_SPREADSHEET_BYTES) return;
  const limit = MAX_SPREADSHEET_BYTES / BYTES_PER_MEGABYTE;
  throw new UserFacingError('orderImport.errors.fileTooLarge', { limit });
}

/** Reads the ZIP directory only: the filter declines to inflate any entry. */
export function assertUnzippedSize(bytes: Uint8Array): void {
  let unzippedByteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unzippedByteCount += originalSize;
      return false;
    },
  });
  if (unzippedByteCount <= MAX_UNZIPPED_SPREADSHEET_BYTES) return;
  const limit = MAX_UNZIPPED_SPREADSHEET_BYTES / BYTES_PER_MEGABYTE;
  throw new UserFacingError('orderImport.errors.unzippedTooLarge', { limit });
}

/** An interrupted download ends inside a row, with fewer fields than the table has columns. */
export function assertCompleteCsv(text: string, columnCount: number): void {
  if (/[\r\n]\s*$/.test(text.slice(-columnCount))) return;
  const unquotedText = text.replace(/"[^"]*"/g, '');
  const lastLine = unquotedText.slice(unquotedText.lastIndexOf('\n') + 1);
  const fieldCount = lastLine.split(/[,;\t]/).length;
  if (fieldCount > 1 && fieldCount < columnCount)
    throw new UserFacingError('orderImport.errors.truncated');
}

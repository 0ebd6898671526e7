import type { Instant } from '../../../domain/calendar';
import {
  assertFileCount,
  assertNoFutureDay,
  assertRecordCount,
} from '../../../domain/marketplace/importing/importLimits';
import { planImport, type ImportPlan } from '../../../domain/marketplace/importing/importPlan';
import { parsePlatformFile } from '../../../domain/marketplace/parsePlatformFile';
import type { PlatformExport } from '../../../domain/marketplace/types';
import { readSpreadsheetRows } from '../../../files/spreadsheet';
import { assertSpreadsheetSize } from '../../../files/spreadsheetChecks';
import type { PickedFile } from '../../../services/FileService';
import type { LedgerSession } from '../../../state/LedgerSession';
import { runInSlices, TaskCancelledError, yieldToEventLoop } from '../../../state/runInSlices';

type ImportFile = Pick<PickedFile, 'name' | 'byteCount' | 'readBytes'>;

export interface ReadFile {
  readonly name: string;
  readonly content: PlatformExport;
}

export interface ImportPreview {
  readonly files: readonly ReadFile[];
  readonly plan: ImportPlan;
}

export interface ImportProgress {
  /** From 0 to 1. */
  readonly progress: number;
  /** From 1, and null once all files are read. */
  readonly fileNumber: number | null;
  readonly fileCount: number;
}

interface PreviewOptions {
  readonly onProgress: (progress: ImportProgress) => void;
  readonly signal: { readonly aborted: boolean };
}

/** Tells which of several files caused `reason`. */
export class FileError extends Error {
  constructor(
    readonly fileName: string,
    readonly reason: unknown,
  ) {
    super(`File ${fileName} was refused: ${String(reason)}`);
  }
}

/** The part of the progress bar that reading takes. Planning takes the rest. */
const READING_SHARE = 0.85;

async function readFile(
  file: ImportFile,
  now: Instant,
  reportProgress: (fileProgress: number) => Promise<void>,
): Promise<ReadFile[]> {
  await reportProgress(0.05);
  const bytes = await file.readBytes();
  await reportProgress(0.2);
  const rows = await readSpreadsheetRows(bytes);
  await reportProgress(0.8);
  const exports = parsePlatformFile(rows);
  exports.forEach((content) => assertNoFutureDay(content, now));
  return exports.map((content) => ({ name: file.name, content }));
}

async function attributeError<Result>(
  file: ImportFile,
  task: () => Result,
): Promise<Awaited<Result>> {
  try {
    return await task();
  } catch (error) {
    throw error instanceof TaskCancelledError ? error : new FileError(file.name, error);
  }
}

/** Reads the files and plans their import, and saves nothing. Rejects with `TaskCancelledError` once aborted. */
export async function previewImport(
  session: LedgerSession,
  pickedFiles: readonly ImportFile[],
  { onProgress, signal }: PreviewOptions,
): Promise<ImportPreview> {
  const fileCount = pickedFiles.length;

  /** SheetJS blocks the thread, so the bar is painted and a cancel is handled between its calls. */
  async function reportProgress(progress: number, fileNumber: number | null): Promise<void> {
    if (!signal.aborted) onProgress({ progress, fileNumber, fileCount });
    await yieldToEventLoop();
    if (signal.aborted) throw new TaskCancelledError(`Import cancelled at progress ${progress}`);
  }

  await reportProgress(0, 1);
  assertFileCount(fileCount);
  for (const file of pickedFiles)
    await attributeError(file, () => assertSpreadsheetSize(file.byteCount));

  const files: ReadFile[] = [];
  for (const [index, file] of pickedFiles.entries()) {
    const pauseInFile = (fileProgress: number): Promise<void> =>
      reportProgress(((index + fileProgress) / fileCount) * READING_SHARE, index + 1);
    files.push(
      ...(await attributeError(file, () =>
        readFile(file, session.createContext().now, pauseInFile),
      )),
    );
    assertRecordCount(files.map(({ content }) => content));
  }
  await reportProgress(READING_SHARE, null);
  const exports = files.map(({ content }) => content);
  const plan = await runInSlices(
    planImport(session.getLedger(), exports, session.createContext()),
    { signal },
  );
  return { files, plan };
}

import { useState } from 'react';

import { summarizeImport, type ImportSummary } from '../../../domain/marketplace/importOrders';
import { parseOrderExport } from '../../../domain/marketplace/parseOrderExport';
import type { OrderExport } from '../../../domain/marketplace/types';
import { readSpreadsheetRows } from '../../../files/spreadsheet';
import { assertSpreadsheetSize } from '../../../files/spreadsheetChecks';
import { formatError } from '../../../formatters/formatMessage';
import { useAction } from '../../../hooks/useAction';
import { useAppData } from '../../../hooks/useLedger';
import { useServices } from '../../../hooks/useServices';
import type { PickedFile } from '../../../services/FileService';
import { yieldToEventLoop } from '../../../state/runInSlices';

export interface ImportPreview {
  readonly orderExport: OrderExport;
  readonly summary: ImportSummary;
}

type OrderFileState =
  | { readonly stage: 'idle' }
  | { readonly stage: 'reading'; readonly progress: number }
  | { readonly stage: 'failed'; readonly message: string }
  | { readonly stage: 'preview'; readonly preview: ImportPreview };

/** Picks and reads an export. Nothing is saved. */
export function useOrderFile(): { state: OrderFileState; pickFile: () => void } {
  const { files } = useServices();
  const { session } = useAppData();
  const { run } = useAction('orderImport.errors.unreadable');
  const [state, setState] = useState<OrderFileState>({ stage: 'idle' });

  /** Each step blocks the thread, so the bar is painted before it starts. */
  function showProgress(progress: number): Promise<void> {
    setState({ stage: 'reading', progress });
    return yieldToEventLoop();
  }

  async function readPreview(file: PickedFile): Promise<ImportPreview> {
    assertSpreadsheetSize(file.byteCount);
    await showProgress(0.1);
    const bytes = await file.readBytes();
    await showProgress(0.25);
    const rows = await readSpreadsheetRows(bytes);
    await showProgress(0.75);
    const orderExport = parseOrderExport(rows);
    await showProgress(0.95);
    const context = session.createContext();
    return { orderExport, summary: summarizeImport(session.getLedger(), orderExport, context) };
  }

  async function pickFile(): Promise<void> {
    const file = await files.pickFile();
    if (file === null) return;
    try {
      setState({ stage: 'preview', preview: await readPreview(file) });
    } catch (error) {
      setState({
        stage: 'failed',
        message: formatError(error, 'orderImport.errors.unreadable'),
      });
    }
  }

  return { state, pickFile: () => run(pickFile) };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toPaperRow, type PaperRow } from '../../../domain/debts/paper/paperRows';
import { parsePaperDebts, splitPaperLines } from '../../../domain/debts/parsePaperDebts';
import { MAX_PAPER_ROW_COUNT } from '../../../domain/limits';
import { formatInteger } from '../../../domain/money';
import { PasteSheet } from '../../shared/PasteSheet';

interface PasteDebtsSheetProps {
  readonly filledRowCount: number;
  readonly onRead: (rows: PaperRow[]) => void;
}

export function PasteDebtsSheet({ filledRowCount, onRead }: PasteDebtsSheetProps): ReactElement {
  const { t } = useTranslation();

  function readRows(text: string): string | null {
    const limitMessage = t('debts.paper.tooManyRows', {
      limit: formatInteger(MAX_PAPER_ROW_COUNT),
    });
    // Counting lines first refuses a huge paste without parsing it.
    if (splitPaperLines(text).length > 2 * MAX_PAPER_ROW_COUNT) return limitMessage;
    const rows = parsePaperDebts(text).map(toPaperRow);
    if (rows.length === 0) return t('debts.paper.pasteEmpty');
    if (filledRowCount + rows.length > MAX_PAPER_ROW_COUNT) return limitMessage;
    onRead(rows);
    return null;
  }

  return (
    <PasteSheet
      title={t('debts.paper.paste')}
      label={t('debts.paper.pasteLabel')}
      hint={t('debts.paper.pasteHint')}
      example={t('debts.paper.pasteExample')}
      submitLabel={t('debts.paper.pasteSubmit')}
      onSubmit={readRows}
    />
  );
}

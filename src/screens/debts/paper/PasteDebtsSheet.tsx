import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaperDebt } from '../../../domain/debts/paper/types';
import { parsePaperDebts, splitPaperLines } from '../../../domain/debts/parsePaperDebts';
import { MAX_PAPER_ROW_COUNT } from '../../../domain/limits';
import { formatInteger } from '../../../domain/money';
import { PasteSheet } from '../../shared/PasteSheet';

interface PasteDebtsSheetProps {
  readonly filledRowCount: number;
  readonly onRead: (debts: PaperDebt[]) => void;
}

export function PasteDebtsSheet({ filledRowCount, onRead }: PasteDebtsSheetProps): ReactElement {
  const { t } = useTranslation();

  function readRows(text: string): string | null {
    const limitMessage = t('debts.paper.tooManyRows', {
      limit: formatInteger(MAX_PAPER_ROW_COUNT),
    });
    // Counting lines first refuses a huge paste without parsing it.
    if (splitPaperLines(text).length > 2 * MAX_PAPER_ROW_COUNT) return limitMessage;
    const debts = parsePaperDebts(text);
    if (debts.length === 0) return t('debts.paper.pasteEmpty');
    if (filledRowCount + debts.length > MAX_PAPER_ROW_COUNT) return limitMessage;
    onRead(debts);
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

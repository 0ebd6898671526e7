import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { useShowToast } from '../../../components/Toast';
import type { Day } from '../../../domain/calendar';
import { addPaperDebts } from '../../../domain/debts/paper/addPaperDebts';
import { countDebtors, type MatchedRow } from '../../../domain/debts/paper/matchDebtors';
import { findPaperRowErrors } from '../../../domain/debts/paper/paperRows';
import { isBelowThousand, hasAmbiguousAmount } from '../../../domain/debts/paper/thousands';
import { useCommand } from '../../../hooks/useCommand';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';

interface SavePaperRowsOptions {
  readonly filledMatches: readonly MatchedRow[];
  readonly day: Day | null;
  readonly onInvalid: (invalidMatches: MatchedRow[]) => void;
  readonly onSaved: () => void;
}

function isInvalid({ row, debtorId }: MatchedRow): boolean {
  return debtorId === null || Object.keys(findPaperRowErrors(row)).length > 0;
}

/** Saves all of `filledMatches` in one commit, or none of them. */
export function useSavePaperRows({
  filledMatches,
  day,
  onInvalid,
  onSaved,
}: SavePaperRowsOptions): {
  isSaving: boolean;
  saveRows: () => void;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const showToast = useShowToast();
  const { executeCommand, isSaving } = useCommand();
  const allowLeaving = useLeaveGuard(filledMatches.length > 0);

  function commitRows(): void {
    const rows = filledMatches.map(({ row, debtorId }) => ({ row, debtorId: debtorId as string }));
    void executeCommand(
      addPaperDebts,
      { rows, day },
      {
        undoMessage: t('debts.paper.saved', { customerCount: countDebtors(filledMatches) }),
        onSuccess: () => {
          onSaved();
          allowLeaving();
          navigation.goBack();
        },
      },
    );
  }

  function saveRows(): void {
    const invalidMatches = filledMatches.filter(isInvalid);
    const smallRows = filledMatches.map(({ row }) => row).filter(hasAmbiguousAmount);
    if (filledMatches.length === 0) {
      showToast({ message: t('debts.paper.nothingToSave'), isError: true });
    } else if (invalidMatches.length > 0) {
      showToast({
        message: t('debts.paper.invalidRows', { rowCount: invalidMatches.length }),
        isError: true,
      });
      onInvalid(invalidMatches);
    } else if (smallRows.length > 0) {
      askConfirmation({
        title: t(
          smallRows.some(isBelowThousand)
            ? 'debts.paper.keepSmallTitle'
            : 'debts.paper.keepBareTitle',
        ),
        message: t('debts.paper.smallRows', { rowCount: smallRows.length }),
        confirmLabel: t('debts.paper.keepSmall'),
        cancelLabel: t('debts.paper.keepSmallCancel'),
        variant: 'primary',
        onConfirm: commitRows,
      });
    } else {
      commitRows();
    }
  }

  return { isSaving, saveRows };
}

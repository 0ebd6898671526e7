import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { useShowToast } from '../../../components/Toast';
import { addCustomers } from '../../../domain/debts/customerCommands';
import {
  findPaperRowErrors,
  hasSmallAmount,
  toCustomerInput,
} from '../../../domain/debts/paper/paperRows';
import { useCommand } from '../../../hooks/useCommand';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import type { KeyedPaperRow } from './usePaperRows';

/** Saves all of `filledRows` in one commit, or none of them. */
export function useSavePaperRows(
  filledRows: readonly KeyedPaperRow[],
  onInvalid: (invalidRows: KeyedPaperRow[]) => void,
): { isSaving: boolean; saveRows: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const { execute, isSaving } = useCommand();
  const allowLeaving = useLeaveGuard(filledRows.length > 0);

  function commitRows(): void {
    void execute(addCustomers, filledRows.map(toCustomerInput), {
      undoMessage: t('debts.paper.saved', { customerCount: filledRows.length }),
      onSuccess: () => {
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  function saveRows(): void {
    const invalidRows = filledRows.filter((row) => Object.keys(findPaperRowErrors(row)).length > 0);
    const smallAmountCount = filledRows.filter(hasSmallAmount).length;
    if (filledRows.length === 0) {
      showToast({ message: t('debts.paper.nothingToSave'), isError: true });
    } else if (invalidRows.length > 0) {
      showToast({
        message: t('debts.paper.invalidRows', { rowCount: invalidRows.length }),
        isError: true,
      });
      onInvalid(invalidRows);
    } else if (smallAmountCount > 0) {
      confirm({
        title: t('debts.paper.keepSmallTitle'),
        message: t('debts.paper.smallAmounts', { rowCount: smallAmountCount }),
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

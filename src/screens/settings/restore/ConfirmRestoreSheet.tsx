import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { useShowToast } from '../../../components/Toast';
import { isBlankLedger } from '../../../domain/ledger/statistics';
import { useAction } from '../../../hooks/useAction';
import { useAppData, useLedger } from '../../../hooks/useLedger';
import { restoreLedger } from '../../../state/replaceData';
import type { RestoreCandidate } from '../../../state/restoreSources';
import { CandidateRow } from './CandidateRow';
import { CountComparison } from './CountComparison';
import { SettingsChanges } from './SettingsChanges';

interface ConfirmRestoreSheetProps {
  readonly candidate: RestoreCandidate;
  readonly onRestored?: () => void;
}

export function ConfirmRestoreSheet({
  candidate,
  onRestored,
}: ConfirmRestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const data = useAppData();
  // The comparison must not change while the sheet waits for the snapshot of the restored data.
  const [currentLedger] = useState(useLedger());
  const isCurrentBlank = isBlankLedger(currentLedger);
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const { runAction, isRunning } = useAction('common.errors.writeFailed');

  async function restoreCandidate(): Promise<void> {
    await restoreLedger(data, candidate.ledger);
    closeSheet();
    showToast({ message: t('settings.restore.done') });
    onRestored?.();
  }

  return (
    <Sheet
      title={t('settings.restore.confirmTitle')}
      isLocked={isRunning}
      footer={
        <Button
          label={t('settings.restore.confirm')}
          isLoading={isRunning}
          onPress={() => runAction(restoreCandidate)}
        />
      }
    >
      <CandidateRow candidate={candidate} />
      {isCurrentBlank ? null : <Notice tone="warning" message={t('settings.restore.warning')} />}
      <SettingsChanges
        current={currentLedger.settings}
        restored={candidate.ledger.settings}
        isCurrentBlank={isCurrentBlank}
      />
      <CountComparison current={currentLedger} backup={candidate.ledger} />
    </Sheet>
  );
}

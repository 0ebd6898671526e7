import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormLayout } from '../../components/screen/FormLayout';
import { useConfirm } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { formatDate, getDay } from '../../domain/calendar';
import { EMPTY_LEDGER } from '../../domain/ledger/ledger';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useLedger';
import type { OpenProblem } from '../../state/openLedger';
import { restoreLedger } from '../../state/replaceData';
import type { Snapshot } from '../../state/SnapshotManager';
import { RestoreSheet } from '../settings/restore/RestoreSheet';
import { useRestoreFromFile } from '../settings/restore/useRestoreFromFile';
import { useSnapshotList } from '../settings/restore/useSnapshotList';

interface RecoveryScreenProps {
  readonly problem: OpenProblem;
  readonly snapshot: Snapshot | undefined;
  /** Opens the store again. */
  readonly onReopen: () => void;
}

/** Shown in place of the app when the store cannot be used. It writes only at the owner's word. */
export function RecoveryScreen({ problem, snapshot, onReopen }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const data = useAppData();
  const openSheet = useOpenSheet();
  const confirm = useConfirm();
  const { run, isRunning } = useAction('common.errors.writeFailed');

  function finishWithoutSnapshot(): void {
    try {
      if (snapshot) data.snapshots.excludeFromRotation(snapshot);
    } catch {
      // The snapshot stays, under its old name.
    }
    onReopen();
  }

  const restoreFromFile = useRestoreFromFile(finishWithoutSnapshot);
  const openSnapshotList = useSnapshotList(finishWithoutSnapshot);

  function confirmNewLedger(): void {
    confirm({
      title: t('startup.startNewTitle'),
      message: t('startup.startNewMessage'),
      confirmLabel: t('startup.startNewConfirm'),
      onConfirm: () => run(() => restoreLedger(data, EMPTY_LEDGER).then(finishWithoutSnapshot)),
    });
  }

  // Data in a newer format is whole, and needs only a newer app.
  const canReplaceData = problem !== 'newerFormat';
  return (
    <FormLayout>
      <EmptyState
        title={t(`startup.problems.${problem}.title`)}
        message={t(`startup.problems.${problem}.message`)}
      >
        {problem === 'emptied' ? null : (
          <Button icon="refresh" label={t('common.retry')} onPress={onReopen} />
        )}
        {canReplaceData && snapshot ? (
          <Button
            variant={problem === 'emptied' ? 'primary' : 'secondary'}
            icon="history"
            label={t('startup.useSnapshot', { date: formatDate(getDay(snapshot.createdAt)) })}
            onPress={() =>
              openSheet(
                <RestoreSheet
                  openFile={() => data.snapshots.openSnapshot(snapshot)}
                  onRestored={onReopen}
                />,
              )
            }
          />
        ) : null}
        {canReplaceData ? (
          <>
            <Button
              variant="secondary"
              icon="tray-arrow-down"
              label={t('settings.restore.title')}
              onPress={restoreFromFile}
            />
            {snapshot ? (
              <Button
                variant="link"
                label={t('startup.otherSnapshots')}
                onPress={openSnapshotList}
              />
            ) : null}
            <Button
              variant="link"
              label={t('startup.startNew')}
              isLoading={isRunning}
              onPress={confirmNewLedger}
            />
          </>
        ) : null}
      </EmptyState>
    </FormLayout>
  );
}

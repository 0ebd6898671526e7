import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { MenuRow } from '../../components/MenuRow';
import { FormLayout } from '../../components/screen/FormLayout';
import { useConfirm } from '../../components/sheets/ConfirmSheet';
import { useAction } from '../../hooks/useAction';
import { useAppData, useLedger } from '../../hooks/useLedger';
import type { OpenProblem } from '../../state/openLedger';
import { restoreLedger } from '../../state/replaceData';
import { useRestoreFromFile } from '../settings/restore/useRestoreFromFile';
import { useSnapshotList } from '../settings/restore/useSnapshotList';
import { RecoveryOffer } from './RecoveryOffer';

interface RecoveryScreenProps {
  readonly problem: OpenProblem;
  /** Opens the store again. */
  readonly onReopen: () => void;
}

function OtherChoices({ problem, onReopen }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const data = useAppData();
  // Empty, unless the store is only behind.
  const storedLedger = useLedger();
  const openConfirmation = useConfirm();
  const { runAction, isRunning } = useAction('common.errors.writeFailed');
  const restoreFromFile = useRestoreFromFile(onReopen);
  const openSnapshotList = useSnapshotList(onReopen);
  const choice = problem === 'behind' ? 'keepStored' : 'startEmpty';

  function confirmStoredLedger(): void {
    openConfirmation({
      title: t(`startup.${choice}.title`),
      message: t(`startup.${choice}.message`),
      confirmLabel: t(`startup.${choice}.confirm`),
      onConfirm: () => runAction(() => restoreLedger(data, storedLedger).then(onReopen)),
    });
  }

  return (
    <>
      <Card>
        {problem === 'unreadable' ? (
          <MenuRow icon="refresh" title={t('common.retry')} onPress={onReopen} />
        ) : null}
        <MenuRow icon="history" title={t('startup.otherSnapshots')} onPress={openSnapshotList} />
        <MenuRow
          icon="tray-arrow-down"
          title={t('settings.restore.title')}
          onPress={restoreFromFile}
        />
      </Card>
      <Button
        variant="link"
        label={t(`startup.${choice}.label`)}
        isLoading={isRunning}
        onPress={confirmStoredLedger}
      />
    </>
  );
}

/** Shown in place of the app when the store cannot be used. It writes only on the owner's confirmation. */
export function RecoveryScreen({ problem, onReopen }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`startup.problems.${problem}.title`);
  const message = t(`startup.problems.${problem}.message`);

  // Data in a newer format is whole, and needs only a newer app.
  if (problem === 'newerFormat') {
    return (
      <FormLayout>
        <EmptyState title={title} message={message}>
          <Button icon="refresh" label={t('common.retry')} onPress={onReopen} />
        </EmptyState>
      </FormLayout>
    );
  }
  return (
    <FormLayout>
      <EmptyState icon="book-alert-outline" tone="warning" title={title} message={message}>
        <RecoveryOffer onRestored={onReopen} />
        <OtherChoices problem={problem} onReopen={onReopen} />
      </EmptyState>
    </FormLayout>
  );
}

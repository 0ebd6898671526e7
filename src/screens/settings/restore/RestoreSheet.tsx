import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { useShowToast } from '../../../components/Toast';
import type { ByteSource } from '../../../domain/ByteSource';
import { formatDate, getDay, getTimeOfDay } from '../../../domain/calendar';
import { countAllRecords } from '../../../domain/ledger/statistics';
import type { Ledger } from '../../../domain/ledger/types';
import { useAction } from '../../../hooks/useAction';
import { useAppData, useLedger } from '../../../hooks/useLedger';
import { restoreLedger } from '../../../state/replaceData';
import { CountComparison } from './CountComparison';
import { useBackupValidation } from './useBackupValidation';

interface RestoreSheetProps {
  readonly openFile: () => Promise<ByteSource>;
  readonly onRestored?: () => void;
}

/** Validates a backup or a snapshot, and replaces all data with it after confirmation. */
export function RestoreSheet({ openFile, onRestored }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const data = useAppData();
  const currentLedger = useLedger();
  const close = useCloseSheet();
  const showToast = useShowToast();
  const { run, isRunning } = useAction('common.errors.writeFailed');
  const validation = useBackupValidation(openFile);

  async function restore(ledger: Ledger): Promise<void> {
    await restoreLedger(data, ledger);
    close();
    showToast({ message: t('settings.restore.done') });
    onRestored?.();
  }

  if (validation.stage === 'checking') {
    return (
      <Sheet
        title={t('settings.restore.checking')}
        footer={<Button variant="secondary" label={t('settings.restore.cancel')} onPress={close} />}
      >
        <ProgressBar label={t('settings.restore.checking')} progress={validation.percent / 100} />
        <Caption>{t('backup.unchanged')}</Caption>
      </Sheet>
    );
  }
  if (validation.stage === 'invalid') {
    return (
      <Sheet
        title={t(validation.isNewerFormat ? 'backup.newerFormatTitle' : 'backup.invalidTitle')}
        footer={<Button label={t('common.understood')} onPress={close} />}
      >
        <Notice tone="danger" icon="file-alert-outline" message={validation.message} />
        <AppText color="textSecondary">{t('backup.unchanged')}</AppText>
      </Sheet>
    );
  }

  const { exportedAt, ledger } = validation.backup;
  return (
    <Sheet
      title={t('settings.restore.confirmTitle')}
      isLocked={isRunning}
      footer={
        <Button
          label={t('settings.restore.confirm')}
          isLoading={isRunning}
          onPress={() => run(() => restore(ledger))}
        />
      }
    >
      <AppText>
        {t('settings.restore.exportedAt', {
          time: getTimeOfDay(exportedAt),
          date: formatDate(getDay(exportedAt)),
        })}
      </AppText>
      <CountComparison current={currentLedger} backup={ledger} />
      {countAllRecords(currentLedger) > 0 ? (
        <Notice tone="warning" message={t('settings.restore.warning')} />
      ) : null}
    </Sheet>
  );
}

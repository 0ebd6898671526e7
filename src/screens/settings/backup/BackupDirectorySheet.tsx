import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { useShowToast } from '../../../components/Toast';
import { useAction } from '../../../hooks/useAction';
import { useAppData, useDeviceValue } from '../../../hooks/useLedger';

export function BackupDirectorySheet(): ReactElement {
  const { t } = useTranslation();
  const { directoryBackups } = useAppData();
  const directory = useDeviceValue('backupDirectory');
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const { runAction, isRunning } = useAction('settings.directory.pickFailed');

  async function pickDirectory(): Promise<void> {
    const picked = await directoryBackups?.pickDirectory();
    if (!picked) return;
    closeSheet();
    showToast({ message: t('settings.directory.picked', { name: picked.name }) });
  }

  async function stopBackups(): Promise<void> {
    await directoryBackups?.deselectDirectory();
    closeSheet();
    showToast({ message: t('settings.directory.stopped') });
  }

  const footer = (
    <>
      <Button
        icon="folder-outline"
        label={t(directory ? 'settings.directory.change' : 'settings.directory.pick')}
        isLoading={isRunning}
        onPress={() => runAction(pickDirectory)}
      />
      {directory && !isRunning ? (
        <Button variant="secondary" label={t('settings.directory.stop')} onPress={stopBackups} />
      ) : null}
    </>
  );
  return (
    <Sheet title={t('settings.directory.title')} subtitle={directory?.name} footer={footer}>
      {directory?.problem ? (
        <Notice
          tone="danger"
          icon="folder-alert-outline"
          message={t(`settings.directory.remedies.${directory.problem}`)}
        />
      ) : null}
      <AppText color="textSecondary">{t('settings.directory.explanation')}</AppText>
      <Notice icon="cellphone-remove" message={t('settings.directory.limit')} />
    </Sheet>
  );
}

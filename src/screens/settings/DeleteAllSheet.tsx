import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet } from '../../components/sheets/SheetProvider';
import { useShowToast } from '../../components/Toast';
import { foldText } from '../../domain/search';
import { UserFacingError } from '../../domain/UserFacingError';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useLedger';
import { useServices } from '../../hooks/useServices';
import { deleteAllData } from '../../state/replaceData';

export function DeleteAllSheet({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const data = useAppData();
  const { files } = useServices();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const { runAction, isRunning } = useAction('settings.deleteAll.failed');
  const [text, setText] = useState('');
  const isConfirmed = foldText(text) === foldText(t('settings.deleteAll.word'));

  async function deleteAll(): Promise<void> {
    const result = await deleteAllData(data, files);
    onDeleted();
    if (result === 'incomplete') throw new UserFacingError('settings.deleteAll.incomplete');
    closeSheet();
    showToast({ message: t('settings.deleteAll.done') });
  }

  return (
    <Sheet
      title={t('settings.deleteAll.title')}
      isLocked={isRunning}
      footer={
        <Button
          variant="danger"
          label={t('settings.deleteAll.confirm')}
          isDisabled={!isConfirmed}
          isLoading={isRunning}
          onPress={() => runAction(deleteAll)}
        />
      }
    >
      <Notice tone="danger" icon="alert-outline" message={t('settings.deleteAll.warning')} />
      <TextField
        label={t('settings.deleteAll.label')}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
      />
    </Sheet>
  );
}

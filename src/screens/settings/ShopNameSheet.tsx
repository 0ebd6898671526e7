import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useCloseSheet } from '../../components/sheets/SheetProvider';
import { createTextSchema, findFieldError } from '../../domain/fieldSchemas';
import { updateSettings } from '../../domain/ledger/settings';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { normalizeText } from '../../domain/text';
import { useCommand } from '../../hooks/useCommand';
import { useSetting } from '../../hooks/useLedger';

const shopNameSchema = createTextSchema(MAX_NAME_LENGTH);

export function ShopNameSheet(): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const savedName = useSetting('shopName');
  const { executeCommand, isSaving } = useCommand();
  const [name, setName] = useState(savedName);
  const error = findFieldError(shopNameSchema, name);

  function saveName(): void {
    if (error !== undefined) return;
    void executeCommand(
      updateSettings,
      { shopName: normalizeText(name) },
      { undoMessage: t('settings.shopName.saved'), onSuccess: closeSheet },
    );
  }

  return (
    <FormSheet
      title={t('settings.shopName.title')}
      isDirty={name !== savedName}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={saveName} />}
    >
      <TextField
        label={t('settings.shopName.label')}
        hint={t('settings.shopName.hint')}
        error={error}
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
    </FormSheet>
  );
}

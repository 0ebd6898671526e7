import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { WrapRow } from '../../../components/layout';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { TotalsBox } from '../../../components/TotalsBox';
import { fillTemplate, findTemplateError } from '../../../domain/debts/reminders/template';
import { updateSettings } from '../../../domain/ledger/settings';
import { normalizeText } from '../../../domain/text';
import {
  appendBankAccount,
  createTemplateValues,
  getReminderTemplate,
  type ReminderRecipient,
} from '../../../formatters/reminderFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useLedgerValue } from '../../../hooks/useLedger';

/** Edits the wording of every reminder, and previews it for `example`. */
export function TemplateSheet({ example }: { example: ReminderRecipient }): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { executeCommand, isSaving } = useCommand();
  const settings = useLedgerValue((ledger) => ledger.settings);
  const [template, setTemplate] = useState(getReminderTemplate(settings));
  const [cursorIndex, setCursorIndex] = useState<number>();
  const [isErrorShown, setIsErrorShown] = useState(false);
  const values = createTemplateValues(settings, example);
  const error = findTemplateError(template, values);
  const defaultTemplate = t('collection.reminder.defaultTemplate');

  function insertPlaceholder(label: string): void {
    const index = cursorIndex ?? template.length;
    const textBefore = `${template.slice(0, index).replace(/(\S)$/, '$1 ')}{${label}}`;
    setTemplate(textBefore + template.slice(index));
    setCursorIndex(textBefore.length);
  }

  function saveTemplate(): void {
    setIsErrorShown(true);
    if (error !== null) return;
    void executeCommand(
      updateSettings,
      { reminderTemplate: normalizeText(template) },
      { undoMessage: t('collection.reminder.template.saved'), onSuccess: closeSheet },
    );
  }

  return (
    <FormSheet
      title={t('collection.reminder.template.title')}
      isDirty={template !== getReminderTemplate(settings)}
      footer={
        <Button
          label={t('collection.reminder.template.save')}
          isLoading={isSaving}
          onPress={saveTemplate}
        />
      }
    >
      <TextField
        multiline
        label={t('collection.reminder.messageLabel')}
        hint={t('collection.reminder.template.hint')}
        error={isErrorShown && error ? error : undefined}
        value={template}
        onChangeText={setTemplate}
        onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
        style={{ minHeight: 116 }}
      />
      <WrapRow>
        {Object.keys(values).map((label) => (
          <Button
            key={label}
            isExpanded
            variant="tinted"
            icon="plus"
            label={label}
            onPress={() => insertPlaceholder(label)}
          />
        ))}
      </WrapRow>
      <TotalsBox>
        <Caption weight="medium">{t('collection.reminder.template.preview')}</Caption>
        <AppText>{appendBankAccount(fillTemplate(template, values), settings)}</AppText>
      </TotalsBox>
      {template === defaultTemplate ? null : (
        <Button
          variant="link"
          label={t('collection.reminder.template.reset')}
          onPress={() => setTemplate(defaultTemplate)}
        />
      )}
    </FormSheet>
  );
}

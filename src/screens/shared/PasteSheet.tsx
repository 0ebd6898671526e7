import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useCloseSheet } from '../../components/sheets/SheetProvider';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

interface PasteSheetProps {
  readonly title: string;
  readonly label: string;
  readonly hint: string;
  readonly example: string;
  readonly submitLabel: string;
  /** Returns a message to refuse the text, or null to accept it and close the sheet. */
  readonly onSubmit: (text: string) => string | null;
}

export function PasteSheet({
  title,
  label,
  hint,
  example,
  submitLabel,
  onSubmit,
}: PasteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const closeSheet = useCloseSheet();
  const { runAction } = useAction('common.errors.pasteFailed');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim() === '') setError(t('common.clipboardEmpty'));
    else changeText(text === '' ? clipboardText : `${text}\n${clipboardText}`);
  }

  function submitText(): void {
    const message = onSubmit(text);
    if (message === null) closeSheet();
    else setError(message);
  }

  return (
    <FormSheet
      title={title}
      isDirty={text.trim() !== ''}
      footer={<Button label={submitLabel} onPress={submitText} />}
    >
      <TextField
        multiline
        label={label}
        hint={hint}
        error={error}
        placeholder={example}
        value={text}
        onChangeText={changeText}
        style={{ height: 148 }}
      />
      <Button
        variant="tinted"
        icon="content-paste"
        label={t('common.pasteFromClipboard')}
        onPress={() => runAction(pasteClipboard)}
      />
    </FormSheet>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField, type TextFieldProps } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { formatError } from '../../formatters/formatMessage';

interface SingleFieldSheetProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly field: TextFieldProps;
  readonly initialText?: string;
  readonly isSaving?: boolean;
  /** The message of a `UserFacingError` that it throws appears under the field. */
  readonly onSubmit: (text: string) => void;
}

/** Asks for one line of text. */
export function SingleFieldSheet({
  field,
  initialText = '',
  isSaving,
  onSubmit,
  ...sheetProps
}: SingleFieldSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function submitText(): void {
    try {
      onSubmit(text);
    } catch (error) {
      setErrorMessage(formatError(error, 'common.errors.writeFailed'));
    }
  }

  return (
    <FormSheet
      {...sheetProps}
      isDirty={text !== initialText}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitText} />}
    >
      <TextField
        autoFocus
        enterKeyHint="done"
        {...field}
        error={errorMessage}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </FormSheet>
  );
}

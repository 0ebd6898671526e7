import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { splitStatementText, type StatementTable } from '../../../domain/couriers/statementRows';
import { readSpreadsheetRows } from '../../../files/spreadsheet';
import { assertSpreadsheetSize } from '../../../files/spreadsheetChecks';
import { formatError } from '../../../formatters/formatMessage';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { PasteSheet } from '../../shared/PasteSheet';

interface StatementButtonProps {
  readonly courier: string;
  /** May refuse the statement with a `UserFacingError`. */
  readonly onRead: (table: StatementTable) => void;
}

/** Takes a courier's statement as a file or as pasted text. */
export function StatementButton({ courier, onRead }: StatementButtonProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const openSheet = useOpenSheet();
  const { runAction, isRunning } = useAction('orderImport.errors.unreadable');

  async function readFile(): Promise<void> {
    const file = await files.pickFile();
    if (file === null) return;
    assertSpreadsheetSize(file.byteCount);
    onRead(await readSpreadsheetRows(await file.readBytes()));
  }

  function readText(text: string): string | null {
    try {
      onRead(splitStatementText(text));
      return null;
    } catch (error) {
      return formatError(error, 'cod.statement.noParcel');
    }
  }

  function openPasteSheet(): void {
    openSheet(
      <PasteSheet
        title={t('cod.statement.paste')}
        label={t('cod.statement.pasteLabel')}
        hint={t('cod.statement.pasteFieldHint')}
        example={t('cod.statement.pasteExample')}
        submitLabel={t('cod.statement.submit')}
        onSubmit={readText}
      />,
    );
  }

  function openSourceSheet(): void {
    openSheet(
      <OptionSheet
        title={t('cod.statement.title')}
        subtitle={t('cod.statement.subtitle')}
        options={[
          {
            icon: 'file-excel-outline',
            title: t('cod.statement.pickFile'),
            subtitle: t('cod.statement.pickFileHint', { courier }),
            onPress: () => runAction(readFile),
          },
          {
            icon: 'content-paste',
            title: t('cod.statement.paste'),
            subtitle: t('cod.statement.pasteHint'),
            onPress: openPasteSheet,
          },
        ]}
      />,
    );
  }

  return (
    <Button
      variant="tinted"
      icon="file-search-outline"
      label={t('cod.statement.open', { courier })}
      isLoading={isRunning}
      onPress={openSourceSheet}
    />
  );
}

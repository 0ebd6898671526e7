import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/fields/Field';
import { MenuRow } from '../../../components/MenuRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetProvider';
import { TotalsBox, TotalsLine } from '../../../components/TotalsBox';
import { getCustomerBalance } from '../../../domain/debts/balance';
import { updateCustomer, type CustomerEdit } from '../../../domain/debts/customerCommands';
import { getEntries, requireCustomer } from '../../../domain/debts/lookup';
import { mergeCustomers } from '../../../domain/debts/mergeCustomers';
import { previewCommand } from '../../../domain/ledger/previewCommand';
import type { Ledger } from '../../../domain/ledger/types';
import { formatInteger, formatMoney } from '../../../domain/money';
import { formatPhone } from '../../../domain/phone';
import { useCommand } from '../../../hooks/useCommand';
import { useAppData } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import { describeCustomer } from '../../shared/describeCustomer';

interface MergeSheetProps {
  /** The first keeps its name, unless the owner picks the second. */
  readonly customerIds: readonly [string, string];
  /** The form's unsaved changes, which are saved with the merge. */
  readonly edit?: CustomerEdit;
  readonly onMerged: (keptId: string) => void;
}

function MergedCustomer({ ledger, id }: { ledger: Ledger; id: string }): ReactElement {
  const { t } = useTranslation();
  const { name, phone } = requireCustomer(ledger, id);
  const balance = getCustomerBalance(ledger, id);
  return (
    <TotalsBox>
      <AppText weight="semiBold">{t('debts.merge.result', { name })}</AppText>
      {phone === null ? null : <TotalsLine label={t('common.phone')} value={formatPhone(phone)} />}
      <TotalsLine
        label={t('debts.merge.entryCount')}
        value={formatInteger(getEntries(ledger, id).length)}
      />
      <TotalsLine
        isStrong
        label={t(balance < 0 ? 'debts.balance.overpaidLabel' : 'debts.balance.owedLabel')}
        value={formatMoney(Math.abs(balance))}
      />
    </TotalsBox>
  );
}

export function MergeSheet({ customerIds, edit, onMerged }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const closeSheet = useCloseSheet();
  const { executeCommand, isSaving } = useCommand();
  // Read once: one of the two is gone from the ledger while the sheet slides away.
  const [storedLedger] = useState(useAppData().session.getLedger);
  const [keptId, setKeptId] = useState(customerIds[0]);

  const ledger = edit
    ? previewCommand(storedLedger, updateCustomer, edit, today).ledger
    : storedLedger;
  const removedId = keptId === customerIds[0] ? customerIds[1] : customerIds[0];
  const input = { keptId, removedId, edit };
  const preview = previewCommand(storedLedger, mergeCustomers, input, today);

  function saveMerge(): void {
    void executeCommand(mergeCustomers, input, {
      undoMessage: t('debts.merge.merged'),
      undoDetail: requireCustomer(ledger, keptId).name,
      onSuccess: () => {
        closeSheet();
        onMerged(keptId);
      },
    });
  }

  return (
    <Sheet
      title={t('debts.merge.previewTitle')}
      footer={
        <Button
          label={t('debts.merge.confirm')}
          isDisabled={preview.error !== undefined}
          isLoading={isSaving}
          onPress={saveMerge}
        />
      }
    >
      <Caption weight="medium">{t('debts.merge.keepName')}</Caption>
      {customerIds.map((id) => (
        <MenuRow
          key={id}
          {...describeCustomer(ledger, requireCustomer(ledger, id))}
          isChecked={id === keptId}
          onPress={() => setKeptId(id)}
        />
      ))}
      {preview.error ? (
        <FieldError message={preview.error} />
      ) : (
        <MergedCustomer ledger={preview.ledger} id={keptId} />
      )}
      <Caption>{t('debts.merge.hint')}</Caption>
    </Sheet>
  );
}

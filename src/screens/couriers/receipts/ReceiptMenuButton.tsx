import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useCloseSheet, useOpenSheet } from '../../../components/sheets/SheetProvider';
import {
  correctCodReceipt,
  deleteCodReceipt,
  parseReceivedAmount,
} from '../../../domain/couriers/codReceipts';
import type { CodReceipt } from '../../../domain/couriers/types';
import { formatInteger, formatMoney } from '../../../domain/money';
import { listDoubtfulAmounts } from '../../../domain/smallAmounts';
import { useCommand } from '../../../hooks/useCommand';
import { SingleFieldSheet } from '../../shared/SingleFieldSheet';
import { useAskAboutThousands } from '../../shared/useAskAboutThousands';

function ReceivedAmountSheet({ receipt }: { receipt: CodReceipt }): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const askAboutThousands = useAskAboutThousands();
  const { executeCommand, isSaving } = useCommand();

  function saveAmount(amount: number): void {
    void executeCommand(
      correctCodReceipt,
      { receiptId: receipt.id, amount },
      {
        undoMessage: t('cod.receipt.corrected', { courier: receipt.courier }),
        onSuccess: closeSheet,
      },
    );
  }

  function submitAmount(text: string): void {
    const amount = parseReceivedAmount(text, receipt.codTotal);
    if (typeof amount !== 'number') throw amount;
    const amounts = listDoubtfulAmounts([amount], [receipt.amount]);
    askAboutThousands(amounts, (factor) => saveAmount(amount * factor));
  }

  return (
    <SingleFieldSheet
      title={t('cod.receipt.editAmount')}
      subtitle={t('cod.receipt.codTotal', { amount: formatMoney(receipt.codTotal) })}
      field={{ label: t('cod.receivedAmount'), inputMode: 'numeric', selectTextOnFocus: true }}
      initialText={formatInteger(receipt.amount)}
      isSaving={isSaving}
      onSubmit={submitAmount}
    />
  );
}

export function ReceiptMenuButton({ receipt }: { receipt: CodReceipt }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const openConfirmation = useConfirm();
  const { executeCommand } = useCommand();
  const values = { courier: receipt.courier, amount: formatMoney(receipt.amount) };

  function confirmDeletion(): void {
    openConfirmation({
      title: t('cod.receipt.deleteTitle', values),
      message: t('cod.receipt.deleteMessage', values),
      confirmLabel: t('cod.receipt.deleteConfirm'),
      onConfirm: () =>
        executeCommand(deleteCodReceipt, receipt.id, {
          undoMessage: t('cod.receipt.deleted', values),
          onSuccess: () => navigation.goBack(),
        }),
    });
  }

  function openMenu(): void {
    openSheet(
      <OptionSheet
        title={t('cod.receipt.title')}
        options={[
          {
            icon: 'pencil-outline',
            title: t('cod.receipt.editAmount'),
            onPress: () => openSheet(<ReceivedAmountSheet receipt={receipt} />),
          },
          {
            icon: 'trash-can-outline',
            tone: 'danger',
            title: t('cod.receipt.delete'),
            onPress: confirmDeletion,
          },
        ]}
      />,
    );
  }

  return <IconButton icon="dots-horizontal" label={t('common.more')} onPress={openMenu} />;
}

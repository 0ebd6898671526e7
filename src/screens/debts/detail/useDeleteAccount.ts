import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import type { Account } from '../../../domain/debts/types';
import type { Command } from '../../../domain/ledger/types';
import { useCommand } from '../../../hooks/useCommand';
import type { AccountWording } from '../accountWording';

/** Returns the function that asks with `message`, deletes the account and leaves its screen. */
export function useDeleteAccount(
  { section }: AccountWording,
  { id, name }: Account,
  deleteAccount: Command<string>,
): (message: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const { executeCommand } = useCommand();
  return (message) =>
    askConfirmation({
      title: t(`${section}.detail.deleteTitle`),
      message,
      confirmLabel: t(`${section}.detail.delete`),
      onConfirm: () =>
        executeCommand(deleteAccount, id, {
          undoMessage: t(`${section}.detail.accountDeleted`),
          undoDetail: name,
          onSuccess: () => navigation.goBack(),
        }),
    });
}

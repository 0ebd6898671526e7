import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { useShowToast } from '../../../components/Toast';
import { getCustomerBalance } from '../../../domain/debts/balance';
import { findCustomer, getEntries } from '../../../domain/debts/lookup';
import { sumWriteOffs } from '../../../domain/debts/writeOffs';
import { previewCommand } from '../../../domain/ledger/previewCommand';
import type { Command, Ledger } from '../../../domain/ledger/types';
import { formatMoney, sumAmounts } from '../../../domain/money';
import { formatBalance } from '../../../formatters/debtFormat';
import { formatMessage } from '../../../formatters/formatMessage';
import { useCommand } from '../../../hooks/useCommand';
import { useAppData } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useToday';
import type { Question } from './entryQuestions';

interface CorrectionOptions {
  /** The customers whose balances change. The toast names the last one. */
  readonly customerIds: readonly string[];
  /** The command is about a write-off itself, so a smaller one is no side effect. */
  readonly isWriteOff?: boolean;
  /** Without it, the owner is asked only when a write-off would shrink. */
  readonly question?: Question;
  readonly undoMessage: string;
  readonly onSuccess?: () => void;
}

interface CorrectionRunner {
  readonly isSaving: boolean;
  readonly runCorrection: <Input>(
    command: Command<Input>,
    input: Input,
    options: CorrectionOptions,
  ) => void;
}

function sumCustomerWriteOffs(ledger: Ledger, customerIds: readonly string[]): number {
  return sumAmounts(customerIds, (id) => sumWriteOffs(getEntries(ledger, id)));
}

function formatCustomerBalance(ledger: Ledger, customerId: string): string {
  const balance = formatBalance(getCustomerBalance(ledger, customerId));
  return `${findCustomer(ledger, customerId)?.name}: ${balance}`;
}

/** Shows the balances and the write-offs that a command would leave, and then runs it. */
export function useCorrection(): CorrectionRunner {
  const { t } = useTranslation();
  const { session } = useAppData();
  const today = useToday();
  const askConfirmation = useConfirm();
  const showToast = useShowToast();
  const { executeCommand, isSaving } = useCommand();

  const runCorrection: CorrectionRunner['runCorrection'] = (command, input, options) => {
    const { customerIds, isWriteOff, question, undoMessage, onSuccess } = options;
    const previousLedger = session.getLedger();
    const { ledger, error } = previewCommand(previousLedger, command, input, today);
    if (error) {
      showToast({ message: formatMessage(error), isError: true });
      return;
    }
    const writeOffCut =
      sumCustomerWriteOffs(previousLedger, customerIds) - sumCustomerWriteOffs(ledger, customerIds);
    const notices =
      writeOffCut > 0 && !isWriteOff
        ? [t('debts.entry.writeOffCut', { amount: formatMoney(writeOffCut) })]
        : [];
    const name = findCustomer(ledger, customerIds.at(-1) ?? '')?.name;
    const onConfirm = (): Promise<void> =>
      executeCommand(command, input, {
        undoMessage,
        undoDetail: [name, ...notices].join('\n'),
        onSuccess,
      });
    if (question === undefined && notices.length === 0) {
      void onConfirm();
      return;
    }
    const balances = customerIds.map((id) => formatCustomerBalance(ledger, id)).join('\n');
    askConfirmation({
      title: t('debts.entry.writeOffCutTitle'),
      confirmLabel: t('debts.entry.editConfirm'),
      variant: 'primary',
      ...question,
      message: [question?.message, ...notices, balances].filter(Boolean).join('\n\n'),
      onConfirm,
    });
  };
  return { isSaving, runCorrection };
}

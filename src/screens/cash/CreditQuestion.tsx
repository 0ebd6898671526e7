import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { updateSettings } from '../../domain/ledger/settings';
import { formatMoney } from '../../domain/money';
import { useCommand } from '../../hooks/useCommand';
import { useSetting } from '../../hooks/useLedger';

interface CreditAnswer {
  readonly label: string;
  readonly hint: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

function useCreditAnswers(): CreditAnswer[] {
  const { t } = useTranslation();
  const { executeCommand } = useCommand();
  const savedAnswer = useSetting('areCreditSalesInCounterTotals');
  return (['included', 'excluded'] as const).map((answer) => {
    const areCreditSalesInCounterTotals = answer === 'included';
    const hint = t(`cash.credit.${answer}Hint`);
    return {
      label: t(`cash.credit.${answer}`),
      hint,
      isSelected: savedAnswer === areCreditSalesInCounterTotals,
      onPress: () =>
        executeCommand(updateSettings, { areCreditSalesInCounterTotals }, { undoMessage: hint }),
    };
  });
}

/** Asks whether the counter totals include credit sales, until the owner has answered. */
export function CreditQuestion({
  uncountedCredit,
}: {
  uncountedCredit: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const answers = useCreditAnswers();
  if (uncountedCredit === 0 || answers.some(({ isSelected }) => isSelected)) return null;
  return (
    <Notice
      icon="notebook-outline"
      message={t('cash.credit.pending', { amount: formatMoney(uncountedCredit) })}
      actions={answers}
    />
  );
}

/** Changes the answer. */
export function CreditAnswerSheet(): ReactElement {
  const { t } = useTranslation();
  const options = useCreditAnswers().map(({ label, hint, ...answer }) => ({
    title: label,
    subtitle: hint,
    ...answer,
  }));
  return (
    <OptionSheet title={t('cash.credit.change')} options={options}>
      <AppText color="textSecondary">{t('cash.credit.question')}</AppText>
    </OptionSheet>
  );
}

import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import type { SaleInput } from '../../../domain/cash/cashCommands';
import { findSaleOverlap, type SaleDraft } from '../../../domain/cash/saleOverlap';
import type { CashEntry } from '../../../domain/cash/types';
import { formatMoney } from '../../../domain/money';
import { formatEntryPeriod } from '../../../formatters/cashFormat';
import { useAppData } from '../../../hooks/useLedger';

type OverlapAnswers = Pick<SaleInput, 'includesParts' | 'totalId'>;

interface Answer {
  readonly title: string;
  readonly subtitle: string;
  readonly onPress: () => void;
}

/** Asks about each recorded sale that could make a draft count twice. Most drafts need no question. */
export function useOverlapQuestions(): (
  draft: SaleDraft,
  onAnswered: (answers: OverlapAnswers) => void,
) => void {
  const { t } = useTranslation();
  const { session } = useAppData();
  const openSheet = useOpenSheet();

  function openQuestion(title: string, message: string, yes: Answer, no: Answer): void {
    openSheet(
      <OptionSheet
        title={title}
        options={[
          { ...yes, icon: 'equal', tone: 'info' },
          { ...no, icon: 'plus', tone: 'success' },
        ]}
      >
        <AppText color="textSecondary">{message}</AppText>
      </OptionSheet>,
    );
  }

  return (draft, onAnswered) => {
    const { parts, partsAmount, totals } = findSaleOverlap(session.getLedger(), draft);
    const amount = formatMoney(draft.amount);

    function askAboutTotals(
      [total, ...widerTotals]: readonly CashEntry[],
      includesParts: boolean,
    ): void {
      if (total === undefined) return onAnswered({ includesParts });
      const values = { amount, total: formatMoney(total.amount), period: formatEntryPeriod(total) };
      openQuestion(
        t('cash.overlap.totalTitle'),
        t('cash.overlap.totalMessage', values),
        {
          title: t('cash.overlap.inTotal'),
          subtitle: t('cash.overlap.inTotalResult'),
          onPress: () => onAnswered({ includesParts, totalId: total.id }),
        },
        {
          title: t('cash.overlap.notInTotal'),
          subtitle: t('cash.overlap.excludesResult'),
          onPress: () => askAboutTotals(widerTotals, includesParts),
        },
      );
    }

    if (parts.length === 0) return askAboutTotals(totals, false);
    const period = formatEntryPeriod(draft);
    const isReplacing = parts.some(({ span }) => span === draft.span);
    openQuestion(
      t('cash.overlap.partsTitle'),
      t('cash.overlap.partsMessage', { amount, period, recorded: formatMoney(partsAmount) }),
      {
        title: t('cash.overlap.includes'),
        subtitle: t(`cash.overlap.${isReplacing ? 'replacesResult' : 'includesResult'}`, {
          amount,
          period,
        }),
        onPress: () => askAboutTotals(totals, true),
      },
      {
        title: t('cash.overlap.excludes'),
        subtitle: t('cash.overlap.excludesResult'),
        onPress: () => askAboutTotals(totals, false),
      },
    );
  };
}

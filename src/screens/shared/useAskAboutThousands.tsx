import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { formatMoney } from '../../domain/money';
import { THOUSAND } from '../../domain/smallAmounts';

/** `onAnswer` gets the factor of each of `amounts`, which is 1 or 1,000. */
type AskAboutThousands = (amounts: readonly number[], onAnswer: (factor: number) => void) => void;

/** Asks whether 250 means 250.000 ₫. Without amounts, it answers 1 and asks nothing. */
export function useAskAboutThousands(): AskAboutThousands {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (amounts, onAnswer) => {
    if (amounts.length === 0) return onAnswer(1);
    const formatAmounts = (factor: number): string =>
      amounts.map((amount) => formatMoney(amount * factor)).join(', ');
    openSheet(
      <OptionSheet
        title={t('debts.form.smallTitle')}
        options={[
          {
            icon: 'notebook-outline',
            tone: 'info',
            title: t('debts.form.saveThousands', { amount: formatAmounts(THOUSAND) }),
            onPress: () => onAnswer(THOUSAND),
          },
          {
            icon: 'check',
            title: t('debts.form.saveSmall', { amount: formatAmounts(1) }),
            onPress: () => onAnswer(1),
          },
        ]}
      >
        <AppText color="textSecondary">
          {t('debts.form.smallMessage', { amount: formatAmounts(1) })}
        </AppText>
      </OptionSheet>,
    );
  };
}

import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { formatMoney } from '../../domain/money';

/** Asks whether 250 means 250.000 ₫, and passes on the amount that the owner picks. */
export function useAskAboutThousands(): (amount: number, onPick: (amount: number) => void) => void {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (amount, onPick) => {
    const amountInThousands = amount * 1_000;
    openSheet(
      <OptionSheet
        title={t('debts.form.smallTitle')}
        options={[
          {
            icon: 'notebook-outline',
            tone: 'info',
            title: t('debts.form.saveThousands', { amount: formatMoney(amountInThousands) }),
            onPress: () => onPick(amountInThousands),
          },
          {
            icon: 'check',
            title: t('debts.form.saveSmall', { amount: formatMoney(amount) }),
            onPress: () => onPick(amount),
          },
        ]}
      >
        <AppText color="textSecondary">
          {t('debts.form.smallMessage', { amount: formatMoney(amount) })}
        </AppText>
      </OptionSheet>,
    );
  };
}

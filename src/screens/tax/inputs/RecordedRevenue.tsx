import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../../components/AppText';
import { DashedLine } from '../../../components/DashedLine';
import { Icon } from '../../../components/Icon';
import { Column, Fill } from '../../../components/layout';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { TotalsLine } from '../../../components/TotalsBox';
import { Touchable } from '../../../components/Touchable';
import { formatMoney } from '../../../domain/money';
import { getPeriodSpan } from '../../../domain/tax/period';
import { listRevenueLines } from '../../../formatters/taxFormat';
import { TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { CreditAnswerSheet } from '../../cash/CreditQuestion';
import type { EstimateProps } from '../estimate/EstimateNotices';

function LinkRow({
  onPress,
  children,
}: {
  onPress: () => void;
  children: ReactElement;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Fill>{children}</Fill>
      <Icon name="chevron-right" color="textSecondary" size={18} />
    </Touchable>
  );
}

/** The lines of the automatic source, each leading to its records. */
export function RecordedRevenue({ taxData, estimate: { period } }: EstimateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const summary = taxData.revenue.recorded[period];
  const span = getPeriodSpan({ year: taxData.year, period });
  const isCreditInCounter = summary.uncountedCredit > 0 && taxData.undecidedCredit === 0;
  return (
    <Column gap={8}>
      <View>
        {listRevenueLines(summary).map(({ source, label, amount }) => (
          <LinkRow
            key={source}
            onPress={() => navigation.navigate('CashRecords', { source, span })}
          >
            <TotalsLine label={label} value={formatMoney(amount)} />
          </LinkRow>
        ))}
        {isCreditInCounter ? (
          <LinkRow onPress={() => openSheet(<CreditAnswerSheet />)}>
            <Caption>
              {t('tax.creditInCounter', { amount: formatMoney(summary.uncountedCredit) })}
            </Caption>
          </LinkRow>
        ) : null}
        <DashedLine />
      </View>
      <TotalsLine
        isStrong
        labelColor="text"
        label={t('tax.revenue')}
        value={formatMoney(summary.total)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: TOUCH_TARGET_SIZE },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, SectionTitle } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Fill, Row } from '../../../components/layout';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ShareRow } from '../../../components/ShareRow';
import { Touchable } from '../../../components/Touchable';
import { getDebtOverview } from '../../../domain/debts/overview';
import { AGE_BANDS, calculateDebtAges } from '../../../domain/debts/reports/debtAge';
import { createDebtBook } from '../../../formatters/createDebtBook';
import { useLedger } from '../../../hooks/useLedger';
import { useSharing } from '../../../hooks/useSharing';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/routes';
import { DebtFlowCard } from './DebtFlowCard';

const BAND_COLORS = { under30: 'primary', from30To90: 'coin', over90: 'danger' } as const;

export function DebtReportScreen({ navigation }: ScreenProps<'DebtReport'>): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const { shareSpreadsheet, isSharing } = useSharing();
  const { totalOutstanding } = getDebtOverview(ledger);
  const ages = calculateDebtAges(ledger, today);

  return (
    <FormLayout header={<BackHeader title={t('collection.report.title')} />}>
      {totalOutstanding > 0 ? (
        <Card gap={14}>
          <SectionTitle>{t('collection.report.ageTitle')}</SectionTitle>
          {AGE_BANDS.map((band) => (
            <Touchable key={band} onPress={() => navigation.navigate('DebtAge', { band })}>
              <Row gap={4}>
                <Fill>
                  <ShareRow
                    title={t(`collection.report.bands.${band}`)}
                    caption={t('common.customerCount', {
                      customerCount: ages[band].debtors.length,
                    })}
                    amount={ages[band].amount}
                    total={totalOutstanding}
                    color={BAND_COLORS[band]}
                  />
                </Fill>
                <Icon name="chevron-right" color="textSecondary" />
              </Row>
            </Touchable>
          ))}
          <Caption>{t('collection.report.ageNote')}</Caption>
        </Card>
      ) : null}
      <DebtFlowCard ledger={ledger} today={today} />
      <Button
        variant="secondary"
        icon="file-excel-outline"
        label={t('collection.report.export')}
        isLoading={isSharing}
        onPress={() => shareSpreadsheet(`so-no-${today}.xlsx`, () => createDebtBook(ledger, today))}
      />
    </FormLayout>
  );
}

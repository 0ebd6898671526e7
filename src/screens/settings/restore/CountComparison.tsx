import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText } from '../../../components/AmountText';
import { Caption } from '../../../components/AppText';
import { Row } from '../../../components/layout';
import { TotalsBox } from '../../../components/TotalsBox';
import { countRecordsByKind } from '../../../domain/ledger/statistics';
import type { Ledger } from '../../../domain/ledger/types';
import { formatInteger } from '../../../domain/money';

const COUNT_NAMES = ['customerCount', 'entryCount', 'orderCount', 'taxEstimateCount'] as const;

export function CountComparison({
  current,
  backup,
}: {
  current: Ledger;
  backup: Ledger;
}): ReactElement {
  const { t } = useTranslation();
  const currentCounts = countRecordsByKind(current);
  const backupCounts = countRecordsByKind(backup);
  return (
    <TotalsBox>
      <Row aria-hidden gap={4} style={styles.heading}>
        <Caption isCompact align="right" style={styles.count}>
          {t('settings.restore.current')}
        </Caption>
        <Caption isCompact align="right" style={styles.count}>
          {t('settings.restore.backup')}
        </Caption>
      </Row>
      {COUNT_NAMES.map((name) => {
        const label = t(`settings.restore.counts.${name}`);
        const currentCount = formatInteger(currentCounts[name]);
        const backupCount = formatInteger(backupCounts[name]);
        return (
          <Row
            key={name}
            gap={4}
            accessible
            role="group"
            aria-label={t('settings.restore.comparison', { label, currentCount, backupCount })}
          >
            <Caption isCompact style={styles.label}>
              {label}
            </Caption>
            <AmountText variant="label" style={styles.count}>
              {currentCount}
            </AmountText>
            <AmountText variant="label" weight="bold" style={styles.count}>
              {backupCount}
            </AmountText>
          </Row>
        );
      })}
    </TotalsBox>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'flex-end' },
  label: { flex: 1 },
  count: { width: '31%' },
});

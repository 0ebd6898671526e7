import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText } from '../../../components/AmountText';
import { Caption } from '../../../components/AppText';
import { Row } from '../../../components/layout';
import { TotalsBox } from '../../../components/TotalsBox';
import { COLLECTION_NAMES } from '../../../domain/ledger/collections';
import { countRecords } from '../../../domain/ledger/records';
import type { Ledger } from '../../../domain/ledger/types';
import { formatInteger } from '../../../domain/money';

export function CountComparison({
  current,
  backup,
}: {
  current: Ledger;
  backup: Ledger;
}): ReactElement {
  const { t } = useTranslation();
  const usedNames = COLLECTION_NAMES.filter((name) => current[name].size + backup[name].size > 0);
  return (
    <TotalsBox>
      <Row aria-hidden gap={4} style={styles.heading}>
        <Caption isCompact align="right">
          {t('settings.restore.current')}
        </Caption>
        <Caption isCompact align="right" style={styles.backupCount}>
          {t('settings.restore.backup')}
        </Caption>
      </Row>
      {usedNames.map((name) => {
        const label = t(`collections.${name}.label`);
        const currentCount = formatInteger(countRecords(current[name]));
        const backupCount = formatInteger(countRecords(backup[name]));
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
            <AmountText variant="label">{currentCount}</AmountText>
            <AmountText variant="label" weight="bold" style={styles.backupCount}>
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
  backupCount: { width: '34%' },
});

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption, SectionTitle } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DashedLine } from '../../../components/DashedLine';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ScreenList } from '../../../components/screen/ScreenList';
import { TotalsBox, TotalsLine } from '../../../components/TotalsBox';
import { formatDate } from '../../../domain/calendar';
import { importOrders } from '../../../domain/marketplace/importOrders';
import { formatInteger, formatMoney } from '../../../domain/money';
import { formatMessage } from '../../../formatters/formatMessage';
import { useCommand } from '../../../hooks/useCommand';
import type { Commit } from '../../../state/LedgerSession';
import type { ImportPreview } from './useOrderFile';

const COUNT_NAMES = ['newCount', 'updatedCount', 'unchangedCount'] as const;

function ImportTotals({ orderExport, summary }: ImportPreview): ReactElement {
  const { t } = useTranslation();
  const { dayRange } = summary;
  return (
    <TotalsBox>
      <TotalsLine
        label={t('orders.form.channel')}
        value={t(`orders.channels.${orderExport.channel}`)}
      />
      {dayRange ? (
        <>
          <TotalsLine label={t('orderImport.firstDay')} value={formatDate(dayRange.first)} />
          <TotalsLine label={t('orderImport.lastDay')} value={formatDate(dayRange.last)} />
        </>
      ) : null}
      <DashedLine />
      {COUNT_NAMES.map((countName) => (
        <TotalsLine
          key={countName}
          label={t(`orderImport.${countName}`)}
          value={formatInteger(summary[countName])}
        />
      ))}
      <DashedLine />
      <TotalsLine
        isStrong
        label={t('orderImport.completedRevenue')}
        value={formatMoney(summary.completedRevenue)}
      />
    </TotalsBox>
  );
}

/** Shows what a file will change, saves it on confirmation, and then offers to undo it. */
export function ImportPreviewScreen({
  preview,
  onPickFile,
}: {
  preview: ImportPreview;
  onPickFile: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { execute, undo, isSaving } = useCommand();
  const [commit, setCommit] = useState<Commit | null>(null);
  const { orderExport, summary } = preview;
  const { skippedRows } = orderExport;
  const changedCount = summary.newCount + summary.updatedCount;

  const footer = commit ? (
    <>
      <Button label={t('orderImport.viewOrders')} onPress={() => navigation.goBack()} />
      <Button
        variant="link"
        label={t('common.undo')}
        isLoading={isSaving}
        onPress={() => undo(commit, () => setCommit(null))}
      />
    </>
  ) : (
    <>
      {changedCount > 0 ? (
        <Button
          label={t('orderImport.confirm', { orderCount: formatInteger(changedCount) })}
          isLoading={isSaving}
          onPress={() => execute(importOrders, orderExport, { onSuccess: setCommit })}
        />
      ) : null}
      <Button
        variant="link"
        label={t('orderImport.pickAnother')}
        isDisabled={isSaving}
        onPress={onPickFile}
      />
    </>
  );
  const listHeader = (
    <Column>
      {commit ? (
        <EmptyState icon="check" tone="success" title={t('orderImport.doneTitle')} />
      ) : null}
      {changedCount === 0 ? <Notice message={t('orderImport.nothingNew')} /> : null}
      <ImportTotals {...preview} />
      {skippedRows.length > 0 ? (
        <SectionTitle color="warning">
          {t('orderImport.skipped', { rowCount: formatInteger(skippedRows.length) })}
        </SectionTitle>
      ) : null}
    </Column>
  );

  return (
    <FormLayout
      header={<BackHeader title={t('orderImport.title')} />}
      footer={footer}
      renderList={() => (
        <ScreenList
          data={skippedRows}
          keyExtractor={({ rowNumber }) => String(rowNumber)}
          ListHeaderComponent={listHeader}
          renderItem={({ item: { rowNumber, reason } }) => (
            <Column gap={0} style={{ marginTop: 10 }}>
              <AppText variant="label">{t('orderImport.skippedRow', { rowNumber })}</AppText>
              <Caption>{formatMessage(reason)}</Caption>
            </Column>
          )}
        />
      )}
    />
  );
}

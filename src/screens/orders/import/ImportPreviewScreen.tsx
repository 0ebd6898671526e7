import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import {
  commitImport,
  summarizeChoices,
  type ImportPlan,
} from '../../../domain/marketplace/importing/importPlan';
import {
  countExportRecords,
  type ImportSummary,
} from '../../../domain/marketplace/importing/importSummary';
import { formatInteger } from '../../../domain/money';
import { useCommand } from '../../../hooks/useCommand';
import type { Commit } from '../../../state/LedgerSession';
import { FilesCard } from './FileRows';
import { OrderTotals, PayoutTotals } from './ImportTotals';
import type { ImportPreview } from './previewImport';
import { PreviewList } from './PreviewList';

/** Returns null when there is nothing to save. */
function getConfirmLabel(
  { conflicts, changes }: ImportPlan,
  summary: ImportSummary,
  t: TFunction,
): string | null {
  const orderCount = summary.orders.newCount + summary.orders.updatedCount;
  const payoutCount = summary.payouts.newCount;
  const values = { orderCount: formatInteger(orderCount), payoutCount: formatInteger(payoutCount) };
  if (orderCount > 0)
    return t(payoutCount > 0 ? 'orderImport.confirmBoth' : 'orderImport.confirm', values);
  if (payoutCount > 0) return t('orderImport.confirmPayouts', values);
  // The owner keeps her values, and only the platform's version is stored.
  return conflicts.length > 0 && changes.length > 0 ? t('orderImport.confirmChoices') : null;
}

/** Says why files without a conflict give nothing to save. */
function NothingToSaveNotice({ exports }: Pick<ImportPlan, 'exports'>): ReactElement {
  const { t } = useTranslation();
  const hasRecords = exports.some((content) => countExportRecords(content) > 0);
  if (exports.every(({ skippedRows }) => skippedRows.length === 0)) {
    return <Notice message={t(hasRecords ? 'orderImport.nothingNew' : 'orderImport.noRows')} />;
  }
  return (
    <Notice
      tone="warning"
      message={t(hasRecords ? 'orderImport.nothingNewInReadRows' : 'orderImport.allSkipped')}
    />
  );
}

interface ImportPreviewProps {
  readonly preview: ImportPreview;
  readonly onPickFiles: () => void;
}

/** Shows what the files will change, saves it on confirmation, and then offers to undo it. */
export function ImportPreviewScreen({
  preview: { files, plan },
  onPickFiles,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { executeCommand, undoCommit, isSaving } = useCommand();
  const [commit, setCommit] = useState<Commit | null>(null);
  const [acceptedOrderIds, setAcceptedOrderIds] = useState<ReadonlySet<string>>(new Set());
  const summary = summarizeChoices(plan, acceptedOrderIds);
  const confirmLabel = getConfirmLabel(plan, summary, t);
  const conflicts = commit ? [] : plan.conflicts;

  const footer = commit ? (
    <>
      <Button label={t('orderImport.viewOrders')} onPress={() => navigation.goBack()} />
      <Button
        variant="link"
        label={t('common.undo')}
        isLoading={isSaving}
        onPress={() => undoCommit(commit, () => setCommit(null))}
      />
    </>
  ) : (
    <>
      {confirmLabel === null ? null : (
        <Button
          label={confirmLabel}
          isLoading={isSaving}
          onPress={() =>
            executeCommand(commitImport, { plan, acceptedOrderIds }, { onSuccess: setCommit })
          }
        />
      )}
      <Button
        variant={confirmLabel === null ? 'tinted' : 'link'}
        label={t('orderImport.pickAnother')}
        isDisabled={isSaving}
        onPress={onPickFiles}
      />
    </>
  );
  const listHeader = (
    <Column>
      {commit ? (
        <EmptyState icon="check" tone="success" title={t('orderImport.doneTitle')} />
      ) : null}
      {confirmLabel === null && plan.conflicts.length === 0 ? (
        <NothingToSaveNotice exports={plan.exports} />
      ) : null}
      {conflicts.length > 0 ? (
        <Notice
          tone="warning"
          message={t('orderImport.conflicts.notice', {
            orderCount: formatInteger(conflicts.length),
          })}
        />
      ) : null}
      <FilesCard files={files} />
      <OrderTotals orders={summary.orders} />
      <PayoutTotals payouts={summary.payouts} />
    </Column>
  );

  return (
    <FormLayout
      header={<BackHeader title={t('orderImport.title')} />}
      footer={footer}
      renderList={() => (
        <PreviewList
          // The result starts at the top, wherever the preview was scrolled to.
          key={commit ? 'result' : 'preview'}
          header={listHeader}
          files={files}
          conflicts={conflicts}
          acceptedOrderIds={acceptedOrderIds}
          onChangeAccepted={setAcceptedOrderIds}
        />
      )}
    />
  );
}

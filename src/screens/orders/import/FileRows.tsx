import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { DashedLine } from '../../../components/DashedLine';
import { Column, SplitRow } from '../../../components/layout';
import { formatDate } from '../../../domain/calendar';
import {
  countExportRecords,
  findDayRange,
} from '../../../domain/marketplace/importing/importSummary';
import type { SkippedRow } from '../../../domain/marketplace/types';
import { formatInteger } from '../../../domain/money';
import { formatMessage } from '../../../formatters/formatMessage';
import { ChannelBadge } from '../badges';
import type { ReadFile } from './previewImport';

const MAX_EXPANDED_FILE_COUNT = 2;

function FileRow({ name, content }: ReadFile): ReactElement {
  const { t } = useTranslation();
  const range = findDayRange(content);
  const recordCount = formatInteger(countExportRecords(content));
  const dates = range ? [...new Set([range.first, range.last])].map(formatDate).join(' – ') : '';
  return (
    <Column gap={2}>
      <SplitRow isCompact trailing={<ChannelBadge channel={content.channel} />}>
        <AppText weight="semiBold">
          {t('orders' in content ? 'orderImport.fileOrders' : 'orderImport.filePayouts', {
            recordCount,
          })}
        </AppText>
      </SplitRow>
      {range ? <Caption color="text">{dates}</Caption> : null}
      <Caption numberOfLines={1} ellipsizeMode="middle">
        {name}
      </Caption>
    </Column>
  );
}

/** Says what each file holds. A long list starts collapsed, so that the totals stay in view. */
export function FilesCard({ files }: { files: readonly ReadFile[] }): ReactElement {
  const { t } = useTranslation();
  const rows = files.map((file, index) => (
    <Fragment key={index}>
      {index > 0 ? <DashedLine /> : null}
      <FileRow {...file} />
    </Fragment>
  ));
  if (files.length <= MAX_EXPANDED_FILE_COUNT) return <Card gap={12}>{rows}</Card>;
  return (
    <CollapsibleCard title={t('orderImport.files', { fileCount: files.length })}>
      {rows}
    </CollapsibleCard>
  );
}

/** `fileName` is null when only one file was picked. */
export function SkippedRowLine({
  row,
  fileName,
}: {
  row: SkippedRow;
  fileName: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { sheetNumber, rowNumber, reason } = row;
  const position = t(sheetNumber === 1 ? 'orderImport.skippedRow' : 'orderImport.skippedSheetRow', {
    sheetNumber,
    rowNumber,
  });
  return (
    <Column gap={0}>
      <AppText variant="label" numberOfLines={2}>
        {fileName === null ? position : `${position} · ${fileName}`}
      </AppText>
      <Caption>{formatMessage(reason)}</Caption>
    </Column>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, SectionTitle } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout';
import { ScreenList } from '../../../components/screen/ScreenList';
import type { OrderConflict } from '../../../domain/marketplace/importing/findConflict';
import type { SkippedRow } from '../../../domain/marketplace/types';
import { formatInteger } from '../../../domain/money';
import { ConflictCard } from './ConflictCard';
import { SkippedRowLine } from './FileRows';
import type { ReadFile } from './previewImport';

type ListItem =
  | { readonly type: 'conflictsTitle' | 'skippedTitle'; readonly count: number }
  | { readonly type: 'conflict'; readonly conflict: OrderConflict }
  | { readonly type: 'skipped'; readonly row: SkippedRow; readonly fileName: string | null };

interface PreviewListProps {
  readonly header: ReactElement;
  readonly files: readonly ReadFile[];
  readonly conflicts: readonly OrderConflict[];
  readonly acceptedOrderIds: ReadonlySet<string>;
  readonly onChangeAccepted: (orderIds: ReadonlySet<string>) => void;
}

function listItems(files: readonly ReadFile[], conflicts: readonly OrderConflict[]): ListItem[] {
  const skippedItems = files.flatMap(({ name, content }) =>
    content.skippedRows.map((row): ListItem => ({
      type: 'skipped',
      row,
      fileName: files.length > 1 ? name : null,
    })),
  );
  const items: ListItem[] = [
    { type: 'conflictsTitle', count: conflicts.length },
    ...conflicts.map((conflict): ListItem => ({ type: 'conflict', conflict })),
    { type: 'skippedTitle', count: skippedItems.length },
    ...skippedItems,
  ];
  return items.filter((item) => !('count' in item) || item.count > 0);
}

/** Lists, under `header`, the orders that differ from the platform's and the rows that were skipped. */
export function PreviewList({
  header,
  files,
  conflicts,
  acceptedOrderIds,
  onChangeAccepted,
}: PreviewListProps): ReactElement {
  const { t } = useTranslation();
  const unlockedIds = conflicts.filter(({ isLocked }) => !isLocked).map(({ order }) => order.id);
  const isAllAccepted = acceptedOrderIds.size === unlockedIds.length;

  function chooseVersion(orderId: string, isAccepted: boolean): void {
    const otherIds = [...acceptedOrderIds].filter((id) => id !== orderId);
    onChangeAccepted(new Set(isAccepted ? [...otherIds, orderId] : otherIds));
  }

  function renderItem(item: ListItem): ReactElement {
    switch (item.type) {
      case 'conflictsTitle':
        return (
          <Column gap={4}>
            <SectionTitle color="warning">
              {t('orderImport.conflicts.title', { orderCount: formatInteger(item.count) })}
            </SectionTitle>
            <Caption>{t('orderImport.conflicts.explanation')}</Caption>
            {unlockedIds.length > 1 ? (
              <Button
                variant="tinted"
                label={t(
                  isAllAccepted
                    ? 'orderImport.conflicts.keepAll'
                    : 'orderImport.conflicts.acceptAll',
                )}
                onPress={() => onChangeAccepted(new Set(isAllAccepted ? [] : unlockedIds))}
              />
            ) : null}
          </Column>
        );
      case 'conflict': {
        const { id } = item.conflict.order;
        return (
          <ConflictCard
            conflict={item.conflict}
            isAccepted={acceptedOrderIds.has(id)}
            onChoose={(isAccepted) => chooseVersion(id, isAccepted)}
          />
        );
      }
      case 'skippedTitle':
        return (
          <SectionTitle color="warning">
            {t('orderImport.skipped', { rowCount: formatInteger(item.count) })}
          </SectionTitle>
        );
      case 'skipped':
        return <SkippedRowLine row={item.row} fileName={item.fileName} />;
    }
  }

  return (
    <ScreenList
      data={listItems(files, conflicts)}
      keyExtractor={(_item, index) => String(index)}
      ListHeaderComponent={header}
      renderItem={({ item }) => <Column style={{ marginTop: 12 }}>{renderItem(item)}</Column>}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { ListHeading } from '../../../components/ListHeading';
import { getIndexKey, ScreenList } from '../../../components/screen/ScreenList';
import { getDay } from '../../../domain/calendar';
import { calculateHistory, type HistoryLine } from '../../../domain/debts/history';
import type { AccountEntry } from '../../../domain/debts/types';
import { formatDayHeading } from '../../../formatters/dateFormat';
import { useToday } from '../../../hooks/useToday';

interface HistoryListProps<Entry extends AccountEntry> {
  /** Oldest first. */
  readonly entries: readonly Entry[];
  readonly header: ReactElement;
  readonly emptyMessage: string;
  readonly renderLine: (line: HistoryLine<Entry>) => ReactElement;
}

/** An account's entries by day, newest first, with their running balances. */
export function HistoryList<Entry extends AccountEntry>({
  entries,
  header,
  emptyMessage,
  renderLine,
}: HistoryListProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const history = calculateHistory(entries).reverse();
  return (
    <ScreenList
      data={history}
      keyExtractor={getIndexKey}
      ListHeaderComponent={header}
      ListEmptyComponent={
        entries.length === 0 ? (
          <EmptyState title={t('debts.detail.emptyTitle')} message={emptyMessage} />
        ) : null
      }
      renderItem={({ item, index }) => {
        // Days are compared per visible row, so a long history needs no grouping up front.
        const day = getDay(item.entry.occurredAt);
        const newerEntry = history[index - 1]?.entry;
        const isFirstOfDay = newerEntry === undefined || getDay(newerEntry.occurredAt) !== day;
        return (
          <>
            {isFirstOfDay ? <ListHeading title={formatDayHeading(day, today)} /> : null}
            {renderLine(item)}
          </>
        );
      }}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ScreenList } from '../../../components/screen/ScreenList';
import { useShowToast } from '../../../components/Toast';
import { TotalsLine } from '../../../components/TotalsBox';
import {
  countDebtors,
  matchDebtors,
  type MatchedRow,
} from '../../../domain/debts/paper/matchDebtors';
import { appendBlankRow } from '../../../domain/debts/paper/paperList';
import {
  findPaperRowErrors,
  getPaperAmount,
  isBlankRow,
  PAPER_FIELDS,
} from '../../../domain/debts/paper/paperRows';
import { isReadAsThousands } from '../../../domain/debts/paper/thousands';
import { MAX_PAPER_ROW_COUNT } from '../../../domain/limits';
import { formatInteger, formatMoney, sumAmounts } from '../../../domain/money';
import { useAppData } from '../../../hooks/useLedger';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { PaperListHeader } from './PaperListHeader';
import { PaperRowCard, type FocusRequest } from './PaperRowCard';
import { usePaperList } from './usePaperList';
import { useSavePaperRows } from './useSavePaperRows';

/** The list keeps this many rows mounted. A row further down cannot be focused from here. */
const MOUNTED_ROW_COUNT = 8;

export function PaperImportScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  // Not subscribed: after the save, each row would match the customer that it has just created.
  const [ledger] = useState(useAppData().session.getLedger);
  const { list, setList, changeRow, removeRowWithUndo, discardDraft } = usePaperList();
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [visibleKeys, setVisibleKeys] = useState<ReadonlySet<number> | null>(null);
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(null);
  const clearFocusRequest = (): void => setFocusRequest(null);

  const nextKey = list.nextKey;
  function focusNextRow(rowNumber: number, nextRowKey: number | undefined): void {
    if (rowNumber >= MAX_PAPER_ROW_COUNT) {
      const limit = formatInteger(MAX_PAPER_ROW_COUNT);
      showToast({ message: t('debts.paper.tooManyRows', { limit }), isError: true });
      return;
    }
    if (nextRowKey === undefined) setList(appendBlankRow);
    setFocusRequest({ key: nextRowKey ?? nextKey, field: 'name' });
  }

  function showInvalidRows(invalidMatches: MatchedRow[]): void {
    const { row: firstRow } = invalidMatches[0] as MatchedRow;
    const errors = findPaperRowErrors(firstRow);
    const field = PAPER_FIELDS.find((name) => name in errors);
    setAreErrorsShown(true);
    // Without a field to focus, only the filter brings the row into view.
    if (list.rows.length > MOUNTED_ROW_COUNT || field === undefined) {
      setVisibleKeys(new Set(invalidMatches.map(({ row }) => row.key)));
    }
    if (field !== undefined) setFocusRequest({ key: firstRow.key, field });
  }

  const matches = matchDebtors(ledger, list.rows);
  const filledMatches = matches.filter(({ row }) => !isBlankRow(row));
  const visibleMatches = matches.filter(({ row }) => visibleKeys?.has(row.key) ?? true);
  const isListInThousands = list.rows.some(isReadAsThousands);
  const { saveRows, isSaving } = useSavePaperRows({
    filledMatches,
    day: list.day,
    onInvalid: showInvalidRows,
    onSaved: discardDraft,
  });

  const footer = (
    <>
      <TotalsLine
        isStrong
        label={t('common.customerCount', { customerCount: countDebtors(filledMatches) })}
        value={formatMoney(sumAmounts(list.rows, getPaperAmount))}
      />
      <Button label={t('debts.paper.saveAll')} isLoading={isSaving} onPress={saveRows} />
    </>
  );

  return (
    <FormLayout
      header={<BackHeader title={t('debts.paper.title')} />}
      footer={footer}
      renderList={(renderScrollView) => (
        <ScreenList
          renderScrollComponent={renderScrollView}
          initialNumToRender={MOUNTED_ROW_COUNT}
          removeClippedSubviews={false}
          keyboardDismissMode="none"
          contentContainerStyle={styles.list}
          data={visibleMatches}
          keyExtractor={({ row }) => String(row.key)}
          ListHeaderComponent={
            <PaperListHeader
              day={list.day}
              filledMatches={filledMatches}
              onChangeList={setList}
              onShowAll={visibleKeys ? () => setVisibleKeys(null) : null}
            />
          }
          ListFooterComponent={
            visibleKeys ? null : (
              <Button
                variant="tinted"
                icon="plus"
                label={t('debts.paper.addRow')}
                onPress={() => focusNextRow(list.rows.length, undefined)}
              />
            )
          }
          renderItem={({ item, index }) => (
            <PaperRowCard
              row={item.row}
              rowNumber={item.rowNumber}
              match={item.candidates.length > 0 ? item : null}
              isListInThousands={isListInThousands}
              areErrorsShown={areErrorsShown}
              focusRequest={focusRequest?.key === item.row.key ? focusRequest : null}
              onFocusHandled={clearFocusRequest}
              onChange={changeRow}
              onRemove={removeRowWithUndo}
              nextRowKey={
                visibleMatches[index + 1]?.row.key ?? (visibleKeys ? item.row.key : undefined)
              }
              onSubmitRow={focusNextRow}
            />
          )}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ScreenList } from '../../../components/screen/ScreenList';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useShowToast } from '../../../components/Toast';
import { TotalsLine } from '../../../components/TotalsBox';
import {
  findPaperRowErrors,
  getPaperAmount,
  hasSmallAmount,
  isBlankRow,
  PAPER_FIELDS,
} from '../../../domain/debts/paper/paperRows';
import { MAX_PAPER_ROW_COUNT } from '../../../domain/limits';
import { formatInteger, formatMoney, sumAmounts } from '../../../domain/money';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { PaperRowCard, type FocusRequest } from './PaperRowCard';
import { PasteDebtsSheet } from './PasteDebtsSheet';
import { usePaperRows, type KeyedPaperRow } from './usePaperRows';
import { useSavePaperRows } from './useSavePaperRows';

/** The list keeps this many rows mounted. A row further down cannot be focused from here. */
const MOUNTED_ROW_COUNT = 8;

export function PaperImportScreen(): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { rows, changeField, removeRow, addBlankRow, addPastedRows, convertSmallAmounts } =
    usePaperRows();
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [visibleKeys, setVisibleKeys] = useState<ReadonlySet<number> | null>(null);
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(null);
  const clearFocusRequest = (): void => setFocusRequest(null);

  const focusNextRow = (rowNumber: number, nextRowKey: number | undefined): void => {
    if (rowNumber >= MAX_PAPER_ROW_COUNT) {
      showToast({
        message: t('debts.paper.tooManyRows', { limit: formatInteger(MAX_PAPER_ROW_COUNT) }),
        isError: true,
      });
    } else {
      setFocusRequest({ key: nextRowKey ?? addBlankRow(), field: 'name' });
    }
  };

  function showInvalidRows(invalidRows: KeyedPaperRow[]): void {
    const firstRow = invalidRows[0] as KeyedPaperRow;
    const errors = findPaperRowErrors(firstRow);
    setAreErrorsShown(true);
    if (rows.length > MOUNTED_ROW_COUNT) setVisibleKeys(new Set(invalidRows.map(({ key }) => key)));
    setFocusRequest({
      key: firstRow.key,
      field: PAPER_FIELDS.find((field) => field in errors) ?? 'name',
    });
  }

  const filledRows = rows.filter((row) => !isBlankRow(row));
  const { saveRows, isSaving } = useSavePaperRows(filledRows, showInvalidRows);
  const smallAmountCount = filledRows.filter(hasSmallAmount).length;
  const visibleRows = rows
    .map((row, index) => ({ row, rowNumber: index + 1 }))
    .filter(({ row }) => visibleKeys?.has(row.key) ?? true);

  const listHeader = (
    <Column>
      {visibleKeys ? (
        <Notice
          tone="danger"
          message={t('debts.paper.onlyInvalid')}
          actions={[{ label: t('debts.paper.showAll'), onPress: () => setVisibleKeys(null) }]}
        />
      ) : (
        <Button
          variant="tinted"
          icon="clipboard-text-outline"
          label={t('debts.paper.paste')}
          onPress={() =>
            openSheet(<PasteDebtsSheet filledRowCount={filledRows.length} onRead={addPastedRows} />)
          }
        />
      )}
      {smallAmountCount > 0 ? (
        <Notice
          tone="warning"
          message={t('debts.paper.smallAmounts', { rowCount: smallAmountCount })}
          actions={[{ label: t('debts.paper.readAsThousands'), onPress: convertSmallAmounts }]}
        />
      ) : null}
    </Column>
  );
  const footer = (
    <>
      <TotalsLine
        isStrong
        label={t('common.customerCount', { customerCount: filledRows.length })}
        value={formatMoney(sumAmounts(filledRows, getPaperAmount))}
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
          data={visibleRows}
          keyExtractor={({ row }) => String(row.key)}
          ListHeaderComponent={listHeader}
          ListFooterComponent={
            visibleKeys ? null : (
              <Button
                variant="tinted"
                icon="plus"
                label={t('debts.paper.addRow')}
                onPress={() => focusNextRow(rows.length, undefined)}
              />
            )
          }
          renderItem={({ item, index }) => (
            <PaperRowCard
              {...item}
              areErrorsShown={areErrorsShown}
              focusRequest={focusRequest?.key === item.row.key ? focusRequest : null}
              onFocusHandled={clearFocusRequest}
              onChange={changeField}
              onRemove={removeRow}
              nextRowKey={
                visibleRows[index + 1]?.row.key ?? (visibleKeys ? item.row.key : undefined)
              }
              onFinish={focusNextRow}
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

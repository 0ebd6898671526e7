import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DashedLine } from '../../../components/DashedLine';
import { Column, WrapRow } from '../../../components/layout';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { ToggleRow } from '../../../components/ToggleRow';
import { TotalsBox, TotalsLine } from '../../../components/TotalsBox';
import { formatDate, getDay } from '../../../domain/calendar';
import { getEntries } from '../../../domain/debts/lookup';
import {
  createStatement,
  removeNotes,
  STATEMENT_RANGES,
  type StatementRange,
} from '../../../domain/debts/reports/statement';
import { formatMoney } from '../../../domain/money';
import { formatStatement } from '../../../formatters/formatStatement';
import { useCopyText } from '../../../hooks/useCopyText';
import { useLedgerValue, useSetting } from '../../../hooks/useLedger';
import { useSharing } from '../../../hooks/useSharing';
import { useToday } from '../../../hooks/useToday';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { HistoryLineContent } from './HistoryLineContent';
import { StatementImageSheet } from './StatementImageSheet';

/** Android cannot pass much more than this to another app, so a longer statement goes as a file. */
const MAX_SHARED_TEXT_LENGTH = 50_000;

export function StatementSheet({
  customerId,
  customerName,
}: {
  customerId: string;
  customerName: string;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const shopName = useSetting('shopName');
  const entries = useLedgerValue((ledger) => getEntries(ledger, customerId));
  const openSheet = useOpenSheet();
  const copyText = useCopyText();
  const { shareText, shareFile, isSharing } = useSharing();
  const [range, setRange] = useState<StatementRange>('sinceSettled');
  const [areNotesIncluded, setAreNotesIncluded] = useState(true);
  const fullStatement = createStatement(entries, range, today);
  const statement = areNotesIncluded ? fullStatement : removeNotes(fullStatement);
  const createText = (): string => formatStatement(statement, { shopName, customerName, today });

  function shareStatement(): void {
    const text = createText();
    if (text.length <= MAX_SHARED_TEXT_LENGTH) shareText(text);
    else
      shareFile({
        fileName: `sao-ke-${today}.txt`,
        mimeType: 'text/plain',
        writeContent: (file) => file.appendContent(text),
      });
  }

  const list = (
    <ScreenList
      contentContainerStyle={styles.list}
      data={statement.lines}
      keyExtractor={({ entry }) => entry.id}
      ListHeaderComponent={
        <Column>
          <SegmentedControl
            label={t('collection.statement.range')}
            values={STATEMENT_RANGES}
            selectedValue={range}
            onSelect={setRange}
            getLabel={(value) => t(`collection.statement.ranges.${value}`)}
          />
          <TotalsBox>
            <TotalsLine
              label={t('collection.statement.opening')}
              value={formatMoney(statement.openingBalance)}
            />
            <TotalsLine
              isStrong
              label={t('collection.statement.closing')}
              value={formatMoney(statement.closingBalance)}
            />
          </TotalsBox>
          {fullStatement.lines.some(({ entry }) => entry.note !== '') ? (
            <ToggleRow
              label={t('collection.statement.includeNotes')}
              isOn={areNotesIncluded}
              onChange={setAreNotesIncluded}
            />
          ) : null}
        </Column>
      }
      ListEmptyComponent={<Caption align="center">{t('collection.statement.empty')}</Caption>}
      renderItem={({ item }) => (
        <Column>
          <HistoryLineContent {...item} caption={formatDate(getDay(item.entry.occurredAt))} />
          <DashedLine color="border" />
        </Column>
      )}
    />
  );
  const footer = (
    <>
      <WrapRow>
        <Button
          isExpanded
          variant="tinted"
          icon="content-copy"
          label={t('collection.statement.copy')}
          onPress={() => copyText(createText(), t('collection.statement.copied'))}
        />
        <Button
          isExpanded
          variant="tinted"
          icon="image-outline"
          label={t('collection.statement.asImage')}
          onPress={() =>
            openSheet(<StatementImageSheet statement={statement} customerName={customerName} />)
          }
        />
      </WrapRow>
      <Button
        icon="share-variant"
        label={t('collection.statement.share')}
        isLoading={isSharing}
        onPress={shareStatement}
      />
    </>
  );
  return (
    <Sheet
      title={t('collection.statement.title')}
      subtitle={customerName}
      list={list}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: 12, paddingHorizontal: SCREEN_MARGIN } });

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../../components/AppText';
import { IconCircle } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ScreenList } from '../../../components/screen/ScreenList';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet, useOpenSheet } from '../../../components/sheets/SheetProvider';
import type { StatementMatch } from '../../../domain/couriers/matchStatement';
import {
  listStatementProblems,
  type StatementProblem,
} from '../../../domain/couriers/statementProblems';
import { formatMessage } from '../../../formatters/formatMessage';
import { useLedger } from '../../../hooks/useLedger';
import { formatOrderName } from '../../orders/status/formatStatusChange';

interface ProblemSheetProps {
  readonly problems: readonly StatementProblem[];
  readonly onOpenOrder: (orderId: string) => void;
}

function ProblemSheet({ problems, onOpenOrder }: ProblemSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();

  function openOrder(orderId: string): void {
    closeSheet();
    onOpenOrder(orderId);
  }

  const list = (
    <ScreenList
      data={problems}
      keyExtractor={(_problem, index) => String(index)}
      renderItem={({ item: { row, order, reason } }) => (
        <ListRow
          role={order ? 'button' : undefined}
          leading={<IconCircle icon={order ? 'alert-outline' : 'help'} tone="warning" />}
          onPress={order ? () => openOrder(order.id) : undefined}
        >
          <AppText variant="emphasis" numberOfLines={2}>
            {order ? formatOrderName(order) : t('cod.statement.noOrder')}
          </AppText>
          {reason ? <Caption color="text">{formatMessage(reason)}</Caption> : null}
          <Caption numberOfLines={4}>
            {t('cod.statement.row', { rowNumber: row.rowNumber, text: row.cells.join(' · ') })}
          </Caption>
        </ListRow>
      )}
    />
  );
  return <Sheet title={t('cod.statement.reviewTitle')} list={list} />;
}

/** Says what a statement matched, and leads to the rows that it did not. */
export function StatementNotice({ match }: { match: StatementMatch }): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const problems = listStatementProblems(ledger, match);
  const orderCount = match.parcels.size + match.unmatchedRows.length - problems.length;
  const matchedText = t('cod.statement.matchedCount', { orderCount });
  if (problems.length === 0) {
    return <Notice tone="success" icon="check-circle-outline" message={matchedText} />;
  }

  function openProblemSheet(): void {
    openSheet(
      <ProblemSheet
        problems={problems}
        onOpenOrder={(orderId) => navigation.navigate('OrderDetail', { orderId })}
      />,
    );
  }

  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      message={`${matchedText} ${t('cod.statement.problemCount', { rowCount: problems.length })}`}
      actions={[{ label: t('cod.statement.review'), onPress: openProblemSheet }]}
    />
  );
}

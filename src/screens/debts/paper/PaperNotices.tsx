import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { getRowDebtorId, type MatchedRow } from '../../../domain/debts/paper/matchDebtors';
import type { PaperRow } from '../../../domain/debts/paper/paperRows';
import {
  couldBeInThousands,
  isReadAsThousands,
  hasAmbiguousAmount,
  readAsThousands,
  restoreWrittenAmount,
} from '../../../domain/debts/paper/thousands';

interface PaperNoticesProps {
  readonly matches: readonly MatchedRow[];
  readonly onMapRows: (updateRow: (row: PaperRow) => PaperRow) => void;
}

/** The questions that are answered for the whole list at once. */
export function PaperNotices({ matches, onMapRows }: PaperNoticesProps): ReactElement {
  const { t } = useTranslation();
  const rows = matches.map(({ row }) => row);
  const convertedCount = rows.filter(isReadAsThousands).length;
  const convertibleRows = rows.filter(couldBeInThousands);
  const shouldOfferThousands =
    convertedCount > 0 ? convertibleRows.length > 0 : convertibleRows.some(hasAmbiguousAmount);
  const openMatches = matches.filter(({ debtorId }) => debtorId === null);

  function setAllDebtors(getDebtorId: (match: MatchedRow) => string | undefined): void {
    const answers = new Map(openMatches.map((match) => [match.row.key, getDebtorId(match)]));
    onMapRows((row) => (answers.has(row.key) ? { ...row, debtorId: answers.get(row.key) } : row));
  }

  return (
    <>
      {shouldOfferThousands ? (
        <Notice
          tone="warning"
          message={t('debts.paper.maybeThousands', { rowCount: convertibleRows.length })}
          actions={[
            { label: t('debts.paper.readAsThousands'), onPress: () => onMapRows(readAsThousands) },
          ]}
        />
      ) : null}
      {convertedCount > 0 ? (
        <Notice
          icon="check-circle-outline"
          message={t('debts.paper.readInThousands', { rowCount: convertedCount })}
          actions={[{ label: t('common.undo'), onPress: () => onMapRows(restoreWrittenAmount) }]}
        />
      ) : null}
      {openMatches.length > 1 ? (
        <Notice
          tone="warning"
          icon="account-multiple-outline"
          message={t('debts.paper.repeatedRows', { rowCount: openMatches.length })}
          actions={[
            {
              label: t('debts.paper.allOther'),
              onPress: () => setAllDebtors(({ row }) => getRowDebtorId(row)),
            },
            {
              label: t('debts.paper.allSame'),
              // A row with several candidates stays open.
              onPress: () =>
                setAllDebtors(({ candidates }) =>
                  candidates.length === 1 ? candidates[0]?.id : undefined,
                ),
            },
          ]}
        />
      ) : null}
    </>
  );
}

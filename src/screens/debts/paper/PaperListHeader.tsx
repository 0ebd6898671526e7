import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import type { Day } from '../../../domain/calendar';
import type { MatchedRow } from '../../../domain/debts/paper/matchDebtors';
import { appendPastedRows, mapRows, type PaperList } from '../../../domain/debts/paper/paperList';
import { useToday } from '../../../hooks/useToday';
import { DateField } from '../../shared/DateField';
import { PaperNotices } from './PaperNotices';
import { PasteDebtsSheet } from './PasteDebtsSheet';

interface PaperListHeaderProps {
  readonly day: Day | null;
  readonly filledMatches: readonly MatchedRow[];
  readonly onChangeList: (updateList: (list: PaperList) => PaperList) => void;
  /** Set while the list shows only its invalid rows. */
  readonly onShowAll: (() => void) | null;
}

export function PaperListHeader({
  day,
  filledMatches,
  onChangeList,
  onShowAll,
}: PaperListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const today = useToday();

  function openPasteSheet(): void {
    openSheet(
      <PasteDebtsSheet
        filledRowCount={filledMatches.length}
        onRead={(debts) => onChangeList((list) => appendPastedRows(list, debts))}
      />,
    );
  }

  return (
    <Column>
      {onShowAll ? (
        <Notice
          tone="danger"
          message={t('debts.paper.onlyInvalid')}
          actions={[{ label: t('debts.paper.showAll'), onPress: onShowAll }]}
        />
      ) : (
        <>
          <Button
            variant="tinted"
            icon="content-paste"
            label={t('debts.paper.paste')}
            onPress={openPasteSheet}
          />
          <DateField
            label={t('debts.paper.day')}
            day={day ?? today}
            onPick={(pickedDay) => onChangeList((list) => ({ ...list, day: pickedDay }))}
          />
        </>
      )}
      <PaperNotices
        matches={filledMatches}
        onMapRows={(updateRow) => onChangeList((list) => mapRows(list, updateRow))}
      />
    </Column>
  );
}

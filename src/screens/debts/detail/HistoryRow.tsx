import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { IconCircle } from '../../../components/Avatar';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { SwipeRow } from '../../../components/SwipeRow';
import type { HistoryLine } from '../../../domain/debts/history';
import { getEntryKind, type AccountEntry } from '../../../domain/debts/types';
import { formatMoney } from '../../../domain/money';
import { formatEntryTime } from '../../../formatters/debtFormat';
import type { AccountWording } from '../accountWording';
import { ENTRY_APPEARANCES } from '../entryAppearance';
import { HistoryLineContent } from './HistoryLineContent';

interface HistoryRowProps extends HistoryLine<AccountEntry> {
  readonly wording: AccountWording;
  /** Follows the entry's time. */
  readonly tag?: string;
  readonly onEdit: () => void;
  readonly onDelete: () => void;
  /** Listed in the row's menu between edit and delete. */
  readonly menuOptions?: ComponentProps<typeof OptionSheet>['options'];
}

/** One entry of any account. A tap opens its menu, and a swipe offers edit and delete. */
export function HistoryRow({
  entry,
  balanceAfter,
  wording,
  tag,
  onEdit,
  onDelete,
  menuOptions = [],
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const kind = getEntryKind(entry);
  const { icon, iconTone } = ENTRY_APPEARANCES[kind];
  const caption = kind === 'opening' ? t('debts.detail.openingNote') : formatEntryTime(entry);

  function openMenu(): void {
    openSheet(
      <OptionSheet
        title={`${wording.getKindLabel(kind)} ${formatMoney(entry.amount)}`}
        options={[
          { icon: 'pencil-outline', title: t('common.edit'), onPress: onEdit },
          ...menuOptions,
          {
            icon: 'trash-can-outline',
            tone: 'danger',
            title: t('common.delete'),
            onPress: onDelete,
          },
        ]}
      >
        {entry.note === '' ? null : <AppText color="textSecondary">{entry.note}</AppText>}
      </OptionSheet>,
    );
  }

  return (
    <SwipeRow
      recordId={entry.id}
      leading={<IconCircle icon={icon} tone={iconTone} />}
      onPress={openMenu}
      rightActions={[
        { label: t('common.edit'), icon: 'pencil-outline', color: 'primary', onPress: onEdit },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          color: 'danger',
          onPress: onDelete,
        },
      ]}
    >
      <HistoryLineContent
        entry={entry}
        balanceAfter={balanceAfter}
        wording={wording}
        caption={tag === undefined ? caption : `${caption} · ${tag}`}
      />
    </SwipeRow>
  );
}

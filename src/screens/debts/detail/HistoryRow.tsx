import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { IconCircle } from '../../../components/Avatar';
import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { SwipeRow } from '../../../components/SwipeRow';
import { getTimeOfDay } from '../../../domain/calendar';
import { deleteEntry } from '../../../domain/debts/entryCommands';
import type { HistoryLine } from '../../../domain/debts/history';
import { getEntryKind } from '../../../domain/debts/types';
import { formatMoney } from '../../../domain/money';
import { useCommand } from '../../../hooks/useCommand';
import { AmountSheet } from '../entry/AmountSheet';
import { ENTRY_APPEARANCES } from '../entryAppearance';
import { HistoryLineContent } from './HistoryLineContent';

export function HistoryRow({ entry, balanceAfter }: HistoryLine): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const confirm = useConfirm();
  const { execute } = useCommand();
  const { id: entryId, customerId, orderId, note } = entry;
  const kind = getEntryKind(entry);
  const kindLabel = t(`debts.kinds.${kind}`);
  const amount = formatMoney(entry.amount);
  const { icon, iconTone } = ENTRY_APPEARANCES[kind];

  function openEditor(): void {
    openSheet(<AmountSheet customerId={customerId} kind={kind} entry={entry} />);
  }

  function confirmDeletion(): void {
    confirm({
      title: t('debts.entry.deleteTitle'),
      message: t('debts.entry.deleteMessage', { kind: kindLabel, amount }),
      confirmLabel: t('debts.entry.deleteConfirm'),
      onConfirm: () =>
        execute(
          deleteEntry,
          { customerId, entryId },
          { undoMessage: t('debts.entry.deleted', { amount }) },
        ),
    });
  }

  function openMenu(): void {
    openSheet(
      <OptionSheet
        title={`${kindLabel} ${amount}`}
        options={[
          orderId !== undefined && {
            icon: 'package-variant-closed',
            title: t('debts.entry.openOrder'),
            onPress: () => navigation.navigate('OrderDetail', { orderId }, { pop: true }),
          },
          { icon: 'pencil-outline', title: t('common.edit'), onPress: openEditor },
          {
            icon: 'trash-can-outline',
            tone: 'danger',
            title: t('common.delete'),
            onPress: confirmDeletion,
          },
        ]}
      >
        {note === '' ? null : <AppText color="textSecondary">{note}</AppText>}
      </OptionSheet>,
    );
  }

  const caption =
    kind === 'opening' ? t('debts.detail.openingNote') : getTimeOfDay(entry.occurredAt);
  return (
    <SwipeRow
      leading={<IconCircle icon={icon} tone={iconTone} />}
      onPress={openMenu}
      rightActions={[
        { label: t('common.edit'), icon: 'pencil-outline', color: 'primary', onPress: openEditor },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          color: 'danger',
          onPress: confirmDeletion,
        },
      ]}
    >
      <HistoryLineContent entry={entry} balanceAfter={balanceAfter} caption={caption} />
    </SwipeRow>
  );
}

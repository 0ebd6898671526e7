import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type TextInput } from 'react-native';

import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { FormLayout } from '../../../components/screen/FormLayout';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useShowToast } from '../../../components/Toast';
import { setTrackingNumbers } from '../../../domain/couriers/shippingCommands';
import { listOrdersById } from '../../../domain/orders/lookup';
import {
  findTrackingErrors,
  matchTrackingNumbers,
  type TrackingNumbers,
} from '../../../domain/orders/matchTrackingNumbers';
import { truncateText } from '../../../domain/text';
import { formatError } from '../../../formatters/formatMessage';
import { useCommand } from '../../../hooks/useCommand';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useLedger } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { PasteSheet } from '../../shared/PasteSheet';
import { TrackingNumberRow } from './TrackingNumberRow';

const MAX_UNMATCHED_TEXT_LENGTH = 300;

export function TrackingNumbersScreen({
  route,
  navigation,
}: ScreenProps<'TrackingNumbers'>): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { executeCommand, isSaving } = useCommand();
  const [orders] = useState(() => listOrdersById(ledger.orders, new Set(route.params.orderIds)));
  const [numbers, setNumbers] = useState<TrackingNumbers>(() =>
    Object.fromEntries(orders.map(({ id, trackingNumber = '' }) => [id, trackingNumber])),
  );
  const [unmatchedLines, setUnmatchedLines] = useState<readonly string[]>([]);
  const inputs = useRef<(TextInput | null)[]>([]);
  const errors = findTrackingErrors(orders, numbers);
  const edits = orders
    .filter(({ id, trackingNumber = '' }) => numbers[id]?.trim() !== trackingNumber)
    .map(({ id }) => ({ orderId: id, trackingNumber: numbers[id] ?? '' }));
  const allowLeaving = useLeaveGuard(edits.length > 0);

  function fillFromList(text: string): string | null {
    try {
      const match = matchTrackingNumbers(text, orders, numbers);
      setNumbers({ ...numbers, ...Object.fromEntries(match.trackingNumbers) });
      setUnmatchedLines(match.unmatchedLines);
      showToast({
        message: t('orders.trackingList.pasted', { orderCount: match.trackingNumbers.size }),
      });
      return null;
    } catch (error) {
      return formatError(error, 'common.errors.pasteFailed');
    }
  }

  function leaveScreen(): void {
    allowLeaving();
    navigation.goBack();
  }

  function saveTrackingNumbers(): void {
    const invalidOrder = orders.find(({ id }) => errors.has(id));
    if (invalidOrder !== undefined) {
      inputs.current[orders.indexOf(invalidOrder)]?.focus();
      showToast({
        message: t('orders.trackingList.fixFirst', { code: invalidOrder.code }),
        isError: true,
      });
    } else if (edits.length === 0) leaveScreen();
    else {
      const undoMessage = t('orders.trackingList.saved', { orderCount: edits.length });
      void executeCommand(setTrackingNumbers, edits, { undoMessage, onSuccess: leaveScreen });
    }
  }

  const pasteSheet = (
    <PasteSheet
      title={t('orders.trackingList.paste')}
      label={t('orders.trackingList.pasteLabel')}
      hint={t('orders.trackingList.pasteHint')}
      example={t('orders.trackingList.pasteExample')}
      submitLabel={t('orders.trackingList.pasteSubmit')}
      onSubmit={fillFromList}
    />
  );
  const listHeader = (
    <Column>
      <Button
        variant="tinted"
        icon="content-paste"
        label={t('orders.trackingList.paste')}
        onPress={() => openSheet(pasteSheet)}
      />
      {unmatchedLines.length > 0 ? (
        <Notice
          tone="warning"
          message={t('orders.trackingList.unmatched', {
            lineCount: unmatchedLines.length,
            lines: truncateText(unmatchedLines.join('\n'), MAX_UNMATCHED_TEXT_LENGTH),
          })}
        />
      ) : null}
    </Column>
  );
  const filledCount = orders.filter(({ id }) => numbers[id]?.trim()).length;
  const footer = (
    <>
      <Caption align="center" isCompact>
        {t('orders.trackingList.progress', { filledCount, orderCount: orders.length })}
      </Caption>
      <Button
        label={t('orders.trackingList.save')}
        isLoading={isSaving}
        onPress={saveTrackingNumbers}
      />
    </>
  );

  return (
    <FormLayout
      header={<BackHeader title={t('orders.trackingList.title')} />}
      footer={footer}
      renderList={(renderScrollView) => (
        <FlatList
          data={orders}
          keyExtractor={({ id }) => id}
          renderScrollComponent={renderScrollView}
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={listHeader}
          renderItem={({ item: order, index }) => (
            <TrackingNumberRow
              ref={(input) => {
                inputs.current[index] = input;
              }}
              order={order}
              trackingNumber={numbers[order.id] ?? ''}
              error={errors.get(order.id)}
              onChange={(text) => setNumbers((current) => ({ ...current, [order.id]: text }))}
              onNext={
                index < orders.length - 1 ? () => inputs.current[index + 1]?.focus() : undefined
              }
            />
          )}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 },
});

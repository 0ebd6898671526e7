import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, SectionTitle } from '../../../components/AppText';
import { Column } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { MissingRecordScreen } from '../../../components/screen/MissingRecordScreen';
import { Screen } from '../../../components/screen/Screen';
import { BackHeader } from '../../../components/screen/ScreenHeader';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SummaryCard } from '../../../components/SummaryCard';
import { TotalsBox, TotalsLine } from '../../../components/TotalsBox';
import { formatDate, getDay } from '../../../domain/calendar';
import {
  calculateSettledTotals,
  countCodOrders,
  isDeduction,
} from '../../../domain/couriers/codFees';
import {
  correctCodReceipt,
  findCodReceipt,
  listReceiptOrders,
} from '../../../domain/couriers/codReceipts';
import { getReceiptFeeShares } from '../../../domain/couriers/receiptFees';
import { formatMoney } from '../../../domain/money';
import type { Order } from '../../../domain/orders/types';
import { useCommand } from '../../../hooks/useCommand';
import { useLedger } from '../../../hooks/useLedger';
import type { ScreenProps } from '../../../navigation/routes';
import { DateField } from '../../shared/DateField';
import { FeeLines } from '../FeeLines';
import { ParcelContent } from '../ParcelContent';
import { ReceiptMenuButton } from './ReceiptMenuButton';

export function CodReceiptScreen({ route, navigation }: ScreenProps<'CodReceipt'>): ReactElement {
  const { receiptId } = route.params;
  const { t } = useTranslation();
  const ledger = useLedger();
  const { executeCommand } = useCommand();
  const receipt = findCodReceipt(ledger, receiptId);
  if (receipt === undefined) return <MissingRecordScreen title={t('cod.receipt.missing')} />;

  const { courier, amount } = receipt;
  const orders = listReceiptOrders(ledger, receiptId);
  const orderCount = countCodOrders(orders);
  const { codTotal } = calculateSettledTotals(orders);
  // A returned order has left the receipt, whose own total still includes it.
  const returnedCod = receipt.codTotal - codTotal;

  function describeParcel(order: Order): string {
    if (order.completedAt === null) return t('orders.cancel.returnFee');
    return isDeduction(order) ? t('cod.customerShare') : formatDate(getDay(order.completedAt));
  }

  const listHeader = (
    <Column>
      <SummaryCard
        title={t('cod.receipt.lead', { courier })}
        amount={amount}
        pillText={t('orders.orderCount', { orderCount })}
      />
      <TotalsBox>
        <TotalsLine label={t('cod.codOfOrders', { orderCount })} value={formatMoney(codTotal)} />
        {returnedCod > 0 ? (
          <TotalsLine label={t('cod.receipt.returnedCod')} value={formatMoney(returnedCod)} />
        ) : null}
        <FeeLines shares={getReceiptFeeShares(ledger, receipt)} />
      </TotalsBox>
      <DateField
        label={t('cod.receipt.day')}
        day={receipt.day}
        onPick={(day) =>
          executeCommand(
            correctCodReceipt,
            { receiptId, day },
            { undoMessage: t('cod.receipt.corrected', { courier }) },
          )
        }
      />
      <SectionTitle>{t('cod.receipt.orders')}</SectionTitle>
    </Column>
  );

  return (
    <Screen>
      <BackHeader
        title={t('cod.receipt.title')}
        actions={<ReceiptMenuButton receipt={receipt} />}
      />
      <ScreenList
        data={orders}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={listHeader}
        renderItem={({ item: order }) => (
          <ListRow
            leading={null}
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          >
            <ParcelContent order={order}>
              <Caption>{describeParcel(order)}</Caption>
            </ParcelContent>
          </ListRow>
        )}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Column, WrapRow } from '../../../components/layout';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import type { Customer, EntryKind } from '../../../domain/debts/types';
import { MAX_AMOUNT } from '../../../domain/limits';
import { useToday } from '../../../hooks/useToday';
import { useOpenPaymentQr } from '../../payments/PaymentQrSheet';
import { createBalanceRequest } from '../../payments/paymentRequest';
import { CUSTOMER_WORDING } from '../accountWording';
import { AmountSheet } from '../entry/AmountSheet';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { EntryButtons } from './EntryButtons';
import { StatementSheet } from './StatementSheet';

export function CustomerActions({
  customer,
  balance,
  hasEntries,
}: {
  customer: Customer;
  balance: number;
  hasEntries: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const openPaymentQr = useOpenPaymentQr();
  const today = useToday();

  function openAmountSheet(kind: EntryKind, initialAmount = 0): void {
    openSheet(<AmountSheet customerId={customer.id} kind={kind} initialAmount={initialAmount} />);
  }

  function openQr(): void {
    openPaymentQr({
      ...createBalanceRequest(customer.name, balance, today),
      onReceived: () => openAmountSheet('payment', Math.min(balance, MAX_AMOUNT)),
    });
  }

  return (
    <Column>
      <EntryButtons wording={CUSTOMER_WORDING} onPress={openAmountSheet} />
      {hasEntries ? (
        <WrapRow>
          {balance > 0 ? (
            <>
              <Button
                isExpanded
                variant="tinted"
                icon="message-text-outline"
                label={t('collection.reminder.title')}
                onPress={() => openSheet(<ReminderSheet customer={customer} balance={balance} />)}
              />
              <Button
                isExpanded
                variant="tinted"
                icon="qrcode"
                label={t('collection.qr.title')}
                onPress={openQr}
              />
            </>
          ) : null}
          <Button
            isExpanded
            variant="tinted"
            icon="receipt-text-outline"
            label={t('collection.statement.title')}
            onPress={() =>
              openSheet(<StatementSheet customerId={customer.id} customerName={customer.name} />)
            }
          />
        </WrapRow>
      ) : null}
    </Column>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/fields/Field';
import { PillInput } from '../../../components/fields/PillInput';
import { Column, Fill, Row } from '../../../components/layout';
import { useConfirm } from '../../../components/sheets/ConfirmSheet';
import { TotalsLine } from '../../../components/TotalsBox';
import {
  calculateFeeShares,
  calculateSettledTotals,
  countCodOrders,
} from '../../../domain/couriers/codFees';
import { parseReceivedAmount, receiveCod } from '../../../domain/couriers/codReceipts';
import { CURRENCY_SYMBOL, formatInteger, formatMoney, parseAmount } from '../../../domain/money';
import { useCommand } from '../../../hooks/useCommand';
import { FONT_FAMILIES } from '../../../theme/typography';
import { FeeLines } from '../FeeLines';
import type { Settlement } from './useSettlement';

interface ReceiptFooterProps {
  readonly courier: string;
  readonly settlement: Settlement;
}

/** A larger share of the COD total usually means a missing digit, or an order ticked by mistake. */
const MAX_EXPECTED_FEE_RATIO = 0.25;
/** A longer amount would not fit its field at a large font scale. */
const MAX_SCALED_LENGTH = 10;

export function ReceiptFooter({ courier, settlement }: ReceiptFooterProps): ReactElement {
  const { selectedOrders, amountText, setAmountText } = settlement;
  const { t } = useTranslation();
  const openConfirmation = useConfirm();
  const { executeCommand, isSaving } = useCommand();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const totals = calculateSettledTotals(selectedOrders);
  const amount = parseReceivedAmount(amountText, totals.codTotal);
  const error = isSubmitted && typeof amount !== 'number' ? amount : null;
  const orderCount = countCodOrders(selectedOrders);

  function groupThousands(): void {
    const typedAmount = parseAmount(amountText);
    if (typedAmount !== null) setAmountText(formatInteger(typedAmount));
  }

  function submitReceipt(): void {
    setIsSubmitted(true);
    if (typeof amount !== 'number') return;
    const { shopShare } = calculateFeeShares(totals, amount);
    const values = {
      courier,
      amount: formatMoney(amount),
      total: formatMoney(totals.codTotal),
      fee: formatMoney(shopShare),
    };
    const saveReceipt = (): Promise<void> =>
      executeCommand(
        receiveCod,
        { courier, amount, orderIds: selectedOrders.map(({ id }) => id) },
        {
          undoMessage: t('cod.received', values),
          undoDetail: `${courier} · ${t('orders.orderCount', { orderCount })}`,
          onSuccess: settlement.clearDraft,
        },
      );
    if (shopShare <= totals.codTotal * MAX_EXPECTED_FEE_RATIO) return void saveReceipt();
    openConfirmation({
      title: t('cod.largeFeeTitle'),
      message: t('cod.largeFeeMessage', values),
      confirmLabel: t('cod.largeFeeConfirm', values),
      cancelLabel: t('cod.largeFeeCancel'),
      variant: 'primary',
      onConfirm: saveReceipt,
    });
  }

  return (
    <>
      <Column gap={4}>
        <TotalsLine
          label={t('cod.codOfOrders', { orderCount })}
          value={formatMoney(totals.codTotal)}
        />
        <Row>
          <AppText isCompact variant="label" weight="regular" color="textSecondary">
            {t('cod.receivedAmount')}
          </AppText>
          <Fill style={{ maxWidth: 180, marginLeft: 'auto' }}>
            <PillInput
              aria-label={t('cod.receivedAmount')}
              allowFontScaling={amountText.length <= MAX_SCALED_LENGTH}
              inputMode="numeric"
              isInvalid={error !== null}
              value={amountText}
              onChangeText={setAmountText}
              onBlur={groupThousands}
              style={{ textAlign: 'right', fontFamily: FONT_FAMILIES.semiBold }}
              trailing={
                <AppText aria-hidden color="textSecondary" allowFontScaling={false}>
                  {CURRENCY_SYMBOL}
                </AppText>
              }
            />
          </Fill>
        </Row>
        {error ? <FieldError message={error} /> : null}
        {typeof amount === 'number' ? (
          <FeeLines shares={calculateFeeShares(totals, amount)} />
        ) : null}
      </Column>
      <Button
        variant="success"
        label={t('cod.receive')}
        isLoading={isSaving}
        onPress={submitReceipt}
      />
    </>
  );
}

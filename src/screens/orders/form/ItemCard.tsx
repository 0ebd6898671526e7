import { useDeferredValue, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { EDIT_OPTIONS, FormField } from '../../../components/fields/FormField';
import { IconButton } from '../../../components/IconButton';
import { Fill, Row, WrapRow } from '../../../components/layout';
import { readAmountField } from '../../../domain/fieldSchemas';
import { MAX_QUANTITY } from '../../../domain/limits';
import { formatInteger, formatMoney } from '../../../domain/money';
import { listOrders } from '../../../domain/orders/lookup';
import type { OrderFormValues } from '../../../domain/orders/orderForm';
import { suggestProducts } from '../../../domain/orders/suggestions';
import { useLedgerValue } from '../../../hooks/useLedger';
import { SuggestionList } from './SuggestionList';

interface ItemCardProps {
  readonly index: number;
  /** Absent on an order's only item. */
  readonly onRemove?: () => void;
}

export function ItemCard({ index, onRemove }: ItemCardProps): ReactElement {
  const { t } = useTranslation();
  const orders = useLedgerValue((ledger) => listOrders(ledger.orders));
  const { control, getValues, setValue, setFocus } = useFormContext<OrderFormValues>();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const products = suggestProducts(orders, deferredQuery);
  const item = `items.${index}` as const;
  const itemNumber = index + 1;

  function getLabels(label: string): { label: string; 'aria-label': string } {
    return { label, 'aria-label': t('orders.form.itemField', { label, itemNumber }) };
  }

  function renderStepButton(step: -1 | 1): ReactElement {
    function stepQuantity(): void {
      const quantity = readAmountField(getValues(`${item}.quantity`)) + step;
      setValue(
        `${item}.quantity`,
        String(Math.min(Math.max(quantity, 1), MAX_QUANTITY)),
        EDIT_OPTIONS,
      );
    }
    const label = getLabels(t(step < 0 ? 'orders.form.decrease' : 'orders.form.increase'))[
      'aria-label'
    ];
    return (
      <View style={styles.stepButton}>
        <IconButton
          isRepeatable
          variant="plain"
          icon={step < 0 ? 'minus' : 'plus'}
          label={label}
          onPress={stepQuantity}
        />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.topAligned}>
        <Fill>
          <FormField
            isRequired
            control={control}
            name={`${item}.productName`}
            {...getLabels(t('orders.form.productName'))}
            enterKeyHint="next"
            onChangeText={setQuery}
            onSubmitEditing={() => setFocus(`${item}.unitPrice`)}
          />
        </Fill>
        {onRemove ? (
          <View style={styles.removeButton}>
            <IconButton
              variant="plain"
              icon="close"
              label={t('orders.form.removeItem', { itemNumber })}
              onPress={onRemove}
            />
          </View>
        ) : null}
      </Row>
      <SuggestionList
        suggestions={products.map(({ productName, unitPrice }) => ({
          title: productName,
          subtitle: formatMoney(unitPrice),
          onPress: () => {
            setValue(`${item}.productName`, productName, EDIT_OPTIONS);
            setValue(`${item}.unitPrice`, formatInteger(unitPrice), EDIT_OPTIONS);
            setQuery('');
          },
        }))}
      />
      <WrapRow style={styles.topAligned}>
        <View style={styles.quantity}>
          <FormField
            control={control}
            name={`${item}.quantity`}
            {...getLabels(t('orders.form.quantity'))}
            inputMode="numeric"
            selectTextOnFocus
            leading={renderStepButton(-1)}
            trailing={renderStepButton(1)}
            style={styles.quantityInput}
          />
        </View>
        <View style={styles.price}>
          <FormField
            isAmount
            isRequired
            control={control}
            name={`${item}.unitPrice`}
            {...getLabels(t('orders.form.unitPrice'))}
            onFocus={() => setQuery('')}
          />
        </View>
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12 },
  topAligned: { alignItems: 'flex-start' },
  removeButton: { marginTop: 24 },
  quantity: { flexGrow: 1, flexBasis: 136 },
  quantityInput: { textAlign: 'center' },
  stepButton: { marginHorizontal: -13 },
  price: { flexGrow: 20, flexBasis: 148 },
});

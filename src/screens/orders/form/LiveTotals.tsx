import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FieldError } from '../../../components/fields/Field';
import { Column } from '../../../components/layout';
import { readOrderForm, type OrderFormValues } from '../../../domain/orders/orderForm';
import { createTotalLimitError } from '../../../domain/orders/orderRules';
import { isTotalWithinLimit } from '../../../domain/orders/totals';
import { CodLine, OrderTotalLines } from '../OrderTotalLines';

/** Shrinks to the COD line while the keyboard needs the room. */
export function LiveTotals({ control }: { control: Control<OrderFormValues> }): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const order = readOrderForm(useWatch({ control }) as OrderFormValues);
  if (!isTotalWithinLimit(order)) return <FieldError message={createTotalLimitError()} />;
  return (
    <Column gap={2}>
      {isKeyboardVisible ? null : <OrderTotalLines order={order} />}
      <CodLine order={order} />
    </Column>
  );
}

import { array, object, string, type ObjectSchema } from 'yup';

import {
  createRequiredAmountSchema,
  createRequiredTextSchema,
  createTextSchema,
  customerNameSchema,
  formatAmountField,
  noteSchema,
  optionalAmountSchema,
  optionalPhoneSchema,
  readAmountField,
} from '../fieldSchemas';
import {
  MAX_PRODUCT_NAME_LENGTH,
  MAX_QUANTITY,
  MAX_REFERENCE_LENGTH,
  MAX_TEXT_LENGTH,
} from '../limits';
import { formatInteger } from '../money';
import { formatPhone } from '../phone';
import type { OrderInput } from './orderCommands';
import { findAmountsError } from './orderRules';
import { CHANNELS, SHIPPING_PAYERS, type Channel, type Order, type ShippingPayer } from './types';

interface ItemFormValues {
  productName: string;
  quantity: string;
  unitPrice: string;
}

export interface OrderFormValues {
  channel: Channel;
  customerName: string;
  phone: string;
  address: string;
  items: ItemFormValues[];
  discount: string;
  shippingFee: string;
  shippingPaidBy: ShippingPayer;
  prepaid: string;
  trackingNumber: string;
  note: string;
}

export const BLANK_ITEM: ItemFormValues = { productName: '', quantity: '1', unitPrice: '' };

export const BLANK_ORDER_FORM: OrderFormValues = {
  channel: 'facebook',
  customerName: '',
  phone: '',
  address: '',
  items: [BLANK_ITEM],
  discount: '',
  shippingFee: '',
  shippingPaidBy: 'customer',
  prepaid: '',
  trackingNumber: '',
  note: '',
};

export function readOrderForm(values: OrderFormValues): OrderInput {
  return {
    ...values,
    items: values.items.map(({ productName, quantity, unitPrice }) => ({
      productName,
      quantity: readAmountField(quantity),
      unitPrice: readAmountField(unitPrice),
    })),
    discount: readAmountField(values.discount),
    shippingFee: readAmountField(values.shippingFee),
    prepaid: readAmountField(values.prepaid),
  };
}

function createItemFormValues(item: OrderInput['items'][number]): ItemFormValues {
  const { productName, quantity, unitPrice } = item;
  return { productName, quantity: String(quantity), unitPrice: formatInteger(unitPrice) };
}

export function createOrderFormValues(order: Order): OrderFormValues {
  return {
    channel: order.channel,
    customerName: order.customerName,
    phone: formatPhone(order.phone ?? ''),
    address: order.address,
    items: order.items.map(createItemFormValues),
    discount: formatAmountField(order.discount),
    shippingFee: formatAmountField(order.shippingFee),
    shippingPaidBy: order.shippingPaidBy,
    prepaid: formatAmountField(order.prepaid),
    trackingNumber: order.trackingNumber ?? '',
    note: order.note,
  };
}

/** Leaves out what belongs to one delivery only: the payment received and the tracking number. */
export function copyOrderFormValues(order: Order): OrderFormValues {
  return { ...createOrderFormValues(order), prepaid: '', trackingNumber: '' };
}

/** The next order of the night usually has the same channel and shipping terms. */
export function createNextFormValues(values: OrderFormValues): OrderFormValues {
  const { channel, shippingFee, shippingPaidBy } = values;
  return { ...BLANK_ORDER_FORM, channel, shippingFee, shippingPaidBy };
}

/** Replaces the blank lines. A product that is already listed takes the new quantity. */
export function addFormItems(
  items: readonly ItemFormValues[],
  newItems: OrderInput['items'],
): ItemFormValues[] {
  const filledItems = items.filter((item) => (item.productName + item.unitPrice).trim() !== '');
  const updatedItems = filledItems.map((item) => {
    const newItem = newItems.find(({ productName }) => productName === item.productName);
    return newItem ? { ...item, quantity: String(newItem.quantity) } : item;
  });
  const addedItems = newItems.filter(
    ({ productName }) => !filledItems.some((item) => item.productName === productName),
  );
  return [...updatedItems, ...addedItems.map(createItemFormValues)];
}

const itemSchema = object({
  productName: createRequiredTextSchema(MAX_PRODUCT_NAME_LENGTH, {
    key: 'orders.errors.productRequired',
  }),
  quantity: string()
    .defined()
    .test(
      'quantity',
      { key: 'orders.errors.quantity', values: { limit: formatInteger(MAX_QUANTITY) } },
      (text) => readAmountField(text) >= 1 && readAmountField(text) <= MAX_QUANTITY,
    ),
  unitPrice: createRequiredAmountSchema(0),
});

export const orderFormSchema: ObjectSchema<OrderFormValues> = object({
  channel: string().defined().oneOf(CHANNELS),
  customerName: customerNameSchema,
  phone: optionalPhoneSchema,
  address: createTextSchema(MAX_TEXT_LENGTH),
  items: array(itemSchema).defined(),
  discount: optionalAmountSchema,
  shippingFee: optionalAmountSchema,
  shippingPaidBy: string().defined().oneOf(SHIPPING_PAYERS),
  prepaid: optionalAmountSchema.test('withinTotal', (_text, context) => {
    const error = findAmountsError(readOrderForm(context.parent as OrderFormValues));
    if (error?.key !== 'orders.errors.prepaidAboveTotal') return true;
    return context.createError({ message: { key: error.key, values: error.values } });
  }),
  trackingNumber: createTextSchema(MAX_REFERENCE_LENGTH),
  note: noteSchema,
});

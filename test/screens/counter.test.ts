import { screen } from '@testing-library/react-native';

import { listRecords } from '../../src/domain/ledger/records';
import {
  expectLabelledAmount,
  expectText,
  fillFields,
  fireAndSettle,
  pressControls,
  queryControl,
} from '../support/interactions';
import { createCustomer, createDebt, createLedger, createPayment, NOW } from '../support/records';
import { renderApp } from '../support/renderApp';

const SEARCH = 'Tìm tên hoặc số điện thoại';

function openOverview() {
  return renderApp({
    ledger: createLedger({
      customers: [
        createCustomer({ id: 'lan', name: 'Cô Hoa Lan' }),
        createCustomer({ id: 'hoa', name: 'Chị Hoa', phone: null }),
        createCustomer({ id: 'an', name: 'Anh Tư', phone: null }),
      ],
      entries: [
        createDebt({ customerId: 'lan' }),
        createDebt({ customerId: 'an', amount: 90_000, occurredAt: NOW, note: 'Gạo' }),
        createPayment({ customerId: 'lan', amount: 40_000, occurredAt: NOW }),
      ],
    }),
  });
}

function listNames() {
  return screen.getAllByText(/^(Cô Hoa Lan|Chị Hoa|Anh Tư)$/).map(({ props }) => props.children);
}

test.each([
  ['Ghi nợ', 'Ghi nợ 5.000 ₫', '555.000 ₫'],
  ['Thu tiền', 'Thu 5.000 ₫', '545.000 ₫'],
])(
  '"%s" by search takes three taps besides the name and the digits',
  async (action, save, total) => {
    await openOverview();

    await fillFields({ [SEARCH]: 'tu' }); // Tap 1 focuses the field.
    await pressControls(action); // Tap 2.
    await pressControls('5', '000');
    await pressControls(save); // Tap 3.

    await expectLabelledAmount(`Tổng tiền khách nợ: ${total}`);
  },
);

test('the search clears after saving', async () => {
  await openOverview();
  await fillFields({ [SEARCH]: 'tu' });

  await pressControls('Ghi nợ', '5', '000', 'Ghi nợ 5.000 ₫');

  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('');
});

test('a search lists a paid-up match below the debtor', async () => {
  await openOverview();

  await fillFields({ [SEARCH]: 'hoa' });

  expect(listNames()).toEqual(['Cô Hoa Lan', 'Chị Hoa']);
});

test("a name without a match becomes a customer with today's debt in three taps", async () => {
  await openOverview();

  await fillFields({ [SEARCH]: 'bé na' }); // Tap 1 focuses the field.
  await pressControls('Thêm khách “Bé Na”'); // Tap 2.
  await pressControls('5', '000');
  await pressControls('Ghi nợ 5.000 ₫'); // Tap 3.

  await expectLabelledAmount('Ghi nợ hôm nay: 95.000 ₫');
});

test('closing the first purchase adds no customer', async () => {
  const { readStoredLedger } = await openOverview();
  await fillFields({ [SEARCH]: 'bé na' });

  await pressControls('Thêm khách “Bé Na”', 'Đóng');

  expect(listRecords((await readStoredLedger()).customers)).toHaveLength(3);
});

test('a search for a name in the book does not offer to add it', async () => {
  await openOverview();

  await fillFields({ [SEARCH]: 'chi hoa' });

  expect(queryControl(/^Thêm khách/)).toBeNull();
});

test('a phone without a match opens the form with that phone', async () => {
  await openOverview();
  await fillFields({ [SEARCH]: '0900000007' });

  await pressControls('Thêm khách có số 0900 000 007');

  expect(screen.getByLabelText('Số điện thoại')).toHaveDisplayValue('0900 000 007');
});

test('the actions hide while the search field has focus', async () => {
  await openOverview();
  expect(queryControl('Nhập từ sổ giấy')).toBeOnTheScreen();

  await fireAndSettle(screen.getByLabelText(SEARCH), 'focus');

  expect(queryControl('Nhập từ sổ giấy')).toBeNull();
});

test('the list can be sorted by name', async () => {
  await openOverview();

  await pressControls('Sắp xếp: Nợ nhiều nhất', 'Tên từ A đến Z');

  expect(listNames()).toEqual(['Anh Tư', 'Cô Hoa Lan']);
});

test.each([
  ['Ghi nợ hôm nay: 90.000 ₫', 'Ghi nợ trong ngày: 90.000 ₫', 'Anh Tư'],
  ['Đã thu hôm nay: 40.000 ₫', 'Đã thu trong ngày: 40.000 ₫', 'Cô Hoa Lan'],
])('"%s" opens the entries that it sums', async (controlName, total, name) => {
  await openOverview();

  await pressControls(controlName);

  await expectLabelledAmount(total);
  expect(listNames()).toEqual([name]);
});

test('the note field says that the customer can see it', async () => {
  await openOverview();

  await pressControls('Anh Tư', 'Ghi nợ');

  await expectText('Khách thấy được ghi chú này.');
});

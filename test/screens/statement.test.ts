import { waitFor } from '@testing-library/react-native';

import { createDebtorLedger, openDebtor } from '../support/flows';
import { expectLabelledAmount, pressControls } from '../support/interactions';
import { createDebt } from '../support/records';

const LEDGER = createDebtorLedger({ customer: { note: 'Hay quên trả' } });

test('the statement is shared without the private note on the customer', async () => {
  const { sharing } = await openDebtor({ ledger: LEDGER });

  await pressControls('Sao kê', 'Gửi sao kê');

  const [text] = sharing.shareText.mock.lastCall;
  expect(text).toContain('05/01/2027 Ghi nợ (Gạo): +500.000');
  expect(text).not.toContain('Hay quên trả');
});

test('the statement can be shared without the notes of its entries', async () => {
  const { sharing } = await openDebtor({ ledger: LEDGER });

  await pressControls('Sao kê', 'Kèm ghi chú của từng khoản', 'Gửi sao kê');

  expect(sharing.shareText.mock.lastCall[0]).toContain('05/01/2027 Ghi nợ: +500.000');
});

test('the statement is shared as a PNG file', async () => {
  const { getSharedFile } = await openDebtor({ ledger: LEDGER });

  await pressControls('Sao kê', 'Tạo ảnh', 'Gửi ảnh');

  await waitFor(() => expect(getSharedFile().name).toBe('sao-ke-2027-01-10.png'));
});

test('the picture of a long statement moves earlier entries into the opening balance', async () => {
  await openDebtor({
    ledger: createDebtorLedger({ entries: Array.from({ length: 32 }, () => createDebt()) }),
  });

  await pressControls('Sao kê', 'Tạo ảnh');

  await expectLabelledAmount('Nợ đầu kỳ: 1.000.000 ₫');
});

test('a statement too long to share as text is shared as a file', async () => {
  const { getSharedFile } = await openDebtor({
    ledger: createDebtorLedger({ entries: Array.from({ length: 2_000 }, () => createDebt()) }),
  });

  await pressControls('Sao kê', 'Gửi sao kê');

  await waitFor(() =>
    expect(getSharedFile().bytes.toString()).toContain('Nợ cuối kỳ: 1.000.000.000'),
  );
});

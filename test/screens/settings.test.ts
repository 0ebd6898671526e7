import { screen } from '@testing-library/react-native';

import { createDebtorLedger, openSettings } from '../support/flows';
import { expectText, fillFields, pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('the shop name appears above each tab', async () => {
  await openSettings();
  await pressControls(/^Tên cửa hàng/);

  await fillFields({ 'Tên tiệm của bạn': 'Tạp hoá Cô Ba' });
  await pressControls('Lưu', 'Sổ nợ');

  await expectText('Tạp hoá Cô Ba');
});

test('a chosen theme applies at once', async () => {
  await openSettings();

  await pressControls('Tối');

  expect(screen.getByRole('heading', { name: 'Cài đặt' })).toHaveStyle({ color: '#ECEDEE' });
});

test('a stored theme is the first and only one applied at start', async () => {
  const { systemUi } = await renderApp({
    ledger: createDebtorLedger({ settings: { theme: 'dark' } }),
  });

  expect(systemUi.applyTheme.mock.calls).toEqual([['dark', '#151718']]);
});

test('the tax rule version is shown with its effective date', async () => {
  await openSettings();

  await expectText(/^Bản 2027.1 · áp dụng từ 01\/01\/2027/);
});

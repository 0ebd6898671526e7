import { receiveCod } from '../../src/domain/couriers/codReceipts';
import { expectLabelledAmount, expectText, pressControls } from '../support/interactions';
import { createParcelLedger } from '../support/parcels';
import { runCommand } from '../support/records';
import { renderApp } from '../support/renderApp';

async function returnFirstOrder() {
  const receipt = { courier: 'GHTK', orderIds: ['order1', 'order2'], amount: 800_000 };
  await renderApp({ ledger: runCommand(createParcelLedger(), receiveCod, receipt) });
  await pressControls('Đơn hàng', /DH0001/, 'Khách trả hàng', 'Xác nhận huỷ');
}

test('an order whose COD was received is cancelled as a return', async () => {
  await returnFirstOrder();

  await expectText('Trả hàng');
});

test('a receipt shows the COD of its returned orders on a line of its own', async () => {
  await returnFirstOrder();

  await pressControls('Quay lại', /Tiền COD/, 'Các lần nhận tiền', /^GHTK/);

  await expectLabelledAmount('COD của 1 đơn: 380.000 ₫');
  await expectLabelledAmount('COD của đơn đã trả hàng: 460.000 ₫');
});

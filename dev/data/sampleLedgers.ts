import { addDays, getDay, type Instant } from '../../src/domain/calendar';
import { setDueDay } from '../../src/domain/debts/customerCommands';
import { recordReminder } from '../../src/domain/debts/reminders/recordReminder';
import { EMPTY_LEDGER } from '../../src/domain/ledger/ledger';
import { updateSettings } from '../../src/domain/ledger/settings';
import type { Ledger } from '../../src/domain/ledger/types';
import { MAX_AMOUNT } from '../../src/domain/limits';
import { addOrder, type OrderInput } from '../../src/domain/orders/orderCommands';
import { generateLedger } from './generateLedger';
import { SampleBuilder } from './SampleBuilder';
import { addCashSamples } from './samples/cashSamples';
import { completeChatSamples, completeMarketplaceSamples } from './samples/completionSamples';
import { addCourierSamples } from './samples/courierSamples';
import { addPayoutSamples } from './samples/payoutSamples';
import { addExtremeSuppliers, addSupplierSamples } from './samples/supplierSamples';

const BANK_ACCOUNT = { bankBin: '970403', accountNumber: '0011012345678', holderName: 'LE THI BA' };
const SAMPLE_ORDER: OrderInput = {
  channel: 'facebook',
  customerName: 'Nguyễn Thị Mai',
  phone: '0900000001',
  address: '12 Lê Lợi, phường Bến Thành',
  items: [
    { productName: 'Cà phê rang xay', quantity: 2, unitPrice: 150_000 },
    { productName: 'Phin nhôm', quantity: 1, unitPrice: 50_000 },
  ],
  discount: 0,
  shippingFee: 30_000,
  shippingPaidBy: 'customer',
  prepaid: 100_000,
  note: '',
  trackingNumber: '',
};

export function createSampleLedger(now: Instant): Ledger {
  const size = { customerCount: 12, entryCount: 90, orderCount: 127, dayCount: 150 };
  const builder = new SampleBuilder(generateLedger(size, 3, now), now);

  const maiId = builder.addCustomer(960, 'Nguyễn Thị Mai', '0900000001', 800_000);
  builder.addEntry(120, maiId, 'debt', 365_000, 'Thùng sữa');
  builder.addEntry(34, maiId, 'debt', 285_000, 'Gạo, dầu ăn');
  builder.addEntry(25, maiId, 'payment', 200_000, 'Chuyển khoản');

  const binhId = builder.addCustomer(2_600, 'Trần Văn Bình', '0900000002', 3_930_000);
  builder.runCommand(30, recordReminder, { customerId: binhId });
  builder.addEntry(2, binhId, 'payment', 1_150_000);
  builder.addEntry(1, binhId, 'debt', 420_000, 'Bia, nước ngọt');

  const tuId = builder.addCustomer(400, 'Chú Tư xe ôm', '', 1_863_000);
  builder.addEntry(392, tuId, 'writeOff', 3_000);
  builder.runCommand(200, setDueDay, { customerId: tuId, dueDay: addDays(getDay(now), -3) });

  completeMarketplaceSamples(builder);
  addPayoutSamples(builder);
  addCourierSamples(builder);
  completeChatSamples(builder);
  addCashSamples(builder);
  builder.runCommand(1, addOrder, SAMPLE_ORDER);
  addSupplierSamples(builder);
  builder.runCommand(0, updateSettings, { bankAccount: BANK_ACCOUNT });
  return builder.ledger;
}

/** The longest names and the largest amounts that the app accepts. */
export function createExtremeLedger(now: Instant): Ledger {
  const name = 'Công Tằng Tôn Nữ Nguyễn Thị Hoàng Ngọc Diễm Phương Uyên bán rau ở đầu chợ Đệm Cũ';
  const builder = new SampleBuilder(EMPTY_LEDGER, now);
  const customerId = builder.addCustomer(400, name, '0900000003', MAX_AMOUNT);
  builder.addEntry(2, customerId, 'payment', MAX_AMOUNT, name);
  builder.addEntry(1, customerId, 'debt', MAX_AMOUNT);
  builder.addEntry(1, builder.addCustomer(400, 'Đỗ Lan', '', 45_000), 'payment', 50_000);
  builder.runCommand(1, addOrder, {
    ...SAMPLE_ORDER,
    channel: 'tiktok',
    customerName: name,
    items: [{ productName: name, quantity: 1, unitPrice: MAX_AMOUNT }],
    shippingFee: 0,
    prepaid: 0,
  });
  addExtremeSuppliers(builder, name);
  builder.runCommand(0, updateSettings, { shopName: name, bankAccount: BANK_ACCOUNT });
  return builder.ledger;
}

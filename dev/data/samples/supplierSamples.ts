import { addDays, getDay } from '../../../src/domain/calendar';
import { listRecords } from '../../../src/domain/ledger/records';
import { MAX_AMOUNT } from '../../../src/domain/limits';
import {
  saveSupplier,
  saveSupplierEntry,
  setSupplierDueDay,
} from '../../../src/domain/suppliers/supplierCommands';
import type { SampleBuilder } from '../SampleBuilder';

type SampleEntry = [hoursAgo: number, kind: 'debt' | 'payment', amount: number, note: string];

interface SampleSupplier {
  readonly name: string;
  readonly phone?: string;
  readonly note?: string;
  readonly openingAmount?: number;
  readonly hasVoucher?: boolean;
  /** Negative when overdue. */
  readonly dueInDays?: number;
  readonly entries: readonly SampleEntry[];
}

const SUPPLIERS: readonly SampleSupplier[] = [
  {
    name: 'Đại lý bia Hùng Phát',
    phone: '0900000021',
    note: 'Giao thứ Ba và thứ Sáu',
    openingAmount: 6_500_000,
    hasVoucher: true,
    dueInDays: 5,
    entries: [
      [150, 'payment', 6_500_000, 'Chuyển khoản'],
      [122, 'debt', 7_840_000, '20 thùng bia'],
      [26, 'debt', 3_150_000, 'Nước ngọt'],
      [3, 'payment', 2_000_000, ''],
    ],
  },
  {
    name: 'Vựa gạo Cô Sáu',
    phone: '0900000022',
    dueInDays: -2,
    entries: [[170, 'debt', 4_200_000, '10 bao gạo']],
  },
  { name: 'Anh Tín giao trứng', openingAmount: 380_000, entries: [[50, 'debt', 540_000, '']] },
  {
    name: 'Lò bánh mì Út Thơm',
    phone: '0900000023',
    entries: [
      [75, 'debt', 260_000, ''],
      [49, 'payment', 260_000, ''],
    ],
  },
];

function addSupplier(builder: SampleBuilder, sample: SampleSupplier): void {
  const { name, phone = '', note = '', openingAmount = 0, hasVoucher = false, dueInDays } = sample;
  builder.runCommand(700, saveSupplier, { name, phone, note, openingAmount, openingDay: null });
  const supplierId = listRecords(builder.ledger.suppliers).at(-1)?.id as string;
  for (const [hoursAgo, kind, amount, entryNote] of sample.entries) {
    const input = { supplierId, kind, amount, note: entryNote, day: null, hasVoucher };
    builder.runCommand(hoursAgo, saveSupplierEntry, input);
  }
  if (dueInDays === undefined) return;
  const dueDay = addDays(getDay(builder.now), dueInDays);
  builder.runCommand(72, setSupplierDueDay, { supplierId, dueDay });
}

export function addSupplierSamples(builder: SampleBuilder): void {
  SUPPLIERS.forEach((sample) => addSupplier(builder, sample));
}

export function addExtremeSuppliers(builder: SampleBuilder, longName: string): void {
  addSupplier(builder, {
    name: longName,
    phone: '0900000024',
    hasVoucher: true,
    entries: [[2, 'debt', MAX_AMOUNT, longName]],
  });
  addSupplier(builder, { name: 'Cô Sáu', entries: [[1, 'payment', 50_000, 'Đặt cọc']] });
}

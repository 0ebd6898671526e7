import { getDay } from '../../../src/domain/calendar';
import { putRecord } from '../../../src/domain/ledger/changes';
import type { SampleBuilder } from '../SampleBuilder';

export function addCashSamples(builder: SampleBuilder): void {
  builder.run(
    24,
    (_ledger, _input, { now, createId }) => [
      putRecord('cashEntries', {
        id: createId(),
        type: 'sale',
        amount: 3_850_000,
        note: '',
        day: getDay(now),
        createdAt: now,
      }),
      putRecord('taxYears', { id: '2026', revenueSource: 'orders', createdAt: now }),
    ],
    null,
  );
}

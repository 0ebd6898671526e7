import { getDay } from '../../../src/domain/calendar';
import { putRecord } from '../../../src/domain/ledger/changes';
import type { SampleBuilder } from '../SampleBuilder';

export function addPayoutSamples(builder: SampleBuilder): void {
  builder.run(
    24,
    (_ledger, _input, { now, createId }) => [
      putRecord('payouts', {
        id: createId(),
        channel: 'shopee',
        externalId: '261220AAAA0001',
        day: getDay(now),
        amount: 255_500,
        withheldVat: 3_000,
        withheldPit: 1_500,
        createdAt: now,
      }),
    ],
    null,
  );
}

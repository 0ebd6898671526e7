import { getDay } from '../../../src/domain/calendar';
import { putRecord } from '../../../src/domain/ledger/changes';
import type { SampleBuilder } from '../SampleBuilder';

export function addCourierSamples(builder: SampleBuilder): void {
  builder.run(
    24,
    (_ledger, _input, { now, createId }) => [
      putRecord('codReceipts', {
        id: createId(),
        courier: 'GHN',
        codTotal: 1_055_000,
        customerShippingTotal: 60_000,
        returnFeeTotal: 0,
        amount: 989_000,
        day: getDay(now),
        createdAt: now,
      }),
    ],
    null,
  );
}

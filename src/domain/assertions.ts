import { getDay, type Day, type Instant } from './calendar';
import { MAX_AMOUNT } from './limits';
import { formatMoney } from './money';
import { UserFacingError } from './UserFacingError';

export function createAmountLimitError(): UserFacingError {
  return new UserFacingError('common.validation.amountTooLarge', {
    limit: formatMoney(MAX_AMOUNT),
  });
}

export function assertPositiveAmount(amount: number): void {
  if (amount > MAX_AMOUNT) throw createAmountLimitError();
  if (!Number.isInteger(amount) || amount < 1) {
    throw new UserFacingError('common.validation.amountNotPositive');
  }
}

export function assertNotFuture(day: Day, now: Instant): void {
  if (day > getDay(now)) throw new UserFacingError('common.validation.futureDay');
}

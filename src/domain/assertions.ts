import { getDay, isValidDay, MIN_DAY, type Day, type Instant } from './calendar';
import { MAX_AMOUNT } from './limits';
import type { Message } from './Message';
import { formatMoney } from './money';
import { UserFacingError } from './UserFacingError';

export const AMOUNT_LIMIT_MESSAGE: Message = {
  key: 'common.validation.amountTooLarge',
  values: { limit: formatMoney(MAX_AMOUNT) },
};

export function createAmountLimitError(): UserFacingError {
  return new UserFacingError(AMOUNT_LIMIT_MESSAGE.key, AMOUNT_LIMIT_MESSAGE.values);
}

export function assertPositiveAmount(amount: number): void {
  if (amount > MAX_AMOUNT) throw createAmountLimitError();
  if (!Number.isInteger(amount) || amount < 1) {
    throw new UserFacingError('common.validation.amountNotPositive');
  }
}

export function assertMaxLength(text: string, maxLength: number): void {
  if (text.length > maxLength)
    throw new UserFacingError('common.validation.tooLong', { maxLength });
}

export function assertValidDay(day: Day): void {
  if (day < MIN_DAY) throw new UserFacingError('common.validation.dayTooEarly');
  if (!isValidDay(day)) throw new UserFacingError('common.validation.dayInvalid');
}

/** Accepts the days from `MIN_DAY` through today. */
export function assertRecordDay(day: Day, now: Instant): void {
  assertValidDay(day);
  if (day > getDay(now)) throw new UserFacingError('common.validation.futureDay');
}

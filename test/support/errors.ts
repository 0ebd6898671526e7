import { UserFacingError } from '../../src/domain/UserFacingError';
import { formatMessage } from '../../src/formatters/formatMessage';

/** Returns the message that the owner would see when `action` is refused. */
export function getErrorMessage(action) {
  try {
    action();
  } catch (error) {
    if (error instanceof UserFacingError) return formatMessage(error).replaceAll('\u00a0', ' ');
    throw error;
  }
  throw new Error('action returned without a refusal');
}

/** An asymmetric matcher for a `Message` or `UserFacingError` whose translation contains `text`. */
export function matchMessage(text) {
  return {
    $$typeof: Symbol.for('jest.asymmetricMatcher'),
    asymmetricMatch: (message) =>
      message?.key !== undefined && formatMessage(message).includes(text),
    toAsymmetricMatcher: () => `Message containing "${text}"`,
  };
}

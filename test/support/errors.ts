import { UserFacingError } from '../../src/domain/UserFacingError';
import { formatMessage } from '../../src/formatters/formatMessage';

/** Returns the message that the owner would see when `runAction` is refused. */
export function getErrorMessage(runAction) {
  try {
    runAction();
  } catch (error) {
    if (error instanceof UserFacingError) return formatMessage(error).replaceAll('\u00a0', ' ');
    throw error;
  }
  throw new Error('runAction returned without throwing a UserFacingError');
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

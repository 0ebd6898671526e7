import { UserFacingError } from '../../src/domain/UserFacingError';

/** Returns the message that the owner would see when `action` is refused. */
export function getRefusal(action) {
  try {
    action();
  } catch (error) {
    if (error instanceof UserFacingError) return error.userMessage.replaceAll('\u00a0', ' ');
    throw error;
  }
  throw new Error('action returned without a refusal');
}

import type { Message, MessageValues } from './Message';

/** A refusal whose cause the owner can act on: a broken rule, a limit or an invalid file. */
export class UserFacingError extends Error implements Message {
  constructor(
    readonly key: Message['key'],
    readonly values: MessageValues = {},
  ) {
    super(`Refused with key ${key} and values ${JSON.stringify(values)}`);
  }
}

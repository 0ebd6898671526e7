import { joinClauses, splitClauses, type Clause } from './messages/clauses';
import { findAddress } from './messages/findAddress';
import { findName, splitLeadingName } from './messages/findName';
import { splitMessage, type Segment } from './messages/segments';

export interface OrderMessage {
  readonly customerName: string | null;
  readonly phone: string | null;
  readonly address: string | null;
}

export const MAX_MESSAGE_LENGTH = 5_000;

function findRecipientPhone(segments: readonly Segment[]): string | null {
  const candidates = segments.filter(({ field, phone }) => phone !== null && field !== 'other');
  return (candidates.find(({ field }) => field !== null) ?? candidates[0])?.phone ?? null;
}

/** A name is cut off the start of an address only when it has a label or no clause is one. */
function listClauses(segments: readonly Segment[]): Clause[] {
  const clauses = segments.flatMap(splitClauses);
  const name = findName(clauses);
  return clauses.flatMap((clause) =>
    name === undefined || clause === name ? splitLeadingName(clause) : [clause],
  );
}

interface MessageParts {
  readonly recipient: OrderMessage;
  /** What remains of the message without its address, which may name products. */
  readonly otherClauses: readonly Clause[];
}

export function splitOrderMessage(text: string): MessageParts {
  const segments = splitMessage(text.slice(0, MAX_MESSAGE_LENGTH).normalize('NFC'));
  const clauses = listClauses(segments);
  const phone = findRecipientPhone(segments);
  const name = findName(clauses);
  const address = findAddress(clauses, name, phone !== null);
  // Without a phone or an address, a few plain words are more likely chat than a name.
  const hasName = name && (name.field === 'name' || phone !== null || address !== undefined);
  const recipient = {
    customerName: hasName ? joinClauses([name]) : null,
    phone,
    address: address ? joinClauses(address) : null,
  };
  return { recipient, otherClauses: clauses.filter((clause) => !address?.includes(clause)) };
}

/** Finds the recipient in a chat message. A field that is absent or uncertain is null. */
export function parseOrderMessage(text: string): OrderMessage {
  return splitOrderMessage(text).recipient;
}

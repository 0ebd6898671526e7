import { MAX_TEXT_LENGTH } from '../../limits';
import type { Message } from '../../Message';
import { foldText } from '../../search';
import { normalizeText } from '../../text';
import { isHonorific } from '../paper/vocabulary';

/** The text of each placeholder, by the label that stands between its braces. */
export type TemplateValues = Readonly<Record<string, string>>;

const MAX_TEMPLATE_LENGTH = 2 * MAX_TEXT_LENGTH;
const PLACEHOLDER = /\{([^{}]*)\}/g;
const LETTER_OR_DIGIT = /[0-9A-Za-zÀ-ÖØ-öø-ỹ]/.source;
/** Matches folded text such as 250k, 1 trieu, 250.000 and 250, but no date or phone. */
const AMOUNT =
  /\d ?(?:(?:k|tr|trieu|tram|nghin|ngan|d|dong)(?![a-z])|₫)|\d[.,]\d00\b|(?<![\d/][ .]|[\d/])[1-9]\d{2,}(?![\d/])/g;

/** Accepts a label without its accents or in another case. */
function findValue(values: TemplateValues, label: string): string | undefined {
  return Object.entries(values).find(([key]) => foldText(key) === foldText(label))?.[1];
}

export function fillTemplate(template: string, values: TemplateValues): string {
  return template.replace(PLACEHOLDER, (text, label: string) => findValue(values, label) ?? text);
}

export function findTemplateError(template: string, values: TemplateValues): Message | null {
  const text = normalizeText(template);
  if (text === '') return { key: 'collection.reminder.errors.blank' };
  if (text.length > MAX_TEMPLATE_LENGTH) {
    return { key: 'common.validation.tooLong', values: { maxLength: MAX_TEMPLATE_LENGTH } };
  }
  const [placeholder] =
    [...text.matchAll(PLACEHOLDER)].find(
      ([, label = '']) => findValue(values, label) === undefined,
    ) ?? [];
  return placeholder
    ? { key: 'collection.reminder.errors.placeholder', values: { placeholder } }
    : null;
}

/** The inverse of `fillTemplate`. A longer value goes first, as "Cô Ba" contains the name "Ba". */
function insertPlaceholders(message: string, values: TemplateValues): string {
  const entries = Object.entries(values).sort(([, left], [, right]) => right.length - left.length);
  const texts = entries.map(([, text]) => text.replace(/[^\w\s\u0080-\uffff]/g, '\\$&'));
  const pattern = new RegExp(
    `(?<!${LETTER_OR_DIGIT}|\\d\\.)(?:${texts.join('|')})(?!${LETTER_OR_DIGIT})`,
    'g',
  );
  return message.replace(
    pattern,
    (match) => `{${entries.find(([, text]) => text === match)?.[0]}}`,
  );
}

function listWords(text: string): string[] {
  return (
    text
      .replace(PLACEHOLDER, ' ')
      .toLowerCase()
      .match(new RegExp(`${LETTER_OR_DIGIT}+`, 'g')) ?? []
  );
}

function countAmounts(text: string): number {
  return foldText(text).match(AMOUNT)?.length ?? 0;
}

/**
 * Returns the template of a message that was edited for one customer. Returns null when the edit
 * added an amount or a part of the name, which must not be sent to anybody else.
 */
export function deriveTemplate(
  message: string,
  source: { template: string; values: TemplateValues; customerName: string },
): string | null {
  // A customer who has the shop's name leaves no way to tell the two placeholders apart.
  const texts = Object.values(source.values);
  if (new Set(texts).size < texts.length) return null;
  const template = insertPlaceholders(normalizeText(message), source.values);
  const previousWords = listWords(source.template);
  const nameWords = listWords(source.customerName).filter(
    (word, index, words) => index > 0 || words.length === 1 || !isHonorific(word),
  );
  const addsName = listWords(template).some(
    (word) => !previousWords.includes(word) && nameWords.map(foldText).includes(foldText(word)),
  );
  const addsAmount = countAmounts(template) > countAmounts(source.template);
  return addsName || addsAmount || findTemplateError(template, source.values) ? null : template;
}

/** Returns the form in which a typed tracking number equals a file's. */
export function normalizeTrackingNumber(text: string): string {
  return text.replace(/[\s.-]/g, '').toUpperCase();
}

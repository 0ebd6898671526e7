export const THOUSAND = 1_000;

/** Owners write 250 for 250.000 ₫, so a typed amount this small needs a confirmation. */
export function isSmallAmount(amount: number): boolean {
  return amount > 0 && amount < THOUSAND;
}

/** Returns each distinct small amount of `typedAmounts`. One that is already stored was confirmed. */
export function listDoubtfulAmounts(
  typedAmounts: readonly number[],
  storedAmounts: readonly (number | undefined)[],
): number[] {
  return [...new Set(typedAmounts)].filter(
    (amount) => isSmallAmount(amount) && !storedAmounts.includes(amount),
  );
}

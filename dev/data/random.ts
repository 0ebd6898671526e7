/** A seeded linear congruential generator, so that generated data can be reproduced. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = (seed % 2_147_483_646) + 1;
  }

  /** Returns an integer from 0 up to, and not including, `limit`. */
  nextInteger(limit: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return Math.floor((this.state / 2_147_483_647) * limit);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(items.length)] as Item;
  }

  /** Has the length of the app's ids. */
  readonly createId = (): string =>
    Array.from({ length: 12 }, () => this.nextInteger(36).toString(36)).join('');
}

/* eslint-disable no-bitwise */

/** The Mulberry32 generator. Equal seeds give equal sequences. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  /** Uniform in [minimum, maximum). */
  drawFloat(minimum = 0, maximum = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    const fraction = ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
    return minimum + fraction * (maximum - minimum);
  }

  /** Uniform integer in [0, count). */
  drawIndex(count: number): number {
    return Math.floor(this.drawFloat(0, count));
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawIndex(items.length)];
  }

  /** Returns a shuffled copy of `items`. */
  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map(item => ({ item, sortKey: this.drawFloat() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }
}

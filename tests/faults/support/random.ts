import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Seeded choices, so that a failing run can be played again. */
export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Close seeds start with close numbers.
    this.generator.jump();
  }

  readonly random = (): number => uniformFloat64(this.generator);

  between(least: number, most: number): number {
    return least + Math.floor(this.random() * (most - least + 1));
  }

  pick<Value>(values: readonly Value[]): Value {
    return values[this.between(0, values.length - 1)];
  }

  /** Picks a key with a chance in proportion to its value. */
  weigh<Key extends string>(weights: Record<Key, number>): Key {
    const entries = Object.entries<number>(weights);
    return this.pick(entries.flatMap(([key, weight]) => Array(weight).fill(key)));
  }

  /** Another stream, which stays the same however often this one is used afterwards. */
  split(): Dice {
    return new Dice(this.between(0, 2 ** 31 - 1));
  }
}

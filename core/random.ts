import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { Span } from '@/constants/rules';

import { sum } from './numbers';

/** Texts, each with how often it comes beside the others. */
export type Shares = Readonly<Record<string, number>>;

/** Spreads neighbouring integers over all 32 bits (MurmurHash3's finaliser). */
function scramble(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return bits ^ (bits >>> 16);
}

/**
 * The random stream for one purpose. No stream depends on how much another has
 * been used, so planning ahead never changes what is drawn.
 */
export class Dice {
  private readonly generator: RandomGenerator;

  constructor(seed: number, purpose: string, index = 0) {
    let hash = scramble(seed);
    for (let i = 0; i < purpose.length; i++) {
      hash = Math.imul(hash, 31) + purpose.charCodeAt(i);
    }
    hash = scramble(scramble(hash) + index);
    this.generator = xoroshiro128plusFromState(
      [1, 2, 3, 4].map((word) => scramble(hash + Math.imul(word, 0x9e3779b9))),
    );
  }

  /** A seed for further streams. */
  seed(): number {
    return this.generator.next() >>> 0;
  }

  /** From 0 up to but not including 1. */
  fraction(): number {
    return this.seed() / 2 ** 32;
  }

  between({ min, max }: Span): number {
    return min + (max - min) * this.fraction();
  }

  /** Both ends included. */
  integer({ min, max }: Span): number {
    return min + Math.floor((max - min + 1) * this.fraction());
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  oneOf<T>(items: readonly T[]): T {
    return items[this.integer({ min: 0, max: items.length - 1 })]!;
  }

  byShare(shares: Shares): string {
    let left = this.fraction() * sum(Object.values(shares));
    return Object.keys(shares).find((text) => (left -= shares[text]!) < 0)!;
  }

  /** In radians. */
  angle(): number {
    return 2 * Math.PI * this.fraction();
  }

  gaussian(): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.fraction()));
    return radius * Math.cos(this.angle());
  }

  shuffled<T>(items: readonly T[]): T[] {
    return items
      .map((item) => ({ item, order: this.fraction() }))
      .sort((a, b) => a.order - b.order)
      .map(({ item }) => item);
  }
}

import type { FixtureVariant } from './fixture-type';
import { getFixtureVariantKey, pickFixtureVariant } from './fixture-type';

export type FixtureCount = FixtureVariant & { quantity: number };

/** Sums the quantities of each variant, largest first. */
export function countByVariant(lines: FixtureCount[]): FixtureCount[] {
  const countsByKey = new Map<string, FixtureCount>();
  for (const line of lines) {
    const key = getFixtureVariantKey(line);
    countsByKey.set(key, { ...pickFixtureVariant(line), quantity: (countsByKey.get(key)?.quantity ?? 0) + line.quantity });
  }
  return [...countsByKey.values()].sort((first, second) => second.quantity - first.quantity);
}

/** Equal for two spaces that hold the same fixtures, whatever the order of their lines. */
export function getFixtureCountsKey(counts: FixtureCount[]): string {
  return counts.map(count => `${count.quantity}${getFixtureVariantKey(count)}`).sort().join();
}

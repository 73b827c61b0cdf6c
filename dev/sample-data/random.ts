/** The same seed gives the same numbers on every machine. */
export function seededRandom(seed: number) {
  const MODULUS = 2_147_483_647
  let state = (Math.abs(seed) * 7919 + 104_729) % MODULUS
  const fraction = () => (state = (state * 48_271) % MODULUS) / MODULUS
  /** Both ends included. */
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1))
  return {
    fraction,
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
  }
}

export type Random = ReturnType<typeof seededRandom>

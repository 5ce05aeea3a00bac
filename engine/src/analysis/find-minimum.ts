/** The first of `items` with the lowest cost. `items` must not be empty. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  const costs = items.map((item) => getCost(item))
  return items[costs.indexOf(Math.min(...costs))]
}

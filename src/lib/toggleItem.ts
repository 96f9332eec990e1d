/** Adds `item` to `selection` or removes it. The result keeps the order of `allItems`. */
export function toggleItem<Item>(allItems: readonly Item[], selection: Item[], item: Item): Item[] {
  return allItems.filter((candidate) => selection.includes(candidate) !== (candidate === item));
}

/** Searches from `startIndex` and wraps around. Returns null if every item is answered. */
export function findUnansweredIndex(items: (number | null)[], startIndex: number): number | null {
  const laterIndex = items.indexOf(null, startIndex);
  const index = laterIndex === -1 ? items.indexOf(null) : laterIndex;
  return index === -1 ? null : index;
}

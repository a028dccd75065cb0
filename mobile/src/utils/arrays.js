/** Returns `items` without `item` if it holds it, and with `item` appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

import { dequal } from 'dequal/lite';

/** Returns `previous` when `next` equals it, so that nothing renders or is written for it. */
export function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return dequal(previous, next) ? previous : next;
}

export function indexByName<Item extends { name: string }>(items: readonly Item[]) {
  return new Map(items.map(item => [item.name, item]));
}

/** Like `reuseIfEqual`, for the list and for each record in it, matched by name. */
export function reuseEqualRecords<Item extends { name: string }>(previous: Item[], next: Item[]) {
  const previousByName = indexByName(previous);
  const merged = next.map(item => reuseIfEqual(previousByName.get(item.name) ?? item, item));
  return reuseIfEqual(previous, merged);
}

/** Names key rows and alert conditions, so only the first record of each name is kept. */
export function dropDuplicateNames<Item extends { name: string }>(items: Item[]): Item[] {
  const firstByName = new Map<string, Item>();
  for (const item of items) {
    if (!firstByName.has(item.name)) {
      firstByName.set(item.name, item);
    }
  }
  return [...firstByName.values()];
}

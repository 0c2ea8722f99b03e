import { createHash } from 'node:crypto';

// Values are derived from a key, so a record is the same whatever else is generated.

export function hashHex(...keyParts: (string | number)[]): string {
  return createHash('sha256').update(keyParts.join('/')).digest('hex');
}

/** Returns an integer from `min` to `max`, inclusive. */
export function deriveInteger(key: string, min: number, max: number): number {
  return min + (Number.parseInt(hashHex(key).slice(0, 12), 16) % (max - min + 1));
}

export function pickCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}

export function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

import type { FilterOption } from '../FilterChips';

export interface ListFilter<Item> {
  value: string;
  label: string;
  matches(item: Item): boolean;
}

/** Ignores case, accents and full-width forms. */
function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the items whose text contains every word of `query`. */
export function searchItems<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = normalizeForSearch(getText(item));
    return words.every(word => text.includes(word));
  });
}

export function countMatches<Item>(
  items: Item[],
  filters: ListFilter<Item>[],
): FilterOption<string>[] {
  return filters.map(({ value, label, matches }) => ({
    value,
    label,
    count: items.filter(matches).length,
  }));
}

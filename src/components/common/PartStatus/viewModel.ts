import type { PartName, ServerCache } from 'src/types/cache';

/** Cached records are shown whenever there are any, except those of a service that is off. */
export function hasRecordsToShow(cache: ServerCache, part: PartName): boolean {
  const { state, fetchedAt } = cache.parts[part];
  return fetchedAt !== null && state !== 'off';
}

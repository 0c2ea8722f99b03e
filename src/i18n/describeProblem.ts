import type { TFunction } from 'i18next';

import type { Problem } from 'src/types/problem';

/** Names the cause and the next step. */
export function describeProblem(t: TFunction, { kind, cause, location, version }: Problem): string {
  return t(`problems.${cause ?? kind}`, { location, version });
}

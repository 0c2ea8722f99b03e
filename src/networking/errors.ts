import type { Problem } from 'src/types/problem';

/** Carries no request, so that it cannot expose a key. */
export class ProblemError extends Error {
  constructor(readonly problem: Problem) {
    super(`Request failed: kind=${problem.kind}, cause=${problem.cause ?? 'none'}`);
  }
}

/** The API is no longer the one that was probed. A new connection probes it again. */
export class SchemaChangedError extends ProblemError {
  constructor() {
    super({ kind: 'bad_reply' });
  }
}

/** Rethrows anything but a `ProblemError`, since that is a programming error. */
export function getProblem(error: unknown): Problem {
  if (error instanceof ProblemError) {
    return error.problem;
  }
  throw error;
}

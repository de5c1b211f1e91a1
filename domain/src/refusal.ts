import type { ProblemDetails } from './contract/problem';
import { PROBLEMS, type ProblemCode } from './problems';

/** A rule said no. Thrown inside a transaction, it undoes the whole write. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: ProblemDetails = {},
  ) {
    super(details.detail ?? PROBLEMS[code][1]);
  }
}

export function invalid(field: string, problem: string): Refusal {
  return new Refusal('invalid', { field, detail: `${field}: ${problem}` });
}

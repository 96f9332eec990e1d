/** Refused input. Its `message` is written for the user and is shown unchanged. */
export class ValidationError extends Error {}

/** Takes the result of a `find…Error` function. */
export function assertNoError(message: string | null): void {
  if (message !== null) throw new ValidationError(message);
}

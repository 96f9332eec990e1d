/** Refused input. Its `message` is written for the user and is shown unchanged. */
export class ValidationError extends Error {}

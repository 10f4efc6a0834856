/** What went wrong, in the words of the innermost error: outer ones only wrap it. */
export const reasonOf = (error: unknown): string => {
  if (!(error instanceof Error)) return String(error);
  const inner = error instanceof AggregateError ? error.errors[0] : error.cause;
  return inner === undefined ? error.message : reasonOf(inner);
};

/** A fault in what the owner supplied. Its message says where it is and what to fix. */
export class InputError extends Error {}

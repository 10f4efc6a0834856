/** Joins those of `facts` that apply. */
export const joinFacts = (
  facts: readonly (string | false | null | undefined)[],
  separator = ' · ',
): string => facts.filter(Boolean).join(separator);

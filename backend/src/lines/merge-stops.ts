/** `[a][b]`: how many stops `known` from a and `other` from b have in common, in order. */
const commonLengths = (
  known: readonly number[],
  other: Int32Array,
): Int32Array[] => {
  const table = Array.from(
    { length: known.length + 1 },
    () => new Int32Array(other.length + 1),
  );
  for (let a = known.length - 1; a >= 0; a--) {
    for (let b = other.length - 1; b >= 0; b--) {
      table[a][b] =
        known[a] === other[b]
          ? table[a + 1][b + 1] + 1
          : Math.max(table[a + 1][b], table[a][b + 1]);
    }
  }
  return table;
};

/**
 * The shortest list that holds both runs of stops, each in its own order. The
 * stops of a branch stay together, just before the stop where it rejoins.
 */
export const mergeStops = (
  known: readonly number[],
  other: Int32Array,
): number[] => {
  const common = commonLengths(known, other);
  const merged: number[] = [];
  let a = 0;
  other.forEach((stop, b) => {
    while (
      a < known.length &&
      known[a] !== stop &&
      common[a + 1][b] === common[a][b]
    ) {
      merged.push(known[a++]);
    }
    if (known[a] === stop) a++;
    merged.push(stop);
  });
  return [...merged, ...known.slice(a)];
};

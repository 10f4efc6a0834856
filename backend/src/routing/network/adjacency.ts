/** Lists of (target, value) pairs, packed: node n's are at `first[n]` up to `first[n + 1]`. */
export interface Adjacency {
  first: Int32Array;
  targets: Int32Array;
  values: Int32Array;
}

type Numbers = readonly number[] | Int32Array;

export const packAdjacency = (
  nodeCount: number,
  sources: Numbers,
  targets: Numbers,
  values: Numbers,
): Adjacency => {
  const packed: Adjacency = {
    first: new Int32Array(nodeCount + 1),
    targets: new Int32Array(sources.length),
    values: new Int32Array(sources.length),
  };
  const { first } = packed;
  for (const source of sources) first[source + 1]++;
  for (let node = 0; node < nodeCount; node++) first[node + 1] += first[node];

  const free = first.slice();
  sources.forEach((source, index) => {
    const slot = free[source]++;
    packed.targets[slot] = targets[index];
    packed.values[slot] = values[index];
  });
  return packed;
};

/** A set of nodes that can be listed and cleared without allocating. */
export class NodeSet {
  /** The members are the first `size` of these. */
  readonly nodes: Int32Array;
  size = 0;
  private readonly present: Uint8Array;

  constructor(nodeCount: number) {
    this.nodes = new Int32Array(nodeCount);
    this.present = new Uint8Array(nodeCount);
  }

  add(node: number): void {
    if (this.present[node]) return;
    this.present[node] = 1;
    this.nodes[this.size++] = node;
  }

  clear(): void {
    this.present.fill(0);
    this.size = 0;
  }
}

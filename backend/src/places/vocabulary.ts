/** Sorts after every letter. */
const END = '\uFFFF';

/** A sorted list of words, searched by prefix. */
export class Vocabulary {
  readonly words: readonly string[];

  constructor(words: Iterable<string>) {
    this.words = [...words].sort();
  }

  /** The positions of the words that start with `prefix`: from the first, up to the second. */
  rangeOf(prefix: string): [number, number] {
    return [this.firstFrom(prefix), this.firstFrom(prefix + END)];
  }

  /** What `text` may have been meant as, with one letter extra, swapped, wrong or missing. */
  correctionsOf(text: string): string[] {
    const corrections = new Set<string>();
    for (let at = 0; at < text.length; at++) {
      const [head, tail] = [text.slice(0, at), text.slice(at + 1)];
      corrections.add(head + tail);
      corrections.add(head + tail.slice(0, 1) + text[at] + tail.slice(1));
      for (const longer of this.extensionsOf(head)) {
        corrections.add(longer + tail).add(longer + text[at] + tail);
      }
    }
    return [...corrections];
  }

  /** `prefix` with each letter that follows it in some word. */
  private *extensionsOf(prefix: string): Generator<string> {
    const end = this.firstFrom(prefix + END);
    for (let at = this.firstFrom(`${prefix}\0`); at < end;) {
      const longer = this.words[at].slice(0, prefix.length + 1);
      yield longer;
      at = this.firstFrom(longer + END);
    }
  }

  private firstFrom(text: string): number {
    let [low, high] = [0, this.words.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.words[middle] < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** `length` or more of `value`, in the same memory whenever that is large enough. */
export const refill = (
  scratch: Int32Array,
  length: number,
  value: number,
): Int32Array =>
  (scratch.length < length ? new Int32Array(length) : scratch).fill(value);

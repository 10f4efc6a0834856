type TakeTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in the order given. A failed one holds up no other. */
export const createTurns = (): TakeTurn => {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
};

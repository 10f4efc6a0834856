/** Stops waiting for `work` after `ms`. The work itself carries on. */
export const withDeadline = <T>(work: Promise<T>, ms: number): Promise<T> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`no answer within ${ms / 1000} s`));
    }, ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

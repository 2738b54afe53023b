/** Makes a queue whose jobs run one at a time, in order, whether or not the last one failed. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Result | PromiseLike<Result>): Promise<Result> => {
    const result = last.then(job);
    last = Promise.allSettled([result]);
    return result;
  };
}

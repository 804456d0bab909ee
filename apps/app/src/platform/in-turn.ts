/** Makes calls wait for one another. Native calls may otherwise finish out of order. */
export function inTurn<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  let last = Promise.resolve();
  return (...args) => {
    const run = (): Promise<void> => task(...args);
    last = last.then(run, run);
    return last;
  };
}

/** Runs each task once those given before it have ended, whether or not they failed. */
export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

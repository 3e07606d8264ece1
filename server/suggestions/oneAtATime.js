/** Runs never overlap. Callers that come during one share the next, which starts after they asked. */
export const oneAtATime = (run) => {
  let running = Promise.resolve();
  let next = null;
  const start = () => {
    next = null;
    const result = run();
    running = Promise.allSettled([result]);
    return result;
  };
  return () => (next ??= running.then(start));
};
